import { type LatLon, METRES_PER_DEGREE, RADIANS } from "@twotrack/core/geo/point";
import { placeInTile, type Tile, type Xy } from "@twotrack/core/geo/tiles";

/** The island lies in open ocean, on the north-west corner of this cell, so that it spans four. */
export const CORNER_CELL: Tile = { z: 10, x: 442, y: 370 };
export const MIDDLE = placeInTile(CORNER_CELL, 0, 0);
export const WIDTH = 520;
export const HEIGHT = 290;
export const SPOTS = WIDTH * HEIGHT;

const PER_DEGREE = 1200;
const WEST = Math.round(MIDDLE.lon * PER_DEGREE - WIDTH / 2);
const NORTH = Math.round(MIDDLE.lat * PER_DEGREE + HEIGHT / 2);
export const STEP_Y_M = METRES_PER_DEGREE / PER_DEGREE;
export const STEP_X_M = STEP_Y_M * Math.cos(MIDDLE.lat * RADIANS);

/** A spot is one sample of the grid, by its index. */
export function xyOf(spot: number): Xy {
  return { x: spot % WIDTH, y: Math.floor(spot / WIDTH) };
}

export function placeOf({ x, y }: Xy): LatLon {
  return { lat: (NORTH - y) / PER_DEGREE, lon: (WEST + x) / PER_DEGREE };
}

/** Spot 0, which is sea, for all outside the grid. */
export function spotAt({ lat, lon }: LatLon): number {
  const x = Math.round(lon * PER_DEGREE - WEST);
  const y = Math.round(NORTH - lat * PER_DEGREE);
  return x >= 0 && y >= 0 && x < WIDTH && y < HEIGHT ? y * WIDTH + x : 0;
}

/** Kilometres east and south of the middle. */
export function kmOf(spot: number): Xy {
  const { x, y } = xyOf(spot);
  return { x: ((x - WIDTH / 2) * STEP_X_M) / 1000, y: ((y - HEIGHT / 2) * STEP_Y_M) / 1000 };
}

export function kmBetween(a: number, b: number): number {
  return Math.hypot(kmOf(a).x - kmOf(b).x, kmOf(a).y - kmOf(b).y);
}

/** The steps to the spots within `reach`, one for each direction. */
export function movesWithin(reach: number): { step: number; metres: number }[] {
  const range = Array.from({ length: 2 * reach + 1 }, (_, i) => i - reach);
  return range
    .flatMap((x) => range.map((y) => ({ x, y })))
    .filter(({ x, y }) => Math.abs(x) === 1 || Math.abs(y) === 1)
    .map(({ x, y }) => ({ step: y * WIDTH + x, metres: Math.hypot(x * STEP_X_M, y * STEP_Y_M) }));
}

/** The first of the candidates that keep their distance from each other and from `others`. */
export function spreadOut(candidates: number[], count: number, apartKm: number, others: number[] = []): number[] {
  const chosen = [...others];
  for (const spot of candidates) {
    if (chosen.length < others.length + count && chosen.every((other) => kmBetween(spot, other) >= apartKm))
      chosen.push(spot);
  }
  return chosen.slice(others.length);
}

/** Cuts the corners twice, and keeps the ends. */
export function rounded(line: Xy[], passes: number = 2): Xy[] {
  if (passes === 0) return line;
  const cut = line.slice(1).flatMap((to, i) =>
    [0.25, 0.75].map((share) => ({
      x: line[i].x + (to.x - line[i].x) * share,
      y: line[i].y + (to.y - line[i].y) * share,
    })),
  );
  return rounded([line[0], ...cut.slice(1, -1), line[line.length - 1]], passes - 1);
}
