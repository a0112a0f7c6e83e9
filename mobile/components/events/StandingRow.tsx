import type { Standing } from "@twotrack/core/contract/score";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useColors } from "../../contexts/ThemeContext";
import { useWords } from "../../hooks/useWords";
import { Card, disc, Label, layout } from "../ui";

/** Gold, silver and bronze, dark enough for white figures. */
const PODIUM = ["#946C00", "#64748B", "#9A4A22"];

export function StandingRow({
  standing,
  notes,
  isOwn,
}: {
  standing: Standing;
  notes: string[];
  isOwn: boolean;
}): ReactNode {
  const { t, format } = useWords();
  const { inset, primary } = useColors();
  const { rank, driverName, points } = standing;
  const podium = PODIUM[rank - 1];
  return (
    <Card
      role="group"
      aria-label={`${rank}. ${driverName}: ${t("events.points", { count: points })}`}
      style={[layout.row, isOwn && { borderWidth: 2, borderColor: primary }]}
    >
      <View style={disc(44, podium ?? inset)}>
        <Label kind="heading" tone={podium ? "white" : "text"} allowFontScaling={false}>
          {rank}
        </Label>
      </View>
      <View style={layout.fill}>
        <Label kind="strong" numberOfLines={2}>
          {driverName}
        </Label>
        <Label kind="small" tone="muted">
          {notes.join("\n")}
        </Label>
      </View>
      <Label kind="title">{format.number(points)}</Label>
    </Card>
  );
}
