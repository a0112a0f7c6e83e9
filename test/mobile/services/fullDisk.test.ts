import { SCORE_LIMITS } from "@twotrack/core/contract/score";
import { setImmediate as nextTurn } from "node:timers/promises";
import { expect, test, vi } from "vitest";
import { mumble } from "../../../dev/standins/voice";
import { newUser } from "../../support/accounts";
import { published, registrationFor, spot } from "../../support/events";
import { testPhone } from "../../support/phone";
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
  member.phone.disk.freeBytes = 0;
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
  expect(rideOf(await makeRoomThenKill(member)).radio.state.notes).toMatchObject([{ id }]);
});

test("a checkpoint that was passed with no room still counts after a later kill", async () => {
  const { competitor, onRecord } = await compete(10);
  competitor.phone.disk.freeBytes = 0;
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
    disk.freeBytes = 0;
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
