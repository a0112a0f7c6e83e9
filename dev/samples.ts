import type { LatLon } from "@twotrack/core/geo/point";

/** What a new simulated phone starts with. */
export interface Samples {
  /** Says that the map is invented, where it is. */
  label: string | null;
  start: LatLon;
  route: { name: string; waypoints: LatLon[] } | null;
}
