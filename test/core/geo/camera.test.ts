import { offsetOf, placeAtOffset, tilesInView } from "@twotrack/core/geo/camera";
import { tileAt } from "@twotrack/core/geo/tiles";
import fc from "fast-check";
import { expect, test } from "vitest";

test("every point of a turned view lies on a tile that is asked for", () => {
  const between = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
  const property = fc.property(
    between(35, 70),
    between(5, 17),
    between(0, 359),
    between(-195, 195),
    between(-422, 422),
    (lat, zoom, heading, x, y) => {
      const camera = { center: { lat, lon: 11.3 }, zoom, heading };
      const tiles = tilesInView(camera, { width: 390, height: 844 }, Math.round(zoom));
      expect(tiles).toContainEqual(tileAt(placeAtOffset(camera, { x, y }), Math.round(zoom)));
      expect(tiles[0]).toEqual(tileAt(camera.center, Math.round(zoom)));
    },
  );
  fc.assert(property, { seed: 5 });
});

test("a place shows at the offset that gave it", () => {
  const camera = { center: { lat: 42.5, lon: 1.5 }, zoom: 14.3, heading: 130 };
  expect(offsetOf(camera, placeAtOffset(camera, { x: 80, y: -300 }))).toEqual({
    x: expect.closeTo(80),
    y: expect.closeTo(-300),
  });
});
