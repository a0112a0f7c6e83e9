import { CELL_ZOOM } from "@twotrack/core/cells/sheets";
import type { Sheets } from "@twotrack/core/contract/catalogue";
import { type Bbox, bboxOf, cornersOf } from "@twotrack/core/geo/bbox";
import type { LatLon } from "@twotrack/core/geo/point";
import { type Tile, tileBbox, tileFromKey, tileKey } from "@twotrack/core/geo/tiles";
import type { TFunction } from "i18next";
import { SOLID } from "../../constants/theme";
import type { MapPolygon } from "../../device/types/flatMap";
import type { Scene } from "../map/scene";

const COVERED = `${SOLID.blue}29`;

/** One strip for each run of cells in a row, so that a large area is still few shapes. */
export function coverage(sheets: Sheets): MapPolygon[] {
  const has = (cell: Tile, step: number): boolean => tileKey({ ...cell, x: cell.x + step }) in sheets;
  const firsts = Object.keys(sheets)
    .map(tileFromKey)
    .filter((cell) => cell.z === CELL_ZOOM && !has(cell, -1));
  return firsts.map((first) => {
    let more = 0;
    while (has(first, more + 1)) more++;
    const bbox = bboxOf([first, { ...first, x: first.x + more }].flatMap((cell) => cornersOf(tileBbox(cell))));
    return { id: tileKey(first), points: cornersOf(bbox), fill: COVERED, outline: "transparent" };
  });
}

export function corridorScene(points: readonly LatLon[], sheets: Sheets): Scene {
  return { polygons: coverage(sheets), lines: [{ id: "line", points, color: SOLID.violet, width: 4 }] };
}

/** A marker's id is its corner's index. */
export function draftScene(bbox: Bbox, sheets: Sheets, t: TFunction): Scene {
  const corners = cornersOf(bbox);
  return {
    polygons: [...coverage(sheets), { id: "drawn", points: corners, fill: "transparent", outline: SOLID.violet }],
    markers: corners.map((position, index) => ({
      id: String(index),
      position,
      label: t("areas.corner", { number: index + 1 }),
      draggable: true,
      look: { kind: "dot", color: SOLID.violet },
    })),
  };
}
