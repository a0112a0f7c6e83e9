import type { MeasuredLine } from "./line";

/** Even steps miss a line's lowest and highest points. These are their heights, each with its nearest step. */
export function extremesOf(
  { points, alongM, lengthM }: MeasuredLine,
  samples: number,
): { index: number; ele: number }[] {
  let lowest = { index: -1, ele: Infinity };
  let highest = { index: -1, ele: -Infinity };
  for (let index = 0; index < points.length; index++) {
    const { ele = NaN } = points[index];
    if (ele < lowest.ele) lowest = { index, ele };
    if (ele > highest.ele) highest = { index, ele };
  }
  return [lowest, highest]
    .filter(({ index }) => index >= 0)
    .map(({ index, ele }) => ({ index: Math.round(((samples - 1) * alongM[index]) / (lengthM || 1)), ele }));
}

/** Heights at even steps along the line, for a chart. Empty when the line has none. */
export function heightProfile(line: MeasuredLine, samples: number): number[] {
  let height = line.points.find(({ ele }) => ele !== undefined)?.ele ?? NaN;
  if (Number.isNaN(height)) return [];
  const heights = Array.from({ length: samples }, (_, index) => {
    height = line.pointAt((line.lengthM * index) / (samples - 1)).ele ?? height;
    return height;
  });
  for (const { index, ele } of extremesOf(line, samples)) heights[index] = ele;
  return heights;
}
