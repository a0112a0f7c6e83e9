import FlatQueue from "flatqueue";
import { createNoise2D } from "simplex-noise";
import { kmOf, movesWithin, SPOTS, STEP_X_M, STEP_Y_M, WIDTH } from "./grid";

export type Random = () => number;

export interface Terrain {
  /** Below 0 at sea. */
  heights: Float32Array;
  /** The spots above the sea, each after the one that it drains into. */
  land: number[];
  drainsTo: Int32Array;
  /** How many spots drain through each. */
  flow: Float32Array;
  slopeAt(spot: number): number;
}

const EROSION_ROUNDS = 7;
const STEEPEST = 0.72;
const NEIGHBOURS = movesWithin(1);

/** Noise between about -1 and 1, with features `km` across and finer ones on them. */
export function noiseField(random: Random, km: number, octaves: number): (spot: number) => number {
  const noise = createNoise2D(random);
  return (spot) => {
    const { x, y } = kmOf(spot);
    let sum = 0;
    for (let scale = 1; scale < 2 ** octaves; scale *= 2)
      sum += noise((x * scale) / km + scale, (y * scale) / km) / scale ** 0.85;
    return sum / 1.5;
  };
}

/** Above 0 on land, and highest along a bent spine. */
function upliftOf(random: Random): Float32Array {
  const coast = noiseField(random, 9, 5);
  return Float32Array.from({ length: SPOTS }, (_, spot) => {
    const { x, y } = kmOf(spot);
    return 1 - Math.hypot(x / 13.2, (y - 1.8 * Math.sin(x / 5.5)) / 8.6) + 0.21 * coast(spot);
  });
}

/** Floods the land from the sea upwards, so that every spot has a way down. */
function drainage(heights: Float32Array, random: Random): Pick<Terrain, "land" | "drainsTo" | "flow"> {
  const drainsTo = new Int32Array(SPOTS).fill(-1);
  const flooded = Uint8Array.from(heights, (height) => (height <= 0 ? 1 : 0));
  const queue = new FlatQueue<number>();
  const land: number[] = [];
  function offerNeighbours(spot: number): void {
    for (const { step } of NEIGHBOURS) {
      if (flooded[spot + step] !== 0 || drainsTo[spot + step] >= 0) continue;
      drainsTo[spot + step] = spot;
      queue.push(spot + step, heights[spot + step]);
    }
  }
  flooded.forEach((isSea, spot) => isSea && offerNeighbours(spot));
  for (let spot = queue.pop(); spot !== undefined; spot = queue.pop()) {
    let steepest = 0;
    for (const { step, metres } of NEIGHBOURS) {
      // Chance keeps valleys from running along the grid.
      const fall = flooded[spot + step] * ((heights[spot] - heights[spot + step]) / metres) * (0.4 + random());
      if (fall > steepest) [steepest, drainsTo[spot]] = [fall, spot + step];
    }
    flooded[spot] = 1;
    land.push(spot);
    offerNeighbours(spot);
  }
  const flow = new Float32Array(SPOTS).fill(1);
  for (const spot of land.toReversed()) flow[drainsTo[spot]] += flow[spot];
  return { land, drainsTo, flow };
}

/** Land in balance between uplift and its rivers: the more water passes a spot, the gentler its slope. */
export function raiseTerrain(random: Random): Terrain {
  const uplift = upliftOf(random);
  const [relief, hardness] = [noiseField(random, 4, 4), noiseField(random, 3.5, 4)];
  const heights = uplift.map((lift, spot) => lift * (lift > 0 ? 900 * (1.2 + 0.7 * relief(spot)) : 400));
  const steepness = uplift.map((lift, spot) => (lift > 0 ? (0.13 + 2.3 * lift) * (1 + 0.5 * hardness(spot)) : 0));
  const metresOf = new Map(NEIGHBOURS.map(({ step, metres }) => [step, metres]));
  for (let round = 1; ; round++) {
    const { land, drainsTo, flow } = drainage(heights, random);
    for (const spot of land) {
      const slope = Math.min(STEEPEST, steepness[spot] / flow[spot] ** 0.42);
      heights[spot] = Math.max(heights[drainsTo[spot]], 0) + slope * (metresOf.get(drainsTo[spot] - spot) ?? 0);
    }
    for (let pass = 0; pass < 2; pass++) {
      const rough = heights.slice();
      for (const spot of land)
        heights[spot] = Math.max(
          0.5,
          (2 * rough[spot] + rough[spot - 1] + rough[spot + 1] + rough[spot - WIDTH] + rough[spot + WIDTH]) / 6,
        );
    }
    if (round < EROSION_ROUNDS) continue;
    for (const spot of land) heights[spot] = Math.max(heights[spot], heights[drainsTo[spot]]);
    const slopeAt = (spot: number): number =>
      Math.hypot(
        (heights[spot + 1] - heights[spot - 1]) / STEP_X_M,
        (heights[spot + WIDTH] - heights[spot - WIDTH]) / STEP_Y_M,
      ) / 2 || 0;
    return { heights, land, drainsTo, flow, slopeAt };
  }
}
