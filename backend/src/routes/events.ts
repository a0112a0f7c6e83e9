import { fileURLToPath } from "node:url";
import { finishSchema, readinessSchema, registrationSchema, spectatorsSchema } from "@twotrack/core/contract/event";
import { rulingSchema, tracePieceSchema } from "@twotrack/core/contract/score";
import express, { Router } from "express";
import { LARGE_BODIES } from "../config/bodies";
import type { Context } from "../context";
import * as entries from "../controllers/eventEntries";
import * as ledgers from "../controllers/eventLedgers";
import * as events from "../controllers/events";
import { showInvitationPage, showLivePage } from "../controllers/pages";
import { largeBody, validBody } from "../middlewares/body";
import { identified, signedIn } from "../middlewares/identity";
import { rateLimited } from "../middlewares/rateLimit";
import { Boards } from "../services/events/boards";

const EVENT = "/api/events/:eventId";
const ENTRY = `${EVENT}/entries/:entryId`;
const LIVE_FILES = fileURLToPath(new URL("../../public/live", import.meta.url));

export function eventRoutes(context: Context): Router {
  const boards = new Boards(context.pool);
  const callRate = rateLimited(context, "eventCalls");
  const ledgerRate = rateLimited(context, "eventLedgers");
  const anyone = [identified(context), callRate];
  const organiser = [signedIn(context), callRate];
  const codeHolder = [identified(context), rateLimited(context, "eventCodes"), rateLimited(context, "wrongEventCodes")];
  return Router()
    .get("/api/event-codes/:code", codeHolder, events.showInvitation(context))
    .put("/api/event-codes/:code/entry", codeHolder, validBody(registrationSchema), events.enter(context))
    .get("/api/events", anyone, events.listEvents(context))
    .get(EVENT, anyone, events.showEvent(context))
    .put(
      EVENT,
      organiser,
      rateLimited(context, "eventPlans"),
      largeBody(LARGE_BODIES.plan),
      events.publishEvent(context),
    )
    .delete(EVENT, organiser, events.removeEvent(context))
    .get(`${EVENT}/leaderboard`, anyone, events.showLeaderboard(context, boards))
    .get(`${EVENT}/ledger`, organiser, ledgerRate, ledgers.showLedger(context))
    .get(`${EVENT}/ledger/index`, organiser, ledgerRate, ledgers.showIndex(context))
    .get(`${EVENT}/ledger/cards`, organiser, ledgers.showPage(context))
    .put(`${EVENT}/finish`, organiser, validBody(finishSchema), events.finish(context))
    .put(`${EVENT}/spectators`, organiser, validBody(spectatorsSchema), events.admitSpectators(context))
    .post(`${EVENT}/rescore`, organiser, rateLimited(context, "eventRescores"), events.rescore(context))
    .delete(ENTRY, anyone, entries.removeEntry(context))
    .put(`${ENTRY}/readiness`, anyone, validBody(readinessSchema), entries.takeReadiness(context))
    .post(`${ENTRY}/scores`, anyone, largeBody(LARGE_BODIES.scores), entries.takeScoreBatch(context))
    .post(`${ENTRY}/rulings`, organiser, validBody(rulingSchema), entries.takeRuling(context))
    .post(`${ENTRY}/trace`, anyone, validBody(tracePieceSchema, 32_768), entries.takeTracePiece(context))
    .get(`${ENTRY}/trace`, anyone, rateLimited(context, "eventTraces"), entries.showTrace(context))
    .get("/event/:code", showInvitationPage)
    .use("/live", express.static(LIVE_FILES))
    .get("/live/:eventId", showLivePage(context, boards));
}
