import { ALWAYS_NEEDED, RANK, type RankedPath, STRIDE } from "./simplify";

/** What is left of a point, a line or a ring inside some bounds, with its box. */
export interface Piece<Origin> {
  origin: Origin;
  isRing: boolean;
  points: RankedPath;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const X = 0;
export const Y = 1;
type Axis = typeof X | typeof Y;

export function pieceOf<Origin>(origin: Origin, isRing: boolean, points: RankedPath): Piece<Origin> {
  let left = points[X];
  let top = points[Y];
  let right = left;
  let bottom = top;
  for (let at = STRIDE; at < points.length; at += STRIDE) {
    const x = points[at + X];
    const y = points[at + Y];
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  return { origin, isRing, points, left, top, right, bottom };
}

/** Adds the place where the segment that starts at `at` meets an edge. */
function addCrossing(kept: RankedPath, points: RankedPath, at: number, axis: Axis, edge: number): void {
  const along = at + axis;
  const across = at + 1 - axis;
  const share = (edge - points[along]) / (points[along + STRIDE] - points[along]);
  const crossing = points[across] + (points[across + STRIDE] - points[across]) * share;
  kept.push(axis === X ? edge : crossing, axis === X ? crossing : edge, ALWAYS_NEEDED);
}

/** A line falls apart where it leaves the band. A ring runs on along the band's edge. */
function addClipped<Origin>(
  inside: Piece<Origin>[],
  { origin, isRing, points }: Piece<Origin>,
  axis: Axis,
  start: number,
  end: number,
): void {
  let kept: RankedPath = [];
  for (let at = 0; at < points.length; at += STRIDE) {
    const from = points[at + axis];
    const to = at + STRIDE < points.length ? points[at + STRIDE + axis] : from;
    if ((from < start && to < start) || (from > end && to > end)) continue;
    if (from >= start && from <= end) kept.push(points[at + X], points[at + Y], points[at + RANK]);
    else addCrossing(kept, points, at, axis, from < start ? start : end);
    if (to >= start && to <= end) continue;
    addCrossing(kept, points, at, axis, to < start ? start : end);
    if (isRing) continue;
    inside.push(pieceOf(origin, isRing, kept));
    kept = [];
  }
  if (kept.length === 0) return;
  const last = kept.length - STRIDE;
  if (isRing && (kept[X] !== kept[last + X] || kept[Y] !== kept[last + Y])) kept.push(kept[X], kept[Y], kept[RANK]);
  inside.push(pieceOf(origin, isRing, kept));
}

/** What lies between two values of x, or of y, in its old order. */
export function clipped<Origin>(pieces: Piece<Origin>[], axis: Axis, start: number, end: number): Piece<Origin>[] {
  const inside: Piece<Origin>[] = [];
  pieces.forEach((piece) => {
    const least = axis === X ? piece.left : piece.top;
    const most = axis === X ? piece.right : piece.bottom;
    if (least >= start && most < end) inside.push(piece);
    else if (most >= start && least < end) addClipped(inside, piece, axis, start, end);
  });
  return inside;
}
