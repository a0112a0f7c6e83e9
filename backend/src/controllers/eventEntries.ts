import type { Readiness } from "@twotrack/core/contract/event";
import type { Ruling } from "@twotrack/core/contract/score";
import type { Pool } from "pg";
import type { Context } from "../context";
import type { BodyHandler } from "../middlewares/body";
import type { EntryRequest } from "../services/events/access";
import { withdraw } from "../services/events/registration";
import { acceptRuling, checkIn, scoreIntake } from "../services/events/scoring";
import { acceptTracePiece, reviewTrace } from "../services/events/traces";
import { asked } from "./eventParams";

/** Replies with what `work` gives, or with 204 when that is nothing. */
function onEntry<Body>(
  work: (pool: Pool, asked: EntryRequest, body: Body) => Promise<object | void>,
): (context: Context) => BodyHandler<Body> {
  return ({ pool }) =>
    async (request, response) => {
      const reply = await work(pool, asked(request, response), request.body);
      return reply ? response.json(reply) : response.sendStatus(204);
    };
}

export const takeReadiness = onEntry<Readiness>(checkIn);
export const takeRuling = onEntry<Ruling>(acceptRuling);
export const takeTracePiece = onEntry<{ points: string }>((pool, request, { points }) =>
  acceptTracePiece(pool, request, Buffer.from(points, "base64")),
);
export const removeEntry = onEntry(withdraw);

export function takeScoreBatch(context: Context): BodyHandler<Buffer> {
  return onEntry<Buffer>(scoreIntake())(context);
}

export function showTrace({ pool }: Context): BodyHandler<void> {
  return async (request, response) => response.type("json").send(await reviewTrace(pool, asked(request, response)));
}
