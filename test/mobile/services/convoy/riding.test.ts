import { isGrey } from "@twotrack/core/convoy/presence";
import { MeasuredLine } from "@twotrack/core/geo/line";
import { travel } from "@twotrack/core/geo/point";
import { gapBetween } from "@twotrack/mobile/services/convoy/phrases";
import { trailCourse } from "@twotrack/mobile/services/convoy/ride";
import { expect, onTestFinished, test, vi } from "vitest";
import { mumble } from "../../../../dev/standins/voice";
import { signIn } from "../../../support/accounts";
import { A_ROUTE } from "../../../support/convoys";
import { testPhone } from "../../../support/phone";
import {
  CAMP,
  eventually,
  heard,
  inviteOf,
  leaderOn,
  memberOf,
  northOfCamp,
  rideOf,
  seenBy,
} from "../../../support/riders";
import { testServer } from "../../../support/server";

const { url } = await testServer();
const HOUR = 3_600_000;

test("a join with no signal is queued, across a restart", async () => {
  const leader = await leaderOn(url);
  const offline = await testPhone(url, {}, ({ signal }) => signal.set(false));
  await offline.convoys.join(inviteOf(leader));
  const member = await offline.relaunch();
  expect(member.convoys.state).toMatchObject({ ride: null, queued: { nickname: "Sweep" } });
  member.phone.signal.set(true);
  await eventually(() => expect(seenBy(leader, member)).toMatchObject({ nickname: "Sweep", role: "member" }));
});

test("positions go out every 5 s moving and every 30 s standing, with the screen off", async () => {
  const { phone, realtime } = await leaderOn(url);
  await phone.vehicle.drive([CAMP, northOfCamp(5000)]);
  phone.onScreen.set(false);
  const emit = vi.spyOn(realtime, "emit");
  await phone.vehicle.pass(60);
  expect(emit).toHaveBeenCalledTimes(12);
  phone.vehicle.driving.set(false);
  await phone.vehicle.pass(10);
  emit.mockClear();
  await phone.vehicle.pass(120);
  expect(emit).toHaveBeenCalledTimes(4);

  phone.clock.move(25 * HOUR);
  await phone.vehicle.pass(60);
  expect(emit).toHaveBeenCalledTimes(4);
  expect(phone.receiver.mode).toBe("off");
});

test("grey goes by the server's clock, whatever the phones' clocks say, and the leader is told once", async () => {
  const leader = await leaderOn(url, {}, ({ clock }) => clock.move(5 * HOUR));
  const member = await memberOf(leader, url, {}, ({ clock }) => clock.move(-9 * HOUR));
  const grey = () => isGrey(seenBy(leader, member), rideOf(leader).roster.state.now);
  member.phone.clock.move(-HOUR);
  await member.phone.vehicle.place(CAMP);
  await eventually(() => expect(grey()).toBe(false));
  leader.phone.clock.move(HOUR);
  await leader.phone.vehicle.place(CAMP);
  expect(grey()).toBe(false);

  // Only the server's time can be moved on, and that takes every socket's heartbeat with it.
  member.phone.signal.set(false);
  const realNow = Date.now;
  onTestFinished(() => void (Date.now = realNow));
  for (const laterMs of [65_000, 130_000]) {
    const before = rideOf(leader).roster.state.now;
    leader.phone.signal.set(false);
    Date.now = () => realNow() + laterMs;
    const looked = vi.spyOn(rideOf(leader).lookout, "look").mockClear();
    leader.phone.signal.set(true);
    await eventually(() => expect(looked).toHaveBeenCalled());
    expect(rideOf(leader).roster.state.now - before).toBeLessThan(HOUR);
  }
  expect(grey()).toBe(true);
  expect(heard(leader, "said: Lost contact")).toEqual(["said: Lost contact with Sweep"]);
});

test("a phone that loses its signal says so once, and keeps everyone's last position across a restart", async () => {
  const leader = await leaderOn(url);
  const member = await memberOf(leader);
  await Promise.all([leader.phone.vehicle.place(CAMP), member.phone.vehicle.place(CAMP)]);
  await eventually(() => expect(seenBy(leader, member).lastLat).toBe(CAMP.lat));
  leader.phone.signal.set(false);
  await leader.phone.vehicle.pass(300);
  expect(heard(leader, "said")).toEqual(["said: No connection to the convoy"]);
  const again = await leader.relaunch();
  expect(seenBy(again, member).lastLat).toBe(CAMP.lat);
  expect(isGrey(seenBy(again, member), rideOf(again).roster.state.now)).toBe(true);
});

test("the trail is the driven line, through a dead zone and a kill, and a straggler is reported", async () => {
  const first = await leaderOn(url);
  const member = await memberOf(first);
  const hairpin = [CAMP, northOfCamp(6000), travel(northOfCamp(6000), 90, 200), travel(CAMP, 90, 200)];
  await member.phone.vehicle.place(northOfCamp(100));
  first.phone.signal.set(false);
  await rideOf(first).trail.go();
  await first.phone.vehicle.drive(hairpin, 21);
  await first.phone.vehicle.pass(300);
  const leader = await first.relaunch();
  await leader.phone.vehicle.drive(hairpin, 21, 6300);
  await leader.phone.vehicle.pass(285);
  leader.phone.signal.set(true);

  await eventually(() => expect(rideOf(member).trail.state.points).toEqual(rideOf(leader).trail.state.points));
  expect(new MeasuredLine(rideOf(member).trail.state.points).lengthM).toBeCloseTo(12_200, -2);
  await eventually(() =>
    expect(heard(leader, "said: Sweep")).toEqual([expect.stringMatching(/more than 2.0\skm behind/)]),
  );
  expect(gapBetween(rideOf(leader).lookout.state.alongM, seenBy(leader, leader), seenBy(leader, member))).toEqual({
    side: "behind",
    metres: expect.closeTo(12_100, -2),
  });
});

