import { draped } from "@twotrack/core/cells/drape";
import type { MapReader } from "@twotrack/core/cells/reader";
import { AppError } from "@twotrack/core/contract/error";
import { MeasuredLine } from "@twotrack/core/geo/line";
import { clamp, type LatLon, METRES_PER_DEGREE, RADIANS } from "@twotrack/core/geo/point";
import { fromWorld, toWorld, type Xy } from "@twotrack/core/geo/tiles";
import { gapsBetween } from "@twotrack/core/recording/shape";
import { flatOut } from "@twotrack/core/work/pace";
import { mix, type Spot } from "./lens";

const STEPS = 3000;

/** The trip's line on the ground, in even steps, and the scale at which it is filmed. */
export interface Trail {
  x: Float64Array;
  y: Float64Array;
  z: Float64Array;
  /** The share of the distance driven so far. It stands still across a pause. */
  driven: Float64Array;
  lengthM: number;
  /** The width of the whole world on the plane. */
  worldM: number;
  /** How far behind the vehicle the camera flies. */
  chaseM: number;
  /** Heights are stretched by this, or mountains would look flat from far away. */
  relief: number;
  /** The height of ground that the map does not know. */
  floorZ: number;
}

export function spotOf({ worldM, relief }: Pick<Trail, "worldM" | "relief">, place: LatLon, ele: number): Spot {
  const { x, y } = toWorld(place);
  return { x: x * worldM, y: y * worldM, z: ele * relief };
}

export function placeOf({ worldM }: Trail, { x, y }: Xy): LatLon {
  return fromWorld({ x: x / worldM, y: y / worldM });
}

export function valueAt(values: Float64Array, progress: number): number {
  const at = progress * (values.length - 1);
  return mix(values[Math.floor(at)], values[Math.ceil(at)], at % 1);
}

export function spotAt({ x, y, z }: Trail, progress: number): Spot {
  return { x: valueAt(x, progress), y: valueAt(y, progress), z: valueAt(z, progress) };
}

export function spotsAlong(trail: Trail, count: number): Spot[] {
  return Array.from({ length: count }, (_, index) => spotAt(trail, index / (count - 1)));
}

export async function groundUnder(reader: MapReader, trail: Trail, spots: Xy[]): Promise<number[]> {
  const places = spots.map((spot) => placeOf(trail, spot));
  return (await draped(reader, places, flatOut)).map(({ ele }) =>
    ele === undefined ? trail.floorZ : ele * trail.relief,
  );
}

export async function layTrail(reader: MapReader, segments: LatLon[][]): Promise<Trail> {
  const line = new MeasuredLine(segments.flat());
  const { lengthM } = line;
  const stepM = lengthM / STEPS;
  const places = Array.from({ length: STEPS + 1 }, (_, step) => line.pointAt(step * stepM));
  const points = await draped(reader, places, flatOut);
  const lowestM = Math.min(...points.map(({ ele = Infinity }) => ele));
  if (lowestM === Infinity) throw new AppError("video.noMap");

  const chaseM = 1200 + 0.07 * lengthM;
  const relief = clamp(1.15 * (chaseM / 3000) ** 0.25, 1.15, 2.5);
  const worldM = 360 * METRES_PER_DEGREE * Math.cos(places[STEPS / 2].lat * RADIANS);
  const spots = points.map((point) => spotOf({ worldM, relief }, point, point.ele ?? lowestM));
  const [x, y, z] = (["x", "y", "z"] as const).map((axis) => Float64Array.from(spots, (spot) => spot[axis]));

  const gaps = gapsBetween(segments);
  let steps = 0;
  const counted = Float64Array.from(places, (_, step) => {
    const middleM = (step - 0.5) * stepM;
    return step === 0 || gaps.some(({ fromM, toM }) => middleM > fromM && middleM < toM) ? steps : ++steps;
  });
  const driven = counted.map((count) => count / (steps || 1));
  return { x, y, z, driven, lengthM, worldM, chaseM, relief, floorZ: lowestM * relief };
}
