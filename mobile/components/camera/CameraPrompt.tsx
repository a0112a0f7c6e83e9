import type { ReactNode } from "react";
import { useWords } from "../../hooks/useWords";
import { EmptyState, SettingsButton } from "../ui";

/** Stands where the camera's picture would be. `hint` says what the camera is for. */
export function CameraPrompt({ hint }: { hint: string }): ReactNode {
  const { t } = useWords();
  return (
    <EmptyState icon="camera" title={t("phone.cameraRefused")} hint={hint}>
      <SettingsButton />
    </EmptyState>
  );
}
