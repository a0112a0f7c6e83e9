import { instantSchema } from "@twotrack/core/contract/basics";
import { seatedSchema, voiceProgressSchema } from "@twotrack/core/contract/convoySocket";
import { AppError } from "@twotrack/core/contract/error";
import { MAX_VOICE_S } from "@twotrack/core/convoy/limits";
import { toBase64, voicePiece } from "@twotrack/core/convoy/voicePieces";
import pLimit from "p-limit";
import { z } from "zod";
import type { Stop } from "../../device/types/system";
import type { VoiceRecording } from "../../device/types/voice";
import { PRIORITY } from "../account/outbox";
import { Observable } from "../base/observable";
import { type Given, secondsSince } from "./given";

export const VOICE_KIND = "voice";
const queuedSchema = seatedSchema.extend({ durationS: z.number(), spokenAt: instantSchema });
/** Anything shorter was a bump in the road. */
const SHORTEST_S = 0.4;

function fileOf(id: string): string {
  return `spoken/${id}`;
}

/** Push-to-talk. `since` is when the microphone opened, by the phone's clock. */
export class Talk extends Observable<{ since: number | null }> {
  private readonly inTurn = pLimit(1);
  private open?: { key: string; finish: () => Promise<VoiceRecording>; stopTimer: Stop };

  constructor(private readonly given: Given) {
    super({ since: null });
    given.outbox.register(VOICE_KIND, {
      needsNoAccount: true,
      priority: PRIORITY.voice,
      schema: queuedSchema,
      send: (queued, { id, signal }) => this.upload(queued, id, signal),
    });
  }

  /** `key` is the seat's. */
  press(key: string): Promise<void> {
    const { device, schedule } = this.given;
    return this.inTurn(async () => {
      if (this.open) return;
      if ((await device.microphone.ask()) !== "granted") throw new AppError("convoy.microphoneRefused");
      const finish = await device.microphone.record();
      this.open = { key, finish, stopTimer: schedule.after(MAX_VOICE_S * 1000, () => this.release()) };
      this.set({ since: device.clock.now() });
      device.system.haptic("tap");
    });
  }

  release(): Promise<void> {
    return this.inTurn(async () => {
      const { open, state } = this;
      if (!open) return;
      const tooShort = Math.abs(this.given.device.clock.now() - (state.since ?? 0)) < SHORTEST_S * 1000;
      this.open = undefined;
      open.stopTimer();
      // Android's recorder fails when it is stopped straight after starting.
      const recording = await open
        .finish()
        .catch((error: unknown) => (tooShort ? null : Promise.reject(error)))
        .finally(() => this.set({ since: null }));
      if (!recording || recording.durationS < SHORTEST_S) throw new AppError("convoy.holdToTalk");
      await this.send(open.key, recording);
    });
  }

  async send(key: string, { bytes, durationS }: VoiceRecording): Promise<string> {
    const { device, records, reserve, outbox } = this.given;
    const id = device.crypto.uuid();
    await reserve.cover(() => records.writing(() => device.files.write(fileOf(id), bytes)));
    return outbox.add(
      VOICE_KIND,
      { key, durationS: Math.min(durationS, MAX_VOICE_S), spokenAt: device.clock.now() },
      id,
    );
  }

  async discard(id: string): Promise<void> {
    await this.given.outbox.remove(id);
    await this.given.device.files.remove(fileOf(id));
  }

  private async upload(
    { key, durationS, spokenAt }: z.infer<typeof queuedSchema>,
    id: string,
    signal: AbortSignal,
  ): Promise<void> {
    const { device, realtime } = this.given;
    if (!(await device.files.size(fileOf(id)))) throw new AppError("convoy.notAudio");
    const audio = toBase64(await device.files.read(fileOf(id)));
    const release = realtime.hold();
    try {
      for (let index = 0; index < voicePiece(audio, 0).count;) {
        if (signal.aborted) throw new AppError("common.cancelled");
        const piece = {
          key,
          id,
          durationS,
          waitedS: secondsSince(device.clock, spokenAt),
          index,
          ...voicePiece(audio, index),
        };
        index = (await realtime.request("voice", piece, voiceProgressSchema)).next;
      }
    } finally {
      release();
    }
    await this.discard(id);
  }
}
