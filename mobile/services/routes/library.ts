import { AppError } from "@twotrack/core/contract/error";
import {
  type Route,
  type RouteCourse,
  routeCourseSchema,
  type RouteSummary,
  routeSummarySchema,
} from "@twotrack/core/contract/route";
import { pacedClimb } from "@twotrack/core/geo/climb";
import { MeasuredLine } from "@twotrack/core/geo/line";
import { loadOnce } from "@twotrack/core/work/loadOnce";
import pLimit from "p-limit";
import { z } from "zod";
import type { BaseServices } from "../base";
import { Observable } from "../base/observable";
import { paceOn } from "../base/pacing";

const ROUTE = { name: "route", schema: routeSummarySchema.extend({ file: z.string() }) };
const COURSE = { name: "routes", schema: routeCourseSchema };

type StoredRoute = z.infer<typeof ROUTE.schema>;

export type RouteDraft = RouteCourse & Pick<Route, "name" | "source"> & { id?: string | null };

/** The saved routes: the latest first, and null until they have been read. */
export class RouteLibrary extends Observable<{ routes: StoredRoute[] | null }> {
  private readonly inOrder = pLimit(1);
  /** By file. A route's screens and actions each ask for it, one after the other. */
  private readonly courses = loadOnce<RouteCourse>(1);

  constructor(private readonly base: Pick<BaseServices, "device" | "records">) {
    super({ routes: null });
  }

  list(): Promise<RouteSummary[]> {
    return this.inOrder(() => this.loaded());
  }

  get(id: string): Promise<Route> {
    return this.inOrder(async () => {
      const { file, ...summary } = await this.stored(id);
      return { ...summary, ...(await this.courses(file, () => this.base.records.getCourse(COURSE, file))) };
    });
  }

  /** A draft with the id of a saved route replaces it. */
  async save(draft: RouteDraft): Promise<Route> {
    const { device, records } = this.base;
    const id = draft.id ?? device.crypto.uuid();
    const { ownerId = null, cloud = false } = (await records.get(ROUTE, id)) ?? {};
    const pace = paceOn(device.clock);
    const figures = {
      distanceM: (await MeasuredLine.paced(draft.geometry, pace)).lengthM,
      ascentM: (await pacedClimb(draft.geometry, pace)).ascentM,
    };
    const route = { ...draft, ...figures, id, ownerId, cloud, name: draft.name.trim(), updatedAt: device.clock.now() };
    await this.put(route);
    return route;
  }

  /** Stores a route just as it is given. */
  put(route: Route): Promise<void> {
    const { device, records } = this.base;
    return this.inOrder(async () => {
      const replaced = await records.get(ROUTE, route.id);
      await this.keep({
        ...routeSummarySchema.parse(route),
        file: await records.putCourse(COURSE, route),
      });
      if (replaced) await device.files.remove(replaced.file);
    });
  }

  change(id: string, change: Partial<Pick<RouteSummary, "name" | "cloud" | "ownerId" | "updatedAt">>): Promise<void> {
    return this.inOrder(async () =>
      this.keep({ ...(await this.stored(id)), updatedAt: this.base.device.clock.now(), ...change }),
    );
  }

  remove(id: string): Promise<void> {
    return this.inOrder(async () => {
      const { file } = await this.stored(id);
      await this.base.records.remove(ROUTE, id);
      this.set({ routes: (await this.loaded()).filter((route) => route.id !== id) });
      await this.base.device.files.remove(file);
    });
  }

  private async loaded(): Promise<StoredRoute[]> {
    if (this.state.routes) return this.state.routes;
    return this.show(await this.base.records.all(ROUTE));
  }

  private show(routes: StoredRoute[]): StoredRoute[] {
    this.set({ routes: routes.sort((a, b) => b.updatedAt - a.updatedAt) });
    return routes;
  }

  private async stored(id: string): Promise<StoredRoute> {
    const route = await this.base.records.get(ROUTE, id);
    if (!route) throw new AppError("route.gone");
    return route;
  }

  private async keep(route: StoredRoute): Promise<void> {
    await this.base.records.put(ROUTE, route, route.id);
    this.show([route, ...(await this.loaded()).filter(({ id }) => id !== route.id)]);
  }
}
