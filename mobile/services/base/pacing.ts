import { AppError } from "@twotrack/core/contract/error";
import type { Pace } from "@twotrack/core/work/pace";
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
