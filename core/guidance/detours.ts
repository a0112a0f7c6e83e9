import type { MapReader } from "../cells/reader";
import { AppError, hasCode } from "../contract/error";
import type { RouteCourse } from "../contract/route";
import type { Fix } from "../fixes/fix";
import { MeasuredLine } from "../geo/line";
import { bearing, type LatLon, type LinePoint, turnAngle } from "../geo/point";
import { courseOf } from "../routing/course";
import { matchLine } from "../routing/match";
import type { Profile } from "../routing/profile";
import { Router } from "../routing/router";
import type { Stretch } from "../routing/stretch";
import type { Pace } from "../work/pace";
import type { Drive } from "./drive";
import { type DetourKind, type DetourPlan, type Guidance, routeOf, withoutDetour } from "./journey";
import type { RouteLine } from "./routeLine";

/** "Blocked ahead" means this stretch, measured from the vehicle. */
const BLOCKED = { fromM: 20, toM: 200 };
/** Where a place on the route can't be reached, those this much further on are tried. */
const FURTHER_M = [0, 400, 1500, 5000, 15_000];
/** A way this near the route runs along it. */
const ON_ROUTE_M = 30;
/** A detour goes on this far along the route, so that it includes the turn onto it. */
const RUN_IN_M = 120;
const STEP_M = 20;
const TURN_ROUND_DEGREES = 130;

export interface DetourWish {
  kind: DetourKind;
  guidance: Guidance;
  from: Fix;
  profile: Profile;
  /** Stretches that the detour must not use. */
  blocked: LinePoint[][];
}

/** A course that sets off behind the vehicle begins with turning round. */
function facing(heading: number | null, course: RouteCourse): RouteCourse {
  const line = new MeasuredLine(course.geometry);
  const setsOff = bearing(line.points[0], line.pointAt(STEP_M));
  if (heading === null || Math.abs(turnAngle(heading, setsOff)) < TURN_ROUND_DEGREES) return course;
  const atM = Math.min(STEP_M, course.manoeuvres[0].atM / 2);
  return { ...course, manoeuvres: [{ atM, kind: "uturn" }, ...course.manoeuvres] };
}

export function stretchAhead({ line, state: { progress } }: Drive): LinePoint[] {
  return line.slice(progress.alongM + BLOCKED.fromM, progress.alongM + BLOCKED.toM);
}

/** A near place on the route that is not yet driven. It need not be the nearest, which may be on a much later leg. */
function wayBackM({ line, state }: Drive, from: LatLon): number {
  const nearest = line.match(from);
  const ahead = line
    .passesNear(from, 2 * nearest.offM + 200)
    .find(({ alongM }) => alongM >= state.progress.alongM - 100);
  return ahead?.alongM ?? Math.max(nearest.alongM, state.progress.alongM);
}

/**
 * Where a way to the route's `targetM` comes onto the route for good. That is beyond the target when the way ends by
 * running back along the route. Undefined when it never comes onto it.
 */
function meeting({ geometry }: RouteCourse, route: RouteLine, targetM: number): number | undefined {
  const way = new MeasuredLine(geometry);
  let meetsAtM: number | undefined;
  for (let metres = way.lengthM; metres >= 0; metres -= STEP_M) {
    const lastM = meetsAtM ?? targetM;
    const pass = route
      .passesNear(way.pointAt(metres), ON_ROUTE_M)
      .find(({ alongM }) => Math.abs(alongM - lastM) < 4 * STEP_M);
    if (!pass) break;
    meetsAtM = pass.alongM;
  }
  return meetsAtM;
}

/** To the first place at or after `earliestM` that can be reached. */
async function rejoining(
  route: RouteLine,
  earliestM: number,
  courseTo: (routeM: number) => Promise<RouteCourse>,
): Promise<DetourPlan> {
  let refusal: unknown;
  for (const targetM of new Set(FURTHER_M.map((metres) => Math.min(earliestM + metres, route.lengthM)))) {
    try {
      const meetsAtM = meeting(await courseTo(targetM), route, targetM);
      if (meetsAtM === undefined) continue;
      const rejoinM = Math.min(Math.max(meetsAtM, earliestM) + RUN_IN_M, route.lengthM);
      return { course: await courseTo(rejoinM), rejoinM };
    } catch (error) {
      if (!(error instanceof AppError) || hasCode(error, "common.cancelled")) throw error;
      refusal ??= error;
    }
  }
  throw hasCode(refusal, "route.noMap", "route.avoided", "route.tooFar") ? refusal : new AppError("guide.noWayRound");
}

export async function planDetour(
  reader: MapReader,
  { kind, guidance, from, profile, blocked }: DetourWish,
  pace: Pace,
): Promise<DetourPlan> {
  const barred: Stretch[] = [];
  for (const points of blocked) {
    for (const { stretches } of await matchLine(reader, new MeasuredLine(points), pace)) barred.push(...stretches);
  }
  const router = new Router(reader, profile, barred);
  const route = routeOf(guidance);
  const courseTo = async (routeM: number): Promise<RouteCourse> =>
    facing(from.heading, await courseOf([], [await router.leg(from, route.line.pointAt(routeM), pace)], profile, pace));

  const { alongM } = route.state.progress;
  if (kind === "back")
    return rejoining(
      route.line,
      wayBackM(guidance.detour?.kind === "back" ? withoutDetour(guidance) : route, from),
      courseTo,
    );
  if (kind === "start" || guidance.detour?.kind === "start") return { course: await courseTo(0), rejoinM: 0 };
  return rejoining(route.line, guidance.detour ? alongM - RUN_IN_M : alongM + BLOCKED.toM + ON_ROUTE_M, courseTo);
}
