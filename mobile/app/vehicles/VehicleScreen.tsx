import type { StaticScreenProps } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { EmptyState, Page, Segmented } from "../../components/ui";
import { VehicleDetails } from "../../components/vehicles/VehicleDetails";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { GaugesTab } from "../../components/obd/GaugesTab";
import { RemindersTab } from "../../components/upkeep/RemindersTab";

const TABS = {
  details: { words: "vehicles.details", Content: VehicleDetails },
  gauges: { words: "obd.title", Content: GaugesTab },
  reminders: { words: "reminders.title", Content: RemindersTab },
} as const;

type Tab = keyof typeof TABS;

export function VehicleScreen({ route: { params } }: StaticScreenProps<{ id: string; tab?: Tab }>): ReactNode {
  const { t } = useWords();
  const vehicle = useWatch(useServices().vehicles, ({ vehicles }) => vehicles.find(({ id }) => id === params.id));
  const [tab, setTab] = useState<Tab>(params.tab ?? "details");
  const { Content } = TABS[tab];
  const names = Object.fromEntries(Object.entries(TABS).map(([key, { words }]) => [key, t(words)]));
  return (
    <Page title={vehicle?.name ?? t("vehicles.title")}>
      {vehicle ? (
        <>
          <Segmented label={vehicle.name} options={names as Record<Tab, string>} value={tab} onChange={setTab} />
          <Content key={vehicle.id} vehicle={vehicle} />
        </>
      ) : (
        <EmptyState icon="car" title={t("vehicles.gone")} hint={t("vehicles.goneHint")} />
      )}
    </Page>
  );
}
