import type { VoiceFormat } from "@twotrack/core/contract/convoySocket";
import type { Permitted } from "./permitted";
import type { Stop } from "./system";

/** A whole sound file, in any format that the server converts. */
export interface VoiceRecording {
  bytes: Uint8Array;
  durationS: number;
}

export interface Microphone extends Permitted {
  /** Resolves once it is listening, with the way to finish. */
  record(): Promise<() => Promise<VoiceRecording>>;
}

export interface VoicePlayer {
  format: VoiceFormat;
  /** Plays one of the app's files over ducked music, with the screen off too. Stop it afterwards, ended or not. */
  play(path: string, onEnded: () => void): Stop;
}
