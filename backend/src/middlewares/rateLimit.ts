import type { CodeRequest } from "@twotrack/core/contract/user";
import type { Request, RequestHandler, Response } from "express";
import { ipKeyGenerator, rateLimit, type Store } from "express-rate-limit";
import { type Rate, RATES } from "../config/rates";
import type { Context } from "../context";
import { countHit, forgetHits, forgetPastWindows, uncountHit } from "../models/rateCounts";
import { fingerprint } from "../services/sessions";
import { Refusal } from "./errors";
import { userOf } from "./identity";

const SENDERS: Record<Rate["per"], (request: Request, response: Response) => string> = {
  ipAddress: ({ ip = "" }) => ipKeyGenerator(ip),
  user: (_request, response) => userOf(response).id,
  email: ({ body }) => (body as CodeRequest).email,
};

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

/** A rate for each user goes after the guard, and one for each email address after `validBody`. */
export function rateLimited(context: Context, name: keyof typeof RATES): RequestHandler {
  const { limit, windowS, per, onlyMisses, eachNode }: Rate = RATES[name];
  return rateLimit({
    limit,
    windowMs: windowS * 1000,
    skipSuccessfulRequests: onlyMisses,
    requestWasSuccessful: (_request, { statusCode }) => statusCode !== 404,
    standardHeaders: true,
    legacyHeaders: false,
    store: eachNode ? undefined : sharedStore(context, windowS),
    keyGenerator: (request, response) => `${name}:${fingerprint(context, SENDERS[per](request, response))}`,
    handler: (_request, _response, next) => next(new Refusal(429, "account.tooManyRequests")),
  });
}
