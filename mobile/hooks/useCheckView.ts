import type { Route } from "@twotrack/core/contract/route";
import { bboxOf, widened } from "@twotrack/core/geo/bbox";
import type { RouteCheck } from "@twotrack/core/routing/check";
import { useEffect, useMemo, useState } from "react";
import { colouredLines, type EntryRef, findingMarkers, highlightOf } from "../components/check/checkScene";
import { type Colouring, type Share, sharesOf } from "../components/check/colouring";
import { entriesOf, type Entry, type Group } from "../components/check/entries";
import type { Scene } from "../components/map/scene";
import { endMarkers } from "../components/routes/routeScene";
import type { MapGestures } from "../device/types/flatMap";
import type { Viewpoint } from "../services/maps/viewpoint";
import { useViewpoint } from "./useViewpoint";
import { useWords } from "./useWords";

/** How much of the ground round a picked entry stays in view. */
const SURROUNDINGS_M = 200;

export interface CheckView {
  map: Scene & MapGestures & { viewpoint: Viewpoint };
  colouring: Colouring;
  colourBy: (colouring: Colouring) => void;
  shares: Share[];
  entries?: Record<Group, Entry[]>;
  picked?: EntryRef;
  pick: (ref?: EntryRef) => void;
}

/** How a check is shown: the colours of its line, and the entry that the map has moved to. */
export function useCheckView(route: Route | undefined, check: RouteCheck | undefined): CheckView {
  const wording = useWords();
  const { t } = wording;
  const viewpoint = useViewpoint();
  const [colouring, colourBy] = useState<Colouring>("surface");
  const [choice, setChoice] = useState<{ check?: RouteCheck; ref?: EntryRef }>({});
  const picked = choice.check === check ? choice.ref : undefined;
  const pick = (ref?: EntryRef): void => setChoice({ check, ref });

  const entries = useMemo(() => check && entriesOf(check, wording), [check, wording]);
  const shares = useMemo(() => (check ? sharesOf(check, colouring, t) : []), [check, colouring, t]);
  const lines = useMemo(() => (check ? colouredLines(check.line, shares) : []), [check, shares]);
  const found = useMemo(() => (check && entries ? findingMarkers(check.line, entries) : []), [check, entries]);
  const entry = picked && entries?.[picked.group][picked.index];
  const highlight = useMemo(() => check && entry && highlightOf(check.line, entry), [check, entry]);
  const scene = useMemo(
    () => ({
      lines: highlight ? [highlight.line, ...lines] : lines,
      markers: [...(route ? endMarkers(route, t) : []), ...(highlight ? [highlight.marker] : []), ...found],
    }),
    [route, t, lines, found, highlight],
  );

  useEffect(() => {
    if (highlight) viewpoint.fit(widened(bboxOf(highlight.line.points), SURROUNDINGS_M));
    else if (route) viewpoint.fit(bboxOf(route.geometry));
  }, [viewpoint, route, highlight]);

  const onMarkerTap = (id: string): void => pick(found.find((marker) => marker.id === id)?.ref ?? picked);
  return { map: { ...scene, viewpoint, onMarkerTap }, colouring, colourBy, shares, entries, picked, pick };
}
