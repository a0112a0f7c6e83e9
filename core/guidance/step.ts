import type { Fix } from "../fixes/fix";
import type { LineMatch } from "../geo/line";
import { leastBy } from "../work/collections";
import { advance, NO_PROGRESS, type Progress, progressAt } from "./progress";
import type { RouteLine } from "./routeLine";

const OFF_TRACK_M = 50;
const OFF_TRACK_MS = 10_000;
const BACK_ON_TRACK_M = 30;
const ALERT_REPEAT_MS = 30_000;
const ARRIVAL_M = 30;
/** Whoever joins a loop this near its end is on the way to its start. */
const LOOP_APPROACH_M = 300;

export interface GuideState {
  progress: Progress;
  remainingM: number;
  /** The nearest place on the whole route. Null before the first fix. */
  nearest: LineMatch | null;
  /** The earliest place on the route that the driver has been at. */
  joinedAtM: number | null;
  offSince: number | null;
  /** When the alert last sounded. Null while on track. */
  alertedAt: number | null;
  arrived: boolean;
}

export type GuideEvent = "offTrack" | "backOnTrack" | "onRoute" | "arrived";

export interface GuideStep {
  state: GuideState;
  events: GuideEvent[];
}

export function startGuide(line: RouteLine): GuideState {
  return {
    progress: NO_PROGRESS,
    remainingM: line.lengthM,
    nearest: null,
    joinedAtM: null,
    offSince: null,
    alertedAt: null,
    arrived: false,
  };
}

export function isOffTrack(state: GuideState): boolean {
  return state.alertedAt !== null;
}

export function guideStep(line: RouteLine, before: GuideState, fix: Fix, mayArrive: boolean = true): GuideStep {
  if (before.arrived) return { state: before, events: [] };
  const events: GuideEvent[] = [];
  const passes = line.passesNear(fix, OFF_TRACK_M);
  const nearest = leastBy(passes, (pass) => pass.offM) ?? line.match(fix);
  let { progress, joinedAtM, offSince, alertedAt } = before;

  if (nearest.offM - (fix.good ? 0 : fix.accuracy) > OFF_TRACK_M) {
    if (offSince === null || fix.afterBreak) offSince = fix.t;
    const due = alertedAt === null ? fix.t - offSince >= OFF_TRACK_MS : Math.abs(fix.t - alertedAt) >= ALERT_REPEAT_MS;
    if (due) {
      alertedAt = fix.t;
      events.push("offTrack");
    }
  } else if (fix.good || nearest.offM <= OFF_TRACK_M) {
    offSince = null;
    if (alertedAt !== null && nearest.offM <= BACK_ON_TRACK_M) {
      alertedAt = null;
      events.push("backOnTrack");
    }
  }

  if (passes.length > 0 && alertedAt === null && fix.accuracy <= 2 * OFF_TRACK_M) {
    progress = advance(progress, passes, fix);
    joinedAtM = Math.min(joinedAtM ?? Infinity, progress.alongM);
  }
  let arrived = mayArrive && passes.length > 0 && joinedAtM !== null && line.lengthM - progress.alongM <= ARRIVAL_M;
  if (arrived && line.isLoop && line.lengthM - (joinedAtM ?? 0) < Math.min(LOOP_APPROACH_M, line.lengthM / 4)) {
    progress = progressAt(0, line.points[0]);
    arrived = false;
  }
  if (arrived) events.push("arrived");
  return {
    state: { progress, remainingM: line.lengthM - progress.alongM, nearest, joinedAtM, offSince, alertedAt, arrived },
    events,
  };
}
