import type { HeightGrid } from "../cells/heights";
import type { TileFeature, TileLayer } from "../cells/vectorTile";
import type { Units } from "../contract/settings";
import { clamp } from "../geo/point";
import type { Tile, Xy } from "../geo/tiles";
import { METRES_PER_FOOT } from "../geo/units";
import { getOrMake } from "../work/collections";

export const FIRST_CONTOUR_ZOOM = 11;
/** Across a tile, from zoom 13 on. The deeper the zoom, the fewer of the source's heights a tile spans. */
const GRID_STEPS = [48, 40, 32, 24];
/** The points of a contour are whole numbers of these. */
export const UNITS_A_STEP = 128;
const MAJOR_EVERY = 5;
/** From the first zoom on; the last holds for all deeper ones. */
const INTERVALS: Record<Units, number[]> = { metric: [100, 100, 50, 20], imperial: [400, 400, 200, 100, 50] };

/**
 * Marching squares over a square grid of heights that are counted in contour intervals. Returns the lines of each
 * whole level, followed from end to end with the higher ground on one side, so that no joining is needed.
 */
export function traceContours(grid: Float32Array, size: number): Map<number, Xy[][]> {
  const levels = new Map<number, Xy[][]>();
  const last = size - 1;
  // The corners of a square, clockwise from its upper left. Side n runs from corner n to corner n + 1.
  const cornerAt = [0, 1, size + 1, size, 0];
  const crossedDownwards = new Set<number>();

  function follow(level: number, startX: number, startY: number, startSide: number): void {
    const line: Xy[] = [];
    const unit = UNITS_A_STEP;
    let square = startY * size + startX;
    let low = grid[square + cornerAt[startSide]];
    let high = grid[square + cornerAt[startSide + 1]];
    for (let x = startX, y = startY, side = startSide, count = 0; ; square = y * size + x) {
      const along = (((level - low) * unit) / (high - low) + 0.5) | 0;
      line[count++] =
        side === 0
          ? { y: y * unit, x: x * unit + along }
          : side === 1
            ? { y: y * unit + along, x: x * unit + unit }
            : side === 2
              ? { y: y * unit + unit, x: x * unit + unit - along }
              : { y: y * unit + unit - along, x: x * unit };
      if (x < 0 || y < 0 || x === last || y === last) break;
      if (side === 0) {
        const crossing = level * grid.length + square;
        if (crossedDownwards.has(crossing)) break;
        crossedDownwards.add(crossing);
      }
      const farHigh = grid[square + cornerAt[(side + 2) & 3]];
      const farLow = grid[square + cornerAt[(side + 3) & 3]];
      let exit: number;
      // A corner without a height fails every comparison, and ends the line.
      if (farHigh < level && farLow < Infinity) {
        exit = (side + 1) & 3;
        low = farHigh;
      } else if (farHigh >= level && farLow < level) {
        exit = (side + 2) & 3;
        low = farLow;
        high = farHigh;
      } else if (farHigh >= level && farLow >= level) {
        exit = (side + 3) & 3;
        high = farLow;
      } else break;
      if (exit & 1) x += 2 - exit;
      else y += exit - 1;
      side = (exit + 2) & 3;
    }
    if (line.length > 1) getOrMake(levels, level, () => []).push(line);
  }

  function followAllAcross(x: number, y: number, side: number): void {
    const square = y * size + x;
    const high = grid[square + cornerAt[side + 1]];
    for (let level = Math.floor(grid[square + cornerAt[side]]) + 1; level <= high; level++) {
      if (side !== 0 || !crossedDownwards.has(level * grid.length + square)) follow(level, x, y, side);
    }
  }

  for (let i = 0; i < last; i++) {
    followAllAcross(i, 0, 0);
    followAllAcross(last - 1, i, 1);
    followAllAcross(i, last - 1, 2);
    followAllAcross(0, i, 3);
  }
  // What is left are rings, and every ring enters some square from above.
  for (let y = 1; y < last; y++) {
    for (let x = 0, at = y * size; x < last; x++, at++) if (grid[at] < (grid[at + 1] | 0)) followAllAcross(x, y, 0);
  }
  return levels;
}

/** A tile's contours, as if they had been a layer of its vector tile. `ele` is in metres or feet. */
export function contourLayer(heights: HeightGrid, tile: Tile, units: Units, shownAtZoom: number = tile.z): TileLayer {
  const intervals = INTERVALS[units];
  const interval = intervals[clamp(shownAtZoom - FIRST_CONTOUR_ZOOM, 0, intervals.length - 1)];
  const perMetre = 1 / (interval * (units === "metric" ? 1 : METRES_PER_FOOT));
  const steps = GRID_STEPS[clamp(tile.z - 13, 0, GRID_STEPS.length - 1)];
  const grid = heights.resample(tile, steps, 0);
  for (let i = 0; i < grid.length; i++) grid[i] *= perMetre;
  const extent = steps * UNITS_A_STEP;
  const features: TileFeature[] = [];
  for (const [level, lines] of traceContours(grid, steps + 1)) {
    // The sea lies at 0, where the smoothing would draw ripples.
    if (level !== 0)
      features.push({
        type: 2,
        properties: { ele: level * interval, major: level % MAJOR_EVERY === 0 },
        parts: lines.map((points) => ({ points, left: 0, top: 0, right: extent, bottom: extent })),
      });
  }
  return { tile, extent, features };
}
