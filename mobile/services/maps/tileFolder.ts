import { Painter } from "@twotrack/core/cartography/painter";
import type { MapOptions } from "@twotrack/core/cartography/style";
import type { MapReader } from "@twotrack/core/cells/reader";
import { TILE_POINTS } from "@twotrack/core/geo/camera";
import { type Tile, tileKey } from "@twotrack/core/geo/tiles";
import type { BaseServices } from "../base";
import { Observable } from "../base/observable";
import { paceOn } from "../base/pacing";
import { launchFolder } from "./launchFolder";
import type { Satellite } from "./satellite";

export const DEEPEST_TILE_ZOOM = 17;
const ROOT = "cache/tiles";
/** About 100 MB, and twice that on the finest screens. */
const MAX_TILES = 1200;
const SHOW_EVERY_MS = 300;

interface Styled {
  key: string;
  folder: string;
  painter: Painter;
  pixels: number;
  photographic: boolean;
}

/** The folder of painted tiles that the flat map shows. Those who show it say which tiles they want. */
export class TileFolder extends Observable<{ folder: string; pixels: number; revision: number }> {
  options?: MapOptions;
  private readonly wishes = new Map<string, { tiles: Tile[]; urgent: boolean }>();
  /** The data version of each file, the least recently wanted first. */
  private readonly painted = new Map<string, string>();
  /** Paths that have been seen to since the wishes or the maps last changed. */
  private seenTo = new Set<string>();
  private readonly folders = new Map<string, string>();
  private readonly root: string;
  private styled?: Styled;
  private working?: Promise<void>;

  constructor(
    private readonly base: Pick<BaseServices, "device" | "faults" | "records" | "schedule">,
    private readonly reader: MapReader,
    private readonly satellite: Satellite,
  ) {
    super({ folder: `${ROOT}/none`, pixels: 2 * TILE_POINTS, revision: 0 });
    this.root = launchFolder(base, ROOT);
  }

  /** Undefined until the tile is painted. */
  uriOf(tile: Tile): string | undefined {
    const path = `${this.state.folder}/${tileKey(tile)}`;
    return this.painted.has(path) ? this.base.device.files.uri(path) : undefined;
  }

  /** Tiles have two pixels to a point, or three on a screen that is finer than that. */
  restyle(options: MapOptions, pixelRatio: number = 2): void {
    this.options = options;
    const pixels = TILE_POINTS * (pixelRatio > 2 ? 3 : 2);
    const key = JSON.stringify([options, pixels]);
    if (key === this.styled?.key) return;
    const folder = this.folders.get(key) ?? `${this.root}/${this.base.device.crypto.uuid()}`;
    this.folders.set(key, folder);
    const painter = new Painter(this.reader, this.base.device.canvas, options);
    this.styled = { key, folder, painter, pixels, photographic: options.layers?.base === "satellite" };
    this.set({ folder, pixels, revision: this.state.revision + 1 });
    void this.review();
  }

  /** Replaces that owner's wish. Tiles are painted in the order given, and urgent wishes first. */
  want(owner: string, tiles: Tile[], urgent: boolean = true): Promise<void> {
    if (tiles.length > 0) this.wishes.set(owner, { tiles, urgent });
    else this.wishes.delete(owner);
    return this.review();
  }

  /** Paints every wanted tile that is missing or whose data has changed. */
  review(): Promise<void> {
    this.seenTo = new Set();
    return (this.working ??= Promise.resolve().then(() => this.work()));
  }

  private next({ folder }: Styled): Tile | undefined {
    const wishes = [...this.wishes.values()].sort((a, b) => Number(b.urgent) - Number(a.urgent));
    return wishes.flatMap(({ tiles }) => tiles).find((tile) => !this.seenTo.has(`${folder}/${tileKey(tile)}`));
  }

  private async work(): Promise<void> {
    let shownAt = 0;
    let unshown = false;
    for (;;) {
      const tile = this.styled && this.next(this.styled);
      if (!tile) this.working = undefined;
      if (unshown && (!tile || Date.now() - shownAt > SHOW_EVERY_MS)) {
        this.set({ revision: this.state.revision + 1 });
        shownAt = Date.now();
        unshown = false;
      }
      if (!tile || !this.styled) return;
      if (await this.seeTo(tile, this.styled).catch(this.base.faults.report)) unshown = true;
    }
  }

  /** True when a file was written. */
  private async seeTo(tile: Tile, { folder, painter, pixels, photographic }: Styled): Promise<boolean> {
    const { clock } = this.base.device;
    const path = `${folder}/${tileKey(tile)}`;
    this.seenTo.add(path);
    const version = await this.reader.dataVersion(tile);
    if (version === null) return false;
    // A tile that lacks some of its pictures holds only until more of them can be had.
    const makeshift = `${version} at ${this.satellite.state.revision}`;
    let kept = this.painted.get(path) ?? "";
    const outdated = kept !== version && kept !== makeshift;
    if (outdated) {
      await clock.breathe();
      const { photos, final } = photographic ? await this.satellite.photosUnder(tile) : { photos: [], final: true };
      kept = final ? version : makeshift;
      const pace = paceOn(clock);
      const surface = await painter.paint(tile, pixels, pace, photos);
      // Encoding can't pause, so it begins a task of its own.
      await clock.breathe();
      const bytes = await surface?.encode("jpeg");
      // The signal may have gone while it was painted, and taken some of its data.
      if (!bytes || (await this.reader.dataVersion(tile)) !== version) return false;
      await this.keep(path, bytes);
      await pace();
    }
    this.painted.delete(path);
    this.painted.set(path, kept);
    await this.shrinkTo(MAX_TILES);
    return outdated;
  }

  /** On a full disk the map goes on in the room that older tiles give up. */
  private async keep(path: string, bytes: Uint8Array): Promise<void> {
    const write = (): Promise<void> => this.base.device.files.write(path, bytes);
    await write().catch(() => this.shrinkTo(this.painted.size / 2).then(() => this.base.records.writing(write)));
  }

  private async shrinkTo(count: number): Promise<void> {
    for (const path of this.painted.keys()) {
      if (this.painted.size <= count) return;
      this.painted.delete(path);
      await this.base.device.files.remove(path);
    }
  }
}
