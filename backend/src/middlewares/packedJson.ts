import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { promisify } from "node:util";
import { createGzip, gunzip } from "node:zlib";
import type { Response } from "express";

const BATCH_CHARACTERS = 256_000;

/**
 * The JSON of `head` with a long list as its last field, piece by piece. Each item gets a line, so that a phone can read
 * it in slices with `readJson`.
 */
export function* withList<Item>(
  head: object,
  field: string,
  items: Item[],
  piecesOf: (item: Item) => Iterable<string>,
): Generator<string> {
  const fields = JSON.stringify(head).slice(1, -1);
  yield `{\n${fields && `${fields}\n,`}${JSON.stringify(field)}:[`;
  for (const [index, item] of items.entries()) {
    yield index > 0 ? "\n," : "\n";
    yield* piecesOf(item);
  }
  yield "\n]\n}";
}

/** Each trip to zlib's threads has a cost of its own, so short pieces go together. */
function* batched(pieces: Iterable<string>): Generator<string> {
  let batch = "";
  for (const piece of pieces) {
    batch += piece;
    if (batch.length < BATCH_CHARACTERS) continue;
    yield batch;
    batch = "";
  }
  yield batch;
}

/** Compresses a long reply, whole or in pieces, on zlib's threads. The result is small enough to keep. */
export function packJson(json: string | Generator<string>): Promise<Buffer> {
  return buffer(
    Readable.from(typeof json === "string" ? json : batched(json)).pipe(createGzip({ chunkSize: BATCH_CHARACTERS })),
  );
}

export async function sendPacked(response: Response, packed: Buffer): Promise<void> {
  response.type("json").vary("Accept-Encoding");
  if (response.req.acceptsEncodings("gzip")) response.set("Content-Encoding", "gzip").send(packed);
  else response.send(await promisify(gunzip)(packed));
}
