import { readFileSync } from "node:fs";
import { deflateRawSync, inflateRawSync } from "node:zlib";
import { encodeHeights, HeightGrid } from "@twotrack/core/cells/heights";
import { encodePlaces } from "@twotrack/core/cells/places";
import { bboxHolds, cornersOf, widened } from "@twotrack/core/geo/bbox";
import type { LatLon } from "@twotrack/core/geo/point";
import { type Tile, tileBbox } from "@twotrack/core/geo/tiles";
import { BuildError } from "./buildError";
import { bakeHillshade } from "./elevation/hillshade";
import { squareName } from "./elevation/squareFiles";
import { nearestSample, type Square, squareAt, windowOn } from "./elevation/window";
import { buildGraph } from "./graph/build";
import { surroundingsOf } from "./graph/surroundings";
import type { Extract } from "./osm/extract";
import { type Drawable, featuresOf, type MapFeature, protectedFeaturesOf } from "./osm/features";
import { type Trail, trailsOf } from "./osm/trails";
import { placesOf } from "./places";
import { unionOf } from "./sources/slice";
import type { SheetContent } from "./store";
import { cutTiles } from "./tiles/cutter";
import { AREA, type Geometry, geometryOf } from "./tiles/geometry";

interface CellTask {
  cell: Tile;
  /** Their paths, the oldest data first. */
  slices: string[];
  sea: Geometry[];
  /** The heights under the cell and its neighbours, and the folder that they are from. */
  squares: Square[];
  dem: string;
}

/** The shade is not yet encoded, so that the workers need not load sharp. */
type Ground = Pick<SheetContent, "heights" | "graph"> & { shadePixels: Uint8ClampedArray };

function landAndSeaOf({ cell, sea }: CellTask): Drawable[] {
  const corners = cornersOf(widened(tileBbox(cell), 100));
  return [
    { layer: "land", properties: {}, geometry: geometryOf(AREA, [[...corners, corners[0]]]) },
    ...sea.map((geometry): Drawable => ({ layer: "water", properties: {}, geometry })),
  ];
}

function requireElevation({ cell, squares, dem }: CellTask, trails: Trail[]): void {
  const bbox = tileBbox(cell);
  const isBare = (place: LatLon): boolean => bboxHolds(bbox, place) && !squareAt(squares, place);
  if (!cornersOf(bbox).some(isBare)) return;
  const trail = trails.find(({ nodes }) => isBare(nodes[0]) && isBare(nodes[nodes.length - 1]));
  if (trail) throw new BuildError(`${dem} lacks the elevation of the trails in ${squareName(trail.nodes[0])}.hgt.`);
}

function extractOf({ slices }: CellTask): Extract {
  return unionOf(slices.map((path) => readFileSync(path)));
}

function addPeakHeights(features: MapFeature[], squares: Square[]): void {
  for (const { properties, place } of features)
    if (place && properties.class === "peak") properties.ele ??= nearestSample(squares, place);
}

/** One half of a cell. The two are built side by side, so that even a small country fills the cores. */
export function mapOf(task: CellTask): Pick<SheetContent, "tiles" | "places"> {
  const features = featuresOf(extractOf(task));
  addPeakHeights(features, task.squares);
  return {
    tiles: cutTiles(task.cell, landAndSeaOf(task).concat(features)),
    places: encodePlaces(placesOf(task.cell, features), deflateRawSync),
  };
}

/** The other half. */
export function groundOf(task: CellTask): Ground {
  const { cell, squares } = task;
  const extract = extractOf(task);
  const { lattice, metres } = windowOn(squares, tileBbox(cell));
  const heights = encodeHeights(lattice, metres, deflateRawSync);
  const grid = new HeightGrid(heights, inflateRawSync);
  const trails = trailsOf(extract);
  requireElevation(task, trails);
  const { protectedAreas } = placesOf(cell, protectedFeaturesOf(extract));
  return {
    heights,
    graph: buildGraph(cell, trails, surroundingsOf(grid, protectedAreas)),
    shadePixels: bakeHillshade(grid, cell),
  };
}
