import type { Totals } from "@twotrack/core/contract/track";
import { movingSpeed, stopwatch } from "@twotrack/core/recording/figures";
import type { ReactNode } from "react";
import { useWords } from "../../hooks/useWords";
import { Stats } from "../ui";

export function TrackFigures({ totals }: { totals: Totals }): ReactNode {
  const { t, format } = useWords();
  return (
    <Stats
      stats={[
        { icon: "swap-horizontal", label: t("route.distance"), value: format.distance(totals.distanceM) },
        { icon: "time", tone: "secondary", label: t("recording.time"), value: stopwatch(totals.durationS) },
        { icon: "trending-up", tone: "success", label: t("route.ascent"), value: format.height(totals.ascentM) },
      ]}
    />
  );
}

export function MovingFigures({ totals }: { totals: Totals }): ReactNode {
  const { t, format } = useWords();
  const speed = format.speed(movingSpeed(totals));
  return (
    <Stats
      stats={[
        { icon: "stopwatch", label: t("recording.movingTime"), value: stopwatch(totals.movingS) },
        { icon: "speedometer", tone: "warning", label: t("recording.movingSpeed"), value: speed },
      ]}
    />
  );
}
