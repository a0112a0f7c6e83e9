import type { LatLon } from "@twotrack/core/geo/point";
import type { TFunction } from "i18next";
import { SOLID, WHITE } from "../../constants/theme";
import type { MapLine } from "../../device/types/flatMap";
import type { MapMarker } from "../map/scene";

export function trackLines(segments: LatLon[][]): MapLine[] {
  return segments.map((points, index) => ({ id: `track-${index}`, points, color: SOLID.red, width: 5 }));
}

export function casedTrackLines(segments: LatLon[][]): MapLine[] {
  const lines = trackLines(segments);
  return [...lines.map((line) => ({ ...line, id: `${line.id}-casing`, color: WHITE, width: 9 })), ...lines];
}

export function waypointMarkers(waypoints: LatLon[], t: TFunction): MapMarker[] {
  return waypoints.map((position, index) => ({
    id: `marked-${index}`,
    position,
    label: t("recording.waypoint", { number: index + 1 }),
    look: { kind: "badge", color: SOLID.amber, text: String(index + 1) },
  }));
}
