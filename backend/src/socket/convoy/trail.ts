import { trailQuerySchema, trailUploadSchema } from "@twotrack/core/contract/convoySocket";
import { headAfter } from "@twotrack/core/convoy/trail";
import { Refusal } from "../../middlewares/errors";
import { appendToTrail, extendTrail, trailFrom } from "../../models/convoy/trail";
import type { LiveContext } from "../hub";
import { announceChange, announceTrail } from "./rooms";
import { seated } from "./seated";

export function serveTrail({ hub, pool }: LiveContext): void {
  hub.on("trail", { schema: trailUploadSchema, perMinute: 300 }, async (_client, { key, ...piece }) => {
    const { convoyId, leads } = await seated(pool, { key });
    if (!leads) throw new Refusal(403, "convoy.notLeader");
    const revision = await appendToTrail(pool, convoyId, piece);
    if (revision !== undefined) {
      announceTrail(hub, { convoyId, revision, piece });
      return headAfter(piece);
    }
    const head = await extendTrail(pool, convoyId, piece);
    announceChange(hub, convoyId);
    return head;
  });

  hub.on("trail_piece", { schema: trailQuerySchema, perMinute: 600 }, async (_client, query) =>
    trailFrom(pool, (await seated(pool, query)).convoyId, query.from),
  );
}
