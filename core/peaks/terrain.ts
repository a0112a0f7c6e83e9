import type { HeightGrid, Lattice } from "../cells/heights";
import type { MapReader } from "../cells/reader";
import { CELL_ZOOM } from "../cells/sheets";
import { AppError } from "../contract/error";
import type { Peak } from "../contract/places";
import { bboxAround } from "../geo/bbox";
import { clamp, distanceM, type LatLon } from "../geo/point";
import { type Tile, tileAt, tileBbox, tilesIn, type Xy } from "../geo/tiles";
import type { Pace } from "../work/pace";

export const SIGHT_M = 50_000;
/** One terrain serves every viewpoint this near to its centre. */
export const ROAM_M = 2000;
const EDGE_M = 500;

/** The heights of many cells on one lattice. Ground that has no map lies at sea level. */
export interface Terrain {
  center: LatLon;
  lattice: Lattice;
  metres: Int16Array;
  peaks: Peak[];
  /** How far it is to the nearest cell that has no map. */
  mappedM: number;
}

export function onLattice({ perDegree, west, north }: Lattice, { lat, lon }: LatLon): Xy {
  return { x: lon * perDegree - west, y: north - lat * perDegree };
}

export function flatTerrain(center: LatLon, perDegree: number): Terrain {
  const [north, south, east, west] = bboxAround(center, SIGHT_M + ROAM_M + EDGE_M).map((degrees) =>
    Math.round(degrees * perDegree),
  );
  const lattice = { perDegree, west, north, width: east - west + 1, height: north - south + 1 };
  return { center, lattice, metres: new Int16Array(lattice.width * lattice.height), peaks: [], mappedM: SIGHT_M };
}

function distanceToCell(from: LatLon, cell: Tile): number {
  const [north, south, east, west] = tileBbox(cell);
  return distanceM(from, { lat: clamp(from.lat, south, north), lon: clamp(from.lon, west, east) });
}

async function copyCell({ lattice, metres }: Terrain, grid: HeightGrid, pace: Pace): Promise<void> {
  const source = grid.lattice;
  // Cells from different builds may differ in resolution.
  const ratio = source.perDegree / lattice.perDegree;
  const left = Math.max(Math.ceil(source.west / ratio) - lattice.west, 0);
  const right = Math.min(Math.floor((source.west + source.width - 1) / ratio) - lattice.west, lattice.width - 1);
  const top = Math.max(lattice.north - Math.floor(source.north / ratio), 0);
  const bottom = Math.min(lattice.north - Math.ceil((source.north - source.height + 1) / ratio), lattice.height - 1);
  const columnOf = (x: number): number => Math.round((lattice.west + x) * ratio) - source.west;
  for (let y = top; y <= bottom && left <= right; y++) {
    const row = grid.row(source.north - Math.round((lattice.north - y) * ratio));
    if (ratio === 1) metres.set(row.subarray(columnOf(left), columnOf(right) + 1), y * lattice.width + left);
    else for (let x = left; x <= right; x++) metres[y * lattice.width + x] = row[columnOf(x)];
    if (y % 4 === 0) await pace();
  }
}

export async function loadTerrain(
  reader: Pick<MapReader, "heights" | "places">,
  center: LatLon,
  pace: Pace,
  onProgress?: (share: number) => void,
): Promise<Terrain> {
  const underfoot = await reader.heights(tileAt(center, CELL_ZOOM));
  if (!underfoot) throw new AppError("peaks.noMap");
  const terrain = flatTerrain(center, underfoot.lattice.perDegree);
  const reachM = SIGHT_M + ROAM_M;
  const cells = [...tilesIn(bboxAround(center, reachM), CELL_ZOOM)].filter(
    (cell) => distanceToCell(center, cell) < reachM,
  );
  for (const [index, cell] of cells.entries()) {
    const [grid, places] = await Promise.all([reader.heights(cell), reader.places(cell)]);
    await pace();
    if (grid) await copyCell(terrain, grid, pace);
    else terrain.mappedM = Math.min(terrain.mappedM, distanceToCell(center, cell));
    terrain.peaks.push(...(places?.peaks ?? []));
    onProgress?.((index + 1) / cells.length);
  }
  return terrain;
}