test("following the leader guides along the trail as it grows, with the off-track alert", async () => {
  const leader = await leaderOn(url);
  const member = await memberOf(leader);
  const road = [CAMP, northOfCamp(5000)];
  await rideOf(leader).trail.go();
  await leader.phone.vehicle.drive(road, 25);
  await leader.phone.vehicle.pass(10);
  await eventually(() => expect(rideOf(member).trail.state.points.length).toBeGreaterThan(3));
  await member.guide.start(trailCourse(rideOf(member)));
  await leader.phone.vehicle.pass(40);
  await eventually(() => expect(member.guide.state.guidance.line.lengthM).toBeGreaterThan(1000));

  await member.phone.vehicle.drive(road, 25);
  await member.phone.vehicle.pass(24);
  expect(member.guide.state.guidance.state).toMatchObject({
    arrived: false,
    progress: { alongM: expect.closeTo(600, -2) },
  });
  member.phone.vehicle.stray(80);
  await member.phone.vehicle.pass(14);
  expect(heard(member, "sound: warning")).toHaveLength(1);

  member.phone.signal.set(false);
  expect((await member.relaunch()).guide.state.guidance.line.lengthM).toBeGreaterThan(1000);
});

test("a launch waits for neither the trail nor the voice messages, and both follow it with no signal or fix", async () => {
  const first = await leaderOn(url);
  await first.talk.send(rideOf(first).seat.key, mumble(1));
  await eventually(() => expect(rideOf(first).radio.state.notes).toHaveLength(1));
  first.phone.signal.set(false);
  await rideOf(first).trail.go();
  await first.phone.vehicle.drive([CAMP, northOfCamp(5000)], 25);
  await first.phone.vehicle.pass(10);
  const heldBy = (app) => [rideOf(app).trail.state.points, rideOf(app).radio.state.notes];
  expect(heldBy(first)[0].length).toBeGreaterThan(5);

  const leader = await first.relaunch();
  expect(heldBy(leader)).toEqual([[], []]);
  leader.phone.clock.move(2000);
  await eventually(() => expect(heldBy(leader)).toEqual(heldBy(first)));
});

test("members get the leader's route once, and the leader gets no copy", async () => {
  const leader = await leaderOn(url);
  const { id } = await leader.routes.save({ ...A_ROUTE, source: "planned" });
  await rideOf(leader).route.attach(id);
  await eventually(() => expect(rideOf(leader).route.state.routeId).toBe(id));
  const first = await memberOf(leader);
  await eventually(() => expect(rideOf(first).route.state.isNews).toBe(true));
  const member = await first.relaunch();
  await rideOf(member).route.catchUp();
  const { seat } = rideOf(leader);
  await leader.convoys.leave();
  await leader.convoys.take(seat);
  await eventually(() => expect(rideOf(leader).route.state).toMatchObject({ routeId: id, isNews: false }));
  for (const { routes } of [leader, member]) expect(await routes.list()).toMatchObject([{ name: A_ROUTE.name }]);
});

test("a seat outlasts signing in and out, and leaving needs no signal", async () => {
  const leader = await leaderOn(url);
  const member = await memberOf(leader);
  await signIn(member);
  await member.account.signOut();
  await member.phone.vehicle.place(CAMP);
  await eventually(() => expect(seenBy(leader, member).lastLat).toBe(CAMP.lat));

  member.phone.signal.set(false);
  await member.convoys.leave();
  await eventually(() => expect(member.phone.receiver.mode).toBe("off"));
  member.phone.signal.set(true);
  await eventually(() => expect(rideOf(leader).roster.state.members).toHaveLength(1));
});

test("leaving and joining again with no signal ends up in the convoy", async () => {
  const leader = await leaderOn(url);
  const member = await memberOf(leader);
  member.phone.signal.set(false);
  await member.convoys.leave();
  await member.convoys.join(inviteOf(leader, "Back again"));
  member.phone.signal.set(true);
  await eventually(() => expect(seenBy(member, member).nickname).toBe("Back again"));
  expect(await member.convoys.seats()).toHaveLength(1);
});

test("the lead can be handed over, and the new leader can end the convoy", async () => {
  const leader = await leaderOn(url);
  const heir = await memberOf(leader);
  await signIn(heir);
  await rideOf(leader).trail.go();
  await rideOf(leader).lead.handOver(rideOf(heir).seat.memberId);
  await eventually(() => expect([seenBy(leader, leader).role, seenBy(heir, heir).role]).toEqual(["member", "leader"]));
  expect(rideOf(leader).trail.state.laying).toBe(false);
  await heir.convoys.end(rideOf(heir));
  await eventually(() => expect(leader.convoys.state).toMatchObject({ ride: null, notice: { code: "convoy.ended" } }));
});
