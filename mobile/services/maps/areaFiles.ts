import { CELL_ZOOM, filesOf } from "@twotrack/core/cells/sheets";
import { type Sheets, sheetsSchema } from "@twotrack/core/contract/catalogue";
import { AppError, hasCode } from "@twotrack/core/contract/error";
import type { StoredArea } from "@twotrack/core/contract/offlineArea";
import { tileFromKey } from "@twotrack/core/geo/tiles";
import { sumOf } from "@twotrack/core/work/collections";
import type { BaseServices } from "../base";
import type { MapServer } from "./mapServer";
import { PhotoShelf } from "./photoShelf";
import type { Satellite } from "./satellite";
import { Shelf, sizeOf } from "./shelf";

const MANIFEST = { name: "manifests", schema: sheetsSchema };
export const NO_SHEETS: Sheets = {};

function hashesOf(manifests: Sheets[]): Map<string, number> {
  const sizes = new Map<string, number>();
  for (const sheets of manifests) for (const { hash, bytes } of filesOf(sheets)) sizes.set(hash, bytes);
  return sizes;
}

/** What the areas hold on the disk. A map file is kept for as long as any manifest names it. */
export class AreaFiles {
  private readonly manifests = new Map<string, Sheets>();
  private readonly shelf: Shelf;
  private readonly photos: PhotoShelf;

  constructor(
    private readonly base: BaseServices,
    private readonly server: MapServer,
    satellite: Satellite,
  ) {
    this.shelf = new Shelf(base, server);
    this.photos = new PhotoShelf(base, satellite);
  }

  async load({ manifest, outdated }: StoredArea): Promise<void> {
    for (const path of outdated ? [outdated, manifest] : [manifest])
      this.manifests.set(path, await this.base.records.getFile(MANIFEST, path));
  }

  sheets(manifest: string | undefined): Sheets {
    return this.manifests.get(manifest ?? "") ?? NO_SHEETS;
  }

  async writeManifest(sheets: Sheets): Promise<string> {
    if (sizeOf(sheets) === 0) throw new AppError("areas.nothingThere");
    const manifest = await this.base.records.putFile(MANIFEST, sheets);
    this.manifests.set(manifest, sheets);
    return manifest;
  }

  /** What the server has for the area today. */
  latest({ country, manifest }: StoredArea): Promise<Sheets> {
    if (country) return this.server.sheetsOfCountry(country);
    return this.server.sheetsFor(
      Object.keys(this.sheets(manifest))
        .map(tileFromKey)
        .filter(({ z }) => z === CELL_ZOOM),
    );
  }

  /** The bytes that an update would fetch. Undefined when the area is up to date. */
  async updateBytes(area: StoredArea): Promise<number | undefined> {
    const own = hashesOf([this.sheets(area.manifest)]);
    const changed = filesOf(await this.latest(area)).filter(({ hash }) => !own.has(hash));
    if (changed.length === 0) return undefined;
    const present = hashesOf([...this.manifests.values()]);
    return sumOf(changed, ({ hash, bytes }) => (present.has(hash) ? 0 : bytes));
  }

  /** Returns the area's true size. */
  async fetch({ manifest, photos }: StoredArea, signal: AbortSignal, report: (bytes: number) => void): Promise<number> {
    const sheets = this.manifests.get(manifest);
    if (!sheets) throw new AppError("common.unreadable");
    const mapBytes = sizeOf(sheets);
    await this.shelf.fetch(filesOf(sheets), signal, report);
    try {
      return mapBytes + (await this.photos.fetch(photos, signal, (bytes) => report(mapBytes + bytes)));
    } catch (error) {
      // Or the queue would try again at once, for ever.
      if (hasCode(error, "common.unreachable")) this.server.lost();
      throw error;
    }
  }

  /** What areas share counts once. */
  async usedBytes(areas: StoredArea[]): Promise<number> {
    const sizes = hashesOf([...this.manifests.values()]);
    await this.base.device.clock.breathe();
    const blocks = new Map<string, number>();
    for (const { photos, manifest, sizeBytes, progress } of areas) {
      if (!photos) continue;
      const photoBytes = Math.max(progress * sizeBytes - sizeOf(this.sheets(manifest)), 0);
      photos.blocks.forEach((key) =>
        blocks.set(key, Math.max(blocks.get(key) ?? 0, photoBytes / photos.blocks.length)),
      );
    }
    return sumOf(await this.shelf.names(), (name) => sizes.get(name) ?? 0) + Math.round(sumOf(blocks.values(), Number));
  }

  async release(manifest: string | undefined): Promise<void> {
    if (!manifest) return;
    const files = filesOf(this.sheets(manifest));
    this.manifests.delete(manifest);
    await this.base.device.clock.breathe();
    const used = hashesOf([...this.manifests.values()]);
    await this.shelf.remove(files.filter(({ hash }) => !used.has(hash)));
    await this.base.device.files.remove(manifest);
  }

  async releaseArea(area: StoredArea, others: StoredArea[]): Promise<void> {
    await this.release(area.outdated);
    await this.release(area.manifest);
    await this.photos.remove(
      area.photos,
      others.map(({ photos }) => photos),
    );
  }
}
