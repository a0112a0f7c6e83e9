import { bearing, distanceM } from "../geo/point";
import type { RawFix } from "./fix";

/** Speed and heading, for receivers that give none. */
export interface Motion {
  /** The fix that the vehicle has not yet clearly left. */
  anchor: RawFix;
  speed: number;
  heading: number | null;
}

/** Below this a receiver's heading is noise. */
const HEADING_SPEED = 1;

/** A displacement of this much is movement, not noise. */
export function clearOfNoiseM(a: RawFix, b: RawFix): number {
  return Math.max(8, 1.25 * (a.accuracy + b.accuracy));
}

export function nextMotion(motion: Motion | null, fix: RawFix): Motion {
  const { anchor, speed: lastSpeed, heading: lastHeading } = motion ?? { anchor: fix, speed: 0, heading: null };
  const ownSpeed = fix.speed && fix.speed > 0 && Number.isFinite(fix.speed) ? fix.speed : null;
  const ownHeading = (ownSpeed ?? 0) >= HEADING_SPEED && (fix.heading ?? -1) >= 0 ? fix.heading : null;
  const metres = distanceM(anchor, fix);
  const seconds = (fix.t - anchor.t) / 1000;
  const neededM = clearOfNoiseM(anchor, fix);
  if (metres > neededM)
    return { anchor: fix, speed: ownSpeed ?? metres / seconds, heading: ownHeading ?? bearing(anchor, fix) };
  // At its last speed the vehicle would be well clear of the anchor by now, so it has stopped.
  const stopped = lastSpeed * seconds > 2 * neededM;
  return { anchor, speed: ownSpeed ?? (stopped ? 0 : lastSpeed), heading: ownHeading ?? lastHeading };
}
