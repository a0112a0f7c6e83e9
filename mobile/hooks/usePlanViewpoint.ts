import { bboxOf } from "@twotrack/core/geo/bbox";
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

  return viewpoint;
}
