import { hash } from "node:crypto";
import type { NameUuid } from "@twotrack/core/scoring/merge";

/** The same ids as uuid's `v5`, whose native hash object for each one is over half of the work of scoring an upload. */
export const quickV5: NameUuid = (name, namespace) => {
  const hex = hash("sha1", Buffer.concat([namespace, Buffer.from(name)]));
  const variant = "89ab"[parseInt(hex[16], 16) % 4];
  return [
    hex.slice(0, 8),
    hex.slice(8, 12),
    `5${hex.slice(13, 16)}`,
    variant + hex.slice(17, 20),
    hex.slice(20, 32),
  ].join("-");
};
