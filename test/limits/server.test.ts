import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { gzipSync } from "node:zlib";
import { LARGE_BODIES } from "@twotrack/backend/config/bodies";
import { RATES } from "@twotrack/backend/config/rates";
import { EVENT_LIMITS, eventSchema } from "@twotrack/core/contract/event";
import { SCORE_LIMITS } from "@twotrack/core/contract/score";
import { MAX_ACTIVE_ALERTS_EACH, VOICE_MESSAGES_PER_MINUTE } from "@twotrack/core/convoy/limits";
import { packTrace } from "@twotrack/core/scoring/trace";
import pg from "pg";
import { io } from "socket.io-client";
import { describe, expect, onTestFinished, test } from "vitest";
import { newEmail, newGuest, newGuestKey, newPremiumUser } from "../support/accounts";
import { someRoute } from "../support/cloudRoutes";
import { A_ROUTE, found } from "../support/convoys";
import { checkpointAt, entered, passed, planWith, published, registrationFor, spot, stageOf } from "../support/events";
import { testServer } from "../support/server";
import { sqlOn } from "../support/sql";
import { islandTrip, orderVideo } from "../support/videos";
import { expectWorded } from "../support/worded";

const { url, databaseUrl, addNode } = await testServer();
const sql = sqlOn(databaseUrl);
const owner = await newPremiumUser(url);
const { http } = owner;
const seat = await found(owner);
const event = await published(owner);
const entry = await entered(owner, event);
const convoyRoute = `/api/convoys/${seat.convoy.id}/route`;
const line = (length: number) => Array.from({ length }, (_, index) => ({ lat: 47, lon: 12 + index / 1e5 }));

function expectRefusal({ status, body }, wantedStatus: number, code: string) {
  expect([status, body.code]).toEqual([wantedStatus, code]);
  expectWorded(body);
}

async function ask(name: string, payload: object) {
  const socket = io(url, { auth: { token: owner.token }, transports: ["websocket"], forceNew: true });
  const { refusal } = await socket.emitWithAck(name, { key: seat.key, id: randomUUID(), waitedS: 0, ...payload });
  socket.close();
  return { status: refusal?.status ?? 200, body: refusal };
}

describe.each([
  [
    "cloudRoute",
    () => http.put(`/api/routes/${randomUUID()}`),
    (n) => ({ route: { ...someRoute(), geometry: line(n) }, replaces: [] }),
  ],
  ["convoyRoute", () => http.put(convoyRoute), (n) => ({ ...A_ROUTE, geometry: line(n) })],
  ["plan", () => http.put(event.path), (n) => planWith({ stages: [{ line: line(n) }] })],
  [
    "scores",
    () => http.post(`${entry.path}/scores`),
    (n) => ({ scores: line(n).map((_, at) => passed(event.checkpoints[0], at)) }),
  ],
  ["trip", () => http.put(`/api/videos/${randomUUID()}`), (n) => islandTrip({ segments: [line(n)] })],
])("a %s", (kind, request, bodyWith) => {
  const { bytes, items, tooLarge } = LARGE_BODIES[kind];

  test("is refused in its own words when a list or the whole is too long, also compressed", async () => {
    expectRefusal(await request().send(bodyWith(items + 1)), 413, tooLarge.code);
    const blanks = " ".repeat(bytes + 1);
    expectRefusal(await request().type("json").send(blanks), 413, tooLarge.code);
    const packed = request()
      .type("json")
      .set("Content-Encoding", "gzip")
      .serialize((body) => body);
    expectRefusal(await packed.send(gzipSync(blanks)), 413, tooLarge.code);
  });

  test("is a bad request when it is missing, cut short, nested without end or wrong throughout", async () => {
    const sound = JSON.stringify(bodyWith(2000));
    for (const text of ["", sound.slice(0, -1), "[".repeat(1e5) + "]".repeat(1e5), sound.replace(/"l?at"/g, '"x"')])
      expectRefusal(await request().type("json").send(text), 400, "common.badRequest");
  });
});

