import { bboxOf } from "@twotrack/core/geo/bbox";
import { useCallback, useEffect, useMemo, useRef } from "react";
import type { Scene } from "../components/map/scene";
import { shownScene } from "../components/routes/routeScene";
import { useServices } from "../contexts/ServicesContext";
import type { Viewpoint } from "../services/maps/viewpoint";
import { useLoaded } from "./useLoaded";
import { useWatch } from "./useWatch";

/** The routes that the driver has switched on. The view moves to take in a new one. */
export function useShownRoutes(viewpoint: Viewpoint): Scene {
  const { shownRoutes, routes: library } = useServices();
  const { ids } = useWatch(shownRoutes);
  const versions = useWatch(library, ({ routes }) =>
    ids.map((id) => `${id}@${routes?.find((route) => route.id === id)?.updatedAt}`).join(),
  );
  const { value: routes } = useLoaded(
    useCallback(() => shownRoutes.load(), [shownRoutes]),
    versions,
  );
  const seen = useRef(ids);
  useEffect(() => {
    if (!routes) return;
    if (routes.some(({ id }) => !seen.current.includes(id)))
      viewpoint.fit(bboxOf(routes.flatMap(({ geometry }) => geometry)));
    seen.current = routes.map(({ id }) => id);
  }, [routes, viewpoint]);
  return useMemo(() => shownScene(routes ?? []), [routes]);
}
