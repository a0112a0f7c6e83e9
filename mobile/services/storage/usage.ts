import type { Pace } from "@twotrack/core/work/pace";
import type { Files } from "../../device/types/storage";

export type Usage = Record<"maps" | "routes" | "tracks" | "cache" | "free", number>;

async function bytesUnder(files: Files, path: string, pace: Pace): Promise<number> {
  await pace();
  const fileBytes = await files.size(path);
  if (fileBytes !== null) return fileBytes;
  let bytes = 0;
  for (const name of await files.list(path)) bytes += await bytesUnder(files, `${path}/${name}`, pace);
  return bytes;
}

export async function measureUsage(files: Files, pace: Pace): Promise<Usage> {
  return {
    maps: await bytesUnder(files, "maps", pace),
    routes: await bytesUnder(files, "routes", pace),
    tracks: await bytesUnder(files, "tracks", pace),
    cache: await bytesUnder(files, "cache", pace),
    free: await files.freeBytes(),
  };
}
