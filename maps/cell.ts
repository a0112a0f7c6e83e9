import { encodeHeights, HeightGrid } from "@twotrack/core/cells/heights";
import { encodePlaces } from "@twotrack/core/cells/places";
import { bboxHolds, cornersOf, widened } from "@twotrack/core/geo/bbox";
import { type Tile, tileBbox } from "@twotrack/core/geo/tiles";
import { loadOnce } from "@twotrack/core/work/loadOnce";
import type { Position } from "geojson";
import { TileType } from "pmtiles";
import { BuildError } from "./buildError";
import { ElevationFolder, squareName } from "./elevation/hgt";
import { bakeHillshade } from "./elevation/hillshade";
import { buildGraph } from "./graph/build";
import { surroundingsOf } from "./graph/surroundings";
import { type Drawable, featuresOf, positionOf } from "./osm/features";
import { type Trail, trailsOf } from "./osm/trails";
import { placesOf } from "./places";
import { unionOf } from "./sources/slice";
import type { SheetContent } from "./store";
import { archiveOf } from "./tiles/archive";
import { cutTiles } from "./tiles/cutter";

export interface CellTask {
  cell: Tile;
  slices: Uint8Array[];
  sea: Position[][][];
  dem: string;
}

/** An error loses its class on the way between threads, so a fault in the input travels as text. */
export type CellResult = { content: SheetContent } | { fault: string };

const elevationFolders = loadOnce<ElevationFolder>(1);

function groundOf({ cell, sea }: CellTask): Drawable[] {
  const corners = cornersOf(widened(tileBbox(cell), 100)).map(positionOf);
  const polygon = (layer: Drawable["layer"], coordinates: Position[][]): Drawable => ({
    layer,
    properties: {},
    geometry: { type: "Polygon", coordinates },
  });
  return [polygon("land", [[...corners, corners[0]]]), ...sea.map((rings) => polygon("water", rings))];
}

function requireElevation({ cell, dem }: CellTask, trails: Trail[], elevation: ElevationFolder): void {
  const bbox = tileBbox(cell);
  for (const { nodes } of trails) {
    if ([nodes[0], nodes[nodes.length - 1]].every((end) => bboxHolds(bbox, end) && !elevation.covers(end))) {
      throw new BuildError(`${dem} lacks the elevation of the trails in ${squareName(nodes[0])}.hgt.`);
    }
  }
}

async function contentOf(task: CellTask): Promise<SheetContent> {
  const { cell, slices, dem } = task;
  const elevation = await elevationFolders(dem, () => ElevationFolder.open(dem));
  const { lattice, metres } = await elevation.window(tileBbox(cell));
  const heights = encodeHeights(lattice, metres);
  const grid = new HeightGrid(heights);
  const shade = bakeHillshade(grid, cell);

  const extract = unionOf(slices);
  const trails = [...trailsOf(extract)];
  requireElevation(task, trails, elevation);
  const features = [...featuresOf(extract)];
  for (const { properties, bbox } of features) {
    if (properties.class === "peak") properties.ele ??= await elevation.heightAt({ lat: bbox[0], lon: bbox[2] });
  }
  const places = placesOf(cell, features);
  return {
    tiles: cutTiles(cell, [...groundOf(task), ...features]),
    heights,
    graph: buildGraph(cell, trails, surroundingsOf(grid, places.protectedAreas)),
    places: encodePlaces(places),
    shade: archiveOf(cell, [cell.z], TileType.Webp, [{ tile: cell, bytes: await shade }]),
  };
}

export async function buildCell(task: CellTask): Promise<CellResult> {
  try {
    return { content: await contentOf(task) };
  } catch (error) {
    if (error instanceof BuildError) return { fault: error.message };
    throw error;
  }
}
