import { clamp } from "@twotrack/core/geo/point";
import { groundIn, viewOf } from "./ground";
import { FADE_FROM, HEIGHT_STEPS, type Landscape } from "./landscape";
import { ease, HEIGHT, mix, type Pose, type Projected, type Shot, WIDTH } from "./lens";
import { planesOf, yuvOf } from "./picture";
import { runsIn } from "./runs";

/*
 * The ground is drawn in slices from near to far. Each column of pixels remembers how high it is filled, so hidden
 * ground costs one height and every pixel is coloured once.
 */

const PLANES = planesOf(WIDTH, HEIGHT);
const HAZE = yuvOf(0xdc, 0xe8, 0xf3);
const ZENITH = yuvOf(0x3f, 0x86, 0xd8);
/** Each slice is this many times as thick as the one before. */
const SLICE_RATIO = 1.008;
/** Something is hidden only by ground this many slices nearer, so that a slope never hides what stands on it. */
const OWN_SLICES = 4;

/** Also notes each plane's value by row in `sky`. */
function fillSky(picture: Uint8Array, sky: Uint8Array[], { horizon }: Pose): void {
  PLANES.forEach(({ start, width, shift }, plane) => {
    const rows = sky[plane];
    for (let row = 0; row < rows.length; row++) {
      rows[row] = Math.round(mix(HAZE[plane], ZENITH[plane], clamp((horizon + 60 - (row << shift)) / 420, 0, 1)));
      picture.fill(rows[row], start + row * width, start + (row + 1) * width);
    }
  });
}

/** By how many pixels something stands above the ground in front of it: negative when it is hidden. */
export type Clearance = (at: Projected) => number;

/** Draws shots of the landscape into the picture. Each answer holds until the next call. */
export function terrainDrawer(picture: Uint8Array, landscape: Landscape): (shot: Shot) => Clearance {
  const { levels } = landscape;
  const sky = PLANES.map(({ shift }) => new Uint8Array(HEIGHT >> shift));
  const runs = runsIn(picture);
  const ground = groundIn(picture, landscape, runs, sky);
  /** For each slice, how high every column was filled after it. */
  const skylines: Float32Array[] = [];

  return ({ pose, nearM, farM, hazeM }) => {
    const views = levels.map((level) => viewOf(level, pose));
    fillSky(picture, sky, pose);
    runs.clear();
    // Thinner slices would only find the same heights again.
    const firstThickM = levels[0].tileM / HEIGHT_STEPS + (SLICE_RATIO - 1) * nearM;
    let slices = 0;
    for (let depthM = nearM, thickM = firstThickM, level = 0; depthM < farM; depthM += thickM *= SLICE_RATIO) {
      while (depthM > levels[level].reachM) level++;
      ground.findRows(views[level], depthM, pose);
      const count = runs.collect(depthM - thickM, depthM);
      const faded = Math.round(256 * ease(FADE_FROM, 1, depthM / levels[level].reachM));
      const clear = 1 - clamp((depthM / hazeM - 0.14) / 0.86, 0, 1);
      const haze = Math.round(256 * (1 - clear ** 1.6));
      ground.paintBrightness(views[level], count, haze, 256);
      if (faded > 0) ground.paintBrightness(views[level + 1], count, haze, faded);
      // The eye sees a change of detail in brightness, so colour need not fade from one level to the next.
      ground.paintColor(views[faded < 128 ? level : level + 1], count, haze);
      runs.smoothRidges(count);
      (skylines[slices++] ??= new Float32Array(runs.tops.length)).set(runs.tops);
    }

    return ({ x, y, depthM }) => {
      const growth = 1 + ((1 - 1 / SLICE_RATIO) * (depthM - nearM)) / firstThickM;
      const slice = Math.min(Math.floor(Math.log(growth) / Math.log(SLICE_RATIO)) - OWN_SLICES, slices - 1);
      const top = slice >= 0 ? skylines[slice][clamp(Math.floor(x), 0, WIDTH - 1)] : HEIGHT;
      return top === HEIGHT ? Infinity : top - y;
    };
  };
}
