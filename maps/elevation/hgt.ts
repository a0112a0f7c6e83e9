import { readFile } from "node:fs/promises";
import { extname } from "node:path";
import { gunzipSync } from "node:zlib";
import { type Lattice, NO_HEIGHT } from "@twotrack/core/cells/heights";
import type { Bbox } from "@twotrack/core/geo/bbox";
import type { LatLon } from "@twotrack/core/geo/point";
import { loadOnce } from "@twotrack/core/work/loadOnce";
import AdmZip from "adm-zip";
import { BuildError } from "../buildError";
import { squareFilesIn, squareName } from "./squareFiles";
import { fillVoids } from "./voids";

export interface HeightWindow {
  lattice: Lattice;
  metres: Int16Array;
}

/** One degree square, with both its edges: `perDegree + 1` samples each way, from the north-west. */
interface Square extends LatLon {
  perDegree: number;
  metres: Int16Array;
}

const SAMPLES_PER_DEGREE = [1200, 3600];
/** Enough for smooth heights and shade right up to a cell's edge. */
const MARGIN_SAMPLES = 6;
const DEEPEST_SEA_M = 11_000;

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
  const bytes = new Uint8Array(/\.(zip|gz)$/i.test(file) ? unzipped(file, stored) : stored);
  const perDegree = SAMPLES_PER_DEGREE.find((count) => bytes.length === 2 * (count + 1) ** 2);
  if (!perDegree) throw new BuildError(`${file} is cut short, or holds no 1 or 3 arc-second .hgt heights.`);
  Buffer.from(bytes.buffer).swap16();
  const metres = new Int16Array(bytes.buffer);
  if (!looksLikeHeights(metres, perDegree + 1)) throw new BuildError(`${file} holds no big-endian heights in metres.`);
  fillVoids(metres, perDegree + 1);
  return { ...corner, perDegree, metres };
}

function copyInto({ lattice, metres }: HeightWindow, square: Square): void {
  const { perDegree, west, north, width, height } = lattice;
  const left = square.lon * perDegree - west;
  const top = north - (square.lat + 1) * perDegree;
  const [firstColumn, lastColumn] = [Math.max(left, 0), Math.min(left + perDegree, width - 1)];
  if (lastColumn < firstColumn) return;
  const coarser = perDegree / square.perDegree;
  const inRow = (row: number, x: number): number => {
    const start = row * (square.perDegree + 1);
    return square.metres[start + Math.floor(x)] * (1 - (x % 1)) + square.metres[start + Math.ceil(x)] * (x % 1);
  };
  for (let row = Math.max(top, 0); row <= Math.min(top + perDegree, height - 1); row++) {
    if (coarser === 1) {
      const start = (row - top) * (perDegree + 1) - left;
      metres.set(square.metres.subarray(start + firstColumn, start + lastColumn + 1), row * width + firstColumn);
      continue;
    }
    for (let column = firstColumn; column <= lastColumn; column++) {
      const x = (column - left) / coarser;
      const y = (row - top) / coarser;
      metres[row * width + column] = Math.round(
        inRow(Math.floor(y), x) * (1 - (y % 1)) + inRow(Math.ceil(y), x) * (y % 1),
      );
    }
  }
}

/** A folder of `.hgt`, `.hgt.zip` and `.hgt.gz` files. */
export class ElevationFolder {
  private readonly squares = loadOnce<Square>(3);

  private constructor(private readonly files: Map<string, string>) {}

  static async open(folder: string): Promise<ElevationFolder> {
    return new ElevationFolder(await squareFilesIn(folder));
  }

  covers(place: LatLon): boolean {
    return this.files.has(squareName(place));
  }

  /** At the finest resolution among its squares. Open sea has no file, and so no height. */
  async window([north, south, east, west]: Bbox): Promise<HeightWindow> {
    const reach = (MARGIN_SAMPLES + 1) / SAMPLES_PER_DEGREE[0];
    const squares: Square[] = [];
    for (let lat = Math.floor(south - reach); lat <= north + reach; lat++) {
      for (let lon = Math.floor(west - reach); lon <= east + reach; lon++) {
        const square = await this.squareAt({ lat, lon });
        if (square) squares.push(square);
      }
    }
    const perDegree = Math.max(SAMPLES_PER_DEGREE[0], ...squares.map((square) => square.perDegree));
    const left = Math.floor(west * perDegree) - MARGIN_SAMPLES;
    const top = Math.ceil(north * perDegree) + MARGIN_SAMPLES;
    const width = Math.ceil(east * perDegree) + MARGIN_SAMPLES - left + 1;
    const height = top - Math.floor(south * perDegree) + MARGIN_SAMPLES + 1;
    const heights = {
      lattice: { perDegree, west: left, north: top, width, height },
      metres: new Int16Array(width * height).fill(NO_HEIGHT),
    };
    for (const square of squares) copyInto(heights, square);
    return heights;
  }

  /** The nearest sample. */
  async heightAt(place: LatLon): Promise<number> {
    const square = await this.squareAt(place);
    if (!square) return 0;
    const { lat, lon, perDegree, metres } = square;
    return metres[
      Math.round((lat + 1 - place.lat) * perDegree) * (perDegree + 1) + Math.round((place.lon - lon) * perDegree)
    ];
  }

  private async squareAt({ lat, lon }: LatLon): Promise<Square | undefined> {
    const file = this.files.get(squareName({ lat, lon }));
    return file
      ? this.squares(file, () => readSquare(file, { lat: Math.floor(lat), lon: Math.floor(lon) }))
      : undefined;
  }
}
