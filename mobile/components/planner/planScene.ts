import type { TFunction } from "i18next";
import { SOLID } from "../../constants/theme";
import type { PlannerState } from "../../services/routes/planner";
import type { Scene } from "../map/scene";
import { pieceLines } from "../routes/courseLines";

export function waypointColor(index: number, count: number): string {
  return index === 0 ? SOLID.green : index === count - 1 ? SOLID.red : SOLID.violet;
}

/** A marker's id is its waypoint's index. It sits where the route meets the trail, once that is known. */
export function planScene({ waypoints, legs }: Pick<PlannerState, "waypoints" | "legs">, t: TFunction): Scene {
  return {
    lines: pieceLines(legs.flatMap(({ leg }) => (leg ? [{ points: leg.line.points, straight: leg.straight }] : []))),
    markers: waypoints.map((waypoint, index) => ({
      id: String(index),
      position: (index === 0 ? legs[0]?.leg?.line.points[0] : legs[index - 1]?.leg?.line.points.at(-1)) ?? waypoint,
      label: t("planner.waypoint", { number: index + 1 }),
      draggable: true,
      look: { kind: "badge", color: waypointColor(index, waypoints.length), text: String(index + 1) },
    })),
  };
}
