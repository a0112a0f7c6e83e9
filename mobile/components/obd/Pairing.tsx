import type { Vehicle } from "@twotrack/core/contract/vehicle";
import { type ReactNode, useState } from "react";
import { useServices } from "../../contexts/ServicesContext";
import type { Nearby } from "../../device/types/bluetooth";
import { useWhileFocused } from "../../hooks/useWhileFocused";
import { useWords } from "../../hooks/useWords";
import { Button, Card, EmptyState, Loading, Notice, Row } from "../ui";

const ADAPTER_NAME = /obd|elm|link|veepeak|vgate|icar|carista/i;

function Scan({ vehicle, onCancel }: { vehicle: Vehicle; onCancel: () => void }): ReactNode {
  const { device, vehicles, faults } = useServices();
  const { t } = useWords();
  const [found, setFound] = useState<Nearby[]>([]);
  function note(nearby: Nearby): void {
    setFound((known) => {
      if (known.some(({ id }) => id === nearby.id)) return known;
      return ADAPTER_NAME.test(nearby.name) ? [nearby, ...known] : [...known, nearby];
    });
  }
  useWhileFocused(() => device.bluetooth.scan(note, faults.report));
  return (
    <Card>
      <Loading label={t("obd.scanning")} />
      {found.map(({ id, name }) => (
        <Row
          key={id}
          icon="bluetooth"
          tone={ADAPTER_NAME.test(name) ? "primary" : "muted"}
          title={name}
          description={t("obd.tapToPair")}
          onPress={() => vehicles.change(vehicle.id, { obdDeviceId: id }).then(() => device.notifications.ask())}
        />
      ))}
      <Notice icon="information-circle" text={t("obd.onlyLowEnergy")} />
      <Button kind="quiet" label={t("common.cancel")} onPress={onCancel} />
    </Card>
  );
}

export function Pairing({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useWords();
  const [scanning, setScanning] = useState(false);
  if (scanning) return <Scan vehicle={vehicle} onCancel={() => setScanning(false)} />;
  return (
    <EmptyState icon="speedometer" title={t("obd.unpaired")} hint={t("obd.unpairedHint")}>
      <Button icon="search" label={t("obd.scan")} onPress={() => setScanning(true)} />
    </EmptyState>
  );
}
