import { type Fix, MOVING_SPEED } from "../fixes/fix";
import { clearOfNoiseM } from "../fixes/motion";
import { distanceM } from "../geo/point";

/**
 * Distance is measured between positions, but never beyond what the speed accounts for. So the scatter of the fixes
 * adds nothing, however slow the crawl.
 */
export interface TripMeter {
  /** The fix up to which the distance has been counted. */
  counted: Fix;
  /** How far the speed says the vehicle has gone since. */
  rolledM: number;
  /** What the speed accounted for earlier, and the positions have not used up. */
  spareM: number;
  /** The speed was unknown or nil for some of the way, so it can't account for all of it. */
  blind: boolean;
}

const STEP_M = 5;
const MOST_SPARE_M = 30;
/** Over a longer gap, the speed at its end says nothing of what happened in it. */
const GAP_S = 5;

export function tripMeterAt(fix: Fix): TripMeter {
  return { counted: fix, rolledM: 0, spareM: 0, blind: !fix.moving };
}

function speedBetween(last: Fix, fix: Fix, seconds: number): number {
  if (seconds <= GAP_S) return fix.speed;
  const metres = distanceM(last, fix);
  return (last.moving && fix.moving) || metres > clearOfNoiseM(last, fix) ? metres / seconds : 0;
}

export function nextTripMeter(
  { counted, spareM, ...before }: TripMeter,
  last: Fix,
  fix: Fix,
): { meter: TripMeter; drivenM: number; moving: boolean } {
  const seconds = (fix.t - last.t) / 1000;
  const speed = speedBetween(last, fix, seconds);
  const moving = speed > MOVING_SPEED;
  const rolledM = before.rolledM + (moving ? speed * seconds : 0);
  const blind = before.blind || !moving;
  if (rolledM < STEP_M) return { meter: { counted, rolledM, spareM, blind }, drivenM: 0, moving };

  const apartM = distanceM(counted, fix);
  const drivenM = blind && apartM > clearOfNoiseM(counted, fix) ? apartM : Math.min(apartM, rolledM + spareM);
  const leftM = Math.min(Math.max(rolledM + spareM - drivenM, 0), MOST_SPARE_M);
  return { meter: { counted: fix, rolledM: 0, spareM: leftM, blind: false }, drivenM, moving };
}
