import { type Pace, POINTS_AT_ONCE } from "../work/pace";
import { between, clamp, distanceM, type LatLon, type LinePoint, METRES_PER_DEGREE, RADIANS } from "./point";

/** Where a place falls on a line. */
export interface LineMatch {
  alongM: number;
  offM: number;
}

/** The last index whose value is at most `value`, or 0. */
export function lastAtMost(ascending: ArrayLike<number>, value: number): number {
  let low = 0;
  let high = ascending.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >>> 1;
    if (ascending[middle] <= value) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Over a step of fewer degrees than this, the earth's curve adds less than a micrometre. */
const FLAT_DEGREES = 0.002;

function measure(points: readonly LatLon[], alongM: Float64Array, first: number, end: number): void {
  if (first >= end) return;
  let from = points[first - 1];
  let fromScale = Math.cos(from.lat * RADIANS);
  for (let index = first, metres = alongM[first - 1]; index < end; index++) {
    const to = points[index];
    const toScale = Math.cos(to.lat * RADIANS);
    const north = to.lat - from.lat;
    const east = to.lon - from.lon;
    const degrees = Math.sqrt(north * north + fromScale * toScale * east * east);
    alongM[index] = metres += degrees < FLAT_DEGREES ? degrees * METRES_PER_DEGREE : distanceM(from, to);
    from = to;
    fromScale = toScale;
  }
}

/** A long route is measured once, however many of its screen's parts and services ask. */
const kept = new WeakMap<readonly LatLon[], { alongM: Float64Array; last: LatLon }>();

/** None for a list that has since been added to or reversed. */
function measuresKeptFor(points: readonly LatLon[]): Float64Array | undefined {
  const known = points.length > POINTS_AT_ONCE ? kept.get(points) : undefined;
  return known?.alongM.length === points.length && known.last === points.at(-1) ? known.alongM : undefined;
}

function keep(points: readonly LatLon[], alongM: Float64Array): Float64Array {
  if (points.length > POINTS_AT_ONCE) kept.set(points, { alongM, last: points[points.length - 1] });
  return alongM;
}

function measuresOf(points: readonly LatLon[], ofFirstPoints?: Float64Array): Float64Array {
  const alongM = new Float64Array(points.length);
  if (ofFirstPoints) alongM.set(ofFirstPoints);
  measure(points, alongM, ofFirstPoints?.length ?? 1, points.length);
  return keep(points, alongM);
}

/** A line of at least one point that knows how far along each of its points lies. */
export class MeasuredLine {
  readonly alongM: Float64Array;
  readonly lengthM: number;

  /** Where the points have only grown since `earlier`, just the new ones are measured. */
  constructor(
    readonly points: readonly LinePoint[],
    earlier?: MeasuredLine,
  ) {
    this.alongM = measuresKeptFor(points) ?? measuresOf(points, earlier?.grewInto(points) ? earlier.alongM : undefined);
    this.lengthM = this.alongM[points.length - 1] ?? 0;
  }

  /** For a line that may be too long to measure between two frames. */
  static async paced<Line extends MeasuredLine>(
    this: new (points: readonly LinePoint[]) => Line,
    points: readonly LinePoint[],
    pace: Pace,
  ): Promise<Line> {
    if (points.length > POINTS_AT_ONCE && !measuresKeptFor(points)) {
      const alongM = new Float64Array(points.length);
      for (let first = 1; first < alongM.length; first += POINTS_AT_ONCE) {
        measure(points, alongM, first, Math.min(first + POINTS_AT_ONCE, alongM.length));
        await pace();
      }
      keep(points, alongM);
    }
    const line = new this(points);
    await pace();
    return line;
  }

  /** Whether these are this line's very points, with any number added at the end. */
  grewInto(points: readonly LinePoint[]): boolean {
    const last = this.points.length - 1;
    return last >= 0 && points[0] === this.points[0] && points[last] === this.points[last];
  }

  pointAt(metres: number): LinePoint {
    const { points, alongM } = this;
    const index = lastAtMost(alongM, metres);
    if (index === points.length - 1 || metres <= alongM[index]) return points[index];
    return between(points[index], points[index + 1], (metres - alongM[index]) / (alongM[index + 1] - alongM[index]));
  }

  /** Runs backwards when `toM` is the smaller. */
  slice(fromM: number, toM: number): LinePoint[] {
    if (toM < fromM) return this.slice(toM, fromM).reverse();
    const last = lastAtMost(this.alongM, toM);
    const endsOnPoint = this.alongM[last] === Math.min(toM, this.lengthM);
    const inner = this.points.slice(lastAtMost(this.alongM, fromM) + 1, endsOnPoint ? last : last + 1);
    return [this.pointAt(fromM)].concat(inner, this.pointAt(toM));
  }

  /** The nearest place on the segment that starts at point `index`. */
  matchSegment(place: LatLon, index: number, lonScale: number = Math.cos(place.lat * RADIANS)): LineMatch {
    const { points, alongM } = this;
    const next = index + 1 < points.length ? index + 1 : index;
    const from = points[index];
    const east = (place.lon - from.lon) * lonScale;
    const north = place.lat - from.lat;
    const runEast = (points[next].lon - from.lon) * lonScale;
    const runNorth = points[next].lat - from.lat;
    const share = clamp((east * runEast + north * runNorth) / (runEast * runEast + runNorth * runNorth || 1), 0, 1);
    const offEast = east - runEast * share;
    const offNorth = north - runNorth * share;
    return {
      alongM: alongM[index] + (alongM[next] - alongM[index]) * share,
      offM: Math.sqrt(offEast * offEast + offNorth * offNorth) * METRES_PER_DEGREE,
    };
  }

  /** Tries every segment: for short lines. */
  match(place: LatLon): LineMatch {
    const lonScale = Math.cos(place.lat * RADIANS);
    let best = this.matchSegment(place, 0, lonScale);
    for (let index = 1; index < this.points.length - 1; index++) {
      const match = this.matchSegment(place, index, lonScale);
      if (match.offM < best.offM) best = match;
    }
    return best;
  }
}

/** Adds points so that none is further than `stepM` from the next. */
export function densified(points: readonly LinePoint[], stepM: number): LinePoint[] {
  const dense = points.slice(0, 1);
  for (let i = 1; i < points.length; i++) {
    const steps = Math.ceil(distanceM(points[i - 1], points[i]) / stepM);
    for (let step = 1; step < steps; step++) dense.push(between(points[i - 1], points[i], step / steps));
    dense.push(points[i]);
  }
  return dense;
}
