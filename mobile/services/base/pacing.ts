import { AppError } from "@twotrack/core/contract/error";
import { type Pace, POINTS_AT_ONCE } from "@twotrack/core/work/pace";
import type { Clock } from "../../device/types/system";

export const SLICE_MS = 14;

export function paceOn(clock: Pick<Clock, "breathe">, signal?: AbortSignal): Pace {
  let sliceBegan = Date.now();
  function goOn(): void {
    if (signal?.aborted) throw new AppError("common.cancelled");
  }
  return () => {
    if (Math.abs(Date.now() - sliceBegan) < SLICE_MS) return goOn();
    return clock.breathe().then(() => {
      sliceBegan = Date.now();
      goOn();
    });
  };
}

/** One pass over a line that can't pause. A long line's gets a task of its own, so that such passes don't add up. */
export async function apart<Line extends readonly unknown[], Outcome>(
  clock: Clock,
  line: Line,
  pass: (line: Line) => Outcome,
): Promise<Outcome> {
  if (line.length < POINTS_AT_ONCE) return pass(line);
  await clock.breathe();
  const outcome = pass(line);
  await clock.breathe();
  return outcome;
}
