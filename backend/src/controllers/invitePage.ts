import { typedCode } from "@twotrack/core/convoy/invite";
import type { RequestHandler } from "express";
import type { Context } from "../context";
import { languageOf } from "../middlewares/params";
import { invitedConvoy } from "../services/convoy/membership";
import { convoyPage, expiredInvitePage } from "../services/pages";

/** What an invite link shows in a browser. */
export function invitePage({ pool }: Context): RequestHandler {
  return async (request, response) => {
    const language = languageOf(request);
    const code = typedCode(String(request.params.code)) ?? "";
    const convoy = await invitedConvoy(pool, code);
    response.set({ "Cache-Control": "no-store", "X-Robots-Tag": "noindex" });
    if (convoy) response.send(convoyPage(convoy.name, code, language));
    else response.status(404).send(expiredInvitePage(language));
  };
}
