import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { NO_VALUE } from "../../services/obd/units";
import { Button, Card, Label, Row } from "../ui";

function meaningOf(code: string, t: TFunction): string {
  const cylinder = /^P030([1-8])$/.exec(code)?.[1];
  if (cylinder) return t("faultCodes.misfire", { cylinder });
  return t(`faultCodes.${code}`, { defaultValue: t(`faultCodes.${code[0] as "P" | "C" | "B" | "U"}`) });
}

export function FaultCodes(): ReactNode {
  const { obd } = useServices();
  const { t } = useWords();
  const codes = useWatch(obd, (state) => state.faultCodes);
  const busy = useWatch(obd, (state) => state.readingFaults);
  const connected = useWatch(obd, ({ link }) => link === "connected");
  return (
    <Card>
      <Label kind="heading" role="heading">
        {t("obd.faults")}
      </Label>
      {codes === null && <Row icon="help" tone="muted" title={NO_VALUE} description={t("obd.faultsUnknown")} />}
      {codes?.length === 0 && <Row icon="checkmark" tone="success" title={t("obd.noFaults")} />}
      {codes?.map((code) => (
        <Row key={code} icon="warning" tone="warning" title={code} description={meaningOf(code, t)} />
      ))}
      <Button
        kind="quiet"
        icon="refresh"
        label={t("obd.readAgain")}
        busy={busy}
        disabled={!connected}
        onPress={() => obd.readFaults()}
      />
    </Card>
  );
}
