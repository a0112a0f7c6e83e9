import { climbOf } from "@twotrack/core/geo/climb";
import type { LinePoint } from "@twotrack/core/geo/point";
import { type ReactNode, useMemo } from "react";
import { useShortWindow } from "../../hooks/useLowWindow";
import { useWords } from "../../hooks/useWords";
import { Stats } from "../ui";
import { HeightChart } from "./HeightChart";

/** The chart, for a panel's details, wherever `CourseFigures` has left it out. */
export function SpareChart({ geometry }: { geometry: LinePoint[] }): ReactNode {
  return useShortWindow() && <HeightChart geometry={geometry} />;
}

/** In a short window the chart gives way to the map. */
export function CourseFigures({ geometry, distanceM }: { geometry: LinePoint[]; distanceM: number }): ReactNode {
  const { t, format } = useWords();
  const { ascentM, descentM } = useMemo(() => climbOf(geometry), [geometry]);
  const short = useShortWindow();
  return (
    <>
      <Stats
        stats={[
          { icon: "swap-horizontal", label: t("route.distance"), value: format.distance(distanceM) },
          { icon: "trending-up", tone: "success", label: t("route.ascent"), value: format.height(ascentM) },
          { icon: "trending-down", tone: "warning", label: t("route.descent"), value: format.height(descentM) },
        ]}
      />
      {!short && <HeightChart geometry={geometry} />}
    </>
  );
}
