import { piecesOf } from "@twotrack/core/work/pieces";
import { type AxiosAdapter, getAdapter } from "axios";

const LONG_TEXT = 500_000;
const xhr = getAdapter("xhr");

async function blobOf(text: string): Promise<Blob> {
  const parts: Blob[] = [];
  for (const piece of piecesOf(new TextEncoder().encode(text))) {
    await new Promise((resolve) => setTimeout(resolve));
    parts.push(new Blob([piece.slice()]));
  }
  return new Blob(parts);
}

/** A phone sends a body from a thread of its own. A browser sends text from the screen's, but not a blob. */
export const browserHttp: AxiosAdapter = async (request) => {
  const { data } = request;
  return xhr(typeof data === "string" && data.length > LONG_TEXT ? { ...request, data: await blobOf(data) } : request);
};
