import { toBase64 } from "@exodus/bytes/base64.js";
import type { TracePoint } from "@twotrack/core/contract/score";
import { packTrace, unpackTrace } from "@twotrack/core/scoring/trace";
import { z } from "zod";
import type { EventBase } from ".";
import { PRIORITY } from "../account/outbox";
import { aboutEventSchema } from "./entries";
import { eventPath, noContentSchema } from "./shelf";

const TRACE = "eventTrace";
export const pieceSchema = aboutEventSchema.extend({ entryId: z.string(), path: z.string() });
export type Piece = z.infer<typeof pieceSchema>;

/** A competitor's trace: short files, each of which is uploaded behind the scores and then deleted. */
export class TraceFiles {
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

  append({ path }: Piece, points: TracePoint[]): Promise<void> {
    return this.given.records.writing(() => this.given.device.files.append(path, packTrace(points)));
  }

  async read({ path }: Piece): Promise<TracePoint[]> {
    const { files } = this.given.device;
    return (await files.size(path)) ? unpackTrace(await files.read(path)) : [];
  }

  async close(piece: Piece): Promise<void> {
    await this.given.outbox.add(TRACE, piece, piece.path);
  }

  private async upload(piece: Piece): Promise<void> {
    const points = await this.read(piece);
    const url = `${eventPath(piece.eventId, piece.entryId)}/trace`;
    // A lone point is also the first of the next piece.
    if (points.length > 1)
      await this.given.api.call(noContentSchema, {
        method: "post",
        url,
        data: { points: toBase64(packTrace(points)) },
      });
    await this.given.device.files.remove(piece.path);
  }
}
