import { AppError, hasCode } from "@twotrack/core/contract/error";
import type { Route } from "@twotrack/core/contract/route";
import { z } from "zod";
import { Observable } from "../base/observable";
import type { Records } from "../storage/records";
import type { RouteLibrary } from "./library";

export const MAX_SHOWN = 12;

const SHOWN = { name: "shownRoutes", schema: z.object({ ids: z.array(z.string()) }) };

/** The routes that the home map shows. */
export class ShownRoutes extends Observable<{ ids: string[] }> {
  private constructor(
    private readonly records: Records,
    private readonly library: RouteLibrary,
    ids: string[],
  ) {
    super({ ids });
  }

  static async open(records: Records, library: RouteLibrary): Promise<ShownRoutes> {
    return new ShownRoutes(records, library, (await records.get(SHOWN))?.ids ?? []);
  }

  async show(id: string, shown: boolean): Promise<void> {
    const saved = new Set((await this.library.list()).map((route) => route.id));
    const ids = this.state.ids.filter((other) => other !== id && saved.has(other)).concat(shown ? id : []);
    if (ids.length > MAX_SHOWN) throw new AppError("route.tooManyShown", { limit: MAX_SHOWN });
    this.set({ ids });
    await this.records.put(SHOWN, this.state);
  }

  /** Those that still exist and can be read. */
  async load(): Promise<Route[]> {
    const skipLost = (error: unknown): never[] | Promise<never> =>
      hasCode(error, "route.gone", "common.unreadable") ? [] : Promise.reject(error);
    return (await Promise.all(this.state.ids.map((id) => this.library.get(id).catch(skipLost)))).flat();
  }
}
