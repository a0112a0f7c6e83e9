import type { Span } from "../contract/route";
import type { RecordedPoint } from "../contract/track";
import { lastAtMost, MeasuredLine } from "../geo/line";
import type { LatLon } from "../geo/point";
import { flattened } from "../work/collections";

export function segmentsOf(points: readonly RecordedPoint[]): RecordedPoint[][] {
  const segments: RecordedPoint[][] = [];
  for (let first = 0, end = 1; end <= points.length; end++)
    if (points[end]?.segment !== points[first].segment) segments.push(points.slice(first, (first = end)));
  return segments;
}

/** The lines that were driven: without the scribble of a parked vehicle, or a stale fix far away. */
export function drivenSegments(points: readonly RecordedPoint[]): RecordedPoint[][] {
  return segmentsOf(points)
    .map((segment) => segment.filter(({ distanceM }, index) => distanceM !== segment[index - 1]?.distanceM))
    .filter(({ length }) => length > 1);
}

/** Where one line through all the segments crosses from each to the next. */
export function gapsBetween(segments: LatLon[][]): Span[] {
  const { alongM } = new MeasuredLine(flattened(segments));
  let next = 0;
  return segments.slice(0, -1).map(({ length }) => {
    next += length;
    return { fromM: alongM[next - 1], toM: alongM[next] };
  });
}

/** Points at even steps of distance, for a graph. Each has the mean moving speed of the stretch round it. */
export function graphSamples(points: readonly RecordedPoint[], count: number): RecordedPoint[] {
  const distances = points.map(({ distanceM }) => distanceM);
  const stepM = distances[distances.length - 1] / (count - 1);
  const at = (step: number): RecordedPoint => points[lastAtMost(distances, step * stepM)];
  return Array.from({ length: count }, (_, step) => {
    const [from, point, to] = [at(step - 0.5), at(step), at(step + 0.5)];
    const seconds = to.movingS - from.movingS;
    return seconds > 0 ? { ...point, speed: (to.distanceM - from.distanceM) / seconds } : point;
  });
}
