import { pointerTo } from "@twotrack/core/peaks/pointer";
import { expect, test } from "vitest";

const LENS = { width: 400, height: 800, fieldOfView: 60 };
const PEAKS = [
  { name: "North", bearing: 10, angle: 5 },
  { name: "South", bearing: 170, angle: 2 },
];

test.each([
  [0, 0, undefined],
  [320, 0, "North right"],
  [60, 0, "North left"],
  [120, 0, "South right"],
  [230, 0, "South left"],
  [10, -60, "North up"],
  [170, 50, "South down"],
])("heading %i and pitch %i: %s", (heading, pitch, expected) => {
  const pointer = pointerTo(PEAKS, LENS, { heading, pitch }) ?? undefined;
  expect(pointer && `${pointer.peak.name} ${pointer.way}`).toBe(expected);
});

test("with no peak there is nothing to point to", () => {
  expect(pointerTo([], LENS, { heading: 0, pitch: 0 })).toBeNull();
});
