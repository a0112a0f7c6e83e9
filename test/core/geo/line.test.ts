import { MeasuredLine } from "@twotrack/core/geo/line";
import { RouteLine } from "@twotrack/core/guidance/routeLine";
import { expect, test, vi } from "vitest";
import { at } from "../../support/ground";

const longLine = () => Array.from({ length: 25_000 }, (_, index) => at(0, index ** 2 / 25_000));

test("a long line is measured with pauses, and only once", async () => {
  const [points, pace] = [longLine(), vi.fn()];
  const line = await RouteLine.paced(points, pace);
  expect(pace.mock.calls.length).toBeGreaterThanOrEqual(3);
  expect(line.lengthM).toBe(new MeasuredLine([...points]).lengthM);
  for (const north of [100, 4000, 16_000, 24_000]) expect(line.match(at(10, north)).alongM).toBeCloseTo(north, 1);
  expect(new MeasuredLine(points).alongM).toBe(line.alongM);
});

test("a long line is measured again once it has been added to or reversed", () => {
  const points = longLine();
  expect(new MeasuredLine(points).lengthM).toBeCloseTo(24_998, 1);
  points.push(at(0, 26_000));
  expect(new MeasuredLine(points).lengthM).toBeCloseTo(26_000, 1);
  expect(new MeasuredLine(points.reverse()).alongM[1]).toBeCloseTo(1002, 1);
});
