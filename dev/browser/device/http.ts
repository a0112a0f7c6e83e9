import { type AxiosAdapter, getAdapter } from "axios";

const PIECE_BYTES = 250_000;
const xhr = getAdapter("xhr");

async function blobOf(text: string): Promise<Blob> {
  const parts: Blob[] = [];
  const piece = new Uint8Array(PIECE_BYTES);
  for (let at = 0; at < text.length;) {
    await new Promise((resolve) => setTimeout(resolve));
    const { read, written } = new TextEncoder().encodeInto(text.slice(at, at + PIECE_BYTES), piece);
    parts.push(new Blob([piece.subarray(0, written)]));
    at += read;
  }
  return new Blob(parts);
}

/** A phone sends a body from a thread of its own. A browser sends text from the screen's, but not a blob. */
export const browserHttp: AxiosAdapter = async (request) => {
  const { data } = request;
  return xhr(
    typeof data === "string" && data.length > PIECE_BYTES ? { ...request, data: await blobOf(data) } : request,
  );
};
