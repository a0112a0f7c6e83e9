import { useEffect, useState } from "react";
import { useServices } from "../contexts/ServicesContext";

/** The phone's time, renewed this often. */
export function useNow(everyMs: number = 5000): number {
  const { device, schedule } = useServices();
  const [tick, setTick] = useState(() => ({ now: device.clock.now() }));
  useEffect(
    () => schedule.after(everyMs, () => setTick({ now: device.clock.now() })),
    [device, schedule, everyMs, tick],
  );
  return tick.now;
}
