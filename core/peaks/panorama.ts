import { type LatLon, RADIANS } from "../geo/point";
import type { Pace } from "../work/pace";
import { BLOCK, type Ceilings } from "./ceilings";
import { DIP_PER_M, Eye, type Ray, type SightedPeak } from "./eye";
import type { Terrain } from "./terrain";

/** A tenth of a degree apart: about one point on the screen, and one sample at the limit of sight. */
export const RAYS = 3600;
const RAYS_IN_FAN = 10;
const STEPS_IN_SPAN = 6;

export interface Panorama {
  from: LatLon;
  eyeM: number;
  /** Degrees above the level for each ray, clockwise from true north. */
  skyline: Float32Array;
  peaks: SightedPeak[];
}

/** Some steps of a fan of rays, and a slope that no ground there exceeds. */
interface Span {
  from: number;
  to: number;
  bound: number;
}

/** The spans between two neighbouring rays whose ground may be steeper than `floor`, the likeliest first. */
function spansAbove(floor: number, eye: Eye, { columns, metres }: Ceilings, left: Ray, right: Ray): Span[] {
  const { heightM, stepM } = eye;
  const [eyeX, eyeY] = [eye.at.x / BLOCK, eye.at.y / BLOCK];
  const [lowX, highX] = [Math.min(left.x, right.x) / BLOCK, Math.max(left.x, right.x) / BLOCK];
  const [lowY, highY] = [Math.min(left.y, right.y) / BLOCK, Math.max(left.y, right.y) / BLOCK];
  const { lastStep } = left;
  const spans: Span[] = [];
  for (let from = eye.firstStep; from <= lastStep; from += STEPS_IN_SPAN) {
    const to = from + STEPS_IN_SPAN > lastStep ? lastStep : from + STEPS_IN_SPAN - 1;
    const west = (eyeX + lowX * (lowX < 0 ? to : from)) | 0;
    const east = (eyeX + highX * (highX < 0 ? from : to)) | 0;
    const south = (eyeY + highY * (highY < 0 ? from : to)) | 0;
    let top = 0;
    for (let row = (eyeY + lowY * (lowY < 0 ? to : from)) | 0; row <= south; row++)
      for (let at = row * columns + west, end = at + east - west; at <= end; at++)
        if (metres[at] > top) top = metres[at];
    const bound = (top - heightM) / ((top > heightM ? from : to) * stepM) - from * stepM * DIP_PER_M;
    if (bound > floor) spans.push({ from, to, bound });
  }
  return spans.sort((a, b) => b.bound - a.bound);
}

async function traceSkyline(eye: Eye, ceilings: Ceilings, pace: Pace): Promise<Float32Array> {
  const skyline = new Float32Array(RAYS);
  let crest = { from: eye.firstStep, to: eye.firstStep };
  for (let first = 0; first < RAYS; first += RAYS_IN_FAN) {
    const fan = Array.from({ length: RAYS_IN_FAN }, (_, index) => eye.rayAlong(((first + index) * 360) / RAYS));
    // The ridge that topped the last fan mostly runs on through this one, and rules out nearly all other ground.
    const floors = fan.map((ray) => eye.march(ray, crest.from, crest.to));
    const marched = crest.from;
    const spans = spansAbove(Math.min(...floors), eye, ceilings, fan[0], fan[RAYS_IN_FAN - 1]);
    for (let index = 0; index < RAYS_IN_FAN; index++) {
      let steepest = floors[index];
      for (let next = 0; next < spans.length && spans[next].bound > steepest; next++) {
        const span = spans[next];
        if (span.from === marched) continue;
        const slope = eye.march(fan[index], span.from, span.to);
        if (slope <= steepest) continue;
        steepest = slope;
        crest = span;
      }
      skyline[first + index] = Math.atan(steepest) / RADIANS;
    }
    await pace();
  }
  return skyline;
}

/** What marching every ray in full would find, but looking only at ground that is high enough to matter. */
export async function lookAround(terrain: Terrain, ceilings: Ceilings, from: LatLon, pace: Pace): Promise<Panorama> {
  const eye = new Eye(terrain, from);
  const skyline = await traceSkyline(eye, ceilings, pace);
  const peaks: SightedPeak[] = [];
  for (const peak of terrain.peaks) {
    const aim = eye.aimAt(peak);
    if (!aim) continue;
    const { ray, slope, sighted } = aim;
    const suspects = spansAbove(slope, eye, ceilings, ray, ray);
    if (suspects.every((span) => eye.march(ray, span.from, span.to) <= slope)) peaks.push(sighted);
    await pace();
  }
  return { from, eyeM: eye.heightM, skyline, peaks };
}
