import type { Tags } from "@twotrack/core/cells/graphFormat";
import type { LatLon } from "@twotrack/core/geo/point";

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

function columnsFor(count: number): NodeColumns {
  return { ids: new Float64Array(count), lats: new Int32Array(count), lons: new Int32Array(count) };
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

/** A hash table by the low bits of the id. It holds each row plus one, so that 0 ends a chain. */
interface Index {
  firstInChain: Int32Array;
  nextInChain: Int32Array;
}

function indexOf(ids: Float64Array): Index {
  const firstInChain = new Int32Array(2 ** Math.ceil(Math.log2(ids.length + 1)));
  const nextInChain = new Int32Array(ids.length);
  for (let row = 0; row < ids.length; row++) {
    const chain = ids[row] & (firstInChain.length - 1);
    nextInChain[row] = firstInChain[chain];
    firstInChain[chain] = row + 1;
  }
  return { firstInChain, nextInChain };
}

/** Nodes in columns: a Map would hold only 16 million, at several times the memory. */
export class NodeStore {
  readonly tagged = new Map<number, OsmNode>();
  private room = columnsFor(1024);
  private count = 0;
  private finished?: NodeColumns;
  private taggedRows?: Uint8Array;
  private index?: Index;

  add({ id, lat, lon, tags }: OsmNode): void {
    const row = this.claim(1);
    this.room.ids[row] = id;
    this.room.lats[row] = Math.round(lat * STEPS_PER_DEGREE);
    this.room.lons[row] = Math.round(lon * STEPS_PER_DEGREE);
    if (tags) this.tagged.set(id, { id, lat, lon, tags });
  }

  /** Of two nodes with one id, the one added later counts. */
  addColumns(columns: NodeColumns): void {
    const row = this.claim(columns.ids.length);
    for (const name of ["ids", "lats", "lons"] as const) this.room[name].set(columns[name], row);
  }

  get columns(): NodeColumns {
    return (this.finished ??= { ...this.room, ids: this.room.ids.subarray(0, this.count) });
  }

  /** -1 when the node is not there. */
  rowOf(id: number): number {
    const { firstInChain, nextInChain } = (this.index ??= indexOf(this.columns.ids));
    let row = firstInChain[id & (firstInChain.length - 1)] - 1;
    while (row >= 0 && this.room.ids[row] !== id) row = nextInChain[row] - 1;
    return row;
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

  private claim(rows: number): number {
    const first = this.count;
    this.count += rows;
    this.finished = this.index = this.taggedRows = undefined;
    if (this.count > this.room.ids.length) {
      const old = this.room;
      this.room = columnsFor(Math.ceil(this.count * 1.5));
      for (const name of ["ids", "lats", "lons"] as const) this.room[name].set(old[name]);
    }
    return first;
  }
}
