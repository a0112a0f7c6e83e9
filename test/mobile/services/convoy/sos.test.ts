import { planRescue } from "@twotrack/core/convoy/rescue";
import { distanceM, travel } from "@twotrack/core/geo/point";
import { flatOut } from "@twotrack/core/work/pace";
import { nextStepOf } from "@twotrack/mobile/services/guide/nextStep";
import { expect, inject, test, vi } from "vitest";
import { socketPush } from "../../../../dev/standins/push";
import { mumble } from "../../../../dev/standins/voice";
import { testPhone } from "../../../support/phone";
import { activeAlerts, CAMP, eventually, heard, leaderOn, memberOf, rideOf } from "../../../support/riders";
import { testServer } from "../../../support/server";

const { url } = await testServer();

test("an SOS waits for a signal across a restart, goes through its three states, and stays until resolved", async () => {
  const locked = await leaderOn(url);
  const stranded = await memberOf(locked);
  await Promise.all([locked.phone.vehicle.place(CAMP), stranded.phone.vehicle.place(CAMP)]);
  locked.phone.onScreen.set(false);
  stranded.phone.signal.set(false);
  stranded.phone.clock.move(600_000);
  await stranded.sos.raise(rideOf(stranded));
  const sender = await stranded.relaunch();
  expect(activeAlerts(sender)).toMatchObject([{ delivered: false }]);

  sender.phone.signal.set(true);
  await eventually(() => expect(activeAlerts(sender)).toMatchObject([{ delivered: true, seenBy: 0 }]));
  await eventually(() =>
    expect(activeAlerts(locked)).toMatchObject([{ ...CAMP, positionAgeS: expect.closeTo(600, -1) }]),
  );
  expect(heard(locked, "notified")).toEqual(["notified (alarm): SOS from Sweep: 42.50000, 1.50000"]);
  await locked.phone.vehicle.pass(12);
  expect(heard(locked, "sound: alarm").length).toBeGreaterThan(1);

  const leader = await locked.relaunch();
  await leader.sos.putAside();
  await eventually(() => expect(activeAlerts(sender)).toMatchObject([{ seenBy: 1 }]));
  await expect(leader.convoys.end(rideOf(leader))).rejects.toThrow("convoy.sosActive");

  sender.phone.signal.set(false);
  await leader.sos.resolve(activeAlerts(leader)[0]);
  await eventually(() => expect(leader.outbox.state.items).toEqual([]));
  sender.phone.signal.set(true);
  await eventually(() => expect(activeAlerts(sender)).toEqual([]));
});

test("an SOS passes a voice message that is under way", async () => {
  const leader = await leaderOn(url);
  const { talk, sos, realtime, outbox } = leader;
  const request = vi.spyOn(realtime, "request");
  await talk.send(rideOf(leader).seat.key, mumble(20));
  const waitingThen = new Promise((resolve) =>
    sos.store.subscribe(({ alerts }) => alerts[0].delivered && resolve(outbox.state.items.map(({ kind }) => kind))),
  );
  await sos.raise(rideOf(leader));
  expect(await waitingThen).toContain("voice");
  expect(request.mock.calls[0][0]).toBe("voice");
});

test("an SOS goes out with a full disk and no position", async () => {
  const leader = await leaderOn(url);
  const sender = await memberOf(leader);
  vi.spyOn(sender.device.keyValues, "set").mockRejectedValue(new Error("Disk full"));
  await sender.sos.raise(rideOf(sender));
  await eventually(() =>
    expect(heard(leader, "notified")).toEqual(["notified (alarm): SOS from Sweep: Position unknown"]),
  );
});

test("one that the server refuses says that nobody was alerted", async () => {
  const leader = await leaderOn(url);
  const sender = await memberOf(leader);
  sender.phone.signal.set(false);
  await leader.convoys.end(rideOf(leader));
  await sender.sos.raise(rideOf(sender));
  sender.phone.signal.set(true);
  await eventually(() => expect(sender.convoys.state.notice).not.toBeNull());
  await eventually(() => expect(activeAlerts(sender)).toMatchObject([{ refusal: { code: "convoy.ended" } }]));
  expect(heard(sender, "said")).toContain("said: Nobody was alerted");
});

