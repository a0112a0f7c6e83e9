import { isDeepStrictEqual } from "node:util";
import { hasCode } from "@twotrack/core/contract/error";
import { type Rescore, SCORE_LIMITS, tracePointSchema, type TraceReview } from "@twotrack/core/contract/score";
import { CourseIndex } from "@twotrack/core/scoring/courseIndex";
import { tallying } from "@twotrack/core/scoring/leaderboard";
import { rescored, reviewOf } from "@twotrack/core/scoring/review";
import { spanOf, stretchesOf, unpackTrace } from "@twotrack/core/scoring/trace";
import type { Pool } from "pg";
import { Refusal } from "../../middlewares/errors";
import { changeEntries, fieldOf } from "../../models/eventEntries";
import { cardOf, insertTracePiece, replaceScores, tracePiecesOf, tracePointCount } from "../../models/eventScores";
import { transaction } from "../../config/database";
import { type EntryRequest, type EventRequest, heldEntry, organisedEvent } from "./access";

const pieceSchema = tracePointSchema.array().min(1).max(SCORE_LIMITS.piecePoints);

export async function acceptTracePiece(pool: Pool, asked: EntryRequest, packed: Uint8Array): Promise<void> {
  const points = pieceSchema.safeParse(unpackTrace(packed)).data;
  if (!points) throw new Refusal(400, "common.badRequest");
  await transaction(pool, async (db) => {
    const { entry } = await heldEntry(db, asked);
    if (entry.competitorId !== asked.userId) throw new Refusal(403, "events.competitorOnly");
    if ((await tracePointCount(db, entry.id)) >= SCORE_LIMITS.tracePoints)
      throw new Refusal(413, "events.traceTooLong");
    await insertTracePiece(db, entry.id, points);
  });
}

export function reviewTrace(pool: Pool, asked: EntryRequest): Promise<TraceReview> {
  return transaction(pool, async (db) => {
    const { event, entry } = await heldEntry(db, asked);
    return reviewOf(new CourseIndex(event), await cardOf(db, entry.id), stretchesOf(await tracePiecesOf(db, entry.id)));
  });
}

function rescoreEntry(pool: Pool, asked: EntryRequest): Promise<"noTrace" | "same" | "changed"> {
  return transaction(pool, async (db) => {
    const { event, entry } = await heldEntry(db, asked);
    const stretches = stretchesOf(await tracePiecesOf(db, entry.id));
    if (stretches.length === 0) return "noTrace";
    const card = await cardOf(db, entry.id);
    const scores = rescored(new CourseIndex(event), card, stretches);
    const [before, tally] = [card, { ...card, scores }].map(tallying(event));
    await replaceScores(db, entry.id, scores);
    await changeEntries(db, [{ id: entry.id, tally, rescored: stretches.map(spanOf) }]);
    return isDeepStrictEqual(before, tally) ? "same" : "changed";
  });
}

/** Entry by entry, so that uploads and other requests go on meanwhile. */
export async function rescoreEvent(pool: Pool, asked: EventRequest): Promise<Rescore> {
  const { id } = await organisedEvent(pool, asked);
  const counts = { replayed: 0, changed: 0 };
  for (const { entry } of await fieldOf(pool, id)) {
    try {
      const outcome = await rescoreEntry(pool, { ...asked, entryId: entry.id });
      if (outcome !== "noTrace") counts.replayed++;
      if (outcome === "changed") counts.changed++;
    } catch (error) {
      if (!hasCode(error, "events.gone")) throw error;
    }
  }
  return counts;
}
