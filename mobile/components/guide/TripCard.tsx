import type { ReactNode } from "react";
import { View } from "react-native";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import type { Guidance } from "../../services/guide/guide";
import { Button, Card, Label, layout, ProgressBar, RoundButton } from "../ui";

export function TripCard({ guidance: { course, line, state } }: { guidance: Guidance }): ReactNode {
  const { guide, locator } = useServices();
  const { t, format } = useWords();
  const ask = useAsk();
  const speed = useWatch(locator, ({ fix }) => fix?.speed ?? 0);

  const end = (): Promise<void> => guide.stop();
  const askEnd = (): void =>
    ask.choice({ title: t("guide.endQuestion"), choices: [{ label: t("guide.end"), danger: true, act: end }] });

  if (state.arrived) return <Button large icon="checkmark" label={t("common.done")} onPress={end} />;
  return (
    <Card floating>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Label kind="figure" testID="remaining">
            {format.distance(state.remainingM, 10)}
          </Label>
          <Label tone="muted">{`${t("guide.remaining")} · ${format.speed(speed)}`}</Label>
        </View>
        <RoundButton kind="inset" large icon="close" tone="danger" label={t("guide.end")} onPress={askEnd} />
      </View>
      <ProgressBar label={course.name} share={1 - state.remainingM / (line.lengthM || 1)} />
    </Card>
  );
}
