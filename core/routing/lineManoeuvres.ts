import type { Manoeuvre, Span } from "../contract/route";
import { lastAtMost, MeasuredLine } from "../geo/line";
import { bearing, distanceM, type LinePoint, turnAngle } from "../geo/point";
import type { Pace } from "../work/pace";
import { manoeuvresAlong, turnOf } from "./manoeuvres";
import type { MatchedRun } from "./match";
import type { Trip } from "./profile";
import { gapsBetween } from "./spans";
import { stretchLengthM, stretchPoints } from "./stretch";

const STEP_M = 10;
/** A corner is judged from this many steps before it to as many after it. */
const ARM_STEPS = 3;
const CORNER_DEGREES = 55;
const U_TURN_DEGREES = 170;

/** Angles come from the trails, which have none of a recording's noise. */
async function fromTrails({ stretches }: MatchedRun, trip: Trip, pace: Pace): Promise<Manoeuvre[]> {
  const points: LinePoint[] = [];
  const startsM: number[] = [];
  let drivenM = 0;
  for (const stretch of stretches) {
    for (const point of stretchPoints(stretch)) points.push(point);
    if (startsM.push(drivenM) % 20 === 0) await pace();
    drivenM += stretchLengthM(stretch);
  }
  const manoeuvres = await manoeuvresAlong(await MeasuredLine.paced(points, pace), 0, stretches, trip, pace);
  return manoeuvres.map((one) => ({ ...one, atM: stretches[lastAtMost(startsM, one.atM)].along.fromM }));
}

/** The corners of a part of the line. The scribble that a recording makes at a standstill has none. */
async function fromShape(line: MeasuredLine, { fromM, toM }: Span, pace: Pace): Promise<Manoeuvre[]> {
  const armM = ARM_STEPS * STEP_M;
  const corners: { atM: number; angle: number }[] = [];
  const recent: { atM: number; place: LinePoint }[] = [];
  let inCorner = false;
  // The turn off a trail lies a little before the gap, since the line is still within reach of the trail there.
  const endM = Math.min(toM + 3 * armM, line.lengthM);
  for (let atM = Math.max(fromM - 3 * armM, 0), steps = 1; atM <= endM; atM += STEP_M, steps++) {
    if (steps % 200 === 0) await pace();
    const place = line.pointAt(atM);
    if (recent.push({ atM, place }) <= 2 * ARM_STEPS) continue;
    const corner = recent[ARM_STEPS];
    const behind = recent[0].place;
    recent.shift();
    const angle = turnAngle(bearing(behind, corner.place), bearing(corner.place, place));
    const isCorner: boolean =
      Math.abs(angle) >= CORNER_DEGREES &&
      (inCorner || Math.min(distanceM(behind, corner.place), distanceM(corner.place, place)) > 0.6 * armM);
    if (isCorner && !inCorner) corners.push({ atM: corner.atM, angle });
    else if (isCorner && Math.abs(angle) > Math.abs(corners[corners.length - 1].angle) + 1)
      corners[corners.length - 1] = { atM: corner.atM, angle };
    inCorner = isCorner;
  }
  return corners.map(({ atM, angle }) => ({
    atM,
    ...(Math.abs(angle) > U_TURN_DEGREES ? { kind: "uturn" } : turnOf(angle)),
  }));
}

/** The manoeuvres of any line: from the trails that it follows, and from its shape where it follows none. */
export async function lineManoeuvres(
  line: MeasuredLine,
  runs: MatchedRun[],
  trip: Trip,
  pace: Pace,
): Promise<Manoeuvre[]> {
  const parts: Manoeuvre[][] = [];
  for (const run of runs) parts.push(await fromTrails(run, trip, pace));
  const junctionsM = parts.flat().map(({ atM }) => atM);
  const armM = ARM_STEPS * STEP_M;
  const isNew = ({ atM }: Manoeuvre): boolean =>
    !(Math.abs(junctionsM[lastAtMost(junctionsM, atM + armM)] - atM) <= armM);
  let latestM = -Infinity;
  for (const gap of gapsBetween(runs, line.lengthM)) {
    const corners = (await fromShape(line, gap, pace)).filter((one) => one.atM > latestM + armM && isNew(one));
    latestM = corners.at(-1)?.atM ?? latestM;
    parts.push(corners);
  }
  return [...parts.flat().sort((a, b) => a.atM - b.atM), { atM: line.lengthM, kind: "arrive" }];
}
