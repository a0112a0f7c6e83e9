import { AppError, type Problem, problemOf } from "@twotrack/core/contract/error";
import type { GpxDocument } from "@twotrack/core/gpx/document";
import { checkGpxSize, isConvertible, readGpx, type ReadOptions } from "@twotrack/core/gpx/read";
import { gpxLines } from "@twotrack/core/gpx/write";
import type { PickedFile } from "../../device/types/exchange";
import type { BaseServices } from "../base";
import { paceOn } from "../base/pacing";

const EXPORTS = "cache/gpx";

/** Its name is the file's, where it has none of its own. */
export type NamedGpx = GpxDocument & { name: string };

export function notOpened(cause: unknown): never {
  throw new AppError("gpx.notOpened", {}, { cause });
}

function fileNameFor(name: string): string {
  const safe = name.replace(/[^\p{L}\p{M}\p{N}()&+,_-]+/gu, " ").trim();
  return `${[...safe].slice(0, 60).join("") || "Twotrack"}.gpx`;
}

/** GPX files on their way into and out of the app. */
export class GpxFiles {
  constructor(private readonly base: Pick<BaseServices, "device" | "records">) {}

  /** Null when the driver picks nothing, or a file of another version, which goes to `offer`. */
  async pick(offer?: (refusal: Problem, convert: () => Promise<NamedGpx>) => void): Promise<NamedGpx | null> {
    const file = await this.base.device.picker.pick().catch(notOpened);
    if (!file) return null;
    try {
      return await this.read(file);
    } catch (error) {
      if (!offer || !isConvertible(error)) throw error;
      offer(problemOf(error), () => this.read(file, { convert: true }));
      return null;
    }
  }

  async read(file: PickedFile, options?: ReadOptions, signal?: AbortSignal): Promise<NamedGpx> {
    checkGpxSize(file.size);
    const document = await readGpx(await file.read().catch(notOpened), paceOn(this.base.device.clock, signal), options);
    return { ...document, name: document.name ?? (file.name.replace(/\.(gpx|xml)$/i, "").trim() || "GPX") };
  }

  async share(name: string, document: Partial<GpxDocument>): Promise<void> {
    const { device, records } = this.base;
    const path = `${EXPORTS}/${fileNameFor(name)}`;
    await records.writeLines(path, gpxLines({ name, ...document }));
    await device.sharing.file(path, "application/gpx+xml");
  }
}
