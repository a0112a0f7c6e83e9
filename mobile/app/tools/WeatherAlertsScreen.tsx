import type { ReactNode } from "react";
import { Card, Failure, List, Notice, Page, RoundButton } from "../../components/ui";
import { AlertCard } from "../../components/weather/AlertCard";
import { OutlookRow } from "../../components/weather/OutlookRow";
import { useServices } from "../../contexts/ServicesContext";
import { usePermission } from "../../hooks/usePermission";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";

export function WeatherAlertsScreen(): ReactNode {
  const { weatherAlerts, locator, device } = useServices();
  const { outlook, reviewedAt, fetching, problem } = useWatch(weatherAlerts);
  const located = useWatch(locator, ({ fix }) => fix !== null);
  const { t } = useWords();
  // So that a severe alert can reach the driver on the way.
  usePermission(device.notifications, { ask: true });
  const refresh = (): Promise<void> => weatherAlerts.refresh();
  return (
    <Page
      list
      title={t("weather.alertsTitle")}
      subtitle={t("weather.alertsSubtitle")}
      actions={
        <RoundButton kind="glass" icon="refresh" label={t("weather.refresh")} disabled={fetching} onPress={refresh} />
      }
    >
      <List
        items={outlook?.alerts ?? []}
        keyOf={({ id }) => id}
        show={(alert) => <AlertCard alert={alert} now={reviewedAt} />}
        above={
          <Card>
            <OutlookRow />
            {!located && <Notice icon="locate" tone="warning" text={t("weather.noPosition")} />}
            {problem && <Failure problem={problem} retry={refresh} />}
          </Card>
        }
      />
    </Page>
  );
}
