import type { VehicleBuild } from "../contract/vehicle";
import type { Difficulty } from "./difficulty";

export const PREFERENCES = ["offroad", "shortest", "paved"] as const;
export type Preference = (typeof PREFERENCES)[number];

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
