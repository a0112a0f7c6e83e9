import { useIsFocused } from "@react-navigation/native";
import { memo, type ReactNode, useEffect, useLayoutEffect } from "react";
import { Pressable, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";
import { create } from "zustand";
import { SOLID } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { ModestText } from "../../contexts/TextGrowthContext";
import { useWatch } from "../../hooks/useWatch";
import { Banner } from "./Banner";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Label } from "./Label";
import { layout } from "./layout";

const KINDS = {
  success: { icon: "checkmark-circle", tone: "success", color: SOLID.green, shownMs: 3000 },
  info: { icon: "information-circle", tone: "primary", color: SOLID.blue, shownMs: 3000 },
  error: { icon: "alert-circle", tone: "danger", color: SOLID.red, shownMs: 7000 },
} as const;
type Kind = keyof typeof KINDS;

interface News {
  text: string;
  kind: Kind;
}

const useToasts = create<{ news: News | null; place: "top" | "bottom" | "map" }>(() => ({ news: null, place: "top" }));

export function toast(text: string, kind: Kind = "success"): void {
  useToasts.setState({ news: { text, kind } });
}

function dismiss(): void {
  useToasts.setState({ news: null });
}

/**
 * On a map a toast is one more banner, so it hides neither the cards nor the buttons, and takes no touch. While the
 * panel is pulled up over the banners, it lies at the panel's foot.
 */
export const MapToast = memo(function MapToast({ underPanel }: { underPanel: boolean }): ReactNode {
  const focused = useIsFocused();
  const shown = useToasts(({ news }) => focused && !underPanel && news);
  useLayoutEffect(() => {
    if (!focused) return;
    useToasts.setState({ place: underPanel ? "bottom" : "map" });
    return () => useToasts.setState({ place: "top" });
  }, [focused, underPanel]);
  return shown && <Banner icon={KINDS[shown.kind].icon} color={KINDS[shown.kind].color} text={shown.text} />;
});

function toastCard({ type, text1, hide }: ToastConfigParams<unknown>): ReactNode {
  if (!text1) return null;
  const { icon, tone } = KINDS[type as Kind];
  return (
    <Pressable accessible={false} focusable={false} style={styles.card} onPress={() => hide()}>
      <Card floating role="alert" style={layout.row}>
        <Icon name={icon} tone={tone} />
        <ModestText>
          <Label style={layout.fill}>{text1}</Label>
        </ModestText>
      </Card>
    </Pressable>
  );
}

function EdgeToast({ news, edge }: { news: News | null; edge: "top" | "bottom" }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => (news ? Toast.show({ type: news.kind, text1: news.text, onHide: dismiss }) : Toast.hide()), [news]);
  return (
    <Toast
      config={{ success: toastCard, info: toastCard, error: toastCard }}
      autoHide={false}
      position={edge}
      topOffset={top + 12}
      bottomOffset={bottom + 12}
    />
  );
}

export function Toasts(): ReactNode {
  const { faults, words } = useServices();
  const { latest } = useWatch(faults);
  const { news, place } = useToasts();
  useEffect(() => {
    if (latest) toast(words.state.explain(latest.problem), "error");
  }, [latest, words]);
  useEffect(() => {
    if (!news) return;
    const timer = setTimeout(dismiss, KINDS[news.kind].shownMs);
    return () => clearTimeout(timer);
  }, [news]);
  return place !== "map" && <EdgeToast key={place} news={news} edge={place} />;
}

const styles = StyleSheet.create({ card: { width: "92%", maxWidth: 480 } });
