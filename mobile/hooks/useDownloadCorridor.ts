import { CORRIDOR_REACH_M, tilesAlong } from "@twotrack/core/cells/corridor";
import { CELL_ZOOM } from "@twotrack/core/cells/sheets";
import { bboxOf, widened } from "@twotrack/core/geo/bbox";
import type { LatLon } from "@twotrack/core/geo/point";
import { useAsk } from "../contexts/AskContext";
import { useServices } from "../contexts/ServicesContext";
import { sizeOf } from "../services/maps/shelf";
import { useWords } from "./useWords";

export interface CorridorOptions {
  /** Marks an event's map, which does not count against a free user's one area before this instant. */
  freeUntil?: number;
}

/** Offers the map along a line: shows its size, applies the free limit and downloads it. */
export function useDownloadCorridor(): (name: string, points: readonly LatLon[], options?: CorridorOptions) => void {
  const { areas, mapServer, faults } = useServices();
  const { t, format } = useWords();
  const ask = useAsk();
  return (name, points, options) =>
    void mapServer.sheetsFor(tilesAlong(points, CELL_ZOOM)).then((sheets) => {
      const bbox = widened(bboxOf(points), CORRIDOR_REACH_M);
      const act = (): Promise<string> => areas.add({ name, bbox, kind: "custom", ...options }, sheets);
      const body = `${t("areas.size")}: ${format.bytes(sizeOf(sheets))}`;
      ask.choice({ title: name, body, choices: [{ label: t("areas.download"), act }] });
    }, faults.report);
}
