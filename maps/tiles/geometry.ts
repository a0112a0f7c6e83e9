import type { LatLon } from "@twotrack/core/geo/point";
import { toWorld } from "@twotrack/core/geo/tiles";

/** As vector tiles number them. */
export const POINT = 1;
export const LINE = 2;
export const AREA = 3;

/** The Web Mercator x and y of each point in turn. A ring repeats its first point. */
export type Path = number[];

export interface Geometry {
  type: typeof POINT | typeof LINE | typeof AREA;
  /** Each is one point, one line, or an outline and then its holes. */
  shapes: Path[][];
}

/** One shape through the given places. */
export function geometryOf(type: Geometry["type"], paths: LatLon[][]): Geometry {
  return { type, shapes: [paths.map((places) => places.map(toWorld).flatMap(({ x, y }) => [x, y]))] };
}
