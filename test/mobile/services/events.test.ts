import { SCORE_LIMITS } from "@twotrack/core/contract/score";
import { leaderboardOf } from "@twotrack/core/scoring/leaderboard";
import { withFrame } from "@twotrack/core/scoring/slip";
import { lacksSlip } from "@twotrack/mobile/services/events/desk";
import { ownCard, ownSlipFrames } from "@twotrack/mobile/services/events/entries";
import { fetchLedger } from "@twotrack/mobile/services/events/ledger";
import { shareResults } from "@twotrack/mobile/services/events/results";
import { AxiosError, getAdapter } from "axios";
import { expect, test, vi } from "vitest";
import { callerOf, newGuest, signIn } from "../../support/accounts";
import {
  checkpointAt,
  entered,
  passed,
  planWith,
  registrationFor,
  spot,
  stageOf,
  zoneFrom,
} from "../../support/events";
import { testPhone } from "../../support/phone";
import { testServer } from "../../support/server";

const { url } = await testServer();
const checkpoints = [checkpointAt(100), checkpointAt(600), checkpointAt(1100)];
const stages = [stageOf(checkpoints[0], checkpoints[2], 1000)];
const soon = (read) => expect.poll(read, { timeout: 20_000 });

async function organise(course = {}) {
  const organiser = await testPhone(url);
  await signIn(organiser);
  const { drafts, sync } = organiser.events;
  const plan = planWith({ checkpoints, ...course });
  const id = await drafts.create(plan);
  for (const kind of ["checkpoints", "stages", "zones"]) await drafts.put(id, kind, plan[kind]);
  const event = await drafts.publish(id);
  await sync.refresh(id);
  const { http } = callerOf(url, await organiser.account.identity());
  const serverPoints = async () =>
    (await http.get(`/api/events/${id}/leaderboard`)).body.standings.map(({ points }) => points);
  return { organiser, event, id, serverPoints };
}

/** A guest who has registered, lost the signal and tapped Start. */
async function compete(event, driverName = "Sweep", host = {}) {
  const competitor = await testPhone(url, host);
  await competitor.events.sync.register(event.code.toLowerCase(), registrationFor(event, { driverName }));
  competitor.phone.signal.set(false);
  await competitor.events.run.start(event.id);
  await competitor.locator.ask("background");
  return competitor;
}

async function drive({ phone: { vehicle } }, fromM: number, toM: number, speed = 10) {
  await vehicle.drive([spot(fromM), spot(toM)], speed);
  await vehicle.pass(Math.abs(toM - fromM) / speed);
}

async function allSent({ phone, outbox }) {
  phone.signal.set(true);
  await soon(() => outbox.state.items).toEqual([]);
}

test("a run goes on with the screen off and across a kill, and the server's replay agrees with it", async () => {
  const { organiser, event, id, serverPoints } = await organise({ stages });
  const before = await compete(event);
  before.phone.onScreen.set(false);
  await drive(before, 0, 800, 2.5);
  expect(before.events.coDriver.state.pace.lateS).toBeGreaterThan(200);

  const after = await before.relaunch();
  await drive(after, 800, 1200);
  await after.events.run.finish();
  const { scores, entry } = ownCard(await after.events.shelf.entries.get(id));
  expect(scores.map(({ type, broken }) => [type, broken])).toEqual([
    ...checkpoints.map(() => ["checkpoint", undefined]),
    ["tsd", false],
  ]);
  await allSent(after);
  expect((await serverPoints())[0]).toBeLessThan(-170);
  expect(await organiser.events.desk.review(id, entry.id)).toMatchObject({
    lines: [expect.anything()],
    disagreements: [],
  });
  expect(await after.device.files.list("eventTrace")).toEqual([]);
});

