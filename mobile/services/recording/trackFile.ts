import { latin1toString } from "@exodus/bytes/single-byte.js";
import type { RecordedPoint } from "@twotrack/core/contract/track";
import { readLog, type TrackLog } from "@twotrack/core/recording/log";
import { strToU8 } from "fflate";
import type { BaseServices } from "../base";
import { paceOn } from "../base/pacing";

const PIECE_BYTES = 64_000;
/** More than the longest entry. */
const ENTRY_BYTES = 200;

export interface Reading {
  signal?: AbortSignal;
  onProgress?: (share: number) => void;
}

/** The file of one track's points. What can't be written waits in memory, and goes out with the next entry. */
export class TrackFile {
  private readonly path: string;
  private readonly unwritten: string[] = [];

  constructor(
    private readonly base: Pick<BaseServices, "device" | "records">,
    id: string,
  ) {
    this.path = `tracks/${id}.log`;
  }

  append(entry: string): Promise<void> {
    this.unwritten.push(entry);
    return this.flush();
  }

  /** One entry at a time, so that a write that fails halfway spoils only the entry that is tried again. */
  async flush(): Promise<void> {
    const { device, records } = this.base;
    while (this.unwritten.length > 0) {
      await records.writing(() => device.files.append(this.path, strToU8(this.unwritten[0], true)));
      this.unwritten.shift();
    }
  }

  async read(reading?: Reading): Promise<TrackLog> {
    const log: TrackLog = { points: [], waypoints: [] };
    await this.readInPieces(({ points, waypoints }) => {
      log.points.push(...points);
      log.waypoints.push(...waypoints);
    }, reading);
    return log;
  }

  async readInPieces(take: (piece: TrackLog) => void, { signal, onProgress }: Reading = {}): Promise<void> {
    const pace = paceOn(this.base.device.clock, signal);
    const size = await this.size();
    let rest = "";
    for (let offset = 0; offset < size; offset += PIECE_BYTES) {
      const text = rest + (await this.text(offset, Math.min(offset + PIECE_BYTES, size)));
      const cut = Math.max(text.lastIndexOf("\n"), 0);
      take(readLog(text.slice(0, cut)));
      rest = text.slice(cut);
      onProgress?.(offset / size);
      await pace();
    }
    for (const text of [rest, ...this.unwritten]) take(readLog(text));
  }

  /** Reads from the end, so it takes no longer after a day's drive. */
  async lastPoint(): Promise<RecordedPoint | undefined> {
    for (let end = await this.size(); end > 0; end -= 9 * ENTRY_BYTES) {
      const point = readLog(await this.text(Math.max(end - 10 * ENTRY_BYTES, 0), end)).points.pop();
      if (point) return point;
    }
    return undefined;
  }

  remove(): Promise<void> {
    return this.base.device.files.remove(this.path);
  }

  private async size(): Promise<number> {
    return (await this.base.device.files.size(this.path)) ?? 0;
  }

  private async text(offset: number, end: number): Promise<string> {
    return latin1toString(await this.base.device.files.read(this.path, { offset, length: end - offset }));
  }
}
