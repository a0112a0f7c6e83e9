import type { Driver } from "@twotrack/core/contract/convoy";
import type { ReactNode } from "react";
import { useSideways } from "../../hooks/useSideways";
import { useWords } from "../../hooks/useWords";
import { SideBySide } from "../forms/SideBySide";
import { Card, Notice } from "../ui";

/** `children` is the field that says which convoy. */
export function DriverCard({
  children,
  nickname,
  vehicleLabel,
}: Record<keyof Driver | "children", ReactNode>): ReactNode {
  const { t } = useWords();
  return (
    <Card>
      <SideBySide when={useSideways()}>
        {children}
        {nickname}
        {vehicleLabel}
      </SideBySide>
      <Notice icon="lock-closed" text={t("convoy.privacy")} />
    </Card>
  );
}
