import type { Path } from "./geometry";
import { addPoint, ALWAYS_NEEDED, pool, RANK, roomFor, STRIDE } from "./points";

/** Ranks the point between two others that lies furthest from their chord. -1 when none lies beyond the tolerance. */
function rankFurthest(points: Float64Array, first: number, last: number, tolerance: number): number {
  const fromX = points[first];
  const fromY = points[first + 1];
  const runX = points[last] - fromX;
  const runY = points[last + 1] - fromY;
  const perSquaredRun = 1 / (runX * runX + runY * runY || 1);
  const middle = (first + last) / 2;
  let furthest = -1;
  let greatest = tolerance * tolerance;
  for (let at = first + STRIDE; at < last; at += STRIDE) {
    const x = points[at] - fromX;
    const y = points[at + 1] - fromY;
    const along = (x * runX + y * runY) * perSquaredRun;
    const share = along < 0 ? 0 : along > 1 ? 1 : along;
    const offX = x - runX * share;
    const offY = y - runY * share;
    const squared = offX * offX + offY * offY;
    if (squared < greatest) continue;
    // Of equals the middle one is taken, or an even zigzag would take quadratic time.
    if (squared > greatest || (furthest >= 0 && Math.abs(at - middle) < Math.abs(furthest - middle))) {
      furthest = at;
      greatest = squared;
    }
  }
  if (furthest >= 0) points[furthest + RANK] = greatest;
  return furthest;
}

/** Adds a path to the pool, ranked by Douglas-Peucker for every tolerance down to the given one. */
export function addRanked(path: Path, tolerance: number): void {
  const points = roomFor((path.length >> 1) * STRIDE);
  let first = pool.end;
  for (let at = 0; at < path.length; at += 2)
    addPoint(path[at], path[at + 1], at === 0 || at === path.length - 2 ? ALWAYS_NEEDED : 0);
  const ends = [pool.end - STRIDE];
  while (ends.length > 0) {
    const last = ends[ends.length - 1];
    const furthest = last - first > STRIDE ? rankFurthest(points, first, last, tolerance) : -1;
    if (furthest >= 0) {
      ends.push(furthest);
    } else {
      first = last;
      ends.pop();
    }
  }
}
