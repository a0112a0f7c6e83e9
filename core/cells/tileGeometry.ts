import { PbfReader } from "pbf";
import type { Xy } from "../geo/tiles";

/** A ring, a line or a point, with its box. */
export interface Part {
  /** Whole numbers, made as `{ y, x }`: in the shape of points that have fractions, an engine would box each one. */
  points: Xy[];
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const FIELD = { layer: 3, name: 1, feature: 2, geometry: 4 };
const MOVE_TO = 1;
const CLOSE_PATH = 7;

/** The still encoded geometry of each feature of a vector tile, by its layer's name. */
export function geometriesOf(tile: Uint8Array): Map<string, Uint8Array[]> {
  const pbf = new PbfReader(tile);
  const layers = new Map<string, Uint8Array[]>();
  function readFeature(field: number, geometries: Uint8Array[]): void {
    if (field === FIELD.geometry) geometries[geometries.length - 1] = pbf.readBytes();
  }
  function readLayer(field: number, geometries: Uint8Array[]): void {
    if (field === FIELD.name) layers.set(pbf.readString(), geometries);
    if (field !== FIELD.feature) return;
    geometries.length++;
    pbf.readMessage(readFeature, geometries);
  }
  pbf.readFields((field) => void (field === FIELD.layer && pbf.readMessage(readLayer, [])), null);
  return layers;
}

/** What @mapbox/vector-tile's `loadGeometry` gives, with boxes. It makes no call per point, which counts with no JIT. */
export function partsOf(bytes: Uint8Array = new Uint8Array()): Part[] {
  const numbers = new Int32Array(bytes.length);
  let count = 0;
  for (let at = 0, end = bytes.length; at < end;) {
    let byte = bytes[at++];
    let value = byte & 127;
    for (let shift = 7; byte > 127; shift += 7) value |= ((byte = bytes[at++]) & 127) << shift;
    numbers[count++] = value;
  }
  const parts: Part[] = [];
  for (let at = 0, x = 0, y = 0; at < count;) {
    const command = numbers[at] & 7;
    const end = Math.min(at + 1 + 2 * (numbers[at++] >> 3), count);
    if (command === MOVE_TO) {
      for (; at < end; at += 2) {
        x += (numbers[at] >>> 1) ^ -(numbers[at] & 1);
        y += (numbers[at + 1] >>> 1) ^ -(numbers[at + 1] & 1);
        parts.push({ points: [{ y, x }], left: x, top: y, right: x, bottom: y });
      }
      continue;
    }
    const { points } = parts[parts.length - 1];
    let { left, top, right, bottom } = parts[parts.length - 1];
    if (command === CLOSE_PATH) {
      points.push(points[0]);
      continue;
    }
    for (let index = points.length; at < end; index++) {
      const east = numbers[at++];
      const south = numbers[at++];
      // Negating would make -0, which is no small integer.
      x += (east >>> 1) ^ (0 - (east & 1));
      y += (south >>> 1) ^ (0 - (south & 1));
      points[index] = { y, x };
      if (x < left) left = x;
      else if (x > right) right = x;
      if (y < top) top = y;
      else if (y > bottom) bottom = y;
    }
    parts[parts.length - 1] = { points, left, top, right, bottom };
  }
  return parts;
}
