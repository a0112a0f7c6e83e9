/** This many numbers and texts are written, read or checked in a few milliseconds on a phone. */
const RUN_WEIGHT = 2000;

/** How many values it holds, at any depth. The count stops soon after a run's worth. */
function weightOf(value: unknown): number {
  if (typeof value !== "object" || value === null) return 1;
  const members: unknown[] = Array.isArray(value) ? value : Object.values(value);
  let weight = 1 + members.length;
  for (let index = 0; index < members.length && weight <= RUN_WEIGHT; index++)
    if (typeof members[index] === "object") weight += weightOf(members[index]);
  return weight;
}

/** Whether plain data is too large to be dealt with in one go. */
export function isBulky(value: unknown): value is object {
  return weightOf(value) > RUN_WEIGHT;
}

/** Cuts a list into runs that can each be dealt with in one go. A bulky member is a run of its own. */
export function* runsOf<Member>(members: readonly Member[]): Generator<Member[]> {
  let first = 0;
  let weight = 0;
  for (let index = 0; index < members.length; index++) {
    const more = weightOf(members[index]);
    if (index > first && weight + more > RUN_WEIGHT) {
      yield members.slice(first, index);
      first = index;
      weight = 0;
    }
    weight += more;
  }
  if (first < members.length) yield members.slice(first);
}
