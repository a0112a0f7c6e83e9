import { getOrMake } from "@twotrack/core/work/collections";
import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { speak, stop } from "expo-speech";
import { SOUND_ASSETS } from "../../constants/sounds";
import type { Sound, Speaker } from "../types/audio";

/** iOS resets every flag that is left out, so this is always passed whole. */
export const PLAYBACK_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: "duckOthers",
  allowsRecording: false,
} as const;

export function createSpeaker(): Speaker {
  const players = new Map<Sound, AudioPlayer>();
  const modeSet = setAudioModeAsync(PLAYBACK_MODE);
  return {
    async play(sound) {
      await modeSet;
      const player = getOrMake(players, sound, () => createAudioPlayer(SOUND_ASSETS[sound]));
      if (player.currentTime > 0) await player.seekTo(0);
      player.play();
    },
    say: (text, language) => speak(text, { language }),
    hush: () => void stop(),
  };
}