test("scores go up as one batch ahead of the trace, and a failed upload leaves them queued", async () => {
  const { event, id, serverPoints } = await organise();
  const posts = [];
  const http = async (config) => {
    if (config.method === "post" && config.url.includes("/entries/")) posts.push(config.url.split("/").pop());
    const reply = await getAdapter("http")(config);
    if (posts.length === 1 && config.url.endsWith("/scores"))
      throw new AxiosError("The reply was lost", "ERR_NETWORK", config);
    return reply;
  };
  const competitor = await compete(event, "Sweep", { http });
  await drive(competitor, 0, 700);
  await competitor.events.run.finish();
  expect((await competitor.events.shelf.entries.get(id)).unsent).toHaveLength(2);
  await allSent(competitor);
  expect([posts[0], ...posts.slice(1).sort()]).toEqual(["scores", "scores", "trace"]);
  expect(await serverPoints()).toEqual([20]);
});

test("a checkpoint sounds, and a zone is warned of once before it is entered", async () => {
  const { event } = await organise({ zones: [zoneFrom(300, 400)] });
  const competitor = await compete(event);
  await drive(competitor, 0, 290);
  const heard = competitor.phone.log.current().join("\n");
  expect(heard).toMatch(/success[^]*At 100 passed/);
  expect(heard.match(/No-go zone \d+ metres away/g)).toHaveLength(1);
});

test("scoring ends by itself at the event's end time", async () => {
  const { event, id } = await organise();
  const competitor = await compete(event);
  await drive(competitor, 0, 200);
  competitor.phone.clock.move(event.endsAt - Date.now());
  await drive(competitor, 200, 700);
  expect(competitor.events.run.state.run).toBeNull();
  expect((await competitor.events.shelf.entries.get(id)).unsent).toHaveLength(1);
  await expect(competitor.events.run.start(id)).rejects.toThrow("events.over");
});

test("a draft survives a kill and reaches nobody until published, and then with a notice", async () => {
  const { organiser: killed, event, id } = await organise();
  const competitor = await compete(event);
  competitor.phone.signal.set(true);
  await killed.events.drafts.put(id, "checkpoints", [checkpointAt(300)]);
  const organiser = await killed.relaunch();
  await competitor.events.sync.refresh();
  expect(competitor.events.run.state.run.event.checkpoints).toHaveLength(3);

  await organiser.events.drafts.publish(id);
  await competitor.events.sync.refresh();
  await drive(competitor, 200, 400);
  expect(competitor.events.shelf.state.events[0].changed).toBe(true);
  await allSent(competitor);
  await organiser.events.sync.refresh();
  expect((await organiser.events.shelf.ledgers.get(id)).cards).toMatchObject([
    { entry: { courseVersion: 2, hasMap: false }, scores: [{ courseVersion: 2 }] },
  ]);
});

test("with no signal the organiser takes slips and penalties, finishes and exports, and nothing counts twice later", async () => {
  const { organiser: killed, event, id, serverPoints } = await organise();
  const known = await compete(event, "=Known");
  await killed.events.sync.refresh();
  killed.phone.signal.set(false);
  const latecomer = await compete(event, "Latecomer");
  expect((await killed.events.shelf.ledgers.get(id)).cards.filter(lacksSlip)).toHaveLength(1);

  for (const [competitor, toM] of [
    [known, 700],
    [latecomer, 1200],
    [known, 0],
  ]) {
    if (toM > 0) await drive(competitor, 0, toM);
    await competitor.events.run.finish();
    const frames = ownSlipFrames(event, await competitor.events.shelf.entries.get(id));
    await killed.events.desk.takeSlip(
      id,
      frames.reduce((scan, frame) => withFrame(scan, frame), null),
    );
  }
  const organiser = await killed.relaunch();
  const { desk, shelf, sync } = organiser.events;
  const results = async () => leaderboardOf(await shelf.published.get(id), (await shelf.ledgers.get(id)).cards, 0);
  organiser.phone.clock.move(600_000);
  await desk.rule(id, (await results()).standings[0].id, { kind: "manual", points: -15, reason: "Late start" });
  await desk.finish(id);
  expect((await shelf.ledgers.get(id)).cards.filter(lacksSlip)).toEqual([]);
  await shareResults(organiser, event, await results());
  const csv = Buffer.from(await organiser.device.files.read(`cache/results/results-${event.code}.csv`)).toString();
  expect(csv).toMatch(/"Open",1,1,"'=Known","Jeep",2,20,.*\r\n"Open",2,2,"Latecomer","Jeep",3,15,/);

  for (const phone of [known, organiser, latecomer]) await allSent(phone);
  await sync.refresh();
  expect(await serverPoints()).toEqual([20, 15]);
  expect(await results()).toMatchObject({
    finishedAt: expect.any(Number),
    standings: [{ points: 20 }, { points: 15 }],
  });
});

