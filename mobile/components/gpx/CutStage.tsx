import { fittedName } from "@twotrack/core/contract/basics";
import type { Route, Span } from "@twotrack/core/contract/route";
import { bboxOf, widened } from "@twotrack/core/geo/bbox";
import { partsOf } from "@twotrack/core/gpx/reshape";
import { type ReactNode, useEffect, useMemo } from "react";
import { SOLID } from "../../constants/theme";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import type { Cuts } from "../../hooks/useCuts";
import { useShowSavedRoutes } from "../../hooks/useShowSavedRoutes";
import { useViewpoint } from "../../hooks/useViewpoint";
import { useWords } from "../../hooks/useWords";
import { paceOn } from "../../services/base/pacing";
import { saveAll } from "../../services/gpx/saveAll";
import type { SheetContent } from "../map/MapSheet";
import { MapStage } from "../map/MapStage";
import { MapTitle } from "../map/MapTitle";
import { OFF_TRAIL } from "../routes/courseLines";
import { Button } from "../ui";
import { partLines } from "./chain";

interface CutStageProps extends SheetContent {
  title: string;
  route: Route;
  cuts: Cuts;
  /** One for each cut. */
  badges: { label: string; text: string; color: string }[];
  /** What becomes a new route, with what is added to its name. */
  parts: (Span & { ending?: string })[];
  save: { label: string; name: string; disabled?: boolean };
}

/** A route with cuts to drag along it. Its parts are saved as new routes, and it stays as it is. */
export function CutStage({ title, route, cuts, badges, parts, save, summary, details }: CutStageProps): ReactNode {
  const { routes, device } = useServices();
  const { t } = useWords();
  const ask = useAsk();
  const showSaved = useShowSavedRoutes();
  const viewpoint = useViewpoint();
  const { line } = cuts;
  // With a margin, so that the markers at the ends can be grabbed.
  useEffect(() => viewpoint.fit(widened(bboxOf(line.points), Math.min(line.lengthM / 20, 20_000))), [viewpoint, line]);
  const lines = useMemo(
    () => [
      { id: "whole", points: line.points, color: SOLID.slate, width: 4, dash: OFF_TRAIL },
      ...partLines(parts.map(({ fromM, toM }) => line.slice(fromM, toM))),
    ],
    [line, parts],
  );

  async function saveAs(name: string): Promise<void> {
    const courses = await partsOf(route, parts, paceOn(device.clock));
    const drafts = courses.map((course, i) => ({
      ...course,
      name: fittedName(name, parts[i].ending),
      source: route.source,
    }));
    showSaved(await saveAll(routes, drafts));
  }
  const askName = (): void => ask.name({ title: save.label, initial: save.name, act: saveAs });
  return (
    <MapStage
      viewpoint={viewpoint}
      lines={lines}
      markers={badges.map(({ label, ...badge }, i) => ({
        id: `cut-${i}`,
        position: line.pointAt(cuts.atM[i]),
        label,
        draggable: true,
        look: { kind: "badge", ...badge },
      }))}
      onMarkerDrop={(id, place) => cuts.drop(Number(id.replace("cut-", "")), place)}
      top={<MapTitle title={title} subtitle={t("gpx.dragHint")} />}
      sheet={{
        details,
        summary: (
          <>
            {summary}
            <Button large icon="checkmark" label={save.label} disabled={save.disabled} onPress={askName} />
          </>
        ),
      }}
    />
  );
}
