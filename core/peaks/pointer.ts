import { RADIANS, turnAngle } from "../geo/point";
import { leastBy } from "../work/collections";
import type { SightedPeak } from "./eye";
import { focalLength, type Lens } from "./overlay";
import type { Pose } from "./pose";

export interface Pointer {
  peak: SightedPeak;
  way: "left" | "right" | "up" | "down";
}

/** Which way to move the phone to the peak that takes the least turning. Null while any is in the picture. */
export function pointerTo(peaks: readonly SightedPeak[], lens: Lens, pose: Omit<Pose, "roll">): Pointer | null {
  const [halfWidth, halfHeight] = [lens.width, lens.height].map(
    (side) => Math.atan(side / 2 / focalLength(lens)) / RADIANS,
  );
  const offsets = peaks.map((peak) => {
    const [turn, tilt] = [turnAngle(pose.heading, peak.bearing), peak.angle - pose.pitch];
    return { peak, turn, tilt, outside: Math.max(Math.abs(turn) - halfWidth, Math.abs(tilt) - halfHeight) };
  });
  const nearest = leastBy(offsets, ({ outside }) => outside);
  if (!nearest || nearest.outside <= 0) return null;
  const { peak, turn, tilt } = nearest;
  if (Math.abs(turn) > halfWidth) return { peak, way: turn > 0 ? "right" : "left" };
  return { peak, way: tilt > 0 ? "up" : "down" };
}
