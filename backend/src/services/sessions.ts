import { createHmac, createSecretKey, type KeyObject } from "node:crypto";
import type { Session, User } from "@twotrack/core/contract/user";
import jwt from "jsonwebtoken";
import { z } from "zod";
import type { Database } from "../config/database";
import type { Context } from "../context";
import { Refusal } from "../middlewares/errors";
import { findSessionUser, insertSession } from "../models/sessions";

type Keyed = Pick<Context, "tokenSecret">;

const claimsSchema = z.object({ jti: z.uuid() });

/** Given text, jsonwebtoken first tries to read it as a public key, on every call. */
function keyOf({ tokenSecret }: Keyed): KeyObject {
  return createSecretKey(tokenSecret, "utf8");
}

/** Keyed, because a plain hash of a short code or an address is soon guessed. */
export function fingerprint({ tokenSecret }: Keyed, text: string): string {
  return createHmac("sha256", tokenSecret).update(`fingerprint:${text}`).digest("base64url");
}

export async function openSession(context: Keyed, database: Database, user: User): Promise<Session> {
  return { user, token: jwt.sign({}, keyOf(context), { jwtid: await insertSession(database, user.id) }) };
}

export function sessionIdOf(context: Keyed, token: string): string {
  try {
    return claimsSchema.parse(jwt.verify(token, keyOf(context), { algorithms: ["HS256"] })).jti;
  } catch {
    throw new Refusal(401, "account.sessionEnded");
  }
}

/** The guest or user whose token this is. Throws a 401 for one that is wrong or revoked. */
export async function authenticate(context: Keyed & Pick<Context, "pool">, token: string): Promise<User> {
  const user = await findSessionUser(context.pool, sessionIdOf(context, token));
  if (!user) throw new Refusal(401, "account.sessionEnded");
  return user;
}
