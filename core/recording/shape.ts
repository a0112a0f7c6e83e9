import type { Span } from "../contract/route";
import type { RecordedPoint } from "../contract/track";
import { lastAtMost, MeasuredLine } from "../geo/line";
import type { LatLon } from "../geo/point";
import { flattened } from "../work/collections";
import { eachPaced, mapPaced, type Pace } from "../work/pace";

/** Each segment has its first point, and of the others those that `counts` lets through. */
export async function segmentsOf(
  points: readonly RecordedPoint[],
  pace: Pace,
  counts: (point: RecordedPoint, before: RecordedPoint) => boolean = () => true,
): Promise<RecordedPoint[][]> {
  const segments: RecordedPoint[][] = [];
  function sort(point: RecordedPoint, index: number): void {
    if (index === 0 || point.segment !== points[index - 1].segment) segments.push([point]);
    else if (counts(point, points[index - 1])) segments[segments.length - 1].push(point);
  }
  await eachPaced(points, sort, pace);
  return segments;
}

export function movedOn(point: RecordedPoint, before?: RecordedPoint): boolean {
  return point.segment !== before?.segment || point.distanceM !== before.distanceM;
}

/** The lines that were driven: without the scribble of a parked vehicle, or a stale fix far away. */
export async function drivenSegments(points: readonly RecordedPoint[], pace: Pace): Promise<RecordedPoint[][]> {
  return (await segmentsOf(points, pace, movedOn)).filter(({ length }) => length > 1);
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
export async function graphSamples(
  points: readonly RecordedPoint[],
  count: number,
  pace: Pace,
): Promise<RecordedPoint[]> {
  const distances = await mapPaced(points, ({ distanceM }) => distanceM, pace);
  const stepM = distances[distances.length - 1] / (count - 1);
  const at = (step: number): RecordedPoint => points[lastAtMost(distances, step * stepM)];
  return Array.from({ length: count }, (_, step) => {
    const [from, point, to] = [at(step - 0.5), at(step), at(step + 0.5)];
    const seconds = to.movingS - from.movingS;
    return seconds > 0 ? { ...point, speed: (to.distanceM - from.distanceM) / seconds } : point;
  });
}
