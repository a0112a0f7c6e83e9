import type { TFunction } from "i18next";
import { SOLID } from "../../constants/theme";
import { middleOfLeg, type PlannerState } from "../../services/routes/planner";
import type { MapMarker, Scene } from "../map/scene";
import { OFF_TRAIL, pieceLines } from "../routes/courseLines";

/** With more legs than this, their handles would hide the line. */
const MOST_HANDLES = 30;
const HANDLE = "before-";

/** The waypoint that a marker stands for, or the one before which its handle inserts. */
export function markerMeaning(id: string): { index: number; inserts: boolean } {
  return { index: Number(id.replace(HANDLE, "")), inserts: id.startsWith(HANDLE) };
}

export function waypointColor(index: number, count: number): string {
  return index === 0 ? SOLID.green : index === count - 1 ? SOLID.red : SOLID.violet;
}

/** A waypoint's marker sits where the route meets the trail, once that is known. */
export function planScene({ waypoints, legs }: Pick<PlannerState, "waypoints" | "legs">, t: TFunction): Scene {
  const handles = (legs.length > MOST_HANDLES ? [] : legs).flatMap(({ leg }, at): MapMarker[] => {
    if (!leg) return [];
    const label = t("planner.insert", { from: at + 1, to: at + 2 });
    const position = middleOfLeg({ waypoints, legs }, at + 1);
    return [
      {
        id: `${HANDLE}${at + 1}`,
        position,
        label,
        draggable: true,
        look: { kind: "badge", color: SOLID.slate, text: "+", small: true },
      },
    ];
  });
  return {
    lines: pieceLines(
      legs.flatMap(({ leg }) => (leg ? [{ points: leg.line.points, dash: leg.straight ? OFF_TRAIL : undefined }] : [])),
    ),
    markers: handles.concat(
      waypoints.map((waypoint, index) => ({
        id: String(index),
        position: (index === 0 ? legs[0]?.leg?.line.points[0] : legs[index - 1]?.leg?.line.points.at(-1)) ?? waypoint,
        label: t("planner.waypoint", { number: index + 1 }),
        draggable: true,
        look: { kind: "badge", color: waypointColor(index, waypoints.length), text: String(index + 1) },
      })),
    ),
  };
}
