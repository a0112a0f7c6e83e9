import { cataloguePath, cellFromNumber, mapFilePath, withOverviews, WORLD } from "@twotrack/core/cells/sheets";
import { type Catalogue, catalogueSchema, type MapFile, type Sheets } from "@twotrack/core/contract/catalogue";
import { AppError, hasCode } from "@twotrack/core/contract/error";
import { type Tile, tileKey } from "@twotrack/core/geo/tiles";
import { loadOnce } from "@twotrack/core/work/loadOnce";
import type { AxiosRequestConfig } from "axios";
import type { Stop } from "../../device/types/system";
import type { BaseServices } from "../base";
import { ApiError } from "../base/api";
import { Observable } from "../base/observable";
import { paceOn } from "../base/pacing";

/** About 1,200 km square. */
const MAX_AREA_CELLS = 2000;
const CATALOGUE_FRESH_MS = 10 * 60_000;
const PROBE_EVERY_MS = 10_000;
const ONE_TRY: AxiosRequestConfig = { "axios-retry": { retries: 0 }, timeout: 8000 };

/**
 * The maps on the server. One bar of signal often carries nothing, so after one failure the server counts as out of
 * reach and nobody waits for it, until a probe in the background gets through.
 */
export class MapServer extends Observable<{ reachable: boolean }> {
  private readonly catalogues = loadOnce<Catalogue | null>(64);
  private stopProbe?: Stop;

  constructor(private readonly base: Pick<BaseServices, "api" | "connection" | "schedule" | "device">) {
    super({ reachable: base.connection.state.online });
    base.connection.store.subscribe(({ online }) => this.set({ reachable: online }));
  }

  /** Null where the server has built nothing. */
  catalogue(sheet: Tile): Promise<Catalogue | null> {
    const url = `/maps/${cataloguePath(sheet)}`;
    const period = Math.floor(this.base.device.clock.now() / CATALOGUE_FRESH_MS);
    return this.catalogues(`${url}@${period}`, () =>
      this.attempt(() => this.base.api.call(catalogueSchema, { ...ONE_TRY, url })),
    );
  }

  /** Those of the cells that the server has, with their overviews. */
  async sheetsFor(cells: Tile[]): Promise<Sheets> {
    const pace = paceOn(this.base.device.clock);
    const found = async (tiles: Tile[]): Promise<Sheets> => {
      const sheets: Sheets = {};
      for (const tile of tiles) {
        await pace();
        const sheet = (await this.catalogue(tile))?.sheets[tileKey(tile)];
        if (sheet) sheets[tileKey(tile)] = sheet;
      }
      return sheets;
    };
    const built = await found(cells);
    return Object.keys(built).length > 0 ? found(withOverviews(cells.filter((cell) => tileKey(cell) in built))) : {};
  }

  /** For a rectangle or a corridor. */
  async sheetsOfArea(outline: Iterable<Tile>): Promise<Sheets> {
    const cells: Tile[] = [];
    for (const cell of outline) if (cells.push(cell) > MAX_AREA_CELLS) throw new AppError("areas.tooLarge");
    const sheets = await this.sheetsFor(cells);
    if (Object.keys(sheets).length === 0) throw new AppError("areas.nothingThere");
    return sheets;
  }

  async sheetsOfCountry(code: string): Promise<Sheets> {
    return this.sheetsFor((await this.catalogue(WORLD))?.countries[code]?.cells.map(cellFromNumber) ?? []);
  }

  async range(file: MapFile, offset: number, length: number, options?: AxiosRequestConfig): Promise<Uint8Array> {
    const bytes = await this.attempt(async () => {
      const headers = { Range: `bytes=${offset}-${offset + length - 1}` };
      const url = `/maps/${mapFilePath(file)}`;
      const { data, status } = await this.base.api.send<ArrayBuffer>({
        ...ONE_TRY,
        ...options,
        url,
        headers,
        responseType: "arraybuffer",
      });
      const received = new Uint8Array(data);
      if (received.length !== (status === 206 ? length : file.bytes)) throw new AppError("common.unreachable");
      return status === 206 ? received : received.subarray(offset, offset + length);
    });
    if (bytes) return bytes;
    this.catalogues.clear();
    throw new AppError("map.replaced");
  }

  /** For when a request has not got through. */
  lost(): void {
    if (this.state.reachable) this.set({ reachable: false });
    this.stopProbe?.();
    this.stopProbe = this.base.schedule.after(PROBE_EVERY_MS, () => this.probe());
  }

  private async attempt<Reply>(request: () => Promise<Reply>): Promise<Reply | null> {
    if (!this.base.connection.state.online) throw new AppError("common.unreachable");
    try {
      const reply = await request().catch((error: unknown) => {
        if (error instanceof ApiError && error.status === 404) return null;
        throw error;
      });
      if (!this.state.reachable && this.base.connection.state.online) this.set({ reachable: true });
      return reply;
    } catch (cause) {
      if (hasCode(cause, "common.cancelled")) throw cause;
      this.lost();
      throw new AppError("common.unreachable", {}, { cause });
    }
  }

  private async probe(): Promise<void> {
    this.catalogues.clear();
    await this.catalogue(WORLD).catch(() => null);
  }
}
