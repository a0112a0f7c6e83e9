import { randomUUID } from "node:crypto";
import supertest from "supertest";
import { beforeEach, expect, test } from "vitest";
import { newEmail, newGuest, newGuestKey, newUser, signInBody } from "../support/accounts";
import { testServer } from "../support/server";
import { sqlOn } from "../support/sql";

const { url, databaseUrl, addNode } = await testServer();
const nodes = [url, (await addNode()).url];
const sql = sqlOn(databaseUrl);

beforeEach(async () => void (await sql("DELETE FROM rate_counts")));

function post(path: string, body: object | string, turn = 0) {
  return supertest(nodes[turn % 2])
    .post(`/api/${path}`)
    .type("json")
    .send(body);
}

/** Sends them all at once, to both nodes, and counts the replies by error code or status. */
async function tally(count: number, path: string, bodyOf: () => object) {
  const replies = await Promise.all(Array.from({ length: count }, (_, turn) => post(path, bodyOf(), turn)));
  const counts = {};
  for (const { body, status } of replies) counts[body.code ?? status] = (counts[body.code ?? status] ?? 0) + 1;
  return counts;
}

test("a code is stored hashed, and is good once", async () => {
  const body = await signInBody(url);
  expect(JSON.stringify(await sql("SELECT * FROM sign_in_codes"))).not.toMatch(new RegExp(`${body.code}|@`));
  expect(await tally(4, "session", () => body)).toEqual({ 200: 1, "account.codeExpired": 3 });
});

test.each([
  [9.5, 200],
  [10, 400],
])("after %d minutes a code gives %d", async (minutes, status) => {
  const body = await signInBody(url);
  await sql("UPDATE sign_in_codes SET expires_at = expires_at - make_interval(secs => $1)", minutes * 60);
  expect((await post("session", body)).status).toBe(status);
});

test.each([
  [4, 200],
  [5, 400],
  [20, 400],
])("after %d wrong tries at once the right code gives %d", async (tries, status) => {
  const body = await signInBody(url);
  const wrong = { ...body, code: body.code === "000000" ? "000001" : "000000" };
  expect((await tally(tries, "session", () => wrong))["account.wrongCode"]).toBe(Math.min(tries, 5));
  expect((await post("session", body)).status).toBe(status);
});

test("an address matches whatever its case and spaces, and no reply tells that it is known", async () => {
  const email = newEmail();
  const { user } = await newUser(url, email);
  const again = await post("session", { ...(await signInBody(url, email)), email: `  ${email.toUpperCase()} ` });
  expect(again.body.user.id).toBe(user.id);
  async function repliesFor(email: string) {
    const body = { email, language: "en", code: "000000" };
    return [await post("session", body), await post("codes", body)].map(({ status, text }) => [status, text]);
  }
  expect(await repliesFor(email)).toEqual(await repliesFor(newEmail()));
});

test("one address gets five mails, however many nodes are asked", async () => {
  const email = newEmail();
  expect(await tally(8, "codes", () => ({ email, language: "en" }))).toEqual({ 204: 5, "account.tooManyRequests": 3 });
});

test("150 people behind one IP address can sign in, and a client that goes on is stopped", async () => {
  const campers = [];
  while (campers.length < 150)
    campers.push(
      ...(await Promise.all(Array.from({ length: 15 }, async () => newUser(url, newEmail(), await newGuest(url))))),
    );
  expect(new Set(campers.map(({ user }) => user.id)).size).toBe(150);
  await sql("UPDATE rate_counts SET hits = hits + 448 WHERE key LIKE 'codes:%'");
  expect(await tally(4, "codes", () => ({ email: newEmail(), language: "en" }))).toEqual({
    204: 2,
    "account.tooManyRequests": 2,
  });
});

test("a device id is worth nothing without its secret, and no reply holds either", async () => {
  const key = newGuestKey();
  const { body, text } = await post("guests", key);
  expect(text).not.toMatch(new RegExp(`${key.deviceId}|${key.secret}`));
  expect((await post("guests", key)).body.user).toEqual(body.user);
  await post("guests", { ...key, secret: randomUUID() }).expect(401);
});

test("a guest who signs up keeps their id, and the guest's token ends", async () => {
  const guest = await newGuest(url);
  expect((await newUser(url, newEmail(), guest)).user).toMatchObject({ id: guest.user.id, isGuest: false });
  await guest.http.get("/api/me").expect(401);
});

test("a guest who signs in to an account brings their rows, except where it has its own", async () => {
  await sql(
    `CREATE TABLE "Seats" (club text, holder uuid REFERENCES users ON DELETE CASCADE, note text, UNIQUE (club, holder))`,
  );
  const email = newEmail();
  const [{ user }, guest] = [await newUser(url, email), await newGuest(url)];
  await sql(
    `INSERT INTO "Seats" VALUES ('a', $1, 'account'), ('a', $2, 'guest'), ('b', $2, 'guest')`,
    user.id,
    guest.user.id,
  );
  await newUser(url, email, guest);
  expect(await sql(`SELECT * FROM "Seats" ORDER BY club`)).toEqual([
    { club: "a", holder: user.id, note: "account" },
    { club: "b", holder: user.id, note: "guest" },
  ]);
});

test("an account that signs in to another is left as it was", async () => {
  const first = await newUser(url);
  expect((await newUser(url, newEmail(), first)).user.id).not.toBe(first.user.id);
  await first.http.get("/api/me").expect(200);
});

test("signing out revokes that token on every node, and no other", async () => {
  const email = newEmail();
  const [leaving, staying] = [await newUser(url, email), await newUser(url, email)];
  await leaving.http.delete("/api/session").expect(204);
  const { body } = await supertest(nodes[1]).get("/api/me").auth(leaving.token, { type: "bearer" }).expect(401);
  expect(body).toEqual({ code: "account.sessionEnded", params: {} });
  await staying.http.get("/api/me").expect(200);
});

test("no table can keep an account from being deleted", async () => {
  const blockers = await sql(
    "SELECT conname FROM pg_constraint WHERE confrelid = 'users'::regclass AND confdeltype NOT IN ('c', 'n')",
  );
  expect(blockers).toEqual([]);
});

test.each([
  ["broken JSON", '{"email":', 400, "common.badRequest"],
  ["no body", "", 400, "common.badRequest"],
  ["deep nesting", "[".repeat(2000) + "]".repeat(2000), 400, "common.badRequest"],
  ["two addresses", { email: "a@example.org\r\nBcc: b@example.org", language: "en" }, 400, "common.badRequest"],
  ["a body over the limit", { email: "a".repeat(5000) }, 413, "account.tooLarge"],
])("%s is refused with a code and nothing more", async (_name, sent, status, code) => {
  const { body } = await post("codes", sent).expect(status);
  expect(body).toEqual({ code, params: expect.any(Object) });
});

test("a name stays text, and one that PostgreSQL can't hold is refused", async () => {
  const { http } = await newUser(url);
  const displayName = "'); <b>Süd</b> 🚙";
  await http.put("/api/me").send({ displayName }).expect(200);
  await http.put("/api/me").send({ displayName: "a\0b" }).expect(400);
  expect((await http.get("/api/me")).body.displayName).toBe(displayName);
});
