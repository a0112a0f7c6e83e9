import type { Tags } from "@twotrack/core/cells/graphFormat";
import { lastAtMost } from "@twotrack/core/geo/line";
import type { LatLon } from "@twotrack/core/geo/point";

export interface OsmNode extends LatLon {
  id: number;
  tags?: Tags;
}

/** Nodes in columns sorted by id: a Map would hold only 16 million, at several times the memory. */
export class NodeStore {
  readonly tagged = new Map<number, OsmNode>();
  private ids: number[] = [];
  private lats: number[] = [];
  private lons: number[] = [];
  private sorted = true;

  add(node: OsmNode): void {
    if (node.id < (this.ids.at(-1) ?? -Infinity)) this.sorted = false;
    this.ids.push(node.id);
    this.lats.push(node.lat);
    this.lons.push(node.lon);
    if (node.tags) this.tagged.set(node.id, node);
  }

  get(id: number): OsmNode | undefined {
    if (!this.sorted) this.sort();
    const at = lastAtMost(this.ids, id);
    return this.ids[at] === id ? { id, lat: this.lats[at], lon: this.lons[at] } : undefined;
  }

  /** A way's unbroken runs. An extract may lack the nodes outside it, and no line is drawn across such a gap. */
  runsOf(refs: number[]): OsmNode[][] {
    const runs: OsmNode[][] = [[]];
    for (const ref of refs) {
      const node = this.get(ref);
      const run = runs[runs.length - 1];
      if (!node) runs.push([]);
      else if (run.at(-1)?.id !== ref) run.push(node);
    }
    return runs.filter((run) => run.length > 1);
  }

  private sort(): void {
    const order = [...this.ids.keys()].sort((a, b) => this.ids[a] - this.ids[b]);
    [this.ids, this.lats, this.lons] = [this.ids, this.lats, this.lons].map((column) => order.map((at) => column[at]));
    this.sorted = true;
  }
}
