import { distanceM, type LatLon } from "@twotrack/core/geo/point";
import { type Ceilings, ceilingsOf } from "@twotrack/core/peaks/ceilings";
import { lookAround, type Panorama } from "@twotrack/core/peaks/panorama";
import { loadTerrain, ROAM_M, type Terrain } from "@twotrack/core/peaks/terrain";
import { magvar } from "magvar";
import { z } from "zod";
import type { BaseServices } from "../base";
import { Observable } from "../base/observable";
import { paceOn } from "../base/pacing";
import type { MapServices } from "../maps";
import { StoredValue } from "../storage/storedValue";

/** Degrees across the picture's longer side. No camera tells its own. */
export const FIELD_OF_VIEW = { least: 40, usual: 66, most: 90 };

const LENS = { name: "lens", schema: z.object({ fieldOfView: z.number().default(FIELD_OF_VIEW.usual) }) };

export interface Lookout extends Panorama, Pick<Terrain, "mappedM"> {
  /** What to add to a magnetic heading to make it true. */
  declination: number;
}

/** What can be seen from where the driver stands. `progress` is the share of the heights that has been read. */
export class PeakFinder extends Observable<{ lookout: Lookout | null; progress: number }> {
  private ground?: { terrain: Terrain; ceilings: Ceilings };

  private constructor(
    private readonly given: BaseServices & Pick<MapServices, "reader">,
    readonly lens: StoredValue<z.infer<typeof LENS.schema>>,
  ) {
    super({ lookout: null, progress: 0 });
  }

  static async open(given: PeakFinder["given"]): Promise<PeakFinder> {
    return new PeakFinder(given, await StoredValue.open(given.records, LENS));
  }

  async lookFrom(place: LatLon, signal?: AbortSignal): Promise<void> {
    const { reader, device } = this.given;
    const pace = paceOn(device.clock, signal);
    if (!this.ground || distanceM(this.ground.terrain.center, place) > ROAM_M) {
      this.forget();
      const terrain = await loadTerrain(reader, place, pace, (progress) => this.set({ progress }));
      this.ground = { terrain, ceilings: await ceilingsOf(terrain, pace) };
    }
    const { terrain, ceilings } = this.ground;
    const panorama = await lookAround(terrain, ceilings, place, pace);
    const declination = magvar(place.lat, place.lon, panorama.eyeM / 1000, new Date(device.clock.now()));
    this.set({ lookout: { ...panorama, declination, mappedM: terrain.mappedM } });
  }

  /** Gives the heights' memory back. */
  forget(): void {
    this.ground = undefined;
    this.set({ lookout: null, progress: 0 });
  }
}
