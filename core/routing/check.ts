import { draped } from "../cells/drape";
import type { MapReader } from "../cells/reader";
import { AppError } from "../contract/error";
import type { Manoeuvre, Span } from "../contract/route";
import { extremesOf } from "../geo/heightProfile";
import { lastAtMost, MeasuredLine } from "../geo/line";
import type { LinePoint } from "../geo/point";
import { leastBy } from "../work/collections";
import type { Pace } from "../work/pace";
import { type Finding, readTrails, type Section } from "./findings";
import { lineManoeuvres } from "./lineManoeuvres";
import { matchLine } from "./match";
import type { Trip } from "./profile";
import { gapsBetween, spanLengthM } from "./spans";
import { type Probes, probesOf, type Supply, waysideOf } from "./wayside";

const MAX_CHECK_M = 10_000_000;
/** Over less than this, a gradient is mostly the error in the heights. */
const GRADIENT_RUN_M = 200;

export interface Unchecked extends Span {
  cause: "noMap" | "noTrail";
}

export interface Slope extends Span {
  /** Rise over run, and negative downhill. */
  gradient: number;
}

/** Every list is in the line's order, and all metres count from its start. */
export interface RouteCheck {
  line: MeasuredLine;
  /** With `unchecked`, these cover the whole line. */
  sections: Section[];
  unchecked: Unchecked[];
  findings: Finding[];
  supplies: Supply[];
  longestWithoutFuel: Span;
  /** The line at even steps, with its own heights or else the map's. */
  relief: LinePoint[];
  steepest: Slope | null;
  /** The last is the arrival. */
  manoeuvres: Manoeuvre[];
}

function byCause({ fromM, toM }: Span, withoutMap: Span[]): Unchecked[] {
  const cuts = withoutMap
    .filter((span) => span.toM > fromM && span.fromM < toM)
    .flatMap((span) => [Math.max(span.fromM, fromM), span.toM > toM - 1 ? toM : span.toM]);
  return [...cuts, toM]
    .map((cutM, i): Unchecked => ({ fromM: cuts[i - 1] ?? fromM, toM: cutM, cause: i % 2 ? "noMap" : "noTrail" }))
    .filter((span) => spanLengthM(span) > 0);
}

/** Some files give every point one filler. */
function hasOwnHeights({ points }: Probes): boolean {
  return points.some(({ ele }) => ele !== undefined && ele !== points[0].ele);
}

/** The line's own heights. The rest are the ground's, but not at a bridge or tunnel. */
async function reliefOf(reader: MapReader, probes: Probes, sections: Section[], pace: Pace): Promise<LinePoint[]> {
  const { points, stepM } = probes;
  const hasOwn = hasOwnHeights(probes);
  if (hasOwn && points.every(({ ele }) => ele !== undefined)) return points;
  const relief = await draped(reader, points, pace);
  const startsM = sections.map(({ fromM }) => fromM);
  return relief.map((point, i) => {
    if (hasOwn && points[i].ele !== undefined) return points[i];
    const section: Section | undefined = sections[lastAtMost(startsM, i * stepM)];
    return section?.offGround && i * stepM < section.toM ? { lat: point.lat, lon: point.lon } : point;
  });
}

function steepestOf({ points, stepM }: Probes): Slope | null {
  const steps = Math.min(Math.round(GRADIENT_RUN_M / stepM), points.length - 1);
  let steepest: Slope | null = null;
  for (let i = steps; i < points.length; i++) {
    const gradient = ((points[i].ele ?? NaN) - (points[i - steps].ele ?? NaN)) / (steps * stepM);
    if (Math.abs(gradient) > Math.abs(steepest?.gradient ?? 0))
      steepest = { fromM: (i - steps) * stepM, toM: i * stepM, gradient };
  }
  return steepest;
}

function longestWithoutFuel(supplies: Supply[], lengthM: number): Span {
  const stops = supplies.filter(({ kind }) => kind === "fuel").map(({ atM }) => ({ fromM: atM, toM: atM }));
  return leastBy(gapsBetween(stops, lengthM), (gap) => -spanLengthM(gap)) ?? { fromM: 0, toM: 0 };
}

/** All that the map can say of a line, for one vehicle on one date. */
export async function checkRoute(
  reader: MapReader,
  geometry: readonly LinePoint[],
  trip: Trip,
  pace: Pace,
  onProgress?: (share: number) => void,
): Promise<RouteCheck> {
  const line = await MeasuredLine.paced(geometry, pace);
  if (line.lengthM > MAX_CHECK_M) throw new AppError("check.tooLong", { metres: MAX_CHECK_M });
  const runs = await matchLine(reader, line, pace, onProgress);
  const { sections, findings } = await readTrails(
    runs.flatMap(({ stretches }) => stretches),
    trip,
    pace,
  );
  const probes = await probesOf(line, pace);
  const { supplies, protectedAreas, withoutMap } = await waysideOf(reader, probes, pace);
  const relief = await reliefOf(reader, probes, sections, pace);
  const steepest = steepestOf({ points: relief, stepM: probes.stepM });
  for (const { index, ele } of hasOwnHeights(probes) ? extremesOf(line, relief.length) : [])
    relief[index] = { ...relief[index], ele };
  return {
    line,
    sections,
    unchecked: gapsBetween(runs, line.lengthM).flatMap((gap) => byCause(gap, withoutMap)),
    findings: findings.concat(protectedAreas).sort((a, b) => a.fromM - b.fromM),
    supplies,
    longestWithoutFuel: longestWithoutFuel(supplies, line.lengthM),
    relief,
    steepest,
    manoeuvres: await lineManoeuvres(line, runs, trip, pace),
  };
}
