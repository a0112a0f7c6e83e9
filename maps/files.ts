import { randomUUID } from "node:crypto";
import { mkdir, readFile, rename, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

/** What an unfinished build has done so far. */
export function workFolder(out: string): string {
  return join(out, "work");
}

export function slicePath(folder: string, cell: number): string {
  return join(folder, `${cell}.slice`);
}

/** A kill leaves the old file or the new one, never part of either. */
export async function writeWhole(path: string, content: Uint8Array | string): Promise<void> {
  const unfinished = `${path}.${randomUUID()}.part`;
  await mkdir(dirname(path), { recursive: true });
  await writeFile(unfinished, content);
  await rename(unfinished, path);
}

/** One of the builder's own notes, or undefined when it has not been written. */
export async function readNote<Note>(path: string): Promise<Note | undefined> {
  const text = await readFile(path, "utf8").catch(() => undefined);
  return text === undefined ? undefined : (JSON.parse(text) as Note);
}
