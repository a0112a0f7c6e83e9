import { useVideoPlayer, VideoView } from "expo-video";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { VideoPlayerProps } from "../types/video";

export function VideoPlayer({ uri, label }: VideoPlayerProps): ReactNode {
  const player = useVideoPlayer(uri, (created) => {
    created.loop = true;
    created.muted = true;
    created.audioMixingMode = "mixWithOthers";
    created.play();
  });
  // Android's default surface is not clipped by rounded corners.
  return <VideoView player={player} aria-label={label} surfaceType="textureView" style={StyleSheet.absoluteFill} />;
}
