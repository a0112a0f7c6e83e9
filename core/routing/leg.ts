import { draped } from "../cells/drape";
import type { MapReader } from "../cells/reader";
import { densified, MeasuredLine } from "../geo/line";
import type { LatLon, LinePoint } from "../geo/point";
import type { Pace } from "../work/pace";
import { type Stretch, stretchPoints } from "./stretch";
import { leavesTheGround } from "./ways";

/** The way from one waypoint to the next. */
export interface Leg {
  line: MeasuredLine;
  stretches: Stretch[];
  straight: boolean;
}

/** Closer than the heights are sampled, so that no gorge slips between two points. */
const HEIGHT_STEP_M = 30;

function runLevel(span: LinePoint[]): void {
  const { alongM, lengthM } = new MeasuredLine(span);
  const first = span[0].ele;
  const last = span[span.length - 1].ele;
  if (first === undefined || last === undefined || lengthM === 0) return;
  span.forEach((point, i) => (point.ele = first + ((last - first) * alongM[i]) / lengthM));
}

export async function legAlong(reader: MapReader, stretches: Stretch[], pace: Pace): Promise<Leg> {
  const flat: LinePoint[] = [];
  const offGround: { first: number; last: number }[] = [];
  for (const stretch of stretches) {
    flat.pop();
    const first = flat.length;
    for (const point of densified(stretchPoints(stretch), HEIGHT_STEP_M)) flat.push(point);
    if (leavesTheGround(stretch.graph.facts(stretch.arc).way)) {
      const joined = offGround.at(-1)?.last === first ? offGround.pop() : undefined;
      offGround.push({ first: joined?.first ?? first, last: flat.length - 1 });
    }
    await pace();
  }
  const points = await draped(reader, flat, pace);
  for (const { first, last } of offGround) runLevel(points.slice(first, last + 1));
  return { line: new MeasuredLine(points), stretches, straight: false };
}

export async function straightLeg(reader: MapReader, from: LatLon, to: LatLon, pace: Pace): Promise<Leg> {
  const stepM = Math.max(HEIGHT_STEP_M, new MeasuredLine([from, to]).lengthM / 2000);
  return {
    line: new MeasuredLine(await draped(reader, densified([from, to], stepM), pace)),
    stretches: [],
    straight: true,
  };
}
