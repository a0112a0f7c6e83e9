import type { Sheet, Sheets } from "@twotrack/core/contract/catalogue";
import { hasCode, problemOf } from "@twotrack/core/contract/error";
import { type StoredArea, storedAreaSchema } from "@twotrack/core/contract/offlineArea";
import { bboxesMeet, widened } from "@twotrack/core/geo/bbox";
import { type Tile, tileBbox, tileKey } from "@twotrack/core/geo/tiles";
import { getOrMake } from "@twotrack/core/work/collections";
import pLimit from "p-limit";
import { shallow } from "zustand/vanilla/shallow";
import type { BaseServices } from "../base";
import { Observable } from "../base/observable";
import { type AreaFiles, NO_SHEETS } from "./areaFiles";
import type { DownloadLink } from "./downloadLink";
import { expectedPhotoBytes } from "./photoShelf";
import { sizeOf } from "./shelf";

const AREA = { name: "area", schema: storedAreaSchema };
/** No cell of an area lies further outside its box. */
const OVERHANG_M = 50_000;
/** A country comes in thousands of pieces, which are not each worth a render. */
const PROGRESS_STEP = 0.002;

export type NewArea = Pick<StoredArea, "name" | "bbox" | "kind" | "country" | "photos" | "freeUntil" | "replaces">;

export interface AreasState {
  /** The newest first. */
  areas: StoredArea[];
  /** Every sheet that can be used with no signal. Not whole until `opened`. */
  sheets: Sheets;
  /** Rises when files may have left the disk. */
  freed: number;
}

/** The driver's offline areas, and the queue that downloads them one at a time. */
export class Areas extends Observable<AreasState> {
  /** The manifests grow with what is stored, so they are read when first `needed`, or else soon after the start. */
  readonly opened: Promise<void>;
  private readonly turns = pLimit(1);
  /** By area, until all are `opened`. */
  private loading? = new Map<string, Promise<void>>();
  private usable: Sheets[] = [];
  private openNow?: () => void;
  private running?: { id: string; abort: AbortController };

  private constructor(
    private readonly base: BaseServices,
    private readonly files: AreaFiles,
    private readonly link: DownloadLink,
    stored: StoredArea[],
  ) {
    super({ areas: [], sheets: {}, freed: 0 });
    this.show(stored.map((area) => (area.status === "downloading" ? { ...area, status: "queued" } : area)));
    const due = new Promise<void>((resolve) => (this.openNow = resolve));
    this.opened = this.turns(() => due.then(() => this.loadManifests()));
    link.store.subscribe(({ waitsFor }) => (waitsFor === "wifi" ? this.running?.abort.abort() : this.work()));
    if (stored.length > 0 && base.device.onScreen.current()) base.schedule.afterLaunch(() => this.work());
    else this.work();
  }

  static async open(base: BaseServices, files: AreaFiles, link: DownloadLink): Promise<Areas> {
    return new Areas(base, files, link, await base.records.all(AREA));
  }

  needed(): Promise<void> {
    this.openNow?.();
    return this.opened;
  }

  /** Only the areas at that place are waited for, so the map's first tile takes no longer with more countries. */
  async sheet(tile: Tile): Promise<Sheet | undefined> {
    const mayHold = ({ bbox }: StoredArea): boolean => bboxesMeet(widened(bbox, OVERHANG_M), tileBbox(tile));
    if (this.loading) await this.load(this.state.areas.filter(mayHold));
    return this.state.sheets[tileKey(tile)];
  }

  /** The rectangles and corridors that count against a free user's limit, the newest first. */
  counted(): StoredArea[] {
    const { areas } = this.state;
    const now = this.base.device.clock.now();
    const leaving = areas.flatMap(({ replaces = [] }) => replaces);
    return areas.filter(
      ({ id, kind, freeUntil = 0 }) => kind === "custom" && freeUntil <= now && !leaving.includes(id),
    );
  }

  async add(area: NewArea, sheets: Sheets): Promise<string> {
    const { device, records } = this.base;
    const id = device.crypto.uuid();
    const added: StoredArea = { ...area, ...(await this.aimedAt(sheets, area)), id, createdAt: device.clock.now() };
    await records.put(AREA, added, id);
    this.show([added, ...this.state.areas]);
    this.work();
    return id;
  }

  async pause(id: string): Promise<void> {
    if (this.find(id)?.status === "ready") return;
    if (this.running?.id === id) this.running.abort.abort();
    await this.keep(id, { status: "paused" });
  }

  async resume(id: string): Promise<void> {
    await this.keep(id, { status: "queued", problem: null }).finally(() => this.work());
  }

  async remove(id: string): Promise<void> {
    const area = this.find(id);
    if (!area) return;
    this.running?.abort.abort();
    await this.forget(area);
    await this.inTurn(() => this.files.releaseArea(area, this.state.areas));
    this.work();
  }

  /** The bytes that an update would fetch. Undefined when the area is up to date. */
  updateBytes(area: StoredArea): Promise<number | undefined> {
    return this.needed().then(() => this.files.updateBytes(area));
  }

  usedBytes(): Promise<number> {
    return this.needed().then(() => this.files.usedBytes(this.state.areas));
  }

