import type { LatLon } from "@twotrack/core/geo/point";
import geoid from "../../assets/geoid.json";

/** How far sea level lies above the ellipsoid that satellites measure from, by EGM96. */
export function geoidHeight({ lat, lon }: LatLon): number {
  const x = (lon + 180) / geoid.stepDegrees;
  const y = (90 - lat) / geoid.stepDegrees;
  const inRow = (row: number[]): number => row[Math.floor(x)] * (1 - (x % 1)) + row[Math.ceil(x)] * (x % 1);
  return inRow(geoid.metres[Math.floor(y)]) * (1 - (y % 1)) + inRow(geoid.metres[Math.ceil(y)]) * (y % 1);
}
