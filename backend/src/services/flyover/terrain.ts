import { clamp } from "@twotrack/core/geo/point";
import {
  FADE_FROM,
  HEIGHT_STEPS,
  HEIGHTS_ACROSS,
  type Landscape,
  type Level,
  ROW_STRIDE,
  TILE_PIXELS,
} from "./landscape";
import { ease, FOCAL_LENGTH, HEIGHT, type Pose, type Projected, type Shot, WIDTH } from "./lens";

/*
 * The ground is drawn in slices from near to far. Each column of pixels remembers how high it is filled, so hidden
 * ground costs one height and every pixel is coloured once. A colour is 0xBBGGRR, which is RGBA in memory.
 */

// Copies, because the compiler folds a module's own constants into the loops below, but not imported ones.
const [COLUMNS, TEXELS, STRIDE, STEPS, ACROSS] = [WIDTH, TILE_PIXELS, ROW_STRIDE, HEIGHT_STEPS, HEIGHTS_ACROSS];
const OPAQUE = 0xff << 24;
const HAZE = 0xf3e8dc;
const ZENITH = 0xd8863f;
/** Each slice lies this many times as far away as the one before. */
const SLICE_RATIO = 1.007;
/** Something is hidden only by ground this many slices nearer, so that a slope never hides what stands on it. */
const OWN_SLICES = 5;

/** `share` counts from 0 to 256. Red and blue are mixed in one multiplication. */
const mixColors = (from: number, to: number, share: number): number => {
  const redBlue = Math.imul(from & 0xff00ff, 256 - share) + Math.imul(to & 0xff00ff, share);
  const green = Math.imul(from & 0xff00, 256 - share) + Math.imul(to & 0xff00, share);
  return ((redBlue >>> 8) & 0xff00ff) | ((green >>> 8) & 0xff00);
};

/** One level as one camera sees it. Places are given by column and depth. */
class Ground {
  private readonly colors: Int32Array;
  private readonly heights: Float32Array;
  private readonly slots: Int32Array;
  private readonly columns: number;
  /** In tiles: where the camera is, then how far east and south each column's line runs in a metre of depth. */
  private readonly rays = new Float64Array(2 + 2 * COLUMNS);

  constructor({ colors, heights }: Landscape, { slots, columns, tileM, west, north }: Level, { x, y, ahead }: Pose) {
    this.colors = colors;
    this.heights = heights;
    this.slots = slots;
    this.columns = columns;
    this.rays.set([x / tileM - west, y / tileM - north]);
    for (let column = 0; column < COLUMNS; column++) {
      const aside = (column + 0.5 - COLUMNS / 2) / FOCAL_LENGTH;
      this.rays[2 + 2 * column] = (ahead.x - aside * ahead.y) / tileM;
      this.rays[3 + 2 * column] = (ahead.y + aside * ahead.x) / tileM;
    }
  }

  /** The row in which the ground at this depth shows, for every column. */
  findRows(rows: Float32Array, depthM: number, { z, horizon }: Pose): void {
    const { rays, heights, slots, columns } = this;
    const scale = FOCAL_LENGTH / depthM;
    for (let column = 0; column < COLUMNS; column++) {
      const x = (rays[0] + rays[2 + 2 * column] * depthM) * STEPS;
      const y = (rays[1] + rays[3 + 2 * column] * depthM) * STEPS;
      const left = x | 0;
      const top = y | 0;
      const slot = slots[((top / STEPS) | 0) * columns + ((left / STEPS) | 0)];
      const at = (slot * ACROSS + (top & (STEPS - 1))) * ACROSS + (left & (STEPS - 1));
      const upper = heights[at] + (heights[at + 1] - heights[at]) * (x - left);
      const lower = heights[at + ACROSS] + (heights[at + ACROSS + 1] - heights[at + ACROSS]) * (x - left);
      rows[column] = horizon + (z - upper - (lower - upper) * (y - top)) * scale;
    }
  }

  /** Mixes this level's colour into the first `count` samples, by `share` of 256. */
  color({ column, depthM, color }: Samples, count: number, share: number): void {
    const { rays, colors, slots, columns } = this;
    for (let i = 0; i < count; i++) {
      const x = rays[0] + rays[2 + 2 * column[i]] * depthM[i];
      const y = rays[1] + rays[3 + 2 * column[i]] * depthM[i];
      const right = ((x - (x | 0)) * (TEXELS - 1) * 256) | 0;
      const down = ((y - (y | 0)) * (TEXELS - 1) * 256) | 0;
      const at = (slots[(y | 0) * columns + (x | 0)] * TEXELS + (down >> 8)) * STRIDE + (right >> 8);
      const upper = mixColors(colors[at], colors[at + 1], right & 255);
      const lower = mixColors(colors[at + STRIDE], colors[at + STRIDE + 1], right & 255);
      const own = mixColors(upper, lower, down & 255);
      color[i] = share === 256 ? own : mixColors(color[i], own, share);
    }
  }
}

