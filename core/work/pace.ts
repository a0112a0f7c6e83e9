/**
 * Long work awaits this every few milliseconds. It lets the screen draw when a slice of time is used up, and throws
 * `common.cancelled` once the work is no longer wanted.
 */
export type Pace = () => Promise<void> | void;

/** One simple pass over this many points of a line takes a few milliseconds on a phone. */
export const POINTS_AT_ONCE = 10_000;

/** For work that shares its thread with no screen. */
export const flatOut: Pace = () => undefined;
