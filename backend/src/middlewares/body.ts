import { promisify } from "node:util";
import express, { type RequestHandler } from "express";
import type { z } from "zod";
import type { LargeBody } from "../config/bodies";
import { Refusal } from "./errors";
import { checked } from "./params";

/** A controller behind `validBody` or `largeBody`. */
export type BodyHandler<Body> = RequestHandler<Record<string, string>, unknown, Body>;

/** Reads up to `maxBytes` of JSON and leaves what the schema makes of it in `request.body`. Put it after the guard. */
export function validBody(schema: z.ZodType, maxBytes: number = 4096): RequestHandler {
  const readJson = promisify(express.json({ limit: maxBytes }));
  return async (request, response, next) => {
    await readJson(request, response);
    request.body = checked(schema, request.body);
    next();
  };
}

/** Leaves the bytes in `request.body`, for `readLargeJson` on whichever thread suits their length. */
export function largeBody({ bytes, tooLarge }: LargeBody): RequestHandler {
  const readBytes = express.raw({ type: "application/json", limit: bytes });
  return (request, response, next) =>
    readBytes(request, response, (error?: { status?: number }) => {
      request.body ??= Buffer.alloc(0);
      next(error?.status === 413 ? new Refusal(413, tooLarge.code, tooLarge.params) : error);
    });
}
