import { NO_HEIGHT } from "@twotrack/core/cells/heights";

/** Bridges each void along its row and along its column, and trusts the shorter bridge more. */
export function fillVoids(metres: Int16Array, size: number): void {
  if (!metres.includes(NO_HEIGHT)) return;
  const sums = new Float32Array(metres.length);
  const weights = new Float32Array(metres.length);

  function sweep(start: number, step: number): void {
    for (let i = 0, at = start, known = NO_HEIGHT, away = 0; i < size; i++, at += step) {
      if (metres[at] !== NO_HEIGHT) {
        known = metres[at];
        away = 0;
      } else if (known !== NO_HEIGHT) {
        sums[at] += known / ++away;
        weights[at] += 1 / away;
      }
    }
  }

  for (let line = 0; line < size; line++) {
    sweep(line * size, 1);
    sweep(line * size + size - 1, -1);
    sweep(line, size);
    sweep((size - 1) * size + line, -size);
  }
  for (let at = 0; at < metres.length; at++) if (weights[at] > 0) metres[at] = Math.round(sums[at] / weights[at]);
}
