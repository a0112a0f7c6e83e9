import type { HeightGrid } from "../cells/heights";
import type { TileFeature, TileLayer } from "../cells/vectorTile";
import type { Units } from "../contract/settings";
import type { Tile, Xy } from "../geo/tiles";
import { METRES_PER_FOOT } from "../geo/units";
import { getOrMake } from "../work/collections";

export const FIRST_CONTOUR_ZOOM = 11;
const GRID_STEPS = 48;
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
    for (let x = startX, y = startY, side = startSide; ;) {
      const square = y * size + x;
      const low = grid[square + cornerAt[side]];
      const share = (level - low) / (grid[square + cornerAt[side + 1]] - low);
      line.push(
        side === 0
          ? { x: x + share, y }
          : side === 1
            ? { x: x + 1, y: y + share }
            : side === 2
              ? { x: x + 1 - share, y: y + 1 }
              : { x, y: y + 1 - share },
      );
      if (x < 0 || y < 0 || x === last || y === last) break;
      if (side === 0) {
        const crossing = level * grid.length + square;
        if (crossedDownwards.has(crossing)) break;
        crossedDownwards.add(crossing);
      }
      const farHigh = grid[square + cornerAt[(side + 2) & 3]];
      const farLow = grid[square + cornerAt[(side + 3) & 3]];
      if (!(farHigh + farLow > -Infinity)) break;
      const exit = (side + (farHigh < level ? 1 : farLow < level ? 2 : 3)) & 3;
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
  const interval = intervals[Math.min(Math.max(shownAtZoom - FIRST_CONTOUR_ZOOM, 0), intervals.length - 1)];
  const perMetre = 1 / (interval * (units === "metric" ? 1 : METRES_PER_FOOT));
  const steps = tile.z >= 16 ? GRID_STEPS / 2 : GRID_STEPS;
  const grid = heights.resample(tile, steps, 0);
  for (let i = 0; i < grid.length; i++) grid[i] *= perMetre;
  const features: TileFeature[] = [];
  for (const [level, lines] of traceContours(grid, steps + 1)) {
    // The sea lies at 0, where the smoothing would draw ripples.
    if (level !== 0)
      features.push({
        type: 2,
        properties: { ele: level * interval, major: level % MAJOR_EVERY === 0 },
        parts: lines.map((points) => ({ points, left: 0, top: 0, right: steps, bottom: steps })),
      });
  }
  return { tile, extent: steps, features };
}
