import { AppError } from "@twotrack/core/contract/error";
import { eventSchema, finishSchema } from "@twotrack/core/contract/event";
import {
  type Ledger,
  type Rescore,
  rescoreSchema,
  rulingSchema,
  type Scorecard,
  type TraceReview,
  traceReviewSchema,
} from "@twotrack/core/contract/score";
import { byId } from "@twotrack/core/scoring/courseIndex";
import { takeScores } from "@twotrack/core/scoring/merge";
import { readSlip, type Slip, type SlipScan, slipSchema } from "@twotrack/core/scoring/slip";
import { z } from "zod";
import type { EventBase } from ".";
import { PRIORITY } from "../account/outbox";
import { NO_CONTENT, TRANSFER_TIMEOUT_MS } from "../base/api";
import { aboutEventSchema } from "./entries";
import { fetchLedger } from "./ledger";
import { eventPath, type EventState } from "./shelf";

const DEED = "eventDeed";
const RESCORE_PATIENCE_MS = 300_000;

/** What an organiser does that must reach the server, signal or not. */
const deedSchema = z.discriminatedUnion("kind", [
  aboutEventSchema.extend({ kind: z.literal("slip"), slip: slipSchema }),
  aboutEventSchema.extend({ kind: z.literal("ruling"), entryId: z.string(), ruling: rulingSchema }),
  aboutEventSchema.extend({ kind: z.literal("finish"), ...finishSchema.shape }),
]);
type Deed = z.infer<typeof deedSchema>;

export type Verdict = { reason: string } & ({ kind: "manual"; points: number } | { kind: "void"; scoreId: string });

/** Doing a deed twice changes nothing. */
function withDeed(cards: Ledger["cards"], deed: Deed): Ledger["cards"] {
  if (deed.kind === "finish") return cards;
  if (deed.kind === "ruling")
    return cards.map((card) =>
      card.entry.id === deed.entryId
        ? { ...card, mark: undefined, rulings: [...byId([...card.rulings, deed.ruling]).values()] }
        : card,
    );
  const { eventId, slip } = deed;
  const latecomer = {
    ...slip.entry,
    eventId,
    competitorId: "",
    courseVersion: 0,
    hasMap: false,
    syncedAt: null,
    finishedAt: null,
  };
  const card = cards.find(({ entry }) => entry.id === slip.entry.id) ?? {
    entry: latecomer,
    scores: [],
    rulings: [],
    rescored: [],
  };
  const entry = { ...card.entry, finishedAt: Math.max(card.entry.finishedAt ?? 0, slip.finishedAt ?? 0) || null };
  return [
    ...cards.filter((other) => other !== card),
    { ...card, entry, mark: undefined, scores: takeScores(card, slip.scores).scores },
  ].sort((a, b) => a.entry.number - b.entry.number);
}

/** Neither a slip nor an upload has told of this entry's finish, or it has scored since. */
export function lacksSlip({ entry: { finishedAt }, scores }: Scorecard): boolean {
  return finishedAt === null || scores.some(({ at }) => at > finishedAt);
}

/** The organiser's finish desk. Slips, rulings and the finish count on this phone at once, and go up when they can. */
export class EventDesk {
  /** For each fetch of a ledger that is under way, the deeds that it may lack. */
  private readonly unseen = new Set<Deed[]>();

  constructor(private readonly given: EventBase) {
    given.outbox.register(DEED, { priority: PRIORITY.scores, schema: deedSchema, send: (deed) => this.send(deed) });
    given.outbox.loaded.then(() => this.enterWaiting()).catch(given.faults.report);
  }

  waiting(eventId: string): Deed[] {
    return this.allWaiting().filter((deed) => deed.eventId === eventId);
  }

  /** Resolves to how the event stands on the server. */
  async refresh(eventId: string, keep: "put" | "hold" = "put"): Promise<EventState> {
    const { api, shelf, outbox, device } = this.given;
    await outbox.loaded;
    const held = await shelf.ledgers.find(eventId).catch(() => null);
    const deeds = this.waiting(eventId);
    this.unseen.add(deeds);
    const ledger = await fetchLedger(api, eventId, held?.cards ?? []).finally(() => this.unseen.delete(deeds));
    const cards = deeds.filter((deed) => deed.eventId === eventId).reduce(withDeed, ledger.cards);
    await shelf.ledgers[keep](eventId, { slipSecret: ledger.slipSecret, cards, receivedAt: device.clock.now() });
    return ledger;
  }

