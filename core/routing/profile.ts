import type { VehicleBuild } from "../contract/vehicle";
import type { Difficulty } from "./difficulty";

export type Preference = "offroad" | "shortest" | "paved";

/** Who drives, and when. */
export interface Trip {
  vehicle: VehicleBuild;
  /** `YYYY-MM-DD`. */
  date: string;
}

export interface Profile extends Trip {
  prefer: Preference;
  maxDifficulty: Difficulty;
  avoidFords: boolean;
  avoidProtected: boolean;
}

export const AVOID_NOTHING = {
  maxDifficulty: 5,
  avoidFords: false,
  avoidProtected: false,
} as const satisfies Partial<Profile>;