  /** Fetches the files that have changed. The old ones stay in use until all the new ones are there. */
  async update(id: string): Promise<void> {
    await this.needed();
    const area = this.find(id);
    if (area?.status !== "ready") return;
    const aim = await this.aimedAt(await this.files.latest(area), area);
    if (this.find(id) !== area) return this.inTurn(() => this.files.release(aim.manifest));
    await this.keep(id, { ...aim, outdated: area.manifest }).finally(() => this.work());
  }

  /** Downloads and deletions take turns, since they may be about the same files. */
  private inTurn(job: () => Promise<void>): Promise<void> {
    void this.needed();
    return this.turns(job);
  }

  private async aimedAt(
    sheets: Sheets,
    { photos }: NewArea,
  ): Promise<Pick<StoredArea, "manifest" | "sizeBytes" | "status" | "progress" | "problem">> {
    const sizeBytes = sizeOf(sheets) + expectedPhotoBytes(photos);
    return {
      manifest: await this.files.writeManifest(sheets),
      sizeBytes,
      status: "queued",
      progress: 0,
      problem: null,
    };
  }

  private async loadManifests(): Promise<void> {
    await this.load(this.state.areas);
    this.loading = undefined;
  }

  private async load(areas: StoredArea[]): Promise<void> {
    const loadOne = async (area: StoredArea): Promise<void> => {
      await this.base.device.clock.breathe();
      await this.files.load(area).then(
        () => this.show(this.state.areas),
        (error: unknown) => this.show(this.changed(area.id, { status: "failed", problem: problemOf(error) })),
      );
    };
    for (const area of areas) if (this.loading) await getOrMake(this.loading, area.id, () => loadOne(area));
  }

  private find(id: string): StoredArea | undefined {
    return this.state.areas.find((area) => area.id === id);
  }

  /** Where areas hold different versions of a cell, the one fetched last is used. */
  private show(unsorted: StoredArea[]): void {
    const areas = [...unsorted].sort((a, b) => b.createdAt - a.createdAt);
    const usable = [...areas]
      .reverse()
      .sort((a, b) => (a.fetchedAt ?? 0) - (b.fetchedAt ?? 0))
      .map(({ status, manifest, outdated }) => this.files.sheets(status === "ready" ? manifest : outdated))
      .filter((sheets) => sheets !== NO_SHEETS);
    // New sheets have the tiles reviewed and the routes checked again.
    const sheets = shallow(usable, this.usable) ? this.state.sheets : (Object.assign({}, ...usable) as Sheets);
    this.usable = usable;
    this.set({ areas, sheets });
  }

  private changed(id: string, change: Partial<StoredArea>): StoredArea[] {
    return this.state.areas.map((area) => (area.id === id ? { ...area, ...change } : area));
  }

  private async keep(id: string, change: Partial<StoredArea>): Promise<void> {
    this.show(this.changed(id, change));
    const area = this.find(id);
    if (area) await this.base.records.put(AREA, area, id);
  }

  private forget({ id }: StoredArea): Promise<void> {
    this.show(this.state.areas.filter((other) => other.id !== id));
    return this.base.records.remove(AREA, id);
  }

  private work(): void {
    this.inTurn(async () => {
      const next = this.state.areas.filter(({ status }) => status === "queued").pop();
      if (next && !this.link.state.waitsFor) await this.download(next).finally(() => this.work());
      await this.dropReplaced();
      this.set({ freed: this.state.freed + 1 });
    }).catch(this.base.faults.report);
  }

  private async dropReplaced(): Promise<void> {
    const replaced = this.state.areas.flatMap(({ status, replaces = [] }) => (status === "ready" ? replaces : []));
    for (const area of this.state.areas.filter(({ id }) => replaced.includes(id))) {
      await this.forget(area);
      await this.files.releaseArea(area, this.state.areas);
    }
  }

  private async download(area: StoredArea): Promise<void> {
    const { id } = area;
    const abort = new AbortController();
    this.running = { id, abort };
    const fetchAll = (aimed: StoredArea): Promise<number> =>
      this.files.fetch(aimed, abort.signal, (bytes) => this.showProgress(id, Math.min(bytes / aimed.sizeBytes, 1)));
    try {
      await this.keep(id, { status: "downloading", problem: null });
      const sizeBytes = await fetchAll(area).catch((error: unknown) =>
        hasCode(error, "map.replaced") ? this.renewed(area).then(fetchAll) : Promise.reject(error as Error),
      );
      const fetchedAt = this.base.device.clock.now();
      await this.keep(id, { status: "ready", progress: 1, sizeBytes, fetchedAt, outdated: undefined });
    } catch (error) {
      if (this.find(id)?.status === "paused") return;
      const waits = hasCode(error, "common.unreachable", "common.cancelled");
      return await this.keep(id, waits ? { status: "queued" } : { status: "failed", problem: problemOf(error) });
    } finally {
      this.running = undefined;
    }
    await this.files.release(area.outdated);
  }

  private showProgress(id: string, progress: number): void {
    if (Math.abs(progress - (this.find(id)?.progress ?? 0)) >= PROGRESS_STEP)
      this.set({ areas: this.changed(id, { progress }) });
  }

  /** For a download that was left so long that the server has newer files in its place. */
  private async renewed(area: StoredArea): Promise<StoredArea> {
    const { manifest, sizeBytes } = await this.aimedAt(await this.files.latest(area), area);
    await this.keep(area.id, { manifest, sizeBytes });
    await this.files.release(this.find(area.id) ? area.manifest : manifest);
    return { ...area, manifest, sizeBytes };
  }
}
