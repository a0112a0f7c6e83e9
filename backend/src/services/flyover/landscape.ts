import { clamp } from "@twotrack/core/geo/point";
import { distinctTiles, type Tile } from "@twotrack/core/geo/tiles";
import { FOCAL_LENGTH, type Shot, WIDTH } from "./lens";
import { pictureLength } from "./picture";
import type { Trail } from "./trail";

export const TILE_PIXELS = 512;
/** A tile's last row and column are repeated, so that every value in every plane has neighbours to mix with. */
export const PIXELS_ACROSS = TILE_PIXELS + 2;
export const TILE_LENGTH = pictureLength(PIXELS_ACROSS, PIXELS_ACROSS);
export const HEIGHT_STEPS = 128;
export const HEIGHTS_ACROSS = HEIGHT_STEPS + 1;
/** From this share of its reach on, a level fades into the next. */
export const FADE_FROM = 0.88;
const [COARSEST_ZOOM, FINEST_ZOOM] = [5, 16];

/** The tiles of one zoom, which the ground is drawn from up to the depth where their pixels are the picture's size. */
export interface Level {
  tileM: number;
  reachM: number;
  west: number;
  north: number;
  columns: number;
  /** Where its tiles begin in the landscape's `slots`. */
  firstSlot: number;
}

/** Just the ground that the flight sees, in memory that all threads share. */
export interface Landscape {
  /** The finest first. */
  levels: Level[];
  /** Level by level and row by row, each tile's place in the other two. */
  slots: Int32Array;
  /** A picture for each tile. */
  colors: Uint8Array;
  heights: Float32Array;
}

function tilesSeen({ pose }: Shot, z: number, tileM: number, nearM: number, farM: number): Tile[] {
  const { ahead } = pose;
  const spread = WIDTH / 2 / FOCAL_LENGTH;
  // The view's four edges: the inward direction of each, and how far that way it lies from the camera.
  const edges = [
    [ahead.x, ahead.y, nearM],
    [-ahead.x, -ahead.y, -farM],
    [spread * ahead.x + ahead.y, spread * ahead.y - ahead.x, 0],
    [spread * ahead.x - ahead.y, spread * ahead.y + ahead.x, 0],
  ];
  const radiusM = farM * Math.hypot(1, spread);
  const tiles: Tile[] = [];
  for (let y = Math.floor((pose.y - radiusM) / tileM); y * tileM < pose.y + radiusM; y++) {
    for (let x = Math.floor((pose.x - radiusM) / tileM); x * tileM < pose.x + radiusM; x++) {
      const inside = ([east, south, awayM]: number[]): boolean =>
        east * ((east > 0 ? x + 1 : x) * tileM - pose.x) + south * ((south > 0 ? y + 1 : y) * tileM - pose.y) >= awayM;
      if (edges.every(inside)) tiles.push({ z, x, y });
    }
  }
  return tiles;
}

/** An empty landscape, and the tiles that belong in its slots. */
export function layOutLandscape({ worldM, chaseM }: Trail, shots: Shot[]): { landscape: Landscape; tiles: Tile[] } {
  const reachAt = (z: number): number => (worldM / 2 ** z / TILE_PIXELS) * FOCAL_LENGTH;
  const finest = clamp(Math.round(Math.log2(reachAt(0) / (1.25 * chaseM))), COARSEST_ZOOM, FINEST_ZOOM);
  const furthestM = Math.max(...shots.map(({ farM }) => farM));
  const levels: Level[] = [];
  const slots: number[] = [];
  const tiles: Tile[] = [];
  for (let z = finest, fromM = 0; fromM < furthestM; z--) {
    const tileM = worldM / 2 ** z;
    const reachM = z === COARSEST_ZOOM || reachAt(z) > furthestM ? Infinity : reachAt(z);
    const seen = distinctTiles(
      shots.flatMap((shot) => {
        const [nearM, farM] = [0.95 * Math.max(shot.nearM, fromM), Math.min(shot.farM, reachM)];
        return nearM < farM ? tilesSeen(shot, z, tileM, nearM, farM) : [];
      }),
    );
    const [xs, ys] = [seen.map(({ x }) => x), seen.map(({ y }) => y)];
    const [west, north] = [Math.min(...xs), Math.min(...ys)];
    const columns = Math.max(...xs) - west + 1;
    const firstSlot = slots.length;
    slots.length += columns * (Math.max(...ys) - north + 1);
    for (const tile of seen) slots[firstSlot + (tile.y - north) * columns + tile.x - west] = tiles.push(tile) - 1;
    levels.push({ tileM, reachM, west, north, columns, firstSlot });
    fromM = reachM * FADE_FROM;
  }
  const shared = (bytesEach: number): SharedArrayBuffer => new SharedArrayBuffer(tiles.length * bytesEach);
  const colors = new Uint8Array(shared(TILE_LENGTH));
  const heights = new Float32Array(shared(HEIGHTS_ACROSS * HEIGHTS_ACROSS * Float32Array.BYTES_PER_ELEMENT));
  return { landscape: { levels, slots: Int32Array.from(slots), colors, heights }, tiles };
}
