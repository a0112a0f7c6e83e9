import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "../../constants/theme";
import { useColors } from "../../contexts/ThemeContext";
import { Icon, type IconName } from "./Icon";
import { Label } from "./Label";
import { layout } from "./layout";

export interface Stat {
  icon: IconName;
  tone?: Tone;
  label: string;
  value: string;
}

const StatCard = memo(function StatCard({ icon, tone = "primary", label, value }: Stat): ReactNode {
  const { inset } = useColors();
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={[styles.card, { backgroundColor: inset }]}>
      <Label kind="heading">{value}</Label>
      <View style={styles.caption}>
        <Icon name={icon} size={14} tone={tone} />
        <Label kind="small" tone="muted" style={layout.shrink}>
          {label}
        </Label>
      </View>
    </View>
  );
});

export function Stats({ stats }: { stats: Stat[] }): ReactNode {
  return (
    <View style={styles.row}>
      {stats.map((stat) => (
        <StatCard key={stat.label} {...stat} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  card: {
    flexGrow: 1,
    minWidth: "28%",
    maxWidth: "100%",
    alignItems: "center",
    paddingVertical: 8,
    paddingHorizontal: 6,
    borderRadius: 16,
  },
  caption: { flexDirection: "row", alignItems: "center", gap: 4 },
});
