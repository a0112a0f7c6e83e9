import type { Tags } from "@twotrack/core/cells/graphFormat";
import { type Bbox, cornersOf, widened } from "@twotrack/core/geo/bbox";
import type { LatLon } from "@twotrack/core/geo/point";
import { contours } from "d3-contour";
import simplify from "simplify-js";
import type { OsmFile } from "../osm/osmFile";
import { HEIGHT, kmBetween, placeOf, rounded, SPOTS, WIDTH, xyOf } from "./grid";
import { noiseField, type Random, type Terrain } from "./terrain";

export const STREAM_FLOW = 110;
const RIVER_FLOW = 1500;
const RIVER_NAMES = [
  "Otter Water",
  "River Lyre",
  "Slate Beck",
  "River Ember",
  "Heron Water",
  "Mill Race",
  "River Wend",
  "Cold Beck",
];

/** The polygons in which a field is above 0. */
function regionsOf(field: (spot: number) => number): LatLon[][][] {
  const { coordinates } = contours()
    .size([WIDTH, HEIGHT])
    .contour(
      Array.from({ length: SPOTS }, (_, spot) => field(spot)),
      0,
    );
  const outline = (ring: number[][]): LatLon[] =>
    simplify(
      rounded(
        ring.map(([x, y]) => ({ x: x - 0.5, y: y - 0.5 })),
        1,
      ),
      0.03,
    )
      .slice(1)
      .map(placeOf);
  return coordinates
    .filter(([outer]) => outer.length > 10)
    .map((rings) => rings.filter((ring) => ring.length > 10).map(outline));
}

export function addCover(
  osm: OsmFile,
  { heights, slopeAt }: Terrain,
  random: Random,
  villages: number[],
  summit: number,
  sea: Bbox,
): void {
  const [patches, fields] = [noiseField(random, 2.2, 4), noiseField(random, 0.7, 2)];
  const top = heights[summit];
  const toVillage = heights.map((height, spot) =>
    height > 0 ? Math.min(...villages.map((village) => kmBetween(spot, village))) : 0,
  );
  function cover(tags: Tags, field: (spot: number, level: number) => number): void {
    for (const rings of regionsOf((spot) => (heights[spot] > 0 ? field(spot, heights[spot] / top) : -0.1)))
      osm.area(rings, tags);
  }
  const farmed = (spot: number): number => Math.min(0.26 - slopeAt(spot), (1.7 + fields(spot) - toVillage[spot]) / 8);
  cover({ natural: "grassland" }, (spot, level) => Math.min(0.72 - level + 0.1 * patches(spot), 0.03 - farmed(spot)));
  cover({ landuse: "farmland" }, farmed);
  cover({ natural: "heath" }, (spot, level) => 0.1 - Math.abs(level - 0.56) + 0.1 * fields(spot));
  cover({ natural: "wood" }, (spot, level) =>
    Math.min(0.22 - Math.abs(level - 0.27) + 0.17 * patches(spot), -0.02 - farmed(spot), toVillage[spot] - 0.4),
  );
  cover({ natural: "scree" }, (spot, level) => level - 0.72 - 0.1 * patches(spot));
  cover({ natural: "bare_rock" }, (spot, level) => level + 0.4 * slopeAt(spot) - 1 + 0.1 * fields(spot));
  cover({ natural: "beach" }, (spot) => (4 + 5 * patches(spot) - heights[spot]) / 40);
  cover(
    { leisure: "nature_reserve", name: "High Fells Reserve", protect_class: "4" },
    (spot, level) => 1.9 + level - kmBetween(spot, summit),
  );
  osm.area([cornersOf(widened(sea, 400)), ...regionsOf((spot) => heights[spot]).map(([coast]) => coast)], {
    natural: "water",
  });
}

export function addStreams(osm: OsmFile, { land, drainsTo, flow }: Terrain): void {
  const mainFeeder = new Map<number, number>();
  const wet = land.filter((spot) => flow[spot] >= STREAM_FLOW).sort((a, b) => flow[a] - flow[b]);
  for (const spot of wet) mainFeeder.set(drainsTo[spot], spot);
  const names = [...RIVER_NAMES];
  for (const mouth of wet
    .toReversed()
    .filter((spot) => drainsTo[drainsTo[spot]] < 0 || mainFeeder.get(drainsTo[spot]) !== spot)) {
    const course = [drainsTo[mouth]];
    for (let spot: number | undefined = mouth; spot !== undefined; spot = mainFeeder.get(spot)) course.unshift(spot);
    const grown = course.slice(0, -1).findIndex((spot) => flow[spot] >= RIVER_FLOW);
    const add = (spots: number[], tags: Tags): unknown =>
      spots.length > 2 && osm.way(rounded(spots.map(xyOf)).map(placeOf), tags);
    add(grown < 0 ? course : course.slice(0, grown + 1), { waterway: "stream" });
    if (grown >= 0) add(course.slice(grown), { waterway: "river", name: names.shift() });
  }
}
