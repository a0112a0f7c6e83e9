import { type ReactNode, useEffect } from "react";
import { Pressable, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";
import { useServices } from "../../contexts/ServicesContext";
import { ModestText } from "../../contexts/TextGrowthContext";
import { useWatch } from "../../hooks/useWatch";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Label } from "./Label";
import { layout } from "./layout";

const ICONS = {
  success: { name: "checkmark-circle", tone: "success" },
  info: { name: "information-circle", tone: "primary" },
  error: { name: "alert-circle", tone: "danger" },
} as const;

export function toast(text: string, type: keyof typeof ICONS = "success"): void {
  Toast.show({ type, text1: text, visibilityTime: type === "error" ? 7000 : 3000 });
}

function toastCard({ type, text1, hide }: ToastConfigParams<unknown>): ReactNode {
  if (!text1) return null;
  return (
    <Pressable accessible={false} focusable={false} style={styles.card} onPress={() => hide()}>
      <Card floating role="alert" style={layout.row}>
        <Icon {...ICONS[type as keyof typeof ICONS]} />
        <ModestText>
          <Label style={layout.fill}>{text1}</Label>
        </ModestText>
      </Card>
    </Pressable>
  );
}

export function Toasts(): ReactNode {
  const { faults, words } = useServices();
  const { latest } = useWatch(faults);
  useEffect(() => {
    if (latest) toast(words.state.explain(latest.problem), "error");
  }, [latest, words]);
  return (
    <Toast
      config={{ success: toastCard, info: toastCard, error: toastCard }}
      topOffset={useSafeAreaInsets().top + 12}
    />
  );
}

const styles = StyleSheet.create({ card: { width: "92%", maxWidth: 480 } });
