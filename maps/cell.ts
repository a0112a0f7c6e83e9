import { readFile } from "node:fs/promises";
import { deflateRawSync } from "node:zlib";
import { encodeHeights, HeightGrid } from "@twotrack/core/cells/heights";
import { encodePlaces } from "@twotrack/core/cells/places";
import { bboxHolds, cornersOf, widened } from "@twotrack/core/geo/bbox";
import type { LatLon } from "@twotrack/core/geo/point";
import { type Tile, tileBbox } from "@twotrack/core/geo/tiles";
import { loadOnce } from "@twotrack/core/work/loadOnce";
import { BuildError } from "./buildError";
import { ElevationFolder } from "./elevation/hgt";
import { bakeHillshade } from "./elevation/hillshade";
import { squareName } from "./elevation/squareFiles";
import { buildGraph } from "./graph/build";
import { surroundingsOf } from "./graph/surroundings";
import type { Extract } from "./osm/extract";
import { type Drawable, featuresOf, protectedFeaturesOf } from "./osm/features";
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
  dem: string;
}

/** The shade is not yet encoded, so that the workers need not load sharp. */
type Ground = Pick<SheetContent, "heights" | "graph"> & { shadePixels: Uint8ClampedArray };

const elevationFolders = loadOnce<ElevationFolder>(1);

function landAndSeaOf({ cell, sea }: CellTask): Drawable[] {
  const corners = cornersOf(widened(tileBbox(cell), 100));
  return [
    { layer: "land", properties: {}, geometry: geometryOf(AREA, [[...corners, corners[0]]]) },
    ...sea.map((geometry): Drawable => ({ layer: "water", properties: {}, geometry })),
  ];
}

function requireElevation({ cell, dem }: CellTask, trails: Trail[], elevation: ElevationFolder): void {
  const bbox = tileBbox(cell);
  const isBare = (place: LatLon): boolean => bboxHolds(bbox, place) && !elevation.covers(place);
  if (!cornersOf(bbox).some(isBare)) return;
  const trail = trails.find(({ nodes }) => isBare(nodes[0]) && isBare(nodes[nodes.length - 1]));
  if (trail) throw new BuildError(`${dem} lacks the elevation of the trails in ${squareName(trail.nodes[0])}.hgt.`);
}

async function inputsOf({ slices, dem }: CellTask): Promise<[Extract, ElevationFolder]> {
  const extract = unionOf(await Promise.all(slices.map((path) => readFile(path))));
  return [extract, await elevationFolders(dem, () => ElevationFolder.open(dem))];
}

/** One half of a cell. The two are built side by side, so that even a small country fills the cores. */
export async function mapOf(task: CellTask): Promise<Pick<SheetContent, "tiles" | "places">> {
  const [extract, elevation] = await inputsOf(task);
  const features = featuresOf(extract);
  for (const { properties, place } of features.filter((feature) => feature.properties.class === "peak")) {
    if (place) properties.ele ??= await elevation.heightAt(place);
  }
  return {
    tiles: cutTiles(task.cell, [...landAndSeaOf(task), ...features]),
    places: encodePlaces(placesOf(task.cell, features), deflateRawSync),
  };
}

/** The other half. */
export async function groundOf(task: CellTask): Promise<Ground> {
  const { cell } = task;
  const [extract, elevation] = await inputsOf(task);
  const { lattice, metres } = await elevation.window(tileBbox(cell));
  const heights = encodeHeights(lattice, metres, deflateRawSync);
  const grid = new HeightGrid(heights);
  const trails = trailsOf(extract);
  requireElevation(task, trails, elevation);
  const { protectedAreas } = placesOf(cell, protectedFeaturesOf(extract));
  return {
    heights,
    graph: buildGraph(cell, trails, surroundingsOf(grid, protectedAreas)),
    shadePixels: bakeHillshade(grid, cell),
  };
}