/** The pixels that one slice adds to the picture. */
class Samples {
  readonly pixel = new Int32Array(COLUMNS * HEIGHT);
  readonly column = new Uint16Array(COLUMNS * HEIGHT);
  readonly depthM = new Float32Array(COLUMNS * HEIGHT);
  readonly color = new Int32Array(COLUMNS * HEIGHT);
  /** How much of the pixel, out of 256, a nearer ridge covers. */
  readonly covered = new Uint8Array(COLUMNS * HEIGHT);

  /** Finds what shows between two slices, raises `tops` to match, and gives the count. */
  collect(tops: Float32Array, nearRows: Float32Array, farRows: Float32Array, nearM: number, farM: number): number {
    const { pixel, column, depthM, covered } = this;
    let count = 0;
    for (let x = 0; x < COLUMNS; x++) {
      const top = tops[x];
      const farRow = farRows[x];
      if (farRow >= top) continue;
      const nearRow = nearRows[x];
      const metresARow = (farM - nearM) / (nearRow - farRow);
      const lowest = (Math.ceil(top) | 0) - 1;
      for (let row = lowest; row >= farRow && row >= 0; row--, count++) {
        pixel[count] = row * COLUMNS + x;
        column[count] = x;
        depthM[count] = nearM + (nearRow - row) * metresARow;
        covered[count] = row === lowest && nearRow > top ? (row + 1 - top) * 255 : 0;
      }
      tops[x] = farRow;
    }
    return count;
  }

  show(picture: Int32Array, count: number, sky: Int32Array, haze: number): void {
    const { pixel, color, covered } = this;
    for (let i = 0; i < count; i++) {
      const at = pixel[i];
      const hazy = haze === 0 ? color[i] : mixColors(color[i], sky[(at / COLUMNS) | 0], haze);
      picture[at] = OPAQUE | (covered[i] === 0 ? hazy : mixColors(hazy, picture[at + COLUMNS], covered[i]));
    }
  }
}

function fillSky(picture: Int32Array, tops: Float32Array, sky: Int32Array): void {
  const lowest = Math.max(...tops);
  for (let row = 0; row < lowest; row++)
    for (let x = 0; x < COLUMNS; x++) if (row < tops[x]) picture[row * COLUMNS + x] = OPAQUE | sky[row];
}

/** By how many pixels something stands above the ground in front of it: negative when it is hidden. */
export type Clearance = (at: Projected) => number;

export class TerrainRenderer {
  private readonly samples = new Samples();
  /** For each slice, how high every column was filled after it. */
  private readonly skylines: Float32Array[] = [];

  /** The answer holds until the next call. */
  draw(picture: Int32Array, landscape: Landscape, { pose, nearM, farM, hazeM }: Shot): Clearance {
    const { samples, skylines } = this;
    const { levels } = landscape;
    const grounds = levels.map((level) => new Ground(landscape, level, pose));
    const sky = new Int32Array(HEIGHT).map((_, row) => {
      return mixColors(HAZE, ZENITH, Math.round(256 * clamp((pose.horizon + 60 - row) / 420, 0, 1)));
    });
    const tops = new Float32Array(COLUMNS).fill(HEIGHT);
    let [nearRows, farRows] = [tops.slice(), tops.slice()];
    let slices = 0;
    for (let depthM = nearM, level = 0; depthM < farM; depthM *= SLICE_RATIO) {
      while (depthM > levels[level].reachM) level++;
      grounds[level].findRows(farRows, depthM, pose);
      const count = samples.collect(tops, nearRows, farRows, depthM / SLICE_RATIO, depthM);
      const faded = Math.round(256 * ease(FADE_FROM, 1, depthM / levels[level].reachM));
      grounds[level].color(samples, count, 256);
      if (faded > 0) grounds[level + 1].color(samples, count, faded);
      const clear = 1 - clamp((depthM / hazeM - 0.14) / 0.86, 0, 1);
      samples.show(picture, count, sky, Math.round(256 * (1 - clear ** 1.6)));
      (skylines[slices++] ??= new Float32Array(COLUMNS)).set(tops);
      [nearRows, farRows] = [farRows, nearRows];
    }
    fillSky(picture, tops, sky);

    return ({ x, y, depthM }) => {
      const slice = Math.min(Math.floor(Math.log(depthM / nearM) / Math.log(SLICE_RATIO)) - OWN_SLICES, slices - 1);
      const top = slice >= 0 ? skylines[slice][clamp(Math.floor(x), 0, COLUMNS - 1)] : HEIGHT;
      return top === HEIGHT ? Infinity : top - y;
    };
  }
}
