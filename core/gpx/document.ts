import type { LatLon, LinePoint } from "../geo/point";

export interface Described {
  name?: string;
  desc?: string;
}

export interface GpxPoint extends LinePoint, Described {
  /** Milliseconds since 1970. */
  t?: number;
  sym?: string;
  /** Of a route's point: Garmin's `gpxx:rpt` points, which shape the line from here to the next. */
  shaping?: LatLon[];
}

export interface GpxTrack extends Described {
  segments: GpxPoint[][];
}

export interface GpxRoute extends Described {
  points: GpxPoint[];
}

export interface GpxDocument extends Described {
  tracks: GpxTrack[];
  routes: GpxRoute[];
  waypoints: GpxPoint[];
}
