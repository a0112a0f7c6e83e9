import { isDeepStrictEqual } from "node:util";
import { hasCode } from "@twotrack/core/contract/error";
import { type Rescore, SCORE_LIMITS, tracePointSchema } from "@twotrack/core/contract/score";
import { tallying } from "@twotrack/core/scoring/leaderboard";
import { unpackTrace } from "@twotrack/core/scoring/trace";
import { sumOf } from "@twotrack/core/work/collections";
import pLimit from "p-limit";
import type { Pool } from "pg";
import { Refusal } from "../../middlewares/errors";
import { changeEntries } from "../../models/eventEntries";
import { cardOf, replaceScores } from "../../models/eventScores";
import { insertTracePiece, tracedEntryIds, tracePiecesOf, tracePointCount } from "../../models/eventTraces";
import { transaction } from "../../config/database";
import { offLoop, THREADS } from "../../work/offLoop";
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

function bytesIn(pieces: Uint8Array[]): number {
  return sumOf(pieces, ({ length }) => length);
}

/** A `TraceReview`, as JSON. */
export async function reviewTrace(pool: Pool, asked: EntryRequest): Promise<string> {
  const { event, card, pieces } = await transaction(pool, async (db) => {
    const { event, entry } = await heldEntry(db, asked);
    return { event, card: await cardOf(db, entry.id), pieces: await tracePiecesOf(db, entry.id) };
  });
  return offLoop(bytesIn(pieces), "reviewJson", event, card, pieces);
}

function rescoreEntry(pool: Pool, asked: EntryRequest): Promise<"same" | "changed"> {
  return transaction(pool, async (db) => {
    const { event, entry } = await heldEntry(db, asked);
    const pieces = await tracePiecesOf(db, entry.id);
    const card = await cardOf(db, entry.id);
    const { scores, rescored } = await offLoop(bytesIn(pieces), "rescoredFrom", event, card, pieces);
    const [before, tally] = [card, { ...card, scores }].map(tallying(event));
    await replaceScores(db, entry.id, scores);
    await changeEntries(db, [{ id: entry.id, tally, rescored }]);
    return isDeepStrictEqual(before, tally) ? "same" : "changed";
  });
}

/** Entry by entry, so that uploads and other requests go on meanwhile. */
export async function rescoreEvent(pool: Pool, asked: EventRequest): Promise<Rescore> {
  const { id } = await organisedEvent(pool, asked);
  const fewAtOnce = pLimit(THREADS);
  const outcomes = await Promise.all(
    (await tracedEntryIds(pool, id)).map((entryId) =>
      fewAtOnce(rescoreEntry, pool, { ...asked, entryId }).catch((error: unknown) => {
        if (!hasCode(error, "events.gone")) throw error;
      }),
    ),
  ).finally(fewAtOnce.clearQueue);
  return {
    replayed: outcomes.filter(Boolean).length,
    changed: outcomes.filter((outcome) => outcome === "changed").length,
  };
}
