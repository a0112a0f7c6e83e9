import type { Route } from "@twotrack/core/contract/route";
import { useCallback } from "react";
import { useServices } from "../contexts/ServicesContext";
import { type Loaded, useLoaded } from "./useLoaded";
import { useWatch } from "./useWatch";

/** Loads again whenever the route is changed. */
export function useSavedRoute(id: string): Loaded<Route> {
  const { routes } = useServices();
  return useLoaded(
    useCallback(() => routes.get(id), [routes, id]),
    useWatch(routes, (state) => state.routes?.find((route) => route.id === id)),
  );
}
