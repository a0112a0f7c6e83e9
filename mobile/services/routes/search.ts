import { folded } from "@twotrack/core/places/folded";

/** Those whose name holds every typed word, whatever the case and the accents. */
export function namedLike<Item extends { name: string }>(items: readonly Item[], typed: string): Item[] {
  const words = folded(typed).split(/\s+/).filter(Boolean);
  return items.filter(({ name }) => words.every((word) => folded(name).includes(word)));
}
