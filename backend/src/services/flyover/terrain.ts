import { clamp } from "@twotrack/core/geo/point";
import {
  FADE_FROM,
  HEIGHT_STEPS,
  HEIGHTS_ACROSS,
  type Landscape,
  type Level,
  PIXELS_ACROSS,
  TILE_LENGTH,
  TILE_PIXELS,
} from "./landscape";
import { ease, FOCAL_LENGTH, HEIGHT, mix, type Pose, type Projected, type Shot, WIDTH } from "./lens";
import { planesOf, yuvOf } from "./picture";

/*
 * The ground is drawn in slices from near to far. Each column of pixels remembers how high it is filled, so hidden
 * ground costs one height and every pixel is coloured once.
 */

const COLUMNS = WIDTH;
const FRAME_PLANES = planesOf(WIDTH, HEIGHT);
const TILE_PLANES = planesOf(PIXELS_ACROSS, PIXELS_ACROSS);
/** Places on the ground are whole numbers: the bits of a tile, then of its pixel, then 8 of a fraction. */
const TILE_SHIFT = Math.log2(TILE_PIXELS) + 8;
const STEP_SHIFT = TILE_SHIFT - Math.log2(HEIGHT_STEPS);
const HAZE = yuvOf(0xdc, 0xe8, 0xf3);
const ZENITH = yuvOf(0x3f, 0x86, 0xd8);
/** Each slice is this many times as thick as the one before. */
const SLICE_RATIO = 1.008;
/** Something is hidden only by ground this many slices nearer, so that a slope never hides what stands on it. */
const OWN_SLICES = 4;

/** The pixels that one slice adds to the picture: a run of rows in each of some columns. */
class Runs {
  count = 0;
  readonly column = new Int32Array(COLUMNS);
  readonly lowest = new Int32Array(COLUMNS);
  readonly highest = new Int32Array(COLUMNS);
  /** Of the lowest row. */
  readonly depthM = new Float64Array(COLUMNS);
  readonly metresARow = new Float64Array(COLUMNS);
  /** How much of the lowest pixel, out of 256, a nearer ridge covers. */
  readonly covered = new Uint8Array(COLUMNS);

  /** Finds what shows between two slices, and raises `tops` to match. */
  collect(tops: Float32Array, nearRows: Float32Array, farRows: Float32Array, nearM: number, farM: number): void {
    const { column, lowest, highest, depthM, metresARow, covered } = this;
    let count = 0;
    for (let x = 0; x < COLUMNS; x++) {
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
    this.count = count;
  }

  /** Takes the pixels of even rows and columns, for the planes of half the size. */
  halve(full: Runs): void {
    const { column, lowest, highest, depthM, metresARow } = this;
    let count = 0;
    for (let i = 0; i < full.count; i++) {
      column[count] = full.column[i] >> 1;
      lowest[count] = full.lowest[i] >> 1;
      highest[count] = (full.highest[i] + 1) >> 1;
      depthM[count] = full.depthM[i] + (full.lowest[i] & 1) * full.metresARow[i];
      metresARow[count] = 2 * full.metresARow[i];
      count += ((highest[count] - lowest[count] - 1) >>> 31) & ~full.column[i];
    }
    this.count = count;
  }

  smoothRidges(picture: Uint8Array): void {
    const { count, column, lowest, covered } = this;
    for (let i = 0; i < count; i++) {
      if (covered[i] === 0 || lowest[i] === HEIGHT - 1) continue;
      const at = lowest[i] * COLUMNS + column[i];
      picture[at] += ((picture[at + COLUMNS] - picture[at]) * covered[i]) >> 8;
    }
  }
}

/** One plane of the frame that is being drawn. */
interface Sheet {
  picture: Uint8Array;
  plane: number;
  runs: Runs;
  /** By row. */
  sky: Uint8Array;
}

/** One level as one camera sees it. Places are given by column and depth. */
class Ground {
  /** Where the camera is, then how far east and south each column's line runs in a metre of depth. */
  private readonly rays = new Float64Array(2 + 2 * (COLUMNS + 1));
  private readonly colors: DataView;

