import { createWriteStream, existsSync } from "node:fs";
import { rename, rm, stat } from "node:fs/promises";
import { Writable } from "node:stream";
import { BuildError } from "../buildError";
import { readNote, writeWhole } from "../files";

/** False when the server has no such file. A download that was cut off goes on, unless the file has changed since. */
export async function download(url: string, path: string): Promise<boolean> {
  if (existsSync(path)) return true;
  const [part, note] = [`${path}.part`, `${path}.version`];
  const had = (await stat(part).catch(() => null))?.size ?? 0;
  const version = await readNote<string | null>(note);
  try {
    const onward = had > 0 && version ? { Range: `bytes=${had}-`, "If-Range": version } : undefined;
    const reply = await fetch(url, { headers: { "Accept-Encoding": "identity", ...onward } });
    if (reply.status === 404) return false;
    // 416: the last byte had arrived already.
    if (reply.status !== 416) {
      if (!reply.ok || !reply.body) throw new Error(`status ${reply.status}`);
      if (reply.headers.get("Content-Type")?.includes("html")) throw new Error("it is a web page");
      if (reply.status !== 206) await rm(part, { force: true });
      await writeWhole(note, JSON.stringify(reply.headers.get("Last-Modified") ?? reply.headers.get("ETag")));
      await reply.body.pipeTo(Writable.toWeb(createWriteStream(part, { flags: "a" })));
    }
  } catch (cause) {
    throw new BuildError(`Could not download ${url} (${(cause as Error).message}). Run the build again to go on.`, {
      cause,
    });
  }
  await rename(part, path);
  await rm(note);
  return true;
}
