import type { LatLon } from "@twotrack/core/geo/point";
import { getTransform, toLonLat, type TransformFunction } from "ol/proj";

/** `fromLonLat` would look this up again for every point of a line. */
const toMercator = getTransform("EPSG:4326", "EPSG:3857") as TransformFunction;

export function project({ lat, lon }: LatLon): number[] {
  return toMercator([lon, lat]);
}

export function unproject(coordinate: number[]): LatLon {
  const [lon, lat] = toLonLat(coordinate);
  return { lat, lon };
}
