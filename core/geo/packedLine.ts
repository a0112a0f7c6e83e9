import type { RoutePoint } from "../contract/route";
import { type Pace, POINTS_AT_ONCE } from "../work/pace";

/** Latitude, longitude, height and time. One that is missing is NaN. */
const FIGURES = 4;

/** A route's line as plain numbers, which are stored and checked many times faster than JSON. */
export interface PackedLine {
  figures: Float64Array;
  /**
   * The first point, and each that is more than valid figures, in their order. They have no latitude among the figures,
   * and it is for a schema to judge them.
   */
  others: RoutePoint[];
}

function areValid(lat: number, lon: number, ele: number = 0, t: number = 0): boolean {
  return (
    typeof lat === "number" &&
    typeof lon === "number" &&
    typeof ele === "number" &&
    typeof t === "number" &&
    lat >= -90 &&
    lat <= 90 &&
    lon >= -180 &&
    lon <= 180 &&
    Number.isFinite(ele + t)
  );
}

export async function packLine(points: readonly RoutePoint[], pace: Pace): Promise<PackedLine> {
  const figures = new Float64Array(FIGURES * points.length).fill(NaN);
  const others = points.slice(0, 1);
  for (let index = 1, at = FIGURES; at < figures.length; index++, at += FIGURES) {
    const { lat, lon, ele, t, name, desc, sym, gap, via } = points[index];
    const saysMore =
      name !== undefined || desc !== undefined || sym !== undefined || gap !== undefined || via !== undefined;
    if (saysMore || !areValid(lat, lon, ele, t)) others.push(points[index]);
    else {
      figures[at] = lat;
      figures[at + 1] = lon;
      if (ele !== undefined) figures[at + 2] = ele;
      if (t !== undefined) figures[at + 3] = t;
    }
    if (index % POINTS_AT_ONCE === 0) await pace();
  }
  return { figures, others };
}

function pointOf(lat: number, lon: number, height: number, time: number): RoutePoint | undefined {
  const ele = Number.isNaN(height) ? undefined : height;
  const t = Number.isNaN(time) ? undefined : time;
  if (!areValid(lat, lon, ele, t)) return undefined;
  if (t === undefined) return ele === undefined ? { lat, lon } : { lat, lon, ele };
  return ele === undefined ? { lat, lon, t } : { lat, lon, ele, t };
}

export async function unpackLine({ figures, others }: PackedLine, pace: Pace): Promise<RoutePoint[]> {
  const points: RoutePoint[] = [];
  for (let at = 0, other = 0, end = figures.length; at < end; at += FIGURES) {
    const lat = figures[at];
    const point = Number.isNaN(lat) ? others[other++] : pointOf(lat, figures[at + 1], figures[at + 2], figures[at + 3]);
    if (!point) throw new RangeError(`Point ${points.length} of the line is damaged`);
    if (points.push(point) % POINTS_AT_ONCE === 0) await pace();
  }
  return points;
}
