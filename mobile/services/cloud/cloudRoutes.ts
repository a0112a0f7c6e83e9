import { CLOUD_LIMITS } from "@twotrack/core/contract/cloudRoute";
import { AppError, hasCode, type Problem } from "@twotrack/core/contract/error";
import type { RouteSummary } from "@twotrack/core/contract/route";
import { limitCode } from "@twotrack/core/premium/limits";
import { z } from "zod";
import type { Stop } from "../../device/types/system";
import { Errand } from "../account/errand";
import { type OutboxItem, PRIORITY } from "../account/outbox";
import { Observable } from "../base/observable";
import { type CloudNeeds, Exchange, isInCloudOf } from "./exchange";
import { type LinkKey, Links, nameOf, seenVersions } from "./links";

const KIND = "cloudRoute";
const WATCH_EVERY_MS = 15_000;

/** A deleted route has no `updatedAt`. */
const changeSchema = z.object({ ownerId: z.string(), id: z.string(), updatedAt: z.number().nullable() });

export type SyncState = "local" | "signedOut" | "otherAccount" | "synced" | "needsPremium" | "refused" | "waiting";

/** Keeps the routes that are marked for the cloud the same on all of an account's phones. */
export class CloudRoutes extends Observable<{ revision: number }> {
  private readonly links: Links;
  private readonly exchange: Exchange;
  private readonly pulling: Errand;

  constructor(private readonly given: CloudNeeds) {
    super({ revision: 0 });
    const { account, outbox, routes, records, faults } = given;
    this.links = new Links(records);
    this.exchange = new Exchange(given, this.links);
    this.pulling = new Errand(given, () => this.pull());
    outbox.register(KIND, { priority: PRIORITY.routes, schema: changeSchema, send: (change) => this.push(change) });
    for (const { store } of [account, outbox, this.links])
      store.subscribe(() => this.set({ revision: this.state.revision + 1 }));
    routes.store.subscribe((now, before) => {
      this.queueDeletions(before.routes ?? [], now.routes ?? []).catch(faults.report);
      this.queueChanges().catch(faults.report);
    });
    account.store.subscribe(({ token, user, deletedId }, before) => {
      if (deletedId && deletedId !== before.deletedId) this.release(deletedId).catch(faults.report);
      if (token !== before.token || user?.premiumUntil !== before.user?.premiumUntil) this.catchUp();
    });
    given.schedule.afterLaunch(() => this.catchUp());
  }

  stateOf({ id, ownerId, cloud, updatedAt }: RouteSummary): SyncState {
    const { account } = this.given;
    if (!cloud || !ownerId) return "local";
    if (!account.isSignedIn) return "signedOut";
    if (ownerId !== account.accountId) return "otherAccount";
    if (this.links.get({ ownerId, id }).synced === updatedAt) return "synced";
    if (!account.isPremium) return "needsPremium";
    return this.queued({ ownerId, id })?.refused ? "refused" : "waiting";
  }

  refusalOf({ id, ownerId }: RouteSummary): Problem | null {
    return (ownerId && this.queued({ ownerId, id })?.refused) || null;
  }

  /** A route in another account's cloud stays there, and this account gets a copy. */
  async enable(id: string): Promise<void> {
    const { account, routes, device } = this.given;
    account.enforceLimit("cloudRoutes");
    const route = await routes.get(id);
    if (route.geometry.length > CLOUD_LIMITS.points)
      throw new AppError("cloud.tooLong", { points: this.given.words.state.format.number(CLOUD_LIMITS.points) });
    const marked = { cloud: true, ownerId: account.accountId };
    if (route.cloud && route.ownerId !== marked.ownerId)
      await routes.put({ ...route, ...marked, id: device.crypto.uuid() });
    else await routes.change(id, marked);
  }

  /** The route stays on this phone, and leaves the cloud and the other phones. */
  disable(id: string): Promise<void> {
    return this.given.routes.change(id, { cloud: false });
  }

  /** Looks for other phones' changes now and every so often, for a screen that shows the routes. */
  watch(): Stop {
    const { schedule, device } = this.given;
    let stop: Stop;
    const look = (): void => {
      if (device.onScreen.current()) this.pulling.run();
      stop = schedule.after(WATCH_EVERY_MS, look);
    };
    look();
    return () => stop();
  }

  /** Takes in what other phones have changed. */
  async pull(): Promise<void> {
    const { ownerId } = this;
    if (!ownerId || !this.given.account.isSignedIn) return;
    await this.given.outbox.loaded;
    await this.exchange.pull(ownerId);
    await this.queueChanges();
  }

  /** An account that never had Premium has nothing in the cloud. */
  private get ownerId(): string | null {
    const { account } = this.given;
    return account.state.user?.premiumUntil ? account.accountId : null;
  }

  private catchUp(): void {
    this.queueChanges({ evenRefused: true }).catch(this.given.faults.report);
    this.pulling.run();
  }

  private push({ updatedAt, ...key }: z.infer<typeof changeSchema>): Promise<void> {
    return this.exchange.push(key, updatedAt === null).catch(async (error: unknown) => {
      if (hasCode(error, limitCode("cloudRoutes"))) await this.given.account.refresh();
      throw error;
    });
  }

  private queued(key: LinkKey): OutboxItem | undefined {
    const name = nameOf(key);
    return this.given.outbox.state.items.find(({ id }) => id === name);
  }

  /** Works from what is stored, so a change that a kill kept from being queued is found at the next start. */
  private async queueChanges({ evenRefused = false } = {}): Promise<void> {
    const { account, outbox, routes } = this.given;
    const { ownerId } = this;
    if (!ownerId) return;
    await Promise.all([this.links.load(), outbox.loaded]);
    for (const route of await routes.list()) {
      if (route.ownerId !== ownerId || this.ownerId !== ownerId) continue;
      const change = { ownerId, id: route.id, updatedAt: route.updatedAt };
      const link = this.links.get(change);
      const due = route.cloud ? account.isPremium && link.synced !== route.updatedAt : seenVersions(link).length > 0;
      if (!due) continue;
      const item = this.queued(change);
      const isQueued = changeSchema.safeParse(item?.payload).data?.updatedAt === route.updatedAt;
      if (!isQueued || (evenRefused && item?.refused)) await outbox.add(KIND, change, nameOf(change));
    }
  }

  /** Only a deletion that was seen to happen: a route that is merely missing comes back from the cloud. */
  private async queueDeletions(before: RouteSummary[], now: RouteSummary[]): Promise<void> {
    const { ownerId } = this;
    if (!ownerId || now.length >= before.length) return;
    const kept = new Set(now.map(({ id }) => id));
    for (const { id } of before.filter((route) => isInCloudOf(ownerId, route) && !kept.has(route.id)))
      await this.given.outbox.add(KIND, { ownerId, id, updatedAt: null }, nameOf({ ownerId, id }));
  }

  /** A deleted account's routes stay on this phone, as anybody's. */
  private async release(ownerId: string): Promise<void> {
    const { routes } = this.given;
    for (const { id, updatedAt } of (await routes.list()).filter((route) => route.ownerId === ownerId)) {
      await routes.change(id, { cloud: false, ownerId: null, updatedAt });
      await this.links.remove({ ownerId, id });
    }
  }
}
