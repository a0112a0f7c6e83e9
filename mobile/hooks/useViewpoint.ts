import { useState } from "react";
import { useServices } from "../contexts/ServicesContext";
import { EUROPE, Viewpoint } from "../services/maps/viewpoint";

/** Starts where the home map is, or else follows the vehicle, heading up, at the given zoom. */
export function useViewpoint(followAtZoom?: number): Viewpoint {
  const { lastView } = useServices();
  const [viewpoint] = useState(() => {
    const { center, zoom } = lastView.state.camera ?? EUROPE;
    return new Viewpoint({ center, zoom: followAtZoom ?? zoom, heading: 0 }, followAtZoom !== undefined);
  });
  return viewpoint;
}
