import { imageTypeOf } from "@twotrack/core/cartography/imageType";
import type { Photo } from "@twotrack/core/cartography/painter";
import { AppError } from "@twotrack/core/contract/error";
import { satelliteOfferSchema } from "@twotrack/core/contract/satellite";
import { ancestorOf, descendantsOf, type Tile, tileKey } from "@twotrack/core/geo/tiles";
import { loadOnce } from "@twotrack/core/work/loadOnce";
import type { AxiosRequestConfig } from "axios";
import type { z } from "zod";
import type { BaseServices } from "../base";
import { ApiError } from "../base/api";
import { Observable } from "../base/observable";

const OFFER = { name: "satellite", schema: satelliteOfferSchema.partial() };
const REST_MS = 15_000;
/** A stored picture is enlarged by at most this many zooms. */
const FALLBACK_ZOOMS = 4;

/** The source is undefined until the server has once been asked. The revision rises when more can be had. */
type SatelliteState = z.infer<typeof OFFER.schema> & { revision: number };

export function photoPath(tile: Tile): string {
  return `satellite/${tileKey(tile)}`;
}

/** Satellite pictures: the downloaded one where there is one, and else the server's. */
export class Satellite extends Observable<SatelliteState> {
  private readonly recent = loadOnce<Uint8Array | null>(96);
  /** After a failure nobody waits for the server for a while. */
  private resting = false;

  private constructor(
    private readonly base: BaseServices,
    known: z.infer<typeof OFFER.schema> | undefined,
  ) {
    super({ ...known, revision: 0 });
    base.connection.store.subscribe(({ online }) => online && this.tryAgain());
  }

  static async open(base: BaseServices): Promise<Satellite> {
    return new Satellite(base, await base.records.get(OFFER));
  }

  /** Asks the server for its source. Without a signal the last answer holds. */
  async refresh(): Promise<void> {
    if (!this.base.connection.state.online) return;
    const request = { url: "/maps/satellite", "axios-retry": { retries: 0 } };
    const offer = await this.base.api.call(satelliteOfferSchema, request).catch(() => undefined);
    if (!offer || JSON.stringify(offer.source) === JSON.stringify(this.state.source)) return;
    this.set({ ...offer, revision: this.state.revision + 1 });
    await this.base.records.put(OFFER, offer).catch(this.base.faults.report);
  }

  readonly tryAgain = (): void => {
    this.resting = false;
    this.set({ revision: this.state.revision + 1 });
  };

  /** From the server. Null where its source has no picture. */
  async fetch(tile: Tile, options: AxiosRequestConfig): Promise<Uint8Array | null> {
    try {
      const url = `/maps/satellite/${tileKey(tile)}`;
      const { data } = await this.base.api.send<ArrayBuffer>({ ...options, url, responseType: "arraybuffer" });
      const image = new Uint8Array(data);
      if (!imageTypeOf(image)) throw new AppError("common.unreachable");
      return image;
    } catch (error) {
      if (error instanceof ApiError && error.status === 404) return null;
      throw error;
    }
  }

  /** The best picture that covers a tile. `final` is false when a better one may come. */
  async photoOf(wanted: Tile): Promise<{ photo: Photo | null; final: boolean }> {
    const deepest = Math.min(wanted.z, this.state.source?.maxZoom ?? wanted.z);
    let final = true;
    for (let z = deepest; z >= Math.max(deepest - FALLBACK_ZOOMS, 0); z--) {
      const tile = ancestorOf(wanted, z);
      const image: Uint8Array | null | undefined = (await this.stored(tile)) ?? (await this.live(tile));
      if (image) return { photo: { tile, image }, final };
      final &&= image === null;
    }
    return { photo: null, final };
  }

  /** For the painter, whose tiles have the pixels of four of the source's. The coarsest come first. */
  async photosUnder(tile: Tile): Promise<{ photos: Photo[]; final: boolean }> {
    const found = await Promise.all(descendantsOf(tile, tile.z + 1).map((quarter) => this.photoOf(quarter)));
    const distinct = new Map(found.flatMap(({ photo }) => (photo ? [[tileKey(photo.tile), photo]] : [])));
    return {
      photos: [...distinct.values()].sort((a, b) => a.tile.z - b.tile.z),
      final: found.every(({ final }) => final),
    };
  }

  private async stored(tile: Tile): Promise<Uint8Array | undefined> {
    const { files } = this.base.device;
    return (await files.size(photoPath(tile))) ? files.read(photoPath(tile)) : undefined;
  }

  /** Undefined when the server can't be asked. */
  private async live(tile: Tile): Promise<Uint8Array | null | undefined> {
    const { connection, schedule } = this.base;
    if (this.resting || !this.state.source || !connection.state.online) return undefined;
    try {
      return await this.recent(tileKey(tile), () => this.fetch(tile, { "axios-retry": { retries: 0 }, timeout: 8000 }));
    } catch {
      if (!this.resting) schedule.after(REST_MS, this.tryAgain);
      this.resting = true;
      return undefined;
    }
  }
}
