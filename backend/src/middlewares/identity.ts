import type { User } from "@twotrack/core/contract/user";
import type { Request, RequestHandler, Response } from "express";
import type { Context } from "../context";
import { authenticate } from "../services/sessions";
import { Refusal } from "./errors";

export function tokenOf(request: Request): string {
  return /^Bearer (\S+)$/i.exec(request.get("Authorization") ?? "")?.[1] ?? "";
}

/** Lets guests and signed-in users through. */
export function identified(context: Context): RequestHandler {
  return async (request, response, next) => {
    response.set("Cache-Control", "private, no-cache").locals.user = await authenticate(context, tokenOf(request));
    next();
  };
}

/** A guest gets a 403, since their token is good. */
export function signedIn(context: Context): RequestHandler {
  const identify = identified(context);
  return (request, response, next) =>
    identify(request, response, () =>
      next(userOf(response).isGuest ? new Refusal(403, "account.signInNeeded") : undefined),
    );
}

/** The caller, behind `identified` or `signedIn`. */
export function userOf(response: Response): User {
  return response.locals.user as User;
}
