import { useIsFocused } from "@react-navigation/native";
import { clamp } from "@twotrack/core/geo/point";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { RADIUS, SOLID } from "../../constants/theme";
import { useAsk } from "../../contexts/AskContext";
import { useServices } from "../../contexts/ServicesContext";
import { useLowWindow } from "../../hooks/useLowWindow";
import { useWords } from "../../hooks/useWords";
import { type Video, videoPath } from "../../services/recording/videos";
import { Button, layout, RoundButton } from "../ui";

/** What the header takes of the screen's height, with the buttons below the video or beside it. */
const AROUND = { below: 250, beside: 120 };

export function VideoPreview({ video }: { video: Video }): ReactNode {
  const { videos, device } = useServices();
  const { t } = useWords();
  const ask = useAsk();
  const focused = useIsFocused();
  const low = useLowWindow();
  const height = clamp(useWindowDimensions().height - AROUND[low ? "beside" : "below"], 180, 580);

  function askRemove(): void {
    ask.deletion({
      title: t("video.removeQuestion"),
      body: t("video.removeHint"),
      act: () => videos.remove(video.trackId),
    });
  }

  return (
    <View style={low ? layout.row : layout.stack}>
      <View style={[styles.frame, { height, width: (height * 9) / 16 }]}>
        {focused && <device.VideoPlayer uri={device.files.uri(videoPath(video))} label={t("video.preview")} />}
      </View>
      <View style={[layout.row, low && layout.fill]}>
        <RoundButton
          kind="inset"
          large
          icon="trash-outline"
          tone="danger"
          label={t("video.remove")}
          onPress={askRemove}
        />
        <Button
          large
          icon="share-social"
          label={t("video.share")}
          style={layout.fill}
          onPress={() => videos.share(video)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: "center", overflow: "hidden", borderRadius: RADIUS.card, backgroundColor: SOLID.slate },
});
