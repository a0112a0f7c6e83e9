import type { MapReader } from "../cells/reader";
import { AppError } from "../contract/error";
import { barePlace, type LatLon, travel } from "../geo/point";
import { courseOf, type PlannedCourse } from "../routing/course";
import { type Leg, straightLeg } from "../routing/leg";
import { AVOID_NOTHING, type Trip } from "../routing/profile";
import { Router } from "../routing/router";
import type { Pace } from "../work/pace";

const AROUND = [150, 400, 1000].flatMap((metres) => [0, 90, 180, 270].map((heading) => ({ heading, metres })));

function unlessUnroutable(error: unknown): null {
  if (error instanceof AppError && error.code !== "common.cancelled") return null;
  throw error;
}

/** Someone may be stuck on a closed way, or on none, so the nearest usable trail is looked for round them too. */
async function trailNear(router: Router, place: LatLon): Promise<LatLon | null> {
  for (const { heading, metres } of [{ heading: 0, metres: 0 }, ...AROUND]) {
    const snap = await router.snap(travel(place, heading, metres)).catch(unlessUnroutable);
    if (snap) return snap.point;
  }
  return null;
}

export interface Rescue {
  course: PlannedCourse;
  /** Where the trails end and the straight line to them begins. Null when it is a straight line all the way. */
  leavesTrailAt: LatLon | null;
}

/** The shortest lawful way to someone, whatever its difficulty. */
export async function planRescue(reader: MapReader, trip: Trip, from: LatLon, to: LatLon, pace: Pace): Promise<Rescue> {
  const router = new Router(reader, { ...trip, ...AVOID_NOTHING, prefer: "shortest" });
  const [start, end] = [await trailNear(router, from), await trailNear(router, to)];
  const driven = start && end && (await router.leg(start, end, pace).catch(unlessUnroutable));
  const leavesTrailAt = driven?.line.points.at(-1) ?? null;
  const legs: Leg[] = [...(driven ? [driven] : []), await straightLeg(reader, leavesTrailAt ?? from, to, pace)];
  const waypoints = [from, to].map(barePlace);
  return { course: await courseOf(waypoints, legs, trip, pace), leavesTrailAt };
}
