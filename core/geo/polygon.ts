import type { LatLon } from "./point";

/** Even-odd, so `rings` may mix outlines and holes. A ring need not repeat its first point. */
export function ringsHold(rings: readonly (readonly LatLon[])[], { lat, lon }: LatLon): boolean {
  let inside = false;
  for (const ring of rings) {
    let from = ring[ring.length - 1];
    for (let i = 0; i < ring.length; i++) {
      const to = ring[i];
      const straddles = from.lat > lat !== to.lat > lat;
      if (straddles && lon < from.lon + ((lat - from.lat) / (to.lat - from.lat)) * (to.lon - from.lon))
        inside = !inside;
      from = to;
    }
  }
  return inside;
}
