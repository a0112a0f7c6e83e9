import { AppError } from "../contract/error";
import { type Crossing, distinctCorners, findCrossing } from "../geo/crossing";
import { barePlace, distanceM, EARTH_RADIUS_M, type LatLon, RADIANS, turnAngle } from "../geo/point";

/** A shape that is on average narrower than this is a line. */
const THINNEST_M = 0.05;

export interface Measures {
  areaM2: number;
  perimeterM: number;
}

export interface Boundary extends Measures {
  polygon: LatLon[];
  crossing: Crossing | null;
  /** Why it has no area to speak of. */
  flaw: "tooFew" | "crossing" | "flat" | null;
}

/** On the sphere: the sum of the spherical excess between each edge and the equator. */
export function measureRing(ring: readonly LatLon[]): Measures {
  let excess = 0;
  let perimeterM = 0;
  ring.forEach((from, index) => {
    const to = ring[(index + 1) % ring.length];
    const fromTan = Math.tan((from.lat * RADIANS) / 2);
    const toTan = Math.tan((to.lat * RADIANS) / 2);
    const stepTan = Math.tan((turnAngle(from.lon, to.lon) * RADIANS) / 2);
    excess += 2 * Math.atan2(stepTan * (fromTan + toTan), 1 + fromTan * toTan);
    perimeterM += distanceM(from, to);
  });
  return { areaM2: Math.abs(excess) * EARTH_RADIUS_M ** 2, perimeterM };
}

export function meanWidthM({ areaM2, perimeterM }: Measures): number {
  return perimeterM === 0 ? 0 : (2 * areaM2) / perimeterM;
}

export function boundaryOf(points: readonly LatLon[]): Boundary {
  const polygon = distinctCorners(points).map(barePlace);
  const crossing = findCrossing(polygon);
  const measures = measureRing(polygon);
  const isFlat = meanWidthM(measures) < THINNEST_M;
  const flaw = polygon.length < 3 ? "tooFew" : crossing ? "crossing" : isFlat ? "flat" : null;
  return { ...measures, polygon, crossing, flaw };
}

export function refuseFlawed(boundary: Boundary): Boundary {
  if (boundary.flaw) throw new AppError(`survey.${boundary.flaw}`);
  return boundary;
}
