import type { Pace } from "@twotrack/core/work/pace";
import type { Files } from "../../device/types/storage";
import type { BaseServices } from "../base";
import { paceOn } from "../base/pacing";
import type { MapServices } from "../maps";

export type StoragePart = "maps" | "routes" | "tracks" | "cache" | "free";

type Given = Pick<BaseServices & MapServices, "device" | "areas">;

async function bytesUnder(files: Files, path: string, pace: Pace): Promise<number> {
  await pace();
  const fileBytes = await files.size(path);
  if (fileBytes !== null) return fileBytes;
  let bytes = 0;
  for (const name of await files.list(path)) bytes += await bytesUnder(files, `${path}/${name}`, pace);
  return bytes;
}

/** The maps' thousands of files are known from their areas, so none of them is looked at. */
export function bytesOf(part: StoragePart, { device, areas }: Given, signal?: AbortSignal): Promise<number> {
  if (part === "free") return device.files.freeBytes();
  return part === "maps" ? areas.usedBytes() : bytesUnder(device.files, part, paceOn(device.clock, signal));
}
