import type { Bbox } from "./bbox";
import { clamp, type LatLon, RADIANS } from "./point";

export interface Tile {
  z: number;
  x: number;
  y: number;
}

export interface Xy {
  x: number;
  y: number;
}

const MERCATOR_LIMIT = 85.0511287;

/** Web Mercator: 0 to 1 from the west, and 0 to 1 from the north. */
export function toWorld({ lat, lon }: LatLon): Xy {
  const stretched = Math.asinh(Math.tan(clamp(lat, -MERCATOR_LIMIT, MERCATOR_LIMIT) * RADIANS));
  return { x: lon / 360 + 0.5, y: 0.5 - stretched / (2 * Math.PI) };
}

export function fromWorld({ x, y }: Xy): LatLon {
  return { lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS, lon: (x - 0.5) * 360 };
}

export function tileAt(point: LatLon, z: number): Tile {
  const { x, y } = toWorld(point);
  const across = 2 ** z;
  return { z, x: clamp(Math.floor(x * across), 0, across - 1), y: clamp(Math.floor(y * across), 0, across - 1) };
}

/** The place that lies the given shares of the tile's width to the right of and below its north-west corner. */
export function placeInTile({ z, x, y }: Tile, right: number, down: number): LatLon {
  return fromWorld({ x: (x + right) / 2 ** z, y: (y + down) / 2 ** z });
}

export function tileBbox(tile: Tile): Bbox {
  const northWest = placeInTile(tile, 0, 0);
  const southEast = placeInTile(tile, 1, 1);
  return [northWest.lat, southEast.lat, southEast.lon, northWest.lon];
}

export function* tilesIn([north, south, east, west]: Bbox, z: number): Generator<Tile> {
  const first = tileAt({ lat: north, lon: west }, z);
  const last = tileAt({ lat: south, lon: east }, z);
  for (let y = first.y; y <= last.y; y++) for (let x = first.x; x <= last.x; x++) yield { z, x, y };
}

export function ancestorOf(tile: Tile, z: number): Tile {
  return { z, x: tile.x >> (tile.z - z), y: tile.y >> (tile.z - z) };
}

export function descendantsOf(tile: Tile, z: number): Tile[] {
  const across = 2 ** (z - tile.z);
  return Array.from({ length: across * across }, (_, index) => ({
    z,
    x: tile.x * across + (index % across),
    y: tile.y * across + Math.floor(index / across),
  }));
}

export function tileKey({ z, x, y }: Tile): string {
  return `${z}/${x}/${y}`;
}

export function tileFromKey(key: string): Tile {
  const [z, x, y] = key.split("/").map(Number);
  return { z, x, y };
}

export function distinctTiles(tiles: Tile[]): Tile[] {
  return [...new Map(tiles.map((tile) => [tileKey(tile), tile])).values()];
}
