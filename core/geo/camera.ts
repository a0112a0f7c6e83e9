import type { Bbox } from "./bbox";
import { clamp, type LatLon, METRES_PER_DEGREE, RADIANS } from "./point";
import { fromWorld, type Tile, toWorld, type Xy } from "./tiles";
import { type Tilt, tilted, untilted } from "./tilt";

/** At zoom z the world is 2^z tiles across, each this many screen points wide. */
export const TILE_POINTS = 256;
export const MIN_ZOOM = 3;
export const MAX_ZOOM = 18;

export interface Camera {
  center: LatLon;
  zoom: number;
  heading: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export function metresPerPoint({ center, zoom }: Pick<Camera, "center" | "zoom">): number {
  return (360 * METRES_PER_DEGREE * Math.cos(center.lat * RADIANS)) / (TILE_POINTS * 2 ** zoom);
}

function worldAtOffset({ center, zoom, heading }: Camera, offset: Xy): Xy {
  const { x, y } = toWorld(center);
  const worldPoints = TILE_POINTS * 2 ** zoom;
  const cos = Math.cos(heading * RADIANS) / worldPoints;
  const sin = Math.sin(heading * RADIANS) / worldPoints;
  return { x: x + offset.x * cos - offset.y * sin, y: y + offset.x * sin + offset.y * cos };
}

/** The place shown `offset` screen points to the right of and below the middle of the view. */
export function placeAtOffset(camera: Camera, offset: Xy, tilt?: Tilt): LatLon {
  return fromWorld(worldAtOffset(camera, tilt ? untilted(offset, tilt) : offset));
}

/** The reverse of `placeAtOffset`. */
export function offsetOf({ center, zoom, heading }: Camera, place: LatLon, tilt?: Tilt): Xy {
  const [from, to] = [toWorld(center), toWorld(place)];
  const worldPoints = TILE_POINTS * 2 ** zoom;
  const [east, south] = [(to.x - from.x) * worldPoints, (to.y - from.y) * worldPoints];
  const [cos, sin] = [Math.cos(heading * RADIANS), Math.sin(heading * RADIANS)];
  const offset = { x: east * cos + south * sin, y: south * cos - east * sin };
  return tilt ? tilted(offset, tilt) : offset;
}

/** Moves the camera so that its centre shows in the middle of what the insets leave free. */
export function clearOf(camera: Camera, { top, right, bottom, left }: Insets, tilt?: Tilt): Camera {
  const middle = { x: (left - right) / 2, y: (top - bottom) / 2 };
  const { x, y } = tilt ? untilted(middle, tilt) : middle;
  return { ...camera, center: placeAtOffset(camera, { x: -x, y: -y }) };
}

export function cameraFitting([north, south, east, west]: Bbox, size: Size, insets: Insets, tilt?: Tilt): Camera {
  const first = toWorld({ lat: north, lon: west });
  const last = toWorld({ lat: south, lon: east });
  const width = Math.max(size.width - insets.left - insets.right, 64);
  const height = Math.max(size.height - insets.top - insets.bottom, 64);
  const zoom = Math.log2(Math.min(width / (last.x - first.x), height / (last.y - first.y)) / TILE_POINTS);
  const center = fromWorld({ x: (first.x + last.x) / 2, y: (first.y + last.y) / 2 });
  return clearOf({ center, zoom: clamp(zoom, MIN_ZOOM, 16), heading: 0 }, insets, tilt);
}

/** The tiles of zoom `z` that the view shows, the middle one first. */
export function tilesInView(camera: Camera, { width, height }: Size, z: number): Tile[] {
  const across = 2 ** z;
  const middle = toWorld(camera.center);
  const tilePoints = TILE_POINTS * 2 ** (camera.zoom - z);
  const cos = Math.cos(camera.heading * RADIANS);
  const sin = Math.sin(camera.heading * RADIANS);
  const overhang = (Math.abs(cos) + Math.abs(sin)) / 2;
  const reach = Math.ceil(Math.hypot(width, height) / 2 / tilePoints);
  const [middleX, middleY] = [Math.floor(middle.x * across), Math.floor(middle.y * across)];
  const shown: { tile: Tile; away: number }[] = [];
  for (let y = Math.max(middleY - reach, 0); y <= Math.min(middleY + reach, across - 1); y++) {
    for (let x = Math.max(middleX - reach, 0); x <= Math.min(middleX + reach, across - 1); x++) {
      const east = x + 0.5 - middle.x * across;
      const south = y + 0.5 - middle.y * across;
      if (Math.abs(east * cos + south * sin) > width / 2 / tilePoints + overhang) continue;
      if (Math.abs(south * cos - east * sin) > height / 2 / tilePoints + overhang) continue;
      shown.push({ tile: { z, x, y }, away: Math.hypot(east, south) });
    }
  }
  return shown.sort((a, b) => a.away - b.away).map(({ tile }) => tile);
}
