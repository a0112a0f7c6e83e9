import type { Fix } from "../fixes/fix";
import { distanceM, type LatLon } from "../geo/point";

export interface TripMeter {
  metres: number;
  /** Where it last counted. */
  anchor: LatLon | null;
}

/** Counting shorter steps would add up the fixes' noise. */
const STEP_M = 10;

export function metered(meter: TripMeter, fix: Fix): TripMeter {
  if (!fix.good) return meter;
  if (!meter.anchor || fix.afterBreak) return { metres: meter.metres, anchor: fix };
  const stepM = fix.moving ? distanceM(meter.anchor, fix) : 0;
  return stepM < Math.max(STEP_M, fix.accuracy) ? meter : { metres: meter.metres + stepM, anchor: fix };
}
