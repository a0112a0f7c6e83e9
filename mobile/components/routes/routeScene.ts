import type { Route } from "@twotrack/core/contract/route";
import type { TFunction } from "i18next";
import { SOLID } from "../../constants/theme";
import type { MapMarker, Scene } from "../map/scene";
import { courseLines } from "./courseLines";

const SHOWN_COLORS = [SOLID.violet, SOLID.blue, SOLID.red, SOLID.green, SOLID.amber, SOLID.slate];
/** More would hide the line, and slow the map. */
export const MOST_MARKERS = 100;

export function endMarkers({ geometry }: Route, t: TFunction): MapMarker[] {
  return [
    {
      id: "finish",
      position: geometry[geometry.length - 1],
      label: t("route.finish"),
      look: { kind: "badge", color: SOLID.red, text: "B" },
    },
    {
      id: "start",
      position: geometry[0],
      label: t("route.start"),
      look: { kind: "badge", color: SOLID.green, text: "A" },
    },
  ];
}

/** A route with its ends and its named waypoints. */
export function routeScene(route: Route, t: TFunction): Scene {
  const places = route.waypoints.flatMap(({ name, ...position }, index): MapMarker[] =>
    name ? [{ id: `place-${index}`, position, label: name, look: { kind: "named", color: SOLID.slate, name } }] : [],
  );
  return { lines: courseLines(route), markers: [...places.slice(0, MOST_MARKERS), ...endMarkers(route, t)] };
}

/** Several routes, each in a colour of its own and with its name half-way. */
export function shownScene(routes: Route[]): Scene {
  const colorOf = (index: number): string => SHOWN_COLORS[index % SHOWN_COLORS.length];
  return {
    lines: routes.flatMap((route, index) =>
      courseLines(route, colorOf(index)).map((line) => ({ ...line, id: `${route.id}-${line.id}` })),
    ),
    markers: routes.map(({ id, name, geometry }, index) => ({
      id: `route-${id}`,
      position: geometry[geometry.length >> 1],
      label: name,
      look: { kind: "named", color: colorOf(index), name },
    })),
  };
}
