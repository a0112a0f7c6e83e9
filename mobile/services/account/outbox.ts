import { instantSchema } from "@twotrack/core/contract/basics";
import { AppError, problemOf, problemSchema } from "@twotrack/core/contract/error";
import pLimit from "p-limit";
import { z } from "zod";
import type { Stop } from "../../device/types/system";
import type { BaseServices } from "../base";
import { ApiError, isPassing } from "../base/api";
import { Observable } from "../base/observable";
import type { Account } from "./account";
import { backoffMs } from "./errand";

/** The lowest goes first. */
export const PRIORITY = { sos: 0, scores: 1, voice: 2, routes: 3 } as const;

const LONGEST_WAIT_MS = 60_000;
const LONGEST_SOS_WAIT_MS = 5000;

const itemSchema = z.object({
  id: z.string(),
  kind: z.string(),
  payload: z.unknown(),
  /** Null for a guest's, which go to the account that signs in. */
  ownerId: z.string().nullable(),
  /** Its place in the queue, since the clock can be set back. */
  order: z.int(),
  addedAt: instantSchema,
  /** Why the server will never take it. */
  refused: problemSchema.nullable(),
});
const ITEM = { name: "outbox", schema: z.lazy(() => z.compile(itemSchema)) };
export type OutboxItem = z.infer<typeof itemSchema>;

export interface Carrier<Payload> {
  priority: number;
  /** The payload itself proves who sends it, so it goes whoever is signed in, and also after a 401. */
  needsNoAccount?: boolean;
  /** Checks the stored payload before it is sent. */
  schema?: z.ZodType<Payload>;
  /**
   * Resolves once the server has acknowledged. An error for which `isPassing` holds is retried, and any other refuses
   * the item. `signal` aborts when the item is removed or its account signs out.
   */
  send(payload: Payload, item: { id: string; signal: AbortSignal }): Promise<unknown>;
}

interface Setback {
  failures: number;
  /** Set while the item waits for its next try. */
  stopWaiting?: Stop;
  /** An item that the server chokes on lets those behind it pass. */
  givesWay: boolean;
}

/** Carries all that must arrive. `items` are those of whoever is signed in, the oldest first. */
export class Outbox extends Observable<{ items: OutboxItem[] }> {
  /** Resolves once `items` holds what was stored. */
  readonly loaded: Promise<void>;
  private all: OutboxItem[] = [];
  private readonly inOrder = pLimit(1);
  private readonly carriers = new Map<string, Carrier<unknown>>();
  /** By priority: each sends one item at a time. */
  private readonly underWay = new Map<number, { id: string; abort: AbortController }>();
  private readonly setbacks = new Map<string, Setback>();

  constructor(
    private readonly base: BaseServices,
    private readonly account: Account,
  ) {
    super({ items: [] });
    this.loaded = this.inOrder(async () => {
      this.all = await base.records.all(ITEM);
      await this.adopt(account.accountId);
    }).catch(base.faults.report);
    base.connection.store.subscribe(this.flush);
    account.store.subscribe(({ token, user, deletedId }, before) => {
      for (const item of this.all)
        if (deletedId && this.ownerOf(item) === deletedId) this.remove(item.id).catch(base.faults.report);
      if (token === before.token && user === before.user) return;
      const { accountId } = account;
      this.show(this.all);
      if (accountId) this.inOrder(() => this.adopt(accountId)).then(this.flush, base.faults.report);
    });
  }

  register<Payload>(kind: string, carrier: Carrier<Payload>): void {
    this.carriers.set(kind, carrier);
    if (carrier.needsNoAccount && this.all.length > this.state.items.length) this.show(this.all);
    else this.dispatch();
  }

  /** Resolves to the id once the item is stored. An id that is queued already has its item replaced. */
  add(kind: string, payload: unknown, id: string = this.base.device.crypto.uuid()): Promise<string> {
    const { device, arrears, faults } = this.base;
    const ownerId = this.account.accountId;
    return this.inOrder(async () => {
      const order = this.all.find((item) => item.id === id)?.order ?? (this.all[this.all.length - 1]?.order ?? 0) + 1;
      const item = { id, kind, payload, ownerId, order, addedAt: device.clock.now(), refused: null };
      const stored = this.write(item);
      if (this.carriers.get(kind)?.priority !== PRIORITY.sos) await stored;
      else await stored.catch(arrears.owing(id, () => this.storeIfWaiting(item))).catch(faults.report);
      this.replace(id, item);
      return id;
    });
  }

  /** Takes back an item that waits, or dismisses one that was refused. */
  remove(id: string): Promise<void> {
    return this.inOrder(() => this.erase(id));
  }

