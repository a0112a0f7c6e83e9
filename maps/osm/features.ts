import type { Tags } from "@twotrack/core/cells/graphFormat";
import { type Bbox, bboxOf } from "@twotrack/core/geo/bbox";
import type { LatLon } from "@twotrack/core/geo/point";
import type { Geometry, Position } from "geojson";
import polylabel from "polylabel";
import { isRing, type Polygon, polygonsOf } from "./areas";
import {
  type Classified,
  classifyArea,
  classifyLine,
  classifyMiddle,
  classifyNode,
  classifyObstacle,
} from "./classify";
import type { Extract } from "./extract";

export interface Drawable extends Classified {
  geometry: Geometry;
}

export interface MapFeature extends Drawable {
  osmId: number;
  bbox: Bbox;
}

export function positionOf({ lat, lon }: LatLon): Position {
  return [lon, lat];
}

function pointFeature(osmId: number, place: LatLon, kind: Classified | undefined): MapFeature[] {
  return kind
    ? [{ ...kind, osmId, bbox: bboxOf([place]), geometry: { type: "Point", coordinates: positionOf(place) } }]
    : [];
}

function* areaFeatures(osmId: number, tags: Tags, assemble: () => Polygon[]): Generator<MapFeature> {
  const kinds = classifyArea(tags);
  const label = classifyMiddle(tags);
  const polygons = kinds.length > 0 || label ? assemble() : [];
  if (polygons.length === 0) return;
  const coordinates = polygons.map((polygon) => polygon.map((ring) => ring.map(positionOf)));
  const bbox = bboxOf(polygons.flatMap(([outline]) => outline));
  for (const kind of kinds) yield { ...kind, osmId, bbox, geometry: { type: "MultiPolygon", coordinates } };
  if (!label) return;
  const [lon, lat] = polylabel(coordinates[0] as [number, number][][], 1e-4);
  yield* pointFeature(osmId, { lat, lon }, label);
}

/** All that the map shows of an extract. */
export function* featuresOf(extract: Extract): Generator<MapFeature> {
  const { nodes, ways, relations } = extract;
  const taggedOnRoads = new Set<number>();
  for (const { id, refs, tags } of ways.values()) {
    if (!tags) continue;
    const line = classifyLine(tags);
    for (const run of nodes.runsOf(refs)) {
      if (line)
        yield {
          ...line,
          osmId: id,
          bbox: bboxOf(run),
          geometry: { type: "LineString", coordinates: run.map(positionOf) },
        };
      if (isRing(run)) yield* areaFeatures(id, tags, () => [[run]]);
    }
    if (line?.layer === "way" && line.properties.class !== "path") {
      for (const ref of refs) if (nodes.tagged.has(ref)) taggedOnRoads.add(ref);
    }
  }
  for (const node of nodes.tagged.values()) {
    const { id, tags = {} } = node;
    yield* pointFeature(id, node, classifyNode(tags) ?? (taggedOnRoads.has(id) ? classifyObstacle(tags) : undefined));
  }
  for (const relation of relations) {
    const { id, tags } = relation;
    if (tags?.type === "multipolygon" || tags?.type === "boundary")
      yield* areaFeatures(id, tags, () => polygonsOf(relation, extract));
  }
}
