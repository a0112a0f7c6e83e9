import { hash } from "node:crypto";
import { setImmediate as letOthersRun } from "node:timers/promises";
import type { Event, Readiness } from "@twotrack/core/contract/event";
import { type CheckIn, type Ruling, SCORE_LIMITS, type ScoreBatch } from "@twotrack/core/contract/score";
import { tallying } from "@twotrack/core/scoring/leaderboard";
import { takeScores } from "@twotrack/core/scoring/merge";
import { slipKeyOf } from "@twotrack/core/scoring/slip";
import { loadOnce } from "@twotrack/core/work/loadOnce";
import pLimit from "p-limit";
import type { Pool } from "pg";
import { Refusal } from "../../middlewares/errors";
import { changeEntries } from "../../models/eventEntries";
import { markFinished, slipSecretOf } from "../../models/events";
import { addToCard, type Card, cardJsonsOf, cardOf, insertRuling, noteReadiness } from "../../models/eventScores";
import { LARGE_BODIES } from "../../config/bodies";
import { type Database, transaction } from "../../config/database";
import { readLargeJson } from "../largeJson";
import { type EntryRequest, type EventRequest, heldEntry, organisedEvent, requireOrganiser, seenEntry } from "./access";
import { quickV5 } from "./scoreIds";

const UPLOADS_AT_ONCE = 7;
const REMEMBERED_BATCHES = 2000;

/** After a change of what scores are worth: all of them, or those after a time. */
export async function retally(db: Database, event: Event, scoredAfter?: number): Promise<void> {
  const tallyOf = tallying(event);
  const changes = [];
  for (const json of await cardJsonsOf(db, event.id, scoredAfter)) {
    const card = JSON.parse(json) as Card;
    changes.push({ id: card.entry.id, tally: tallyOf(card) });
    await letOthersRun();
  }
  await changeEntries(db, changes);
}

/** Begins again if someone else has changed the entry or the event between its reading and its writing. */
async function acceptScores(pool: Pool, asked: EntryRequest, batch: ScoreBatch): Promise<void> {
  const { event, card } = await seenEntry(pool, asked);
  const targets = new Set(event.targets);
  if (batch.scores.some(({ targetId, courseVersion }) => !targets.has(targetId) || courseVersion > event.version))
    throw new Refusal(400, "events.unknownTarget");
  const { scores, changed } = takeScores(card, batch.scores, quickV5);
  if (scores.length > SCORE_LIMITS.perEntry) throw new Refusal(413, "events.tooManyScores");
  const isAdded = await addToCard(pool, card, changed, {
    tally: changed.length > 0 ? tallying(event)({ ...card, scores }) : undefined,
    syncedAt: card.entry.competitorId === asked.userId ? Date.now() : undefined,
    finishedAt: batch.finishedAt,
  });
  if (!isAdded) await acceptScores(pool, asked, batch);
}

/**
 * Takes batches from competitors' phones, and time slips from the organiser's. When a whole field reconnects they wait
 * in line, which leaves connections for everyone else, and one that is sent again shares the first one's answer.
 */
export function scoreIntake(): (pool: Pool, asked: EntryRequest, body: Uint8Array) => Promise<void> {
  const inLine = pLimit(UPLOADS_AT_ONCE);
  const once = loadOnce<void>(REMEMBERED_BATCHES);
  return (pool, asked, body) =>
    once(JSON.stringify([asked, hash("sha256", body)]), () =>
      inLine(() => acceptScores(pool, asked, readLargeJson(LARGE_BODIES.scores, body))),
    );
}

/** A competitor's phone says what it holds, and hears what is on record. The organiser's only hears. */
export async function checkIn(pool: Pool, asked: EntryRequest, readiness: Readiness): Promise<CheckIn> {
  const { version, finishedAt, card, slipSecret } =
    (await noteReadiness(pool, asked, readiness)) ??
    (await transaction(pool, async (db) => {
      const { event, entry } = await heldEntry(db, asked);
      return { ...event, card: await cardOf(db, entry.id), slipSecret: await slipSecretOf(db, event.id) };
    }));
  return { version, finishedAt, card, slipKey: slipKeyOf(slipSecret, card.entry.id) };
}

export function acceptRuling(pool: Pool, asked: EntryRequest, ruling: Ruling): Promise<void> {
  return transaction(pool, async (db) => {
    const { event, entry } = await heldEntry(db, asked);
    requireOrganiser(event, asked.userId);
    const card = await cardOf(db, entry.id);
    if (card.rulings.some(({ id }) => id === ruling.id.toLowerCase())) return;
    if (card.rulings.length >= SCORE_LIMITS.rulingsPerEntry) throw new Refusal(413, "events.tooManyScores");
    await insertRuling(db, entry.id, ruling);
    await changeEntries(db, [
      { id: entry.id, tally: tallying(event)({ ...card, rulings: [...card.rulings, ruling] }) },
    ]);
  });
}

/** `at` is when the organiser finished it, which may be long before their phone had a signal to say so. */
export function finishEvent(pool: Pool, asked: EventRequest, at: number): Promise<void> {
  return transaction(pool, async (db) => {
    const { id } = await organisedEvent(db, asked, "change");
    const finished = await markFinished(db, id, at);
    if (finished) await retally(db, finished, at);
  });
}
