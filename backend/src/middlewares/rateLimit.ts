import type { Request, RequestHandler, Response } from "express";
import { ipKeyGenerator, rateLimit, type Store } from "express-rate-limit";
import type { Context } from "../context";
import { countHit, forgetHits, forgetPastWindows, uncountHit } from "../models/rateCounts";
import { fingerprint } from "../services/sessions";
import { Refusal } from "./errors";
import { userOf } from "./identity";

export interface Rate {
  /** Routes that give one name share one count. */
  name: string;
  limit: number;
  windowS: number;
  /** Whose requests count together. The client's IP address when left out. */
  per?: (request: Request, response: Response) => string;
  /** Counts only the requests that get this status. */
  onlyStatus?: number;
}

export function perUser(_request: Request, response: Response): string {
  return userOf(response).id;
}

function perClient({ ip = "" }: Request): string {
  return ipKeyGenerator(ip);
}

function sharedStore({ pool }: Context, windowS: number): Store {
  let sweepAt = 0;
  return {
    async increment(key) {
      if (Date.now() >= sweepAt) {
        sweepAt = Date.now() + windowS * 1000;
        await forgetPastWindows(pool);
      }
      return countHit(pool, key, windowS);
    },
    decrement: (key) => uncountHit(pool, key),
    resetKey: (key) => forgetHits(pool, key),
  };
}

/** Counts in PostgreSQL, so the limit holds across nodes. */
export function rateLimited(
  context: Context,
  { name, limit, windowS, per = perClient, onlyStatus }: Rate,
): RequestHandler {
  return rateLimit({
    limit,
    windowMs: windowS * 1000,
    skipSuccessfulRequests: onlyStatus !== undefined,
    requestWasSuccessful: (_request, { statusCode }) => statusCode !== onlyStatus,
    standardHeaders: true,
    legacyHeaders: false,
    store: sharedStore(context, windowS),
    keyGenerator: (request, response) => `${name}:${fingerprint(context, per(request, response))}`,
    handler: (_request, _response, next) => next(new Refusal(429, "account.tooManyRequests")),
  });
}
