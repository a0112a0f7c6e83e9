import type { ReactNode } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { Card, ToggleRow } from "../ui";

export function CrashReportsCard(): ReactNode {
  const { crashChoice, device } = useServices();
  const { t } = useWords();
  const { send } = useWatch(crashChoice);
  if (!device.crashReporter) return null;
  return (
    <Card>
      <ToggleRow
        icon="bug"
        tone="danger"
        title={t("crashes.send")}
        description={t("crashes.sendHint")}
        value={send}
        onChange={(on) => crashChoice.change({ send: on })}
      />
    </Card>
  );
}
