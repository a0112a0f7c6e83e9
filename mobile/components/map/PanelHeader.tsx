import type { ReactNode } from "react";
import { useWords } from "../../hooks/useWords";
import { RoundButton, Row, type RowProps } from "../ui";

export function PanelHeader({ onClose, ...row }: Omit<RowProps, "onPress"> & { onClose: () => void }): ReactNode {
  const { t } = useWords();
  return (
    <Row {...row}>
      <RoundButton kind="inset" large icon="close" label={t("common.close")} onPress={onClose} />
    </Row>
  );
}
