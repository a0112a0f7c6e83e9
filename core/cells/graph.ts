import Flatbush from "flatbush";
import { PbfReader } from "pbf";
import type { Bbox } from "../geo/bbox";
import { MeasuredLine } from "../geo/line";
import type { LatLon } from "../geo/point";
import { getOrMake } from "../work/collections";
import {
  decodeGraph,
  type GraphColumns,
  INDEX_STEP,
  KIND_BACKWARD,
  KIND_PROTECTED,
  KIND_STEEP,
  type Tags,
  textAt,
  UNITS_PER_DEGREE,
} from "./graphFormat";

/** All that the map says about driving along an arc. */
export interface ArcFacts {
  way: Tags;
  endNode: Tags;
  turn: Tags;
  /** Against the direction in which the way was drawn. */
  backward: boolean;
  steep: boolean;
  inProtectedArea: boolean;
}

export const NO_TAGS: Tags = Object.freeze({});

/** One cell's trails, read in place from its file. */
export class TrailGraph {
  readonly columns: GraphColumns;
  private readonly tagSets = new Map<number, Tags>([[0, NO_TAGS]]);
  private portals?: Map<number, Map<number, number>>;
  private index?: Flatbush;

  constructor(
    readonly cell: number,
    file: Uint8Array,
  ) {
    this.columns = decodeGraph(file);
  }

  factsOfKind(kind: number): ArcFacts {
    const { kindWayTags, kindNodeTags, kindTurnTags, kindFlags } = this.columns;
    return {
      way: this.tags(kindWayTags[kind]),
      endNode: this.tags(kindNodeTags[kind]),
      turn: this.tags(kindTurnTags[kind]),
      backward: (kindFlags[kind] & KIND_BACKWARD) !== 0,
      steep: (kindFlags[kind] & KIND_STEEP) !== 0,
      inProtectedArea: (kindFlags[kind] & KIND_PROTECTED) !== 0,
    };
  }

  facts(arc: number): ArcFacts {
    return this.factsOfKind(this.columns.arcKind[arc]);
  }

  wayOf(edge: number): Tags {
    const { kindWayTags, arcKind } = this.columns;
    return this.tags(kindWayTags[arcKind[this.arcAlong(edge, false)]]);
  }

  arcsFrom(node: number): number[] {
    const { nodeFirstArc } = this.columns;
    const arcs: number[] = [];
    for (let arc = nodeFirstArc[node]; arc < nodeFirstArc[node + 1]; arc++) arcs.push(arc);
    return arcs;
  }

  startOf(edge: number, backward: boolean): number {
    return (backward ? this.columns.edgeTo : this.columns.edgeFrom)[edge];
  }

  /** The arc along an edge, out of its junction or out of the given copy of that. */
  arcAlong(edge: number, backward: boolean, node: number = this.startOf(edge, backward)): number {
    const { nodeFirstArc, arcEdge, arcKind, kindFlags } = this.columns;
    const direction = backward ? KIND_BACKWARD : 0;
    let arc = nodeFirstArc[node];
    const last = nodeFirstArc[node + 1] - 1;
    while (arc < last && (arcEdge[arc] !== edge || (kindFlags[arcKind[arc]] & KIND_BACKWARD) !== direction)) arc++;
    return arc;
  }

  /** A junction and its copies. */
  guisesOf(node: number): number[] {
    const { copyOf, nodeX } = this.columns;
    const guises = [node];
    for (let at = copyOf.indexOf(node); at >= 0; at = copyOf.indexOf(node, at + 1))
      guises.push(nodeX.length - copyOf.length + at);
    return guises;
  }

  /** The node at which a trail comes in from the neighbouring cell. */
  portalFrom(cell: number, key: number): number | undefined {
    if (!this.portals) {
      const portals = (this.portals = new Map<number, Map<number, number>>());
      const { portalCell, portalKey } = this.columns;
      portalCell.forEach((neighbour, node) =>
        getOrMake(portals, neighbour, () => new Map()).set(portalKey[node], node),
      );
    }
    return this.portals.get(cell)?.get(key);
  }

  name(edge: number): string | undefined {
    return textAt(this.columns, this.columns.edgeName[edge]) || undefined;
  }

  line(edge: number): MeasuredLine {
    const { nodeX, nodeY, edgeFrom, edgeShape, shapes } = this.columns;
    const steps = new PbfReader(shapes.subarray(edgeShape[edge], edgeShape[edge + 1]));
    let x = nodeX[edgeFrom[edge]];
    let y = nodeY[edgeFrom[edge]];
    const points: LatLon[] = [{ lat: y / UNITS_PER_DEGREE, lon: x / UNITS_PER_DEGREE }];
    while (steps.pos < steps.length) {
      x += steps.readSVarint();
      y += steps.readSVarint();
      points.push({ lat: y / UNITS_PER_DEGREE, lon: x / UNITS_PER_DEGREE });
    }
    return new MeasuredLine(points);
  }

  /** The edges whose own boxes meet this one. */
  edgesIn([north, south, east, west]: Bbox): number[] {
    const { index, origin } = this.columns;
    if (index.length === 0) return [];
    this.index ??= Flatbush.from(index.buffer as ArrayBuffer, index.byteOffset);
    const step = (degrees: number, axis: number): number => (degrees * UNITS_PER_DEGREE - origin[axis]) / INDEX_STEP;
    return this.index.search(step(west, 0), step(south, 1), step(east, 0), step(north, 1));
  }

  private tags(text: number): Tags {
    return (
      this.tagSets.get(text) ?? getOrMake(this.tagSets, text, () => JSON.parse(textAt(this.columns, text)) as Tags)
    );
  }
}
