import type { EventCourse, NoGoZone } from "@twotrack/core/contract/event";
import { travel } from "@twotrack/core/geo/point";
import { inCourseOrder } from "@twotrack/core/scoring/next";
import type { ScoringState } from "@twotrack/core/scoring/step";
import { SOLID } from "../../constants/theme";
import type { MapPolygon } from "../../device/types/flatMap";
import type { Scene } from "../map/scene";
import { pieceLines } from "../routes/courseLines";

const CIRCLE = Array.from({ length: 24 }, (_, index) => index * 15);

export function zoneShape({ id, polygon }: NoGoZone): MapPolygon {
  return { id, points: polygon, fill: `${SOLID.red}40`, outline: SOLID.red };
}

/** A marker's id is its checkpoint's. */
export function courseScene(
  { checkpoints, stages, zones }: EventCourse,
  { done = {}, draggable = false }: { done?: ScoringState["done"]; draggable?: boolean } = {},
): Required<Pick<Scene, "lines" | "polygons" | "markers">> {
  const colorOf = (id: string): string => (done[id] ? SOLID.green : SOLID.amber);
  const circles = checkpoints.map((checkpoint) => ({
    id: checkpoint.id,
    points: CIRCLE.map((heading) => travel(checkpoint, heading, checkpoint.radiusM)),
    fill: `${colorOf(checkpoint.id)}30`,
    outline: colorOf(checkpoint.id),
  }));
  return {
    lines: pieceLines(stages.filter(({ line }) => line.length > 1).map(({ line }) => ({ points: line }))),
    polygons: [...zones.map(zoneShape), ...circles],
    markers: inCourseOrder(checkpoints).map(({ id, lat, lon, name }, index) => ({
      id,
      position: { lat, lon },
      label: name,
      draggable,
      look: { kind: "badge", color: colorOf(id), text: String(index + 1) },
    })),
  };
}
