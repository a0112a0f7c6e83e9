import type { LatLon } from "@twotrack/core/geo/point";
import type { TFunction } from "i18next";
import { SOLID } from "../../constants/theme";
import type { SurveyorState } from "../../services/survey/surveyor";
import type { MapMarker, Scene } from "../map/scene";

export function surveyScene(polygon: LatLon[]): Required<Pick<Scene, "lines" | "polygons">> {
  return {
    polygons:
      polygon.length > 2 ? [{ id: "area", points: polygon, fill: `${SOLID.violet}38`, outline: SOLID.violet }] : [],
    lines:
      polygon.length > 1 ? [{ id: "boundary", points: [...polygon, polygon[0]], color: SOLID.violet, width: 4 }] : [],
  };
}

/** Tapped corners can be dragged. Edges that cross are red, with a mark where they do. */
export function surveyorScene({ points, boundary: { polygon, crossing } }: SurveyorState, t: TFunction): Scene {
  const { lines, polygons } = surveyScene(polygon);
  const markers = points
    .flatMap((position, index) => (position.walked ? [] : { id: String(index), position }))
    .map((corner, before): MapMarker => ({
      ...corner,
      draggable: true,
      label: t("survey.corner", { number: before + 1 }),
      look: { kind: "badge", color: SOLID.violet, text: String(before + 1) },
    }));
  if (!crossing) return { lines, polygons, markers };
  for (const edge of crossing.edges)
    lines.push({
      id: `edge${edge}`,
      points: [polygon[edge], polygon[(edge + 1) % polygon.length]],
      color: SOLID.red,
      width: 6,
    });
  markers.push({
    id: "crossing",
    position: crossing.at,
    label: t("survey.crossing"),
    look: { kind: "badge", color: SOLID.red, text: "!" },
  });
  return { lines, markers };
}
