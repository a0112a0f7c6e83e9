import { hasCode } from "@twotrack/core/contract/error";
import type { CodeRequest, GuestRequest, SignIn } from "@twotrack/core/contract/user";
import type { RequestHandler } from "express";
import type { Context } from "../context";
import type { BodyHandler } from "../middlewares/body";
import { tokenOf } from "../middlewares/identity";
import { deleteSession } from "../models/sessions";
import { authenticate, sessionIdOf } from "../services/sessions";
import { admitGuest, sendCode, signIn } from "../services/signIn";

export function startAsGuest(context: Context): BodyHandler<GuestRequest> {
  return async ({ body }, response) => void response.json(await admitGuest(context, body));
}

export function mailCode(context: Context): BodyHandler<CodeRequest> {
  return async ({ body }, response) => {
    await sendCode(context, body);
    response.sendStatus(204);
  };
}

export function startSession(context: Context): BodyHandler<SignIn> {
  return async (request, response) => {
    // A guest's token is welcome here, but none is needed.
    const caller = await authenticate(context, tokenOf(request)).catch((error: unknown) => {
      if (!hasCode(error, "account.sessionEnded")) throw error;
      return undefined;
    });
    response.json(await signIn(context, request.body, caller?.id));
  };
}

export function endSession(context: Context): RequestHandler {
  return async (request, response) => {
    await deleteSession(context.pool, sessionIdOf(context, tokenOf(request)));
    response.sendStatus(204);
  };
}
