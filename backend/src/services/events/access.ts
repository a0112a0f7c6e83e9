import type { Entry, Event } from "@twotrack/core/contract/event";
import { Refusal } from "../../middlewares/errors";
import { findEntryOf, lockEntry } from "../../models/eventEntries";
import { eventAt, type EventLock, findEvent } from "../../models/events";
import { seeCard, type SeenCard } from "../../models/eventScores";
import type { Database } from "../../config/database";

/** Who asks about which event. */
export interface EventRequest {
  userId: string;
  eventId: string;
}

export interface EntryRequest extends EventRequest {
  entryId: string;
}

/** To anyone but its organiser and its entrants, an event is not there. */
export async function visibleEvent(db: Database, { userId, eventId }: EventRequest, lock?: EventLock): Promise<Event> {
  const event = await findEvent(db, eventId, lock);
  if (event && (event.organiserId === userId || (await findEntryOf(db, eventId, userId)))) return event;
  throw new Refusal(404, "events.gone");
}

export function requireOrganiser({ organiserId }: Event, userId: string): void {
  if (organiserId !== userId) throw new Refusal(403, "events.organiserOnly");
}

export async function organisedEvent(db: Database, asked: EventRequest, lock?: EventLock): Promise<Event> {
  const event = await visibleEvent(db, asked, lock);
  requireOrganiser(event, asked.userId);
  return event;
}

/** An entry is for its competitor and the organiser. */
function requireSay(event: Event, { competitorId }: Entry, userId: string): void {
  if (competitorId !== userId) requireOrganiser(event, userId);
}

/** Both stay as they are until the transaction ends. */
export async function heldEntry(
  db: Database,
  { userId, eventId, entryId }: EntryRequest,
): Promise<{ event: Event; entry: Entry }> {
  const event = await findEvent(db, eventId, "keep");
  const entry = event && (await lockEntry(db, eventId, entryId));
  if (!event || !entry) throw new Refusal(404, "events.gone");
  requireSay(event, entry, userId);
  return { event, entry };
}

/** Locks nothing. */
export async function seenEntry(
  db: Database,
  { userId, eventId, entryId }: EntryRequest,
): Promise<{ event: Event; card: SeenCard }> {
  const card = await seeCard(db, eventId, entryId);
  const event = card && (await eventAt(db, eventId, card.stamp));
  if (!event || !card) throw new Refusal(404, "events.gone");
  requireSay(event, card.entry, userId);
  return { event, card };
}
