import { movingSpeed, stopwatch } from "@twotrack/core/recording/figures";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../contexts/ServicesContext";
import { useRecordingActions } from "../../hooks/useRecordingActions";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { Button, Card, Label, layout, RoundButton, Stats } from "../ui";

function StartCard(): ReactNode {
  const { t } = useWords();
  const { start } = useRecordingActions();
  const { locator } = useServices();
  const onScreenOnly = useWatch(locator, ({ background }) => background === "refused");
  if (useWatch(locator, ({ foreground }) => foreground === "refused")) return null;
  return (
    <Card floating>
      <Button large kind="danger" icon="radio-button-on" label={t("recording.start")} onPress={start} />
      {!onScreenOnly && (
        <Label kind="small" tone="muted" centred>
          {t("recording.startHint")}
        </Label>
      )}
    </Card>
  );
}

function Distance(): ReactNode {
  const { format } = useWords();
  return (
    <Label kind="figure" testID="recorded" numberOfLines={1} style={layout.fill}>
      {useWatch(useServices().recorder, ({ totals }) => format.distance(totals.distanceM))}
    </Label>
  );
}

function Figures(): ReactNode {
  const { t, format } = useWords();
  const totals = useWatch(useServices().recorder, (state) => state.totals);
  return (
    <Stats
      stats={[
        { icon: "time", label: t("recording.time"), value: stopwatch(totals.durationS) },
        {
          icon: "speedometer",
          tone: "secondary",
          label: t("recording.moving"),
          value: format.speed(movingSpeed(totals)),
        },
        { icon: "trending-up", tone: "success", label: t("route.ascent"), value: format.height(totals.ascentM) },
      ]}
    />
  );
}

export function RecordingCard(): ReactNode {
  const { recorder } = useServices();
  const { t } = useWords();
  const { start, askStop } = useRecordingActions();
  const status = useWatch(recorder, (state) => state.status);
  if (status === "idle") return <StartCard />;
  return (
    <Card floating style={styles.card}>
      <View style={[layout.row, styles.row]}>
        <Distance />
        {status === "paused" ? (
          <RoundButton kind="inset" large active icon="play" label={t("recording.resume")} onPress={start} />
        ) : (
          <RoundButton kind="inset" large icon="pause" label={t("recording.pause")} onPress={() => recorder.pause()} />
        )}
        <RoundButton kind="inset" large icon="stop" tone="danger" label={t("recording.stop")} onPress={askStop} />
      </View>
      <Figures />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 12, gap: 10 }, row: { gap: 8, paddingLeft: 4 } });
