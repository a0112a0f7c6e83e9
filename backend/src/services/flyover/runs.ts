import { HEIGHT, WIDTH } from "./lens";

/** The pixels that one slice of ground adds to the picture: a run of rows in each of some columns. */
export interface Runs {
  column: Int32Array;
  lowest: Int32Array;
  highest: Int32Array;
  /** Of the lowest row. */
  depthM: Float64Array;
  metresARow: Float64Array;
  /** Where the ground at the next slice shows, for every column and one more. */
  farRows: Float32Array;
  /** How high each column is filled. */
  tops: Float32Array;
  clear(): void;
  /** Finds what shows between the last slice and the next, and raises `tops` to match. Gives the count of runs. */
  collect(nearM: number, farM: number): number;
  smoothRidges(count: number): void;
}

export function runsIn(picture: Uint8Array): Runs {
  const [width, height] = [WIDTH, HEIGHT];
  const [column, lowest, highest] = [0, 1, 2].map(() => new Int32Array(width));
  const [depthM, metresARow] = [0, 1].map(() => new Float64Array(width));
  const [nearRows, farRows, tops] = [0, 1, 2].map(() => new Float32Array(width + 1));
  /** How much of the lowest pixel, out of 256, a nearer ridge covers. */
  const covered = new Uint8Array(width);

  function clear(): void {
    for (const rows of [nearRows, tops]) rows.fill(height);
  }

  function collect(nearM: number, farM: number): number {
    let count = 0;
    for (let x = 0; x < width; x++) {
      const top = tops[x];
      const farRow = farRows[x];
      if (farRow >= top) continue;
      const nearRow = nearRows[x];
      const slope = (farM - nearM) / (nearRow - farRow);
      const from = (Math.ceil(top) | 0) - 1;
      const to = farRow > 0 ? Math.ceil(farRow) | 0 : 0;
      column[count] = x;
      lowest[count] = from;
      highest[count] = to;
      depthM[count] = nearM + (nearRow - from) * slope;
      metresARow[count] = slope;
      covered[count] = nearRow > top ? (from + 1 - top) * 255 : 0;
      // An empty run is written over, which is quicker than a branch that the processor can't foresee.
      count += (to - from - 1) >>> 31;
      tops[x] = farRow;
    }
    nearRows.set(farRows);
    return count;
  }

  function smoothRidges(count: number): void {
    for (let i = 0; i < count; i++) {
      if (covered[i] === 0 || lowest[i] === height - 1) continue;
      const at = lowest[i] * width + column[i];
      picture[at] += ((picture[at + width] - picture[at]) * covered[i]) >> 8;
    }
  }

  return { column, lowest, highest, depthM, metresARow, farRows, tops, clear, collect, smoothRidges };
}
