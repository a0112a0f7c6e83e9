import { MeasuredLine } from "@twotrack/core/geo/line";
import { travel } from "@twotrack/core/geo/point";
import alea from "alea";

export const START_T = Date.UTC(2027, 5, 1, 9);

/** One fix a second along a line, each up to `noiseM` out. `alongM` is the truth. */
export function fixesAlong(points, { speed = 10, noiseM = 0, seed = 1, fromM = 0 } = {}) {
  const line = new MeasuredLine(points);
  const random = alea(seed);
  return Array.from({ length: Math.ceil((line.lengthM - fromM) / speed) + 1 }, (_, second) => {
    const alongM = Math.min(fromM + second * speed, line.lengthM);
    return {
      ...travel(line.pointAt(alongM), 360 * random(), noiseM * random()),
      t: START_T + 1000 * second,
      speed,
      accuracy: 6,
      alongM,
    };
  });
}
