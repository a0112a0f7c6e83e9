import { SCORE_LIMITS } from "@twotrack/core/contract/score";
import { setImmediate as nextTurn } from "node:timers/promises";
import { expect, test, vi } from "vitest";
import { mumble } from "../../../dev/standins/voice";
import { newUser } from "../../support/accounts";
import { published, registrationFor, spot } from "../../support/events";
import { testPhone } from "../../support/phone";
import { fillDisk, reserveIsMade } from "../../support/fullDisk";
import { activeAlerts, heard, leaderOn, memberOf, rideOf, type Rider } from "../../support/riders";
import { testServer } from "../../support/server";
import { sqlOn } from "../../support/sql";

const { url, databaseUrl } = await testServer();

async function makeRoomThenKill({ phone, relaunch }: Rider) {
  for (const freeBytes of [0, 1e9]) {
    phone.disk.freeBytes = freeBytes;
    phone.clock.move(5000);
    await nextTurn();
  }
  return relaunch(({ signal }) => signal.set(true));
}

/** Whatever filled the disk has also taken what the reserve gave up. */
function killWhileFull({ relaunch }: Rider, hasSignal = true) {
  return relaunch(({ signal, disk }) => {
    signal.set(hasSignal);
    disk.freeBytes = 0;
  });
}

async function compete(speed: number) {
  const event = await published(await newUser(url));
  const competitor = await testPhone(url);
  await competitor.events.sync.register(event.code, registrationFor(event));
  competitor.phone.signal.set(false);
  await competitor.events.run.start(event.id);
  await competitor.phone.vehicle.drive([spot(0), spot(3000)], speed);
  const { entryId } = competitor.events.run.state.run.piece;
  const onRecord = (table: string) => sqlOn(databaseUrl)(`SELECT * FROM ${table} WHERE entry_id = $1`, entryId);
  return { competitor, event, entryId, onRecord };
}

test("an SOS that was raised with no signal and no room still goes out after a later kill", async () => {
  const leader = await leaderOn(url);
  const member = await memberOf(leader);
  member.phone.signal.set(false);
  await fillDisk(member.phone.disk);
  const id = await member.sos.raise(rideOf(member));
  expect(activeAlerts(await makeRoomThenKill(member))).toMatchObject([{ id }]);
  await expect.poll(() => activeAlerts(leader)).toMatchObject([{ id }]);
});

test("a message that came while there was no room is no news after a later kill", async () => {
  const leader = await leaderOn(url);
  const member = await memberOf(leader);
  vi.spyOn(member.device.keyValues, "set").mockRejectedValue(new Error("No space left on device"));
  const id = await leader.talk.send(rideOf(leader).seat.key, mumble(1));
  await expect.poll(() => heard(member, "played")).toHaveLength(1);
  vi.restoreAllMocks();
  const { radio } = rideOf(await makeRoomThenKill(member));
  await radio.load();
  expect(radio.state.notes).toMatchObject([{ id }]);
});

test("a checkpoint that was passed with no room still counts after a later kill", async () => {
  const { competitor, onRecord } = await compete(10);
  await fillDisk(competitor.phone.disk);
  await competitor.phone.vehicle.pass(30);
  await makeRoomThenKill(competitor);
  await expect.poll(() => onRecord("event_scores")).toHaveLength(1);
});

test("a trace is whole after a write that broke off, a long time with no room, and a finish before there is any", async () => {
  const { competitor, event, entryId, onRecord } = await compete(2);
  const { disk, vehicle } = competitor.phone;
  const { append } = disk.files;
  vi.spyOn(disk.files, "append").mockImplementationOnce(async (path, bytes) => {
    await append(path, bytes.subarray(0, 5));
    await fillDisk(disk);
    await append(path, bytes.subarray(5));
  });
  await vehicle.pass(SCORE_LIMITS.piecePoints);
  await expect(competitor.events.run.finish()).rejects.toThrow("common.diskFull");

  const { events } = await makeRoomThenKill(competitor);
  expect(events.run.state.run).toBeNull();
  const counts = async () => (await onRecord("event_traces")).map(({ point_count }) => point_count).sort();
  await expect.poll(counts).toEqual([SCORE_LIMITS.piecePoints, 4]);
  expect(await events.desk.review(event.id, entryId)).toMatchObject({ lines: [expect.anything()], disagreements: [] });
});

test("an SOS, a voice message and the leader's trail outlive a kill while the disk is still full", async () => {
  const leader = await leaderOn(url);
  const member = await memberOf(leader);
  await reserveIsMade(leader.phone);
  leader.phone.signal.set(false);
  await leader.phone.vehicle.drive([spot(0), spot(3000)], 10);
  const withNoRoom = (deed: () => Promise<unknown>) => ((leader.phone.disk.freeBytes = 0), deed());
  const alertId = await withNoRoom(() => leader.sos.raise(rideOf(leader)));
  const messageId = await withNoRoom(() => leader.talk.send(rideOf(leader).seat.key, mumble(1)));
  await withNoRoom(() => rideOf(leader).trail.go());
  await withNoRoom(() => leader.phone.vehicle.pass(30));
  const { points } = rideOf(leader).trail.state;

  await killWhileFull(leader);
  await expect.poll(() => activeAlerts(member)).toMatchObject([{ id: alertId }]);
  await expect.poll(() => rideOf(member).radio.state.notes).toMatchObject([{ id: messageId }]);
  expect(points.length).toBeGreaterThan(5);
  await expect.poll(() => rideOf(member).trail.state.points).toEqual(points);
});

test("a track, a score and a trace outlive kills while the disk is still full", async () => {
  const { competitor, onRecord } = await compete(10);
  await reserveIsMade(competitor.phone);
  competitor.phone.disk.freeBytes = 0;
  await competitor.recorder.start();
  for (let second = 0; second < 24; second += 2) {
    competitor.phone.disk.freeBytes = 0;
    await competitor.phone.vehicle.pass(2);
  }
  const { scored } = competitor.events.run.state.run;

  const relaunched = await killWhileFull(competitor, false);
  const { id } = await relaunched.recorder.stop();
  await relaunched.events.run.finish();
  const { tracks, faults } = await killWhileFull(relaunched);
  expect((await tracks.get(id)).points).toHaveLength(24);
  await expect.poll(() => onRecord("event_scores")).toHaveLength(1);
  await expect.poll(() => onRecord("event_traces")).toMatchObject([{ point_count: scored }]);
  for (const { state } of [competitor.faults, relaunched.faults, faults]) expect(state.latest).toBeNull();
});

test("a message is heard on a full disk, and gives its room back", async () => {
  const leader = await leaderOn(url);
  const member = await memberOf(leader);
  const { disk } = member.phone;
  await reserveIsMade(member.phone);
  disk.freeBytes = 0;
  await leader.talk.send(rideOf(leader).seat.key, mumble(1));
  await expect.poll(() => heard(member, "played")).toHaveLength(1);
  await expect.poll(() => disk.files.list("convoy")).toEqual([]);
});
