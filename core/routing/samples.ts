import type { MeasuredLine } from "../geo/line";
import { between, distanceM, type LatLon } from "../geo/point";

const SHORTEST_STEP_M = 35;
export const LONGEST_STEP_M = 80;
/** Short enough to tell which way round a roundabout a line goes. */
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

/** The line's own points where it has enough, since a sparse line cuts the bends between them. */
function* samplesOf({ points, alongM }: MeasuredLine, wantsBends: () => boolean): Generator<Sample> {
  let last: Sample = { place: points[0], atM: 0, stepM: 0, isOwn: true, isDetailed: false };
  function leastStepTo(i: number): number {
    if (i === points.length - 1) return 0;
    const sinceM = alongM[i] - last.atM;
    if (sinceM < BEND_STEP_M || sinceM >= SHORTEST_STEP_M || !wantsBends()) return SHORTEST_STEP_M;
    return alongM[i + 1] - last.atM - distanceM(last.place, points[i + 1]) > BEND_M ? BEND_STEP_M : SHORTEST_STEP_M;
  }

  yield last;
  for (let i = 1; i < points.length; i++) {
    const lengthM = alongM[i] - alongM[i - 1];
    const steps = Math.ceil(lengthM / LONGEST_STEP_M) || 1;
    for (let step = 1; step <= steps; step++) {
      const isOwn = step === steps;
      const atM = alongM[i] - (lengthM * (steps - step)) / steps;
      const leastM = isOwn ? leastStepTo(i) : SHORTEST_STEP_M;
      if (atM - last.atM < leastM) continue;
      const place = isOwn ? points[i] : between(points[i - 1], points[i], step / steps);
      const stepM = distanceM(last.place, place);
      if (stepM >= leastM / 2) yield (last = { place, atM, stepM, isOwn, isDetailed: lengthM < DETAIL_M });
    }
  }
}

/** A line's samples, a few at a time. They lie closer in bends while `wantsBends` says so. */
export function* sampleWindows(line: MeasuredLine, wantsBends: () => boolean): Generator<Sample[]> {
  const window: Sample[] = [];
  for (const sample of samplesOf(line, wantsBends))
    if (window.push(sample) === SAMPLES_PER_WINDOW) yield window.splice(0);
  if (window.length > 0) yield window;
}
