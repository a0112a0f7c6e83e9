import { eachPaced, type Pace } from "../work/pace";
import type { LinePoint } from "./point";

export interface Climb {
  ascentM: number;
  descentM: number;
}

/** A change of direction smaller than this is noise in the heights. */
const REVERSAL_M = 10;

function climbCounter(): { climb: Climb; count: (point: LinePoint) => void } {
  const climb: Climb = { ascentM: 0, descentM: 0 };
  let level: number | undefined;
  let direction = 0;
  function count({ ele }: LinePoint): void {
    if (ele === undefined) return;
    level ??= ele;
    const rise = ele - level;
    if (rise * direction <= 0 && Math.abs(rise) < REVERSAL_M) return;
    if (rise > 0) climb.ascentM += rise;
    else climb.descentM -= rise;
    direction = Math.sign(rise);
    level = ele;
  }
  return { climb, count };
}

export function climbOf(points: readonly LinePoint[]): Climb {
  const { climb, count } = climbCounter();
  points.forEach(count);
  return climb;
}

export async function pacedClimb(points: readonly LinePoint[], pace: Pace): Promise<Climb> {
  const { climb, count } = climbCounter();
  await eachPaced(points, count, pace);
  return climb;
}
