import type { RouteCourse, RoutePoint, Span, Waypoint } from "../contract/route";
import { MeasuredLine } from "../geo/line";
import { flattened } from "../work/collections";
import type { Pace } from "../work/pace";
import type { GpxDocument, GpxPoint, GpxRoute } from "./document";

/** A shorter gap between two segments is drawn as part of the line. */
export const NOTABLE_GAP_M = 30;

/** One of a file's tracks or routes. */
export interface GpxLine {
  kind: "track" | "route";
  name?: string;
  geometry: RoutePoint[];
}

export function segmentsOf(geometry: readonly RoutePoint[]): RoutePoint[][] {
  const segments: RoutePoint[][] = [];
  for (let first = 0, end = 1; end <= geometry.length; end++)
    if (end === geometry.length || geometry[end].gap) segments.push(geometry.slice(first, (first = end)));
  for (const segment of segments) segment[0] = { ...segment[0], gap: undefined };
  return segments;
}

export function geometryOf(segments: RoutePoint[][]): RoutePoint[] {
  const geometry = flattened(segments);
  let next = 0;
  for (const { length } of segments.slice(0, -1)) {
    next += length;
    geometry[next] = { ...geometry[next], gap: true };
  }
  return geometry;
}

export function shapedLine({ points }: GpxRoute): RoutePoint[] {
  return points.flatMap(({ shaping = [], ...point }) => [{ ...point, via: true }, ...shaping]);
}

export function linesOf({ tracks, routes }: GpxDocument): GpxLine[] {
  return [
    ...tracks.map(({ name, segments }): GpxLine => ({ kind: "track", name, geometry: geometryOf(segments) })),
    ...routes.map((route): GpxLine => ({ kind: "route", name: route.name, geometry: shapedLine(route) })),
  ];
}

/** It has no manoeuvres: guidance works them out from the maps that are there on the day. */
export function importedCourse(geometry: RoutePoint[], waypoints: Waypoint[]): RouteCourse {
  const straightSpans: Span[] = [];
  if (geometry.some(({ gap }) => gap)) {
    const { alongM } = new MeasuredLine(geometry);
    for (let i = 1; i < geometry.length; i++)
      if (geometry[i].gap && alongM[i] - alongM[i - 1] > NOTABLE_GAP_M)
        straightSpans.push({ fromM: alongM[i - 1], toM: alongM[i] });
  }
  return { geometry, waypoints, straightSpans, manoeuvres: [] };
}

/** As `importedCourse`, for a long line that has not been measured yet. */
export async function pacedCourse(geometry: RoutePoint[], waypoints: Waypoint[], pace: Pace): Promise<RouteCourse> {
  await MeasuredLine.paced(geometry, pace);
  return importedCourse(geometry, waypoints);
}

function routePointsOf(geometry: RoutePoint[]): GpxPoint[] {
  const points: GpxPoint[] = [];
  for (const point of geometry) {
    if (point.via) points.push({ ...point });
    else (points[points.length - 1].shaping ??= []).push(point);
  }
  return points;
}

/** What came as a GPX route leaves as one. All else is a track, which other apps show without routing it again. */
export function documentOf({ name, geometry, waypoints }: RouteCourse & { name: string }): GpxDocument {
  return geometry[0].via
    ? { name, waypoints, routes: [{ name, points: routePointsOf(geometry) }], tracks: [] }
    : { name, waypoints, routes: [], tracks: [{ name, segments: segmentsOf(geometry) }] };
}
