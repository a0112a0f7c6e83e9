import type { LatLon } from "@twotrack/core/geo/point";
import { fromLonLat, toLonLat } from "ol/proj";

export function project({ lat, lon }: LatLon): number[] {
  return fromLonLat([lon, lat]);
}

export function unproject(coordinate: number[]): LatLon {
  const [lon, lat] = toLonLat(coordinate);
  return { lat, lon };
}
