import type { Places, Poi, Settlement } from "../contract/places";
import type { LatLon } from "../geo/point";

/** A point that the driver has searched for or tapped. */
export interface Spot extends LatLon {
  kind: Poi["kind"] | Settlement["kind"] | "peak" | "coordinates";
  name: string | null;
  ele?: number;
}

export function spotsOf({ settlements, peaks, pois }: Places): Spot[] {
  return [...settlements, ...peaks.map((peak) => ({ ...peak, kind: "peak" as const })), ...pois];
}
