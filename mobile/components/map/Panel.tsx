import { createContext, type ReactNode, use } from "react";
import { useWords } from "../../hooks/useWords";
import { type IconName, RoundButton, Row, type RowProps } from "../ui";

export interface Panel {
  isOpen: boolean;
  /** Brings the details into view. */
  open: () => void;
  close: () => void;
}

export const PanelContext = createContext<Panel | null>(null);

/** The map's sheet, for what lies inside it. */
export function usePanel(): Panel {
  const panel = use(PanelContext);
  if (!panel) throw new Error("usePanel needs a MapSheet above it");
  return panel;
}

/** Shows and hides the details, for which the sheet's grip is too small a target. */
export function PanelButton(button: { icon: IconName; label: string }): ReactNode {
  const { isOpen, open, close } = usePanel();
  return <RoundButton kind="inset" large {...button} aria-expanded={isOpen} onPress={isOpen ? close : open} />;
}

export function PanelHeader({ onClose, ...row }: Omit<RowProps, "onPress"> & { onClose: () => void }): ReactNode {
  const { t } = useWords();
  return (
    <Row {...row}>
      <RoundButton kind="inset" large icon="close" label={t("common.close")} onPress={onClose} />
    </Row>
  );
}
