import { readFile } from "node:fs/promises";
import { encodeHeights, HeightGrid } from "@twotrack/core/cells/heights";
import { encodePlaces } from "@twotrack/core/cells/places";
import type { Places } from "@twotrack/core/contract/places";
import { bboxHolds, cornersOf, widened } from "@twotrack/core/geo/bbox";
import { type Tile, tileBbox } from "@twotrack/core/geo/tiles";
import { loadOnce } from "@twotrack/core/work/loadOnce";
import { BuildError } from "./buildError";
import { ElevationFolder, squareName } from "./elevation/hgt";
import { bakeHillshade } from "./elevation/hillshade";
import { buildGraph } from "./graph/build";
import { surroundingsOf } from "./graph/surroundings";
import type { Extract } from "./osm/extract";
import { type Drawable, featuresOf } from "./osm/features";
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
type CellContent = Omit<SheetContent, "shade"> & { shadePixels: Uint8ClampedArray };

const elevationFolders = loadOnce<ElevationFolder>(1);

function groundOf({ cell, sea }: CellTask): Drawable[] {
  const corners = cornersOf(widened(tileBbox(cell), 100));
  return [
    { layer: "land", properties: {}, geometry: geometryOf(AREA, [[...corners, corners[0]]]) },
    ...sea.map((geometry): Drawable => ({ layer: "water", properties: {}, geometry })),
  ];
}

function requireElevation({ cell, dem }: CellTask, trails: Trail[], elevation: ElevationFolder): void {
  const bbox = tileBbox(cell);
  for (const { nodes } of trails) {
    if ([nodes[0], nodes[nodes.length - 1]].every((end) => bboxHolds(bbox, end) && !elevation.covers(end))) {
      throw new BuildError(`${dem} lacks the elevation of the trails in ${squareName(nodes[0])}.hgt.`);
    }
  }
}

async function mapOf(task: CellTask, extract: Extract, elevation: ElevationFolder): Promise<[Uint8Array, Places]> {
  const features = featuresOf(extract);
  for (const { properties, place } of features) {
    if (place && properties.class === "peak") properties.ele ??= await elevation.heightAt(place);
  }
  return [cutTiles(task.cell, [...groundOf(task), ...features]), placesOf(task.cell, features)];
}

export async function buildCell(task: CellTask): Promise<CellContent> {
  const { cell, slices, dem } = task;
  const elevation = await elevationFolders(dem, () => ElevationFolder.open(dem));
  const { lattice, metres } = await elevation.window(tileBbox(cell));
  const heights = encodeHeights(lattice, metres);
  const grid = new HeightGrid(heights);

  const extract = unionOf(await Promise.all(slices.map((path) => readFile(path))));
  const [tiles, places] = await mapOf(task, extract, elevation);
  const trails = [...trailsOf(extract)];
  requireElevation(task, trails, elevation);
  return {
    tiles,
    heights,
    graph: buildGraph(cell, trails, surroundingsOf(grid, places.protectedAreas)),
    places: encodePlaces(places),
    shadePixels: bakeHillshade(grid, cell),
  };
}
