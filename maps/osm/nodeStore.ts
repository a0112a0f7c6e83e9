import type { Tags } from "@twotrack/core/cells/graphFormat";
import { lastAtMost } from "@twotrack/core/geo/line";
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

/** Nodes in columns sorted by id: a Map would hold only 16 million, at several times the memory. */
export class NodeStore {
  readonly tagged = new Map<number, OsmNode>();
  private room = columnsFor(1024);
  private count = 0;
  private finished?: NodeColumns;
  private lastFound = 0;

  add(node: OsmNode): void {
    const row = this.claim(1);
    this.room.ids[row] = node.id;
    this.room.lats[row] = Math.round(node.lat * STEPS_PER_DEGREE);
    this.room.lons[row] = Math.round(node.lon * STEPS_PER_DEGREE);
    if (node.tags) this.tagged.set(node.id, node);
  }

  /** Of two nodes with one id, the one added later counts. */
  addColumns(columns: NodeColumns): void {
    const row = this.claim(columns.ids.length);
    for (const name of ["ids", "lats", "lons"] as const) this.room[name].set(columns[name], row);
  }

  get columns(): NodeColumns {
    if (this.finished) return this.finished;
    const ids = this.room.ids.subarray(0, this.count);
    const all = { ...this.room, ids };
    const sorted = ids.every((id, row) => row === 0 || ids[row - 1] <= id);
    return (this.finished = sorted
      ? all
      : pickRows(
          all,
          [...ids.keys()].sort((a, b) => ids[a] - ids[b]),
        ));
  }

  /** -1 when the node is not there. A way's nodes often have consecutive ids, which saves the search. */
  rowOf(id: number): number {
    const { ids } = this.columns;
    const next = this.lastFound + 1;
    this.lastFound = ids[next] === id && ids[next + 1] !== id ? next : lastAtMost(ids, id);
    return ids[this.lastFound] === id ? this.lastFound : -1;
  }

  /** A way's unbroken runs. An extract may lack the nodes outside it, and no line is drawn across such a gap. */
  runsOf(refs: Iterable<number>): OsmNode[][] {
    const { lats, lons } = this.columns;
    const runs: OsmNode[][] = [[]];
    for (const id of refs) {
      const row = this.rowOf(id);
      const run = runs[runs.length - 1];
      if (row < 0) runs.push([]);
      else if (run.at(-1)?.id !== id)
        run.push({ id, lat: lats[row] / STEPS_PER_DEGREE, lon: lons[row] / STEPS_PER_DEGREE });
    }
    return runs.filter((run) => run.length > 1);
  }

  private claim(rows: number): number {
    const first = this.count;
    this.count += rows;
    this.finished = undefined;
    if (this.count > this.room.ids.length) {
      const old = this.room;
      this.room = columnsFor(Math.ceil(this.count * 1.5));
      for (const name of ["ids", "lats", "lons"] as const) this.room[name].set(old[name]);
    }
    return first;
  }
}
