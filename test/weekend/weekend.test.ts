import { expect, inject, test } from "vitest";
import { growthPercent, liveWeekend, MOST_GROWTH_PERCENT, timesOf } from "./weekend";

test("a short weekend of mishaps loses nothing, doubles nothing and leaks nothing", { timeout: 300_000 }, async () => {
  const size = { phones: 6, minutes: 10, seed: "short" };
  const outcome = await liveWeekend(inject("island"), size);
  const { tallies, faults, heaps } = outcome;

  for (const mishap of ["loseSignal", "fillDisk", "misadjustClock", "kill"] as const)
    expect(timesOf(outcome, mishap), mishap).toBeGreaterThan(4);
  expect(timesOf(outcome, "killWithFullDisk")).toBeGreaterThan(3);
  for (const [what, { expected, lost, doubled }] of Object.entries(tallies)) {
    expect(expected, what).toBeGreaterThan(5);
    expect.soft({ lost, doubled }, what).toEqual({ lost: [], doubled: [] });
  }
  expect.soft(faults).toEqual([]);
  for (const [whose, bytes] of Object.entries(heaps))
    expect.soft(growthPercent(bytes), whose).toBeLessThan(MOST_GROWTH_PERCENT);
});