  /** Null while a frame is missing. */
  async takeSlip(eventId: string, scan: SlipScan): Promise<Slip | null> {
    const { published, ledgers } = this.given.shelf;
    const event = await published.get(eventId);
    const slip = readSlip(event, scan, (await ledgers.get(eventId)).slipSecret);
    if (!slip) return null;
    if (!event.categories.some(({ id }) => id === slip.entry.categoryId)) throw new AppError("events.slipNewer");
    await this.record({ kind: "slip", eventId, slip });
    return slip;
  }

  rule(eventId: string, entryId: string, verdict: Verdict): Promise<void> {
    const ruling = rulingSchema.parse({ ...verdict, id: this.given.device.crypto.uuid(), at: this.now() });
    return this.record({ kind: "ruling", eventId, entryId, ruling });
  }

  async finish(eventId: string): Promise<void> {
    const { shelf } = this.given;
    const at = this.now();
    await this.record({ kind: "finish", eventId, at });
    await shelf.keep({ ...(await shelf.published.get(eventId)), finishedAt: at });
  }

  async admitSpectators(eventId: string, spectators: boolean): Promise<void> {
    const { api, shelf } = this.given;
    await shelf.keep(
      await api.call(eventSchema, { method: "put", url: `${eventPath(eventId)}/spectators`, data: { spectators } }),
    );
  }

  review(eventId: string, entryId: string, signal?: AbortSignal): Promise<TraceReview> {
    const url = `${eventPath(eventId, entryId)}/trace`;
    return this.given.api.call(traceReviewSchema, { url, signal, timeout: TRANSFER_TIMEOUT_MS });
  }

  async rescore(eventId: string): Promise<Rescore> {
    const request = { method: "post", url: `${eventPath(eventId)}/rescore`, timeout: RESCORE_PATIENCE_MS };
    const counts = await this.given.api.call(rescoreSchema, request);
    await this.refresh(eventId);
    return counts;
  }

  async removeEntry(eventId: string, entryId: string): Promise<void> {
    await this.given.api.send({ method: "delete", url: eventPath(eventId, entryId) });
    await this.refresh(eventId);
  }

  async removeEvent(eventId: string): Promise<void> {
    await this.given.api.send({ method: "delete", url: eventPath(eventId) });
    await this.given.shelf.forget(eventId);
  }

  private allWaiting(): Deed[] {
    return this.given.outbox.state.items
      .filter(({ kind, refused }) => kind === DEED && !refused)
      .flatMap(({ payload }) => deedSchema.safeParse(payload).data ?? []);
  }

  private now(): number {
    return Math.round(this.given.device.clock.now());
  }

  /** Once it is queued it is done: a failure after that must not make the organiser give a penalty again. */
  private async record(deed: Deed): Promise<void> {
    const { outbox, shelf, faults } = this.given;
    await outbox.add(DEED, deed);
    for (const deeds of this.unseen) deeds.push(deed);
    await shelf.ledgers
      .change(deed.eventId, (ledger) => ({ ...ledger, cards: withDeed(ledger.cards, deed) }))
      .catch(faults.report);
  }

  /** A kill may have come between queueing a deed and storing the ledger, and a penalty that seems lost is given again. */
  private async enterWaiting(): Promise<void> {
    for (const eventId of new Set(this.allWaiting().map((deed) => deed.eventId))) {
      const deeds = this.waiting(eventId);
      await this.given.shelf.ledgers.change(eventId, (ledger) => ({
        ...ledger,
        cards: deeds.reduce(withDeed, ledger.cards),
      }));
    }
  }

  private send(deed: Deed): Promise<unknown> {
    const request =
      deed.kind === "finish"
        ? { method: "put", url: `${eventPath(deed.eventId)}/finish`, data: { at: deed.at } }
        : deed.kind === "ruling"
          ? { method: "post", url: `${eventPath(deed.eventId, deed.entryId)}/rulings`, data: deed.ruling }
          : { method: "post", url: `${eventPath(deed.eventId, deed.slip.entry.id)}/scores`, data: deed.slip };
    return this.given.api.call(NO_CONTENT, request);
  }
}
