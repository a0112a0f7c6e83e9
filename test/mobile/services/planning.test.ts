import { VEHICLE_PRESETS } from "@twotrack/core/contract/vehicle";
import { Router } from "@twotrack/core/routing/router";
import { verdictOf } from "@twotrack/core/routing/verdict";
import { Format } from "@twotrack/mobile/services/base/format";
import { namedLike } from "@twotrack/mobile/services/routes/search";
import { readSize, typedSize } from "@twotrack/mobile/services/vehicles/sizes";
import { expect, inject, onTestFinished, test, vi } from "vitest";
import { testPhone } from "../../support/phone";
import { testServer } from "../../support/server";

const { url } = await testServer();
const { waypoints } = inject("island").samples.route;

async function settled({ planner }) {
  await expect.poll(() => planner.state.routing, { timeout: 20_000 }).toBe(false);
  return planner.state.course;
}

async function planning() {
  const app = await testPhone(url);
  app.planner.begin(waypoints);
  await settled(app);
  return app;
}

test("inserting keeps the line, moving routes two legs, and another vehicle routes them all", async () => {
  const app = await planning();
  const { planner, vehicles } = app;
  const { distanceM } = planner.state.course;
  planner.insert(1);
  expect((await settled(app)).distanceM).toBeCloseTo(distanceM, -1);

  const leg = vi.spyOn(Router.prototype, "leg");
  onTestFinished(() => leg.mockRestore());
  planner.change(1, planner.state.legs[0].leg.line.pointAt(500));
  await settled(app);
  await vehicles.change(vehicles.active.id, { name: "Only renamed" });
  expect(leg).toHaveBeenCalledTimes(2);
  await vehicles.change(vehicles.active.id, VEHICLE_PRESETS.enduro);
  await settled(app);
  expect(leg.mock.contexts.slice(2).map(({ profile }) => profile.vehicle.kind)).toEqual(waypoints.map(() => "enduro"));
});

test("a straight leg stays the same leg when the plan is reversed, and a loop closes once", async () => {
  const app = await planning();
  const { planner } = app;
  planner.change(1, { straight: true });
  planner.reverse();
  planner.closeLoop();
  planner.closeLoop();
  await settled(app);
  expect(planner.state.legs.map(({ leg }) => leg.straight)).toEqual([false, true, false]);
  expect(planner.state.waypoints.at(-1)).toEqual(waypoints.at(-1));
});

test("a cancelled search keeps the plan, which survives a kill with its choices", async () => {
  const app = await planning();
  await app.trip.change({ prefer: "paved", maxDifficulty: 5, avoidProtected: false });
  app.planner.closeLoop();
  app.planner.cancel();
  expect(await settled(app)).toBeNull();
  await app.routes.list();

  const next = await app.relaunch();
  expect(next.planner.hasUnsavedWork).toBe(true);
  expect(next.trip.profile().prefer).toBe("paved");
  await next.planner.route();
  expect(next.planner.state.course.waypoints).toEqual([...waypoints, waypoints[0]]);
});

test("vehicles are kept, one is always active, and a date that has passed gives way to today", async () => {
  const app = await testPhone(url);
  const first = app.vehicles.active;
  const truck = await app.vehicles.add({ ...VEHICLE_PRESETS.truck, name: "Camper" });
  await app.vehicles.activate(truck.id);
  await expect(app.vehicles.change(truck.id, { widthM: 250 })).rejects.toThrow();
  await app.trip.change({ date: "2001-01-01" });

  const { vehicles, trip } = await app.relaunch();
  expect(trip.profile()).toMatchObject({ vehicle: VEHICLE_PRESETS.truck, date: trip.today() });
  await vehicles.remove(truck.id);
  expect(vehicles.active).toEqual(first);
  await expect(vehicles.remove(first.id)).rejects.toThrow("vehicles.lastOne");
});

test("a planned route is checked whole, with the same turns, and not at all without a map", async () => {
  const app = await planning();
  const route = await app.routes.save({ ...app.planner.state.course, name: "Tour", source: "planned" });
  const check = await app.routeChecks.check(route, app.trip.profile());
  expect(verdictOf(check)).toMatchObject({ blocks: 0, uncheckedM: 0 });
  expect(check.manoeuvres).toEqual(route.manoeuvres.map((one) => ({ ...one, atM: expect.closeTo(one.atM, -1) })));

  const offline = await app.relaunch((phone) => phone.signal.set(false));
  expect((await offline.routeChecks.check(route, app.trip.profile())).unchecked).toEqual([
    { cause: "noMap", fromM: 0, toM: route.distanceM },
  ]);
});

test("routes stay on the map after a kill, less those that were deleted", async () => {
  const app = await planning();
  const save = (name) => app.routes.save({ ...app.planner.state.course, name, source: "planned" });
  const saved = [await save("Kept"), await save("Deleted")];
  for (const { id } of saved) await app.shownRoutes.show(id, true);
  await app.routes.remove(saved[1].id);
  expect(await (await app.relaunch()).shownRoutes.load()).toMatchObject([{ name: "Kept" }]);
});

test("a search ignores case, accents and the order of words", () => {
  const routes = [{ name: "Col d'Ordinò, day 2" }, { name: "Ordino (short)" }];
  expect(namedLike(routes, " DAY ordino")).toEqual([routes[0]]);
  expect(namedLike([{ name: "Maira-Kammstraße" }], "kammstrasse")).toHaveLength(1);
  expect(namedLike(routes, "(")).toEqual([routes[1]]);
});

test("sizes are typed with a comma or a point, in the driver's units", () => {
  const [german, imperial] = [new Format("de", "metric"), new Format("en", "imperial")];
  expect(["2,35", "2.35", "2 m", ""].map((text) => readSize("heightM", text, german))).toEqual([2.35, 2.35, NaN, NaN]);
  expect(typedSize("weightT", 3, imperial)).toBe("6614");
  expect(readSize("widthM", "6.5", imperial)).toBeCloseTo(1.98);
  for (const pounds of ["66,000", "66.000", "66 000", "66000,0"])
    expect(readSize("weightT", pounds, imperial)).toBeCloseTo(29.94);
});
