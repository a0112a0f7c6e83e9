import { useNavigation } from "@react-navigation/native";
import { VEHICLE_PRESETS } from "@twotrack/core/contract/vehicle";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button, Card, FadeIn, layout, Notice, Page } from "../../components/ui";
import { VehicleRow } from "../../components/vehicles/VehicleRow";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";

const TOOLS = [
  { tab: "gauges", icon: "speedometer", words: "obd.title" },
  { tab: "reminders", icon: "alarm", words: "reminders.title" },
] as const;

export function VehiclesScreen(): ReactNode {
  const { vehicles: garage } = useServices();
  const { vehicles, activeId } = useWatch(garage);
  const { t } = useWords();
  const navigation = useNavigation();
  const ask = useAsk();
  const open = ({ id }: { id: string }): void => navigation.navigate("Vehicle", { id });

  function askKind(): void {
    const choices = Object.values(VEHICLE_PRESETS).map((preset) => {
      const name = t(`vehicles.kinds.${preset.kind}`);
      return { label: name, act: () => garage.add({ ...preset, name }).then(open) };
    });
    ask.choice({ title: t("vehicles.whichKind"), choices });
  }

  return (
    <Page title={t("vehicles.title")} subtitle={t("vehicles.subtitle")}>
      {vehicles.map((vehicle, order) => (
        <FadeIn key={vehicle.id} order={order}>
          <Card>
            <VehicleRow vehicle={vehicle} onPress={() => open(vehicle)} />
            <View style={layout.wrap}>
              {TOOLS.map(({ tab, icon, words }) => (
                <Button
                  key={tab}
                  kind="quiet"
                  icon={icon}
                  label={t(words)}
                  style={layout.grow}
                  onPress={() => navigation.navigate("Vehicle", { id: vehicle.id, tab })}
                />
              ))}
            </View>
            {vehicle.id === activeId ? (
              <Notice icon="checkmark-circle" tone="success" text={t("vehicles.isActive")} />
            ) : (
              <Button kind="quiet" label={t("vehicles.use")} onPress={() => garage.activate(vehicle.id)} />
            )}
          </Card>
        </FadeIn>
      ))}
      <Button icon="add" label={t("vehicles.add")} onPress={askKind} />
    </Page>
  );
}
