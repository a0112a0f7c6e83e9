import type { Seat } from "@twotrack/core/contract/convoy";
import {
  type TrailHead,
  trailHeadSchema,
  type TrailPiece,
  trailPieceSchema,
} from "@twotrack/core/contract/convoySocket";
import { MAX_TRAIL_POINTS, TRAIL_PIECE_POINTS } from "@twotrack/core/convoy/limits";
import {
  fromSteps,
  lengthensTrail,
  packTrail,
  toSteps,
  TRAIL_POINT_BYTES,
  type TrailSteps,
  unpackTrail,
} from "@twotrack/core/convoy/trail";
import type { Fix } from "@twotrack/core/fixes/fix";
import type { LatLon } from "@twotrack/core/geo/point";
import { flattened } from "@twotrack/core/work/collections";
import { POINTS_AT_ONCE } from "@twotrack/core/work/pace";
import pLimit from "p-limit";
import { z } from "zod";
import { Observable } from "../base/observable";
import { paceOn } from "../base/pacing";
import type { Given } from "./given";

export const TRAIL = {
  name: "convoyTrail",
  /** `laying` is set on the phone that drives it. */
  schema: z.object({ trailId: z.uuid().nullable(), laying: z.boolean() }),
};

const BYTES_AT_ONCE = POINTS_AT_ONCE * TRAIL_POINT_BYTES;

type TrailState = z.infer<typeof TRAIL.schema> & { points: LatLon[] };

function fileOf({ convoy }: Seat, trailId: string | null): string {
  return `convoy/${convoy.id}/trail-${trailId}`;
}

/** The line that the leader has driven since Go. It only grows, so either side catches up by its length alone. */
export class Trail extends Observable<TrailState> {
  private readonly writing = pLimit(1);
  private readonly syncing = pLimit(1);
  private sent = 0;
  private loading?: Promise<void>;
  /** What the file holds. Null after a write that was cut short or failed: the next one then writes it whole. */
  private stored: TrailHead | null = null;

  private constructor(
    private readonly given: Given,
    private readonly seat: Seat,
    first: TrailState,
  ) {
    super(first);
  }

  /** The launch waits for the points only when guidance goes on along them. */
  static async open(given: Given, seat: Seat, isFollowed: boolean): Promise<Trail> {
    const stored = (await given.records.get(TRAIL, seat.convoy.id)) ?? { trailId: null, laying: false };
    const trail = new Trail(given, seat, { ...stored, points: [] });
    if (isFollowed) await trail.load();
    else given.schedule.afterLaunch(() => trail.load());
    return trail;
  }

  /** Resolves once `points` holds what was stored. All that reads or adds to them waits for this. */
  load(): Promise<void> {
    return (this.loading ??= this.readFile());
  }

  /** Needs no signal. */
  async go(): Promise<void> {
    await this.load();
    await this.begin(this.given.device.crypto.uuid(), true);
  }

  async stopLaying(): Promise<void> {
    if (this.state.laying) await this.note({ laying: false });
  }

  async lay(fix: Fix): Promise<void> {
    await this.load();
    const { laying, points } = this.state;
    if (laying && points.length < MAX_TRAIL_POINTS && lengthensTrail(points.at(-1), fix))
      await this.append(toSteps([fix]));
  }

  async upload(): Promise<void> {
    if (this.syncing.pendingCount > 0) return;
    await this.syncing(async () => {
      await this.load();
      while (this.state.laying && this.sent < this.state.points.length) {
        const { trailId, points } = this.state;
        const piece = {
          trailId,
          from: this.sent,
          points: toSteps(points.slice(this.sent, this.sent + TRAIL_PIECE_POINTS)),
        };
        const { length } = await this.given.realtime.request(
          "trail",
          { ...piece, key: this.seat.key },
          trailHeadSchema,
        );
        if (trailId === this.state.trailId) this.sent = length;
      }
    });
  }

  /** Brings phone and server level. `piece` saves a request when it is just what was lacking. */
  async catchUp(head: TrailHead, piece?: TrailPiece): Promise<void> {
    await this.load();
    if (this.state.laying) {
      if (piece) return;
      this.sent = head.trailId === this.state.trailId ? head.length : 0;
      return this.upload();
    }
    return this.syncing(async () => {
      if (this.state.laying) return;
      if (head.trailId !== this.state.trailId) await this.begin(head.trailId, false);
      while (this.state.points.length < head.length) {
        const from = this.state.points.length;
        const next =
          piece?.from === from
            ? piece
            : await this.given.realtime.request("trail_piece", { key: this.seat.key, from }, trailPieceSchema);
        if (next.trailId !== this.state.trailId || next.points.length === 0) return;
        await this.append(next.points);
      }
    });
  }

  private async begin(trailId: string | null, laying: boolean): Promise<void> {
    const replaced = fileOf(this.seat, this.state.trailId);
    this.sent = 0;
    await this.note({ trailId, laying, points: [] });
    await this.writing(() => {
      if (this.stored?.trailId !== trailId) this.stored = null;
      return this.given.device.files.remove(replaced);
    });
  }

  private note(change: Partial<TrailState>): Promise<void> {
    const { records, reserve, faults } = this.given;
    this.set(change);
    return reserve.cover(() => records.put(TRAIL, this.state, this.seat.convoy.id)).catch(faults.report);
  }

  /** What can't be written goes out with the next point. Only the leader's trail can't be fetched again. */
  private async append(steps: TrailSteps): Promise<void> {
    const { records, reserve } = this.given;
    const write = (): Promise<void> => records.writing(() => this.writeFile());
    this.set({ points: this.state.points.concat(fromSteps(steps)) });
    await this.writing(() => (this.state.laying ? reserve.cover(write) : write())).catch(() => undefined);
  }

  private async readFile(): Promise<void> {
    const { files, clock } = this.given.device;
    const { trailId } = this.state;
    const bytes = await files.read(fileOf(this.seat, trailId)).catch(() => null);
    if (!bytes) return;
    const pace = paceOn(clock);
    const pieces: LatLon[][] = [];
    for (let offset = 0; offset < bytes.length; offset += BYTES_AT_ONCE) {
      await pace();
      pieces.push(unpackTrail(bytes.subarray(offset, offset + BYTES_AT_ONCE)));
    }
    const points = flattened(pieces);
    if (bytes.length === points.length * TRAIL_POINT_BYTES) this.stored = { trailId, length: points.length };
    this.set({ points });
  }

  private async writeFile(): Promise<void> {
    const { files } = this.given.device;
    const { trailId, points } = this.state;
    const { stored } = this;
    const file = fileOf(this.seat, trailId);
    this.stored = null;
    if (stored?.trailId === trailId) await files.append(file, packTrail(points.slice(stored.length)));
    else await files.write(file, packTrail(points));
    this.stored = { trailId, length: points.length };
  }
}
