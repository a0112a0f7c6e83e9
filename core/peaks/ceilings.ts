import type { Pace } from "../work/pace";
import type { Terrain } from "./terrain";

export const BLOCK = 8;

/** The highest ground in each square of `BLOCK` intervals, its edges included. */
export interface Ceilings {
  columns: number;
  metres: Int16Array;
}

export async function ceilingsOf({ lattice: { width, height }, metres: m }: Terrain, pace: Pace): Promise<Ceilings> {
  const columns = Math.ceil(width / BLOCK);
  const tops = new Int16Array(columns * (Math.ceil(height / BLOCK) + 1));
  const { max } = Math;
  for (let y = 0; y < height; y++) {
    const isEdge = y % BLOCK === 0 && y > 0;
    const last = (y + 1) * width - BLOCK - 1;
    let block = Math.floor(y / BLOCK) * columns;
    for (let start = y * width, end = start + width; start < end; start += BLOCK, block++) {
      let at = start < last ? start : last;
      // Without a JIT, one call is much cheaper than a loop.
      const top = max(m[at], m[++at], m[++at], m[++at], m[++at], m[++at], m[++at], m[++at], m[++at]);
      if (top > tops[block]) tops[block] = top;
      if (isEdge && top > tops[block - columns]) tops[block - columns] = top;
    }
    if (isEdge) await pace();
  }
  return { columns, metres: tops };
}
