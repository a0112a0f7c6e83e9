import {
  AudioModule,
  createAudioPlayer,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from "expo-audio";
import { File } from "expo-file-system";
import { Platform } from "react-native";
import type { Stop } from "../types/system";
import type { Microphone, VoicePlayer } from "../types/voice";
import { discard, duckMusic, PLAYBACK_MODE } from "./speaker";
import { files } from "./storage";
import { permissionOf } from "./system";

const { extension, ios, android } = RecordingPresets.HIGH_QUALITY;
const SPEECH = { extension, ios, android, web: {}, sampleRate: 16_000, numberOfChannels: 1, bitRate: 24_000 };

export const microphone: Microphone = {
  permission: () => getRecordingPermissionsAsync().then(permissionOf),
  ask: () => requestRecordingPermissionsAsync().then(permissionOf),
  async record() {
    // The native constructor takes the platform's options flattened, as `useAudioRecorder` passes them.
    const recorder = new AudioModule.AudioRecorder({ ...SPEECH, ...(Platform.OS === "ios" ? ios : android) });
    let stopDucking: Stop | undefined;
    const release = (): Promise<void> => {
      recorder.release();
      stopDucking?.();
      return setAudioModeAsync(PLAYBACK_MODE);
    };
    try {
      await setAudioModeAsync({ ...PLAYBACK_MODE, allowsRecording: true });
      stopDucking = duckMusic();
      await recorder.prepareToRecordAsync();
      recorder.record();
    } catch (error) {
      await release();
      throw error;
    }
    return async () => {
      try {
        const { durationMillis } = recorder.getStatus();
        await recorder.stop();
        const file = new File(recorder.uri ?? "");
        const bytes = await file.bytes();
        file.delete();
        return { bytes, durationS: durationMillis / 1000 };
      } finally {
        await release();
      }
    };
  },
};

export const voicePlayer: VoicePlayer = {
  format: Platform.OS === "ios" ? "aac" : "opus",
  play(path, onEnded) {
    const player = createAudioPlayer({ uri: files.uri(path) });
    const subscription = player.addListener("playbackStatusUpdate", ({ didJustFinish }) => didJustFinish && onEnded());
    player.play();
    return () => {
      subscription.remove();
      discard(player);
    };
  },
};
