import { eventCodeSchema } from "@twotrack/core/contract/event";
import type { Request, Response } from "express";
import { z } from "zod";
import { Refusal } from "../middlewares/errors";
import { userOf } from "../middlewares/identity";
import type { EntryRequest } from "../services/events/access";

export const eventPathSchema = z.object({ eventId: z.uuid(), entryId: z.uuid().default("") });

/** Who asks, and about what. */
export function asked({ params }: Pick<Request, "params">, response: Response): EntryRequest {
  const ids = eventPathSchema.safeParse(params).data;
  if (!ids) throw new Refusal(404, "events.gone");
  return { ...ids, userId: userOf(response).id };
}

/** Empty for what is no event's code. */
export function codeOf({ params }: Pick<Request, "params">): string {
  return eventCodeSchema.safeParse(params.code).data ?? "";
}