test("one that is called off before it was sent alarms nobody", async () => {
  const leader = await leaderOn(url);
  const sender = await memberOf(leader);
  sender.phone.signal.set(false);
  await sender.sos.raise(rideOf(sender));
  await sender.sos.resolve(activeAlerts(sender)[0]);
  const id = await sender.sos.raise(rideOf(sender));
  sender.phone.signal.set(true);
  await eventually(() => expect(leader.sos.state.alerts).toMatchObject([{ id }]));
});

test("one that waits for a signal is still sent after signing out", async () => {
  const sender = await leaderOn(url);
  const member = await memberOf(sender);
  sender.phone.signal.set(false);
  await sender.sos.raise(rideOf(sender));
  await sender.account.signOut();
  sender.phone.signal.set(true);
  await eventually(() => expect(activeAlerts(member)).toHaveLength(1));
});

test("a join that waited for a signal does not take its driver away from their own SOS", async () => {
  const [leader, other] = [await leaderOn(url), await leaderOn(url)];
  const sender = await memberOf(leader);
  const { seat } = rideOf(sender);
  sender.phone.signal.set(false);
  await sender.convoys.join({ code: rideOf(other).seat.convoy.inviteCode, nickname: "Sweep", vehicleLabel: "" });
  await sender.sos.raise(rideOf(sender));
  sender.phone.signal.set(true);
  await eventually(() => expect(sender.convoys.state.queued).toBeNull());
  expect(sender.convoys.state).toMatchObject({ seat: { key: seat.key }, notice: { code: "convoy.sosActive" } });
  await eventually(() => expect(activeAlerts(sender)).toMatchObject([{ delivered: true }]));
});

test("beyond the trails, guidance gives a bearing and a distance", async () => {
  const { reader, trip, guide, phone, words } = await testPhone(url);
  const { course } = await planRescue(reader, trip.profileNow(), CAMP, travel(CAMP, 45, 400), flatOut);
  await guide.start({ ...course, name: "Sweep" });
  await eventually(() => expect(phone.receiver.mode).toBe("background"));
  await phone.vehicle.place(CAMP);
  expect(nextStepOf(words.state, guide.state.guidance, CAMP)).toMatchObject({
    headline: "400\u00A0m",
    text: expect.stringContaining("(45°)"),
  });
});

test("with a push gateway, the push and the app's own notification are one", async () => {
  const leader = await leaderOn(url, {}, ({ device }) => Object.assign(device, socketPush(device)));
  const sender = await memberOf(leader);
  await sender.phone.vehicle.place(CAMP);
  await sender.sos.raise(rideOf(sender));
  await eventually(() => expect(heard(leader, "notified")).toHaveLength(2));
  expect(leader.phone.notifications.shown.current()).toMatchObject([{ body: "42.50000, 1.50000" }]);
});

test("the route to someone follows the trails and ends in a straight line, which is all there is with no map", async () => {
  const { reader, trip } = await testPhone(url);
  const { waypoints } = inject("island").samples.route;
  const stuck = travel(waypoints[1], 45, 200);
  const { course, leavesTrailAt } = await planRescue(reader, trip.profileNow(), waypoints[0], stuck, flatOut);
  expect(distanceM(course.geometry.at(-1), stuck)).toBeLessThan(1);
  expect(distanceM(leavesTrailAt, stuck)).toBeLessThan(250);
  expect(course.straightSpans).toMatchObject([{ toM: course.distanceM }]);
  expect(
    await planRescue(reader, trip.profileNow(), { lat: 10, lon: 10 }, { lat: 10.01, lon: 10 }, flatOut),
  ).toMatchObject({
    leavesTrailAt: null,
    course: { straightSpans: [{ fromM: 0 }] },
  });
});
