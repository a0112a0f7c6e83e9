import type { ReactNode } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useWords } from "../../hooks/useWords";
import { Button, EmptyState } from "../ui";

/** Stands where the camera's picture would be. `hint` says what the camera is for. */
export function CameraPrompt({ hint }: { hint: string }): ReactNode {
  const { system } = useServices().device;
  const { t } = useWords();
  return (
    <EmptyState icon="camera" title={t("phone.cameraRefused")} hint={hint}>
      <Button label={t("common.openSettings")} onPress={() => system.openSettings()} />
    </EmptyState>
  );
}
