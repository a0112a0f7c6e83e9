import { routeOf } from "@twotrack/core/guidance/journey";
import { useMemo } from "react";
import type { LiveScene, MapMarker } from "../components/map/scene";
import { SOLID, WHITE } from "../constants/theme";
import { useServices } from "../contexts/ServicesContext";
import { useRouteLines } from "./useRouteLines";
import { useWatchIfAny } from "./useWatch";

/** A file can name thousands of places, and each marker is a view of its own. */
const MOST_MARKERS = 12;

/** The route, any detour and blocked stretches, and the named waypoints that come next. */
export function useGuideScene(wanted: boolean): LiveScene {
  const services = useServices();
  const guide = wanted ? services.guide : undefined;
  const route = useRouteLines(guide);
  const detour = useWatchIfAny(guide, ({ guidance }) => guidance?.detour && guidance.course.geometry);
  const blocked = useWatchIfAny(guide, (state) => state.blocked);
  const stops = useWatchIfAny(guide, (state) => state.stops);
  const nextStop =
    useWatchIfAny(
      guide,
      ({ guidance, stops: all }) =>
        guidance && all.findIndex(({ alongM }) => alongM + 100 > routeOf(guidance).state.progress.alongM),
    ) ?? -1;
  return {
    lines: useMemo(
      () => [
        ...route,
        ...(blocked ?? []).map((points, i) => ({ id: `blocked-${i}`, points, color: SOLID.red, width: 8 })),
        ...(detour
          ? [
              { id: "detour-casing", points: detour, color: WHITE, width: 11 },
              { id: "detour", points: detour, color: SOLID.blue, width: 7 },
            ]
          : []),
      ],
      [route, detour, blocked],
    ),
    markers: useMemo(
      () =>
        (!stops || nextStop < 0 ? [] : stops.slice(nextStop, nextStop + MOST_MARKERS)).flatMap(
          ({ name, number, position }): MapMarker[] =>
            name
              ? [{ id: `stop-${number}`, position, label: name, look: { kind: "named", color: SOLID.violet, name } }]
              : [],
        ),
      [stops, nextStop],
    ),
  };
}
