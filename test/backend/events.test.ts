import { randomUUID } from "node:crypto";
import { quickV5 } from "@twotrack/backend/services/events/scoreIds";
import { CourseIndex } from "@twotrack/core/scoring/courseIndex";
import { withIds } from "@twotrack/core/scoring/merge";
import { replay } from "@twotrack/core/scoring/step";
import { packTrace, tracePointOf } from "@twotrack/core/scoring/trace";
import pg from "pg";
import { io } from "socket.io-client";
import supertest from "supertest";
import { describe, expect, onTestFinished, test } from "vitest";
import { newEmail, newGuest, newUser } from "../support/accounts";
import { fixesAlong, START_T } from "../support/drives";
import {
  categoriesNamed,
  checkpointAt,
  entered,
  passed,
  planWith,
  published,
  spot,
  stageOf,
  timed,
  zoneFrom,
} from "../support/events";
import { testServer } from "../support/server";
import { sqlOn } from "../support/sql";

const { url, databaseUrl, addNode } = await testServer();
const NOW = Date.now();
const checkpoints = [checkpointAt(200), checkpointAt(700), checkpointAt(1200)];
const [first, second, third] = checkpoints;
const stage = stageOf(first, third, 1000);

async function anEvent(course = {}) {
  const [organiser, competitor] = await Promise.all([newUser(url), newGuest(url)]);
  const plan = planWith({ checkpoints, ...course });
  const event = await published(organiser, plan);
  const entry = await entered(competitor, event);
  return {
    organiser,
    competitor,
    event,
    entry,
    revise: (change) => organiser.http.put(event.path).send({ ...plan, ...change }),
    rule: (ruling, by = organiser) =>
      by.http.post(`${entry.path}/rulings`).send({ id: randomUUID(), reason: "Protest", at: NOW, ...ruling }),
    points: async () =>
      (await organiser.http.get(`${event.path}/leaderboard`)).body.standings.find(({ id }) => id === entry.id).points,
  };
}

describe("publishing", () => {
  test("gives one event free, also to two requests at once, and deleting it gives none back", async () => {
    const { http } = await newUser(url);
    const publish = () => http.put(`/api/events/${randomUUID()}`).send(planWith());
    const replies = await Promise.all([publish(), publish()]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 402]);
    const { body } = replies.find(({ ok }) => ok);
    expect(body).toMatchObject({ free: true, status: "running", code: expect.stringMatching(/^\w{6}$/) });
    await http.delete(`/api/events/${body.id}`).expect(204);
    await publish().expect(402);
  });

  test("refuses a flawed course, which uses up nothing", async () => {
    const organiser = await newUser(url);
    const { body } = await organiser.http
      .put(`/api/events/${randomUUID()}`)
      .send(planWith({ zones: [zoneFrom(0, 500)] }))
      .expect(422);
    expect(body.code).toBe("events.checkpointInZone");
    await published(organiser);
  });

  test("a change is a new version that reprices the scores, and must keep the categories in use", async () => {
    const { entry, revise, points } = await anEvent();
    await entry.upload([passed(first, NOW), passed(second, NOW)]).expect(204);
    expect((await revise({})).body.version).toBe(1);
    expect((await revise({ checkpoints: [{ ...first, points: 3 }] })).body.version).toBe(2);
    expect(await points()).toBe(3);
    await revise({ categories: categoriesNamed("Quads") }).expect(409);
  });
});

describe("a competitor", () => {
  test("can't give themselves points, or be rid of a penalty by withdrawing", async () => {
    const { competitor, entry, rule, points } = await anEvent();
    const signedIn = await newUser(url, newEmail(), competitor);
    const claims = [1, 2].map((again) => ({ ...passed(first, NOW + again), id: randomUUID(), points: 999 }));
    await entry.upload(claims, signedIn).expect(204);
    await entry.upload([{ ...claims[0], type: "manual" }], signedIn).expect(400);
    await entry.upload([passed(checkpointAt(5), NOW)], signedIn).expect(400);
    await rule({ kind: "manual", points: 50 }, signedIn).expect(403);
    await signedIn.http.delete(entry.path).expect(409);
    expect(await points()).toBe(10);
  });

  test("can't score for another entry, or read its trace or the ledger", async () => {
    const { event, entry } = await anEvent();
    const rival = await newUser(url);
    await entered(rival, event);
    await entry.upload([passed(first, NOW)], rival).expect(403);
    await rival.http.get(`${entry.path}/trace`).expect(403);
    await rival.http.get(`${event.path}/ledger`).expect(403);
    expect((await rival.http.get(event.path).expect(200)).text).not.toMatch(/slip/i);
  });

  test("keeps one entry when registering twice, and on signing in to an older account", async () => {
    const { competitor, event, entry } = await anEvent();
    const email = newEmail();
    await newUser(url, email);
    expect((await entered(await newUser(url, email, competitor), event)).id).toBe(entry.id);
  });
});

