import type { Tags } from "@twotrack/core/cells/graphFormat";
import type { LatLon } from "@twotrack/core/geo/point";
import { joined } from "../sharedArrays";
import { IdIndex } from "./idIndex";

export interface OsmNode extends LatLon {
  id: number;
  tags?: Tags;
}

export interface NodeColumns {
  ids: Float64Array;
  lats: Int32Array;
  lons: Int32Array;
}

/** A line, as the rows of its nodes. */
export type Run = number[];

/** OpenStreetMap's own precision. */
export const STEPS_PER_DEGREE = 1e7;

const COLUMNS = ["ids", "lats", "lons"] as const;

function columnsFor(count: number): NodeColumns {
  return { ids: new Float64Array(count), lats: new Int32Array(count), lons: new Int32Array(count) };
}

function firstRows({ ids, lats, lons }: NodeColumns, count: number): NodeColumns {
  return { ids: ids.subarray(0, count), lats: lats.subarray(0, count), lons: lons.subarray(0, count) };
}

/** In memory that the threads share. */
export function joinedColumns(parts: NodeColumns[]): NodeColumns {
  const [ids, lats, lons] = COLUMNS.map((name) => parts.map((part) => part[name]));
  return { ids: joined(Float64Array, ids), lats: joined(Int32Array, lats), lons: joined(Int32Array, lons) };
}

export function pickRows({ ids, lats, lons }: NodeColumns, rows: ArrayLike<number>): NodeColumns {
  const picked = columnsFor(rows.length);
  for (let i = 0; i < rows.length; i++) {
    picked.ids[i] = ids[rows[i]];
    picked.lats[i] = lats[rows[i]];
    picked.lons[i] = lons[rows[i]];
  }
  return picked;
}

/** Nodes in columns, since there are millions. Of two with one id, the later counts. */
export class NodeStore {
  private room: NodeColumns;
  private count: number;
  private finished?: NodeColumns;
  private taggedRows?: Uint8Array;
  private index?: IdIndex;

  constructor(
    columns: NodeColumns = columnsFor(0),
    readonly tagged: Map<number, OsmNode> = new Map(),
  ) {
    this.room = columns;
    this.count = columns.ids.length;
  }

  add(id: number, lat: number, lon: number, tags?: Tags): void {
    if (this.count === this.room.ids.length) this.grow();
    this.finished = this.index = this.taggedRows = undefined;
    const row = this.count++;
    const { ids, lats, lons } = this.room;
    ids[row] = id;
    lats[row] = Math.round(lat * STEPS_PER_DEGREE);
    lons[row] = Math.round(lon * STEPS_PER_DEGREE);
    if (tags) this.tagged.set(id, { id, lat, lon, tags });
  }

  get columns(): NodeColumns {
    return (this.finished ??= firstRows(this.room, this.count));
  }

  /** -1 when the node is not there. */
  rowOf(id: number): number {
    return (this.index ??= new IdIndex(this.columns.ids)).rowOf(id);
  }

  /** A way's unbroken runs. An extract may lack the nodes outside it, and no line is drawn across such a gap. */
  runsOf(refs: ArrayLike<number>): Run[] {
    const runs: Run[] = [];
    let run: Run = [];
    for (let i = 0; i < refs.length; i++) {
      if (i > 0 && refs[i] === refs[i - 1]) continue;
      const row = this.rowOf(refs[i]);
      if (row < 0) run = [];
      else if (run.push(row) === 2) runs.push(run);
    }
    return runs;
  }

  placeAt(row: number): LatLon {
    const { lats, lons } = this.columns;
    return { lat: lats[row] / STEPS_PER_DEGREE, lon: lons[row] / STEPS_PER_DEGREE };
  }

  /** Few nodes have tags, and the others are told without a search. */
  taggedAt(row: number): OsmNode | undefined {
    return (this.taggedRows ??= this.markTagged())[row] ? this.tagged.get(this.columns.ids[row]) : undefined;
  }

  private markTagged(): Uint8Array {
    const marks = new Uint8Array(this.count);
    for (const id of this.tagged.keys()) {
      const row = this.rowOf(id);
      if (row >= 0) marks[row] = 1;
    }
    return marks;
  }

  private grow(): void {
    const old = this.room;
    this.room = columnsFor(2 * this.count + 1024);
    for (const name of COLUMNS) this.room[name].set(old[name]);
  }
}
