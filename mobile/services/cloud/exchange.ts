import { fittedName } from "@twotrack/core/contract/basics";
import { CLOUD_LIMITS, type CloudEntry, cloudEntrySchema, cloudListSchema } from "@twotrack/core/contract/cloudRoute";
import { AppError, hasCode } from "@twotrack/core/contract/error";
import { routeSchema, type RouteSummary } from "@twotrack/core/contract/route";
import type { AxiosRequestConfig } from "axios";
import pLimit from "p-limit";
import type { z } from "zod";
import type { AccountServices } from "../account";
import type { BaseServices } from "../base";
import { NO_CONTENT, TRANSFER_TIMEOUT_MS } from "../base/api";
import { pacedBody } from "../base/pacedBody";
import { paceOn } from "../base/pacing";
import type { RouteServices } from "../routes";
import { type LinkKey, type Links, nameOf, seenVersions } from "./links";

export type CloudNeeds = BaseServices & AccountServices & Pick<RouteServices, "routes" | "planner">;

export function isInCloudOf(ownerId: string | null, route: RouteSummary | undefined): boolean {
  return route?.cloud === true && route.ownerId === ownerId;
}

/** Moves routes between phone and server, one job at a time. Nothing replaces a version that it has not seen. */
export class Exchange {
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly given: CloudNeeds,
    private readonly links: Links,
  ) {}

  /** Makes the cloud's copy what the route is now: there, changed or gone. One that is merely missing here stays. */
  push(key: LinkKey, wasDeleted: boolean): Promise<void> {
    return this.inTurn(async () => {
      await this.links.load();
      const local = await this.local(key);
      if (isInCloudOf(key.ownerId, local)) await this.upload(key);
      else if (local || wasDeleted) await this.withdraw(key);
    });
  }

  pull(ownerId: string): Promise<void> {
    return this.inTurn(async () => {
      await this.links.load();
      const { routes: entries } = await this.callAs(ownerId, cloudListSchema, { url: "/api/routes" });
      const listed = new Set(entries.map(({ id }) => id));
      // What the server has lost counts as never sent, and so goes up again.
      for (const link of Object.values(this.links.state.links ?? {}))
        if (link.ownerId === ownerId && link.synced !== null && !listed.has(link.id)) await this.links.remove(link);
      const pace = paceOn(this.given.device.clock);
      for (const entry of entries) await this.follow({ ownerId, id: entry.id }, entry).then(pace);
    });
  }

  private async follow(key: LinkKey, { deleted, updatedAt }: CloudEntry): Promise<void> {
    const { routes, planner, outbox } = this.given;
    // The plan grew from the older version, so saving it must count as a conflict.
    if (planner.state.editing?.id === key.id && planner.hasUnsavedWork) return;
    const link = this.links.get(key);
    const local = await this.local(key);
    if (deleted) {
      if (local?.updatedAt === link.synced) await routes.remove(key.id);
      return this.links.remove(key);
    }
    const accountedFor = local !== undefined || outbox.state.items.some(({ id }) => id === nameOf(key));
    if (!accountedFor || !seenVersions(link).includes(updatedAt)) await this.download(key, [link.synced, updatedAt]);
  }

  private async upload(key: LinkKey): Promise<void> {
    const route = await this.given.routes.get(key.id);
    const link = this.links.get(key);
    if (link.synced === route.updatedAt) return;
    const earlier = link.tried.filter((version) => version !== route.updatedAt).slice(2 - CLOUD_LIMITS.versions);
    await this.links.put({ ...link, tried: [...earlier, route.updatedAt] });
    const replaces = seenVersions({ ...link, tried: earlier });
    const body = await pacedBody({ route, replaces }, paceOn(this.given.device.clock));
    try {
      await this.callOn(key, cloudEntrySchema, { method: "put", ...body });
    } catch (error) {
      if (hasCode(error, "cloud.changedElsewhere")) return this.download(key, [link.synced]);
      throw error;
    }
    await this.links.put({ ...link, synced: route.updatedAt, tried: [] });
  }

  private async withdraw(key: LinkKey): Promise<void> {
    const replaces = seenVersions(this.links.get(key));
    if (replaces.length > 0) await this.callOn(key, NO_CONTENT, { method: "delete", data: { replaces } });
    await this.links.remove(key);
  }

  /** A local version that is not among `expendable` lives on as a route of its own. */
  private async download(key: LinkKey, expendable: (number | null)[]): Promise<void> {
    const { routes, device, words } = this.given;
    const theirs = await this.callOn(key, routeSchema, {}).catch((error: unknown) => {
      // Deleted a moment ago, which the next try will see.
      throw hasCode(error, "common.notFound") ? new AppError("common.cancelled") : error;
    });
    const local = await this.local(key);
    if (local && !expendable.includes(local.updatedAt)) {
      const name = fittedName(local.name, ` ${words.state.t("cloud.otherVersion")}`);
      await routes.put({ ...(await routes.get(key.id)), id: device.crypto.uuid(), name });
    }
    await routes.put(theirs);
    await this.links.put({ ...this.links.get(key), synced: theirs.updatedAt, tried: [] });
  }

  private async local({ id }: LinkKey): Promise<RouteSummary | undefined> {
    return (await this.given.routes.list()).find((route) => route.id === id);
  }

  private callOn<Reply>(key: LinkKey, schema: z.ZodType<Reply>, request: AxiosRequestConfig): Promise<Reply> {
    return this.callAs(key.ownerId, schema, { ...request, url: `/api/routes/${key.id}`, timeout: TRANSFER_TIMEOUT_MS });
  }

  /** Another account may have signed in while the job waited for its turn. */
  private async callAs<Reply>(ownerId: string, schema: z.ZodType<Reply>, request: AxiosRequestConfig): Promise<Reply> {
    if (this.given.account.accountId !== ownerId) throw new AppError("common.cancelled");
    return this.given.api.call(schema, request);
  }
}
