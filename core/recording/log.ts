import type { RecordedPoint, Track, TrackPoint } from "../contract/track";

/*
 * A track's file is only ever appended to. Each entry is a JSON array that starts with its kind, and the line break
 * comes before it. So an entry that a kill cut short does not parse, and never runs into the next.
 */

const POINT = "p1";
const WAYPOINT = "w1";

type Place = [t: number, lat: number, lon: number, ele: number | null, speed: number | null];
type Sums = [segment: number, distanceM: number, durationS: number, movingS: number, ascentM: number];

export type TrackLog = Pick<Track, "points" | "waypoints">;

function rounded(value: number, parts: number = 10): number {
  return Math.round(value * parts) / parts;
}

function placeOf({ t, lat, lon, ele, speed }: TrackPoint): Place {
  return [t, rounded(lat, 1e7), rounded(lon, 1e7), ele && rounded(ele), speed && rounded(speed, 100)];
}

export function pointEntry(point: RecordedPoint): string {
  const sums: Sums = [point.segment, point.distanceM, point.durationS, point.movingS, point.ascentM];
  return `\n${JSON.stringify([POINT, ...placeOf(point), ...sums.map((sum) => rounded(sum))])}`;
}

export function waypointEntry(waypoint: TrackPoint): string {
  return `\n${JSON.stringify([WAYPOINT, ...placeOf(waypoint)])}`;
}

function parsed(line: string): [kind: string, ...Place, ...Sums] | null {
  try {
    return line.startsWith("[") ? JSON.parse(line) : null;
  } catch {
    return null;
  }
}

/** Reads a whole file, or any stretch of one. */
export function readLog(text: string): TrackLog {
  const log: TrackLog = { points: [], waypoints: [] };
  for (const line of text.split("\n")) {
    const entry = parsed(line);
    if (!entry) continue;
    // By index, since without a JIT a list's iterator costs nearly as much as the parsing.
    const { 0: kind, 1: t, 2: lat, 3: lon, 4: ele, 5: speed } = entry;
    const { 6: segment, 7: distanceM, 8: durationS, 9: movingS, 10: ascentM } = entry;
    // Damage can leave a line that is JSON and still no entry. A sum is finite only when no term is text or missing.
    const isPlace =
      t !== null && lat !== null && lon !== null && t >= 0 && lat * lat <= 90 * 90 && lon * lon <= 180 * 180;
    const sums = kind === POINT ? segment + distanceM + durationS + movingS + ascentM : 0;
    if (!isPlace || !Number.isFinite(t + lat + lon + (ele as number) + (speed as number) + sums)) continue;
    if (kind === WAYPOINT) log.waypoints.push({ lat, lon, ele, t, speed });
    if (kind === POINT) log.points.push({ lat, lon, ele, t, speed, segment, distanceM, durationS, movingS, ascentM });
  }
  return log;
}
