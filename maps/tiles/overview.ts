import type { MapReader } from "@twotrack/core/cells/reader";
import { SHADE_PIXELS, SHADE_ZOOMS, VECTOR_ZOOMS } from "@twotrack/core/cells/sheets";
import { bboxHolds } from "@twotrack/core/geo/bbox";
import { ancestorOf, distinctTiles, type Tile, tileBbox, tileKey } from "@twotrack/core/geo/tiles";
import type { Geometry } from "geojson";
import { TileType } from "pmtiles";
import sharp, { type OverlayOptions } from "sharp";
import { encodeShade, FLAT_GREY } from "../elevation/hillshade";
import { firstZoomOf, type LayerName } from "../osm/classify";
import type { Drawable } from "../osm/features";
import type { SheetContent } from "../store";
import { archiveOf, type TileData } from "./archive";
import { cutTiles } from "./cutter";

/** A tile also carries its neighbours' labels, which must not be gathered twice. */
function ownPart(geometry: Geometry, tile: Tile): Geometry {
  if (geometry.type !== "Point" && geometry.type !== "MultiPoint") return geometry;
  const points = geometry.type === "Point" ? [geometry.coordinates] : geometry.coordinates;
  return { type: "MultiPoint", coordinates: points.filter(([lon, lat]) => bboxHolds(tileBbox(tile), { lat, lon })) };
}

async function drawablesOf(reader: MapReader, tile: Tile, deepestZoom: number): Promise<Drawable[]> {
  const drawables: Drawable[] = [];
  for (const [name, layer] of Object.entries((await reader.vectorTile(tile))?.source.layers ?? {})) {
    for (let index = 0; index < layer.length; index++) {
      const feature = layer.feature(index);
      const kind = { layer: name as LayerName, properties: feature.properties };
      if (firstZoomOf(kind) > deepestZoom) continue;
      drawables.push({ ...kind, geometry: ownPart(feature.toGeoJSON(tile.x, tile.y, tile.z).geometry, tile) });
    }
  }
  return drawables;
}

async function shadeMosaic(reader: MapReader, tile: Tile, cells: Tile[]): Promise<TileData> {
  const pieces: OverlayOptions[] = [];
  for (const cell of cells) {
    const shade = tileKey(ancestorOf(cell, tile.z)) === tileKey(tile) && (await reader.shade(cell));
    if (!shade) continue;
    const across = 2 ** (cell.z - tile.z);
    const size = SHADE_PIXELS / across;
    pieces.push({
      input: await sharp(shade.image).resize(size).png().toBuffer(),
      left: (cell.x % across) * size,
      top: (cell.y % across) * size,
    });
  }
  const background = { r: FLAT_GREY, g: FLAT_GREY, b: FLAT_GREY };
  const flat = sharp({ create: { width: SHADE_PIXELS, height: SHADE_PIXELS, channels: 3, background } });
  return { tile, bytes: await encodeShade(flat.composite(pieces)) };
}

/** Made from the finished sheets below it, so it shows every extract that was ever built there. */
export async function buildOverview(reader: MapReader, overview: Tile, below: Tile[]): Promise<SheetContent> {
  const drawables: Drawable[][] = [];
  for (const sheet of below) drawables.push(await drawablesOf(reader, sheet, Math.max(...VECTOR_ZOOMS[overview.z])));
  const zooms = SHADE_ZOOMS[overview.z];
  const shades: TileData[] = [];
  for (const tile of distinctTiles(zooms.flatMap((zoom) => below.map((cell) => ancestorOf(cell, zoom))))) {
    shades.push(await shadeMosaic(reader, tile, below));
  }
  const tiles = cutTiles(overview, drawables.flat());
  return shades.length > 0 ? { tiles, shade: archiveOf(overview, zooms, TileType.Webp, shades) } : { tiles };
}
