import { useCallback, useEffect, useState } from "react";
import { useServices } from "../contexts/ServicesContext";

const SHOWN_MS = 5000;

/** Whether something is in view, and a function that brings it into view for a few seconds from now. */
export function useBriefly(): [shown: boolean, show: () => void] {
  const { clock } = useServices().device;
  const [calls, setCalls] = useState(0);
  useEffect(() => (calls > 0 ? clock.after(SHOWN_MS, () => setCalls(0)) : undefined), [calls, clock]);
  return [calls > 0, useCallback(() => setCalls((count) => count + 1), [])];
}
