import type { RecordedPoint, Totals } from "../contract/track";
import { canFollow } from "../fixes/filter";
import { BREAK_MS, type Fix, MOVING_SPEED } from "../fixes/fix";
import { distanceM } from "../geo/point";
import { type Altimeter, nextAltimeter } from "./ascent";
import { nextTripMeter, type TripMeter, tripMeterAt } from "./tripMeter";

const KEEP_EVERY_M = 5;
const KEEP_EVERY_MS = 5000;

interface OpenSegment {
  last: Fix;
  kept: Fix;
  meter: TripMeter;
  altimeter: Altimeter | null;
}

export interface RecordingState {
  totals: Totals;
  /** The number of the open segment, or else of the next. */
  segment: number;
  open: OpenSegment | null;
  /** The last point before a kill, until the first good fix after it. */
  interrupted: RecordedPoint | null;
}

export const FRESH_RECORDING: RecordingState = {
  totals: { distanceM: 0, durationS: 0, movingS: 0, ascentM: 0 },
  segment: 0,
  open: null,
  interrupted: null,
};

/** The next point starts a new segment. */
export function endSegment({ totals, segment }: RecordingState): RecordingState {
  return { totals, segment: segment + 1, open: null, interrupted: null };
}

/** Takes a recording up again from the last point that was stored. */
export function resumeRecording(point: RecordedPoint): RecordingState {
  const { distanceM, durationS, movingS, ascentM, segment } = point;
  return { totals: { distanceM, durationS, movingS, ascentM }, segment, open: null, interrupted: point };
}

function openAt(fix: Fix): OpenSegment {
  return { last: fix, kept: fix, meter: tripMeterAt(fix), altimeter: null };
}

/** The segment that this fix carries on, if any. */
function continued({ open, interrupted }: RecordingState, fix: Fix): OpenSegment | null {
  if (!interrupted) return fix.afterBreak ? null : open;
  // A filter that has just started calls its first fix a break, however short the gap was.
  const { lat, lon, t } = interrupted;
  const last = { ...fix, lat, lon, t, moving: (interrupted.speed ?? 0) > MOVING_SPEED };
  return fix.t - t < BREAK_MS && canFollow(last, fix) ? openAt(last) : null;
}

function advance(before: Totals, open: OpenSegment, fix: Fix): { totals: Totals; open: OpenSegment } {
  const seconds = (fix.t - open.last.t) / 1000;
  const { meter, drivenM, moving } = nextTripMeter(open.meter, open.last, fix);
  const { altimeter, gainedM } =
    moving && fix.ele !== null
      ? nextAltimeter(open.altimeter, fix.ele, seconds)
      : { altimeter: open.altimeter, gainedM: 0 };
  const due = fix.t - open.kept.t >= KEEP_EVERY_MS || distanceM(open.kept, fix) >= KEEP_EVERY_M;
  return {
    totals: {
      distanceM: before.distanceM + drivenM,
      durationS: before.durationS + seconds,
      movingS: before.movingS + (moving ? seconds : 0),
      ascentM: before.ascentM + gainedM,
    },
    open: { last: fix, kept: due ? fix : open.kept, meter, altimeter },
  };
}

/** A state and a fix give the next state, and the point to store if the fix is kept. */
export function recordStep(before: RecordingState, fix: Fix): { state: RecordingState; point: RecordedPoint | null } {
  if (!fix.good) return { state: before, point: null };
  const carried = continued(before, fix);
  const { totals, open } = carried ? advance(before.totals, carried, fix) : { ...before, open: openAt(fix) };
  const segment = before.segment + (!carried && (before.open || before.interrupted) ? 1 : 0);
  const { lat, lon, ele, t, speed } = fix;
  return {
    state: { totals, segment, open, interrupted: null },
    point: open.kept === fix ? { lat, lon, ele, t, speed, segment, ...totals } : null,
  };
}
