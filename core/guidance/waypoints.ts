import type { RouteCourse, Waypoint } from "../contract/route";
import type { LineMatch } from "../geo/line";
import type { LatLon } from "../geo/point";
import type { Pace } from "../work/pace";
import type { RouteLine } from "./routeLine";

export interface PlacedWaypoint extends LineMatch {
  waypoint: Waypoint;
}

export interface RouteStop {
  name?: string;
  number: number;
  position: LatLon;
  alongM: number;
}

const BY_THE_LINE_M = 1000;
/** Passes of the line that come this nearly as close to a waypoint as the closest are as good as that. */
const AS_CLOSE_M = 15;

/** Where the line passes a waypoint more than once, it is the first pass after the waypoint before. */
export async function placeWaypoints(line: RouteLine, waypoints: Waypoint[], pace: Pace): Promise<PlacedWaypoint[]> {
  const placed: PlacedWaypoint[] = [];
  for (const waypoint of waypoints) {
    const nearest = line.match(waypoint);
    const afterM = placed.at(-1)?.alongM ?? -1;
    const pass = line.passesNear(waypoint, nearest.offM + AS_CLOSE_M).find(({ alongM }) => alongM > afterM);
    placed.push({ ...(pass ?? nearest), waypoint });
    await pace();
  }
  return placed;
}

/** The waypoints and named route points that lie by the line, in its order. */
export async function stopsAlong(line: RouteLine, course: RouteCourse, pace: Pace): Promise<RouteStop[]> {
  const named = course.geometry.filter(({ name }) => name);
  const placed = await placeWaypoints(line, [...course.waypoints, ...named], pace);
  return placed
    .flatMap(({ waypoint, alongM, offM }, i) =>
      offM <= BY_THE_LINE_M ? { name: waypoint.name, number: i + 1, position: waypoint, alongM } : [],
    )
    .sort((a, b) => a.alongM - b.alongM);
}
