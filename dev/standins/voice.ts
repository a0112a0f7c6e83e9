import type { Microphone, VoicePlayer, VoiceRecording } from "@twotrack/mobile/device/types/voice";
import type { Clock } from "@twotrack/mobile/device/types/system";
import { SimulatedPermitted } from "./permitted";

const SAMPLE_RATE = 8000;
/** Mono, 8 bits at that rate, with its two lengths still to fill in. */
const WAV_HEADER = "UklGRiQAAABXQVZFZm10IBAAAAABAAEAQB8AAEAfAAABAAgAZGF0YQAAAAA=";

/** A warble with the pitch and the pauses of speech. */
export function mumble(durationS: number): VoiceRecording {
  const samples = Array.from({ length: Math.round(durationS * SAMPLE_RATE) }, (_, i) => {
    const t = i / SAMPLE_RATE;
    return Math.round(128 + 50 * Math.abs(Math.sin(9 * t)) * Math.sin(1400 * t + 40 * Math.sin(7 * t)));
  });
  const bytes = Uint8Array.from([...atob(WAV_HEADER)].map((letter) => letter.charCodeAt(0)).concat(samples));
  const lengths = new DataView(bytes.buffer);
  lengths.setUint32(4, bytes.length - 8, true);
  lengths.setUint32(40, samples.length, true);
  return { bytes, durationS };
}

/** Null where there is no microphone. */
export type RealRecorder = () => Promise<(() => Promise<VoiceRecording>) | null>;

export class SimulatedMicrophone extends SimulatedPermitted implements Microphone {
  constructor(
    private readonly clock: Clock,
    private readonly real?: RealRecorder,
  ) {
    super();
  }

  async record(): Promise<() => Promise<VoiceRecording>> {
    const began = this.clock.now();
    return (await this.real?.()) ?? (async () => mumble(Math.min((this.clock.now() - began) / 1000, 30)));
  }
}

/** Without a real player a message is over at once. */
export function notingPlayer(note: (line: string) => void, real?: VoicePlayer): VoicePlayer {
  return {
    format: real?.format ?? "opus",
    play(path, onEnded) {
      note(`played: ${path}`);
      if (real) return real.play(path, onEnded);
      queueMicrotask(onEnded);
      return () => undefined;
    },
  };
}
