import type { Fix } from "../fixes/fix";
import { nextTripMeter, type TripMeter, tripMeterAt } from "../recording/tripMeter";

/** Null until there has been a good fix. */
export type TripCount = { meter: TripMeter; last: Fix } | null;

/** Counts as a recording does, so that the two agree. */
export function countTrip(before: TripCount, fix: Fix): { count: TripCount; drivenM: number } {
  if (!fix.good) return { count: before, drivenM: 0 };
  if (!before || fix.afterBreak) return { count: { meter: tripMeterAt(fix), last: fix }, drivenM: 0 };
  const { meter, drivenM } = nextTripMeter(before.meter, before.last, fix);
  return { count: { meter, last: fix }, drivenM };
}
