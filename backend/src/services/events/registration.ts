import { type Entry, type Event, EVENT_LIMITS, type Registration } from "@twotrack/core/contract/event";
import type { Pool } from "pg";
import { Refusal } from "../../middlewares/errors";
import { deleteEntry, findEntryOf, insertEntry } from "../../models/eventEntries";
import { type EventLock, findEventByCode } from "../../models/events";
import { cardOf } from "../../models/eventScores";
import { type Database, transaction } from "../../config/database";
import { type EntryRequest, heldEntry } from "./access";

export async function eventWithCode(db: Database, code: string, lock?: EventLock): Promise<Event> {
  const event = await findEventByCode(db, code, lock);
  if (!event) throw new Refusal(404, "events.unknownCode");
  return event;
}

/** Whoever registers again gets the entry that they have. */
export function register(pool: Pool, competitorId: string, code: string, registration: Registration): Promise<Entry> {
  return transaction(pool, async (db) => {
    const { id: eventId, status, categories } = await eventWithCode(db, code, "change");
    const known = await findEntryOf(db, eventId, competitorId);
    if (known) return known;
    if (status === "finished") throw new Refusal(409, "events.over");
    if (!categories.some(({ id }) => id === registration.categoryId)) throw new Refusal(400, "events.unknownCategory");
    const entry = await insertEntry(db, { ...registration, eventId, competitorId }, EVENT_LIMITS.entries);
    if (!entry) throw new Refusal(409, "events.full", { limit: EVENT_LIMITS.entries });
    return entry;
  });
}

/** A competitor with anything on record can't withdraw, or registering again would wipe their penalties. */
export function withdraw(pool: Pool, asked: EntryRequest): Promise<void> {
  return transaction(pool, async (db) => {
    const { event, entry } = await heldEntry(db, asked);
    const { scores, rulings } = await cardOf(db, entry.id);
    if (event.organiserId !== asked.userId && scores.length + rulings.length > 0)
      throw new Refusal(409, "events.hasScores");
    await deleteEntry(db, entry.id);
  });
}