test("a checkpoint whose name from a file is cut inside an emoji can be published", async () => {
  const { organiser, id } = await organise();
  const { drafts } = organiser.events;
  const part = drafts.newPart(id, `Ford\n${"🚙".repeat(100)}`);
  await drafts.put(id, "checkpoints", [{ ...checkpoints[0], ...spot(2000), ...part }]);
  expect((await drafts.publish(id)).checkpoints.at(-1).name).toBe(`Ford ${"🚙".repeat(57)}`);
});

test("a penalty that was queued just before a kill shows after it, with no signal", async () => {
  const { organiser: killed, event, id } = await organise();
  await compete(event);
  const { desk, shelf, sync } = killed.events;
  await sync.refresh();
  killed.phone.signal.set(false);
  const [{ entry }] = (await shelf.ledgers.get(id)).cards;
  vi.spyOn(shelf.ledgers, "change").mockResolvedValue();
  await desk.rule(id, entry.id, { kind: "manual", points: -15, reason: "Late start" });
  const { ledgers } = (await killed.relaunch()).events.shelf;
  await soon(async () => (await ledgers.get(id)).cards[0].rulings).toMatchObject([{ points: -15 }]);
});

test("only the cards that differ are fetched, in pages, and they make up the server's whole ledger", async () => {
  const { organiser, event, id } = await organise();
  const { http } = callerOf(url, await organiser.account.identity());
  const path = `/api/events/${id}`;
  const entries = [];
  for (let count = 0; count <= SCORE_LIMITS.pageCards; count++)
    entries.push(await entered(await newGuest(url), { ...event, path }));
  let held = [];
  async function pagesFetched() {
    const call = vi.fn((schema, request) => organiser.api.call(schema, request));
    held = (await fetchLedger({ call }, id, held)).cards;
    expect(held.map(({ mark, ...card }) => card)).toEqual((await http.get(`${path}/ledger`)).body.cards);
    return call.mock.calls.flatMap(([, request]) => request.url.split("numbers=").slice(1));
  }
  expect(await pagesFetched()).toEqual([expect.stringMatching(/^1,2,.*,100$/), "101"]);
  expect(await pagesFetched()).toEqual([]);

  await entries[0].upload([]).expect(204);
  await entries[1].upload([passed(checkpoints[0], Date.now())]).expect(204);
  await http.delete(entries[2].path).expect(204);
  expect(await pagesFetched()).toEqual(["2"]);
});

test("a ruling that never reaches the server is gone from the card after a refresh", async () => {
  const { organiser, event, id } = await organise();
  await compete(event);
  const { desk, shelf } = organiser.events;
  const card = async () => (await shelf.ledgers.get(id)).cards[0];
  await desk.refresh(id);
  vi.spyOn(organiser.outbox, "add").mockResolvedValueOnce();
  await desk.rule(id, (await card()).entry.id, { kind: "manual", points: -15, reason: "Late start" });
  expect((await card()).rulings).toMatchObject([{ points: -15 }]);
  await desk.refresh(id);
  expect((await card()).rulings).toEqual([]);
});

test("each minute an organiser fetches the course only if it has changed, and stores the ledger on leaving the screen", async () => {
  const { organiser, event, id } = await organise();
  const { phone, api, records, events } = organiser;
  const { http } = callerOf(url, await organiser.account.identity());
  const [sent, stored] = [vi.spyOn(api, "send"), vi.spyOn(records, "putFile")];
  const aMinuteLater = (read) => soon(() => (phone.clock.move(60_000), read()));
  await aMinuteLater(() => sent.mock.calls.slice(-3).filter(([{ url }]) => url.endsWith("/index"))).toHaveLength(3);

  await compete(event);
  await http.put(`/api/events/${id}/spectators`).send({ spectators: true });
  await aMinuteLater(() => events.shelf.published.state.open[id].spectators).toBe(true);
  expect(events.shelf.ledgers.state.open[id].cards).toHaveLength(1);

  await events.sync.refresh(id);
  stored.mockClear();
  await events.desk.refresh(id, "hold");
  expect(stored).not.toHaveBeenCalled();
  phone.onScreen.set(false);
  await soon(() => stored.mock.calls.map(([{ name }]) => name)).toContain("eventLedger");
});

