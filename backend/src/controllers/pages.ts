import { typedCode } from "@twotrack/core/convoy/invite";
import type { RequestHandler } from "express";
import type { Context } from "../context";
import { languageOf } from "../middlewares/params";
import { hasSpectators } from "../models/events";
import { invitedConvoy } from "../services/convoy/membership";
import type { Boards } from "../services/events/boards";
import { closedPage, convoyPage, expiredInvitePage, invitationPage, livePage } from "../services/pages";
import { codeOf, eventPathSchema } from "./eventParams";

/** What the links that drivers share show in a browser. */

export function showConvoyPage({ pool }: Context): RequestHandler {
  return async (request, response) => {
    const language = languageOf(request);
    const code = typedCode(String(request.params.code)) ?? "";
    const convoy = await invitedConvoy(pool, code);
    response.set({ "Cache-Control": "no-store", "X-Robots-Tag": "noindex" });
    if (convoy) response.send(convoyPage(convoy.name, code, language));
    else response.status(404).send(expiredInvitePage(language));
  };
}

export const showInvitationPage: RequestHandler = (request, response, next) =>
  codeOf(request)
    ? response.vary("Accept-Language").send(invitationPage(codeOf(request), languageOf(request)))
    : next();

export function showLivePage({ pool }: Context, boards: Boards): RequestHandler {
  return async (request, response) => {
    const language = languageOf(request);
    const id = eventPathSchema.safeParse(request.params).data?.eventId;
    response.vary("Accept-Language").set("Cache-Control", "no-cache");
    if (id && (await hasSpectators(pool, id))) response.send(livePage(await boards.current(id), language));
    else response.status(404).send(closedPage(language));
  };
}
