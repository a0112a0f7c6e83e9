import type { Fix } from "../fixes/fix";
import type { LineMatch } from "../geo/line";
import { distanceM, type LatLon } from "../geo/point";

/**
 * Where a route passes one place several times, each pass is a guess at where the driver is. A guess gathers doubt, in
 * metres, when it does not advance as far as the vehicle drove and when it lies far from the fixes.
 */
interface Guess {
  alongM: number;
  doubt: number;
}

export interface Progress {
  /** The least doubted first. */
  guesses: Guess[];
  /** Where the guesses were made. */
  anchor: LatLon | null;
  alongM: number;
}

export const NO_PROGRESS: Progress = { guesses: [], anchor: null, alongM: 0 };

/** The most doubt that moving to another part of the route can cost. */
const JUMP_DOUBT = 150;
/** At the start, a later pass begins with this much more doubt than the first. */
const LATER_PASS_DOUBT = 30;
/** Shorter steps are mostly noise, which must not add up while the vehicle stands. */
const STEP_M = 10;
const USUAL_OFFSET_M = 16;

function firstGuesses(passes: LineMatch[]): Guess[] {
  const { alongM: firstM } = passes[0];
  return passes.map(({ alongM, offM }) => ({
    alongM,
    doubt: 2 * offM + (alongM - firstM > 100 ? LATER_PASS_DOUBT : 0),
  }));
}

function nextGuess({ alongM, offM }: LineMatch, earlier: Guess[], drivenM: number, accuracy: number): Guess {
  let doubt = Infinity;
  for (const guess of earlier) {
    const advanceM = alongM - guess.alongM;
    const mismatchM = Math.abs(advanceM - drivenM);
    // Of two jumps, the one forward and then the shorter one is the likelier.
    const jump = JUMP_DOUBT + Math.log1p(mismatchM) + (advanceM < -drivenM ? 5 : 0);
    doubt = Math.min(doubt, guess.doubt + Math.min(mismatchM, jump));
  }
  const offset = offM / Math.max(USUAL_OFFSET_M, accuracy);
  return { alongM, doubt: doubt + Math.min(drivenM, 2 * STEP_M) * Math.min(offset * offset, 2 * offset) };
}

/** `passes` holds at least one. */
export function advance(progress: Progress, passes: LineMatch[], fix: Fix): Progress {
  const { anchor } = progress;
  const drivenM = anchor ? distanceM(anchor, fix) : Infinity;
  const guesses = anchor
    ? passes.map((pass) => nextGuess(pass, progress.guesses, drivenM, fix.accuracy))
    : firstGuesses(passes);
  guesses.sort((a, b) => a.doubt - b.doubt);
  const { alongM, doubt: least } = guesses[0];
  if (drivenM < Math.max(fix.moving ? STEP_M : 3 * STEP_M, fix.accuracy))
    return { guesses: progress.guesses, anchor, alongM };
  for (const guess of guesses) guess.doubt -= least;
  return { guesses, anchor: { lat: fix.lat, lon: fix.lon }, alongM };
}

/** Progress that is sure of its place, as after a restart of the app. */
export function progressAt(alongM: number, anchor: LatLon): Progress {
  return { guesses: [{ alongM, doubt: 0 }], anchor, alongM };
}
