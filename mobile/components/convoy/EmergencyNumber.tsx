import { emergencyNumberSchema } from "@twotrack/core/contract/convoy";
import { AppError } from "@twotrack/core/contract/error";
import { type ReactNode, useState } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useAskBeforeLeaving } from "../../hooks/useAskBeforeLeaving";
import { useAttempt } from "../../hooks/useAttempt";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { readPhoneNumber } from "../../services/base/typedText";
import { Button, Card, Field, Label, Row, toast } from "../ui";
import type { RideProps } from "./WithRide";

export function EmergencyNumber({ ride: { roster } }: RideProps): ReactNode {
  const { links } = useServices().device;
  const { t } = useWords();
  const number = useWatch(roster, ({ convoy }) => convoy.emergencyNumber);
  if (!number) return null;
  return (
    <Card>
      <Row
        icon="call"
        tone="danger"
        title={t("convoy.options.emergency")}
        description={number}
        onPress={() => links.open(`tel:${number}`)}
      />
    </Card>
  );
}

export function EmergencyNumberForm({ ride: { roster, lead } }: RideProps): ReactNode {
  const { t, explain } = useWords();
  const { run, busy, problem } = useAttempt();
  const saved = useWatch(roster, ({ convoy }) => convoy.emergencyNumber);
  const [typed, setTyped] = useState(saved ?? "");
  const emergencyNumber = readPhoneNumber(typed);
  useAskBeforeLeaving(emergencyNumber !== saved);

  async function save(): Promise<void> {
    if (!emergencyNumberSchema.safeParse({ emergencyNumber }).success) throw new AppError("convoy.notANumber");
    await lead.setEmergencyNumber(emergencyNumber);
    toast(t("convoy.options.emergencySaved"));
  }
  return (
    <Card>
      <Field
        label={t("convoy.options.emergency")}
        value={typed}
        inputMode="tel"
        maxLength={30}
        error={problem && explain(problem)}
        onChangeText={setTyped}
        onSubmitEditing={() => void run(save)}
      />
      <Label kind="small" tone="muted">
        {t("convoy.options.emergencyHint")}
      </Label>
      {emergencyNumber !== saved && <Button label={t("common.save")} busy={busy} onPress={() => run(save)} />}
    </Card>
  );
}
