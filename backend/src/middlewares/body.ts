import { promisify } from "node:util";
import express, { type RequestHandler } from "express";
import type { z } from "zod";
import { Refusal } from "./errors";

/** A controller behind `validBody`. */
export type BodyHandler<Body> = RequestHandler<Record<string, string>, unknown, Body>;

/** Reads up to `maxBytes` of JSON and leaves what the schema makes of it in `request.body`. Put it after the guard. */
export function validBody(schema: z.ZodType, maxBytes: number = 4096): RequestHandler {
  const readJson = promisify(express.json({ limit: maxBytes }));
  return async (request, response, next) => {
    await readJson(request, response);
    const { data, error } = schema.safeParse(request.body);
    if (error) throw new Refusal(400, "common.badRequest", { field: error.issues[0].path.join(".") });
    request.body = data;
    next();
  };
}
