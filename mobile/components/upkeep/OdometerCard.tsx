import { type ReactNode, useState } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useAttempt } from "../../hooks/useAttempt";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { mileageText, mileageUnit, readMileage, typedMileage } from "../../services/upkeep/mileage";
import { Button, Card, Dialog, Failure, Field, Row } from "../ui";

function OdometerDialog({ vehicleId, onClose }: { vehicleId: string; onClose: () => void }): ReactNode {
  const { odometers } = useServices();
  const { t, format } = useWords();
  const { run, busy, problem } = useAttempt();
  const [typed, setTyped] = useState(() => typedMileage(odometers.kmOf(vehicleId), format));
  const [tried, setTried] = useState(false);
  const km = readMileage(typed, format);
  async function save(): Promise<void> {
    setTried(true);
    if (km >= 0 && (await run(() => odometers.type(vehicleId, km)))) onClose();
  }
  return (
    <Dialog title={t("reminders.odometer")} body={t("reminders.odometerHint")} onClose={onClose}>
      <Field
        autoFocus
        selectTextOnFocus
        inputMode="decimal"
        label={t("reminders.reading", { unit: mileageUnit(format).name })}
        error={tried && Number.isNaN(km) ? t("reminders.invalid.dueKm") : undefined}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => void save()}
      />
      {problem && <Failure problem={problem} />}
      <Button label={t("common.save")} busy={busy} onPress={save} />
    </Dialog>
  );
}

export function OdometerCard({ vehicleId }: { vehicleId: string }): ReactNode {
  const { odometers } = useServices();
  const { t, format } = useWords();
  const km = useWatch(odometers, () => odometers.kmOf(vehicleId));
  const [editing, setEditing] = useState(false);
  return (
    <Card>
      <Row
        icon="speedometer"
        tone="secondary"
        title={t("reminders.odometer") + (km === null ? "" : `: ${mileageText(km, format)}`)}
        description={t(km === null ? "reminders.odometerUnset" : "reminders.odometerHint")}
        onPress={() => setEditing(true)}
      />
      {editing && <OdometerDialog vehicleId={vehicleId} onClose={() => setEditing(false)} />}
    </Card>
  );
}
