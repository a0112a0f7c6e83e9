import { getBOMEncoding, normalizeEncoding, TextDecoder } from "@exodus/bytes/encoding.js";
import { AppError } from "../contract/error";

const DECLARED_ENCODING = /^\s*<\?xml[^>]*\sencoding\s*=\s*["']([^"']+)/;

/** A decoder for an XML file: by its byte order mark, else by its declaration, else for UTF-8. */
export function decoderFor(bytes: Uint8Array): InstanceType<typeof TextDecoder> {
  const marked = getBOMEncoding(bytes);
  if (marked) return new TextDecoder(marked);
  const head = String.fromCharCode(...bytes.subarray(0, 200));
  if (head.startsWith("<\0")) return new TextDecoder("utf-16le");
  if (head.startsWith("\0<")) return new TextDecoder("utf-16be");
  const label = DECLARED_ENCODING.exec(head)?.[1] ?? "utf-8";
  const encoding = normalizeEncoding(label);
  if (!encoding || encoding === "replacement") throw new AppError("gpx.encoding", { label });
  // A declaration that can be read byte by byte is not in UTF-16, whatever it says.
  return new TextDecoder(encoding.startsWith("utf-16") ? "utf-8" : encoding);
}
