import { encodeGraph, INDEX_STEP, KIND_BACKWARD, type Tags, UNITS_PER_DEGREE } from "@twotrack/core/cells/graphFormat";
import { type Bbox, bboxOf } from "@twotrack/core/geo/bbox";
import { MeasuredLine } from "@twotrack/core/geo/line";
import { type Tile, tileBbox, tileKey } from "@twotrack/core/geo/tiles";
import { NODE_MASK } from "@twotrack/core/routing/searchSpace";
import { getOrMake } from "@twotrack/core/work/collections";
import Flatbush from "flatbush";
import { PbfWriter } from "pbf";
import { BuildError } from "../buildError";
import type { Trail } from "../osm/trails";
import { type Edge, edgesInside } from "./cut";
import { rolesOf } from "./roles";
import { type Junction, topologyOf } from "./topology";

/** `KIND_STEEP` and `KIND_PROTECTED`, for an edge. */
export type Surroundings = (line: MeasuredLine, way: Tags) => number;

function units(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE);
}

/** As the phone will read it, so that stored lengths are those of the stored shapes. */
function storedLine({ vertices }: Edge): MeasuredLine {
  return new MeasuredLine(
    vertices.map(({ lat, lon }) => ({ lat: units(lat) / UNITS_PER_DEGREE, lon: units(lon) / UNITS_PER_DEGREE })),
  );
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
  edges.forEach((edge) => {
    const line = storedLine(edge);
    const { points } = line;
    for (let i = 1; i < points.length; i++) {
      writer.writeSVarint(units(points[i].lon) - units(points[i - 1].lon));
      writer.writeSVarint(units(points[i].lat) - units(points[i - 1].lat));
    }
    courses.edgeShape.push(writer.pos);
    courses.edgeLengthM.push(line.lengthM);
    courses.flags.push(surroundings(line, edge.trail.tags));
    courses.boxes.push(bboxOf(points));
  });
  return { ...courses, shapes: writer.finish() };
}

function indexOf(boxes: Bbox[], cell: Tile): { origin: number[]; index: Uint8Array } {
  const [, cellSouth, , cellWest] = tileBbox(cell);
  const origin = [units(cellWest) - 1, units(cellSouth) - 1];
  if (boxes.length === 0) return { origin, index: new Uint8Array() };
  const step = (degrees: number, axis: number): number => Math.floor((units(degrees) - origin[axis]) / INDEX_STEP);
  const index = new Flatbush(boxes.length, 16, Uint16Array);
  boxes.forEach(([north, south, east, west]) => {
    index.add(step(west, 0), step(south, 1), step(east, 0) + 1, step(north, 1) + 1);
  });
  index.finish();
  return { origin, index: new Uint8Array(index.data) };
}

/** The graph file of one cell. */
export function buildGraph(cell: Tile, trails: Trail[], surroundings: Surroundings): Uint8Array {
  const edges = edgesInside(trails, cell);
  const { junctions, ends } = topologyOf(edges);
  if (junctions.length > NODE_MASK) throw new BuildError(`Cell ${tileKey(cell)} has more than ${NODE_MASK} junctions.`);
  const { flags, boxes, ...courses } = coursesOf(edges, surroundings);

  const numbers = new Map(junctions.map((junction, number) => [junction, number]));
  const numberOf = (junction: Junction): number => numbers.get(junction) ?? 0;
  const texts = new Map([["", 0]]);
  const textOf = (text: string): number => getOrMake(texts, text, () => texts.size);
  const tagsOf = (tags: Tags | undefined): number => (tags ? textOf(JSON.stringify(tags)) : 0);
  const wayTags = edges.map(({ trail }) => tagsOf(trail.tags));

  const arcs = junctions.flatMap((junction) => junction.arcs);
  const kinds: number[][] = [];
  const kindNumbers = new Map<string, number>();
  const arcKind = arcs.map(({ edge, backward, to, turn }) => {
    const kind = [wayTags[edge], tagsOf(to.vertex.tags), tagsOf(turn), flags[edge] | (backward ? KIND_BACKWARD : 0)];
    return getOrMake(kindNumbers, kind.join(), () => kinds.push(kind) - 1);
  });
  const [kindWayTags, kindNodeTags, kindTurnTags, kindFlags] = [0, 1, 2, 3].map((column) =>
    kinds.map((kind) => kind[column]),
  );
  const nodeFirstArc = [0];
  junctions.forEach((junction, node) => nodeFirstArc.push(nodeFirstArc[node] + junction.arcs.length));
  const portals = junctions.flatMap(({ vertex: { id, neighbour } }) =>
    neighbour === undefined ? [] : [{ id, neighbour }],
  );

  const values = {
    nodeX: junctions.map(({ vertex }) => units(vertex.lon)),
    nodeY: junctions.map(({ vertex }) => units(vertex.lat)),
    nodeFirstArc,
    nodeRole: rolesOf(junctions, edges),
    arcTo: arcs.map(({ to }) => numberOf(to)),
    arcEdge: arcs.map(({ edge }) => edge),
    arcKind,
    edgeFrom: ends.map(([from]) => numberOf(from)),
    edgeTo: ends.map(([, to]) => numberOf(to)),
    edgeName: edges.map(({ trail }) => textOf(trail.name)),
    kindWayTags,
    kindNodeTags,
    kindTurnTags,
    kindFlags,
    portalCell: portals.map(({ neighbour }) => neighbour),
    portalKey: portals.map(({ id }) => id),
    copyOf: junctions.flatMap(({ copyOf }) => (copyOf ? [numberOf(copyOf)] : [])),
    ...courses,
    ...indexOf(boxes, cell),
  };
  return encodeGraph(values, [...texts.keys()]);
}