test("a check-in records what the competitor's phone holds, and the organiser's look changes nothing", async () => {
  const [organiser, competitor] = [await newUser(url), await newGuest(url)];
  const { path } = await entered(competitor, await published(organiser));
  const own = await competitor.http.put(`${path}/readiness`).send({ courseVersion: 1, hasMap: true }).expect(200);
  expect(own.body.card.entry).toMatchObject({ courseVersion: 1, hasMap: true, syncedAt: expect.any(Number) });
  await organiser.http.put(`${path}/readiness`).send({ courseVersion: 0, hasMap: false }).expect(200, own.body);
});

test("uploads that race each other count once, and the earliest driven wins", async () => {
  const { organiser, entry, points } = await anEvent({ stages: [stage] });
  const batches = [
    [timed(stage, NOW + 900_000, 100)],
    [timed(stage, NOW, 107), passed(first, NOW)],
    [passed(second, NOW)],
  ];
  await Promise.all(
    batches.flatMap((batch) => [entry.upload(batch).expect(204), entry.upload(batch, organiser).expect(204)]),
  );
  expect(await points()).toBe(13);
});

test("an upload that is overtaken by the finish is scored by that finish", async () => {
  const { event, entry, points } = await anEvent();
  const finisher = new pg.Client(databaseUrl);
  await finisher.connect();
  onTestFinished(() => finisher.end());
  await finisher.query("BEGIN");
  await finisher.query("SELECT FROM events WHERE id = $1 FOR UPDATE", [event.id]);
  await finisher.query("UPDATE events SET finished_at = $2 WHERE id = $1", [event.id, NOW]);
  const uploaded = Promise.resolve(entry.upload([passed(first, NOW - 1), passed(second, NOW + 1)]).expect(204));
  const waiting = "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
  await expect.poll(() => sqlOn(databaseUrl)(waiting), { timeout: 15_000 }).toHaveLength(1);
  await finisher.query("COMMIT");
  await uploaded;
  expect(await points()).toBe(first.points);
});

test("a card gives every kind of score back as it was sent", async () => {
  const zone = zoneFrom(1400, 1500);
  const { organiser, event, entry } = await anEvent({ stages: [stage], zones: [zone] });
  const scores = [
    passed(first, NOW),
    { ...passed(stage, NOW + 1), type: "tsd", startedAt: NOW - 5000, creditM: 1.25e-7, broken: false },
    { ...passed(zone, NOW + 2), type: "nogo", leftAt: NOW + 3 },
  ];
  await entry.upload(scores).expect(204);
  const [card] = (await organiser.http.get(`${event.path}/ledger`)).body.cards;
  expect(card.scores.sort((a, b) => a.at - b.at)).toStrictEqual(withIds(entry.id, scores));
});

test("the server's quick ids are the ones that a phone makes", () => {
  const entryId = randomUUID();
  const visits = Array.from({ length: 200 }, (_, at) => ({ ...passed(first, at), type: "nogo" }));
  expect(withIds(entryId, visits, quickV5)).toEqual(withIds(entryId, visits));
});

test("scores earned before the finish count when they arrive after it", async () => {
  const { organiser, event, entry, points } = await anEvent({ stages: [stage] });
  await organiser.http.put(`${event.path}/finish`).send({ at: NOW }).expect(204);
  expect(await points()).toBe(-100);
  await entry.upload([passed(first, NOW - 1), passed(second, NOW + 1), timed(stage, NOW - 200_000, 104)]).expect(204);
  expect(await points()).toBe(6);
});

