import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { promisify } from "node:util";
import { createGzip, gunzip } from "node:zlib";
import type { Response } from "express";

/** Compresses the pieces of a long reply on zlib's threads. The result is small enough to keep for the next who asks. */
export function packJson(...pieces: string[]): Promise<Buffer> {
  return buffer(Readable.from(pieces).pipe(createGzip({ chunkSize: 256 * 1024 })));
}

export async function sendPacked(response: Response, packed: Buffer): Promise<void> {
  response.type("json").vary("Accept-Encoding");
  if (response.req.acceptsEncodings("gzip")) response.set("Content-Encoding", "gzip").send(packed);
  else response.send(await promisify(gunzip)(packed));
}
