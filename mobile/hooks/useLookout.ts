import { distanceM, type LatLon } from "@twotrack/core/geo/point";
import { useCallback, useEffect, useState } from "react";
import { useServices } from "../contexts/ServicesContext";
import { type Loaded, useLoaded } from "./useLoaded";
import { useWatch } from "./useWatch";
import { useWhileFocused } from "./useWhileFocused";

const LOOK_AGAIN_M = 60;

/** Has the peak finder look round from the driver's place, and again once they have moved on. */
export function useLookout(): Loaded<unknown> & { placed: boolean } {
  const { peakFinder, locator } = useServices();
  const [place, setPlace] = useState<LatLon | null>(null);
  const looked = useLoaded(
    useCallback(async (signal) => place && peakFinder.lookFrom(place, signal).then(() => place), [peakFinder, place]),
  );
  const movedTo = useWatch(locator, ({ fix }) =>
    fix && (!place || distanceM(place, fix) > LOOK_AGAIN_M) ? fix : null,
  );
  // In a moving vehicle, a look that began again with every move would never end.
  if (movedTo && (!place || looked.value || looked.problem)) setPlace(movedTo);
  useWhileFocused(() => {
    void locator.ask("foreground");
    return locator.hold("foreground");
  });
  useEffect(() => () => peakFinder.forget(), [peakFinder]);
  return { ...looked, placed: place !== null };
}
