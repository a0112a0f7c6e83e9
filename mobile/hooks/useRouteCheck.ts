import type { Route } from "@twotrack/core/contract/route";
import type { RouteCheck } from "@twotrack/core/routing/check";
import { useCallback } from "react";
import { useServices } from "../contexts/ServicesContext";
import { type Loaded, useLoaded } from "./useLoaded";
import { useProfile } from "./useProfile";
import { useWatch } from "./useWatch";

/** Checks again when the vehicle, the date or the map changes. Leaving the screen stops it. */
export function useRouteCheck(route: Route | undefined): Loaded<RouteCheck | undefined> {
  const { routeChecks } = useServices();
  const profile = useProfile();
  return useLoaded(
    useCallback(
      async (signal: AbortSignal) => route && routeChecks.check(route, profile, signal),
      [routeChecks, route, profile],
    ),
    useWatch(routeChecks, ({ mapRevision }) => mapRevision),
  );
}
