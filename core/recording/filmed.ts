import { AppError } from "../contract/error";
import type { RecordedPoint } from "../contract/track";
import { VIDEO_LIMITS } from "../contract/video";
import { barePlace, distanceM, type LatLon } from "../geo/point";
import { flattened } from "../work/collections";
import type { Pace } from "../work/pace";
import { drivenSegments, segmentsOf } from "./shape";

export const HIDDEN_ENDS_M = 200;

/** Measured as the crow flies, so that a drive round the yard uses none of it up. */
function withoutEnds(points: RecordedPoint[]): RecordedPoint[] {
  let [first, last] = [0, points.length - 1];
  while (first < last && distanceM(points[0], points[first]) < HIDDEN_ENDS_M) first++;
  while (last > first && distanceM(points[points.length - 1], points[last]) < HIDDEN_ENDS_M) last--;
  return points.slice(first, last + 1);
}

/** The part of a track that leaves the phone for a video: bare places, and no more of them than the server takes. */
export async function filmedSegments(
  recorded: readonly RecordedPoint[],
  hideEnds: boolean,
  pace: Pace,
): Promise<LatLon[][]> {
  const driven = flattened(await drivenSegments(recorded, pace));
  const shown = hideEnds ? withoutEnds(driven) : driven;
  const count = Math.min(shown.length, VIDEO_LIMITS.points);
  const thinned = Array.from(
    { length: count },
    (_, i) => shown[Math.round((i * (shown.length - 1)) / (count - 1 || 1))],
  );
  const segments = (await segmentsOf(thinned, pace)).filter(({ length }) => length > 1);
  if (segments.length === 0) throw new AppError("video.tooShort");
  return segments.map((segment) => segment.map(barePlace));
}
