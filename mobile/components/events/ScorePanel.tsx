import { startSlot } from "@twotrack/core/scoring/timetable";
import { lightFormat } from "date-fns/lightFormat";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { useOwnScore } from "../../hooks/events/useOwnScore";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import type { StagePace } from "../../services/events/coDriver";
import { signed } from "../../services/events/phrases";
import { PanelButton } from "../map/Panel";
import { Label, layout, RoundButton } from "../ui";
import type { Competing } from "./WithEvent";

const ON_TIME_S = 2;

function StageTime({ pace: { stage, guidance, lateS } }: { pace: StagePace }): ReactNode {
  const wording = useWords();
  const { t, format } = wording;
  const target = `${format.speed(stage.targetKmh / 3.6)} · ${format.distance(guidance.state.remainingM, 10)}`;
  if (lateS === null)
    return <Label tone="muted">{t("events.drive.stageWaits", { stage: `${stage.name} · ${target}` })}</Label>;
  const seconds = Math.round(lateS);
  const state = Math.abs(seconds) <= ON_TIME_S ? "onTime" : seconds > 0 ? "late" : "early";
  const tone = ({ onTime: "success", late: "danger", early: "primary" } as const)[state];
  return (
    <View style={layout.row} testID="stage-time">
      <Label kind="figure" tone={tone} style={styles.seconds}>
        {signed(wording, seconds)} s
      </Label>
      <View style={layout.fill}>
        <Label kind="heading" tone={tone}>
          {t(`events.drive.${state}`)}
        </Label>
        <Label tone="muted">{target}</Label>
      </View>
    </View>
  );
}

export function ScorePanel({ event, own }: Competing): ReactNode {
  const { run, coDriver } = useServices().events;
  const { t } = useWords();
  const ask = useAsk();
  const { pace } = useWatch(coDriver);
  const { points, passed } = useOwnScore(event, own);
  const slot = lightFormat(startSlot(event, own.card.entry), "HH:mm:ss");

  function askFinish(): void {
    const choices = [{ label: t("events.drive.finish"), act: () => run.finish() }];
    ask.choice({ title: t("events.drive.finishQuestion"), body: t("events.drive.finishHint"), choices });
  }

  return (
    <View style={styles.panel}>
      {pace && <StageTime pace={pace} />}
      <View style={[layout.row, styles.row]}>
        <View style={layout.fill}>
          <Label kind="title">{t("events.points", { count: points })}</Label>
          <Label kind="small" tone="muted">
            {t("events.drive.progress", { passed, all: event.checkpoints.length, slot })}
          </Label>
        </View>
        <PanelButton icon="ellipsis-horizontal" label={t("more.title")} />
        <RoundButton
          kind="inset"
          large
          icon="stop"
          tone="danger"
          label={t("events.drive.finish")}
          onPress={askFinish}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 4 },
  row: { gap: 8 },
  seconds: { fontSize: 56, lineHeight: 62 },
});
