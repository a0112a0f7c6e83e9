import type { Language } from "@twotrack/core/contract/settings";
import type { Request } from "express";
import { z } from "zod";
import { Refusal } from "./errors";

export const wholeNumberSchema = z
  .string()
  .regex(/^\d{1,15}$/)
  .transform(Number);

export const tileSchema = z
  .object({ z: wholeNumberSchema, x: wholeNumberSchema, y: wholeNumberSchema })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z);

/** For a part of a request. The refusal names the first field that is wrong. */
export function checked<Value>(schema: z.ZodType<Value>, given: unknown): Value {
  const { data, error } = schema.safeParse(given);
  if (error) throw new Refusal(400, "common.badRequest", { field: error.issues[0].path.join(".") });
  return data;
}

const idSchema = z.uuid().toLowerCase();

/** An id from a path. Whatever is no uuid names nothing. */
export function idFrom(param: unknown, notFound: string = "common.notFound"): string {
  const id = idSchema.safeParse(param).data;
  if (!id) throw new Refusal(404, notFound);
  return id;
}

export function languageOf(request: Request): Language {
  return request.acceptsLanguages("en", "de") === "de" ? "de" : "en";
}
