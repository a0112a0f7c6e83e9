import { type ReactNode, useState } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useForm } from "../../hooks/useForm";
import { useInputs } from "../../hooks/useInputs";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { mileageText } from "../../services/upkeep/mileage";
import { FormDialog } from "../forms/FormDialog";
import { Card, Row } from "../ui";

function OdometerDialog({ vehicleId, onClose }: { vehicleId: string; onClose: () => void }): ReactNode {
  const { odometers } = useServices();
  const { t } = useWords();
  const reading = useInputs().mileage(t("reminders.reading"), odometers.kmOf(vehicleId));
  const form = useForm({ km: { ...reading, autoFocus: true, selectTextOnFocus: true } });
  return (
    <FormDialog
      title={t("reminders.odometer")}
      body={t("reminders.odometerHint")}
      form={form}
      act={({ km }) => odometers.type(vehicleId, km)}
      onClose={onClose}
    >
      {form.fields.km}
    </FormDialog>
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
