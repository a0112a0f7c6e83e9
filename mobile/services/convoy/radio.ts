import { type Seat, type VoiceNote, voiceNoteSchema } from "@twotrack/core/contract/convoy";
import { voicePieceSchema } from "@twotrack/core/contract/convoySocket";
import { LISTED_VOICE_MESSAGES } from "@twotrack/core/convoy/limits";
import { fromBase64 } from "@twotrack/core/convoy/voicePieces";
import { loadOnce } from "@twotrack/core/work/loadOnce";
import { z } from "zod";
import { isPassing } from "../base/api";
import { Observable } from "../base/observable";
import type { Given } from "./given";
import type { Roster } from "./roster";

export const NOTES = { name: "convoyVoice", schema: z.lazy(() => z.compile(z.array(voiceNoteSchema))) };
const ALOUD_FOR_MS = 120_000;
/** A player that is interrupted by a call never says that it has ended. */
const OVERRUN_MS = 3000;

/** The convoy's voice messages. New ones play by themselves, one after another. */
export class Radio extends Observable<{ notes: VoiceNote[]; playing: VoiceNote | null }> {
  private queue: { note: VoiceNote; askedFor: boolean }[] = [];
  /** Kept across a broken connection, so that a weak signal still gets to the end. */
  private partial = { id: "", pieces: [] as string[], count: Infinity };
  private readonly once = loadOnce<void>(1);
  private busy = false;
  private hushed = false;
  private cutShort?: () => void;

  constructor(
    private readonly given: Given,
    private readonly seat: Seat,
    private readonly roster: Roster,
  ) {
    super({ notes: [], playing: null });
    given.schedule.afterLaunch(() => this.load());
  }

  /** Resolves once `notes` and `revision` hold what was stored. The launch does not wait for that. */
  load(): Promise<void> {
    const { id } = this.seat.convoy;
    return this.once(id, async () => this.set({ notes: (await this.given.records.get(NOTES, id)) ?? [] }));
  }

  get revision(): number {
    return this.state.notes.at(-1)?.revision ?? 0;
  }

  async take(arrived: VoiceNote[]): Promise<void> {
    const { arrears, records, device, faults } = this.given;
    await this.load();
    const news = arrived.filter(({ revision }) => revision > this.revision);
    if (news.length > 0) {
      const notes = [...this.state.notes, ...news];
      for (const unlisted of notes.slice(0, -LISTED_VOICE_MESSAGES))
        device.files.remove(this.fileOf(unlisted)).catch(faults.report);
      this.set({ notes: notes.slice(-LISTED_VOICE_MESSAGES) });
      await arrears
        .insist(NOTES.name, () => records.put(NOTES, this.state.notes, this.seat.convoy.id))
        .catch(faults.report);
    }
    for (const note of news) if (note.senderId !== this.seat.memberId) this.queue.push({ note, askedFor: false });
    void this.playOn();
  }

  replay(note: VoiceNote): void {
    if (!this.queue.some((queued) => queued.note === note && queued.askedFor))
      this.queue.unshift({ note, askedFor: true });
    void this.playOn();
  }

  /** A message that is cut short starts again afterwards. */
  hush(hushed: boolean): void {
    this.hushed = hushed;
    if (hushed) this.cutShort?.();
    else void this.playOn();
  }

  async playOn(): Promise<void> {
    if (this.busy) return;
    this.busy = true;
    while (this.queue.length > 0 && !this.hushed) {
      const [next] = this.queue;
      try {
        const aloud = next.askedFor || this.roster.state.now - next.note.sentAt <= ALOUD_FOR_MS;
        if (aloud && !(await this.fetchAndPlay(next.note))) continue;
      } catch (error) {
        if (isPassing(error) && !next.askedFor) break;
        this.given.faults.report(error);
      }
      this.queue = this.queue.filter((queued) => queued !== next);
    }
    this.busy = false;
  }

  /** Resolves to whether it got to the end. On a full disk a message only borrows its room from the reserve. */
  private async fetchAndPlay(note: VoiceNote): Promise<boolean> {
    const { device, reserve } = this.given;
    const file = this.fileOf(note);
    if (await device.files.size(file)) return this.play(note, file);
    await this.fetch(note, file);
    return this.play(note, file).finally(() => reserve.state.inUse && device.files.remove(file));
  }

  private async play(note: VoiceNote, file: string): Promise<boolean> {
    const { device, schedule } = this.given;
    if (this.hushed) return false;
    const stops: (() => void)[] = [];
    this.set({ playing: note });
    return new Promise<boolean>((resolve) => {
      this.cutShort = () => resolve(false);
      stops.push(schedule.after(note.durationS * 1000 + OVERRUN_MS, () => resolve(true)));
      stops.push(device.voicePlayer.play(file, () => resolve(true)));
    }).finally(() => {
      for (const stop of stops) stop();
      this.set({ playing: null });
    });
  }

  private fileOf({ id, convoyId }: VoiceNote): string {
    return `convoy/${convoyId}/${id}.${this.given.device.voicePlayer.format === "aac" ? "m4a" : "ogg"}`;
  }

  private async fetch({ id, convoyId }: VoiceNote, file: string): Promise<void> {
    const { device, realtime, records, reserve } = this.given;
    const { format } = device.voicePlayer;
    if (this.partial.id !== id) this.partial = { id, pieces: [], count: Infinity };
    const { partial } = this;
    while (partial.pieces.length < partial.count) {
      const query = { key: this.seat.key, id, format, index: partial.pieces.length };
      const { audio, count } = await realtime.request("voice_piece", query, voicePieceSchema);
      partial.pieces.push(audio);
      partial.count = count;
    }
    // Under another name first, so that a message that a kill or a full disk cut short never passes for whole.
    const arriving = `convoy/${convoyId}/arriving`;
    const bytes = fromBase64(partial.pieces.join(""));
    await reserve.cover(() => records.writing(() => device.files.write(arriving, bytes)));
    await device.files.move(arriving, file);
  }
}
