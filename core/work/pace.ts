/**
 * Long work awaits this every few milliseconds. It lets the screen draw when a slice of time is used up, and throws
 * `common.cancelled` once the work is no longer wanted.
 */
export type Pace = () => Promise<void> | void;

/** One simple pass over this many points of a line takes a few milliseconds on a phone. */
export const POINTS_AT_ONCE = 10_000;

export async function eachPaced<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => unknown,
  pace: Pace,
): Promise<void> {
  for (let index = 0; index < items.length; index++) {
    visit(items[index], index);
    if ((index + 1) % POINTS_AT_ONCE === 0) await pace();
  }
}

export async function mapPaced<Item, Mapped>(
  items: readonly Item[],
  map: (item: Item, index: number) => Mapped,
  pace: Pace,
): Promise<Mapped[]> {
  const mapped: Mapped[] = [];
  await eachPaced(items, (item, index) => mapped.push(map(item, index)), pace);
  return mapped;
}

/** For work that shares its thread with no screen. */
export const flatOut: Pace = () => undefined;
