import type { RawFix } from "@twotrack/core/fixes/fix";
import type { Permission } from "./system";

export type LocationReach = "foreground" | "background";

/** What Android shows while the app follows the position in the background. */
export interface RunningNotice {
  title: string;
  body: string;
}

export interface Receiver {
  permission(reach: LocationReach): Promise<Permission>;
  ask(reach: LocationReach): Promise<Permission>;
  /** The app is kept awake until the handler's promise settles. */
  listen(handler: (fixes: RawFix[]) => Promise<void>): void;
  /** `background` can begin only while the app is on screen. */
  run(mode: LocationReach | "off", notice: RunningNotice): Promise<void>;
}
