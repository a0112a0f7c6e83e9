import { AppError, hasCode } from "../contract/error";
import type { Pace } from "../work/pace";
import { GpxCollector } from "./collector";
import type { GpxDocument } from "./document";
import { SlicedXml } from "./slices";
import { decoderFor } from "./text";

export const MAX_GPX_BYTES = 10 * 1024 * 1024;
const SLICE_BYTES = 8192;

export interface ReadOptions {
  /** Accepts any version of GPX. */
  convert?: boolean;
  onProgress?: (share: number) => void;
}

export function checkGpxSize(size: number): void {
  if (size > MAX_GPX_BYTES) throw new AppError("gpx.tooLarge", { size });
}

export function isConvertible(refusal: unknown): boolean {
  return hasCode(refusal, "gpx.version", "gpx.noVersion");
}

export async function readGpx(bytes: Uint8Array, pace: Pace, options: ReadOptions = {}): Promise<GpxDocument> {
  checkGpxSize(bytes.length);
  if (bytes.length === 0) throw new AppError("gpx.empty");
  const decoder = decoderFor(bytes);
  const collector = new GpxCollector(options.convert ?? false);
  const xml = new SlicedXml(collector);
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTES) {
    const end = Math.min(offset + SLICE_BYTES, bytes.length);
    xml.write(decoder.decode(bytes.subarray(offset, end), { stream: end < bytes.length }));
    options.onProgress?.(end / bytes.length);
    await pace();
  }
  xml.end();
  if (collector.pointCount === 0) throw new AppError("gpx.noPoints");
  return collector.document;
}
