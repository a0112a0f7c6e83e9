import type { Manoeuvre, RouteCourse, Waypoint } from "../contract/route";
import { type Climb, climbOf } from "../geo/climb";
import { MeasuredLine } from "../geo/line";
import { distanceM, type LinePoint } from "../geo/point";
import { sumOf } from "../work/collections";
import type { Pace } from "../work/pace";
import { wayAccess } from "./access";
import type { Leg } from "./leg";
import { manoeuvresAlong } from "./manoeuvres";
import type { Trip } from "./profile";
import { gapsBetween } from "./spans";
import { type Stretch, stretchLengthM } from "./stretch";
import { surfaceOf } from "./ways";

export interface PlannedCourse extends RouteCourse, Climb {
  distanceM: number;
  unpavedM: number;
  /** On ways of which the map does not say whether this vehicle may use them. */
  unknownAccessM: number;
}

/** Legs whose ends lie further apart than this are joined by a straight line. */
const JOIN_M = 3;

/** Joins at least one leg into a route. */
export async function courseOf(waypoints: Waypoint[], legs: Leg[], trip: Trip, pace: Pace): Promise<PlannedCourse> {
  const geometry: LinePoint[] = [];
  const runs: { first: number; last: number; stretches: Stretch[] }[] = [];
  for (const { line, stretches, straight } of legs) {
    const end = geometry.at(-1);
    if (end && distanceM(end, line.points[0]) < JOIN_M) geometry.pop();
    const first = geometry.length;
    for (const point of line.points) geometry.push(point);
    if (straight) continue;
    const joined = runs.at(-1)?.last === first ? runs.pop() : undefined;
    runs.push({
      first: joined?.first ?? first,
      last: geometry.length - 1,
      stretches: (joined?.stretches ?? []).concat(stretches),
    });
  }

  const line = new MeasuredLine(geometry);
  let manoeuvres: Manoeuvre[] = [];
  for (const { first, stretches } of runs) {
    manoeuvres = manoeuvres.concat(await manoeuvresAlong(line, line.alongM[first], stretches, trip, pace));
  }
  const onTrails = runs.map(({ first, last }) => ({ fromM: line.alongM[first], toM: line.alongM[last] }));

  const driven = runs
    .flatMap((run) => run.stretches)
    .map((stretch) => ({ way: stretch.graph.facts(stretch.arc).way, metres: stretchLengthM(stretch) }));
  return {
    waypoints,
    geometry,
    manoeuvres: [...manoeuvres, { atM: line.lengthM, kind: "arrive" }],
    straightSpans: gapsBetween(onTrails, line.lengthM),
    distanceM: line.lengthM,
    ...climbOf(geometry),
    unpavedM: sumOf(driven, ({ way, metres }) => (surfaceOf(way) === "paved" ? 0 : metres)),
    unknownAccessM: sumOf(driven, ({ way, metres }) => (wayAccess(way, trip) === "unknown" ? metres : 0)),
  };
}
