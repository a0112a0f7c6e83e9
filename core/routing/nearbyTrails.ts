import type { TrailGraph } from "../cells/graph";
import type { MapReader } from "../cells/reader";
import { CELL_ZOOM, cellNumber } from "../cells/sheets";
import { type Bbox, bboxHolds, bboxOf, widened } from "../geo/bbox";
import type { LineMatch, MeasuredLine } from "../geo/line";
import { type LatLon, RADIANS } from "../geo/point";
import { tilesIn } from "../geo/tiles";
import { getOrMake } from "../work/collections";
import { isAgainstTraffic } from "./access";

/** An edge of any cell. */
export interface Trail {
  id: number;
  graph: TrailGraph;
  edge: number;
}

export interface TrailPlace extends Trail, LineMatch {}

/** A few segments of an edge, and the box in which a place can be within reach of them. */
interface Piece {
  trail: Trail;
  line: MeasuredLine;
  first: number;
  end: number;
  box: Bbox;
  isOneWay: boolean;
}

const SEGMENTS_PER_PIECE = 6;

/** Tells an edge from all others within four cells, and stays a small integer. */
export function trailId({ cell }: TrailGraph, edge: number): number {
  return (edge << 4) | (((cell >> CELL_ZOOM) & 3) << 2) | (cell & 3);
}

/** The trails round a window that moves along a line. It holds no more of the map than that, however long the line. */
export class NearbyTrails {
  private graphs = new Map<number, TrailGraph | null>();
  private pieces = new Map<number, Piece[]>();
  private inWindow: Piece[] = [];
  private oneWays: Piece[] = [];

  constructor(
    private readonly reader: MapReader,
    private readonly reachM: number,
  ) {}

  async moveTo(places: LatLon[]): Promise<void> {
    const [north, south, east, west] = bboxOf(places);
    const window = widened([north, south, east, west], this.reachM);
    const { graphs, pieces } = this;
    this.graphs = new Map();
    this.pieces = new Map();
    this.inWindow = [];
    for (const cell of tilesIn(window, CELL_ZOOM)) {
      const known = graphs.get(cellNumber(cell));
      const graph = known === undefined ? await this.reader.graph(cell) : known;
      this.graphs.set(cellNumber(cell), graph);
      if (!graph) continue;
      for (const edge of graph.edgesIn(window)) {
        const trail = { id: trailId(graph, edge), graph, edge };
        for (const piece of getOrMake(this.pieces, trail.id, () => pieces.get(trail.id) ?? this.piecesOf(trail))) {
          const { box } = piece;
          if (box[0] >= south && box[1] <= north && box[2] >= west && box[3] <= east) this.inWindow.push(piece);
        }
      }
    }
    this.oneWays = this.inWindow.filter(({ isOneWay }) => isOneWay);
  }

  hasOneWayNear(place: LatLon): boolean {
    return this.oneWays.length > 0 && this.oneWays.some(({ box }) => bboxHolds(box, place));
  }

  /** The nearest place on each trail within reach of a place in the window. */
  around(place: LatLon): TrailPlace[] {
    const { lat, lon } = place;
    const lonScale = Math.cos(lat * RADIANS);
    const found: TrailPlace[] = [];
    let last: TrailPlace | undefined;
    for (let i = 0; i < this.inWindow.length; i++) {
      const { box } = this.inWindow[i];
      if (lat > box[0] || lat < box[1] || lon > box[2] || lon < box[3]) continue;
      const { trail, line, first, end } = this.inWindow[i];
      for (let segment = first; segment < end; segment++) {
        const { alongM, offM } = line.matchSegment(place, segment, lonScale);
        if (offM > this.reachM || (last?.id === trail.id && last.offM <= offM)) continue;
        const { id, graph, edge } = trail;
        if (last?.id === id) found.pop();
        found.push((last = { id, graph, edge, offM, alongM: Math.min(alongM, graph.columns.edgeLengthM[edge]) }));
      }
    }
    return found;
  }

  /** The graph of a cell that the window touches. */
  graphOf(cell: number): TrailGraph | undefined {
    return this.graphs.get(cell) ?? undefined;
  }

  private piecesOf(trail: Trail): Piece[] {
    const line = trail.graph.line(trail.edge);
    const way = trail.graph.wayOf(trail.edge);
    const isOneWay = isAgainstTraffic(way, true) || isAgainstTraffic(way, false);
    const pieces: Piece[] = [];
    for (let first = 0; first < line.points.length - 1; first += SEGMENTS_PER_PIECE) {
      const points = line.points.slice(first, first + SEGMENTS_PER_PIECE + 1);
      pieces.push({
        trail,
        line,
        first,
        end: first + points.length - 1,
        box: widened(bboxOf(points), this.reachM),
        isOneWay,
      });
    }
    return pieces;
  }
}
