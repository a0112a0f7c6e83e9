import type { Totals } from "../contract/track";

export function movingSpeed({ distanceM, movingS }: Totals): number {
  return movingS > 0 ? distanceM / movingS : 0;
}

/** As a stopwatch shows it: 4:07, or 1:04:07. */
export function stopwatch(seconds: number): string {
  const [hours, minutes, rest] = [seconds / 3600, (seconds / 60) % 60, seconds % 60].map(Math.floor);
  const [first, ...others] = hours > 0 ? [hours, minutes, rest] : [minutes, rest];
  return [first, ...others.map((part) => String(part).padStart(2, "0"))].join(":");
}
