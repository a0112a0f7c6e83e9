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

function areaFeatures(element: OsmWay | OsmRelation, extract: Extract): MapFeature[] {
  const { id: osmId, tags } = element;
  if (!tags || !enclosesArea(element)) return [];
  const { nodes } = extract;
  const kinds = classifyArea(tags);
  const label = classifyMiddle(tags);
  const polygons = kinds.length > 0 || label ? polygonsOf(element, extract) : [];
  if (polygons.length === 0) return [];
  const shapes = polygons.map((rings) => rings.map((ring) => pathOf(ring, nodes)));
  const features = kinds.map((kind) => featureOf(osmId, kind, { type: AREA, shapes }));
  return label ? [...features, pointFeature(osmId, label, middleOf(polygons[0], nodes))] : features;
}

/** All that the map shows of an extract. */
export function featuresOf(extract: Extract): MapFeature[] {
  const { nodes, ways, relations } = extract;
  const features: MapFeature[] = [];
  const isOnRoad = new Uint8Array(nodes.columns.ids.length);
  function addLine(osmId: number, kind: Classified, run: Run): void {
    features.push(featureOf(osmId, kind, { type: LINE, shapes: [[pathOf(run, nodes)]] }));
    if (kind.layer === "way" && kind.properties.class !== "path") run.forEach((row) => (isOnRoad[row] = 1));
  }

  ways.forEach((way) => {
    const kind = way.tags && classifyLine(way.tags);
    if (kind) nodes.runsOf(way.refs).forEach((run) => addLine(way.id, kind, run));
    features.push(...areaFeatures(way, extract));
  });
  nodes.tagged.forEach(({ id, lat, lon, tags = {} }) => {
    const kind = classifyNode(tags) ?? (isOnRoad[nodes.rowOf(id)] ? classifyObstacle(tags) : undefined);
    if (kind) features.push(pointFeature(id, kind, { lat, lon }));
  });
  return features.concat(relations.flatMap((relation) => areaFeatures(relation, extract)));
}

function protectedElementsOf({ ways, relations }: Extract): (OsmWay | OsmRelation)[] {
  return [...ways.values(), ...relations].filter(
    (element) => element.tags && protectionOf(element.tags) && enclosesArea(element),
  );
}

export function protectedFeaturesOf(extract: Extract): MapFeature[] {
  return protectedElementsOf(extract).flatMap((element) => areaFeatures(element, extract));
}

/** Names the protected areas of which the extract has too little outline to enclose anything. */
export function protectedAreasLeftOut(extract: Extract): string[] {
  return protectedElementsOf(extract)
    .filter((element) => polygonsOf(element, extract).length === 0)
    .map((element) => `${element.tags?.name ?? "unnamed"} (${"refs" in element ? "way" : "relation"} ${element.id})`);
}
