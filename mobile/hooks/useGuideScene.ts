import { routeOf } from "@twotrack/core/guidance/journey";
import { useMemo } from "react";
import type { MapMarker } from "../components/map/scene";
import { courseLines } from "../components/routes/courseLines";
import { SOLID, WHITE } from "../constants/theme";
import { useServices } from "../contexts/ServicesContext";
import type { MapLine } from "../device/types/flatMap";
import { useWatch } from "./useWatch";

/** A file can name thousands of places, and each marker is a view of its own. */
const MOST_MARKERS = 12;

/** The route, any detour and blocked stretches, and the named waypoints that come next. */
export function useGuideScene(): { lines: MapLine[]; markers: MapMarker[] } {
  const { guide } = useServices();
  const route = useWatch(guide, ({ guidance }) => guidance && routeOf(guidance).course);
  const detour = useWatch(guide, ({ guidance }) => guidance?.detour && guidance.course.geometry);
  const blocked = useWatch(guide, (state) => state.blocked);
  const stops = useWatch(guide, (state) => state.stops);
  const nextStop = useWatch(guide, ({ guidance }) =>
    guidance ? stops.findIndex(({ alongM }) => alongM + 100 > routeOf(guidance).state.progress.alongM) : -1,
  );
  return {
    lines: useMemo(
      () => [
        ...(route ? courseLines(route) : []),
        ...blocked.map((points, i) => ({ id: `blocked-${i}`, points, color: SOLID.red, width: 8 })),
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
        (nextStop < 0 ? [] : stops.slice(nextStop, nextStop + MOST_MARKERS)).flatMap(
          ({ name, number, position }): MapMarker[] =>
            name
              ? [{ id: `stop-${number}`, position, label: name, look: { kind: "named", color: SOLID.violet, name } }]
              : [],
        ),
      [stops, nextStop],
    ),
  };
}
