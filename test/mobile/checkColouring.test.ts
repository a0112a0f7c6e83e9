import { MeasuredLine } from "@twotrack/core/geo/line";
import { travel } from "@twotrack/core/geo/point";
import { colouredLines } from "@twotrack/mobile/components/check/checkScene";
import { sharesOf } from "@twotrack/mobile/components/check/colouring";
import { expect, test } from "vitest";

test("a checked route's difficulties, and what was not checked, can be told apart without their colours", () => {
  const start = { lat: 42.5, lon: 1.5 };
  const line = new MeasuredLine([start, travel(start, 90, 700)]);
  const sections = [1, 2, 3, 4, 5, null].map((difficulty, i) => ({ difficulty, fromM: 100 * i, toM: 100 * i + 100 }));
  const shares = sharesOf({ sections, unchecked: [{ fromM: 600, toM: 700 }] }, "difficulty", (key) => key);
  const patterns = colouredLines(line, shares)
    .filter(({ id }) => id.startsWith("route"))
    .map(({ dash }) => String(dash));
  expect(new Set(patterns).size).toBe(7);
});
