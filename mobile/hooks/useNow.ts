import { useIsFocused } from "@react-navigation/native";
import { clamp } from "@twotrack/core/geo/point";
import { useEffect, useState } from "react";
import { useServices } from "../contexts/ServicesContext";

/** The phone's time, renewed this often while the screen is in front. */
export function useNow(everyMs: number = 5000): number {
  const { device, schedule } = useServices();
  const focused = useIsFocused();
  const [tick, setTick] = useState(() => ({ now: device.clock.now() }));
  useEffect(() => {
    const leftMs = clamp(tick.now + everyMs - device.clock.now(), 0, everyMs);
    if (focused) return schedule.after(leftMs, () => setTick({ now: device.clock.now() }));
  }, [device, schedule, everyMs, tick, focused]);
  return tick.now;
}
