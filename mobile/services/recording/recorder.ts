import { AppError, type Problem, problemOf } from "@twotrack/core/contract/error";
import { type Totals, type TrackSummary, trackSummarySchema } from "@twotrack/core/contract/track";
import type { Fix } from "@twotrack/core/fixes/fix";
import { pointEntry, type TrackLog, waypointEntry } from "@twotrack/core/recording/log";
import { endSegment, FRESH_RECORDING, recordStep, resumeRecording } from "@twotrack/core/recording/step";
import pLimit from "p-limit";
import { z } from "zod";
import type { Stop } from "../../device/types/system";
import type { BaseServices } from "../base";
import { Observable } from "../base/observable";
import { LiveLine } from "./liveLine";
import { TrackFile } from "./trackFile";
import type { TrackLibrary } from "./tracks";

const TRIP = {
  name: "recording",
  schema: trackSummarySchema.pick({ id: true, startedAt: true }).extend({
    status: z.enum(["recording", "paused"]),
    /** A stored point of an earlier segment lies before a pause. */
    segment: z.int(),
  }),
};

type Trip = z.infer<typeof TRIP.schema>;
type SavedListener = (track: TrackSummary) => Promise<void> | void;

export interface RecorderState {
  status: Trip["status"] | "idle";
  totals: Totals;
  /** Why the latest points are only in memory. */
  unwritten: Problem | null;
}

/** Records one trip, with or without a screen, and goes on with it after a kill. */
export class Recorder extends Observable<RecorderState> {
  readonly line = new LiveLine();
  private readonly inOrder = pLimit(1);
  private readonly listeners = new Set<SavedListener>();
  private current: { trip: Trip; file: TrackFile } | null = null;
  private recording = FRESH_RECORDING;
  private lineIsWhole = true;
  private release?: Stop;

  private constructor(
    private readonly base: BaseServices,
    private readonly tracks: TrackLibrary,
  ) {
    super({ status: "idle", totals: FRESH_RECORDING.totals, unwritten: null });
    base.locator.onFix((fix) => this.inOrder(() => this.take(fix)));
  }

  static async open(base: BaseServices, tracks: TrackLibrary): Promise<Recorder> {
    const recorder = new Recorder(base, tracks);
    const trip = await base.records.get(TRIP);
    if (trip) await recorder.recover(trip);
    return recorder;
  }

  onSaved(listener: SavedListener): Stop {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Starts a trip, or goes on with the one that is paused. */
  start(): Promise<void> {
    const { device } = this.base;
    return this.inOrder(async () => {
      if (this.current) return this.turnTo("recording");
      const trip: Trip = { id: device.crypto.uuid(), startedAt: device.clock.now(), status: "recording", segment: 0 };
      await this.keep(trip);
      this.takeUp(trip);
    });
  }

  pause(): Promise<void> {
    return this.inOrder(() => {
      this.recording = endSegment(this.recording);
      return this.turnTo("paused");
    });
  }

  /** Marks where the vehicle is. */
  mark(): Promise<void> {
    return this.inOrder(async () => {
      const { fix, gpsLost } = this.base.locator.state;
      if (!fix || gpsLost) throw new AppError("recording.noPosition");
      if (!this.current) return;
      this.line.mark(fix);
      await this.write(this.current.file, waypointEntry(fix));
    });
  }

  /** All that has been recorded so far. */
  soFar(): Promise<TrackLog> {
    return this.inOrder(() => this.current?.file.read() ?? { points: [], waypoints: [] });
  }

  /** Fills in what was recorded before this launch. Only a screen needs that, so a launch does not wait for it. */
  completeLine(): Promise<void> {
    return this.inOrder(async () => {
      if (this.current && !this.lineIsWhole) await this.line.show(this.current.file);
      this.lineIsWhole = true;
    });
  }

  /** Saves the track, or gives null when it has no point. If it can't be saved, the recording goes on. */
  async stop(): Promise<TrackSummary | null> {
    const track = await this.inOrder(async () => {
      const saved = this.current && (await this.save(this.current.trip, this.current.file));
      await this.close(saved !== null);
      return saved;
    });
    for (const listener of this.listeners)
      if (track) await Promise.resolve(track).then(listener).catch(this.base.faults.report);
    return track;
  }

  discard(): Promise<void> {
    return this.inOrder(() => this.close(false));
  }

  private async recover(trip: Trip): Promise<void> {
    const { records, faults } = this.base;
    // A trip that is also a saved track was killed in the middle of stopping.
    if (await this.tracks.summary(trip.id)) return records.remove(TRIP).catch(faults.report);
    const last = await new TrackFile(this.base, trip.id).lastPoint().catch(faults.report);
    const resumed = last ? resumeRecording(last) : FRESH_RECORDING;
    this.recording = resumed.segment < trip.segment ? { ...endSegment(resumed), segment: trip.segment } : resumed;
    this.lineIsWhole = false;
    this.takeUp(trip);
  }

  private async save({ id, startedAt }: Trip, file: TrackFile): Promise<TrackSummary | null> {
    const { reserve, words } = this.base;
    await reserve.cover(() => file.flush());
    if (!(await file.lastPoint())) return null;
    const { t, format } = words.state;
    const name = t("recording.trackName", { date: format.date(startedAt), time: format.time(startedAt) });
    const track: TrackSummary = { id, ownerId: null, name, startedAt, status: "saved", ...this.recording.totals };
    await reserve.cover(() => this.tracks.put(track));
    return track;
  }

  private async close(keepFile: boolean): Promise<void> {
    const file = this.current?.file;
    await this.base.records.remove(TRIP);
    this.release?.();
    this.current = null;
    this.recording = FRESH_RECORDING;
    this.line.clear();
    this.set({ status: "idle", totals: this.recording.totals, unwritten: null });
    if (!keepFile) await file?.remove();
  }

  private takeUp(trip: Trip): void {
    const release = this.release;
    this.current = { trip, file: this.current?.file ?? new TrackFile(this.base, trip.id) };
    this.release = trip.status === "recording" ? this.base.locator.hold("background") : undefined;
    release?.();
    this.set({ status: trip.status, totals: this.recording.totals });
  }

  private async turnTo(status: Trip["status"]): Promise<void> {
    if (!this.current) return;
    const trip = { ...this.current.trip, status, segment: this.recording.segment };
    this.takeUp(trip);
    await this.keep(trip);
  }

  private keep(trip: Trip): Promise<void> {
    return this.base.reserve.cover(() => this.base.records.put(TRIP, trip));
  }

  private async take(fix: Fix): Promise<void> {
    if (this.current?.trip.status !== "recording") return;
    const { state, point } = recordStep(this.recording, fix);
    this.recording = state;
    this.set({ totals: state.totals });
    if (!point) return;
    this.line.extend(point);
    await this.write(this.current.file, pointEntry(point));
  }

  private async write(file: TrackFile, entry: string): Promise<void> {
    const unwritten = await file
      .append(entry)
      .catch(() => this.base.reserve.cover(() => file.flush()))
      .then(() => null, problemOf);
    if (unwritten?.code === this.state.unwritten?.code) return;
    this.set({ unwritten });
    if (!unwritten) return;
    // Aloud, because the screen is likely to be off.
    const { device, words, faults } = this.base;
    device.speaker.play("warning").catch(faults.report);
    device.speaker.say(
      `${words.state.t("recording.unwritten")}. ${words.state.explain(unwritten)}`,
      words.state.language,
    );
  }
}
