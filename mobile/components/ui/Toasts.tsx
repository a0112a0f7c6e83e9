import { type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Label } from "./Label";
import { layout } from "./layout";

export function toast(text: string, type: "success" | "error" = "success"): void {
  Toast.show({ type, text1: text, visibilityTime: type === "error" ? 7000 : 3000 });
}

function toastCard({ type, text1 }: ToastConfigParams<unknown>): ReactNode {
  if (!text1) return null;
  return (
    <Card floating role="alert" style={[layout.row, styles.card]}>
      {type === "error" ? <Icon name="alert-circle" tone="danger" /> : <Icon name="checkmark-circle" tone="success" />}
      <Label style={layout.fill}>{text1}</Label>
    </Card>
  );
}

export function Toasts(): ReactNode {
  const { faults, words } = useServices();
  const { latest } = useWatch(faults);
  useEffect(() => {
    if (latest) toast(words.state.explain(latest.problem), "error");
  }, [latest, words]);
  return <Toast config={{ success: toastCard, error: toastCard }} topOffset={useSafeAreaInsets().top + 12} />;
}

const styles = StyleSheet.create({ card: { width: "92%", maxWidth: 480 } });
