import { fittedName } from "@twotrack/core/contract/basics";
import type { Route } from "@twotrack/core/contract/route";
import type { RouteDraft, RouteLibrary } from "../routes/library";

/** Saves all of them, or none. */
export async function saveAll(routes: RouteLibrary, drafts: RouteDraft[]): Promise<Route[]> {
  const saved: Route[] = [];
  try {
    // The list shows the latest first, so the first is saved last.
    for (const draft of [...drafts].reverse())
      saved.unshift(await routes.save({ ...draft, name: fittedName(draft.name) }));
    return saved;
  } catch (error) {
    for (const { id } of saved) await routes.remove(id);
    throw error;
  }
}
