import { MapReader } from "@twotrack/core/cells/reader";
import { tileAt } from "@twotrack/core/geo/tiles";
import { MapStore } from "@twotrack/maps/store";
import { expect, inject, test } from "vitest";

test.each([8, 12, 14])("at zoom %i, geometry is what @mapbox/vector-tile decodes, in tight boxes", async (zoom) => {
  const { folder, samples } = inject("island");
  const tile = await new MapReader(await MapStore.open(folder)).vectorTile(tileAt(samples.start, zoom));
  expect(tile.names).toEqual(expect.arrayContaining(["cover", "way", "point"]));
  for (const name of tile.names) {
    tile.layer(name).features.forEach(({ parts }, index) => {
      const expected = tile.source.layers[name]
        .feature(index)
        .loadGeometry()
        .map((points) => {
          const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
          return {
            points: points.map(({ x, y }) => ({ y, x })),
            left: Math.min(...xs),
            top: Math.min(...ys),
            right: Math.max(...xs),
            bottom: Math.max(...ys),
          };
        });
      expect(JSON.stringify(parts)).toBe(JSON.stringify(expected));
    });
  }
});
