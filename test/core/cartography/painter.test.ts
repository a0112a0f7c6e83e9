import { validateStyleMin } from "@maplibre/maplibre-gl-style-spec";
import { traceContours, UNITS_A_STEP } from "@twotrack/core/cartography/contours";
import { Painter } from "@twotrack/core/cartography/painter";
import { mapStyle } from "@twotrack/core/cartography/style";
import { MapReader } from "@twotrack/core/cells/reader";
import { bboxAround } from "@twotrack/core/geo/bbox";
import { tilesIn } from "@twotrack/core/geo/tiles";
import { flatOut } from "@twotrack/core/work/pace";
import { MapStore } from "@twotrack/maps/store";
import { expect, inject, test } from "vitest";
import { MIDDLE } from "../../../dev/island/grid";
import { nodeCanvas } from "@twotrack/backend/services/nodeCanvas";

const OPTIONS = { night: false, language: "en", units: "metric" };

test("the style is valid for MapLibre", () => {
  expect(validateStyleMin(mapStyle(OPTIONS))).toEqual([]);
});

test("a cone's contours are closed circles of the right radius", () => {
  const grid = Float32Array.from(
    { length: 41 * 41 },
    (_, i) => 5.5 - Math.hypot((i % 41) - 20, Math.floor(i / 41) - 20) / 4,
  );
  const levels = traceContours(grid, 41);
  for (const level of [1, 2, 3, 4]) {
    const [ring, ...others] = levels.get(level);
    expect(others).toEqual([]);
    expect(ring.at(-1)).toEqual(ring[0]);
    for (const { x, y } of ring)
      expect(Math.hypot(x / UNITS_A_STEP - 20, y / UNITS_A_STEP - 20)).toBeCloseTo((5.5 - level) * 4, 1);
  }
  expect(levels.get(0)).toHaveLength(4);
});

test("a label that crosses a seam is drawn on both sides of it", async () => {
  const drawn = [];
  let tile;
  const canvas = {
    ...nodeCanvas,
    surface: async () => ({
      ...(await nodeCanvas.surface(1, 1)),
      text: (text, { x, y }, angle, ink) =>
        drawn.push({
          text,
          angle,
          column: tile.x,
          x: tile.x * 512 + x,
          y: tile.y * 512 + y,
          half: nodeCanvas.textWidth(text, ink) / 2,
        }),
    }),
  };
  const painter = new Painter(new MapReader(await MapStore.open(inject("island").folder)), canvas, OPTIONS);
  for (tile of [12, 13].flatMap((zoom) => [...tilesIn(bboxAround(MIDDLE, 18_000), zoom)]))
    await painter.paint(tile, 512, flatOut);

  const crossing = drawn.filter(
    ({ x, half, angle }) => angle === 0 && Math.floor((x - half) / 512) !== Math.floor((x + half) / 512),
  );
  expect(crossing.length).toBeGreaterThan(4);
  for (const label of crossing) {
    expect(
      drawn.some(
        ({ text, x, y, column }) =>
          text === label.text && x === label.x && Math.abs(y - label.y) < 0.01 && column !== label.column,
      ),
      label.text,
    ).toBe(true);
  }
  expect(drawn.map(({ text }) => text)).toEqual(expect.arrayContaining(["Gullhaven", "Mount Example"]));
  expect(drawn.map(({ text }) => text).join("")).toContain("500");
});
