import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { readdirSync } from "node:fs";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import supertest from "supertest";
import { afterAll, expect, inject, test, vi } from "vitest";
import { dropDatabase, ensureDatabase } from "../../dev/server/database";
import { callerOf, newEmail, newGuest, newGuestKey } from "../support/accounts";
import { someRoute, upload } from "../support/cloudRoutes";
import { databaseProxy } from "../support/databaseProxy";

const mails = new Map<string, string>();
let onMail = async () => undefined;
const smtp = new SMTPServer({
  disabledCommands: ["STARTTLS"],
  disableReverseLookup: true,
  onAuth: ({ username, password }, _session, done) =>
    done(password === "postage" ? null : new Error("Wrong password"), { user: username }),
  onRcptTo: ({ address }, _session, done) => done(address.startsWith("unknown") ? new Error(`No ${address}`) : null),
  async onData(stream, { envelope }, done) {
    mails.set(envelope.rcptTo[0].address, await text(stream));
    await onMail();
    done();
  },
});
await once(smtp.listen(0, "127.0.0.1"), "listening");
const database = `twotrack_test_${randomUUID().slice(0, 8)}`;
const proxy = await databaseProxy(await ensureDatabase(database));

/** The production entry, in a process of its own. */
function launch(settings: NodeJS.ProcessEnv = {}) {
  const child = spawn(process.execPath, ["--import", "tsx", "../../backend/server.ts"], {
    cwd: import.meta.dirname,
    env: {
      ...process.env,
      PORT: "0",
      DATABASE_URL: proxy.url,
      MAPS_DIR: inject("island").folder,
      TOKEN_SECRET: database.repeat(2),
      SMTP_URL: `smtp://twotrack:postage@127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: "Twotrack <codes@example.org>",
      ...settings,
    },
  });
  const node = { child, log: "", exitCode: once(child, "close").then(([code]) => code) };
  for (const output of [child.stdout, child.stderr]) output.on("data", (chunk) => (node.log += chunk));
  return node;
}

function addressOf(node: { log: string }) {
  return vi.waitFor(
    () => {
      const port = /Listening on port (\d+)/.exec(node.log)?.[1];
      if (!port) throw new Error(`The server did not start: ${node.log}`);
      return `http://127.0.0.1:${port}`;
    },
    { timeout: 90_000 },
  );
}

const nodes = [launch(), launch()];
afterAll(async () => {
  for (const { child } of nodes) child.kill("SIGKILL");
  smtp.close();
  await proxy.down();
  await dropDatabase(database);
});
const [url, otherUrl] = await Promise.all(nodes.map(addressOf));

function askForCode(email: string, at = url) {
  return supertest(at).post("/api/codes").send({ email, language: "de" });
}

async function signInByMail(email = newEmail()) {
  await askForCode(email).expect(204);
  const code = /^Subject: (\d{6})/m.exec(mails.get(email))[1];
  const { body } = await supertest(otherUrl).post("/api/session").send({ email, code, language: "de" }).expect(200);
  return { ...callerOf(url, body), email, code };
}

test("two nodes that start at once on an empty database are both healthy", async () => {
  for (const at of [url, otherUrl]) expect((await supertest(at).get("/health")).body).toEqual({ database: true });
});

test("it refuses to start without its secrets", async () => {
  const node = launch({ TOKEN_SECRET: "short", SMTP_URL: undefined });
  expect(await node.exitCode).toBe(1);
  expect(node.log).toMatch(/TOKEN_SECRET: must be at least 32.*\nSMTP_URL: must be/);
});

test("a code travels over SMTP, in the driver's language", async () => {
  const { email, user } = await signInByMail();
  expect(mails.get(email)).toMatch(/From: Twotrack <codes@example.org>.*Gib diesen Code/s);
  expect(user).toMatchObject({ isGuest: false, language: "de" });
});

test("with no verifier, purchases are not available", async () => {
  const { http } = await signInByMail();
  expect((await http.put("/api/me/receipt").send({ receipt: "any" })).body.code).toBe("premium.unavailable");
});

test("logs hold no code, token, address or position", async () => {
  const caller = await signInByMail();
  await upload(caller, someRoute()).expect(402);
  await caller.http.put("/api/me").type("json").send('{"lat": 42.51234,').expect(400);
  expect((await askForCode("unknown@example.org")).body.code).toBe("account.mailFailed");
  await expect.poll(() => nodes[0].log).toContain("could not be mailed");
  for (const secret of [caller.code, caller.token, "@example.org", "42.51234"])
    expect(nodes[0].log + nodes[1].log).not.toContain(secret);
});

test("a database restart gives 503s and then recovery, and maps are served meanwhile", async () => {
  const { http } = await newGuest(url);
  const underWay = Array.from({ length: 30 }, () => http.get("/api/me").then(({ status }) => status));
  await Promise.race(underWay);
  await proxy.down();
  expect([200, 503]).toEqual(expect.arrayContaining(await Promise.all(underWay)));
  await http.get("/api/me").expect(503, { code: "common.serverTrouble", params: {} });
  await http.post("/api/guests").send(newGuestKey()).expect(503);
  await http.get("/health").expect(503);
  const mapFile = readdirSync(inject("island").folder, { recursive: true }).findLast((path) =>
    path.startsWith("files/"),
  );
  await http.get(`/maps/${mapFile}`).expect(200);
  await proxy.up();
  for (const at of [url, otherUrl]) await supertest(at).get("/health").expect(200);
  await http.get("/api/me").expect(200);
});

test("on SIGTERM it finishes the request under way, then exits", async () => {
  const { child, exitCode } = nodes[1];
  onMail = async () => {
    child.kill("SIGTERM");
    await expect.poll(() => fetch(`${otherUrl}/health`).catch(() => "closed")).toBe("closed");
  };
  await askForCode(newEmail(), otherUrl).expect(204);
  expect(await exitCode).toBe(0);
});
