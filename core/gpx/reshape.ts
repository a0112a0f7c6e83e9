import type { Route, RouteCourse, RoutePoint, Span, Waypoint } from "../contract/route";
import { MeasuredLine } from "../geo/line";
import { RouteLine } from "../guidance/routeLine";
import { type PlacedWaypoint, placeWaypoints } from "../guidance/waypoints";
import { mapPaced, type Pace } from "../work/pace";
import { geometryOf, pacedCourse } from "./courses";

/** A waypoint this near a line belongs to it, even where another line is nearer. */
const BESIDE_M = 300;

/** Times are dropped, since they would run backwards. */
export function reversedGeometry(geometry: RoutePoint[], pace: Pace): Promise<RoutePoint[]> {
  const reversed = geometry.slice().reverse();
  function turned(point: RoutePoint, index: number): RoutePoint {
    const gap = index > 0 ? reversed[index - 1].gap : undefined;
    if (gap !== point.gap) return { ...point, t: undefined, gap };
    return point.t === undefined ? point : { ...point, t: undefined };
  }
  return mapPaced(reversed, turned, pace);
}

/** A straight leg is marked at its end, which is now its other one. */
export function reversedWaypoints(waypoints: Waypoint[]): Waypoint[] {
  return waypoints.map((waypoint, i) => ({ ...waypoint, straight: waypoints.at(i + 1)?.straight })).reverse();
}

/** Its manoeuvres have to be worked out anew: a junction looks different from the other side. */
export async function reversedCourse(
  { geometry, waypoints, straightSpans }: RouteCourse,
  pace: Pace,
): Promise<RouteCourse> {
  const lengthM = straightSpans.length > 0 ? (await MeasuredLine.paced(geometry, pace)).lengthM : 0;
  return {
    geometry: await reversedGeometry(geometry, pace),
    waypoints: reversedWaypoints(waypoints),
    straightSpans: straightSpans.map(({ fromM, toM }) => ({ fromM: lengthM - toM, toM: lengthM - fromM })).reverse(),
    manoeuvres: [],
  };
}

/** Each part stays a segment of its own, so the gaps between them are known. */
export async function joinedCourse(parts: RoutePoint[][], waypoints: Waypoint[], pace: Pace): Promise<RouteCourse> {
  const plain = (point: RoutePoint): RoutePoint => (point.via ? { ...point, via: undefined } : point);
  return pacedCourse(await mapPaced(geometryOf(parts), plain, pace), waypoints, pace);
}

/** For each line, the waypoints that lie beside it or nearer to it than to any other. */
export async function waypointsByLine(lines: RouteLine[], waypoints: Waypoint[], pace: Pace): Promise<Waypoint[][]> {
  if (lines.length === 1) return [waypoints];
  const shares = lines.map((): Waypoint[] => []);
  for (const waypoint of waypoints) {
    let distances: number[] = [];
    let leastM = Infinity;
    for (let reachM = BESIDE_M; leastM === Infinity; reachM *= 8) {
      distances = lines.map((line) =>
        line.passesNear(waypoint, reachM).reduce((least, { offM }) => Math.min(least, offM), Infinity),
      );
      leastM = distances.reduce((least, metres) => Math.min(least, metres));
      await pace();
    }
    distances.forEach((metres, index) => metres <= Math.max(leastM, BESIDE_M) && shares[index].push(waypoint));
  }
  return shares;
}

/** The part of a course within a span of its line, without waypoints. */
function courseWithin(course: RouteCourse, line: MeasuredLine, { fromM, toM }: Span): RouteCourse {
  const geometry: RoutePoint[] = line.slice(fromM, toM);
  if (course.geometry[0].via)
    for (const end of [0, geometry.length - 1]) geometry[end] = { ...geometry[end], via: true };
  const turns = course.manoeuvres
    .filter(({ atM, kind }) => atM > fromM && atM < toM && kind !== "arrive")
    .map((manoeuvre) => ({ ...manoeuvre, atM: manoeuvre.atM - fromM }));
  return {
    geometry,
    waypoints: [],
    manoeuvres: course.manoeuvres.length > 0 ? [...turns, { atM: toM - fromM, kind: "arrive" }] : [],
    straightSpans: course.straightSpans
      .map((span) => ({ fromM: Math.max(span.fromM, fromM) - fromM, toM: Math.min(span.toM, toM) - fromM }))
      .filter((span) => span.toM > span.fromM),
  };
}

/** A planned route gets waypoints at its new ends, so that the planner can open it again. */
function plannedWaypoints(placed: PlacedWaypoint[], line: MeasuredLine, { fromM, toM }: Span): Waypoint[] {
  function at(metres: number): Waypoint {
    const next = placed.find(({ alongM }) => alongM >= metres - 1);
    const { lat, lon } = line.pointAt(metres);
    return next && next.alongM <= metres + 1 ? next.waypoint : { lat, lon, straight: next?.waypoint.straight };
  }
  const between = placed.filter(({ alongM }) => alongM > fromM + 1 && alongM < toM - 1);
  return [at(fromM), ...between.map(({ waypoint }) => waypoint), at(toM)];
}

/** A trimmed route is one such part, and each day of a split route another. */
export async function partsOf(
  route: RouteCourse & Pick<Route, "source">,
  spans: Span[],
  pace: Pace,
): Promise<RouteCourse[]> {
  const line = await RouteLine.paced(route.geometry, pace);
  await pace();
  const placed = await placeWaypoints(line, route.waypoints, pace);
  return spans.map((span) => ({
    ...courseWithin(route, line, span),
    waypoints:
      route.source === "planned"
        ? plannedWaypoints(placed, line, span)
        : placed
            .filter(({ alongM }) => alongM >= span.fromM - 1 && alongM <= span.toM + 1)
            .map(({ waypoint }) => waypoint),
  }));
}
