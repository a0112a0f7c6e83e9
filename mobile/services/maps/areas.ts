import { CELL_ZOOM, filesOf } from "@twotrack/core/cells/sheets";
import { type Sheets, sheetsSchema } from "@twotrack/core/contract/catalogue";
import { AppError, hasCode, problemOf } from "@twotrack/core/contract/error";
import { type OfflineArea, offlineAreaSchema } from "@twotrack/core/contract/offlineArea";
import { tileFromKey } from "@twotrack/core/geo/tiles";
import pLimit from "p-limit";
import { z } from "zod";
import type { BaseServices } from "../base";
import { Observable } from "../base/observable";
import type { MapServer } from "./mapServer";
import { Shelf, sizeOf } from "./shelf";

const AREA = { name: "area", schema: offlineAreaSchema.extend({ manifest: z.string() }) };
const MANIFEST = { name: "manifests", schema: sheetsSchema };

type StoredArea = z.infer<typeof AREA.schema>;

export interface AreasState {
  /** The newest first. */
  areas: StoredArea[];
  /** Every sheet of the areas that are ready. */
  sheets: Sheets;
}

/** The driver's offline areas, and the queue that downloads them one at a time. */
export class Areas extends Observable<AreasState> {
  private readonly manifests = new Map<string, Sheets>();
  private readonly shelf: Shelf;
  /** Downloads and deletions take turns, since they may be about the same files. */
  private readonly inTurn = pLimit(1);
  private running?: { id: string; abort: AbortController };

  private constructor(
    private readonly base: BaseServices,
    private readonly server: MapServer,
  ) {
    super({ areas: [], sheets: {} });
    this.shelf = new Shelf(base, server);
  }

  static async open(base: BaseServices, server: MapServer): Promise<Areas> {
    const service = new Areas(base, server);
    const areas: StoredArea[] = [];
    for (const area of await base.records.all(AREA)) {
      try {
        service.manifests.set(area.id, await base.records.getFile(MANIFEST, area.manifest));
        areas.push(area.status === "downloading" ? { ...area, status: "queued" } : area);
      } catch (error) {
        areas.push({ ...area, status: "failed", problem: problemOf(error) });
      }
    }
    service.show(areas);
    server.store.subscribe(() => service.work());
    service.work();
    return service;
  }

  async add(area: Pick<OfflineArea, "name" | "bbox" | "kind" | "freeUntil">, sheets: Sheets): Promise<string> {
    const { device, records } = this.base;
    if (sizeOf(sheets) === 0) throw new AppError("areas.nothingThere");
    const id = device.crypto.uuid();
    const manifest = await records.putFile(MANIFEST, sheets);
    const added: StoredArea = {
      ...area,
      id,
      manifest,
      sizeBytes: sizeOf(sheets),
      status: "queued",
      progress: 0,
      problem: null,
      createdAt: device.clock.now(),
    };
    await records.put(AREA, added, id);
    this.manifests.set(id, sheets);
    this.show([added, ...this.state.areas]);
    this.work();
    return id;
  }

  async pause(id: string): Promise<void> {
    if (this.find(id)?.status === "ready") return;
    if (this.running?.id === id) this.running.abort.abort();
    await this.update(id, { status: "paused" });
  }

  async resume(id: string): Promise<void> {
    await this.update(id, { status: "queued", problem: null }).finally(() => this.work());
  }

  async remove(id: string): Promise<void> {
    const area = this.find(id);
    if (!area) return;
    const sheets = this.manifests.get(id) ?? {};
    this.manifests.delete(id);
    this.show(this.state.areas.filter((other) => other !== area));
    this.running?.abort.abort();
    await this.base.records.remove(AREA, id);
    await this.inTurn(() => this.release(area.manifest, sheets));
    this.work();
  }

  private find(id: string): StoredArea | undefined {
    return this.state.areas.find((area) => area.id === id);
  }

  /** Where areas hold different versions of a cell, the newest area's is used. */
  private show(unsorted: StoredArea[]): void {
    const areas = [...unsorted].sort((a, b) => b.createdAt - a.createdAt);
    const ready = areas.filter(({ status }) => status === "ready").reverse();
    this.set({ areas, sheets: Object.assign({}, ...ready.map(({ id }) => this.manifests.get(id))) as Sheets });
  }

  private changed(id: string, change: Partial<StoredArea>): StoredArea[] {
    return this.state.areas.map((area) => (area.id === id ? { ...area, ...change } : area));
  }

  private async update(id: string, change: Partial<StoredArea>): Promise<void> {
    this.show(this.changed(id, change));
    const area = this.find(id);
    if (area) await this.base.records.put(AREA, area, id);
  }

  private async release(manifest: string, sheets: Sheets): Promise<void> {
    const used = new Set([...this.manifests.values()].flatMap(filesOf).map(({ hash }) => hash));
    await this.shelf.remove(filesOf(sheets).filter(({ hash }) => !used.has(hash)));
    await this.base.device.files.remove(manifest);
  }

  private work(): void {
    this.inTurn(async () => {
      const next = this.state.areas.filter(({ status }) => status === "queued").pop();
      if (next && this.server.state.reachable) await this.download(next.id).finally(() => this.work());
    }).catch(this.base.faults.report);
  }

  private async download(id: string): Promise<void> {
    const abort = new AbortController();
    this.running = { id, abort };
    const fetchAll = (): Promise<void> => {
      const sheets = this.manifests.get(id);
      if (!sheets) throw new AppError("common.unreadable");
      const size = sizeOf(sheets);
      return this.shelf.fetch(filesOf(sheets), abort.signal, (bytes) =>
        this.set({ areas: this.changed(id, { progress: Math.min(bytes / size, 1) }) }),
      );
    };
    try {
      await this.update(id, { status: "downloading", problem: null });
      await fetchAll().catch((error: unknown) =>
        hasCode(error, "map.replaced") ? this.renewManifest(id).then(fetchAll) : Promise.reject(error as Error),
      );
      await this.update(id, { status: "ready", progress: 1 });
    } catch (error) {
      if (this.find(id)?.status === "paused") return;
      const waits = hasCode(error, "common.unreachable", "common.cancelled");
      await this.update(id, waits ? { status: "queued" } : { status: "failed", problem: problemOf(error) });
    } finally {
      this.running = undefined;
    }
  }

  /** For a download that was left so long that the server has newer files in its place. */
  private async renewManifest(id: string): Promise<void> {
    const old = this.manifests.get(id) ?? {};
    const sheets = await this.server.sheetsFor(
      Object.keys(old)
        .map(tileFromKey)
        .filter(({ z }) => z === CELL_ZOOM),
    );
    if (sizeOf(sheets) === 0) throw new AppError("areas.nothingThere");
    const manifest = await this.base.records.putFile(MANIFEST, sheets);
    const area = this.find(id);
    if (!area) return this.release(manifest, {});
    this.manifests.set(id, sheets);
    await this.update(id, { manifest, sizeBytes: sizeOf(sheets) });
    await this.release(area.manifest, old);
  }
}
