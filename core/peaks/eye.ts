import type { Peak } from "../contract/places";
import { bearing, distanceM, EARTH_RADIUS_M, type LatLon, METRES_PER_DEGREE, RADIANS } from "../geo/point";
import type { Xy } from "../geo/tiles";
import { onLattice, SIGHT_M, type Terrain } from "./terrain";

/** Air bends light round the earth by this share of its curve. */
const REFRACTION = 0.13;
/** What the earth's curve takes from a slope for each metre of distance. */
export const DIP_PER_M = (1 - REFRACTION) / (2 * EARTH_RADIUS_M);
const EYE_HEIGHT_M = 2;
/** The heights are too coarse to tell what ground this near to the eye, or to a peak, hides. */
const BLIND_M = 150;
const ON_SUMMIT_M = 50;
/** A mapped height further than this from the ground's is a slip, such as feet for metres. */
const CREDIBLE_M = 300;

/** A line of sight: one step across the lattice, and how many of them to take. */
export interface Ray extends Xy {
  lastStep: number;
}

export interface SightedPeak extends Peak {
  bearing: number;
  /** Degrees above the level, as it appears. */
  angle: number;
  distanceM: number;
}

/** Someone who stands on a terrain. Slopes are rise over distance, as they appear. */
export class Eye {
  readonly at: Xy;
  readonly heightM: number;
  /** The lattice's finer spacing. */
  readonly stepM: number;
  readonly firstStep: number;
  private readonly lonScale: number;

  constructor(
    readonly terrain: Terrain,
    private readonly place: LatLon,
  ) {
    this.at = onLattice(terrain.lattice, place);
    this.lonScale = Math.cos(place.lat * RADIANS);
    this.stepM = (METRES_PER_DEGREE * this.lonScale) / terrain.lattice.perDegree;
    this.firstStep = Math.ceil(BLIND_M / this.stepM);
    const underfoot = terrain.peaks.find((peak) => distanceM(place, peak) < ON_SUMMIT_M);
    this.heightM = (underfoot ? this.summitM(underfoot) : this.groundM(place)) + EYE_HEIGHT_M;
  }

  rayAlong(heading: number): Ray {
    const lastStep = Math.floor(SIGHT_M / this.stepM);
    return { x: Math.sin(heading * RADIANS), y: -Math.cos(heading * RADIANS) * this.lonScale, lastStep };
  }

  /** Where a peak would appear with nothing in the way. Null for one underfoot or out of range. */
  aimAt(peak: Peak): { sighted: SightedPeak; ray: Ray; slope: number } | null {
    const awayM = distanceM(this.place, peak);
    if (awayM < BLIND_M || awayM > SIGHT_M) return null;
    const slope = (this.summitM(peak) - this.heightM) / awayM - awayM * DIP_PER_M;
    const { x, y } = onLattice(this.terrain.lattice, peak);
    const steps = awayM / this.stepM;
    return {
      sighted: { ...peak, bearing: bearing(this.place, peak), angle: Math.atan(slope) / RADIANS, distanceM: awayM },
      ray: { x: (x - this.at.x) / steps, y: (y - this.at.y) / steps, lastStep: Math.floor(steps) - this.firstStep },
      slope,
    };
  }

  /** The steepest slope to the ground at these steps of a ray, looking at every one. */
  march({ x: stepX, y: stepY }: Ray, from: number, to: number): number {
    const { terrain, at, heightM, stepM } = this;
    const { metres } = terrain;
    const { width } = terrain.lattice;
    const { x: eyeX, y: eyeY } = at;
    let steepest = -Infinity;
    for (let step = from; step <= to; step++) {
      const x = eyeX + stepX * step;
      const y = eyeY + stepY * step;
      const column = x | 0;
      const row = y | 0;
      const across = x - column;
      const index = row * width + column;
      const upperLeft = metres[index];
      const lowerLeft = metres[index + width];
      const upper = upperLeft + (metres[index + 1] - upperLeft) * across;
      const lower = lowerLeft + (metres[index + width + 1] - lowerLeft) * across;
      const awayM = step * stepM;
      const slope = (upper + (lower - upper) * (y - row) - heightM) / awayM - awayM * DIP_PER_M;
      if (slope > steepest) steepest = slope;
    }
    return steepest;
  }

  /** The highest of the four samples round a place, since a lattice shaves off ridges and summits. */
  private groundM(place: LatLon): number {
    const { lattice, metres } = this.terrain;
    const { x, y } = onLattice(lattice, place);
    const upper = Math.floor(y) * lattice.width + Math.floor(x);
    const lower = upper + lattice.width;
    return Math.max(metres[upper], metres[upper + 1], metres[lower], metres[lower + 1]);
  }

  private summitM(peak: Peak): number {
    const groundM = this.groundM(peak);
    return peak.ele > groundM && peak.ele - groundM < CREDIBLE_M ? peak.ele : groundM;
  }
}
