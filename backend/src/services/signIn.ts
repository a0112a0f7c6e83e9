import { createHash } from "node:crypto";
import type { Language } from "@twotrack/core/contract/settings";
import {
  CODE_LENGTH,
  CODE_MINUTES,
  type CodeRequest,
  type GuestRequest,
  type Session,
  type SignIn,
} from "@twotrack/core/contract/user";
import { transaction } from "../config/database";
import type { Context } from "../context";
import { Refusal } from "../middlewares/errors";
import { lockGuest, mergeGuest } from "../models/guests";
import { deleteSessionsOf } from "../models/sessions";
import { type HashedCode, spendCode, storeCode, tryCode } from "../models/signInCodes";
import { createAccount, ensureGuest, findAccount } from "../models/users";
import type { Mail } from "./mailer";
import { randomCode } from "./randomCode";
import { fingerprint, openSession } from "./sessions";

const CODE_MAILS: Record<Language, (code: string) => Omit<Mail, "to">> = {
  en: (code) => ({
    subject: `${code} is your Twotrack code`,
    text: `Type this code into Twotrack to sign in:\n\n${code}\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this mail.`,
  }),
  de: (code) => ({
    subject: `${code} ist dein Twotrack-Code`,
    text: `Gib diesen Code in Twotrack ein, um dich anzumelden:\n\n${code}\n\nEr gilt einmal und ${CODE_MINUTES} Minuten lang. Wenn du ihn nicht angefordert hast, ignoriere diese E-Mail.`,
  }),
};

function hashed(context: Context, email: string, code: string): HashedCode {
  return { emailHash: fingerprint(context, email), codeHash: fingerprint(context, `${email} ${code}`) };
}

export async function admitGuest(context: Context, { deviceId, secret, language }: GuestRequest): Promise<Session> {
  // Not keyed, so that guests stay who they are when the token secret is changed.
  const secretHash = createHash("sha256").update(secret).digest("base64url");
  const guest = await ensureGuest(context.pool, { deviceId, secretHash, language });
  if (!guest) throw new Refusal(401, "account.sessionEnded");
  return openSession(context, context.pool, guest);
}

/** Never looks at the accounts, so that neither the reply nor its timing tells whether the address has one. */
export async function sendCode(context: Context, { email, language }: CodeRequest): Promise<void> {
  const code = randomCode("0123456789", CODE_LENGTH);
  await storeCode(context.pool, hashed(context, email, code));
  await context.mailer.send({ to: email, ...CODE_MAILS[language](code) }).catch((error: NodeJS.ErrnoException) => {
    // A mail server's own words may quote the address or the subject.
    context.logger.error(`A sign-in code could not be mailed: ${error.code ?? error.name}`);
    throw new Refusal(503, "account.mailFailed");
  });
}

/** When the caller is a guest, the account gets all that they made. */
export async function signIn(context: Context, { email, code, language }: SignIn, callerId?: string): Promise<Session> {
  const hashes = hashed(context, email, code);
  const matches = await tryCode(context.pool, hashes);
  if (!matches) throw new Refusal(400, matches === false ? "account.wrongCode" : "account.codeExpired");
  return transaction(context.pool, async (client) => {
    if (!(await spendCode(client, hashes))) throw new Refusal(400, "account.codeExpired");
    const guestId = callerId && (await lockGuest(client, callerId)) ? callerId : undefined;
    if (guestId) await deleteSessionsOf(client, guestId);
    const known = await findAccount(client, email);
    if (known && guestId) await mergeGuest(client, guestId, known.id);
    const user = known ?? (await createAccount(client, { email, emailHash: hashes.emailHash, language, guestId }));
    return openSession(context, client, user);
  });
}
