import { expect, inject, test } from "vitest";
import { testPhone } from "../../support/phone";
import { testServer } from "../../support/server";

const { url } = await testServer();

async function withRoute(host?) {
  const app = await testPhone(url, host);
  app.planner.begin(inject("island").samples.route.waypoints);
  await app.planner.route();
  return { app, route: await app.routes.save({ ...app.planner.state.course, name: "Tour", source: "planned" }) };
}

test("a record that can't be read is set aside, and the rest open", async () => {
  const { app, route } = await withRoute();
  await app.device.keyValues.set("route/broken", '{"version":1,"data":{"na');
  const next = await app.relaunch();
  expect(await next.routes.list()).toMatchObject([{ id: route.id, distanceM: route.distanceM }]);
  const keptAside = (await next.device.keyValues.keys()).filter((key) => key.startsWith("unreadable/route/broken"));
  expect(await next.device.keyValues.getMany(keptAside)).toEqual(['{"version":1,"data":{"na']);
});

test("saving on a full disk says so, and keeps the earlier version", async () => {
  const { app, route } = await withRoute();
  app.phone.disk.freeBytes = 500;
  await expect(app.routes.save({ ...route, name: "Changed" })).rejects.toThrow("common.diskFull");
  expect(await (await app.relaunch()).routes.get(route.id)).toMatchObject({ name: "Tour", geometry: route.geometry });
});

test("guidance speaks German with the screen off, repeats its alert until muted, and survives a kill", async () => {
  const { app, route } = await withRoute({ languages: ["fr", "de"] });
  const { vehicle, log, onScreen, receiver } = app.phone;
  const warnings = () => log.current().filter((line) => line === "sound: warning").length;
  await app.guide.start(route);
  await expect.poll(() => receiver.mode).toBe("background");
  onScreen.set(false);
  await vehicle.drive(route.geometry);
  await vehicle.pass(700);
  expect(log.current()).toContainEqual(expect.stringMatching(/^said: In \d+ Metern .*(links|rechts)/));

  vehicle.stray(400);
  await vehicle.pass(55);
  expect(warnings()).toBe(2);
  app.guide.mute(true);
  await vehicle.pass(60);
  expect(warnings()).toBe(2);

  const { guidance } = (await app.relaunch()).guide.state;
  expect(Math.abs(guidance.state.remainingM - app.guide.state.guidance.state.remainingM)).toBeLessThan(110);
});