test("a convoy's longest route comes back whole, with or without compression, until another replaces it", async () => {
  for (const route of [{ ...A_ROUTE, geometry: line(LARGE_BODIES.convoyRoute.items) }, A_ROUTE]) {
    await http.put(convoyRoute).send(route).expect(204);
    for (const encoding of ["gzip", "identity"]) {
      const { geometry } = (await http.get(convoyRoute).set("Accept-Encoding", encoding)).body;
      expect(JSON.stringify(geometry) === JSON.stringify(route.geometry)).toBe(true);
    }
  }
});

test("a course with the longest stage comes back whole, and a long trace along it is rescored", async () => {
  const checkpoints = [checkpointAt(0), checkpointAt(EVENT_LIMITS.stagePoints)];
  const places = Array.from({ length: EVENT_LIMITS.stagePoints }, (_, eastM) => spot(eastM));
  const plan = planWith({ checkpoints, stages: [stageOf(...checkpoints, 10_000, { line: places })] });
  const long = await published(owner, plan);
  expect(eventSchema.parse((await http.get(long.path)).body)).toMatchObject(plan);
  const { path } = await entered(owner, long);
  const trace = places.map((place, index) => ({ ...place, t: plan.startsAt + 100 * index, afterBreak: false }));
  for (let from = 0; from < trace.length; from += SCORE_LIMITS.piecePoints - 1) {
    const points = Buffer.from(packTrace(trace.slice(from, from + SCORE_LIMITS.piecePoints))).toString("base64");
    await http.post(`${path}/trace`).send({ points }).expect(204);
  }
  expect((await http.get(`${path}/trace`)).body.disagreements).toHaveLength(3);
  await http.post(`${long.path}/rescore`).expect({ replayed: 1, changed: 1 });
  expect((await http.get(`${long.path}/leaderboard`)).body.standings).toMatchObject([{ points: 20 }]);
});

test("a full trace, a full list of rulings and a full field each say so", async () => {
  await sql(
    "INSERT INTO event_traces VALUES ($1, 0, $2, $3)",
    entry.id,
    SCORE_LIMITS.tracePoints,
    packTrace([{ ...spot(0), t: 0 }]),
  );
  const points = Buffer.from(packTrace([{ ...spot(0), t: 1 }])).toString("base64");
  expectRefusal(await http.post(`${entry.path}/trace`).send({ points }), 413, "events.traceTooLong");

  await sql(
    "INSERT INTO event_rulings SELECT $1, gen_random_uuid(), 'manual', 1, NULL, 'Bonus', 0 FROM generate_series(1, $2)",
    entry.id,
    SCORE_LIMITS.rulingsPerEntry,
  );
  const ruling = { id: randomUUID(), kind: "manual", points: 1, reason: "Bonus", at: 0 };
  expectRefusal(await http.post(`${entry.path}/rulings`).send(ruling), 413, "events.tooManyScores");

  await sql(
    `INSERT INTO event_entries (event_id, competitor_id, number, driver_name, vehicle_label, category_id, tally)
     SELECT event_id, competitor_id, n, driver_name, vehicle_label, category_id, tally
     FROM event_entries, generate_series(2, $2) n WHERE id = $1`,
    entry.id,
    EVENT_LIMITS.entries,
  );
  const late = await newGuest(url);
  expectRefusal(
    await late.http.put(`/api/event-codes/${event.code}/entry`).send(registrationFor(event)),
    409,
    "events.full",
  );
});

test("a full queue of videos says so", async () => {
  const [other, guest] = [await newGuest(url), await newGuest(url)];
  await sql(
    "INSERT INTO videos (id, owner_id, secret) SELECT gen_random_uuid(), $1, n FROM generate_series(1, 200) n",
    other.user.id,
  );
  expectRefusal(await orderVideo(guest), 409, "video.busy");
});

test("an SOS gets through while requests hold every connection, until its sender has too many", async () => {
  const holder = new pg.Client({ connectionString: databaseUrl });
  onTestFinished(() => holder.end());
  await holder.connect();
  await holder.query("BEGIN; LOCK cloud_routes");
  const stuck = Promise.all(Array.from({ length: 12 }, () => http.get("/api/routes")));
  const waiting = "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
  await expect.poll(() => sql(waiting)).toHaveLength(10);
  const call = () => ask("sos", { ...spot(0), positionAgeS: 0 });
  for (let count = 0; count < MAX_ACTIVE_ALERTS_EACH; count++) expect((await call()).status).toBe(200);
  expectRefusal(await call(), 409, "convoy.sosActive");
  await holder.query("ROLLBACK");
  await stuck;
});

