import type { LatLon } from "@twotrack/core/geo/point";
import { type Sight, thinned } from "@twotrack/core/geo/sight";
import pLimit from "p-limit";
import { shallow } from "zustand/vanilla/shallow";
import type { MapLine } from "../../device/types/flatMap";
import type { Clock } from "../../device/types/system";
import { Observable } from "../base/observable";
import { paceOn } from "../base/pacing";

/** Thins one map's long lines between renders. Until that is done, a line keeps the points that its id last had. */
export class Thinner extends Observable<{ byId: Map<string, LatLon[]> }> {
  private readonly inTurn = pLimit(1);
  private sight?: Sight;
  private done = new WeakMap<readonly LatLon[], LatLon[]>();

  constructor(private readonly clock: Pick<Clock, "breathe">) {
    super({ byId: new Map() });
  }

  thin(lines: MapLine[], sight: Sight): Promise<void> {
    return this.inTurn(async () => {
      if (this.inTurn.pendingCount > 0) return;
      if (sight !== this.sight) this.done = new WeakMap();
      this.sight = sight;
      const byId = new Map<string, LatLon[]>();
      for (const { id, points } of lines) byId.set(id, this.done.get(points) ?? (await this.thinOne(points, sight)));
      if (!shallow(byId, this.state.byId)) this.set({ byId });
    });
  }

  /** Apart from the render that asked, and from the one that follows. */
  private async thinOne(points: readonly LatLon[], sight: Sight): Promise<LatLon[]> {
    await this.clock.breathe();
    const kept = await thinned(points, sight, paceOn(this.clock));
    this.done.set(points, kept);
    await this.clock.breathe();
    return kept;
  }
}
