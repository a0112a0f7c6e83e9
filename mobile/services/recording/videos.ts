import { AppError, problemOf } from "@twotrack/core/contract/error";
import type { Track } from "@twotrack/core/contract/track";
import { filmedTripSchema, type VideoJob, videoJobSchema } from "@twotrack/core/contract/video";
import { filmedSegments } from "@twotrack/core/recording/filmed";
import pLimit from "p-limit";
import { z } from "zod";
import type { Stop } from "../../device/types/system";
import type { AccountServices } from "../account";
import { Errand } from "../account/errand";
import type { BaseServices } from "../base";
import { isPassing, TRANSFER_TIMEOUT_MS } from "../base/api";
import { Observable } from "../base/observable";
import { paceOn } from "../base/pacing";

const POLL_MS = 1500;
/** Small enough to arrive within a call's time limit on a weak signal. */
const PIECE_BYTES = 250_000;

const TRIP = { name: "videoTrips", schema: filmedTripSchema };
const VIDEO = {
  name: "video",
  schema: z.object({
    id: z.uuid(),
    trackId: z.uuid(),
    tripFile: z.string(),
    /** What the server last said. Null until it has the trip. */
    job: videoJobSchema.nullable(),
    fetchedBytes: z.int(),
    /** Deleted on the phone, but not yet on the server. */
    withdrawn: z.boolean(),
  }),
};

export type Video = z.infer<typeof VIDEO.schema>;

export function videoPath({ id }: Video): string {
  return `videos/${id}/Twotrack.mp4`;
}

export function isFetched({ job, fetchedBytes }: Video): boolean {
  return job?.status === "done" && fetchedBytes === job.bytes;
}

/** Sees each track's video through from the order to the file on the phone, whatever the screen or the signal does. */
export class Videos extends Observable<{ videos: Video[] | null; stalled: boolean }> {
  private readonly inOrder = pLimit(1);
  private readonly errand: Errand;
  private stopPolling?: Stop;

  constructor(private readonly given: BaseServices & Pick<AccountServices, "account">) {
    super({ videos: null, stalled: false });
    this.errand = new Errand(given, () => this.attendAll());
    this.inOrder(async () => this.set({ videos: await given.records.all(VIDEO) })).then(
      this.errand.run,
      given.faults.report,
    );
  }

  of(trackId: string): Video | undefined {
    return this.all.find((video) => video.trackId === trackId && !video.withdrawn);
  }

  /** Replaces the track's video. */
  async order(track: Track, { hideEnds }: { hideEnds: boolean }): Promise<void> {
    const { device, records, words } = this.given;
    const { id: trackId, name, distanceM, ascentM, movingS } = track;
    const { language, units } = words.state.format;
    const segments = await filmedSegments(track.points, hideEnds, paceOn(device.clock));
    await this.remove(trackId);
    const tripFile = await records.putFile(TRIP, { name, language, units, segments, distanceM, ascentM, movingS });
    const id = device.crypto.uuid();
    await this.inOrder(() => this.keep({ id, trackId, tripFile, job: null, fetchedBytes: 0, withdrawn: false }));
    this.errand.run();
  }

  share(video: Video): Promise<void> {
    return this.given.device.sharing.file(videoPath(video), "video/mp4");
  }

  /** Cancels or deletes it, on the server too once there is a signal. */
  async remove(trackId: string): Promise<void> {
    const video = this.of(trackId);
    if (!video) return;
    await this.removeFiles(video);
    await this.change(video, { withdrawn: true });
    this.errand.run();
  }

  private get all(): Video[] {
    return this.state.videos ?? [];
  }

  private async attendAll(): Promise<void> {
    this.stopPolling?.();
    const open = (video: Video): boolean => video.withdrawn || (video.job?.status !== "failed" && !isFetched(video));
    for (const video of this.all.filter(open)) {
      try {
        await this.attend(video);
      } catch (error) {
        this.set({ stalled: isPassing(error) });
        if (isPassing(error)) throw error;
        if (video.withdrawn) await this.forget(video);
        else await this.change(video, { job: { status: "failed", problem: problemOf(error) } });
      }
    }
    this.set({ stalled: false });
    if (this.all.some(open)) this.stopPolling = this.given.schedule.after(POLL_MS, this.errand.run);
  }

  private async attend(video: Video): Promise<void> {
    const { account, api, records, device } = this.given;
    const url = `/api/videos/${video.id}`;
    if (video.job?.status === "done" && !video.withdrawn) return this.fetchPiece(video, video.job);
    await account.identity();
    if (video.withdrawn) return api.send({ method: "delete", url }).then(() => this.forget(video));
    if (video.job) return this.change(video, { job: await api.call(videoJobSchema, { url }) });
    const data = await records.getFile(TRIP, video.tripFile);
    const job = await api.call(videoJobSchema, { method: "put", url, data, timeout: TRANSFER_TIMEOUT_MS });
    await this.change(video, { job });
    await device.files.remove(video.tripFile);
  }

  private async fetchPiece(video: Video, { url, bytes }: Extract<VideoJob, { status: "done" }>): Promise<void> {
    const { api, records, device } = this.given;
    const offset = (await device.files.size(videoPath(video))) ?? 0;
    const end = Math.min(offset + PIECE_BYTES, bytes);
    if (offset < end) {
      const headers = { Range: `bytes=${offset}-${end - 1}` };
      const { data } = await api.send<ArrayBuffer>({ url, headers, responseType: "arraybuffer" });
      if (data.byteLength !== end - offset) throw new AppError("common.unreachable");
      await records.writing(() => device.files.append(videoPath(video), new Uint8Array(data)));
    }
    await this.change(video, { fetchedBytes: end });
    this.errand.run();
  }

  private change({ id }: Video, change: Partial<Video>): Promise<void> {
    return this.inOrder(async () => {
      const latest = this.all.find((video) => video.id === id);
      if (latest) await this.keep({ ...latest, ...change });
    });
  }

  private async keep(video: Video): Promise<void> {
    await this.given.records.put(VIDEO, video, video.id);
    this.set({ videos: [...this.all.filter(({ id }) => id !== video.id), video] });
  }

  private async forget(video: Video): Promise<void> {
    await this.removeFiles(video);
    await this.given.records.remove(VIDEO, video.id);
    this.set({ videos: this.all.filter(({ id }) => id !== video.id) });
  }

  private async removeFiles({ id, tripFile }: Video): Promise<void> {
    for (const path of [`videos/${id}`, tripFile]) await this.given.device.files.remove(path);
  }
}
