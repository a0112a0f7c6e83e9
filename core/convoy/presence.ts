import type { ConvoyMember } from "../contract/convoy";
import type { Fix } from "../fixes/fix";
import type { LatLon } from "../geo/point";

const MOVING_EVERY_MS = 5000;
const STANDING_EVERY_MS = 30_000;
/** Fixes come about a second apart, seldom exactly. */
const JITTER_MS = 250;
const GREY_AFTER_MS = 120_000;
export const FAR_BEHIND_M = 2000;
const CAUGHT_UP_M = 1500;

export function isPositionDue(lastSent: Pick<Fix, "t"> | null, { t, moving }: Pick<Fix, "t" | "moving">): boolean {
  return !lastSent || t < lastSent.t || t - lastSent.t >= (moving ? MOVING_EVERY_MS : STANDING_EVERY_MS) - JITTER_MS;
}

export function isGrey({ lastSeen }: Pick<ConvoyMember, "lastSeen">, serverNow: number): boolean {
  return lastSeen === null || serverNow - lastSeen > GREY_AFTER_MS;
}

export function placeOf(lat: number | null, lon: number | null): LatLon | null {
  return lat === null || lon === null ? null : { lat, lon };
}

export type Worry = "grey" | "behind";

/** What the leader should know of a member. One who hovers round the limit stays behind until clearly back. */
export function worryAbout(grey: boolean, aheadM: number | undefined, before: Worry | undefined): Worry | undefined {
  if (grey) return "grey";
  return -(aheadM ?? 0) > (before === "behind" ? CAUGHT_UP_M : FAR_BEHIND_M) ? "behind" : undefined;
}
