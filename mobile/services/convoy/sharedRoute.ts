import { convoyRouteSchema } from "@twotrack/core/contract/convoy";
import { checkPaced } from "@twotrack/core/work/pacedCheck";
import type { AxiosRequestConfig } from "axios";
import { z } from "zod";
import { isPassing, TRANSFER_TIMEOUT_MS } from "../base/api";
import { Observable } from "../base/observable";
import { pacedBody } from "../base/pacedBody";
import { paceOn } from "../base/pacing";
import type { Given } from "./given";
import type { Roster } from "./roster";

export const SHARED_ROUTE = {
  name: "convoyRoute",
  /** `routeId` is of the copy among this phone's routes. `isNews` holds until the driver has answered the offer. */
  schema: z.object({ revision: z.int(), routeId: z.uuid().nullable(), isNews: z.boolean() }),
};

type Copy = z.infer<typeof SHARED_ROUTE.schema>;

/** The route that the leader attached. Each member gets a copy of their own, which outlasts the convoy. */
export class SharedRoute extends Observable<Copy> {
  private fetching = false;
  /** The route that this phone attached, which need not come back as a copy. */
  private attachedId: string | null = null;

  private constructor(
    private readonly given: Given,
    private readonly roster: Roster,
    first: Copy,
  ) {
    super(first);
  }

  static async open(given: Given, roster: Roster): Promise<SharedRoute> {
    const stored = await given.records.get(SHARED_ROUTE, roster.state.convoy.id);
    return new SharedRoute(given, roster, stored ?? { revision: 0, routeId: null, isNews: false });
  }

  private get request(): AxiosRequestConfig {
    return { url: `/api/convoys/${this.roster.state.convoy.id}/route`, timeout: TRANSFER_TIMEOUT_MS };
  }

  async attach(routeId: string): Promise<void> {
    const { api, routes, device } = this.given;
    const pace = paceOn(device.clock);
    const body = await pacedBody(await checkPaced(convoyRouteSchema, await routes.get(routeId), pace), pace);
    this.attachedId = routeId;
    await api.send({ ...this.request, method: "put", ...body }).catch((error: unknown) => {
      this.attachedId = null;
      throw error;
    });
  }

  async catchUp(): Promise<void> {
    const { api, routes } = this.given;
    const revision = this.roster.state.convoy.route?.revision ?? 0;
    if (this.fetching || revision <= this.state.revision) return;
    const own = this.attachedId;
    this.attachedId = null;
    this.fetching = true;
    try {
      const routeId =
        own ?? (await routes.save({ ...(await api.call(convoyRouteSchema, this.request)), source: "gpx" })).id;
      await this.keep({ revision, routeId, isNews: !own });
    } catch (error) {
      if (!isPassing(error)) this.set({ revision });
      throw error;
    } finally {
      this.fetching = false;
    }
  }

  noteAnswered(): Promise<void> {
    return this.keep({ isNews: false });
  }

  private keep(change: Partial<Copy>): Promise<void> {
    this.set(change);
    return this.given.records.put(SHARED_ROUTE, this.state, this.roster.state.convoy.id);
  }
}
