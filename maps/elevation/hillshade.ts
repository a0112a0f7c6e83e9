import { SHADE_PIXELS } from "@twotrack/core/cells/sheets";
import type { HeightGrid } from "@twotrack/core/cells/heights";
import { distanceM, RADIANS } from "@twotrack/core/geo/point";
import { placeInTile, type Tile } from "@twotrack/core/geo/tiles";

export const FLAT_GREY = 128;
/** Mostly from the north-west, with side lights so that no slope is lost in one even shadow. */
const LIGHTS = [
  { azimuth: 315, share: 0.6 },
  { azimuth: 260, share: 0.2 },
  { azimuth: 10, share: 0.2 },
].map(({ azimuth, share }) => ({ east: Math.sin(azimuth * RADIANS), north: Math.cos(azimuth * RADIANS), share }));

function greyOf(riseEast: number, riseNorth: number): number {
  let light = 0;
  for (let i = 0; i < LIGHTS.length; i++) {
    const { east, north, share } = LIGHTS[i];
    light += share * Math.max(0, 1 - riseEast * east - riseNorth * north);
  }
  return (FLAT_GREY * light) / Math.sqrt(1 + riseEast * riseEast + riseNorth * riseNorth);
}

/** `grid` has one more sample than the picture on every side. */
function shadeRow(pixels: Uint8ClampedArray, y: number, grid: Float32Array, stepM: number): void {
  const size = SHADE_PIXELS + 2;
  for (let x = 0; x < SHADE_PIXELS; x++) {
    const at = (y + 1) * size + x + 1;
    const riseEast = (grid[at + 1] - grid[at - 1]) / (2 * stepM) || 0;
    const riseNorth = (grid[at - size] - grid[at + size]) / (2 * stepM) || 0;
    pixels[y * SHADE_PIXELS + x] = greyOf(riseEast, riseNorth);
  }
}

/** Grey pixels, row by row. */
export function bakeHillshade(heights: HeightGrid, cell: Tile): Uint8ClampedArray {
  const steps = SHADE_PIXELS - 1;
  const grid = heights.resample(cell, steps, 1);
  const stepM = distanceM(placeInTile(cell, 0, 0.5), placeInTile(cell, 1, 0.5)) / steps;
  const pixels = new Uint8ClampedArray(SHADE_PIXELS ** 2);
  for (let y = 0; y < SHADE_PIXELS; y++) shadeRow(pixels, y, grid, stepM);
  return pixels;
}
