import {
  codeRequestSchema,
  guestRequestSchema,
  profileSchema,
  receiptSchema,
  signInSchema,
} from "@twotrack/core/contract/user";
import { Router } from "express";
import type { Context } from "../context";
import { changeProfile, removeAccount, showAccount, takeReceipt } from "../controllers/account";
import { endSession, mailCode, startAsGuest, startSession } from "../controllers/sessions";
import { validBody } from "../middlewares/body";
import { identified, signedIn } from "../middlewares/identity";
import { rateLimited } from "../middlewares/rateLimit";

export function accountRoutes(context: Context): Router {
  const mailRate = [rateLimited(context, "mails"), rateLimited(context, "dailyMails")];
  const receiptRate = rateLimited(context, "receipts");
  return Router()
    .post("/api/guests", rateLimited(context, "guests"), validBody(guestRequestSchema), startAsGuest(context))
    .post("/api/codes", rateLimited(context, "codes"), validBody(codeRequestSchema), ...mailRate, mailCode(context))
    .post("/api/session", rateLimited(context, "signIns"), validBody(signInSchema), startSession(context))
    .delete("/api/session", identified(context), endSession(context))
    .get("/api/me", identified(context), showAccount)
    .put("/api/me", identified(context), validBody(profileSchema), changeProfile(context))
    .delete("/api/me", signedIn(context), removeAccount(context))
    .put("/api/me/receipt", signedIn(context), receiptRate, validBody(receiptSchema, 65_536), takeReceipt(context));
}
