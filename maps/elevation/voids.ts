import { NO_HEIGHT } from "@twotrack/core/cells/heights";

/** Bridges each void along its row and along its column, and trusts the shorter bridge more. */
export function fillVoids(metres: Int16Array, size: number): void {
  const voids: number[] = [];
  for (let at = metres.indexOf(NO_HEIGHT); at >= 0; at = metres.indexOf(NO_HEIGHT, at + 1)) voids.push(at);
  if (voids.length === 0) return;
  const sums = new Float32Array(metres.length);
  const weights = new Float32Array(metres.length);

  /** Carries the height before a void across it. `passed` samples of the line lie behind `first`. */
  function bridge(first: number, step: number, passed: number): void {
    const known = passed > 0 ? metres[first - step] : NO_HEIGHT;
    if (known === NO_HEIGHT) return;
    for (let at = first, away = 1; passed + away <= size && metres[at] === NO_HEIGHT; at += step, away++) {
      sums[at] += known / away;
      weights[at] += 1 / away;
    }
  }

  for (const at of voids) {
    const column = at % size;
    const row = (at - column) / size;
    bridge(at, 1, column);
    bridge(at, -1, size - 1 - column);
    bridge(at, size, row);
    bridge(at, -size, size - 1 - row);
  }
  for (const at of voids) if (weights[at] > 0) metres[at] = Math.round(sums[at] / weights[at]);
}
