import { travel } from "@twotrack/core/geo/point";
import { noticeTime, standingOf } from "@twotrack/core/upkeep/due";
import { Format } from "@twotrack/mobile/services/base/format";
import { readMileage } from "@twotrack/mobile/services/upkeep/mileage";
import { MOST_SCHEDULED } from "@twotrack/mobile/services/upkeep/reminders";
import { afterAll, beforeEach, expect, test, vi } from "vitest";
import { phoneWithoutSignal } from "../../support/offlinePhone";

beforeEach(() => void vi.stubEnv("TZ", "Europe/Berlin"));
afterAll(() => void vi.unstubAllEnvs());

async function garage() {
  const app = await phoneWithoutSignal();
  const { clock, notifications } = app.phone;
  const goTo = (instant: string) => clock.move(Date.parse(instant) - clock.now());
  goTo("2030-03-20T12:00Z");
  const draft = {
    vehicleId: app.vehicles.active.id,
    type: "service",
    dueDate: "2030-04-03",
    dueKm: null,
    notifyDaysBefore: 7,
  } as const;
  return {
    ...app,
    goTo,
    add: (fields = {}) => app.reminders.save({ ...draft, ...fields }),
    edit: (fields = {}) => app.reminders.save({ ...app.reminders.state.reminders[0], ...fields }),
    pending: () => notifications.pending.current().map(({ at }) => new Date(at).toISOString().slice(0, 16)),
    notified: () => app.phone.log.current().filter((line) => line.startsWith("notified")),
  };
}

test.each([
  ["2030-04-03", 7, "2030-03-27T08:00Z"],
  ["2030-04-03", 3, "2030-03-31T07:00Z"],
  ["2030-10-30", 4, "2030-10-26T07:00Z"],
  ["2030-10-30", 3, "2030-10-27T08:00Z"],
])("due on %s with %i days' notice is 09:00 local time", (dueDate, notifyDaysBefore, instant) => {
  expect(noticeTime({ dueDate, notifyDaysBefore })).toBe(Date.parse(instant));
  expect(standingOf({ dueDate, notifyDaysBefore, dueKm: null }, Date.parse(instant), null)).toMatchObject({
    daysLeft: notifyDaysBefore,
    urgency: "soon",
  });
});

test("editing moves the notification, and deleting the reminder or its vehicle cancels it", async () => {
  const { add, edit, pending, reminders, vehicles } = await garage();
  await add();
  expect(pending()).toEqual(["2030-03-27T08:00"]);
  await edit({ notifyDaysBefore: 1 });
  expect(pending()).toEqual(["2030-04-02T07:00"]);
  await reminders.remove(reminders.state.reminders[0].id);
  expect(pending()).toEqual([]);

  const second = await vehicles.add({ ...vehicles.active, name: "Quad" });
  await add({ vehicleId: second.id, notifyDaysBefore: 0 });
  await add();
  await vehicles.remove(second.id);
  await expect.poll(() => reminders.state.reminders.length).toBe(1);
  expect(pending()).toEqual(["2030-03-27T08:00"]);
});

test("a time that has passed notifies at once, and only once", async () => {
  const { add, edit, pending, notified, relaunch } = await garage();
  await add();
  await edit({ notifyDaysBefore: 30 });
  await edit({ type: "insurance" });
  expect(notified()).toEqual([expect.stringContaining("Due on 3 Apr 2030")]);
  expect(pending()).toEqual([]);
  const again = await relaunch((phone) => phone.notifications.allowed.set("granted"));
  await again.reminders.review();
  expect(again.reminders.state.reminders).toMatchObject([{ type: "insurance" }]);
  expect(again.phone.notifications.shown.current()).toEqual([]);
});

test("a late permission and a new time zone take effect when the app comes back", async () => {
  const { add, pending, phone } = await garage();
  phone.notifications.allowed.set("refused");
  await add();
  expect(pending()).toEqual([]);
  phone.inSettings(() => phone.notifications.allowed.set("granted"));
  await expect.poll(pending).toEqual(["2030-03-27T08:00"]);
  phone.inSettings(() => vi.stubEnv("TZ", "Europe/Athens"));
  await expect.poll(pending).toEqual(["2030-03-27T07:00"]);
});

test("only the nearest are scheduled, and the rest follow", async () => {
  const { add, pending, goTo, reminders } = await garage();
  await add({ dueDate: "2031-01-08" });
  for (let count = 0; count < MOST_SCHEDULED; count++) await add();
  expect(pending()).toEqual(new Array(MOST_SCHEDULED).fill("2030-03-27T08:00"));
  goTo("2030-03-28T12:00Z");
  await reminders.review();
  expect(pending()).toEqual(["2031-01-01T08:00"]);
});

test("recorded tracks advance the odometer until a reminder by distance fires", async () => {
  const { add, notified, odometers, recorder, reminders, vehicles, phone } = await garage();
  const start = { lat: 46, lon: 11 };
  await add({ dueKm: 90_000 });
  await phone.vehicle.drive([start, travel(start, 0, 5000)], 20);
  await recorder.start();
  await phone.vehicle.pass(50);
  await odometers.type(vehicles.active.id, 89_499);
  await phone.vehicle.pass(100);
  expect(notified()).toEqual([]);
  await recorder.stop();
  await expect.poll(() => odometers.kmOf(vehicles.active.id)).toBeCloseTo(89_501, 1);
  await reminders.review();
  expect(notified()).toEqual([expect.stringMatching(/Due at 90,000\skm/)]);
});

test.each([
  ["84500", 84_500],
  ["84.500", 84_500],
  ["84 500,5", 84_500.5],
  ["1,084,500", 1_084_500],
  ["-5", NaN],
  ["1e9", NaN],
  ["", NaN],
])("a typed reading of %j is %d km", (typed, km) => expect(readMileage(typed, new Format("de", "metric"))).toBe(km));

test("a reading in miles is kept in kilometres", () => {
  expect(readMileage("1000", new Format("en", "imperial"))).toBeCloseTo(1609.344);
});
