export interface LatLon {
  lat: number;
  lon: number;
}

export interface LinePoint extends LatLon {
  ele?: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

export function distanceM(from: LatLon, to: LatLon): number {
  const north = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const east = Math.sin(((to.lon - from.lon) * RADIANS) / 2);
  const haversine = north * north + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine > 1 ? 1 : haversine));
}

/** Degrees true, from 0 up to 360. */
export function bearing(from: LatLon, to: LatLon): number {
  const fromLat = from.lat * RADIANS;
  const toLat = to.lat * RADIANS;
  const lonStep = (to.lon - from.lon) * RADIANS;
  const east = Math.sin(lonStep) * Math.cos(toLat);
  const north = Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonStep);
  return (Math.atan2(east, north) / RADIANS + 360) % 360;
}

/** The shorter way round from one bearing to another: negative to the left, positive to the right. */
export function turnAngle(from: number, to: number): number {
  return ((((to - from) % 360) + 540) % 360) - 180;
}

/** Flat-earth, so only for steps of a few kilometres. */
export function travel(from: LatLon, heading: number, metres: number): LatLon {
  const degrees = metres / METRES_PER_DEGREE;
  return {
    lat: from.lat + degrees * Math.cos(heading * RADIANS),
    lon: from.lon + (degrees * Math.sin(heading * RADIANS)) / Math.cos(from.lat * RADIANS),
  };
}

export function between(from: LinePoint, to: LinePoint, share: number): LinePoint {
  const point: LinePoint = { lat: from.lat + (to.lat - from.lat) * share, lon: from.lon + (to.lon - from.lon) * share };
  if (from.ele !== undefined && to.ele !== undefined) point.ele = from.ele + (to.ele - from.ele) * share;
  return point;
}

/** Without whatever else the point holds. */
export function barePlace({ lat, lon }: LatLon): LatLon {
  return { lat, lon };
}

export function clamp(value: number, lowest: number, highest: number): number {
  return value < lowest ? lowest : value > highest ? highest : value;
}
