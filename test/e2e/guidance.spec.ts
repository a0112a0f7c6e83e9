import { expect, test } from "./support/test";

/** Saves the sample route as a bare line, as an import would, and starts guidance on it. */
async function navigate(app, waypoints) {
  await app.page.evaluate(async (waypoints) => {
    const { planner, routes } = window.simulator.services;
    planner.begin(waypoints);
    await planner.route();
    const named = [{ ...waypoints[1], name: "Lunch" }];
    await routes.save({ ...planner.state.course, name: "Club run", source: "gpx", manoeuvres: [], waypoints: named });
    planner.begin([]);
  }, waypoints);
  await app.tab("Routes");
  await app.tap(/^Club run/);
  await app.tap("Navigate");
}

test("a track is driven with turns, trip figures, a way round and a way back, across a kill", async ({
  app,
  server,
}) => {
  await navigate(app, server.samples.route.waypoints);
  await expect(app.text(/^No offline map for [\d.]+\skm of this route/)).toBeVisible();
  await app.shot("guide-start");
  await app.tap("Download the map along the route");
  await app.tap("Download");
  await expect(app.text(/^No offline map for/)).toBeHidden();

  await app.driveGuidedRoute();
  await app.pass(60);
  await app.stray(0);
  await expect(app.page.getByTestId("next-step")).toContainText(/left|right|roundabout|straight/);
  await expect(app.text(/^Arrive \d\d:\d\d/)).toBeVisible();
  await app.tap("Trip and detours");
  await expect(app.text(/^Next waypoint in/)).toBeVisible();
  expect(parseFloat(await app.figure("Trip"))).toBeGreaterThan(400);
  expect(parseFloat(await app.figure("Climb ahead"))).toBeGreaterThan(0);
  await app.shot("guide-details");
  await app.tap("Reset the trip meter");
  await expect.poll(() => app.figure("Trip")).toMatch(/^0\sm/);

  await app.tap("Blocked ahead");
  await expect(app.text(/^Detour: .* to your route/)).toBeVisible();
  await app.shot("guide-detour");
  await app.pass(1);
  await app.relaunch();
  await app.tap("Cancel the detour");

  await app.driveGuidedRoute();
  await app.stray(150);
  await app.pass(16);
  await app.shot("guide-off");
  await app.tap("Route me back");
  await expect(app.text(/^\d+\sm to your route/)).toBeVisible();

  await app.tap("Trip and detours");
  await app.tap("Reverse direction");
  await expect(app.text(/^Next fuel in/)).toBeAttached();
});
