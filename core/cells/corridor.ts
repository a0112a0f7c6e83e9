import { bboxAround } from "../geo/bbox";
import { MeasuredLine } from "../geo/line";
import type { LatLon } from "../geo/point";
import { type Tile, tileAt, tileKey, tilesIn } from "../geo/tiles";

export const CORRIDOR_REACH_M = 5000;
const STEP_M = 500;

/** Every tile of a zoom that comes within `reachM` of a line. */
export function tilesAlong(points: readonly LatLon[], zoom: number, reachM: number = CORRIDOR_REACH_M): Tile[] {
  if (points.length === 0) return [];
  const line = new MeasuredLine(points);
  const tiles = new Map<string, Tile>();
  let lastCorners = "";
  for (let alongM = 0; alongM < line.lengthM + STEP_M; alongM += STEP_M) {
    const around = bboxAround(line.pointAt(Math.min(alongM, line.lengthM)), reachM + STEP_M);
    const [north, south, east, west] = around;
    const corners = tileKey(tileAt({ lat: north, lon: west }, zoom)) + tileKey(tileAt({ lat: south, lon: east }, zoom));
    if (corners === lastCorners) continue;
    lastCorners = corners;
    for (const tile of tilesIn(around, zoom)) tiles.set(tileKey(tile), tile);
  }
  return [...tiles.values()];
}
