import { bboxHolds, bboxOf } from "@twotrack/core/geo/bbox";
import type { LatLon } from "@twotrack/core/geo/point";
import { useEffect } from "react";
import { useServices } from "../contexts/ServicesContext";
import type { Viewpoint } from "../services/maps/viewpoint";
import { useViewpoint } from "./useViewpoint";

/** Shows the whole plan until the driver edits it. From then on the map holds still under their finger. */
export function usePlanViewpoint(): Viewpoint {
  const { planner } = useServices();
  const viewpoint = useViewpoint();

  useEffect(() => {
    const showAll = (): void => viewpoint.fit(bboxOf(planner.state.course?.geometry ?? planner.state.waypoints));
    if (planner.state.waypoints.length > 1) showAll();
    const stop = planner.store.subscribe((plan, before) => {
      if (plan.waypoints !== before.waypoints) {
        stop();
        viewpoint.letGo();
      } else if (plan.course && !before.course && !viewpoint.panned) showAll();
    });
    return stop;
  }, [planner, viewpoint]);

  // But the panel grows when there are figures to show, and must not swallow the waypoint that was just set.
  useEffect(() => {
    let added: LatLon | undefined;
    const stops = [
      planner.store.subscribe(({ waypoints }, before) => {
        if (waypoints !== before.waypoints)
          added = waypoints.at(-2) === before.waypoints.at(-1) ? waypoints.at(-1) : undefined;
      }),
      viewpoint.store.subscribe(({ frame }, before) => {
        if (frame === before.frame) added = undefined;
        if (added && bboxHolds(bboxOf([viewpoint.placeAt(0, 1), viewpoint.placeAt(1, 3)]), added))
          viewpoint.goTo(added, viewpoint.state.view.zoom);
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [planner, viewpoint]);

  return viewpoint;
}
