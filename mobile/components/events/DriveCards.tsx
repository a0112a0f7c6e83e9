import { useNavigation } from "@react-navigation/native";
import { bearing, distanceM } from "@twotrack/core/geo/point";
import { openCheckpoints } from "@twotrack/core/scoring/next";
import { startSlot } from "@twotrack/core/scoring/timetable";
import { lightFormat } from "date-fns/lightFormat";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SOLID } from "../../constants/theme";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { useOwnScore } from "../../hooks/events/useOwnScore";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import type { StagePace } from "../../services/events/coDriver";
import { signed } from "../../services/events/phrases";
import { compassPoint } from "../../services/guide/phrases";
import type { Viewpoint } from "../../services/maps/viewpoint";
import { NextStepCard, StepCard } from "../guide/NextStepCard";
import { Banner, Card, Label, layout, RoundButton } from "../ui";
import type { Competing } from "./WithEvent";

const ON_TIME_S = 2;
const FURTHER_IN_A_HUNT = 2;

function NextCheckpoint({ viewpoint }: { viewpoint: Viewpoint }): ReactNode {
  const { events, locator } = useServices();
  const wording = useWords();
  const { t, format } = wording;
  const { run } = useWatch(events.run);
  const { fix } = useWatch(locator);
  const chosenId = useWatch(events.coDriver, (state) => state.chosenId);
  if (!run) return null;
  const { event } = run;
  const [next, ...further] = openCheckpoints(event, run.scoring.done, fix, chosenId);
  if (!next)
    return (
      <StepCard
        viewpoint={viewpoint}
        step={{ tone: "success", icon: "flag", headline: t("events.drive.allPassed"), text: event.name }}
      />
    );
  if (!fix)
    return (
      <StepCard viewpoint={viewpoint} step={{ icon: "locate", headline: t("map.waitingForGps"), text: event.name }} />
    );
  const towards = bearing(fix, next);
  const step = {
    bearing: towards,
    headline: format.distance(distanceM(fix, next), 5),
    text: `${next.name} · ${compassPoint(wording, towards)}`,
  };
  return (
    <StepCard figure viewpoint={viewpoint} step={step}>
      {further.slice(0, run.event.mode === "hunt" ? FURTHER_IN_A_HUNT : 0).map((other) => (
        <Label key={other.id} tone="white" numberOfLines={1}>
          {format.distance(distanceM(fix, other), 10)} {compassPoint(wording, bearing(fix, other))} · {other.name}
        </Label>
      ))}
    </StepCard>
  );
}

/** On a stage the next turn, and otherwise the next checkpoint. */
export function WayAhead({ viewpoint }: { viewpoint: Viewpoint }): ReactNode {
  const { t, format } = useWords();
  const { pace, danger } = useWatch(useServices().events.coDriver);
  const guided = pace && pace.lateS !== null && !pace.guidance.state.arrived;
  return (
    <>
      {guided ? (
        <NextStepCard guidance={pace.guidance} viewpoint={viewpoint} />
      ) : (
        <NextCheckpoint viewpoint={viewpoint} />
      )}
      {danger && (
        <Banner
          icon="ban"
          color={SOLID.red}
          text={
            danger.metres === 0
              ? t("events.drive.inZone")
              : t("events.drive.zoneNear", { distance: format.distance(danger.metres, 5) })
          }
        />
      )}
    </>
  );
}

function StageTime({ pace: { stage, guidance, lateS } }: { pace: StagePace }): ReactNode {
  const wording = useWords();
  const { t, format } = wording;
  const target = `${stage.name} · ${format.speed(stage.targetKmh / 3.6)} · ${format.distance(guidance.state.remainingM, 10)}`;
  if (lateS === null) return <Label tone="muted">{t("events.drive.stageWaits", { stage: target })}</Label>;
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
        <Label kind="small" tone="muted" numberOfLines={2}>
          {target}
        </Label>
      </View>
    </View>
  );
}

export function ScoreCard({ event, own }: Competing): ReactNode {
  const { run, coDriver } = useServices().events;
  const { t } = useWords();
  const navigation = useNavigation();
  const ask = useAsk();
  const { pace } = useWatch(coDriver);
  const { points, passed } = useOwnScore(event, own);
  const slot = lightFormat(startSlot(event, own.card.entry), "HH:mm:ss");

  function askFinish(): void {
    const choices = [{ label: t("events.drive.finish"), act: () => run.finish() }];
    ask.choice({ title: t("events.drive.finishQuestion"), body: t("events.drive.finishHint"), choices });
  }

  return (
    <Card floating style={styles.card}>
      {pace && <StageTime pace={pace} />}
      <View style={[layout.row, styles.row]}>
        <View style={layout.fill}>
          <Label kind="title">{t("events.points", { count: points })}</Label>
          <Label kind="small" tone="muted">
            {t("events.drive.progress", { passed, all: event.checkpoints.length, slot })}
          </Label>
        </View>
        <RoundButton
          kind="inset"
          large
          icon="list"
          label={t("events.log.title")}
          onPress={() => navigation.navigate("ScoreLog", { id: event.id })}
        />
        <RoundButton
          kind="inset"
          large
          icon="stop"
          tone="danger"
          label={t("events.drive.finish")}
          onPress={askFinish}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 12 },
  row: { gap: 8 },
  seconds: { fontSize: 56, lineHeight: 62 },
});
