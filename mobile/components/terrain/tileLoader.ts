import { fromBase64 } from "@exodus/bytes/base64.js";
import { MapReader } from "@twotrack/core/cells/reader";
import { AppError } from "@twotrack/core/contract/error";
import { type Tile, tileFromKey } from "@twotrack/core/geo/tiles";
import type { AddProtocolAction } from "maplibre-gl";
import type { TerrainBridge } from "./bridge";
import { heightTile, photoTile, shadeTile } from "./rasterTiles";
import { cellTile, contourTile } from "./vectorTiles";

/** Makes the style's tiles from the app's map files. The page does that work itself, since only it has a JIT. */
export function tileLoader(bridge: () => TerrainBridge): AddProtocolAction {
  const reader = new MapReader({
    sheet: (tile) => bridge().sheet(tile),
    async read(file, offset, length) {
      const text = await bridge().read(file, offset, length);
      if (text === null) throw new AppError("common.unreachable");
      return fromBase64(text);
    },
  });
  const sources: Record<string, (tile: Tile) => Promise<ArrayBuffer | ImageData>> = {
    cells: (tile) => cellTile(reader, tile),
    contours: (tile) => contourTile(reader, tile, bridge().options.units),
    heights: (tile) => heightTile(reader, tile),
    shade: (tile) => shadeTile(reader, tile),
    async satellite(tile) {
      const photo = await bridge().photo(tile);
      return photoTile(photo && { tile: photo.tile, image: fromBase64(photo.image) }, tile);
    },
  };
  return async ({ url }) => {
    const [, , source, ...key] = url.split("/");
    const made = await sources[source](tileFromKey(key.join("/")));
    return { data: made instanceof ImageData ? await createImageBitmap(made) : made };
  };
}
