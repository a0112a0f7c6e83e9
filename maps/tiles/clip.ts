import { addPoint, ALWAYS_NEEDED, pool, RANK, roomFor, STRIDE, X, Y } from "./points";

/** What is left of a point, a line or a ring inside some bounds: its place in the pool, and its box. */
export interface Piece<Origin> {
  origin: Origin;
  isRing: boolean;
  start: number;
  end: number;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

type Axis = typeof X | typeof Y;

/** The pool's points from `start` on. */
export function pieceFrom<Origin>(start: number, origin: Origin, isRing: boolean): Piece<Origin> {
  const { values, end } = pool;
  let left = values[start + X];
  let top = values[start + Y];
  let right = left;
  let bottom = top;
  for (let at = start + STRIDE; at < end; at += STRIDE) {
    const x = values[at + X];
    const y = values[at + Y];
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  return { origin, isRing, start, end, left, top, right, bottom };
}

/** Adds the place where the segment that starts at `at` meets an edge. */
function addCrossing(values: Float64Array, at: number, axis: Axis, edge: number): void {
  const along = at + axis;
  const across = at + 1 - axis;
  const share = (edge - values[along]) / (values[along + STRIDE] - values[along]);
  const crossing = values[across] + (values[across + STRIDE] - values[across]) * share;
  addPoint(axis === X ? edge : crossing, axis === X ? crossing : edge, ALWAYS_NEEDED);
}

function addCopy(values: Float64Array, at: number): void {
  addPoint(values[at + X], values[at + Y], values[at + RANK]);
}

/** A line falls apart where it leaves the band. A ring runs on along the band's edge. */
function addClipped<Origin>(
  inside: Piece<Origin>[],
  { origin, isRing, start, end }: Piece<Origin>,
  axis: Axis,
  low: number,
  high: number,
): void {
  const values = roomFor(2 * (end - start) + STRIDE);
  let kept = pool.end;
  for (let at = start; at < end; at += STRIDE) {
    const from = values[at + axis];
    const to = at + STRIDE < end ? values[at + STRIDE + axis] : from;
    if ((from < low && to < low) || (from > high && to > high)) continue;
    if (from >= low && from <= high) addCopy(values, at);
    else addCrossing(values, at, axis, from < low ? low : high);
    if (to >= low && to <= high) continue;
    addCrossing(values, at, axis, to < low ? low : high);
    if (isRing) continue;
    inside.push(pieceFrom(kept, origin, isRing));
    kept = pool.end;
  }
  if (kept === pool.end) return;
  const last = pool.end - STRIDE;
  if (isRing && (values[kept + X] !== values[last + X] || values[kept + Y] !== values[last + Y])) addCopy(values, kept);
  inside.push(pieceFrom(kept, origin, isRing));
}

/** What lies between two values of x, or of y, in its old order. */
export function clipped<Origin>(pieces: Piece<Origin>[], axis: Axis, low: number, high: number): Piece<Origin>[] {
  const inside: Piece<Origin>[] = [];
  for (const piece of pieces) {
    const least = axis === X ? piece.left : piece.top;
    const most = axis === X ? piece.right : piece.bottom;
    if (least >= low && most < high) inside.push(piece);
    else if (most >= low && least < high) addClipped(inside, piece, axis, low, high);
  }
  return inside;
}
