import type { MapFile, Sheets } from "../contract/catalogue";
import { ancestorOf, distinctTiles, type Tile } from "../geo/tiles";

export const CELL_ZOOM = 10;
export const OVERVIEW_ZOOM = 6;
export const WORLD: Tile = { z: 0, x: 0, y: 0 };

/** The vector zooms that a sheet of each zoom stores. Those between and beyond are drawn from the one above. */
export const VECTOR_ZOOMS: Record<number, number[]> = {
  0: [0, 2, 4],
  [OVERVIEW_ZOOM]: [6, 8],
  [CELL_ZOOM]: [10, 12, 14],
};
export const SHADE_ZOOMS: Record<number, number[]> = { 0: [], [OVERVIEW_ZOOM]: [6, 8], [CELL_ZOOM]: [10] };

export const SHADE_PIXELS = 640;

/** The cell or overview that carries a tile. */
export function sheetOf(tile: Tile): Tile {
  return ancestorOf(tile, tile.z >= CELL_ZOOM ? CELL_ZOOM : tile.z >= OVERVIEW_ZOOM ? OVERVIEW_ZOOM : 0);
}

export function storedTileFor(tile: Tile, stored: Record<number, number[]>): Tile | null {
  const z = stored[sheetOf(tile).z].filter((zoom) => zoom <= tile.z).pop();
  return z === undefined ? null : ancestorOf(tile, z);
}

export function withOverviews(cells: Tile[]): Tile[] {
  return [WORLD, ...distinctTiles(cells.map((cell) => ancestorOf(cell, OVERVIEW_ZOOM))), ...cells];
}

/** The catalogue that lists a sheet, from the root of the maps. */
export function cataloguePath(sheet: Tile): string {
  const { z, x, y } = ancestorOf(sheet, Math.min(sheet.z, OVERVIEW_ZOOM));
  return `catalogue/${z}-${x}-${y}.json`;
}

export function mapFilePath({ hash }: MapFile): string {
  return `files/${hash.slice(0, 2)}/${hash}`;
}

/** Each file once, though cells of open sea share theirs. */
export function filesOf(sheets: Sheets): MapFile[] {
  const files = new Map<string, MapFile>();
  for (const sheet of Object.values(sheets)) for (const file of Object.values(sheet)) files.set(file.hash, file);
  return [...files.values()];
}

export function cellNumber({ x, y }: Tile): number {
  return (y << CELL_ZOOM) | x;
}

export function cellFromNumber(number: number): Tile {
  return { z: CELL_ZOOM, x: number & (2 ** CELL_ZOOM - 1), y: number >> CELL_ZOOM };
}
