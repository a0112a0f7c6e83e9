import {
  HEIGHT_STEPS,
  HEIGHTS_ACROSS,
  type Landscape,
  type Level,
  PIXELS_ACROSS,
  TILE_LENGTH,
  TILE_PIXELS,
} from "./landscape";
import { FOCAL_LENGTH, HEIGHT, type Pose, WIDTH } from "./lens";
import { planesOf } from "./picture";
import type { Runs } from "./runs";

/** Places on the ground are whole numbers: the bits of a tile, then of its pixel, then 8 of a fraction. */
const TILE_SHIFT = Math.log2(TILE_PIXELS) + 8;
const STEP_SHIFT = TILE_SHIFT - Math.log2(HEIGHT_STEPS);

/** One level as one camera sees it. Places are given by column and depth. */
export interface View extends Pick<Level, "firstSlot" | "columns"> {
  /** Where the camera is, then how far east and south each column's line runs in a metre of depth. */
  rays: Float64Array;
}

export function viewOf({ tileM, west, north, firstSlot, columns }: Level, { x, y, ahead }: Pose): View {
  const unit = 2 ** TILE_SHIFT / tileM;
  const rays = new Float64Array(2 + 2 * (WIDTH + 1));
  rays.set([(x - west * tileM) * unit, (y - north * tileM) * unit]);
  for (let column = 0; column <= WIDTH; column++) {
    const aside = (column - WIDTH / 2) / FOCAL_LENGTH;
    rays[2 + 2 * column] = (ahead.x - aside * ahead.y) * unit;
    rays[3 + 2 * column] = (ahead.y + aside * ahead.x) * unit;
  }
  return { rays, firstSlot, columns };
}

/** Shares and haze count from 0 to 256. */
export interface Ground {
  /** Puts the row in which the ground at this depth shows into the runs' `farRows`. */
  findRows(view: View, depthM: number, pose: Pose): void;
  /** Mixes the map into the runs by `share`, behind that much haze. */
  paintBrightness(view: View, count: number, haze: number, share: number): void;
  paintColor(view: View, count: number, haze: number): void;
}

/**
 * The loops that take most of a video's time. They are closures, made once in a thread, because V8 then compiles their
 * sizes in as constants, which it does not do for fields or for a bundle's top level.
 * `sky` has each plane's value by row.
 */
