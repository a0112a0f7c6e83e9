import type { ReactNode } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { Card, Row, SettingsButton } from "../ui";

/** For screens that are of no use without a position. It takes the place of `children` if location was refused. */
export function LocationPrompt({ children }: { children?: ReactNode }): ReactNode {
  const { locator } = useServices();
  const { t } = useWords();
  if (useWatch(locator, ({ foreground }) => foreground !== "refused")) return children;
  return (
    <Card floating>
      <Row icon="locate" tone="warning" title={t("map.locationRefused")} description={t("map.locationRefusedHint")} />
      <SettingsButton large />
    </Card>
  );
}
