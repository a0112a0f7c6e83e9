import { isCurrent } from "@twotrack/core/weather/outlook";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../contexts/ServicesContext";
import { useNow } from "../../hooks/useNow";
import type { RadarPlayer } from "../../hooks/useRadar";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { ageText } from "../../services/base/age";
import { Label, layout, Loading, Notice, RoundButton } from "../ui";
import { Slider } from "../ui/Slider";
import { momentText } from "./moments";

export function RadarControls({ index, playing, setPlaying, seek }: RadarPlayer): ReactNode {
  const { radar, connection } = useServices();
  const { film, problem } = useWatch(radar);
  const { online } = useWatch(connection);
  const wording = useWords();
  const { t, explain } = wording;
  const now = useNow(60_000);
  if (!film)
    return problem ? (
      <Notice icon="rainy" tone="warning" text={explain(problem)} />
    ) : (
      <Loading label={t("weather.loadingRadar")} />
    );

  const newest = film.frames[film.frames.length - 1];
  const shown = film.frames[index];
  return (
    <>
      <View style={layout.row}>
        <RoundButton
          large
          kind="inset"
          icon={playing ? "pause" : "play"}
          label={t(playing ? "weather.pause" : "weather.play")}
          onPress={() => setPlaying(!playing)}
        />
        <View style={layout.fill}>
          <View role="timer" accessible style={styles.time}>
            <Label kind="heading">{momentText(wording, shown, now)}</Label>
            <Label tone="muted">{ageText(wording, now - shown)}</Label>
          </View>
          <Slider
            label={t("weather.time")}
            maximumValue={Math.max(film.frames.length - 1, 1)}
            value={index}
            onSlidingStart={() => setPlaying(false)}
            onValueChange={seek}
          />
        </View>
      </View>
      {(problem || !isCurrent({ ...film, checkedAt: newest }, now)) && (
        <Label kind="small" tone="warning" role="status">
          {t("weather.radarUpdated", {
            time: momentText(wording, newest, now),
            age: ageText(wording, now - newest),
          })}
          . {online && (problem ? explain(problem) : t("weather.errors.sourceDown"))}
        </Label>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  time: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 8 },
});
