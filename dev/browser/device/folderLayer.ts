import { TILE_POINTS, tilesInView } from "@twotrack/core/geo/camera";
import { RADIANS } from "@twotrack/core/geo/point";
import { ancestorOf, descendantsOf, type Tile, tileKey, toWorld } from "@twotrack/core/geo/tiles";
import type { FlatMapProps } from "@twotrack/mobile/device/types/flatMap";
import Layer from "ol/layer/Layer";
import { toLonLat } from "ol/proj";
import QuickLRU from "quick-lru";
import type { Disk } from "../../standins/disk";

/** As on Android, a missing tile is made up from one at most this many levels above. */
const FALLBACK_LEVELS = 3;

/** Shows the folder of painted tiles. OpenLayers' own tile layer would blink whenever a late tile made it reload. */
export function folderLayer(disk: Disk, tiles: () => FlatMapProps["tiles"]): Layer {
  const canvas = document.createElement("canvas");
  const context = canvas.getContext("2d") as CanvasRenderingContext2D;
  const bitmaps = new QuickLRU<Uint8Array, ImageBitmap | null>({ maxSize: 80 });
  Object.assign(canvas.style, { position: "absolute", width: "100%", height: "100%" });

  // Handed a bare canvas, OpenLayers would draw the layers above into it.
  const frame = document.createElement("div");
  frame.append(canvas);

  function bitmapOf(tile: Tile): ImageBitmap | null | undefined {
    const bytes = disk.bytesOf(`${tiles().folderUri}/${tileKey(tile)}`);
    if (bytes && !bitmaps.has(bytes)) {
      bitmaps.set(bytes, null);
      // Making a blob takes milliseconds, and one frame may want dozens.
      setTimeout(async () => {
        bitmaps.set(bytes, await createImageBitmap(new Blob([new Uint8Array(bytes)])));
        layer.changed();
      });
    }
    return bytes && bitmaps.get(bytes);
  }

  function standInsFor(tile: Tile): Tile[] {
    const above = Array.from({ length: Math.min(FALLBACK_LEVELS, tile.z) }, (_, i) =>
      ancestorOf(tile, tile.z - 1 - i),
    ).find(bitmapOf);
    return above ? [above] : descendantsOf(tile, tile.z + 1);
  }

  const layer: Layer = new Layer({
    render({ size: [width, height], pixelRatio, viewState: { center, zoom, rotation } }) {
      const [lon, lat] = toLonLat(center);
      const middle = toWorld({ lat, lon });
      const worldPixels = TILE_POINTS * 2 ** zoom * pixelRatio;
      const wanted = tilesInView(
        { center: { lat, lon }, zoom, heading: -rotation / RADIANS },
        { width, height },
        Math.min(Math.round(zoom), tiles().maxZoom),
      );
      const missing = wanted.filter((tile) => !bitmapOf(tile));
      Object.assign(canvas, { width: width * pixelRatio, height: height * pixelRatio });
      canvas.dataset.missingTiles = String(missing.length);
      context.translate(Math.round(canvas.width / 2), Math.round(canvas.height / 2));
      context.rotate(rotation);
      // Turned tiles overlap by a pixel, or their smoothed edges would show as seams.
      const overlap = rotation ? 1 : 0;
      for (const tile of [...missing.flatMap(standInsFor), ...wanted]) {
        const bitmap = bitmapOf(tile);
        const edge = (index: number, from: number): number => Math.round((index / 2 ** tile.z - from) * worldPixels);
        const [left, top] = [edge(tile.x, middle.x), edge(tile.y, middle.y)];
        if (bitmap)
          context.drawImage(
            bitmap,
            left,
            top,
            edge(tile.x + 1, middle.x) - left + overlap,
            edge(tile.y + 1, middle.y) - top + overlap,
          );
      }
      return frame;
    },
  });
  return layer;
}
