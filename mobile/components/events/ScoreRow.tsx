import type { ScoreLine } from "@twotrack/core/scoring/sheet";
import { lightFormat } from "date-fns/lightFormat";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useWords } from "../../hooks/useWords";
import { signed, timing } from "../../services/events/phrases";
import { Card, Label, Row } from "../ui";
import { SCORE_ICONS } from "./icons";

export function ScoreRow({
  line,
  unsent,
  onPress,
}: {
  line: ScoreLine;
  unsent?: boolean;
  onPress?: () => unknown;
}): ReactNode {
  const wording = useWords();
  const { t } = wording;
  const { type, name, at, points, lateS, remarks, voidReason, counts } = line;
  const tone = !counts || points === 0 ? "muted" : points > 0 ? "success" : "danger";
  const notes = [
    lightFormat(at, "HH:mm:ss"),
    lateS !== undefined && timing(t, lateS),
    ...remarks.map((remark) => t(`events.remarks.${remark}`)),
    voidReason && t("events.rulings.voided", { reason: voidReason }),
    unsent && t("events.log.unsent"),
  ];
  return (
    <Card>
      <Row
        icon={SCORE_ICONS[type]}
        tone={tone}
        title={name || t(`events.scoreTypes.${type}`)}
        description={notes.filter(Boolean).join(" · ")}
        onPress={onPress}
      >
        <Label kind="heading" tone={tone} style={!counts && styles.struck}>
          {signed(wording, points)}
        </Label>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ struck: { textDecorationLine: "line-through" } });
