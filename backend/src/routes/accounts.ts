import {
  type CodeRequest,
  codeRequestSchema,
  guestRequestSchema,
  profileSchema,
  receiptSchema,
  signInSchema,
} from "@twotrack/core/contract/user";
import { type Request, type RequestHandler, Router } from "express";
import type { Context } from "../context";
import { changeProfile, removeAccount, showAccount, takeReceipt } from "../controllers/account";
import { endSession, mailCode, startAsGuest, startSession } from "../controllers/sessions";
import { validBody } from "../middlewares/body";
import { identified, signedIn } from "../middlewares/identity";
import { perUser, rateLimited } from "../middlewares/rateLimit";

/** So many people may share one IP address. */
const CAMPSITE = 150;
const QUARTER_HOUR_S = 900;

function perAddress({ body }: Request): string {
  return (body as CodeRequest).email;
}

export function accountRoutes(context: Context): Router {
  const eachCamper = (name: string, times: number): RequestHandler =>
    rateLimited(context, { name, limit: times * CAMPSITE, windowS: QUARTER_HOUR_S });
  const mailRate = [
    rateLimited(context, { name: "mails", limit: 5, windowS: QUARTER_HOUR_S, per: perAddress }),
    rateLimited(context, { name: "dailyMails", limit: 20, windowS: 86_400, per: perAddress }),
  ];
  const receiptRate = rateLimited(context, { name: "receipts", limit: 60, windowS: QUARTER_HOUR_S, per: perUser });
  return Router()
    .post("/api/guests", eachCamper("guests", 10), validBody(guestRequestSchema), startAsGuest(context))
    .post("/api/codes", eachCamper("codes", 4), validBody(codeRequestSchema), ...mailRate, mailCode(context))
    .post("/api/session", eachCamper("signIns", 10), validBody(signInSchema), startSession(context))
    .delete("/api/session", identified(context), endSession(context))
    .get("/api/me", identified(context), showAccount(context))
    .put("/api/me", identified(context), validBody(profileSchema), changeProfile(context))
    .delete("/api/me", signedIn(context), removeAccount(context))
    .put("/api/me/receipt", signedIn(context), receiptRate, validBody(receiptSchema, 65_536), takeReceipt(context));
}
