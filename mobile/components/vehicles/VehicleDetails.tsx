import { useNavigation } from "@react-navigation/native";
import type { Vehicle } from "@twotrack/core/contract/vehicle";
import type { ReactNode } from "react";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { Button, Notice } from "../ui";
import { VehicleForm } from "./VehicleForm";

export function VehicleDetails({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { vehicles: garage } = useServices();
  const { vehicles, activeId } = useWatch(garage);
  const { t } = useWords();
  const navigation = useNavigation();
  const ask = useAsk();
  const { id, name } = vehicle;

  function askDelete(): void {
    const act = (): Promise<void> => garage.remove(id).then(navigation.goBack);
    ask.deletion({
      title: t("common.deleteQuestion", { name }),
      body: t("vehicles.deleteHint"),
      act,
    });
  }

  return (
    <>
      {id === activeId ? (
        <Notice icon="checkmark-circle" tone="success" text={t("vehicles.isActive")} />
      ) : (
        <Button icon="checkmark" label={t("vehicles.use")} onPress={() => garage.activate(id)} />
      )}
      <VehicleForm id={id} vehicle={vehicle} />
      {vehicles.length > 1 && (
        <Button kind="quiet" icon="trash-outline" label={t("vehicles.delete")} onPress={askDelete} />
      )}
    </>
  );
}
