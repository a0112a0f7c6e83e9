import {
  type Event,
  eventDetailsSchema,
  eventPlanSchema,
  eventSchema,
  eventTimeSchema,
} from "@twotrack/core/contract/event";
import { drivenScoreSchema, leaderboardSchema, ledgerSchema, scorecardSchema } from "@twotrack/core/contract/score";
import pLimit from "p-limit";
import { z } from "zod";
import type { BaseServices } from "../base";
import { Observable } from "../base/observable";
import { Documents } from "./documents";

const listedEventSchema = eventDetailsSchema.extend({
  id: z.uuid(),
  finishedAt: eventTimeSchema.nullable().default(null),
  published: z.boolean().default(false),
  organises: z.boolean().default(false),
  entryId: z.uuid().nullable().default(null),
  /** The course has changed, and the competitor has not yet dismissed the notice. */
  changed: z.boolean().default(false),
  /** The server does not show it to whoever uses this phone now. */
  gone: z.boolean().default(false),
});
const LISTED = { name: "event", schema: z.lazy(() => z.compile(listedEventSchema)) };
export type ListedEvent = z.infer<typeof listedEventSchema>;

const ownEntrySchema = z.object({
  /** As the server has it. */
  card: scorecardSchema,
  unsent: z.array(drivenScoreSchema),
  slipKey: z.uuid(),
  finishedAt: eventTimeSchema.nullable(),
});
export type OwnEntry = z.infer<typeof ownEntrySchema>;

const received = { receivedAt: z.number() };
const heldLedgerSchema = ledgerSchema.extend(received);
const heldBoardSchema = leaderboardSchema.extend(received);
export type HeldLedger = z.infer<typeof heldLedgerSchema>;
export type HeldBoard = z.infer<typeof heldBoardSchema>;

/** All of a published event that can change, since a change of its plan is a new version. */
export type EventState = Pick<Event, "version" | "finishedAt" | "spectators">;

export function isSameState(event: EventState, held: EventState | null): boolean {
  return (
    event.version === held?.version && event.finishedAt === held.finishedAt && event.spectators === held.spectators
  );
}

export function eventPath(eventId: string, entryId?: string): string {
  return `/api/events/${eventId}${entryId ? `/entries/${entryId}` : ""}`;
}

/** All that this phone holds of events. `events` is null until the list is first wanted; the latest start comes first. */
export class EventShelf extends Observable<{ events: ListedEvent[] | null }> {
  readonly drafts: Documents<z.infer<typeof eventPlanSchema>>;
  readonly published: Documents<Event>;
  readonly entries: Documents<OwnEntry>;
  readonly ledgers: Documents<HeldLedger>;
  readonly boards: Documents<HeldBoard>;
  private readonly inOrder = pLimit(1);

  constructor(private readonly base: BaseServices) {
    super({ events: null });
    this.drafts = new Documents(base, { name: "eventDraft", schema: eventPlanSchema });
    this.published = new Documents(base, { name: "eventCourse", schema: eventSchema });
    this.entries = new Documents(base, { name: "eventEntry", schema: ownEntrySchema });
    this.ledgers = new Documents(base, { name: "eventLedger", schema: heldLedgerSchema });
    this.boards = new Documents(base, { name: "eventBoard", schema: heldBoardSchema });
  }

  list(): Promise<ListedEvent[]> {
    return this.inOrder(() => this.read());
  }

  /** The first note of an event must hold its details. */
  note(id: string, change: Partial<ListedEvent>): Promise<void> {
    return this.inOrder(async () => {
      const events = await this.read();
      const known = events.find((event) => event.id === id);
      const listed = listedEventSchema.parse({ ...known, ...change, id });
      if (JSON.stringify(listed) === JSON.stringify(known)) return;
      await this.base.records.put(LISTED, listed, id);
      this.show([listed, ...events.filter((event) => event !== known)]);
    });
  }

  /** Keeps the server's event, and a finish that the server has not heard of yet. */
  async keep(event: Event, roles: Partial<ListedEvent> = {}): Promise<Event> {
    const held = await this.published.find(event.id).catch(() => null);
    const latest = held && held.version > event.version ? held : event;
    const kept = { ...latest, finishedAt: event.finishedAt ?? held?.finishedAt ?? null };
    if (!isSameState(kept, held)) await this.published.put(event.id, kept);
    await this.note(event.id, { ...kept, ...roles, published: true, gone: false });
    return kept;
  }

  async forget(id: string): Promise<void> {
    await this.inOrder(async () => {
      await this.base.records.remove(LISTED, id);
      this.show((await this.read()).filter((event) => event.id !== id));
    });
    for (const documents of [this.drafts, this.published, this.entries, this.ledgers, this.boards])
      await documents.put(id, null);
  }

  private async read(): Promise<ListedEvent[]> {
    return this.state.events ?? this.show(await this.base.records.all(LISTED));
  }

  private show(events: ListedEvent[]): ListedEvent[] {
    this.set({ events: events.sort((a, b) => b.startsAt - a.startsAt || (a.id < b.id ? -1 : 1)) });
    return events;
  }
}
