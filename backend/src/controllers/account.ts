import type { Profile } from "@twotrack/core/contract/user";
import type { RequestHandler } from "express";
import { transaction } from "../config/database";
import type { Context } from "../context";
import type { BodyHandler } from "../middlewares/body";
import { userOf } from "../middlewares/identity";
import { deleteAccount, updateProfile } from "../models/users";
import { redeemReceipt } from "../services/premium";
import { fingerprint } from "../services/sessions";

export const showAccount: RequestHandler = (_request, response) => void response.json(userOf(response));

export function changeProfile({ pool }: Context): BodyHandler<Profile> {
  return async ({ body }, response) => void response.json(await updateProfile(pool, userOf(response).id, body));
}

export function removeAccount(context: Context): RequestHandler {
  return async (_request, response) => {
    const { id } = userOf(response);
    await transaction(context.pool, (client) => deleteAccount(client, id, (email) => fingerprint(context, email)));
    response.sendStatus(204);
  };
}

export function takeReceipt(context: Context): BodyHandler<{ receipt: string }> {
  return async ({ body }, response) =>
    void response.json(await redeemReceipt(context, userOf(response).id, body.receipt));
}
