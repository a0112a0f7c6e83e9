import { getOrMake } from "@twotrack/core/work/collections";
import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { speak, stop } from "expo-speech";
import { SOUND_ASSETS } from "../../constants/sounds";
import type { Sound, Speaker } from "../types/audio";
import type { Stop } from "../types/system";

/** iOS resets every flag that is left out, so this is always passed whole. */
export const PLAYBACK_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: "duckOthers",
  allowsRecording: false,
} as const;

/**
 * Turns other apps' music down until stopped, by playing silence. Only a player does both: left to speech or a
 * recording, Android never turns the music down, and iOS never turns it up again.
 */
export function duckMusic(): Stop {
  const silence = createAudioPlayer(SOUND_ASSETS.alarm);
  silence.muted = true;
  silence.loop = true;
  silence.play();
  return () => discard(silence);
}

export function discard(player: AudioPlayer): void {
  // Pausing is what lets the music come back up.
  player.pause();
  player.remove();
  player.release();
}

export function createSpeaker(): Speaker {
  const players = new Map<Sound, AudioPlayer>();
  const modeSet = setAudioModeAsync(PLAYBACK_MODE);
  let lastSentence = 0;
  let stopDucking: Stop | undefined;
  function fallSilent(): void {
    stopDucking?.();
    stopDucking = undefined;
  }
  return {
    async play(sound) {
      await modeSet;
      const player = getOrMake(players, sound, () => createAudioPlayer(SOUND_ASSETS[sound]));
      if (player.currentTime > 0) await player.seekTo(0);
      player.play();
    },
    say(text, language) {
      const sentence = ++lastSentence;
      const onStart = (): void => void (stopDucking ??= duckMusic());
      const onDone = (): void => void (sentence === lastSentence && fallSilent());
      speak(text, { language, onStart, onDone, onStopped: onDone, onError: onDone });
    },
    hush: () => void stop().then(fallSilent),
  };
}
