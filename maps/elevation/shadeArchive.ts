import type { MapReader } from "@twotrack/core/cells/reader";
import { SHADE_PIXELS, SHADE_ZOOMS } from "@twotrack/core/cells/sheets";
import { ancestorOf, distinctTiles, type Tile, tileKey } from "@twotrack/core/geo/tiles";
import { TileType } from "pmtiles";
import sharp, { type OverlayOptions, type Sharp } from "sharp";
import { archiveOf, type TileData } from "../tiles/archive";
import { FLAT_GREY } from "./hillshade";

const SIZE = { width: SHADE_PIXELS, height: SHADE_PIXELS };

async function encoded(tile: Tile, picture: Sharp): Promise<TileData> {
  // The default effort takes over twice as long, to save a twentieth of the bytes.
  return { tile, bytes: await picture.webp({ quality: 76, effort: 2 }).toBuffer() };
}

export async function cellShade(cell: Tile, pixels: Uint8ClampedArray): Promise<Uint8Array> {
  const picture = sharp(pixels, { raw: { ...SIZE, channels: 1 } });
  return archiveOf(cell, SHADE_ZOOMS[cell.z], TileType.Webp, [await encoded(cell, picture)]);
}

async function pieceOf(reader: MapReader, tile: Tile, cell: Tile): Promise<OverlayOptions[]> {
  const shade = tileKey(ancestorOf(cell, tile.z)) === tileKey(tile) && (await reader.shade(cell));
  if (!shade) return [];
  const across = 2 ** (cell.z - tile.z);
  const size = SHADE_PIXELS / across;
  const { data, info } = await sharp(shade.image).resize(size).raw().toBuffer({ resolveWithObject: true });
  return [{ input: data, raw: info, left: (cell.x % across) * size, top: (cell.y % across) * size }];
}

async function mosaicOf(reader: MapReader, tile: Tile, cells: Tile[]): Promise<TileData> {
  const pieces = (await Promise.all(cells.map((cell) => pieceOf(reader, tile, cell)))).flat();
  const background = { r: FLAT_GREY, g: FLAT_GREY, b: FLAT_GREY };
  return encoded(tile, sharp({ create: { ...SIZE, channels: 3, background } }).composite(pieces));
}

/** Pieced together from the finished cells below it. */
export async function overviewShade(reader: MapReader, overview: Tile, cells: Tile[]): Promise<Uint8Array> {
  const zooms = SHADE_ZOOMS[overview.z];
  const tiles = distinctTiles(zooms.flatMap((zoom) => cells.map((cell) => ancestorOf(cell, zoom))));
  const mosaics = await Promise.all(tiles.map((tile) => mosaicOf(reader, tile, cells)));
  return archiveOf(overview, zooms, TileType.Webp, mosaics);
}
