import { CELL_ZOOM } from "@twotrack/core/cells/sheets";
import { settlementSchema } from "@twotrack/core/contract/places";
import { type Bbox, bboxHolds, bboxOf, cornersOf } from "@twotrack/core/geo/bbox";
import { placeAtOffset } from "@twotrack/core/geo/camera";
import { between, distanceM, type LatLon } from "@twotrack/core/geo/point";
import { tileAt, tilesIn } from "@twotrack/core/geo/tiles";
import { leastBy } from "@twotrack/core/work/collections";
import { useCallback, useEffect, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useServices } from "../contexts/ServicesContext";
import type { Viewpoint } from "../services/maps/viewpoint";
import { useAskBeforeLeaving } from "./useAskBeforeLeaving";
import type { Outline } from "./useOfferedSheets";
import { useWatch } from "./useWatch";
import { useWords } from "./useWords";

/** More than any distance within a cell, so that a town always beats a village. */
const RANK_STEP_M = 100_000;
/** The share of the home map's width and height that a new rectangle takes. */
const FIRST_SHARE = 0.9;

export interface AreaDraft {
  bbox: Bbox;
  /** The rectangle reaches out of the view, or is lost in it. */
  illFitting: boolean;
  outline: Outline;
  moveCorner: (corner: number, to: LatLon) => void;
  fitToView: () => void;
  suggestName: () => Promise<string>;
}

function diagonalM(bbox: Bbox): number {
  const [northWest, , southEast] = cornersOf(bbox);
  return distanceM(northWest, southEast);
}

/** The rectangle starts as what the home map showed. */
export function useAreaDraft(viewpoint: Viewpoint, { roundDriver = false } = {}): AreaDraft {
  const { reader, locator } = useServices();
  const { t } = useWords();
  const { width, height } = useWindowDimensions();
  const [first] = useState(() => {
    const { view } = viewpoint.state;
    const center = (roundDriver && locator.state.fix) || view.center;
    return bboxOf(
      [-FIRST_SHARE / 2, FIRST_SHARE / 2].map((share) =>
        placeAtOffset({ ...view, center }, { x: share * width, y: share * height }),
      ),
    );
  });
  const [bbox, setBbox] = useState(first);
  useAskBeforeLeaving(bbox !== first);
  useEffect(() => viewpoint.fit(first), [viewpoint, first]);
  const outline = useCallback((zoom: number) => tilesIn(bbox, zoom), [bbox]);

  const inView = (margin: number): Bbox =>
    bboxOf([viewpoint.placeAt(margin, margin), viewpoint.placeAt(1 - margin, 1 - margin)]);
  const illFitting = useWatch(viewpoint, ({ frame }) => {
    const shown = inView(0);
    const inside = cornersOf(bbox).every((corner) => bboxHolds(shown, corner));
    return frame !== null && (!inside || diagonalM(bbox) < diagonalM(shown) / 4);
  });

  function change(to: Bbox): void {
    // The map holds still from now on, though the panel grows and shrinks.
    viewpoint.letGo();
    setBbox(to);
  }

  async function suggestName(): Promise<string> {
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
    illFitting,
    outline,
    fitToView: () => change(inView(0.12)),
    suggestName,
    moveCorner: (corner, to) => change(bboxOf([to, cornersOf(bbox)[(corner + 2) % 4]])),
  };
}
