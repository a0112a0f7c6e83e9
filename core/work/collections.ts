const MOST_ARGUMENTS = 5000;

export function getOrMake<Key, Value>(
  map: { get(key: Key): Value | undefined; set(key: Key, value: Value): unknown },
  key: Key,
  make: () => NoInfer<Value>,
): Value {
  let value = map.get(key);
  if (value === undefined) map.set(key, (value = make()));
  return value;
}

export function sumOf<Item>(items: Iterable<Item>, amount: (item: Item) => number): number {
  let sum = 0;
  for (const item of items) sum += amount(item);
  return sum;
}

/** As `flat`, which without a JIT is many times slower. A call takes only so many arguments. */
export function flattened<Item>(lists: readonly Item[][]): Item[] {
  let items: Item[] = [];
  for (let first = 0; first < lists.length; first += MOST_ARGUMENTS)
    items = items.concat(...lists.slice(first, first + MOST_ARGUMENTS));
  return items;
}

export function leastBy<Item>(items: Iterable<Item>, measure: (item: Item) => number): Item | undefined {
  let least: Item | undefined;
  let lowest = Infinity;
  for (const item of items) {
    const value = measure(item);
    if (value >= lowest) continue;
    least = item;
    lowest = value;
  }
  return least;
}

/** Looks a stranger's text up in a table without ever finding `constructor` or the like. */
export function lookUp<Value>(table: Readonly<Record<string, Value>>, key: string | undefined): Value | undefined {
  return key !== undefined && Object.hasOwn(table, key) ? table[key] : undefined;
}
