/** Three numbers for each point: x, y, and the square of the coarsest tolerance at which it is still needed. */
export const STRIDE = 3;
export const X = 0;
export const Y = 1;
export const RANK = 2;
/** The width of the world. */
export const ALWAYS_NEEDED = 1;

/**
 * The points that this thread is cutting, as a stack: to free some, put `end` back. In arrays of their own, the garbage
 * collector would copy them all several times.
 */
export const pool = { values: new Float64Array(0), end: 0 };

/** The pool's values, with room for so many more. */
export function roomFor(count: number): Float64Array {
  if (pool.end + count > pool.values.length) {
    const larger = new Float64Array(2 * (pool.end + count));
    larger.set(pool.values);
    pool.values = larger;
  }
  return pool.values;
}

export function addPoint(x: number, y: number, rank: number): void {
  const { values, end } = pool;
  values[end + X] = x;
  values[end + Y] = y;
  values[end + RANK] = rank;
  pool.end = end + STRIDE;
}
