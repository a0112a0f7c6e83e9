import { MeasuredLine } from "@twotrack/core/geo/line";
import { RouteLine } from "@twotrack/core/guidance/routeLine";
import fc from "fast-check";
import { expect, test } from "vitest";
import { at } from "../../support/ground";

const spiral = Array.from({ length: 9000 }, (_, i) =>
  at((200 + i / 3) * Math.cos(i / 200), (200 + i / 3) * Math.sin(i / 200)),
);
const metres = fc.integer({ min: -6000, max: 6000 });

test("a long line finds the same places as a search of every segment, however it has grown", () => {
  const whole = new RouteLine(spiral);
  const grown = [1, 2, 2048, 2049, 2050, 4097, 4097, 9000].reduce(
    (line, length) => new RouteLine(spiral.slice(0, length), line),
    new RouteLine(spiral.slice(3000)),
  );
  expect(grown.alongM).toEqual(whole.alongM);
  fc.assert(
    fc.property(metres, metres, (east, north) => {
      const place = at(east, north);
      expect(grown.match(place).offM).toBeCloseTo(new MeasuredLine(spiral).match(place).offM, 6);
      expect(grown.passesNear(place, 500)).toEqual(whole.passesNear(place, 500));
    }),
    { seed: 1 },
  );
});

test("each point of a line that never comes back is passed once", () => {
  const line = new RouteLine(spiral);
  expect(spiral.filter((point) => line.passesNear(point, 50).length !== 1)).toEqual([]);
});
