import { toBase64 } from "@exodus/bytes/base64.js";
import { SCORE_LIMITS, type TracePoint } from "@twotrack/core/contract/score";
import { packTrace, POINT_BYTES, unpackTrace } from "@twotrack/core/scoring/trace";
import { z } from "zod";
import type { EventBase } from ".";
import { PRIORITY } from "../account/outbox";
import { NO_CONTENT } from "../base/api";
import { aboutEventSchema } from "./entries";
import { eventPath } from "./shelf";

const TRACE = "eventTrace";
export const pieceSchema = aboutEventSchema.extend({ entryId: z.string(), path: z.string() });
export type Piece = z.infer<typeof pieceSchema>;

/** A competitor's trace: short files, each of which is uploaded behind the scores and then deleted. */
export class TraceFiles {
  /** What the disk would not take goes out with the next point. */
  private readonly unwritten: { path: string; offset: number; bytes: Uint8Array; tried: boolean }[] = [];

  constructor(private readonly given: EventBase) {
    given.outbox.register(TRACE, {
      priority: PRIORITY.routes,
      schema: pieceSchema,
      send: (piece) => this.upload(piece),
    });
  }

  newPiece(eventId: string, entryId: string): Piece {
    return { eventId, entryId, path: `${TRACE}/${this.given.device.crypto.uuid()}` };
  }

  /** `after` is how many points the piece has had before these. */
  append({ path }: Piece, after: number, points: TracePoint[]): Promise<void> {
    this.unwritten.push({ path, offset: after * POINT_BYTES, bytes: packTrace(points), tried: false });
    return this.flush();
  }

  async read({ path }: Piece): Promise<TracePoint[]> {
    const { files } = this.given.device;
    return (await files.size(path)) ? unpackTrace(await files.read(path)) : [];
  }

  async close(piece: Piece): Promise<void> {
    await this.flush();
    await this.given.outbox.add(TRACE, piece, piece.path);
  }

  private flush(): Promise<void> {
    return this.given.reserve.cover(() => this.writeUnwritten());
  }

  private async writeUnwritten(): Promise<void> {
    const { device, records } = this.given;
    while (this.unwritten.length > 0) {
      const [{ path, offset, bytes, tried }] = this.unwritten;
      // A write that failed may have left some of its bytes, which would shift every later point.
      const landed = tried ? Math.max(((await device.files.size(path)) ?? 0) - offset, 0) : 0;
      this.unwritten[0].tried = true;
      await records.writing(() => device.files.append(path, landed > 0 ? bytes.slice(landed) : bytes));
      this.unwritten.shift();
    }
  }

  private async upload(piece: Piece): Promise<void> {
    const points = await this.read(piece);
    const url = `${eventPath(piece.eventId, piece.entryId)}/trace`;
    // A full disk keeps a piece from closing, so it may need several calls. A lone point is also the first of the next.
    for (let first = 0; first < points.length - 1; first += SCORE_LIMITS.piecePoints - 1) {
      const data = { points: toBase64(packTrace(points.slice(first, first + SCORE_LIMITS.piecePoints))) };
      await this.given.api.call(NO_CONTENT, { method: "post", url, data });
    }
    await this.given.device.files.remove(piece.path);
  }
}
