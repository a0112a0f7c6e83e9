import { bboxAround } from "@twotrack/core/geo/bbox";
import { useEffect, useMemo } from "react";
import type { Scene } from "../components/map/scene";
import { SOLID } from "../constants/theme";
import { useServices } from "../contexts/ServicesContext";
import type { Viewpoint } from "../services/maps/viewpoint";
import { useWatch } from "./useWatch";
import { useWords } from "./useWords";

const SURROUNDINGS_M = 800;

/** Marks what the driver tapped, and moves the view to what they searched for. */
export function useFindingScene(viewpoint: Viewpoint): Scene {
  const { t } = useWords();
  const found = useWatch(useServices().finder);
  const { finding } = found;
  useEffect(() => {
    if (found.searched && found.finding?.spot) viewpoint.fit(bboxAround(found.finding.spot, SURROUNDINGS_M));
  }, [found, viewpoint]);
  return useMemo((): Scene => {
    if (finding?.way)
      return { lines: [{ id: "finding", points: finding.way.points, color: `${SOLID.violet}70`, width: 12 }] };
    const look = { kind: "ring", color: SOLID.violet } as const;
    return finding?.spot ? { markers: [{ id: "finding", position: finding.spot, label: t("map.chosen"), look }] } : {};
  }, [finding, t]);
}
