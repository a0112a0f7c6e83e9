import type { Tags } from "../cells/graphFormat";
import { lookUp } from "../work/collections";
import { mainSurfaceValue, type Surface, surfaceOf } from "./ways";

export const DIFFICULTIES = [1, 2, 3, 4, 5] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

const BY_SMOOTHNESS: Record<string, Difficulty> = {
  excellent: 1,
  good: 1,
  intermediate: 1,
  bad: 2,
  very_bad: 3,
  horrible: 4,
  very_horrible: 5,
  impassable: 5,
};
const BY_TRACKTYPE: Record<string, Difficulty> = { grade1: 1, grade2: 2, grade3: 2, grade4: 3, grade5: 4 };
const BY_SURFACE: Record<Surface, Difficulty | 0> = {
  paved: 1,
  gravel: 2,
  unpaved: 2,
  dirt: 2,
  sand: 4,
  rock: 4,
  unknown: 0,
};
const BY_FOUR_WHEEL_DRIVE: Record<string, Difficulty> = { recommended: 3, yes: 4 };

/** The hardest that any tag says, and one step more where loose ground is steep. Null is unrated, which is not easy. */
export function difficultyOf(way: Tags, steep: boolean): Difficulty | null {
  const hardest = Math.max(
    lookUp(BY_SMOOTHNESS, way.smoothness) ?? 0,
    lookUp(BY_TRACKTYPE, way.tracktype) ?? 0,
    lookUp(BY_FOUR_WHEEL_DRIVE, way["4wd_only"]) ?? 0,
    mainSurfaceValue(way) === "mud" ? 4 : BY_SURFACE[surfaceOf({ highway: "track", surface: way.surface })],
  );
  if (hardest === 0) return null;
  return Math.min(5, hardest + (steep && surfaceOf(way) !== "paved" ? 1 : 0)) as Difficulty;
}
