import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { bboxOf } from "@twotrack/core/geo/bbox";
import { placeInTile } from "@twotrack/core/geo/tiles";
import alea from "alea";
import { writeHgt } from "../osm/hgtFile";
import { OsmFile } from "../osm/osmFile";
import type { Samples } from "../samples";
import { CORNER_CELL, MIDDLE, movesWithin, placeOf, spotAt, spreadOut, xyOf } from "./grid";
import { addCover, addStreams } from "./nature";
import { settle } from "./people";
import { raiseTerrain } from "./terrain";

const SEED = "twotrack";
const PEAK_NAMES = [
  "Mount Example",
  "Grey Tooth",
  "Raven Crag",
  "The Anvil",
  "Storm Fell",
  "Kestrel Pike",
  "Old Sentinel",
  "White Horn",
  "Saddleback",
  "Ember Peak",
  "Long Knott",
  "Beacon Hill",
  "Hare Top",
  "Little Anvil",
  "Gull Fell",
  "Round Howe",
];

/** Invents the demo island, and writes it as the files that the builder takes. */
export async function writeIsland(folder: string): Promise<{ osm: string; samples: Samples }> {
  const random = alea(SEED);
  const terrain = raiseTerrain(random);
  const { heights, land } = terrain;
  const file = new OsmFile();

  const around = movesWithin(2);
  const summits = land.filter((spot) => around.every(({ step }) => heights[spot + step] < heights[spot]));
  const peaks = spreadOut(
    summits.sort((a, b) => heights[b] - heights[a]),
    PEAK_NAMES.length,
    2,
  );
  peaks.forEach((spot, i) =>
    file.node(placeOf(xyOf(spot)), { natural: "peak", name: PEAK_NAMES[i], ele: heights[spot].toFixed(0) }),
  );

  const bbox = bboxOf([placeInTile(CORNER_CELL, -1, -1), placeInTile(CORNER_CELL, 1, 1)]);
  const { villages, tour } = settle(file, terrain, peaks, random);
  addStreams(file, terrain);
  addCover(file, terrain, random, villages, peaks[0], bbox);

  const osm = join(folder, "island.osm.pbf");
  await writeFile(osm, file.encode(bbox));
  await writeHgt(folder, MIDDLE, (place) => Math.max(heights[spotAt(place)], 0));
  return {
    osm,
    samples: {
      label: "Demo island · invented map",
      start: tour[0],
      route: { name: "Demo: coast to the fells", waypoints: tour },
    },
  };
}