  constructor(
    private readonly landscape: Landscape,
    private readonly level: Level,
    { x, y, ahead }: Pose,
  ) {
    const unit = 2 ** TILE_SHIFT / level.tileM;
    this.colors = new DataView(landscape.colors.buffer);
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
    const fromX = rays[0];
    const fromY = rays[1];
    for (let column = 0; column <= COLUMNS; column += 2) {
      const x = (fromX + rays[2 + 2 * column] * depthM) | 0;
      const y = (fromY + rays[3 + 2 * column] * depthM) | 0;
      const slot = slots[Math.imul(y >> TILE_SHIFT, columns) + (x >> TILE_SHIFT)];
      const row = Math.imul(slot, across) + ((y >> STEP_SHIFT) & lastStep);
      const at = Math.imul(row, across) + ((x >> STEP_SHIFT) & lastStep);
      const right = (x & (step - 1)) / step;
      const upper = heights[at] + (heights[at + 1] - heights[at]) * right;
      const lower = heights[at + across] + (heights[at + across + 1] - heights[at + across]) * right;
      rows[column] = horizon + (z - upper - ((lower - upper) * (y & (step - 1))) / step) * scale;
    }
    for (let column = 1; column < COLUMNS; column += 2) rows[column] = (rows[column - 1] + rows[column + 1]) / 2;
  }

  /** Mixes this level's map into the sheet's runs by `share`, behind that much `haze`. Both count from 0 to 256. */
  paint({ picture, plane, runs, sky }: Sheet, share: number, haze: number): void {
    const { rays, colors } = this;
    const { slots, columns } = this.level;
    const { count, column, lowest, highest, depthM, metresARow } = runs;
    const start = FRAME_PLANES[plane].start | 0;
    const width = FRAME_PLANES[plane].width | 0;
    const shift = FRAME_PLANES[plane].shift | 0;
    const tileStart = TILE_PLANES[plane].start | 0;
    const stride = TILE_PLANES[plane].width | 0;
    const tileLength = TILE_LENGTH | 0;
    const tileShift = (TILE_SHIFT - shift) | 0;
    const lastPixel = (TILE_PIXELS >> shift) - 1;
    const skyShare = (share * haze) >> 8;
    const mapShare = share - skyShare;
    const keptShare = 256 - share;
    const fromX = rays[0];
    const fromY = rays[1];
    for (let i = 0; i < count; i++) {
      const east = rays[2 + (column[i] << (1 + shift))];
      const south = rays[3 + (column[i] << (1 + shift))];
      const stepX = (east * metresARow[i]) >> shift;
      const stepY = (south * metresARow[i]) >> shift;
      const hazy = (Math.imul(sky[lowest[i]], skyShare) + 128) | 0;
      const end = (start + Math.imul(highest[i], width)) | 0;
      let x = (fromX + east * depthM[i]) >> shift;
      let y = (fromY + south * depthM[i]) >> shift;
      for (let at = (start + Math.imul(lowest[i], width) + column[i]) | 0; at >= end; at = (at - width) | 0) {
        const tile = Math.imul(slots[(Math.imul(y >> tileShift, columns) + (x >> tileShift)) | 0], tileLength);
        const above = (tile + tileStart + Math.imul((y >> 8) & lastPixel, stride) + ((x >> 8) & lastPixel)) | 0;
        // The four values round the place. Both rows are mixed from left to right in one multiplication.
        const four = colors.getUint16(above, true) | (colors.getUint16((above + stride) | 0, true) << 16);
        const left = four & 0xff00ff;
        const both = ((left << 8) + Math.imul(((four >> 8) & 0xff00ff) - left, x & 255)) | 0;
        const upper = both & 0xffff;
        const own = ((upper << 8) + Math.imul((both >>> 16) - upper, y & 255) + 0x8000) >> 16;
        picture[at] = (Math.imul(own, mapShare) + hazy + Math.imul(picture[at], keptShare)) >> 8;
        x = (x + stepX) | 0;
        y = (y + stepY) | 0;
      }
    }
  }
}

/** Fills a plane with sky, and gives each row's value. */
function fillSky(picture: Uint8Array, plane: number, { horizon }: Pose): Uint8Array {
  const { start, width, shift } = FRAME_PLANES[plane];
  const sky = new Uint8Array(HEIGHT >> shift);
  for (let row = 0; row < sky.length; row++) {
    sky[row] = Math.round(mix(HAZE[plane], ZENITH[plane], clamp((horizon + 60 - (row << shift)) / 420, 0, 1)));
    picture.fill(sky[row], start + row * width, start + (row + 1) * width);
  }
  return sky;
}

/** By how many pixels something stands above the ground in front of it: negative when it is hidden. */
export type Clearance = (at: Projected) => number;

export class TerrainRenderer {
  private readonly fullRuns = new Runs();
  private readonly halfRuns = new Runs();
  /** For each slice, how high every column was filled after it. */
  private readonly skylines: Float32Array[] = [];

