import { execFile } from "node:child_process";
import { join } from "node:path";
import { promisify } from "node:util";
import { type Bbox, bboxOf } from "@twotrack/core/geo/bbox";
import { placeInTile, type Tile, tilesIn } from "@twotrack/core/geo/tiles";
import { BuildError } from "../buildError";
import { writeWhole } from "../files";
import type { Header } from "../osm/extract";

/** A file that is read whole. Without a tile it is the entire extract. */
export interface Block {
  file: string;
  tile?: Tile;
  header?: Header;
}

interface FileInfo {
  header: { boxes: number[][]; option: { osmosis_replication_timestamp?: string } };
  data: { bbox: number[] };
}

const BLOCK_ZOOM = 8;
/** A cell's width, which is as far as a label reaches. */
const MARGIN = 0.25;
/** Osmium keeps a set of ids for each block that it cuts in one pass, and each can take over a gigabyte. */
const BLOCKS_PER_PASS = 4;

async function osmium(file: string, ...args: string[]): Promise<string> {
  try {
    return (await promisify(execFile)("osmium", [...args, "--input-format", "pbf", "--", file])).stdout;
  } catch (cause) {
    const { code, stderr } = cause as { code?: string; stderr?: string };
    if (code === "ENOENT")
      throw new BuildError(`${file} is too large to read whole. Install osmium-tool, which splits it.`);
    throw new BuildError(`Osmium could not split ${file}: ${stderr?.trim()}`, { cause });
  }
}

function bboxFrom([west, south, east, north]: number[]): Bbox {
  return [north, south, east, west];
}

/** Splits an extract that is too large for memory. Blocks that `isDone` are not cut again. */
export async function* blocksOf(file: string, folder: string, isDone: (tile: Tile) => boolean): AsyncGenerator<Block> {
  const info = JSON.parse(await osmium(file, "fileinfo", "--extended", "--json", "--no-crc")) as FileInfo;
  const [box] = info.header.boxes;
  const header = {
    bbox: box ? bboxFrom(box) : null,
    dated: Date.parse(info.header.option.osmosis_replication_timestamp ?? "") || 0,
  };
  const tiles = [...tilesIn(header.bbox ?? bboxFrom(info.data.bbox), BLOCK_ZOOM)].filter((tile) => !isDone(tile));
  for (let first = 0; first < tiles.length; first += BLOCKS_PER_PASS) {
    const blocks = tiles
      .slice(first, first + BLOCKS_PER_PASS)
      .map((tile, i) => ({ tile, header, file: join(folder, `block-${i}.osm.pbf`) }));
    const extracts = blocks.map(({ tile, file: output }) => {
      const [top, bottom, right, left] = bboxOf([
        placeInTile(tile, -MARGIN, -MARGIN),
        placeInTile(tile, 1 + MARGIN, 1 + MARGIN),
      ]);
      return { output, bbox: { top, bottom, right, left } };
    });
    const config = join(folder, "blocks.json");
    await writeWhole(config, JSON.stringify({ extracts }));
    await osmium(
      file,
      "extract",
      "--config",
      config,
      "--strategy",
      "smart",
      "--option",
      "types=multipolygon,boundary",
      "--overwrite",
    );
    yield* blocks;
  }
}
