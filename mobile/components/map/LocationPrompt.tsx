import type { ReactNode } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { Button, Card, Row } from "../ui";

/** For screens that are of no use without a position. Shows nothing unless location was refused. */
export function LocationPrompt(): ReactNode {
  const { locator, device } = useServices();
  const { t } = useWords();
  if (useWatch(locator, ({ foreground }) => foreground !== "refused")) return null;
  return (
    <Card floating>
      <Row icon="locate" tone="warning" title={t("map.locationRefused")} description={t("map.locationRefusedHint")} />
      <Button large label={t("common.openSettings")} onPress={() => device.system.openSettings()} />
    </Card>
  );
}
