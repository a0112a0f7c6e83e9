import type { Bbox } from "@twotrack/core/geo/bbox";
import { type NodeColumns, type NodeStore, STEPS_PER_DEGREE } from "../osm/nodeStore";
import { sharedArray } from "../sharedArrays";
import type { Digest } from "./digest";

/** Where all the ways of an extract run, in memory that the threads share. A way is known by its row in the digest. */
export interface Network {
  nodes: NodeColumns;
  refs: Float64Array;
  /** The row of each ref's node, or -1 where the extract lacks it. */
  rows: Int32Array;
  /** A way's refs run from here up to the next way's. */
  firstRefs: Int32Array;
}

function rowsOf(refs: Float64Array, nodes: NodeStore): Int32Array {
  const rows = sharedArray(Int32Array, refs.length);
  const { ids } = nodes.columns;
  // A way's nodes were mostly numbered as it was drawn, which saves the search.
  for (let at = 0, row = 0; at < refs.length; at++)
    rows[at] = row = ids[row + 1] === refs[at] ? row + 1 : nodes.rowOf(refs[at]);
  return rows;
}

export function networkOf({ refs, ways }: Digest, nodes: NodeStore): Network {
  const firstRefs = sharedArray(Int32Array, ways.ids.length + 1);
  ways.refCounts.forEach((count, way) => (firstRefs[way + 1] = firstRefs[way] + count));
  return { nodes: nodes.columns, refs, rows: rowsOf(refs, nodes), firstRefs };
}

export function bboxOfWays({ nodes: { lats, lons }, rows, firstRefs }: Network, ways: number[]): Bbox | undefined {
  let north = -Infinity;
  let south = Infinity;
  let east = -Infinity;
  let west = Infinity;
  for (const way of ways) {
    for (let at = firstRefs[way]; at < firstRefs[way + 1]; at++) {
      if (rows[at] < 0) continue;
      const lat = lats[rows[at]];
      const lon = lons[rows[at]];
      if (lat > north) north = lat;
      if (lat < south) south = lat;
      if (lon > east) east = lon;
      if (lon < west) west = lon;
    }
  }
  if (north < south) return undefined;
  return [north / STEPS_PER_DEGREE, south / STEPS_PER_DEGREE, east / STEPS_PER_DEGREE, west / STEPS_PER_DEGREE];
}

/** Some ways' refs, and the rows of their nodes, each once. */
export function gather({ nodes, refs, rows, firstRefs }: Network, ways: Int32Array): Pick<Network, "refs" | "rows"> {
  const picked = new Float64Array(ways.reduce((sum, way) => sum + firstRefs[way + 1] - firstRefs[way], 0));
  const taken = new Uint8Array(nodes.ids.length);
  const distinct = new Int32Array(picked.length);
  let count = 0;
  for (let i = 0, end = 0; i < ways.length; i++) {
    for (let at = firstRefs[ways[i]]; at < firstRefs[ways[i] + 1]; at++) {
      const row = rows[at];
      picked[end++] = refs[at];
      if (row < 0 || taken[row]) continue;
      distinct[count++] = row;
      taken[row] = 1;
    }
  }
  return { refs: picked, rows: distinct.subarray(0, count) };
}
