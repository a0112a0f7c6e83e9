import type { Problem } from "@twotrack/core/contract/error";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useServices } from "../../contexts/ServicesContext";
import { useColors } from "../../contexts/ThemeContext";
import { useLowWindow } from "../../hooks/useLowWindow";
import { useWords } from "../../hooks/useWords";
import { Button } from "./Button";
import { IconBadge, type IconName } from "./Icon";
import { Label } from "./Label";
import { layout } from "./layout";
import { Notice } from "./Notice";

/** `children` are what to do next. */
export function EmptyState({
  icon,
  title,
  hint,
  children,
}: {
  icon: IconName;
  title: string;
  hint: string;
  children?: ReactNode;
}): ReactNode {
  const low = useLowWindow();
  return (
    <View style={[styles.empty, { paddingVertical: low ? 12 : 40 }]}>
      <IconBadge name={icon} size={low ? 64 : 96} />
      <Label kind="heading" centred>
        {title}
      </Label>
      <Label tone="muted" centred>
        {hint}
      </Label>
      {children}
    </View>
  );
}

export function Loading({ label }: { label?: string }): ReactNode {
  const { t } = useWords();
  return (
    <View role="status" style={[layout.row, styles.loading]}>
      <ActivityIndicator color={useColors().primary} aria-hidden />
      <Label tone="muted">{label ?? t("common.loading")}</Label>
    </View>
  );
}

export function Failure({ problem, retry }: { problem: Problem; retry?: () => unknown }): ReactNode {
  const { t, explain } = useWords();
  return (
    <Notice icon="alert-circle" tone="danger" text={explain(problem)}>
      {retry && <Button kind="quiet" icon="refresh" label={t("common.retry")} onPress={retry} />}
    </Notice>
  );
}

/** Stands for something that is loading, or has failed to. */
export function Pending({ problem, retry }: { problem?: Problem; retry: () => unknown }): ReactNode {
  return problem ? <Failure problem={problem} retry={retry} /> : <Loading />;
}

/** The way out of a refused permission. */
export function SettingsButton({ large }: { large?: boolean }): ReactNode {
  const { system } = useServices().device;
  return <Button large={large} label={useWords().t("common.openSettings")} onPress={() => system.openSettings()} />;
}

const styles = StyleSheet.create({
  empty: { alignItems: "center", gap: 12, paddingHorizontal: 20 },
  loading: { justifyContent: "center", minHeight: 59 },
});
