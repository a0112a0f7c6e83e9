import type { Event } from "@twotrack/core/contract/event";
import { SCORE_LIMITS } from "@twotrack/core/contract/score";
import type { Request, RequestHandler } from "express";
import type { Pool } from "pg";
import { z } from "zod";
import type { Context } from "../context";
import { sendPacked } from "../middlewares/packedJson";
import { checked, wholeNumberSchema } from "../middlewares/params";
import { organisedEvent } from "../services/events/access";
import { packedLedger, packedLedgerIndex, packedLedgerPage } from "../services/events/replies";
import { asked } from "./eventParams";

const pageSchema = z.object({
  numbers: z
    .string()
    .transform((list) => list.split(","))
    .pipe(wholeNumberSchema.array().max(SCORE_LIMITS.pageCards)),
});

function forOrganiser(
  packed: (pool: Pool, event: Event, query: Request["query"]) => Promise<Buffer>,
): (context: Context) => RequestHandler {
  return ({ pool }) =>
    async (request, response) => {
      const event = await organisedEvent(pool, asked(request, response));
      await sendPacked(response, await packed(pool, event, request.query));
    };
}

export const showLedger = forOrganiser(packedLedger);
export const showIndex = forOrganiser(packedLedgerIndex);
export const showPage = forOrganiser((pool, event, query) =>
  packedLedgerPage(pool, event, checked(pageSchema, query).numbers),
);
