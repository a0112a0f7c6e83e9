import { distanceM } from "../geo/point";
import { BREAK_MS, type Fix, GOOD_ACCURACY_M, MOVING_SPEED, type RawFix } from "./fix";
import { type Motion, nextMotion } from "./motion";

const TOP_SPEED = 250 / 3.6;
const FIXES_TO_OVERRIDE = 3;
/** A batch that the phone delivers again is recognised for at least this many fixes. */
export const REMEMBERED_FIXES = 600;

/** Just enough of a fix to know it again. */
interface Seen extends Pick<RawFix, "t" | "lat" | "lon" | "accuracy"> {
  count: number;
  earlier: Seen | null;
}

export interface FilterState {
  seen: Seen | null;
  seenBefore: Seen | null;
  /** Refused fixes in a row that agree with each other. */
  doubted: RawFix[];
  motion: Motion | null;
  /** Null at the start and after an override. */
  lastGoodT: number | null;
}

export interface FilterStep {
  state: FilterState;
  /** None, this one, or the three that overrode the filter. */
  passed: Fix[];
}

export const FRESH_FILTER: FilterState = { seen: null, seenBefore: null, doubted: [], motion: null, lastGoodT: null };

function isPlace({ lat, lon, t, accuracy }: RawFix): boolean {
  const finite = [lat, lon, t, accuracy].every((value) => Number.isFinite(value));
  return finite && Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && accuracy >= 0 && (lat !== 0 || lon !== 0);
}

export function canFollow(earlier: RawFix, later: RawFix): boolean {
  // A poor fix may be out by its accuracy without the vehicle having jumped.
  const slackM = Math.max(earlier.accuracy, later.accuracy);
  const metres = distanceM(earlier, later) - (slackM > GOOD_ACCURACY_M ? slackM : 0);
  return later.t > earlier.t && metres <= (TOP_SPEED * (later.t - earlier.t)) / 1000;
}

function holds(list: Seen | null, { t, lat, lon }: RawFix): boolean {
  for (let seen = list; seen; seen = seen.earlier)
    if (seen.t === t && seen.lat === lat && seen.lon === lon) return true;
  return false;
}

function pass({ state, passed }: FilterStep, raw: RawFix): FilterStep {
  const { lat, lon, t, accuracy, ele } = raw;
  const good = accuracy <= GOOD_ACCURACY_M;
  const afterBreak = good && (state.lastGoodT === null || t - state.lastGoodT >= BREAK_MS);
  const motion = nextMotion(afterBreak ? null : state.motion, raw);
  const { speed, heading } = motion;
  const full = state.seen?.count === REMEMBERED_FIXES;
  const earlier = full ? null : state.seen;
  const height = typeof ele === "number" && Number.isFinite(ele) ? ele : null;
  return {
    state: {
      seen: { t, lat, lon, accuracy, count: (earlier?.count ?? 0) + 1, earlier },
      seenBefore: full ? state.seen : state.seenBefore,
      doubted: [],
      motion: good ? motion : state.motion,
      lastGoodT: good ? t : state.lastGoodT,
    },
    passed: [
      ...passed,
      { lat, lon, t, accuracy, ele: height, speed, heading, good, moving: speed > MOVING_SPEED, afterBreak },
    ],
  };
}

/** The one filter in front of recording, guidance, scoring and the convoy. */
export function filterFix(state: FilterState, raw: RawFix): FilterStep {
  if (!isPlace(raw)) return { state, passed: [] };
  if (!state.seen || canFollow(state.seen, raw)) return pass({ state, passed: [] }, raw);
  const lastDoubted = state.doubted.at(-1);
  if (lastDoubted?.t === raw.t || holds(state.seen, raw) || holds(state.seenBefore, raw)) return { state, passed: [] };
  const doubted = lastDoubted && canFollow(lastDoubted, raw) ? [...state.doubted, raw] : [raw];
  if (doubted.length < FIXES_TO_OVERRIDE) return { state: { ...state, doubted }, passed: [] };
  return doubted.reduce(pass, { state: { ...state, motion: null, lastGoodT: null }, passed: [] });
}
