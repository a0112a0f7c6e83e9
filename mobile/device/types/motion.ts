import type { Attitude } from "@twotrack/core/peaks/pose";
import type { Stop } from "./system";

export interface Motion {
  isAvailable(): Promise<boolean>;
  watch(listener: (attitude: Attitude) => void): Stop;
}