test("each minute a competitor makes one request, stores nothing unless there is news, and learns that the event has gone", async () => {
  const { organiser, event, id } = await organise();
  const { phone, events, api, records } = await testPhone(url);
  await events.sync.register(event.code, registrationFor(event));
  const [sent, stored] = [vi.spyOn(api, "send"), vi.spyOn(records, "putFile")];
  const aMinuteLater = (read) => soon(() => (phone.clock.move(60_000), read()));

  await aMinuteLater(() => sent.mock.calls.slice(-3).filter(([{ url }]) => url.endsWith("/readiness"))).toHaveLength(3);
  expect(stored).not.toHaveBeenCalled();

  await organiser.events.desk.rule(id, events.shelf.state.events[0].entryId, {
    kind: "manual",
    points: 5,
    reason: "Towed",
  });
  await aMinuteLater(() => events.shelf.entries.state.open[id].card.rulings).toHaveLength(1);
  await soon(() => stored).toHaveBeenCalledOnce();
  await organiser.api.send({ method: "delete", url: `/api/events/${id}` });
  await aMinuteLater(() => events.shelf.state.events).toMatchObject([{ gone: true }]);
});

test("a live leaderboard is shown at once, and stored when the watching ends", async () => {
  const { organiser, event, id } = await organise();
  const stored = vi.spyOn(organiser.records, "putFile");
  const standings = async ({ events }) => (await events.shelf.boards.find(id))?.standings;
  const boardsStored = () => stored.mock.calls.filter(([kind]) => kind.name === "eventBoard").length;
  const stopWatching = organiser.events.watchLeaderboard(id);
  await soon(() => standings(organiser)).toEqual([]);
  await compete(event);
  await soon(() => standings(organiser)).toHaveLength(1);
  expect(boardsStored()).toBe(1);
  stopWatching();
  await soon(boardsStored).toBe(2);
  await organiser.events.shelf.boards.change(id, (board) => board);
  expect(await standings(await organiser.relaunch())).toHaveLength(1);
});

test("a guest's check-in that is on its way during a sign-in reaches the entry, which is then the account's", async () => {
  const { event, id } = await organise();
  let signedIn;
  async function http(config) {
    if (config.url.endsWith("/readiness")) await (signedIn ??= signIn(competitor));
    return getAdapter("http")(config);
  }
  const competitor = await testPhone(url, { http });
  expect(await competitor.events.sync.register(event.code, registrationFor(event))).toBe(id);
  expect((await competitor.events.shelf.entries.get(id)).card.entry.competitorId).toBe(competitor.account.accountId);
});

test.each([
  ["organises", false],
  ["competes too", true],
])("unsent scores wait for their account while one that %s uses the phone", async (_, competes) => {
  const { organiser, event, id, serverPoints } = await organise();
  if (competes) await organiser.events.sync.register(event.code, registrationFor(event));
  const competitor = await compete(event);
  competitor.phone.signal.set(true);
  const email = await signIn(competitor);
  await allSent(competitor);
  competitor.phone.signal.set(false);
  await drive(competitor, 0, 200);
  await competitor.account.signOut();
  competitor.phone.signal.set(true);
  await signIn(competitor, { email: organiser.account.state.email });
  await competitor.events.sync.refresh(id);
  await competitor.account.signOut();
  expect(await serverPoints()).not.toContain(10);

  const again = await competitor.relaunch();
  await signIn(again, { email });
  await again.events.sync.refresh(id);
  await soon(serverPoints).toEqual(competes ? [10, 0] : [10]);
});
