import type { Route } from "@twotrack/core/contract/route";
import { MeasuredLine } from "@twotrack/core/geo/line";
import { useCallback } from "react";
import { useServices } from "../contexts/ServicesContext";
import { paceOn } from "../services/base/pacing";
import { type Loaded, useLoaded } from "./useLoaded";
import { useWatch } from "./useWatch";

/** Loads again whenever the route is changed. */
export function useSavedRoute(id: string): Loaded<Route> {
  const { routes, device } = useServices();
  return useLoaded(
    useCallback(async () => {
      const route = await routes.get(id);
      // Ahead of the render, which could not pause for it.
      await MeasuredLine.paced(route.geometry, paceOn(device.clock));
      return route;
    }, [routes, device, id]),
    useWatch(routes, (state) => state.routes?.find((route) => route.id === id)),
  );
}
