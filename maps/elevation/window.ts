import { type Lattice, NO_HEIGHT } from "@twotrack/core/cells/heights";
import { type Bbox, bboxesMeet } from "@twotrack/core/geo/bbox";
import type { LatLon } from "@twotrack/core/geo/point";

/** One degree square, with both its edges: `perDegree + 1` samples each way, from the north-west. */
export interface Square extends LatLon {
  perDegree: number;
  metres: Int16Array;
}

interface HeightWindow {
  lattice: Lattice;
  metres: Int16Array;
}

export const SAMPLES_PER_DEGREE = [1200, 3600];
/** Enough for smooth heights and shade right up to a cell's edge. */
const MARGIN_SAMPLES = 6;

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

/** At the finest resolution among its squares. Open sea has no square, and so no height. */
export function windowOn(around: Square[], [north, south, east, west]: Bbox): HeightWindow {
  const reach = (MARGIN_SAMPLES + 1) / SAMPLES_PER_DEGREE[0];
  const reached: Bbox = [north + reach, south - reach, east + reach, west - reach];
  const squares = around.filter(({ lat, lon }) => bboxesMeet(reached, [lat + 1, lat, lon + 1, lon]));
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

export function squareAt(squares: Square[], place: LatLon): Square | undefined {
  return squares.find(({ lat, lon }) => lat === Math.floor(place.lat) && lon === Math.floor(place.lon));
}

export function nearestSample(squares: Square[], place: LatLon): number {
  const square = squareAt(squares, place);
  if (!square) return 0;
  const { lat, lon, perDegree, metres } = square;
  return metres[
    Math.round((lat + 1 - place.lat) * perDegree) * (perDegree + 1) + Math.round((place.lon - lon) * perDegree)
  ];
}
