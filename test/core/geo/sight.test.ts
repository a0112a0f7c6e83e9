import { metresPerPoint, placeAtOffset } from "@twotrack/core/geo/camera";
import { isInSight, middleTile, sightFrom, thinned } from "@twotrack/core/geo/sight";
import { RouteLine } from "@twotrack/core/guidance/routeLine";
import { flatOut } from "@twotrack/core/work/pace";
import fc from "fast-check";
import { expect, test } from "vitest";
import { at } from "../../support/ground";

const size = { width: 390, height: 844 };
const sightOf = (camera) => sightFrom(middleTile(camera), size);
const winding = Array.from({ length: 100_000 }, (_, i) => at(3 * i, 60 * Math.sin(i / 9) + 900 * Math.sin(i / 700)));

test("every corner of the screen is in sight", () => {
  const between = (min, max) => fc.integer({ min: min * 1e4, max: max * 1e4 }).map((value) => value / 1e4);
  const center = fc.record({ lat: between(-71, 71), lon: between(-170, 170) });
  fc.assert(
    fc.property(fc.record({ center, zoom: between(3, 18), heading: between(0, 360) }), (camera) => {
      expect(isInSight(sightOf(camera), placeAtOffset(camera, { x: size.width / 2, y: size.height / 2 }))).toBe(true);
    }),
    { numRuns: 3000, seed: 1 },
  );
});

test.each([6, 9, 12, 16, 18])(
  "at zoom %i a line of 100,000 points is a few thousand, and looks the same",
  async (zoom) => {
    const camera = { center: winding[40_000], zoom, heading: 0 };
    const sight = sightOf(camera);
    const line = new RouteLine(await thinned(winding, sight, flatOut));
    expect(line.points.length).toBeLessThan(3000);
    expect([line.points[0], line.points.at(-1)]).toEqual([winding[0], winding.at(-1)]);
    const offM = winding
      .filter((point, i) => i % 23 === 0 && isInSight(sight, point))
      .map((point) => line.match(point).offM);
    expect(offM.length).toBeGreaterThan(5);
    expect(Math.max(...offM)).toBeLessThan(1.5 * metresPerPoint(camera));
  },
);

test("a long straight that crosses the screen keeps its ends, though they are far off", async () => {
  const crowd = (east) => Array.from({ length: 50 }, (_, i) => at(east, 5 * i));
  const [before, after] = [crowd(-50_000), crowd(50_000)];
  const line = await thinned([...before, ...after], sightOf({ center: at(0, 0), zoom: 16, heading: 0 }), flatOut);
  expect(line).toEqual([before[0], before[49], after[0], after[49]]);
});
