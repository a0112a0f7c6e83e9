import Point from "@mapbox/point-geometry";
import type { Tile } from "@twotrack/core/geo/tiles";
import { clipped, type Piece, pieceFrom } from "./clip";
import { AREA, type Geometry, LINE, type Path } from "./geometry";
import { pool, RANK, STRIDE, X, Y } from "./points";
import { addRanked } from "./simplify";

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

/** A point, a line or a ring in a tile's own units. An outline runs clockwise, and its holes follow it. */
export interface TilePath<Feature> {
  feature: Feature;
  points: Point[];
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

export interface Pyramid<Feature> {
  top: Tile;
  zooms: number[];
  precision: Precision;
  /** Is given each tile of those zooms under `top` that has anything on it. */
  take: (tile: Tile, paths: TilePath<Feature>[]) => void;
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
  for (const feature of features) {
    const { type, shapes } = feature.geometry;
    for (const shape of shapes) {
      for (const path of shape) {
        const start = pool.end;
        addRanked(path, tolerance);
        pieces.push(pieceFrom(start, { feature, shape, size: sizeOf(type, path) }, type === AREA));
      }
    }
  }
  return pieces;
}

function neededPoints({ start, end }: Piece<unknown>, { z, x, y }: Tile, extent: number, tolerance: number): Point[] {
  const { values } = pool;
  const across = 1 << z;
  const needed: Point[] = [];
  for (let at = start; at < end; at += STRIDE) {
    if (values[at + RANK] <= tolerance * tolerance) continue;
    const right = Math.round(extent * (values[at + X] * across - x));
    const down = Math.round(extent * (values[at + Y] * across - y));
    needed.push(new Point(right | 0, down | 0));
  }
  return needed;
}

/** Positive for a ring that runs clockwise. */
function windingOf(ring: Point[]): number {
  let sum = 0;
  for (let i = 1; i < ring.length; i++) sum += ring[i - 1].x * ring[i].y - ring[i].x * ring[i - 1].y;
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
  for (const piece of pieces) {
    const { feature, shape, size } = piece.origin;
    if (feature.firstZoom > tile.z || size < tolerance) continue;
    const points = neededPoints(piece, tile, precision.extent, tolerance);
    const isHole = shape === lastShape;
    if (piece.isRing && windingOf(points) * (isHole ? -1 : 1) < 0) points.reverse();
    paths.push({ feature, points });
    lastShape = shape;
  }
  return paths;
}

function toleranceAt(zoom: number, { extent, tolerance }: Precision): number {
  return tolerance / (extent * 2 ** zoom);
}

/** Cuts the square of tiles that starts at `first` and is so many `across`, and those below them. */
function cutSquare<Feature extends Cuttable>(
  pieces: Piece<Origin<Feature>>[],
  first: Tile,
  across: number,
  pyramid: Pyramid<Feature>,
): void {
  const { zooms, precision } = pyramid;
  const { z } = first;
  const margin = precision.buffer / precision.extent;
  const used = pool.end;
  for (let x = first.x; x < first.x + across; x++) {
    const inColumn = clipped(pieces, X, (x - margin) / 2 ** z, (x + 1 + margin) / 2 ** z);
    for (let y = first.y; y < first.y + across; y++) {
      const inTile = clipped(inColumn, Y, (y - margin) / 2 ** z, (y + 1 + margin) / 2 ** z);
      if (inTile.length === 0) continue;
      const paths = zooms.includes(z) ? pathsOn({ z, x, y }, inTile, precision) : [];
      if (paths.length > 0) pyramid.take({ z, x, y }, paths);
      if (z < Math.max(...zooms)) cutSquare(inTile, { z: z + 1, x: 2 * x, y: 2 * y }, 2, pyramid);
    }
    pool.end = used;
  }
}

export function cutPyramid<Feature extends Cuttable>(features: Feature[], pyramid: Pyramid<Feature>): void {
  // A point can outrank the one whose choice revealed it, so ranking goes a zoom further than is drawn.
  const tolerance = toleranceAt(Math.max(...pyramid.zooms) + 1, pyramid.precision);
  const used = pool.end;
  cutSquare(piecesOf(features, tolerance), pyramid.top, 1, pyramid);
  pool.end = used;
}