  /** The answer holds until the next call. */
  draw(picture: Uint8Array, landscape: Landscape, { pose, nearM, farM, hazeM }: Shot): Clearance {
    const { fullRuns, halfRuns, skylines } = this;
    const { levels } = landscape;
    const grounds = levels.map((level) => new Ground(landscape, level, pose));
    const sheets = FRAME_PLANES.map(({ shift }, plane): Sheet => {
      return { picture, plane, runs: shift ? halfRuns : fullRuns, sky: fillSky(picture, plane, pose) };
    });
    const tops = new Float32Array(COLUMNS).fill(HEIGHT);
    let [nearRows, farRows] = [0, 1].map(() => new Float32Array(COLUMNS + 1).fill(HEIGHT));
    // Thinner slices would only find the same heights again.
    const firstThickM = levels[0].tileM / HEIGHT_STEPS + (SLICE_RATIO - 1) * nearM;
    let slices = 0;
    for (let depthM = nearM, thickM = firstThickM, level = 0; depthM < farM; depthM += thickM *= SLICE_RATIO) {
      while (depthM > levels[level].reachM) level++;
      grounds[level].findRows(farRows, depthM, pose);
      fullRuns.collect(tops, nearRows, farRows, depthM - thickM, depthM);
      halfRuns.halve(fullRuns);
      const faded = Math.round(256 * ease(FADE_FROM, 1, depthM / levels[level].reachM));
      const clear = 1 - clamp((depthM / hazeM - 0.14) / 0.86, 0, 1);
      const haze = Math.round(256 * (1 - clear ** 1.6));
      for (const sheet of sheets) {
        // The eye sees a change of detail in brightness, so colour need not fade from one level to the next.
        const fades = sheet.plane === 0 && faded > 0;
        grounds[fades || faded < 128 ? level : level + 1].paint(sheet, 256, haze);
        if (fades) grounds[level + 1].paint(sheet, faded, haze);
      }
      fullRuns.smoothRidges(picture);
      (skylines[slices++] ??= new Float32Array(COLUMNS)).set(tops);
      [nearRows, farRows] = [farRows, nearRows];
    }

    return ({ x, y, depthM }) => {
      const growth = 1 + ((1 - 1 / SLICE_RATIO) * (depthM - nearM)) / firstThickM;
      const slice = Math.min(Math.floor(Math.log(growth) / Math.log(SLICE_RATIO)) - OWN_SLICES, slices - 1);
      const top = slice >= 0 ? skylines[slice][clamp(Math.floor(x), 0, COLUMNS - 1)] : HEIGHT;
      return top === HEIGHT ? Infinity : top - y;
    };
  }
}
