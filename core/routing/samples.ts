import { lastAtMost, type MeasuredLine } from "../geo/line";
import { between, distanceM, type LatLon } from "../geo/point";

const SHORTEST_STEP_M = 35;
export const LONGEST_STEP_M = 80;
const BEND_STEP_M = 8;
/** A bend makes the line this much longer than the crow flies. */
const BEND_M = 0.5;
const DETAIL_M = 10;
const SAMPLES_PER_WINDOW = 10;

/** A place on a line that is looked for on the map. */
export interface Sample {
  place: LatLon;
  atM: number;
  /** From the sample before, as the crow flies. */
  stepM: number;
  /** One of the line's points, and not a place between two. */
  isOwn: boolean;
  /** The line's points lie so close here that no detour can hide between them. */
  isDetailed: boolean;
}

function sampleAfter(last: Sample, place: LatLon, atM: number, segmentM: number, isOwn: boolean): Sample {
  return { place, atM, stepM: distanceM(last.place, place), isOwn, isDetailed: segmentM < DETAIL_M };
}

/** A few at a time. They are the line's own points where it has enough, since a sparse line cuts the bends between them. */
export function* sampleWindows({ points, alongM }: MeasuredLine): Generator<Sample[]> {
  let last: Sample = { place: points[0], atM: 0, stepM: 0, isOwn: true, isDetailed: false };
  const window = [last];
  for (let i = 1; i < points.length; i++) {
    const lengthM = alongM[i] - alongM[i - 1];
    const steps = Math.ceil(lengthM / LONGEST_STEP_M) || 1;
    for (let step = 1; step <= steps; step++) {
      const isOwn = step === steps;
      const atM = alongM[i] - (lengthM * (steps - step)) / steps;
      const leastM = isOwn && i === points.length - 1 ? 0 : SHORTEST_STEP_M;
      if (atM - last.atM < leastM) continue;
      const place = isOwn ? points[i] : between(points[i - 1], points[i], step / steps);
      const sample = sampleAfter(last, place, atM, lengthM, isOwn);
      if (sample.stepM >= leastM / 2 && window.push((last = sample)) === SAMPLES_PER_WINDOW) yield window.splice(0);
    }
  }
  if (window.length > 0) yield window;
}

/** The bends between two samples, and then the later one. */
export function withBends({ points, alongM }: MeasuredLine, from: Sample, to: Sample): Sample[] {
  const samples: Sample[] = [];
  let last = from;
  for (let i = lastAtMost(alongM, from.atM) + 1; alongM[i] < Math.min(to.atM, from.atM + SHORTEST_STEP_M); i++) {
    const isBend = alongM[i + 1] - last.atM - distanceM(last.place, points[i + 1]) > BEND_M;
    if (isBend && Math.min(alongM[i] - last.atM, 2 * (to.atM - alongM[i])) >= BEND_STEP_M)
      samples.push((last = sampleAfter(last, points[i], alongM[i], alongM[i] - alongM[i - 1], true)));
  }
  return [...samples, { ...to, stepM: distanceM(last.place, to.place) }];
}
