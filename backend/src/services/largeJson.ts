import { z } from "zod";
import type { LargeBody } from "../config/bodies";
import { Refusal } from "../middlewares/errors";

/** No schema has a list that lies deeper. */
const LIST_DEPTH = 3;

function hasListOver(items: number, value: unknown, depth: number): boolean {
  if (typeof value !== "object" || value === null) return false;
  if (Array.isArray(value) && value.length > items) return true;
  return depth > 0 && Object.values(value).some((inner) => hasListOver(items, inner, depth - 1));
}

function parsed(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return undefined;
  }
}

export function readLargeJson<Value>({ schema, items, tooLarge }: LargeBody<Value>, bytes: Uint8Array): Value {
  const sent = parsed(bytes);
  if (hasListOver(items, sent, LIST_DEPTH)) throw new Refusal(413, tooLarge.code, tooLarge.params);
  // This stops at the first flaw, where `parse` would describe each of a million.
  if (!z.validate(schema, sent)) throw new Refusal(400, "common.badRequest");
  return schema.parse(sent);
}
