import { deflateSync, inflateSync } from "fflate";
import { PbfReader, PbfWriter } from "pbf";
import { clamp, type LatLon } from "../geo/point";
import { placeInTile, type Tile, tileBbox } from "../geo/tiles";
import type { Pace } from "../work/pace";
import { type ContainerFormat, type Deflate, packSections, unpackSections, viewAs } from "./container";

const FORMAT: ContainerFormat = { magic: "TTHT", version: 1 };
/** Rows are packed in bands, so that a close look at a cell unpacks little of it. */
const BAND_ROWS = 16;
export const NO_HEIGHT = -32768;

/** A window on the elevation source's own lattice. `west` and `north` count samples from 0°, 0°. */
export interface Lattice {
  perDegree: number;
  west: number;
  north: number;
  width: number;
  height: number;
}

/** Each sample is stored as its difference from the plane through its left, upper and upper-left neighbours. */
export function encodeHeights(
  { perDegree, west, north, width, height }: Lattice,
  metres: Int16Array,
  deflate: Deflate = deflateSync,
): Uint8Array {
  const bands: Uint8Array[] = [];
  for (let top = 0; top < height; top += BAND_ROWS) {
    const writer = new PbfWriter();
    for (let row = top; row < Math.min(top + BAND_ROWS, height); row++) {
      let previousRise = 0;
      for (let at = row * width; at < (row + 1) * width; at++) {
        const rise = metres[at] - (row > top ? metres[at - width] : 0);
        writer.writeSVarint(rise - previousRise);
        previousRise = rise;
      }
    }
    bands.push(deflate(writer.finish()));
  }
  return packSections(FORMAT, [Int32Array.of(perDegree, west, north, width, height), ...bands]);
}

/** Catmull-Rom weights of the four samples round a position that lies `share` past the second. */
function cubicWeights(share: number): [number, number, number, number] {
  const rest = 1 - share;
  const bend = (-share * rest) / 2;
  return [bend * rest, rest + bend * (3 * share - 2), share + bend * (3 * rest - 2), bend * share];
}

/** A row of samples, at positions that each have a first column and four weights. */
function stretch(row: Float32Array, columns: Int32Array, weights: Float32Array): Float32Array {
  const size = columns.length;
  const values = new Float32Array(size);
  for (let i = 0, w = 0; i < size; i++, w += 4) {
    const at = columns[i];
    values[i] =
      row[at] * weights[w] + row[at + 1] * weights[w + 1] + row[at + 2] * weights[w + 2] + row[at + 3] * weights[w + 3];
  }
  return values;
}

/** Writes the row that lies `share` past the second of four. */
function blendInto(grid: Float32Array, start: number, [rowA, rowB, rowC, rowD]: Float32Array[], share: number): void {
  const [a, b, c, d] = cubicWeights(share);
  for (let i = 0, size = rowA.length; i < size; i++)
    grid[start + i] = rowA[i] * a + rowB[i] * b + rowC[i] * c + rowD[i] * d;
}

/** A cell's heights in metres above sea level, and NaN where the source has none. */
export class HeightGrid {
  readonly lattice: Lattice;
  private readonly bands: Uint8Array[];
  private readonly rows: (Float32Array | undefined)[];

  constructor(
    file: Uint8Array,
    private readonly inflate: (band: Uint8Array) => Uint8Array = inflateSync,
  ) {
    const [header, ...bands] = unpackSections(FORMAT, file);
    const [perDegree, west, north, width, height] = viewAs(Int32Array, header);
    this.lattice = { perDegree, west, north, width, height };
    this.bands = bands;
    this.rows = new Array<Float32Array | undefined>(height).fill(undefined);
  }

  /** Row 0 is the northernmost. */
  row(index: number): Float32Array {
    return this.rows[index] ?? this.unpackBandOf(index);
  }

  /** With pauses, where the first look at a wide tile would unpack all its bands in one go. */
  async unpackUnder(tile: Tile, pace: Pace): Promise<void> {
    const { perDegree, north, height } = this.lattice;
    const [first, last] = tileBbox(tile).map((lat) => clamp(Math.floor(north - lat * perDegree), 0, height - 1));
    for (let top = first - (first % BAND_ROWS); top <= last; top += BAND_ROWS) {
      if (this.rows[top]) continue;
      this.unpackBandOf(top);
      await pace();
    }
  }

  heightAt({ lat, lon }: LatLon): number {
    const { perDegree, west, north, width, height } = this.lattice;
    const x = lon * perDegree - west;
    const y = north - lat * perDegree;
    if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) return NaN;
    const column = x | 0;
    const above = this.row(y | 0);
    const below = this.row((y | 0) + 1);
    const upper = above[column] + (above[column + 1] - above[column]) * (x - column);
    const lower = below[column] + (below[column + 1] - below[column]) * (x - column);
    return upper + (lower - upper) * (y - (y | 0));
  }

  /**
   * Smooth heights on a square grid over a tile of this cell, row by row. `steps` intervals span the tile, and
   * `margin` more lie outside each edge.
   */
  resample(tile: Tile, steps: number, margin: number): Float32Array {
    const { perDegree, west, north, width, height } = this.lattice;
    const size = steps + 1 + 2 * margin;
    const diagonal = Array.from({ length: size }, (_, i) =>
      placeInTile(tile, (i - margin) / steps, (i - margin) / steps),
    );
    const columns = new Int32Array(size);
    const weights = new Float32Array(size * 4);
    diagonal.forEach(({ lon }, i) => {
      const x = clamp(lon * perDegree - west, 1, width - 3);
      columns[i] = x - 1;
      weights.set(cubicWeights(x % 1), i * 4);
    });

    const stretchedRows: Float32Array[] = [];
    const stretched = (index: number): Float32Array =>
      (stretchedRows[index] ??= stretch(this.row(index), columns, weights));

    const grid = new Float32Array(size * size);
    diagonal.forEach(({ lat }, gridRow) => {
      const y = clamp(north - lat * perDegree, 1, height - 3);
      const rows = [-1, 0, 1, 2].map((step) => stretched((y | 0) + step));
      blendInto(grid, gridRow * size, rows, y % 1);
    });
    return grid;
  }

  private unpackBandOf(wanted: number): Float32Array {
    const { width, height } = this.lattice;
    const top = wanted - (wanted % BAND_ROWS);
    const bytes = this.inflate(this.bands[top / BAND_ROWS]);
    const reader = new PbfReader(bytes);
    const metres = new Int32Array(width);
    for (let index = top; index < Math.min(top + BAND_ROWS, height); index++) {
      const row = new Float32Array(width);
      for (let column = 0, rise = 0; column < width; column++) {
        // Nearly every difference fits one byte, and without a JIT a call for each would double the time.
        const byte = bytes[reader.pos];
        if (byte < 128) reader.pos++;
        rise += byte < 128 ? (byte >> 1) ^ (0 - (byte & 1)) : reader.readSVarint();
        const value = (metres[column] += rise);
        row[column] = value === NO_HEIGHT ? NaN : value;
      }
      this.rows[index] = row;
    }
    return this.row(wanted);
  }
}