test("a finish that arrives late takes back the scores driven after it, and only those", async () => {
  const { organiser, event, entry, points } = await anEvent();
  const finish = (at: number) => organiser.http.put(`${event.path}/finish`).send({ at }).expect(204);
  await entry.upload([passed(first, NOW - 1), passed(second, NOW)]).expect(204);
  await finish(NOW);
  expect(await points()).toBe(first.points + second.points);
  await finish(NOW - 1);
  expect(await points()).toBe(first.points);
});

test("a ruling counts once, and a void holds for a score that arrives later", async () => {
  const { entry, rule, points } = await anEvent();
  const [score] = withIds(entry.id, [passed(first, NOW)]);
  const penalty = { id: randomUUID(), kind: "manual", points: -4 };
  for (const ruling of [penalty, penalty, { kind: "void", scoreId: score.id }]) await rule(ruling).expect(204);
  await entry.upload([score]).expect(204);
  expect(await points()).toBe(-4);
});

test("a rescore replaces what the trace covers, for good, and nothing else", async () => {
  const { organiser, competitor, event, entry, revise, rule, points } = await anEvent({ zones: [zoneFrom(400, 500)] });
  const trace = fixesAlong([spot(0), spot(1300)]).map((fix) =>
    tracePointOf({ ...fix, t: fix.t - START_T + NOW, afterBreak: false }),
  );
  const scores = withIds(entry.id, replay(new CourseIndex(event), trace));
  await entry.upload(scores).expect(204);
  for (const piece of [trace.slice(50, 100), trace.slice(0, 51)])
    await competitor.http
      .post(`${entry.path}/trace`)
      .send({ points: Buffer.from(packTrace(piece)).toString("base64") })
      .expect(204);
  await rule({ kind: "void", scoreId: scores.find(({ type }) => type === "nogo").id }).expect(204);
  const disagreements = async () =>
    (await organiser.http.get(`${entry.path}/trace`)).body.disagreements.map(({ kind }) => kind);
  expect([await points(), await disagreements()]).toEqual([30, ["noTrace"]]);

  await revise({
    checkpoints: [{ ...first, ...spot(200, 300) }, second, third, checkpointAt(900, { points: 1 })],
    zones: [{ ...zoneFrom(350, 500), id: event.zones[0].id }],
  }).expect(200);
  expect(await disagreements()).toEqual(["notInTrace", "notClaimed", "noTrace"]);
  await organiser.http.post(`${event.path}/rescore`).expect(200, { replayed: 1, changed: 1 });
  await entry.upload(scores).expect(204);
  expect([await points(), await disagreements()]).toEqual([21, ["noTrace"]]);
});

test("a watcher on another node gets a burst of scores as few updates", async () => {
  const many = Array.from({ length: 20 }, (_, index) => checkpointAt(100 * index));
  const { competitor, event, entry } = await anEvent({ checkpoints: many });
  const socket = io((await addNode()).url, { transports: ["websocket"], auth: { token: competitor.token } });
  onTestFinished(() => void socket.close());
  const updates = [];
  socket.on("score", ({ standings }) => updates.push(standings[0].points));
  expect(await socket.emitWithAck("score_watch", { eventId: (await anEvent()).event.id })).toMatchObject({
    refusal: { status: 404 },
  });
  const began = Date.now();
  await socket.emitWithAck("score_watch", { eventId: event.id });
  for (const checkpoint of many) await entry.upload([passed(checkpoint, NOW)]);
  await expect.poll(() => updates.at(-1), { timeout: 15_000 }).toBe(200);
  expect(updates.length).toBeLessThanOrEqual(1 + (Date.now() - began) / 1000);
});

test("the spectators' page is there once turned on, with names as text and no positions or code", async () => {
  const { organiser, event } = await anEvent();
  await entered(await newGuest(url), event, { driverName: "<b>Mud & Co</b>" });
  const page = () => supertest(url).get(`/live/${event.id}`).set("Accept-Language", "de");
  await page().expect(404);
  await organiser.http.put(`${event.path}/spectators`).send({ spectators: true }).expect(200);
  const { text } = await page().expect(200);
  expect(text).toContain("&lt;b&gt;Mud &amp; Co");
  expect(text).toContain("Punkte");
  expect(text).not.toMatch(new RegExp(`${first.lon.toFixed(4)}|${event.code}`));
});