test("too much talk says so", async () => {
  await sql(
    "INSERT INTO voice_messages SELECT $1, gen_random_uuid(), $2, 1, '', 0, $3, 0 FROM generate_series(1, $4)",
    seat.convoy.id,
    seat.memberId,
    Date.now(),
    VOICE_MESSAGES_PER_MINUTE,
  );
  expectRefusal(await ask("voice", { durationS: 1, index: 0, count: 1, audio: "AAAA" }), 429, "convoy.tooMuchTalk");
});

const email = newEmail();
const askForCode = () => http.post("/api/codes").send({ email, language: "en" });
const COUNTED: Record<keyof typeof RATES, () => Promise<object>> = {
  guests: () => http.post("/api/guests").send(newGuestKey()),
  codes: askForCode,
  mails: askForCode,
  dailyMails: askForCode,
  signIns: () => http.post("/api/session"),
  receipts: () => http.put("/api/me/receipt"),
  routeUploads: () => http.put(`/api/routes/${randomUUID()}`),
  convoyChanges: () => http.post("/api/convoys"),
  userInvites: () => http.post("/api/convoys/join"),
  addressInvites: () => http.get("/join/NOTHING"),
  eventCalls: () => http.get("/api/events"),
  eventPlans: () => http.put(event.path),
  eventLedgers: () => http.get(`${event.path}/ledger`),
  eventTraces: () => http.get(`${entry.path}/trace`),
  eventRescores: () => http.post(`${event.path}/rescore`),
  eventCodes: () => http.get(`/api/event-codes/${event.code}`),
  wrongEventCodes: () => http.get("/api/event-codes/000000"),
  videos: () => http.put(`/api/videos/${randomUUID()}`),
  weather: () => http.get("/api/weather/radar"),
  radarTiles: () => http.get("/api/weather/radar/0/2/1/1"),
  satelliteTiles: () => http.get("/maps/satellite/22/0/0"),
};

test.each(Object.entries(RATES))("the rate %s is in force", async (name, { limit, eachNode }) => {
  await sql("DELETE FROM rate_counts");
  const { status, headers } = await COUNTED[name]();
  expect(status).not.toBe(429);
  // A count in the node's memory can't be moved on from here.
  if (eachNode) return expect(headers["ratelimit-limit"]).toBe(String(limit));
  await sql("UPDATE rate_counts SET hits = hits + $2 WHERE key LIKE $1 || ':%'", name, limit);
  const refused = await COUNTED[name]();
  expectRefusal(refused, 429, "account.tooManyRequests");
  expect(Number(refused.headers["retry-after"])).toBeGreaterThan(0);
});

test.each([
  ["eventCalls", "/api/events"],
  ["radarTiles", "/api/weather/radar/0/2/1/1"],
  ["satelliteTiles", "/maps/satellite/22/0/0"],
])("a node with a rate of two %s refuses the third", async (name, path) => {
  const stated = RATES[name];
  RATES[name] = { ...stated, limit: 2 };
  const node = await addNode().finally(() => (RATES[name] = stated));
  const call = () => fetch(node.url + path, { headers: { Authorization: `Bearer ${owner.token}` } });
  for (let count = 0; count < 2; count++) expect((await call()).status).not.toBe(429);
  const refused = await call();
  expectRefusal({ status: refused.status, body: await refused.json() }, 429, "account.tooManyRequests");
  await node.stop();
});

test("the manual states each rate as it is", () => {
  const section = readFileSync(new URL("../../docs/limits.md", import.meta.url), "utf8")
    .split("## Rates")[1]
    .split("##")[0];
  const stated = [...section.matchAll(/\| ([\d,]+) +\| (.+?) +\| (.+?) +\|$/gm)].map((row) => row.slice(1).join(" "));
  const windows = { 60: "minute", 900: "15 minutes", 3600: "hour", 86_400: "day" };
  const senders = { ipAddress: "IP address", user: "user", email: "email address" };
  expect(stated).toEqual(
    Object.values(RATES).map(
      ({ limit, windowS, per }) => `${limit.toLocaleString("en")} ${windows[windowS]} ${senders[per]}`,
    ),
  );
});
