import { AppError } from "@twotrack/core/contract/error";
import { type Event, eventSchema } from "@twotrack/core/contract/event";
import { checkInSchema, type Passage, type Scorecard, type ScoreBatch } from "@twotrack/core/contract/score";
import { mergeScores, withIds } from "@twotrack/core/scoring/merge";
import { slipFrames } from "@twotrack/core/scoring/slip";
import pLimit from "p-limit";
import { z } from "zod";
import type { EventBase } from ".";
import { PRIORITY } from "../account/outbox";
import { NO_CONTENT, TRANSFER_TIMEOUT_MS } from "../base/api";
import { hasCourseMap } from "./courseMap";
import { eventPath, type OwnEntry } from "./shelf";

const SCORES = "eventScores";
export const aboutEventSchema = z.object({ eventId: z.string() });

/** With the scores that the server does not have yet. */
export function ownCard({ card, unsent }: OwnEntry): Scorecard {
  return { ...card, scores: mergeScores(card.scores, unsent).scores };
}

export function ownSlipFrames(event: Event, own: OwnEntry): string[] {
  return slipFrames(event, { ...ownCard(own), finishedAt: own.finishedAt }, own.slipKey);
}

/** Each check-in moves `syncedAt`, which only others are shown. That alone is not worth a write. */
function isSameCard(...cards: [Scorecard, Scorecard]): boolean {
  const [held, received] = cards.map((card) => JSON.stringify({ ...card, entry: { ...card.entry, syncedAt: null } }));
  return held === received;
}

/** This phone's entries: their scores on the way up, and what is on record on the way down. */
export class OwnEntries {
  /** A card that was read before an upload must not be stored after it. */
  private readonly inTurn = pLimit(1);

  constructor(private readonly given: EventBase) {
    given.outbox.register(SCORES, {
      priority: PRIORITY.scores,
      schema: aboutEventSchema,
      send: ({ eventId }) => this.inTurn(() => this.upload(eventId)),
    });
  }

  score(eventId: string, passages: Passage[]): Promise<void> {
    return this.report(eventId, ({ card, unsent }) => ({
      unsent: mergeScores(unsent, withIds(card.entry.id, passages)).scores,
    }));
  }

  /** Null when the competitor starts again. */
  noteFinish(eventId: string, finishedAt: number | null): Promise<void> {
    return this.report(eventId, () => ({ finishedAt }));
  }

  /** Tells the server what this phone holds, and fetches the course if it has changed. */
  async checkIn(event: Event, entryId: string): Promise<void> {
    const { api, shelf, areas } = this.given;
    const { version, finishedAt } = await this.inTurn(async () => {
      const data = { courseVersion: event.version, hasMap: hasCourseMap(event, areas.state.sheets) };
      const reply = await api.call(checkInSchema, {
        method: "put",
        url: `${eventPath(event.id, entryId)}/readiness`,
        data,
      });
      const { card, slipKey } = reply;
      const held = await shelf.entries.find(event.id);
      if (held?.card.entry.id === entryId)
        await shelf.entries.change(event.id, (own) => (isSameCard(own.card, card) ? own : { ...own, card }));
      else await this.replace(event.id, { card, slipKey, unsent: [], finishedAt: card.entry.finishedAt });
      return reply;
    });
    if (version > event.version) await this.checkIn(await this.fetch(event.id), entryId);
    else if (finishedAt !== null) await shelf.keep({ ...event, finishedAt });
  }

  /** Stores the event as the server has it. A competitor is told when that changes their course. */
  async fetch(id: string): Promise<Event> {
    const { api, shelf, device, words, faults } = this.given;
    const fetched = await api.call(eventSchema, { url: eventPath(id), timeout: TRANSFER_TIMEOUT_MS });
    const before = await shelf.published.find(id).catch(() => null);
    const event = await shelf.keep(fetched);
    if (before && before.version < event.version && (await shelf.entries.find(id))) {
      await shelf.note(id, { changed: true });
      const body = words.state.t("events.changed");
      device.notifications.show({ id: `event-${id}`, channel: "notice", title: event.name, body }).catch(faults.report);
    }
    return event;
  }

  /** The unsent scores of another account's entry are set aside under that entry's id, until its account is back. */
  async replace(eventId: string, next: OwnEntry | null): Promise<void> {
    const { entries } = this.given.shelf;
    const held = await entries.find(eventId);
    if (held?.unsent.length) await entries.put(held.card.entry.id, held);
    const setAside = next && (await entries.find(next.card.entry.id));
    await entries.put(eventId, setAside ? { ...setAside, card: next.card } : next);
    if (!setAside) return;
    await this.queue(eventId);
    await entries.put(next.card.entry.id, null);
  }

  /** Refuses while anything of the event waits to be sent. */
  requireAllSent(eventId: string): void {
    const waiting = this.given.outbox.state.items.filter(({ refused }) => !refused);
    if (waiting.some(({ payload }) => aboutEventSchema.safeParse(payload).data?.eventId === eventId))
      throw new AppError("events.stillSending");
  }

  /** One item stands for all that is unsent, so a day without signal goes up as one batch. */
  async queue(eventId: string): Promise<void> {
    await this.given.outbox.add(SCORES, { eventId }, `scores-${eventId}`);
  }

  private async report(eventId: string, change: (own: OwnEntry) => Partial<OwnEntry>): Promise<void> {
    const { shelf, arrears } = this.given;
    await shelf.entries
      .change(eventId, (own) => ({ ...own, ...change(own) }))
      .finally(() => arrears.insist(`${SCORES}/${eventId}`, () => this.queue(eventId)));
  }

  private async upload(eventId: string): Promise<void> {
    const { api, shelf } = this.given;
    const held = await shelf.entries.find(eventId);
    if (!held) return;
    const sent = held.unsent;
    const data: ScoreBatch = { scores: sent, finishedAt: held.finishedAt };
    await api.call(NO_CONTENT, { method: "post", url: `${eventPath(eventId, held.card.entry.id)}/scores`, data });
    await shelf.entries.change(eventId, (own) => ({
      ...own,
      card: ownCard({ ...own, unsent: sent }),
      unsent: own.unsent.filter((score) => !sent.includes(score)),
    }));
  }
}
