import type { LatLon } from "../geo/point";

/** One position as the receiver reports it. */
export interface RawFix extends LatLon {
  t: number;
  accuracy: number;
  /** Above sea level. */
  ele?: number | null;
  /** Null or negative when unknown. */
  speed?: number | null;
  heading?: number | null;
}

/** A fix that has passed the filter. */
export interface Fix extends LatLon {
  t: number;
  accuracy: number;
  ele: number | null;
  /** The receiver's own, or else worked out from displacement. */
  speed: number;
  /** The direction last driven in. Null until the vehicle has moved. */
  heading: number | null;
  good: boolean;
  moving: boolean;
  /** Nothing is known of the way between the previous good fix and this one. */
  afterBreak: boolean;
}

export const GOOD_ACCURACY_M = 30;
export const MOVING_SPEED = 1 / 3.6;
export const BREAK_MS = 5 * 60_000;
export const GPS_LOST_MS = 15_000;
