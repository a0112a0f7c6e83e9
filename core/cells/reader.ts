import { gunzipSync } from "fflate";
import { Compression, type DecompressFunc, PMTiles, ResolvedValueCache } from "pmtiles";
import type { MapFile, Sheet, SheetPart } from "../contract/catalogue";
import { hasCode } from "../contract/error";
import type { Places } from "../contract/places";
import { type Tile, tileKey } from "../geo/tiles";
import { type LoadOnce, loadOnce } from "../work/loadOnce";
import { asDamage } from "./container";
import { TrailGraph } from "./graph";
import { HeightGrid } from "./heights";
import { decodePlaces } from "./places";
import { cellNumber, SHADE_ZOOMS, sheetOf, storedTileFor, VECTOR_ZOOMS } from "./sheets";
import { DecodedTile } from "./vectorTile";

/** Where map files come from: a folder on the server, or the phone's downloads with the server behind them. */
export interface MapSource {
  /** Null where no map can be had. */
  sheet(tile: Tile): Promise<Sheet | null>;
  /** The range lies within the file. */
  read(file: MapFile, offset: number, length: number): Promise<Uint8Array>;
}

/** A grey picture, mid-grey on the flat. The centres of its outer pixels lie on the edges of its tile. */
export interface Shade {
  tile: Tile;
  key: string;
  image: Uint8Array;
}

function ownBuffer(bytes: Uint8Array): ArrayBuffer {
  return (bytes.length === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes)).buffer as ArrayBuffer;
}

/** PMTiles' own choice is DecompressionStream, which phones lack. */
const decompress: DecompressFunc = async (buffer, compression) =>
  compression === Compression.Gzip ? ownBuffer(gunzipSync(new Uint8Array(buffer))) : buffer;

/** A map that the signal gave out on is a map that is not there, for now. */
function nullIfOutOfReach(error: unknown): null {
  if (hasCode(error, "common.unreachable", "map.replaced")) return null;
  throw asDamage(error);
}

/** The one way in to the cells, for the map, the router and every other user. Each answer is null without a map. */
export class MapReader {
  /** This cache, unlike the default, does not remember a read that failed for want of a signal. */
  private readonly directories = new ResolvedValueCache(200, true, decompress);
  private readonly vectorTiles = loadOnce<DecodedTile>(12);
  private readonly shades = loadOnce<Shade | null>(8);
  private readonly heightGrids = loadOnce<HeightGrid>(6);
  private readonly graphs = loadOnce<TrailGraph>(12);
  private readonly placeLists = loadOnce<Places>(32);

  constructor(private readonly source: MapSource) {}

  /** Changes whenever what is drawn on the tile does. */
  async dataVersion(tile: Tile): Promise<string | null> {
    const sheet = await this.source.sheet(sheetOf(tile));
    return sheet && [sheet.tiles, sheet.shade, sheet.heights].map((file) => file?.hash.slice(0, 12)).join();
  }

  /** The stored tile that covers this one. */
  async vectorTile(tile: Tile): Promise<DecodedTile | null> {
    const stored = storedTileFor(tile, VECTOR_ZOOMS);
    const file = (await this.source.sheet(sheetOf(tile)))?.tiles;
    if (!stored || !file) return null;
    return this.vectorTiles(file.hash + tileKey(stored), async () => {
      return new DecodedTile(stored, (await this.archived(file, stored)) ?? new Uint8Array());
    }).catch(nullIfOutOfReach);
  }

  async shade(tile: Tile): Promise<Shade | null> {
    const stored = storedTileFor(tile, SHADE_ZOOMS);
    const file = (await this.source.sheet(sheetOf(tile)))?.shade;
    if (!stored || !file) return null;
    const key = file.hash + tileKey(stored);
    return this.shades(key, async () => {
      const image = await this.archived(file, stored);
      return image && { tile: stored, key, image };
    }).catch(nullIfOutOfReach);
  }

  heights(cell: Tile): Promise<HeightGrid | null> {
    return this.whole(cell, "heights", this.heightGrids, (bytes) => new HeightGrid(bytes));
  }

  graph(cell: Tile): Promise<TrailGraph | null> {
    return this.whole(cell, "graph", this.graphs, (bytes) => new TrailGraph(cellNumber(cell), bytes));
  }

  places(cell: Tile): Promise<Places | null> {
    return this.whole(cell, "places", this.placeLists, decodePlaces);
  }

  private async whole<Value>(
    cell: Tile,
    part: SheetPart,
    cache: LoadOnce<Value>,
    decode: (bytes: Uint8Array) => Value,
  ): Promise<Value | null> {
    const file = (await this.source.sheet(cell))?.[part];
    if (!file) return null;
    return cache(file.hash + tileKey(cell), async () => decode(await this.source.read(file, 0, file.bytes))).catch(
      nullIfOutOfReach,
    );
  }

  private async archived(file: MapFile, { z, x, y }: Tile): Promise<Uint8Array | null> {
    const getBytes = async (offset: number, length: number): Promise<{ data: ArrayBuffer }> => ({
      data: ownBuffer(await this.source.read(file, offset, Math.min(length, file.bytes - offset))),
    });
    const archive = new PMTiles({ getKey: () => file.hash, getBytes }, this.directories, decompress);
    const found = await archive.getZxy(z, x, y);
    return found ? new Uint8Array(found.data) : null;
  }
}
