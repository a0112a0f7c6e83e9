import { AppError } from "@twotrack/core/contract/error";
import { type Track, type TrackSummary, trackSummarySchema } from "@twotrack/core/contract/track";
import pLimit from "p-limit";
import type { BaseServices } from "../base";
import { Observable } from "../base/observable";
import { type Reading, TrackFile } from "./trackFile";

const TRACK = { name: "track", schema: trackSummarySchema };

/** The saved tracks: the latest first, and null until they have been listed. */
export class TrackLibrary extends Observable<{ tracks: TrackSummary[] | null }> {
  private readonly inOrder = pLimit(1);

  constructor(private readonly base: Pick<BaseServices, "device" | "records">) {
    super({ tracks: null });
  }

  list(): Promise<TrackSummary[]> {
    return this.inOrder(async () => this.state.tracks ?? this.show(await this.base.records.all(TRACK)));
  }

  summary(id: string): Promise<TrackSummary | undefined> {
    return this.base.records.get(TRACK, id);
  }

  async get(id: string, reading?: Reading): Promise<Track> {
    return { ...(await this.existing(id)), ...(await new TrackFile(this.base, id).read(reading)) };
  }

  /** Lists a track whose points are in their file already. */
  put(track: TrackSummary): Promise<void> {
    return this.inOrder(async () => {
      await this.base.records.put(TRACK, track, track.id);
      this.replace(track.id, [track]);
    });
  }

  async rename(id: string, name: string): Promise<void> {
    await this.put({ ...(await this.existing(id)), name: name.trim() });
  }

  remove(id: string): Promise<void> {
    return this.inOrder(async () => {
      await this.base.records.remove(TRACK, id);
      this.replace(id, []);
      await new TrackFile(this.base, id).remove();
    });
  }

  private async existing(id: string): Promise<TrackSummary> {
    const track = await this.summary(id);
    if (!track) throw new AppError("tracks.gone");
    return track;
  }

  private replace(id: string, by: TrackSummary[]): void {
    if (this.state.tracks) this.show([...by, ...this.state.tracks.filter((track) => track.id !== id)]);
  }

  private show(tracks: TrackSummary[]): TrackSummary[] {
    this.set({ tracks: tracks.sort((a, b) => b.startedAt - a.startedAt) });
    return tracks;
  }
}
