import { CELL_ZOOM } from "@twotrack/core/cells/sheets";
import type { PhotoCover } from "@twotrack/core/contract/offlineArea";
import type { SatelliteSource } from "@twotrack/core/contract/satellite";
import { ancestorOf, descendantsOf, distinctTiles, type Tile, tileFromKey, tileKey } from "@twotrack/core/geo/tiles";
import { sumOf } from "@twotrack/core/work/collections";
import type { BaseServices } from "../base";
import { paceOn } from "../base/pacing";
import { photoPath, type Satellite } from "./satellite";
import { ensureRoom } from "./shelf";

/** Pictures are stored in blocks of this zoom, about 7 km across. */
export const PHOTO_BLOCK_ZOOM = 12;
const DEEPEST_STORED_ZOOM = 15;
/** About 500 MB. */
const MAX_BLOCKS = 300;
const USUAL_PHOTO_BYTES = 20_000;
const AT_ONCE = 4;

/** Undefined for more blocks than one area may hold. */
export function photoCoverOf(blocks: Tile[], { maxZoom }: SatelliteSource): PhotoCover | undefined {
  return blocks.length > MAX_BLOCKS
    ? undefined
    : { blocks: blocks.map(tileKey), zoom: Math.min(maxZoom, DEEPEST_STORED_ZOOM) };
}

function tilesOf(cover: PhotoCover | undefined): Tile[] {
  const tiles = cover?.blocks.map(tileFromKey).flatMap((block) => {
    const zooms = Array.from({ length: Math.max(cover.zoom - CELL_ZOOM, 0) + 1 }, (_, up) => cover.zoom - up);
    return zooms.flatMap((z) => (z < block.z ? ancestorOf(block, z) : descendantsOf(block, z)));
  });
  return distinctTiles(tiles ?? []);
}

export function expectedPhotoBytes(cover: PhotoCover | undefined): number {
  return tilesOf(cover).length * USUAL_PHOTO_BYTES;
}

/** The downloaded satellite pictures, which areas share. An empty file stands for one that the source lacks. */
export class PhotoShelf {
  constructor(
    private readonly base: Pick<BaseServices, "device" | "records">,
    private readonly satellite: Satellite,
  ) {}

  /** Fetches what is missing. Reports how many of the expected bytes are done, and returns the true size. */
  async fetch(cover: PhotoCover | undefined, signal: AbortSignal, report: (bytes: number) => void): Promise<number> {
    const tiles = tilesOf(cover);
    const pace = paceOn(this.base.device.clock);
    let bytes = 0;
    for (let done = 0; done < tiles.length; done += AT_ONCE) {
      await pace();
      report(done * USUAL_PHOTO_BYTES);
      const sizes = tiles.slice(done, done + AT_ONCE).map((tile) => this.keep(tile, tiles.length - done, signal));
      // None may still be writing when a failure lets a deletion have its turn.
      await Promise.allSettled(sizes);
      bytes += sumOf(await Promise.all(sizes), (size) => size);
    }
    return bytes;
  }

  async remove(cover: PhotoCover | undefined, others: (PhotoCover | undefined)[]): Promise<void> {
    if (!cover) return;
    const { files, clock } = this.base.device;
    const pace = paceOn(clock);
    const used = new Set(others.flatMap(tilesOf).map(tileKey));
    for (const tile of tilesOf(cover)) {
      await pace();
      if (!used.has(tileKey(tile))) await files.remove(photoPath(tile));
    }
  }

  private async keep(tile: Tile, tilesLeft: number, signal: AbortSignal): Promise<number> {
    const { files } = this.base.device;
    const path = photoPath(tile);
    const size = await files.size(path);
    if (size !== null) return size;
    await ensureRoom(files, tilesLeft * USUAL_PHOTO_BYTES);
    const image = (await this.satellite.fetch(tile, { signal })) ?? new Uint8Array();
    await this.base.records.writing(() => files.write(`${path}.part`, image));
    await files.move(`${path}.part`, path);
    return image.length;
  }
}
