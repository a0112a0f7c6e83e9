import { randomUUID } from "node:crypto";
import { type Session, sessionSchema } from "@twotrack/core/contract/user";
import type { Services } from "@twotrack/mobile/services";
import supertest from "supertest";
import { receiptFor } from "../../dev/standins/billing";
import { mailedCode, signInAs } from "../../dev/standins/logins";

export { endPremium } from "../../dev/standins/logins";

export function newEmail() {
  return `${randomUUID()}@example.org`;
}

/** `http` is supertest with the token set: `caller.http.get("/api/me")`. */
export function callerOf(url: string, session: Session) {
  return { ...sessionSchema.parse(session), http: supertest.agent(url).auth(session.token, { type: "bearer" }) };
}
export type Caller = ReturnType<typeof callerOf>;

export function newGuestKey() {
  return { deviceId: randomUUID(), secret: randomUUID(), language: "en" };
}

export async function newGuest(url: string): Promise<Caller> {
  return callerOf(url, (await supertest(url).post("/api/guests").send(newGuestKey()).expect(200)).body);
}

/** Has a code mailed, and returns the body that signs in with it. */
export async function signInBody(url: string, email = newEmail()) {
  await supertest(url).post("/api/codes").send({ email, language: "en" }).expect(204);
  return { email, language: "en", code: await mailedCode(url, email) };
}

/** With `guest`, it is that guest who signs in. */
export async function newUser(url: string, email = newEmail(), guest?: Caller): Promise<Caller> {
  const body = await signInBody(url, email);
  return callerOf(url, (await (guest?.http ?? supertest(url)).post("/api/session").send(body).expect(200)).body);
}

export async function newPremiumUser(url: string, email = newEmail()): Promise<Caller> {
  const caller = await newUser(url, email);
  const receipt = receiptFor("premium", randomUUID());
  return { ...caller, user: (await caller.http.put("/api/me/receipt").send({ receipt }).expect(200)).body };
}

/** Signs a `testPhone` in, and returns the address. */
export async function signIn(phone: Services, { email = newEmail(), premium = false } = {}) {
  await signInAs(phone, email);
  if (premium) await phone.purchases.buy("premium");
  return email;
}
