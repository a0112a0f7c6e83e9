import { eventInvitationSchema, type Registration } from "@twotrack/core/contract/event";
import type { RequestHandler } from "express";
import type { Context } from "../context";
import type { BodyHandler } from "../middlewares/body";
import { userOf } from "../middlewares/identity";
import { sendPacked } from "../middlewares/packedJson";
import { deleteEvent, eventsOfUser, setSpectators } from "../models/events";
import { organisedEvent, visibleEvent } from "../services/events/access";
import type { Boards } from "../services/events/boards";
import { publish } from "../services/events/publishing";
import { eventWithCode, register } from "../services/events/registration";
import { packedEvent } from "../services/events/replies";
import { finishEvent } from "../services/events/scoring";
import { rescoreEvent } from "../services/events/traces";
import { offLoop } from "../work/offLoop";
import { asked, codeOf } from "./eventParams";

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
