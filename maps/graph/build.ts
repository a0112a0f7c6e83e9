import { encodeGraph, INDEX_STEP, type Tags, UNITS_PER_DEGREE } from "@twotrack/core/cells/graphFormat";
import { type Bbox, bboxOf } from "@twotrack/core/geo/bbox";
import { MeasuredLine } from "@twotrack/core/geo/line";
import type { LatLon } from "@twotrack/core/geo/point";
import { type Tile, tileBbox, tileKey } from "@twotrack/core/geo/tiles";
import { NODE_MASK } from "@twotrack/core/routing/searchSpace";
import Flatbush from "flatbush";
import { PbfWriter } from "pbf";
import { BuildError } from "../buildError";
import type { Trail } from "../osm/trails";
import { type Edge, edgesInside } from "./cut";
import { kindsOf, textOf } from "./kinds";
import { rolesOf } from "./roles";
import { topologyOf } from "./topology";

/** `KIND_STEEP` and `KIND_PROTECTED`, for an edge. */
export type Surroundings = (line: MeasuredLine, bbox: Bbox, way: Tags) => number;

function units(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE);
}

/** As the phone will read it, so that stored lengths are those of the stored shapes. */
function stored({ lat, lon }: LatLon): LatLon {
  return { lat: units(lat) / UNITS_PER_DEGREE, lon: units(lon) / UNITS_PER_DEGREE };
}

function writeSteps(writer: PbfWriter, points: LatLon[]): void {
  for (let i = 1; i < points.length; i++) {
    writer.writeSVarint(units(points[i].lon) - units(points[i - 1].lon));
    writer.writeSVarint(units(points[i].lat) - units(points[i - 1].lat));
  }
}

interface Courses {
  edgeShape: number[];
  shapes: Uint8Array;
  edgeLengthM: number[];
  flags: number[];
  boxes: Bbox[];
}

/** All that follows from where the edges run, in one pass so that no line outlives its turn. */
function coursesOf(edges: Edge[], surroundings: Surroundings): Courses {
  const writer = new PbfWriter();
  const courses: Omit<Courses, "shapes"> = { edgeShape: [0], edgeLengthM: [], flags: [], boxes: [] };
  for (const { vertices, trail } of edges) {
    const points = vertices.map(stored);
    const line = new MeasuredLine(points);
    const bbox = bboxOf(points);
    writeSteps(writer, points);
    courses.edgeShape.push(writer.pos);
    courses.edgeLengthM.push(line.lengthM);
    courses.flags.push(surroundings(line, bbox, trail.tags));
    courses.boxes.push(bbox);
  }
  return { ...courses, shapes: writer.finish() };
}

function stepsTo(degrees: number, origin: number): number {
  return Math.floor((units(degrees) - origin) / INDEX_STEP);
}

function indexOf(boxes: Bbox[], cell: Tile): { origin: number[]; index: Uint8Array } {
  const [, cellSouth, , cellWest] = tileBbox(cell);
  const origin = [units(cellWest) - 1, units(cellSouth) - 1];
  if (boxes.length === 0) return { origin, index: new Uint8Array() };
  const [left, bottom] = origin;
  const index = new Flatbush(boxes.length, 16, Uint16Array);
  for (const [north, south, east, west] of boxes)
    index.add(stepsTo(west, left), stepsTo(south, bottom), stepsTo(east, left) + 1, stepsTo(north, bottom) + 1);
  index.finish();
  return { origin, index: new Uint8Array(index.data) };
}

/** The graph file of one cell. */
export function buildGraph(cell: Tile, trails: Trail[], surroundings: Surroundings): Uint8Array {
  const edges = edgesInside(trails, cell);
  const { junctions, arcs, ends } = topologyOf(edges);
  if (junctions.length > NODE_MASK) throw new BuildError(`Cell ${tileKey(cell)} has more than ${NODE_MASK} junctions.`);
  const { flags, boxes, ...courses } = coursesOf(edges, surroundings);

  const texts = new Map([["", 0]]);
  const kinds = kindsOf(arcs, edges, flags, texts);
  const nodeFirstArc = [0];
  junctions.forEach((junction, node) => nodeFirstArc.push(nodeFirstArc[node] + junction.arcs.length));
  const portals = junctions.filter(({ vertex }) => vertex.neighbour !== undefined);

  const values = {
    nodeX: junctions.map(({ vertex }) => units(vertex.lon)),
    nodeY: junctions.map(({ vertex }) => units(vertex.lat)),
    nodeFirstArc,
    nodeRole: rolesOf(junctions, edges),
    arcTo: arcs.map(({ to }) => to.number),
    arcEdge: arcs.map(({ edge }) => edge),
    edgeFrom: ends.map(({ from }) => from.number),
    edgeTo: ends.map(({ to }) => to.number),
    edgeName: edges.map(({ trail }) => textOf(texts, trail.name)),
    portalCell: portals.flatMap(({ vertex }) => vertex.neighbour ?? []),
    portalKey: portals.map(({ vertex }) => vertex.id),
    copyOf: junctions.map(({ copyOf }) => copyOf?.number).filter((number) => number !== undefined),
    ...kinds,
    ...courses,
    ...indexOf(boxes, cell),
  };
  return encodeGraph(values, [...texts.keys()]);
}
