import { AppError, type Problem, problemOf } from "@twotrack/core/contract/error";
import { RADAR_ZOOMS, type RadarIndex, radarIndexSchema } from "@twotrack/core/contract/weather";
import { bboxesMeet } from "@twotrack/core/geo/bbox";
import { type Camera, type Size, tilesInView } from "@twotrack/core/geo/camera";
import { clamp } from "@twotrack/core/geo/point";
import { tileBbox, tileFromKey, tileKey } from "@twotrack/core/geo/tiles";
import pLimit from "p-limit";
import { z } from "zod";
import type { BaseServices } from "../base";
import { Observable } from "../base/observable";

const FOLDER = "radar";
const MOST_TILES = 6;
const PNG_START = [0x89, 0x50, 0x4e, 0x47];

const FILM = { name: "radar", schema: radarIndexSchema.extend({ tiles: z.array(z.string()) }) };

/** Frames of which the phone holds every one of the tiles. */
export type Film = z.infer<typeof FILM.schema>;

export function radarTilePath(frame: number, tile: string): string {
  return `${FOLDER}/${frame}-${tile.replaceAll("/", "-")}.png`;
}

export function radarTilesFor(view: Camera, size: Size): string[] {
  const zoom = clamp(Math.round(view.zoom) - 2, RADAR_ZOOMS.least, RADAR_ZOOMS.most);
  return tilesInView(view, size, zoom).slice(0, MOST_TILES).map(tileKey).sort();
}

/**
 * The rain radar. The last film stays, on disk too, until a newer one has arrived. With none, the newest frame shows
 * ahead of the rest.
 */
export class Radar extends Observable<{ film: Film | null; problem: Problem | null }> {
  private readonly inOrder = pLimit(1);
  private readonly downloads = pLimit(4);

  constructor(private readonly base: BaseServices) {
    super({ film: null, problem: null });
  }

  show(tiles: string[], signal?: AbortSignal): Promise<void> {
    const { api, records, connection } = this.base;
    return this.inOrder(async () => {
      try {
        this.set({ film: this.state.film ?? (await records.get(FILM)) ?? null });
        if (!connection.state.online) throw new AppError("common.unreachable");
        const index = await api.call(radarIndexSchema, { url: "/api/weather/radar", signal });
        const covered = tiles.filter((tile) => bboxesMeet(tileBbox(tileFromKey(tile)), index.bbox));
        if (covered.length === 0) throw new AppError("weather.beyondRadar");
        await this.keep(await this.download(index, covered, signal));
        this.set({ problem: null });
      } catch (error) {
        this.set({ problem: signal?.aborted ? null : problemOf(error) });
      }
    });
  }

  private async download(index: RadarIndex, tiles: string[], signal?: AbortSignal): Promise<Film> {
    const newestFirst = [...index.frames].reverse();
    const arrived = await Promise.all(
      newestFirst.map(async (frame, age) => {
        const fetches = tiles.map((tile) => this.downloads(() => this.fetchTile(frame, tile, signal)));
        const isWhole = (await Promise.allSettled(fetches)).every(({ status }) => status === "fulfilled");
        if (isWhole && age === 0 && !this.state.film) this.set({ film: { ...index, frames: [frame], tiles } });
        return isWhole;
      }),
    );
    const frames = newestFirst.filter((_, age) => arrived[age]).reverse();
    if (frames.length === 0 || signal?.aborted) throw new AppError("weather.sourceDown");
    return { ...index, frames, tiles, failing: index.failing || frames.length < index.frames.length };
  }

  private async fetchTile(frame: number, tile: string, signal?: AbortSignal): Promise<void> {
    const { api, device } = this.base;
    const { film } = this.state;
    if (film?.frames.includes(frame) && film.tiles.includes(tile)) return;
    const url = `/api/weather/radar/${frame}/${tile}`;
    const { data } = await api.send<ArrayBuffer>({
      url,
      responseType: "arraybuffer",
      signal,
      "axios-retry": { retries: 1 },
    });
    const bytes = new Uint8Array(data);
    if (!PNG_START.every((byte, at) => bytes[at] === byte)) throw new AppError("common.unreachable");
    await device.files.write(radarTilePath(frame, tile), bytes);
  }

  private async keep(film: Film): Promise<void> {
    const { records, device } = this.base;
    await records.put(FILM, film);
    this.set({ film });
    const used = new Set(film.frames.flatMap((frame) => film.tiles.map((tile) => radarTilePath(frame, tile))));
    const paths = (await device.files.list(FOLDER)).map((name) => `${FOLDER}/${name}`);
    for (const path of paths) if (!used.has(path)) await device.files.remove(path);
  }
}
