import type { Route } from "@twotrack/core/contract/route";
import { checkRoute, type RouteCheck } from "@twotrack/core/routing/check";
import type { Trip } from "@twotrack/core/routing/profile";
import type { BaseServices } from "../base";
import { Observable } from "../base/observable";
import { paceOn } from "../base/pacing";
import type { MapServices } from "../maps";

const PROGRESS_STEP = 0.02;

interface ChecksState {
  /** How far the latest check has come. */
  share: number;
  /** Rises whenever more or less of the map can be had, which outdates every check. */
  mapRevision: number;
}

/** Checks saved routes, and remembers the last result for the next screen. */
export class RouteChecks extends Observable<ChecksState> {
  private last?: { key: string; check: RouteCheck };

  constructor(private readonly given: BaseServices & MapServices) {
    super({ share: 0, mapRevision: 0 });
    const outdate = (): void => this.set({ mapRevision: this.state.mapRevision + 1 });
    given.areas.store.subscribe(({ sheets }, before) => sheets !== before.sheets && outdate());
    given.mapServer.store.subscribe(({ reachable }, before) => reachable && !before.reachable && outdate());
  }

  async check(route: Route, { vehicle, date }: Trip, signal?: AbortSignal): Promise<RouteCheck> {
    const key = JSON.stringify([route.id, route.updatedAt, vehicle, date, this.state.mapRevision]);
    if (this.last?.key === key) return this.last.check;
    const { reader, device } = this.given;
    this.set({ share: 0 });
    const check = await checkRoute(reader, route.geometry, { vehicle, date }, paceOn(device.clock, signal), (share) => {
      if (share > this.state.share + PROGRESS_STEP) this.set({ share });
    });
    this.last = { key, check };
    return check;
  }
}
