import { MeasuredLine } from "@twotrack/core/geo/line";
import { RouteLine } from "@twotrack/core/guidance/routeLine";
import fc from "fast-check";
import { expect, test } from "vitest";
import { guide } from "../../../dev/probe/guide";
import { fixesAlong, START_T } from "../../support/drives";
import { at } from "../../support/ground";

const lineOf = (points) => points.map(([east, north]) => at(east, north));

test("the alert comes after 10 s beyond 50 m, holds at 40 m and clears within 30 m", () => {
  const offsets = [0, ...Array(11).fill(55), 40, 31, 29];
  const fixes = offsets.map((north, second) => ({
    ...at(100, north),
    t: START_T + second * 1000,
    accuracy: 5,
    speed: 1,
  }));
  const { offTrack } = guide({
    geometry: lineOf([
      [0, 0],
      [900, 0],
    ]),
    fixes,
  });
  expect(offTrack).toEqual([...Array(11).fill(false), true, true, true, false]);
});

test.each([
  [
    "a loop",
    [
      [0, 0],
      [400, 0],
      [400, 400],
      [0, 400],
      [0, 0],
    ],
  ],
  [
    "an out-and-back",
    [
      [0, 0],
      [700, 200],
      [0, 0],
    ],
  ],
  [
    "a figure of eight",
    [
      [0, 0],
      [400, 400],
      [400, 0],
      [0, 400],
      [0, 0],
    ],
  ],
  [
    "switchbacks",
    [
      [0, 0],
      [250, 0],
      [250, 22],
      [0, 22],
      [0, 44],
      [250, 44],
    ],
  ],
  [
    "two laps",
    [
      [0, 0],
      [300, 0],
      [150, 300],
      [0, 0],
      [300, 0],
      [150, 300],
      [0, 0],
    ],
  ],
])("progress on %s follows the driver", (_, points) => {
  const geometry = lineOf(points);
  const { lengthM } = new MeasuredLine(geometry);
  const property = fc.property(fc.nat(), fc.integer({ min: 2, max: 20 }), (seed, speed) => {
    const fixes = fixesAlong(geometry, { seed, speed, noiseM: 8 });
    const { remainingM, arrived } = guide({ geometry, fixes });
    expect(Math.max(...fixes.map(({ alongM }, i) => Math.abs(lengthM - alongM - remainingM[i])))).toBeLessThan(60);
    expect(arrived.at(-1)).toBe(true);
  });
  fc.assert(property, { seed: 3, numRuns: 25 });
});

test("the indexed line finds the same nearest place as a look at every segment", () => {
  const point = fc.tuple(fc.integer({ min: -3000, max: 3000 }), fc.integer({ min: -3000, max: 3000 }));
  const property = fc.property(
    fc.array(point, { minLength: 1, maxLength: 60, size: "max" }),
    point,
    (points, [east, north]) => {
      expect(new RouteLine(lineOf(points)).match(at(east, north)).offM).toBeCloseTo(
        new MeasuredLine(lineOf(points)).match(at(east, north)).offM,
        3,
      );
    },
  );
  fc.assert(property, { seed: 4, numRuns: 300 });
});
