import { encodeHeights, HeightGrid } from "@twotrack/core/cells/heights";
import { encodePlaces } from "@twotrack/core/cells/places";
import { cornersOf, widened } from "@twotrack/core/geo/bbox";
import { type Tile, tileBbox } from "@twotrack/core/geo/tiles";
import { TileType } from "pmtiles";
import type { HeightWindow } from "./elevation/hgt";
import { bakeHillshade } from "./elevation/hillshade";
import { buildGraph } from "./graph/build";
import { surroundingsOf } from "./graph/surroundings";
import { type Drawable, type MapFeature, positionOf } from "./osm/features";
import type { Trail } from "./osm/trails";
import { placesOf } from "./places";
import type { SheetContent } from "./store";
import { archiveOf } from "./tiles/archive";
import { cutTiles } from "./tiles/cutter";

export interface CellSource {
  cell: Tile;
  features: MapFeature[];
  trails: Trail[];
  elevation: HeightWindow;
}

function landOf(cell: Tile): Drawable {
  const corners = cornersOf(widened(tileBbox(cell), 100)).map(positionOf);
  return { layer: "land", properties: {}, geometry: { type: "Polygon", coordinates: [[...corners, corners[0]]] } };
}

export async function buildCell({ cell, features, trails, elevation }: CellSource): Promise<SheetContent> {
  const heights = encodeHeights(elevation.lattice, elevation.metres);
  const grid = new HeightGrid(heights);
  const shade = bakeHillshade(grid, cell);
  const places = placesOf(cell, features);
  return {
    tiles: cutTiles(cell, [landOf(cell), ...features]),
    heights,
    graph: buildGraph(cell, trails, surroundingsOf(grid, places.protectedAreas)),
    places: encodePlaces(places),
    shade: archiveOf(cell, [cell.z], TileType.Webp, [{ tile: cell, bytes: await shade }]),
  };
}
