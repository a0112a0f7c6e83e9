import type { MapReader } from "../cells/reader";
import type { Manoeuvre, Span } from "../contract/route";
import { lastAtMost, MeasuredLine } from "../geo/line";
import type { LinePoint } from "../geo/point";
import { checkRoute, type RouteCheck } from "../routing/check";
import type { Trip } from "../routing/profile";
import { probesOf, type Supply, waysideOf } from "../routing/wayside";
import type { Pace } from "../work/pace";

/** Only so much is matched at a time, so that a trail across a continent starts as quickly as a day's drive. */
const SIGHT_M = 40_000;
const LEAST_SIGHT_M = 15_000;
const BEHIND_M = 1000;
/** A growing line is looked at again once it is this much longer. */
const GROWTH_M = 200;
const FUEL_SIGHT_M = 500_000;
const USUAL_KMH = 25;
const PAVED_KMH = 50;
const KMH_BY_DIFFICULTY = [35, 25, 16, 10, 6];

export interface Hazard extends Span {
  kind: "ford" | "gate" | "barrier" | "closed" | "limit" | "wrongWay";
}

/** What the map says of one span of a line. All metres count from the line's start. */
export interface Outlook extends Span {
  manoeuvres: Manoeuvre[];
  hazards: Hazard[];
  /** Reaches far beyond the span. */
  fuel: Supply[];
  /** The span at even steps, with heights where the line or the map has them. */
  relief: LinePoint[];
  /** The seconds that a usual driver needs from the span's start to each of some places. */
  timetable: { atM: number[]; seconds: number[] };
}

function hazardsOf({ findings }: RouteCheck, offsetM: number): Hazard[] {
  return findings.flatMap(({ kind, blocks, fromM, toM }): Hazard[] => {
    const span = { fromM: fromM + offsetM, toM: toM + offsetM };
    if (kind === "gate") return [{ ...span, kind: blocks ? "barrier" : "gate" }];
    return kind === "ford" || kind === "closed" || kind === "wrongWay" || (kind === "limit" && blocks)
      ? [{ ...span, kind }]
      : [];
  });
}

function timetableOf({ sections }: RouteCheck, offsetM: number): Outlook["timetable"] {
  const [atM, seconds] = [[offsetM], [0]];
  function driveTo(metres: number, kmh: number): void {
    seconds.push(seconds[seconds.length - 1] + (3.6 * (metres - atM[atM.length - 1])) / kmh);
    atM.push(metres);
  }
  for (const { fromM, toM, surface, difficulty } of sections) {
    driveTo(fromM + offsetM, USUAL_KMH);
    driveTo(
      toM + offsetM,
      surface === "paved" ? PAVED_KMH : difficulty ? KMH_BY_DIFFICULTY[difficulty - 1] : USUAL_KMH,
    );
  }
  return { atM, seconds };
}

function secondsTo(outlook: Outlook | null, metres: number): number {
  if (!outlook) return (3.6 * metres) / USUAL_KMH;
  const { atM, seconds } = outlook.timetable;
  const i = lastAtMost(atM, metres);
  const known = metres >= atM[0] && i + 1 < atM.length;
  return (
    seconds[i] + (metres - atM[i]) * (known ? (seconds[i + 1] - seconds[i]) / (atM[i + 1] - atM[i]) : 3.6 / USUAL_KMH)
  );
}

export function usualSeconds(outlook: Outlook | null, fromM: number, toM: number): number {
  return secondsTo(outlook, toM) - secondsTo(outlook, fromM);
}

/** The span to look at from a place. Null while the one that was last looked at still serves. */
export function spanToLookAt(seen: Span | null, lengthM: number, alongM: number): Span | null {
  if (seen && alongM >= seen.fromM && seen.toM >= Math.min(alongM + LEAST_SIGHT_M, lengthM - GROWTH_M)) return null;
  // From a round number, so that a corner is found at the same metre each time.
  const fromM = Math.max(Math.floor(Math.min(alongM, lengthM) / BEHIND_M - 1) * BEHIND_M, 0);
  return { fromM, toM: Math.min(alongM + SIGHT_M, lengthM) };
}

export async function lookAt(
  reader: MapReader,
  line: MeasuredLine,
  span: Span,
  trip: Trip,
  pace: Pace,
): Promise<Outlook> {
  const { fromM, toM } = span;
  const check = await checkRoute(reader, line.slice(fromM, toM), trip, pace);
  const farLine = toM < line.lengthM && (await MeasuredLine.paced(line.slice(fromM, fromM + FUEL_SIGHT_M), pace));
  const { supplies } = farLine ? await waysideOf(reader, await probesOf(farLine, pace), pace) : check;
  const shifted = <Placed extends { atM: number }>(placed: Placed): Placed => ({ ...placed, atM: placed.atM + fromM });
  return {
    ...span,
    manoeuvres: check.manoeuvres.slice(0, -1).map(shifted),
    hazards: hazardsOf(check, fromM),
    fuel: supplies.filter(({ kind }) => kind === "fuel").map(shifted),
    relief: check.relief,
    timetable: timetableOf(check, fromM),
  };
}
