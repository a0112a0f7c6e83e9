import { GeoJSONVT } from "@maplibre/geojson-vt";
import { descendantsOf, tileKey } from "@twotrack/core/geo/tiles";
import { sumOf } from "@twotrack/core/work/collections";
import { AREA, LINE, POINT } from "@twotrack/maps/tiles/geometry";
import { cutPyramid } from "@twotrack/maps/tiles/pyramid";
import fc from "fast-check";
import { expect, test } from "vitest";

const TOP = { z: 3, x: 4, y: 2 };
const ZOOMS = [3, 5];
const TILES = ZOOMS.flatMap((zoom) => descendantsOf(TOP, zoom));
const EXTENT = 4096;
const SEEDED = { seed: 6, numRuns: 150 };

/** In shares of the top tile's width. */
const inWorld = ([right, down]) => [(TOP.x + right) / 2 ** TOP.z, (TOP.y + down) / 2 ** TOP.z];
const between = (least, most) => fc.noBias(fc.nat(999_983)).map((n) => least + ((most - least) * n) / 999_983);
const anywhere = fc.tuple(between(-0.3, 1.3), between(-0.3, 1.3));
/** From specks that vanish to shapes that cover every tile. */
const size = fc.constantFrom(0.0003, 0.003, 0.03, 0.3, 2);

const line = fc
  .tuple(anywhere, size, fc.array(fc.tuple(between(-1, 1), between(-1, 1)), { minLength: 2, maxLength: 40 }))
  .map(([[x, y], scale, steps]) => [
    steps.map(([right, down]) => inWorld([(x += right * scale), (y += down * scale)])),
  ]);

const radii = (least, most) => fc.array(between(least, most), { minLength: 6, maxLength: 40 });
const turn = fc.constantFrom(2 * Math.PI, -2 * Math.PI);
const polygon = fc
  .tuple(anywhere, size, fc.tuple(radii(0.5, 1), turn), fc.option(fc.tuple(radii(0.1, 0.4), turn), { freq: 2 }))
  .map(([[x, y], scale, ...stars]) =>
    stars.filter(Boolean).map(([spokes, wholeTurn]) => {
      const ring = spokes.map((radius, i) => {
        const angle = (wholeTurn * i) / spokes.length;
        return inWorld([x + scale * radius * Math.cos(angle), y + scale * radius * Math.sin(angle)]);
      });
      return [...ring, ring[0]];
    }),
  );

const precisions = fc.record({
  extent: fc.constant(EXTENT),
  buffer: fc.constantFrom(16, 64, EXTENT),
  tolerance: fc.constantFrom(2, 7),
});

function pathsByTile(feature, precision) {
  const byTile = new Map();
  const pairsOf = ({ points }) => points.map(({ x, y }) => [x, y]);
  const take = (tile, paths) => byTile.set(tileKey(tile), paths.map(pairsOf));
  cutPyramid([feature], { top: TOP, zooms: ZOOMS, precision, take });
  return byTile;
}

/** The paths on each tile, as we cut them and as geojson-vt does. */
function cutBothWays(type, shapes, precision) {
  const geometry = { type, shapes: shapes.map((shape) => shape.map((path) => path.flat())) };
  const own = pathsByTile({ geometry, firstZoom: 0 }, precision);
  const features = shapes.map((shape) => ({
    type: "Feature",
    geometry: {
      [POINT]: { type: "Point", coordinates: shape[0][0] },
      [LINE]: { type: "LineString", coordinates: shape[0] },
      [AREA]: { type: "Polygon", coordinates: shape },
    }[type],
  }));
  const options = { ...precision, coordinates: "unitSquare", wrap: false, maxZoom: Math.max(...ZOOMS) + 1 };
  const index = new GeoJSONVT({ type: "FeatureCollection", features }, options);
  const peers = TILES.map(({ z, x, y }) =>
    (index.getTile(z, x, y)?.features ?? [])
      .flatMap((feature) => (type === POINT ? [feature.geometry] : feature.geometry))
      .map((path) => path.map((point) => point.map((value) => value || 0))),
  );
  return [TILES.map((tile) => own.get(tileKey(tile)) ?? []), peers];
}

const areaOf = (ring) => sumOf(ring.slice(1).entries(), ([i, [x, y]]) => ring[i][0] * y - x * ring[i][1]) / 2;

/** Where a ring starts, and how it runs along the buffer's edge, depends on the order of the cuts and is never seen. */
function visible(rings, { buffer }) {
  const isInside = (point) => point.every((value) => value > -buffer && value < EXTENT + buffer);
  return rings
    .map((ring) => ({ area: areaOf(ring), points: new Set(ring.filter(isInside).map(String)) }))
    .filter(({ area }) => area !== 0);
}

test.each([
  ["points", POINT, anywhere.map((place) => [[inWorld(place)]])],
  ["lines", LINE, line],
])("%s are cut and simplified as geojson-vt does it", (_, type, shape) => {
  fc.assert(
    fc.property(fc.array(shape, { minLength: 1, maxLength: 4 }), precisions, (shapes, precision) => {
      const [own, peers] = cutBothWays(type, shapes, precision);
      expect(own).toEqual(peers);
    }),
    SEEDED,
  );
});

test("areas and their holes are cut, simplified and wound as geojson-vt does it", () => {
  fc.assert(
    fc.property(fc.array(polygon, { minLength: 1, maxLength: 4 }), precisions, (shapes, precision) => {
      const [own, peers] = cutBothWays(AREA, shapes, precision);
      expect(own.map((rings) => visible(rings, precision))).toEqual(peers.map((rings) => visible(rings, precision)));
      for (const ring of own.flat()) expect(ring.at(-1)).toEqual(ring[0]);
    }),
    SEEDED,
  );
});

test("a line that ends on a buffer's edge, or runs along it, is cut as geojson-vt does it", () => {
  const sixteenths = fc.integer({ min: -2, max: 18 }).map((count) => count / 16);
  const corners = fc.array(fc.tuple(sixteenths, sixteenths).map(inWorld), { minLength: 2, maxLength: 3 });
  // Those belong to the next tile, though either side may keep a part that lies wholly on one.
  const offTheFarEdges = (paths) =>
    paths.filter((path) => [0, 1].every((axis) => path.some((point) => point[axis] < 1.25 * EXTENT)));
  fc.assert(
    fc.property(corners, (path) => {
      const [own, peers] = cutBothWays(LINE, [[path]], { extent: EXTENT, buffer: EXTENT / 4, tolerance: 2 });
      expect(own.map(offTheFarEdges)).toEqual(peers.map(offTheFarEdges));
    }),
    SEEDED,
  );
});

test("a feature is left out above its first zoom", () => {
  const geometry = { type: POINT, shapes: [[inWorld([0.1, 0.1])]] };
  const byTile = pathsByTile({ geometry, firstZoom: 4 }, { extent: EXTENT, buffer: 0, tolerance: 2 });
  expect([...byTile.keys()]).toEqual(["5/16/8"]);
});
