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

const COLUMNS = WIDTH;
/** Places on the ground are whole numbers: the bits of a tile, then of its pixel, then 8 of a fraction. */
const TILE_SHIFT = Math.log2(TILE_PIXELS) + 8;
const STEP_SHIFT = TILE_SHIFT - Math.log2(HEIGHT_STEPS);
const OPAQUE = 0xff << 24;
const HAZE = 0xf3e8dc;
const ZENITH = 0xd8863f;
/** Each slice lies this many times as far away as the one before. */
const SLICE_RATIO = 1.007;
/** Something is hidden only by ground this many slices nearer, so that a slope never hides what stands on it. */
const OWN_SLICES = 5;

const RED_BLUE = 0xff00ff;
const GREEN = 0xff00;

/** `share` counts from 0 to 256. Red and blue lie far enough apart to be mixed in one multiplication. */
const mixChannels = (from: number, to: number, share: number, mask: number): number =>
  (from + (Math.imul(to - from, share) >> 8)) & mask;

const mixColors = (from: number, to: number, share: number): number =>
  mixChannels(from & RED_BLUE, to & RED_BLUE, share, RED_BLUE) | mixChannels(from & GREEN, to & GREEN, share, GREEN);

/** One level as one camera sees it. Places are given by column and depth. */
class Ground {
  /** Where the camera is, then how far east and south each column's line runs in a metre of depth. */
  private readonly rays = new Float64Array(2 + 2 * (COLUMNS + 1));

  constructor(
    private readonly landscape: Landscape,
    private readonly level: Level,
    { x, y, ahead }: Pose,
  ) {
    const unit = 2 ** TILE_SHIFT / level.tileM;
    this.rays.set([(x - level.west * level.tileM) * unit, (y - level.north * level.tileM) * unit]);
    for (let column = 0; column <= COLUMNS; column++) {
      const aside = (column - COLUMNS / 2) / FOCAL_LENGTH;
      this.rays[2 + 2 * column] = (ahead.x - aside * ahead.y) * unit;
      this.rays[3 + 2 * column] = (ahead.y + aside * ahead.x) * unit;
    }
  }

  /** The row in which the ground at this depth shows, for every column. Heights are too coarse to need each looked up. */
  findRows(rows: Float32Array, depthM: number, { z, horizon }: Pose): void {
    const { rays } = this;
    const { heights } = this.landscape;
    const { slots, columns } = this.level;
    const across = HEIGHTS_ACROSS | 0;
    const lastStep = (HEIGHT_STEPS - 1) | 0;
    const scale = FOCAL_LENGTH / depthM;
    const step = 1 << STEP_SHIFT;
    for (let column = 0; column <= COLUMNS; column += 2) {
      const x = (rays[0] + rays[2 + 2 * column] * depthM) | 0;
      const y = (rays[1] + rays[3 + 2 * column] * depthM) | 0;
      const slot = slots[(y >> TILE_SHIFT) * columns + (x >> TILE_SHIFT)];
      const at = (slot * across + ((y >> STEP_SHIFT) & lastStep)) * across + ((x >> STEP_SHIFT) & lastStep);
      const right = (x & (step - 1)) / step;
      const upper = heights[at] + (heights[at + 1] - heights[at]) * right;
      const lower = heights[at + across] + (heights[at + across + 1] - heights[at + across]) * right;
      rows[column] = horizon + (z - upper - ((lower - upper) * (y & (step - 1))) / step) * scale;
    }
    for (let column = 1; column < COLUMNS; column += 2) rows[column] = (rows[column - 1] + rows[column + 1]) / 2;
  }

  /** Mixes this level's colour into the first `count` samples, by `share` of 256. */
  color({ column, depthM, color }: Samples, count: number, share: number): void {
    const { rays } = this;
    const { colors } = this.landscape;
    const { slots, columns } = this.level;
    const stride = ROW_STRIDE | 0;
    const lastPixel = (TILE_PIXELS - 1) | 0;
    const tileLength = Math.imul(stride, TILE_PIXELS);
    const fromX = rays[0];
    const fromY = rays[1];
    for (let i = 0; i < count; i++) {
      const x = (fromX + rays[2 + 2 * column[i]] * depthM[i]) | 0;
      const y = (fromY + rays[3 + 2 * column[i]] * depthM[i]) | 0;
      const slot = slots[Math.imul(y >> TILE_SHIFT, columns) + (x >> TILE_SHIFT)];
      const left = (x >> 8) & lastPixel;
      const top = (y >> 8) & lastPixel;
      const above = (Math.imul(slot, tileLength) + Math.imul(top, stride) + left) | 0;
      const below = top < lastPixel ? above + stride : above;
      const next = left < lastPixel ? 1 : 0;
      const upper = mixColors(colors[above], colors[above + next], x & 255);
      const own = mixColors(upper, mixColors(colors[below], colors[below + next], x & 255), y & 255);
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
    let [nearRows, farRows] = [0, 1].map(() => new Float32Array(COLUMNS + 1).fill(HEIGHT));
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
