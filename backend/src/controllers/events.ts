import { eventCodeSchema, eventInvitationSchema, type Registration } from "@twotrack/core/contract/event";
import type { Request, RequestHandler, Response } from "express";
import { z } from "zod";
import type { Context } from "../context";
import type { BodyHandler } from "../middlewares/body";
import { Refusal } from "../middlewares/errors";
import { userOf } from "../middlewares/identity";
import { sendPacked } from "../middlewares/packedJson";
import { languageOf } from "../middlewares/params";
import { deleteEvent, eventsOfUser, hasSpectators, setSpectators } from "../models/events";
import { type EntryRequest, organisedEvent, visibleEvent } from "../services/events/access";
import type { Boards } from "../services/events/boards";
import { closedPage, invitationPage, livePage } from "../services/pages";
import { publish } from "../services/events/publishing";
import { eventWithCode, register } from "../services/events/registration";
import { packedEvent } from "../services/events/replies";
import { finishEvent } from "../services/events/scoring";
import { rescoreEvent } from "../services/events/traces";
import { offLoop } from "../work/offLoop";

const pathSchema = z.object({ eventId: z.uuid(), entryId: z.uuid().default("") });

/** Who asks, and about what. */
export function asked({ params }: Pick<Request, "params">, response: Response): EntryRequest {
  const ids = pathSchema.safeParse(params).data;
  if (!ids) throw new Refusal(404, "events.gone");
  return { ...ids, userId: userOf(response).id };
}

function codeOf({ params }: Pick<Request, "params">): string {
  return eventCodeSchema.safeParse(params.code).data ?? "";
}

export function listEvents({ pool }: Context): RequestHandler {
  return async (_request, response) => response.json(await eventsOfUser(pool, userOf(response).id));
}

export function showEvent({ pool }: Context): RequestHandler {
  return async (request, response) =>
    sendPacked(response, await packedEvent(pool, await visibleEvent(pool, asked(request, response))));
}

export function publishEvent({ pool }: Context): BodyHandler<Buffer> {
  return async (request, response) => {
    const plan = await offLoop(request.body.length, "readPlan", request.body);
    await sendPacked(response, await packedEvent(pool, await publish(pool, asked(request, response), plan)));
  };
}

export function removeEvent({ pool }: Context): RequestHandler {
  return async (request, response) => {
    await deleteEvent(pool, (await organisedEvent(pool, asked(request, response))).id);
    response.sendStatus(204);
  };
}

export function finish({ pool }: Context): BodyHandler<{ at: number }> {
  return async (request, response) => {
    await finishEvent(pool, asked(request, response), request.body.at);
    response.sendStatus(204);
  };
}

export function admitSpectators({ pool }: Context): BodyHandler<{ spectators: boolean }> {
  return async (request, response) => {
    const event = await organisedEvent(pool, asked(request, response));
    await setSpectators(pool, event.id, request.body.spectators);
    await sendPacked(response, await packedEvent(pool, { ...event, ...request.body }));
  };
}

export function rescore({ pool }: Context): RequestHandler {
  return async (request, response) => response.json(await rescoreEvent(pool, asked(request, response)));
}

export function showLeaderboard({ pool }: Context, boards: Boards): RequestHandler {
  return async (request, response) => {
    const { id } = await visibleEvent(pool, asked(request, response));
    response.json((await boards.current(id)).leaderboard);
  };
}

export function showInvitation({ pool }: Context): RequestHandler {
  return async (request, response) =>
    response.json(eventInvitationSchema.parse(await eventWithCode(pool, codeOf(request))));
}

export function enter({ pool }: Context): BodyHandler<Registration> {
  return async (request, response) =>
    response.json(await register(pool, userOf(response).id, codeOf(request), request.body));
}

export const showInvitationPage: RequestHandler = (request, response, next) =>
  codeOf(request)
    ? response.vary("Accept-Language").send(invitationPage(codeOf(request), languageOf(request)))
    : next();

export function showLivePage({ pool }: Context, boards: Boards): RequestHandler {
  return async (request, response) => {
    const language = languageOf(request);
    const id = pathSchema.safeParse(request.params).data?.eventId;
    response.vary("Accept-Language").set("Cache-Control", "no-cache");
    if (id && (await hasSpectators(pool, id))) response.send(livePage(await boards.current(id), language));
    else response.status(404).send(closedPage(language));
  };
}
