import type { LatLon } from "@twotrack/core/geo/point";
import { toWorld } from "@twotrack/core/geo/tiles";
import polylabel from "polylabel";
import { AREA, type Geometry, geometryOf, LINE, type Path, POINT } from "../tiles/geometry";
import { enclosesArea, type Polygon, polygonsOf } from "./areas";
import {
  type Classified,
  classifyArea,
  classifyLine,
  classifyMiddle,
  classifyNode,
  classifyObstacle,
  protectionOf,
} from "./classify";
import type { Extract, OsmRelation, OsmWay } from "./extract";
import type { NodeStore, Run } from "./nodeStore";

export interface Drawable extends Classified {
  geometry: Geometry;
}

export interface MapFeature extends Drawable {
  osmId: number;
  /** Only a point has one. */
  place?: LatLon;
}

function featureOf(osmId: number, { layer, properties }: Classified, geometry: Geometry, place?: LatLon): MapFeature {
  return { layer, properties, geometry, osmId, place };
}

function pointFeature(osmId: number, kind: Classified, place: LatLon): MapFeature {
  return featureOf(osmId, kind, geometryOf(POINT, [[place]]), place);
}

function pathOf(run: Run, nodes: NodeStore): Path {
  const path = new Array<number>(2 * run.length);
  for (let i = 0; i < run.length; i++) {
    const { x, y } = toWorld(nodes.placeAt(run[i]));
    path[2 * i] = x;
    path[2 * i + 1] = y;
  }
  return path;
}

function middleOf(polygon: Polygon, nodes: NodeStore): LatLon {
  const positionOf = ({ lat, lon }: LatLon): [number, number] => [lon, lat];
  const rings = polygon.map((ring) => ring.map((row) => positionOf(nodes.placeAt(row))));
  const [lon, lat] = polylabel(rings, 1e-4);
  return { lat, lon };
}

function shapesOf(polygons: Polygon[], nodes: NodeStore): Path[][] {
  const shapes: Path[][] = [];
  for (const rings of polygons) shapes.push(rings.map((ring) => pathOf(ring, nodes)));
  return shapes;
}

function addArea(features: MapFeature[], element: OsmWay | OsmRelation, extract: Extract): void {
  const { id: osmId, tags } = element;
  if (!tags || !enclosesArea(element)) return;
  const { nodes } = extract;
  const kinds = classifyArea(tags);
  const label = classifyMiddle(tags);
  if (kinds.length === 0 && !label) return;
  const polygons = polygonsOf(element, extract);
  if (polygons.length === 0) return;
  const shapes = shapesOf(polygons, nodes);
  for (const kind of kinds) features.push(featureOf(osmId, kind, { type: AREA, shapes }));
  if (label) features.push(pointFeature(osmId, label, middleOf(polygons[0], nodes)));
}

function addLine(features: MapFeature[], { id, refs, tags }: OsmWay, nodes: NodeStore, isOnRoad: Uint8Array): void {
  const kind = tags && classifyLine(tags);
  if (!kind) return;
  for (const run of nodes.runsOf(refs)) {
    features.push(featureOf(id, kind, { type: LINE, shapes: [[pathOf(run, nodes)]] }));
    if (kind.layer === "way" && kind.properties.class !== "path") for (const row of run) isOnRoad[row] = 1;
  }
}

function addWays(features: MapFeature[], extract: Extract, isOnRoad: Uint8Array): void {
  for (const way of extract.ways.values()) {
    addLine(features, way, extract.nodes, isOnRoad);
    addArea(features, way, extract);
  }
}

function addNodes(features: MapFeature[], nodes: NodeStore, isOnRoad: Uint8Array): void {
  for (const { id, lat, lon, tags = {} } of nodes.tagged.values()) {
    const kind = classifyNode(tags) ?? (isOnRoad[nodes.rowOf(id)] ? classifyObstacle(tags) : undefined);
    if (kind) features.push(pointFeature(id, kind, { lat, lon }));
  }
}

/** All that the map shows of an extract. */
export function featuresOf(extract: Extract): MapFeature[] {
  const { nodes, relations } = extract;
  const features: MapFeature[] = [];
  const isOnRoad = new Uint8Array(nodes.columns.ids.length);
  addWays(features, extract, isOnRoad);
  addNodes(features, nodes, isOnRoad);
  for (const relation of relations) addArea(features, relation, extract);
  return features;
}

export function isProtectedArea(element: OsmWay | OsmRelation): boolean {
  return element.tags !== undefined && enclosesArea(element) && protectionOf(element.tags) !== undefined;
}

function protectedElementsOf({ ways, relations }: Extract): (OsmWay | OsmRelation)[] {
  return [...[...ways.values()].filter(isProtectedArea), ...relations.filter(isProtectedArea)];
}

export function protectedFeaturesOf(extract: Extract): MapFeature[] {
  const features: MapFeature[] = [];
  for (const element of protectedElementsOf(extract)) addArea(features, element, extract);
  return features;
}

/** Names the protected areas of which the extract has too little outline to enclose anything. */
export function protectedAreasLeftOut(extract: Extract): string[] {
  return protectedElementsOf(extract)
    .filter((element) => polygonsOf(element, extract).length === 0)
    .map((element) => `${element.tags?.name ?? "unnamed"} (${"refs" in element ? "way" : "relation"} ${element.id})`);
}
