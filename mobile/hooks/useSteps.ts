import { useEffect, useState } from "react";

/**
 * Counts from 0 to `last`, a step a frame, so that much can be mounted in several tasks. A deferred render would give way
 * to map painting every 5 ms, and take three times as long.
 */
export function useSteps(last: number): number {
  const [step, setStep] = useState(0);
  const goesOn = step < last;
  useEffect(() => {
    if (!goesOn) return;
    const frame = requestAnimationFrame(() => setStep(step + 1));
    return () => cancelAnimationFrame(frame);
  }, [step, goesOn]);
  return step;
}
