import { tilesInView } from "@twotrack/core/geo/camera";
import { ancestorOf, descendantsOf, distinctTiles, type Tile, tileBbox, tileKey } from "@twotrack/core/geo/tiles";
import type { FlatMapProps } from "@twotrack/mobile/device/types/flatMap";
import type { Disk } from "../../../standins/disk";
import type { MapView } from "./drawing";
import type { Item } from "./mapCanvas";

/** As on Android, a missing tile is made up from one at most this many levels above. */
const FALLBACK_LEVELS = 3;

/** What the folder of painted tiles has for a view, and how many it lacks. */
export function folderTiles(
  disk: Disk,
  { folderUri, maxZoom }: FlatMapProps["tiles"],
  { camera, size }: MapView,
): { items: Item[]; missing: number } {
  const fileOf = (tile: Tile): Uint8Array | undefined => disk.bytesOf(`${folderUri}/${tileKey(tile)}`);

  function standInsFor(tile: Tile): Tile[] {
    const levels = Math.min(FALLBACK_LEVELS, tile.z);
    const above = Array.from({ length: levels }, (_, i) => ancestorOf(tile, tile.z - 1 - i)).find(fileOf);
    return above ? [above] : descendantsOf(tile, tile.z + 1);
  }

  const wanted = tilesInView(camera, size, Math.min(Math.round(camera.zoom), maxZoom));
  const missing = wanted.filter((tile) => !fileOf(tile));
  const standIns = distinctTiles(missing.flatMap(standInsFor)).sort((a, b) => a.z - b.z);
  const items = [...standIns, ...wanted].flatMap((tile) => {
    const subject = fileOf(tile);
    return subject ? [{ subject, manner: { bbox: tileBbox(tile), opacity: 1 } }] : [];
  });
  return { items, missing: missing.length };
}
