import { useEffect, useState } from "react";
import { useServices } from "../contexts/ServicesContext";

/** The time, read again every minute. */
export function useMinute(): number {
  const { device, schedule } = useServices();
  const [now, setNow] = useState(() => device.clock.now());
  useEffect(() => schedule.after(60_000, () => setNow(device.clock.now())), [now, device, schedule]);
  return now;
}