  /** Queues a refused item again. */
  retry(id: string): Promise<void> {
    return this.inOrder(async () => {
      const item = this.state.items.find((other) => other.id === id);
      if (item?.refused) await this.update({ ...item, refused: null });
    });
  }

  /** Tries now whatever is waiting out a failure. */
  readonly flush = (): void => {
    for (const setback of this.setbacks.values()) {
      setback.stopWaiting?.();
      setback.stopWaiting = undefined;
    }
    this.dispatch();
  };

  /** A more urgent item starts beside those under way, and a less urgent one waits for them. */
  private dispatch(): void {
    if (!this.base.connection.state.online) return;
    const held = new Set<number>();
    let next: { item: OutboxItem; carrier: Carrier<unknown> } | undefined;
    let toBeat = Math.min(...this.underWay.keys());
    for (const item of this.state.items) {
      const carrier = this.carriers.get(item.kind);
      if (!carrier || item.refused || carrier.priority >= toBeat || held.has(carrier.priority)) continue;
      if (this.account.sessionEnded && !carrier.needsNoAccount) continue;
      const setback = this.setbacks.get(item.id);
      if (!setback?.stopWaiting) {
        next = { item, carrier };
        toBeat = carrier.priority;
      } else if (!setback.givesWay) held.add(carrier.priority);
    }
    if (next) void this.carry(next.item, next.carrier);
  }

  private async carry(item: OutboxItem, carrier: Carrier<unknown>): Promise<void> {
    const { id } = item;
    const abort = new AbortController();
    this.underWay.set(carrier.priority, { id, abort });
    try {
      const payload = (carrier.schema ?? z.unknown()).safeParse(item.payload);
      if (!payload.success) throw new AppError("common.unreadable");
      if (!carrier.needsNoAccount) await this.account.identity();
      if (abort.signal.aborted) throw new AppError("common.cancelled");
      await carrier.send(payload.data, { id, signal: abort.signal });
      await this.settle(item, () => this.erase(id));
    } catch (error) {
      if (isPassing(error) || abort.signal.aborted) this.postpone(id, carrier.priority, error);
      else await this.settle(item, () => this.update({ ...item, refused: problemOf(error) }));
    }
    this.underWay.delete(carrier.priority);
    this.dispatch();
  }

  /** The answer for an item says nothing of one that has replaced it meanwhile. */
  private settle(sent: OutboxItem, conclude: () => Promise<void>): Promise<void> {
    return this.inOrder(async () => {
      if (this.all.includes(sent)) await conclude();
    }).catch(this.base.faults.report);
  }

  private postpone(id: string, priority: number, error: unknown): void {
    const failures = (this.setbacks.get(id)?.failures ?? 0) + 1;
    const setback: Setback = { failures, givesWay: error instanceof ApiError && error.status === 500 };
    const waitMs = backoffMs(failures, priority === PRIORITY.sos ? LONGEST_SOS_WAIT_MS : LONGEST_WAIT_MS);
    setback.stopWaiting = this.base.schedule.after(waitMs, () => {
      setback.stopWaiting = undefined;
      this.dispatch();
    });
    this.setbacks.set(id, setback);
  }

  /** In place, so that an item under way is still known when its answer comes. */
  private async adopt(accountId: string | null): Promise<void> {
    const adopted = accountId ? this.all.filter(({ ownerId }) => ownerId === null) : [];
    for (const item of adopted) item.ownerId = accountId;
    this.show(this.all);
    for (const item of adopted) await this.write(item);
  }

  private ownerOf({ kind, ownerId }: OutboxItem): string | null {
    return this.carriers.get(kind)?.needsNoAccount ? null : ownerId;
  }

  private write(item: OutboxItem): Promise<void> {
    return this.base.reserve.cover(() => this.base.records.put(ITEM, item, item.id));
  }

  private async storeIfWaiting(item: OutboxItem): Promise<void> {
    if (this.all.includes(item)) await this.write(item);
  }

  private update(item: OutboxItem): Promise<void> {
    this.replace(item.id, item);
    return this.write(item);
  }

  private erase(id: string): Promise<void> {
    this.setbacks.delete(id);
    this.replace(id);
    return this.base.records.remove(ITEM, id);
  }

  private replace(id: string, ...replacement: OutboxItem[]): void {
    this.show([...this.all.filter((item) => item.id !== id), ...replacement]);
  }

  private show(all: OutboxItem[]): void {
    this.all = all.sort((a, b) => a.order - b.order);
    const items = all.filter((item) => [null, this.account.accountId].includes(this.ownerOf(item)));
    for (const { id, abort } of this.underWay.values()) if (!items.some((item) => item.id === id)) abort.abort();
    this.set({ items });
    this.dispatch();
  }
}
