import { type LatLon, METRES_PER_DEGREE, RADIANS } from "./point";

export type Bbox = [north: number, south: number, east: number, west: number];

export function bboxOf(points: Iterable<LatLon>): Bbox {
  let [north, south, east, west] = [-90, 90, -180, 180];
  for (const { lat, lon } of points) {
    if (lat > north) north = lat;
    if (lat < south) south = lat;
    if (lon > east) east = lon;
    if (lon < west) west = lon;
  }
  return [north, south, east, west];
}

/** Clockwise from the north-west. */
export function cornersOf([north, south, east, west]: Bbox): LatLon[] {
  return [
    { lat: north, lon: west },
    { lat: north, lon: east },
    { lat: south, lon: east },
    { lat: south, lon: west },
  ];
}

export function widened([north, south, east, west]: Bbox, metres: number): Bbox {
  const latStep = metres / METRES_PER_DEGREE;
  const lonStep = latStep / Math.cos(Math.max(Math.abs(north), Math.abs(south)) * RADIANS);
  return [north + latStep, south - latStep, east + lonStep, west - lonStep];
}

export function bboxAround({ lat, lon }: LatLon, metres: number): Bbox {
  return widened([lat, lat, lon, lon], metres);
}

export function bboxesMeet(a: Bbox, b: Bbox): boolean {
  return a[0] >= b[1] && a[1] <= b[0] && a[2] >= b[3] && a[3] <= b[2];
}

/** Without touching its edges. */
export function bboxEncloses(outer: Bbox, inner: Bbox): boolean {
  return inner[0] < outer[0] && inner[1] > outer[1] && inner[2] < outer[2] && inner[3] > outer[3];
}

export function bboxHolds(bbox: Bbox, { lat, lon }: LatLon): boolean {
  return lat <= bbox[0] && lat >= bbox[1] && lon <= bbox[2] && lon >= bbox[3];
}
