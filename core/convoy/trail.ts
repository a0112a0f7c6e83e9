import type { TrailHead, TrailPiece } from "../contract/convoySocket";
import type { Fix } from "../fixes/fix";
import type { LineMatch } from "../geo/line";
import { bearing, distanceM, type LatLon, turnAngle } from "../geo/point";
import type { RouteLine } from "../guidance/routeLine";
import { leastBy } from "../work/collections";
import { STEPS_PER_DEGREE } from "./frame";

export type TrailSteps = TrailPiece["points"];

export const TRAIL_POINT_BYTES = 8;
const POINT_EVERY_M = 20;
const ON_TRAIL_M = 50;
/** A metre to the side counts as this many along, so that the next leg of a switchback is not taken for this one. */
const SIDEWAYS_WEIGHT = 20;

export function lengthensTrail(last: LatLon | undefined, fix: Fix): boolean {
  return fix.good && (!last || (fix.moving && distanceM(last, fix) >= POINT_EVERY_M));
}

export function headAfter({ trailId, from, points }: TrailPiece): TrailHead {
  return { trailId, length: from + points.length };
}

export function toSteps(points: LatLon[]): TrailSteps {
  return points.map(({ lat, lon }) => [Math.round(lat * STEPS_PER_DEGREE), Math.round(lon * STEPS_PER_DEGREE)]);
}

export function fromSteps(steps: TrailSteps): LatLon[] {
  return steps.map(([north, east]) => ({ lat: north / STEPS_PER_DEGREE, lon: east / STEPS_PER_DEGREE }));
}

export function packTrail(points: LatLon[]): Uint8Array {
  return new Uint8Array(Int32Array.from(toSteps(points).flat()).buffer);
}

/** Leaves out a last point that was only half written. */
export function unpackTrail(bytes: Uint8Array): LatLon[] {
  const steps = new Int32Array(new Uint8Array(bytes).buffer, 0, 2 * Math.floor(bytes.length / TRAIL_POINT_BYTES));
  const points: LatLon[] = [];
  for (let i = 0; i < steps.length; i += 2)
    points.push({ lat: steps[i] / STEPS_PER_DEGREE, lon: steps[i + 1] / STEPS_PER_DEGREE });
  return points;
}

/**
 * How far along the trail a vehicle is. The way back to the trail counts against it, unless it is out in front.
 * Where the trail passes twice, the heading decides, and then where the vehicle was before.
 */
export function metresAlong(
  line: RouteLine,
  place: LatLon,
  heading: number | null,
  beforeM: number = line.lengthM,
): number {
  const runsOurWay = ({ alongM }: LineMatch): boolean =>
    heading !== null &&
    Math.abs(turnAngle(heading, bearing(line.pointAt(alongM - 10), line.pointAt(alongM + 10)))) < 90;
  const passes = line.passesNear(place, ON_TRAIL_M);
  const likely = passes.length > 1 && passes.some(runsOurWay) ? passes.filter(runsOurWay) : passes;
  const { alongM, offM } =
    leastBy(likely, (pass) => Math.abs(pass.alongM - beforeM) + SIDEWAYS_WEIGHT * pass.offM) ?? line.match(place);
  return alongM > line.lengthM - 1 ? alongM + offM : alongM - offM;
}
