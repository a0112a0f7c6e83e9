import { isCurrent } from "@twotrack/core/weather/outlook";
import type { ReactNode } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWhileFocused } from "../../hooks/useWhileFocused";
import { useWords } from "../../hooks/useWords";
import { ageText } from "../../services/base/age";
import type { Wording } from "../../services/base/words";
import type { AlertsState } from "../../services/weather/alerts";
import { Loading, Row, type RowProps } from "../ui";
import { SEVERITY_TONES } from "./AlertCard";
import { momentText } from "./moments";

/** "No alerts" is said only of fresh news that covers the driver's place and whole route. */
function summaryOf({ outlook, reviewedAt }: AlertsState, wording: Wording): RowProps {
  const { t } = wording;
  const unknown = { icon: "help", tone: "warning", title: t("weather.unknown") } as const;
  if (!outlook) return { ...unknown, description: t("weather.coverage.unasked") };
  const { alerts, checkedAt, coverage, failing } = outlook;
  const description = [
    checkedAt &&
      t("weather.checked", {
        time: momentText(wording, checkedAt, reviewedAt),
        age: ageText(wording, reviewedAt - checkedAt),
      }),
    failing && t("weather.errors.sourceDown"),
    coverage !== "whole" && t(`weather.coverage.${coverage}`),
  ]
    .filter(Boolean)
    .join(" ");
  if (alerts.length > 0)
    return {
      icon: "warning",
      tone: SEVERITY_TONES[alerts[0].severity],
      title: t("weather.alerts", { count: alerts.length }),
      description,
    };
  const isClear = coverage === "whole" && isCurrent(outlook, reviewedAt);
  return isClear
    ? { icon: "checkmark", tone: "success", title: t("weather.noAlerts"), description }
    : { ...unknown, description };
}

/** How many alerts there are, and how old that news is. Keeps them up to date while it shows. */
export function OutlookRow({ onPress }: Pick<RowProps, "onPress">): ReactNode {
  const { weatherAlerts, locator } = useServices();
  const state = useWatch(weatherAlerts);
  const wording = useWords();
  useWhileFocused(() => weatherAlerts.watch());
  useWhileFocused(() => locator.hold("foreground"));
  if (state.fetching && !state.outlook) return <Loading label={wording.t("weather.loadingAlerts")} />;
  return <Row {...summaryOf(state, wording)} onPress={onPress} />;
}
