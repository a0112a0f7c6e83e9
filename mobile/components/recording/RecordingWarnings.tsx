import type { ReactNode } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { LocationPrompt } from "../map/LocationPrompt";
import { Card, Row } from "../ui";

/** Whatever keeps the trip from being recorded whole. */
export function RecordingWarnings(): ReactNode {
  const { recorder, locator, device } = useServices();
  const { t, explain } = useWords();
  const unwritten = useWatch(recorder, (state) => state.unwritten);
  const onScreenOnly = useWatch(
    locator,
    ({ foreground, background }) => foreground === "granted" && background === "refused",
  );
  return (
    <>
      <LocationPrompt />
      {onScreenOnly && (
        <Card floating>
          <Row
            icon="lock-closed"
            tone="warning"
            title={t("recording.backgroundRefused")}
            description={t("recording.backgroundRefusedHint")}
            onPress={() => device.system.openSettings()}
          />
        </Card>
      )}
      {unwritten && (
        <Card floating role="alert">
          <Row
            icon="save"
            tone="danger"
            title={t("recording.unwritten")}
            description={`${explain(unwritten)} ${t("recording.unwrittenHint")}`}
          />
        </Card>
      )}
    </>
  );
}
