import { CELL_ZOOM } from "@twotrack/core/cells/sheets";
import { settlementSchema } from "@twotrack/core/contract/places";
import { type Bbox, bboxHolds, bboxOf, cornersOf } from "@twotrack/core/geo/bbox";
import { between, distanceM, type LatLon } from "@twotrack/core/geo/point";
import { tileAt, tilesIn } from "@twotrack/core/geo/tiles";
import { leastBy } from "@twotrack/core/work/collections";
import { useCallback, useState } from "react";
import { useServices } from "../contexts/ServicesContext";
import type { Viewpoint } from "../services/maps/viewpoint";
import type { Outline } from "./useOfferedSheets";
import { useWatch } from "./useWatch";
import { useWords } from "./useWords";

/** More than any distance within a cell, so that a town always beats a village. */
const RANK_STEP_M = 100_000;

export interface AreaDraft {
  bbox: Bbox | null;
  outline: Outline;
  moveCorner: (corner: number, to: LatLon) => void;
  fitToView: () => void;
  suggestName: () => Promise<string>;
}

export function useAreaDraft(viewpoint: Viewpoint): AreaDraft {
  const { reader } = useServices();
  const { t } = useWords();
  const [bbox, setBbox] = useState<Bbox | null>(null);
  const fitDownTo = (share: number): void =>
    setBbox(bboxOf([viewpoint.placeAt(0.16, 0.18), viewpoint.placeAt(0.86, share)]));
  const laidOut = useWatch(viewpoint, ({ frame }) => frame !== null);
  // The panel is not measured yet, and must not come to hide the lower corners.
  if (laidOut && !bbox) fitDownTo(0.55);

  const outline = useCallback((zoom: number) => (bbox ? tilesIn(bbox, zoom) : []), [bbox]);

  async function suggestName(): Promise<string> {
    if (!bbox) return t("areas.defaultName");
    const [northWest, , southEast] = cornersOf(bbox);
    const middle = between(northWest, southEast, 0.5);
    const inside =
      (await reader.places(tileAt(middle, CELL_ZOOM)))?.settlements.filter((place) => bboxHolds(bbox, place)) ?? [];
    const largest = leastBy(
      inside,
      (place) => settlementSchema.shape.kind.options.indexOf(place.kind) * RANK_STEP_M + distanceM(place, middle),
    );
    return largest ? t("areas.around", { place: largest.name }) : t("areas.defaultName");
  }

  return {
    bbox,
    outline,
    fitToView: () => fitDownTo(0.8),
    suggestName,
    moveCorner: (corner, to) => bbox && setBbox(bboxOf([to, cornersOf(bbox)[(corner + 2) % 4]])),
  };
}
