import { type Pace, POINTS_AT_ONCE } from "../work/pace";
import { type Camera, type Size, TILE_POINTS } from "./camera";
import { type LatLon, RADIANS } from "./point";
import { placeInTile, type Tile, tileAt, toWorld, type Xy } from "./tiles";

/** What a map can show while its middle stays in one tile. */
export interface Sight {
  /** Both as shares of the world's width. */
  center: Xy;
  reach: number;
  lonScale: number;
  /** In degrees of latitude. Detail finer than this is lost in a line's own width. */
  grain: number;
}

/** For the way from the tile's middle to its corner, and for a marker that hangs over the edge. */
const MARGIN_POINTS = 280;
const GRAIN_POINTS = 1.5;
/** Beyond the reach the grain is this share of the distance, so a line still looks whole when the map zooms out. */
const FAR_GRAIN = 1 / 40;

export function middleTile({ center, zoom }: Camera): Tile {
  return tileAt(center, Math.floor(zoom + 0.01));
}

export function sightFrom(tile: Tile, { width, height }: Size): Sight {
  const middle = placeInTile(tile, 0.5, 0.5);
  const worldPoints = TILE_POINTS * 2 ** tile.z;
  const lonScale = Math.cos(middle.lat * RADIANS);
  return {
    center: toWorld(middle),
    reach: (Math.hypot(width, height) / 2 + MARGIN_POINTS) / worldPoints,
    lonScale,
    grain: (GRAIN_POINTS * 360 * lonScale) / worldPoints,
  };
}

function beyondReach({ center, reach }: Sight, place: LatLon): number {
  const { x, y } = toWorld(place);
  return Math.hypot(x - center.x, y - center.y) - reach;
}

export function isInSight(sight: Sight, place: LatLon): boolean {
  return beyondReach(sight, place) <= 0;
}

/** Without the points that make no difference to the eye. No step that skips a point is longer than the grain there. */
export async function thinned(points: readonly LatLon[], sight: Sight, pace: Pace): Promise<LatLon[]> {
  const { lonScale } = sight;
  const kept: LatLon[] = [];
  let [lat, lon, grainSquared] = [0, 0, -1];
  for (let next = 1; next < points.length; next++) {
    if (next % POINTS_AT_ONCE === 0) await pace();
    const north = points[next].lat - lat;
    const east = (points[next].lon - lon) * lonScale;
    if (north * north + east * east <= grainSquared) continue;
    const point = points[next - 1];
    kept.push(point);
    ({ lat, lon } = point);
    grainSquared = Math.max(sight.grain, beyondReach(sight, point) * 360 * lonScale * FAR_GRAIN) ** 2;
  }
  return kept.concat(points.slice(-1));
}
