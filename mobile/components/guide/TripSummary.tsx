import type { Fix } from "@twotrack/core/fixes/fix";
import { remainingM, remainingSeconds, routeOf } from "@twotrack/core/guidance/journey";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { useWords } from "../../hooks/useWords";
import type { Guidance } from "../../services/guide/guide";
import { PanelButton } from "../map/Panel";
import { Button, Label, layout, ProgressBar, RoundButton } from "../ui";

/** Beyond this, a time of day would not say which day. */
const LONGEST_DRIVE_S = 16 * 3600;

const TripButtons = memo(function TripButtons(): ReactNode {
  const { guide } = useServices();
  const { t } = useWords();
  const ask = useAsk();
  const choices = [{ label: t("guide.end"), danger: true, act: () => guide.stop() }];
  const askEnd = (): void => ask.choice({ title: t("guide.endQuestion"), choices });
  return (
    <>
      <PanelButton icon="options" label={t("guide.more")} />
      <RoundButton kind="inset" large icon="close" tone="danger" label={t("guide.end")} onPress={askEnd} />
    </>
  );
});

export function TripSummary({ guidance, fix }: { guidance: Guidance; fix: Fix | null }): ReactNode {
  const { guide, device } = useServices();
  const { t, format } = useWords();
  if (guidance.state.arrived)
    return <Button large icon="checkmark" label={t("common.done")} onPress={() => guide.stop()} />;

  const { course, line } = routeOf(guidance);
  const metres = remainingM(guidance);
  const seconds = remainingSeconds(guidance);
  const arrival =
    seconds > LONGEST_DRIVE_S
      ? t("guide.hoursLeft", { hours: format.number(seconds / 3600) })
      : t("guide.arrival", { time: format.time((fix?.t ?? device.clock.now()) + 1000 * seconds) });
  return (
    <>
      <View style={[layout.row, { gap: 8 }]}>
        <View style={layout.fill}>
          <Label
            kind="figure"
            testID="remaining"
            aria-label={`${t("guide.remaining")}: ${format.distance(metres, 10)}`}
          >
            {format.distance(metres, 10)}
          </Label>
          <Label tone="muted">{`${arrival} · ${format.speed(fix?.speed ?? 0)}`}</Label>
        </View>
        <TripButtons />
      </View>
      <ProgressBar label={course.name} share={Math.max(1 - metres / (line.lengthM || 1), 0)} />
    </>
  );
}
