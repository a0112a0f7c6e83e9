import { fileURLToPath } from "node:url";
import {
  EVENT_LIMITS,
  eventPlanSchema,
  finishSchema,
  readinessSchema,
  registrationSchema,
  spectatorsSchema,
} from "@twotrack/core/contract/event";
import { rulingSchema, scoreBatchSchema, tracePieceSchema } from "@twotrack/core/contract/score";
import express, { type RequestHandler, Router } from "express";
import type { Context } from "../context";
import * as entries from "../controllers/eventEntries";
import * as events from "../controllers/events";
import { validBody } from "../middlewares/body";
import { identified, signedIn } from "../middlewares/identity";
import { perUser, rateLimited } from "../middlewares/rateLimit";
import { Boards } from "../services/events/boards";

const EVENT = "/api/events/:eventId";
const ENTRY = `${EVENT}/entries/:entryId`;
const LIVE_FILES = fileURLToPath(new URL("../../public/live", import.meta.url));

export function eventRoutes(context: Context): Router {
  const boards = new Boards(context.pool);
  const aMinute = (name: string, limit: number): RequestHandler =>
    rateLimited(context, { name, limit, windowS: 60, per: perUser });
  const callRate = aMinute("eventCalls", 600);
  const anyone = [identified(context), callRate];
  const organiser = [signedIn(context), callRate];
  const codeHolder = [
    identified(context),
    aMinute("eventCodes", 10),
    rateLimited(context, { name: "wrongEventCodes", limit: 300, windowS: 900, onlyStatus: 404 }),
  ];
  return Router()
    .get("/api/event-codes/:code", codeHolder, events.showInvitation(context))
    .put("/api/event-codes/:code/entry", codeHolder, validBody(registrationSchema), events.enter(context))
    .get("/api/events", anyone, events.listEvents(context))
    .get(EVENT, anyone, events.showEvent(context))
    .put(
      EVENT,
      organiser,
      aMinute("eventPlans", 20),
      validBody(eventPlanSchema, EVENT_LIMITS.planBytes),
      events.publishEvent(context),
    )
    .delete(EVENT, organiser, events.removeEvent(context))
    .get(`${EVENT}/leaderboard`, anyone, events.showLeaderboard(context, boards))
    .get(`${EVENT}/ledger`, organiser, aMinute("eventLedgers", 60), events.showLedger(context))
    .put(`${EVENT}/finish`, organiser, validBody(finishSchema), events.finish(context))
    .put(`${EVENT}/spectators`, organiser, validBody(spectatorsSchema), events.admitSpectators(context))
    .post(`${EVENT}/rescore`, organiser, aMinute("eventRescores", 4), events.rescore(context))
    .delete(ENTRY, anyone, entries.removeEntry(context))
    .put(`${ENTRY}/readiness`, anyone, validBody(readinessSchema), entries.takeReadiness(context))
    .post(`${ENTRY}/scores`, anyone, validBody(scoreBatchSchema, 500_000), entries.takeScoreBatch(context))
    .post(`${ENTRY}/rulings`, organiser, validBody(rulingSchema), entries.takeRuling(context))
    .post(`${ENTRY}/trace`, anyone, validBody(tracePieceSchema, 32_768), entries.takeTracePiece(context))
    .get(`${ENTRY}/trace`, anyone, aMinute("eventTraces", 30), entries.showTrace(context))
    .get("/event/:code", events.showInvitationPage)
    .use("/live", express.static(LIVE_FILES))
    .get("/live/:eventId", events.showLivePage(context, boards));
}