export function groundIn(picture: Uint8Array, landscape: Landscape, runs: Runs, sky: Uint8Array[]): Ground {
  const { heights, slots } = landscape;
  const colors = new DataView(landscape.colors.buffer);
  const { column, lowest, highest, depthM, metresARow, farRows } = runs;
  const [brightSky, blueSky, redSky] = sky;
  const [{ width }, { start: blue, width: colorWidth }, { start: red }] = planesOf(WIDTH, HEIGHT);
  const [{ width: stride }, { start: tileBlue, width: colorStride }, { start: tileRed }] = planesOf(
    PIXELS_ACROSS,
    PIXELS_ACROSS,
  );
  const [tileLength, lastPixel, lastStep, across] = [TILE_LENGTH, TILE_PIXELS - 1, HEIGHT_STEPS - 1, HEIGHTS_ACROSS];
  const [tileShift, stepShift] = [TILE_SHIFT, STEP_SHIFT];

  function slotAt(x: number, y: number, firstSlot: number, columns: number): number {
    return slots[(firstSlot + Math.imul(y >> tileShift, columns) + (x >> tileShift)) | 0];
  }

  /** Mixes the four values round a place. Both rows go from left to right in one multiplication. */
  function valueAt(above: number, below: number, x: number, y: number): number {
    const four = colors.getUint16(above | 0, true) | (colors.getUint16(below | 0, true) << 16);
    const left = four & 0xff00ff;
    const both = ((left << 8) + Math.imul(((four >> 8) & 0xff00ff) - left, x & 255)) | 0;
    const upper = both & 0xffff;
    return ((upper << 8) + Math.imul((both >>> 16) - upper, y & 255) + 0x8000) >> 16;
  }

  function mixIn(at: number, added: number, keptShare: number): void {
    picture[at | 0] = (keptShare === 0 ? added : added + Math.imul(picture[at | 0], keptShare)) >> 8;
  }

  /** Heights are too coarse to need every column looked up. */
  function findRows({ rays, firstSlot, columns }: View, atM: number, { z, horizon }: Pose): void {
    const scale = FOCAL_LENGTH / atM;
    const step = 1 << stepShift;
    const fromX = rays[0];
    const fromY = rays[1];
    for (let even = 0; even <= width; even += 2) {
      const x = (fromX + rays[2 + 2 * even] * atM) | 0;
      const y = (fromY + rays[3 + 2 * even] * atM) | 0;
      const row = Math.imul(slotAt(x, y, firstSlot, columns), across) + ((y >> stepShift) & lastStep);
      const at = Math.imul(row, across) + ((x >> stepShift) & lastStep);
      const right = (x & (step - 1)) / step;
      const upper = heights[at] + (heights[at + 1] - heights[at]) * right;
      const lower = heights[at + across] + (heights[at + across + 1] - heights[at + across]) * right;
      farRows[even] = horizon + (z - upper - ((lower - upper) * (y & (step - 1))) / step) * scale;
    }
    for (let odd = 1; odd < width; odd += 2) farRows[odd] = (farRows[odd - 1] + farRows[odd + 1]) / 2;
  }

  function paintBrightness({ rays, firstSlot, columns }: View, count: number, haze: number, share: number): void {
    const skyShare = (share * haze) >> 8;
    const mapShare = share - skyShare;
    const keptShare = 256 - share;
    const fromX = rays[0];
    const fromY = rays[1];
    for (let i = 0; i < count; i++) {
      const east = rays[2 + (column[i] << 1)];
      const south = rays[3 + (column[i] << 1)];
      const stepX = (east * metresARow[i]) | 0;
      const stepY = (south * metresARow[i]) | 0;
      const hazy = (Math.imul(brightSky[lowest[i]], skyShare) + 128) | 0;
      const end = Math.imul(highest[i], width);
      let x = (fromX + east * depthM[i]) | 0;
      let y = (fromY + south * depthM[i]) | 0;
      // Nearly every run stays on one tile, which is then looked up once.
      const steps = lowest[i] - highest[i];
      const leavesTile = ((x ^ (x + Math.imul(stepX, steps))) | (y ^ (y + Math.imul(stepY, steps)))) >> tileShift;
      let tile = Math.imul(slotAt(x, y, firstSlot, columns), tileLength);
      for (let at = (Math.imul(lowest[i], width) + column[i]) | 0; at >= end; at = (at - width) | 0) {
        if (leavesTile !== 0) tile = Math.imul(slotAt(x, y, firstSlot, columns), tileLength);
        const above = (tile + ((Math.imul((y >> 8) & lastPixel, stride) + ((x >> 8) & lastPixel)) | 0)) | 0;
        const own = Math.imul(valueAt(above, above + stride, x, y), mapShare);
        mixIn(at, own + hazy, keptShare);
        x = (x + stepX) | 0;
        y = (y + stepY) | 0;
      }
    }
  }

  /** Takes the pixels of even rows and columns, since these planes have half the size. So have `x` and `y`. */
  function paintColor({ rays, firstSlot, columns }: View, count: number, haze: number): void {
    const mapShare = 256 - haze;
    const fromX = rays[0];
    const fromY = rays[1];
    for (let i = 0; i < count; i++) {
      if (column[i] & 1) continue;
      const east = rays[2 + (column[i] << 1)];
      const south = rays[3 + (column[i] << 1)];
      const stepX = (east * metresARow[i] * 2) >> 1;
      const stepY = (south * metresARow[i] * 2) >> 1;
      const row = lowest[i] >> 1;
      const hazyBlue = (Math.imul(blueSky[row], haze) + 128) | 0;
      const hazyRed = (Math.imul(redSky[row], haze) + 128) | 0;
      const end = Math.imul((highest[i] + 1) >> 1, colorWidth);
      const atM = depthM[i] + (lowest[i] & 1) * metresARow[i];
      let x = (fromX + east * atM) >> 1;
      let y = (fromY + south * atM) >> 1;
      for (let at = (Math.imul(row, colorWidth) + (column[i] >> 1)) | 0; at >= end; at = (at - colorWidth) | 0) {
        const tile = Math.imul(slotAt(x << 1, y << 1, firstSlot, columns), tileLength);
        const pixel = (Math.imul((y >> 8) & (lastPixel >> 1), colorStride) + ((x >> 8) & (lastPixel >> 1))) | 0;
        const above = (tile + pixel) | 0;
        const below = (above + colorStride) | 0;
        const ownBlue = Math.imul(valueAt(above + tileBlue, below + tileBlue, x, y), mapShare);
        const ownRed = Math.imul(valueAt(above + tileRed, below + tileRed, x, y), mapShare);
        mixIn(blue + at, ownBlue + hazyBlue, 0);
        mixIn(red + at, ownRed + hazyRed, 0);
        x = (x + stepX) | 0;
        y = (y + stepY) | 0;
      }
    }
  }

  return { findRows, paintBrightness, paintColor };
}
