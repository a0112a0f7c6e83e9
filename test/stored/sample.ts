import { readdirSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { RESERVE_FOLDER } from "@twotrack/mobile/services/storage/reserve";
import { Disk, type Entry } from "../../dev/standins/disk";

/** Holds one folder for each version, named after it. */
export const SAMPLES = fileURLToPath(new URL("samples", import.meta.url));

export type PhoneName = "owner" | "guest";

interface PhoneImage {
  takenAt: number;
  /** Records and secrets as they are, and files in base64. */
  entries: Record<string, string | { base64: string }>;
}

export function sampledVersions(): string[] {
  return readdirSync(SAMPLES);
}

/** Without the cache and the reserve, which may go at any time, and what the stand-ins keep for themselves. */
export function imageOf(disk: Disk, takenAt: number): PhoneImage {
  const entries = [...disk.entries]
    .filter(([key]) => !["cache/", `${RESERVE_FOLDER}/`, "secrets:standin."].some((start) => key.startsWith(start)))
    .map(([key, entry]) => [
      key,
      typeof entry === "string" ? entry : { base64: Buffer.concat(entry).toString("base64") },
    ]);
  return { takenAt, entries: Object.fromEntries(entries.sort()) };
}

export function writePhone(folder: string, name: PhoneName, image: PhoneImage): Promise<void> {
  return writeFile(join(folder, `${name}.json`), `${JSON.stringify(image, null, 2)}\n`);
}

export async function readPhone(folder: string, name: PhoneName): Promise<{ takenAt: number; disk: Disk }> {
  const { takenAt, entries } = JSON.parse(await readFile(join(folder, `${name}.json`), "utf8")) as PhoneImage;
  const restored = Object.entries(entries).map(([key, entry]): [string, Entry] => [
    key,
    typeof entry === "string" ? entry : [new Uint8Array(Buffer.from(entry.base64, "base64"))],
  ]);
  return { takenAt, disk: new Disk(new Map(restored)) };
}
