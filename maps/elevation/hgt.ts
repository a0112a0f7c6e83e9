import { readFile } from "node:fs/promises";
import { extname } from "node:path";
import { gunzipSync } from "node:zlib";
import { NO_HEIGHT } from "@twotrack/core/cells/heights";
import type { Bbox } from "@twotrack/core/geo/bbox";
import type { LatLon } from "@twotrack/core/geo/point";
import { loadOnce } from "@twotrack/core/work/loadOnce";
import AdmZip from "adm-zip";
import { BuildError } from "../buildError";
import { joined } from "../sharedArrays";
import { squareFilesIn, squareName } from "./squareFiles";
import { fillVoids } from "./voids";
import { SAMPLES_PER_DEGREE, type Square } from "./window";

const DEEPEST_SEA_M = 11_000;
/** One and its eight neighbours. */
const SQUARES_KEPT = 9;

function unzipped(file: string, bytes: Buffer): Uint8Array {
  try {
    if (/\.gz$/i.test(file)) return gunzipSync(bytes);
    const entry = new AdmZip(bytes).getEntries().find(({ name }) => /^[^.].*\.hgt$/i.test(name));
    return entry?.getData() ?? new Uint8Array();
  } catch (cause) {
    throw new BuildError(`${file} is cut short, or is not a ${extname(file).slice(1)} file.`, { cause });
  }
}

/** Sources have their spikes, but other data of the right size, or the other byte order, is mostly out of range. */
function looksLikeHeights(metres: Int16Array, size: number): boolean {
  const diagonal = Array.from({ length: size }, (_, i) => metres[i * size + i]);
  return diagonal.filter((value) => value !== NO_HEIGHT && Math.abs(value) > DEEPEST_SEA_M).length < size / 4;
}

async function readSquare(file: string, corner: LatLon): Promise<Square> {
  const stored = await readFile(file);
  const bytes = /\.(zip|gz)$/i.test(file) ? unzipped(file, stored) : stored;
  const perDegree = SAMPLES_PER_DEGREE.find((count) => bytes.length === 2 * (count + 1) ** 2);
  if (!perDegree) throw new BuildError(`${file} is cut short, or holds no 1 or 3 arc-second .hgt heights.`);
  const { buffer } = joined(Uint8Array, [bytes]);
  Buffer.from(buffer).swap16();
  const metres = new Int16Array(buffer);
  if (!looksLikeHeights(metres, perDegree + 1)) throw new BuildError(`${file} holds no big-endian heights in metres.`);
  fillVoids(metres, perDegree + 1);
  return { ...corner, perDegree, metres };
}

/** A folder of `.hgt`, `.hgt.zip` and `.hgt.gz` files. All threads share what it unpacks. */
export class ElevationFolder {
  private readonly squares = loadOnce<Square>(SQUARES_KEPT);

  private constructor(private readonly files: Map<string, string>) {}

  static async open(folder: string): Promise<ElevationFolder> {
    return new ElevationFolder(await squareFilesIn(folder));
  }

  async squaresIn([north, south, east, west]: Bbox): Promise<Square[]> {
    const squares: Square[] = [];
    for (let lat = Math.floor(south); lat <= north; lat++) {
      for (let lon = Math.floor(west); lon <= east; lon++) {
        const file = this.files.get(squareName({ lat, lon }));
        if (file) squares.push(await this.squares(file, () => readSquare(file, { lat, lon })));
      }
    }
    return squares;
  }
}
