import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { promisify } from "node:util";
import { createGzip, gunzip } from "node:zlib";
import type { Response } from "express";

/** The JSON of `head` with a long list as its last field, piece by piece. */
export function* withList<Item>(
  head: object,
  field: string,
  items: Item[],
  piecesOf: (item: Item) => Iterable<string>,
): Generator<string> {
  yield JSON.stringify({ ...head, [field]: [] }).slice(0, -"]}".length);
  for (const [index, item] of items.entries()) {
    let comma = index > 0 ? "," : "";
    for (const piece of piecesOf(item)) {
      yield comma + piece;
      comma = "";
    }
  }
  yield "]}";
}

/** Compresses the pieces of a long reply on zlib's threads. The result is small enough to keep for the next who asks. */
export function packJson(pieces: Iterable<string>): Promise<Buffer> {
  return buffer(Readable.from(pieces).pipe(createGzip({ chunkSize: 256 * 1024 })));
}

export async function sendPacked(response: Response, packed: Buffer): Promise<void> {
  response.type("json").vary("Accept-Encoding");
  if (response.req.acceptsEncodings("gzip")) response.set("Content-Encoding", "gzip").send(packed);
  else response.send(await promisify(gunzip)(packed));
}
