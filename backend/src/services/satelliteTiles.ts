import { imageTypeOf } from "@twotrack/core/cartography/imageType";
import { type Tile, tileKey } from "@twotrack/core/geo/tiles";
import { loadOnce } from "@twotrack/core/work/loadOnce";
import axios from "axios";
import type { SatelliteSettings } from "../config/satellite";

const MAX_TILE_BYTES = 1_000_000;
const TIMEOUT_MS = 7000;
export const SATELLITE_FRESH_S = 24 * 3600;

export interface SatelliteTile {
  type: string;
  bytes: Buffer;
}

async function fetchTile(template: string, tile: Tile): Promise<SatelliteTile | null> {
  const url = template.replace(/\{([zxy])\}/g, (_, axis: keyof Tile) => String(tile[axis]));
  const { status, data: bytes } = await axios.get<Buffer>(url, {
    responseType: "arraybuffer",
    maxContentLength: MAX_TILE_BYTES,
    signal: AbortSignal.timeout(TIMEOUT_MS),
    validateStatus: null,
  });
  if (status === 404 || status === 204) return null;
  const type = status === 200 && imageTypeOf(bytes);
  if (!type) throw new Error(`status ${status} and no picture`);
  return { type, bytes };
}

/** The source's tiles through a cache in memory. A tile is null where the source has none. */
export function satelliteTiles({ url, cacheTiles }: SatelliteSettings): (tile: Tile) => Promise<SatelliteTile | null> {
  // The cache holds up to twice the size that it is given.
  const cached = loadOnce<SatelliteTile | null>(Math.floor(cacheTiles / 2));
  return (tile) => {
    const day = Math.floor(Date.now() / 1000 / SATELLITE_FRESH_S);
    return cached(`${tileKey(tile)}@${day}`, () => fetchTile(url, tile));
  };
}
