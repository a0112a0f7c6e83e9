import type { Span } from "@twotrack/core/contract/route";
import type { MeasuredLine } from "@twotrack/core/geo/line";
import { type Guidance, routeOf } from "@twotrack/core/guidance/journey";
import { useMemo } from "react";
import { courseLines } from "../components/routes/courseLines";
import { WHITE } from "../constants/theme";
import type { MapLine } from "../device/types/flatMap";
import type { Guide } from "../services/guide/guide";
import { useWatchIfAny } from "./useWatch";

const DRIVEN = "#8B95A5";
const CUT_EVERY_M = 2000;

/** It runs backwards, so that its dashes stay in place as its start moves on. */
function stretchLines(
  name: string,
  line: MeasuredLine,
  spans: Span[],
  { fromM, toM }: Span,
  color?: string,
): MapLine[] {
  if (toM <= fromM) return [];
  const straightSpans = spans
    .filter((span) => span.toM > fromM && span.fromM < toM)
    .map((span) => ({ fromM: Math.max(toM - span.toM, 0), toM: toM - Math.max(span.fromM, fromM) }))
    .reverse();
  const lines = courseLines({ geometry: line.slice(toM, fromM), straightSpans }, color);
  return lines.map((one) => ({ ...one, id: `${name}-${one.id}` }));
}

function isCasing({ color }: MapLine): boolean {
  return color === WHITE;
}

function drivenM(guidance: Guidance): number {
  const { joinedAtM, progress } = routeOf(guidance).state;
  return joinedAtM === null ? 0 : progress.alongM;
}

/**
 * The route, grey behind the vehicle. It is grey up to a cut a little way ahead, and a short line in the route's colour
 * covers that as far back as the vehicle. A fix changes only the short line.
 */
export function useRouteLines(guide: Guide | undefined): MapLine[] {
  const line = useWatchIfAny(guide, ({ guidance }) => guidance && routeOf(guidance).line);
  const spans = useWatchIfAny(guide, ({ guidance }) => guidance && routeOf(guidance).course.straightSpans);
  const alongM = useWatchIfAny(guide, ({ guidance }) => guidance && drivenM(guidance)) ?? 0;
  const cutM = Math.min(Math.ceil(alongM / CUT_EVERY_M) * CUT_EVERY_M, line?.lengthM ?? 0);
  const whole = useMemo(() => {
    if (!line || !spans) return [];
    return [
      ...stretchLines("driven", line, spans, { fromM: 0, toM: cutM }, DRIVEN),
      ...stretchLines("ahead", line, spans, { fromM: cutM, toM: line.lengthM }),
    ].sort((a, b) => Number(isCasing(b)) - Number(isCasing(a)));
  }, [line, spans, cutM]);
  return useMemo(() => {
    const near = line && spans ? stretchLines("near", line, spans, { fromM: alongM, toM: cutM }) : [];
    return [...whole, ...near.filter((one) => !isCasing(one))];
  }, [whole, line, spans, alongM, cutM]);
}
