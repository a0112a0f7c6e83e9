import { gzipSync } from "node:zlib";
import { type Tile, tileBbox } from "@twotrack/core/geo/tiles";
import { getOrMake } from "@twotrack/core/work/collections";
import { PbfWriter } from "pbf";
import { Compression, TileType, zxyToTileId } from "pmtiles";

export interface TileData {
  tile: Tile;
  bytes: Uint8Array;
}

const HEADER_BYTES = 127;

/**
 * A PMTiles version 3 archive of one sheet, whose few hundred tiles fit the root directory. The published writer pads
 * every archive to 98 kB, which is more than most cells' shade.
 */
export function archiveOf(sheet: Tile, zooms: number[], type: TileType, tiles: TileData[]): Uint8Array {
  const offsets = new Map<string, number>();
  const contents: Buffer[] = [];
  let contentBytes = 0;
  const entries = tiles
    .map(({ tile: { z, x, y }, bytes }) => ({ id: zxyToTileId(z, x, y), bytes }))
    .sort((a, b) => a.id - b.id)
    .map(({ id, bytes }) => {
      const content = type === TileType.Mvt ? gzipSync(bytes) : Buffer.from(bytes);
      const offset = getOrMake(offsets, content.toString("latin1"), () => {
        contents.push(content);
        contentBytes += content.length;
        return contentBytes - content.length;
      });
      return { id, offset, length: content.length };
    });

  const directory = new PbfWriter();
  const idSteps = entries.map(({ id }, i) => id - (entries[i - 1]?.id ?? 0));
  const runLengths = entries.map(() => 1);
  const columns = [
    [entries.length],
    idSteps,
    runLengths,
    entries.map(({ length }) => length),
    entries.map(({ offset }) => offset + 1),
  ];
  for (const value of columns.flat()) directory.writeVarint(value);
  const root = directory.finish();
  const metadata = Buffer.from("{}");

  const header = Buffer.alloc(HEADER_BYTES);
  header.write("PMTiles\x03");
  const metadataAt = HEADER_BYTES + root.length;
  const contentAt = metadataAt + metadata.length;
  const extents = [HEADER_BYTES, root.length, metadataAt, metadata.length, contentAt, 0, contentAt, contentBytes];
  [...extents, entries.length, entries.length, contents.length].forEach((value, i) =>
    header.writeBigUInt64LE(BigInt(value), 8 + 8 * i),
  );
  const clustered = 1;
  header.set(
    [
      clustered,
      Compression.None,
      type === TileType.Mvt ? Compression.Gzip : Compression.None,
      type,
      zooms[0],
      Math.max(...zooms),
    ],
    96,
  );
  const [north, south, east, west] = tileBbox(sheet).map((degrees) => Math.round(degrees * 1e7));
  [west, south, east, north].forEach((value, i) => header.writeInt32LE(value, 102 + 4 * i));
  header[118] = sheet.z;
  [west + east, south + north].forEach((sum, i) => header.writeInt32LE(Math.round(sum / 2), 119 + 4 * i));
  return Buffer.concat([header, root, metadata, ...contents]);
}
