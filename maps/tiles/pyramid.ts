import type { Tile } from "@twotrack/core/geo/tiles";
import { clipped, type Piece, pieceOf, X, Y } from "./clip";
import { AREA, type Geometry, LINE, type Path } from "./geometry";
import { RANK, ranked, type RankedPath, STRIDE } from "./simplify";

/**
 * Cuts features into tiles by geojson-vt's method. That library takes and gives an array for each point, and draws
 * every zoom from 0 down, where a sheet stores three.
 */

export interface Precision {
  /** A tile's width, in the units that the other two count in. */
  extent: number;
  buffer: number;
  tolerance: number;
}

export type Pair = [x: number, y: number];

/** A point, a line or a ring in a tile's own units. An outline runs clockwise, and its holes follow it. */
export interface TilePath<Feature> {
  feature: Feature;
  points: Pair[];
}

export interface Cuttable {
  geometry: Geometry;
  firstZoom: number;
}

interface Origin<Feature> {
  feature: Feature;
  shape: Path[];
  /** Of the whole path, so that a sliver of something large is kept. */
  size: number;
}

/** A line's length, or the side of a square as large as a ring. */
function sizeOf(type: Geometry["type"], path: Path): number {
  if (type !== LINE && type !== AREA) return Infinity;
  let sum = 0;
  for (let at = 2; at < path.length; at += 2) {
    const runX = path[at] - path[at - 2];
    const runY = path[at + 1] - path[at - 1];
    sum += type === LINE ? Math.sqrt(runX * runX + runY * runY) : runX * (path[at - 1] - path[1] + runY / 2);
  }
  return type === LINE ? sum : Math.sqrt(Math.abs(sum));
}

function piecesOf<Feature extends Cuttable>(features: Feature[], tolerance: number): Piece<Origin<Feature>>[] {
  const pieces: Piece<Origin<Feature>>[] = [];
  features.forEach((feature) => {
    const { type, shapes } = feature.geometry;
    shapes.forEach((shape) =>
      shape.forEach((path) =>
        pieces.push(pieceOf({ feature, shape, size: sizeOf(type, path) }, type === AREA, ranked(path, tolerance))),
      ),
    );
  });
  return pieces;
}

function neededPoints(points: RankedPath, { z, x, y }: Tile, extent: number, tolerance: number): Pair[] {
  const across = 1 << z;
  const needed: Pair[] = [];
  for (let at = 0; at < points.length; at += STRIDE) {
    if (points[at + RANK] <= tolerance * tolerance) continue;
    needed.push([
      Math.round(extent * (points[at + X] * across - x)) | 0,
      Math.round(extent * (points[at + Y] * across - y)) | 0,
    ]);
  }
  return needed;
}

/** Positive for a ring that runs clockwise. */
function windingOf(ring: Pair[]): number {
  let sum = 0;
  for (let i = 1; i < ring.length; i++) sum += ring[i - 1][X] * ring[i][Y] - ring[i][X] * ring[i - 1][Y];
  return sum;
}

function pathsOn<Feature extends Cuttable>(
  tile: Tile,
  pieces: Piece<Origin<Feature>>[],
  precision: Precision,
): TilePath<Feature>[] {
  const tolerance = toleranceAt(tile.z, precision);
  const paths: TilePath<Feature>[] = [];
  let lastShape: Path[] | undefined;
  pieces.forEach(({ origin, isRing, points: all }) => {
    const { feature, shape, size } = origin;
    if (feature.firstZoom > tile.z || size < tolerance) return;
    const points = neededPoints(all, tile, precision.extent, tolerance);
    const isHole = shape === lastShape;
    if (isRing && windingOf(points) * (isHole ? -1 : 1) < 0) points.reverse();
    paths.push({ feature, points });
    lastShape = shape;
  });
  return paths;
}

function toleranceAt(zoom: number, { extent, tolerance }: Precision): number {
  return tolerance / (extent * 2 ** zoom);
}

/** Each tile of the given zooms under `top` that has anything on it. */
export function* pyramidOf<Feature extends Cuttable>(
  features: Feature[],
  top: Tile,
  zooms: number[],
  precision: Precision,
): Generator<[Tile, TilePath<Feature>[]]> {
  const deepest = Math.max(...zooms);
  const margin = precision.buffer / precision.extent;

  function* cut(
    pieces: Piece<Origin<Feature>>[],
    z: number,
    columns: number[],
    rows: number[],
  ): Generator<[Tile, TilePath<Feature>[]]> {
    for (const x of columns) {
      const inColumn = clipped(pieces, X, (x - margin) / 2 ** z, (x + 1 + margin) / 2 ** z);
      for (const y of rows) {
        const inTile = clipped(inColumn, Y, (y - margin) / 2 ** z, (y + 1 + margin) / 2 ** z);
        const paths = zooms.includes(z) ? pathsOn({ z, x, y }, inTile, precision) : [];
        if (paths.length > 0) yield [{ z, x, y }, paths];
        if (z < deepest && inTile.length > 0) yield* cut(inTile, z + 1, [2 * x, 2 * x + 1], [2 * y, 2 * y + 1]);
      }
    }
  }

  // A point can outrank the one whose choice revealed it, so ranking goes a zoom further than is drawn.
  yield* cut(piecesOf(features, toleranceAt(deepest + 1, precision)), top.z, [top.x], [top.y]);
}
