import { expect, test } from "./support/test";

const VIEW = { lat: 44.585, lon: -24.68 };

test.beforeEach(({ app }) => app.panTo(VIEW, 11.3));

test("acceptance 2: a route of three waypoints is listed with the same distance after a relaunch", async ({
  app,
  server,
}) => {
  await app.plan(server.samples.route.waypoints);
  const distance = await app.figure("Distance");
  expect(parseFloat(distance)).toBeGreaterThan(9);
  await expect(app.page.getByRole("img", { name: /^Elevation profile/ })).toBeVisible();
  await app.saveRoute("Over the <b>fells</b>");
  await app.relaunch();
  await app.tab("Routes");
  await expect(app.button(/^Over the <b>fells<\/b>/)).toContainText(distance);
});

test("waypoints are dragged, reordered and deleted, and each step is undone", async ({ app, server }) => {
  const [first, second, third] = server.samples.route.waypoints;
  await app.plan([first, third]);
  const kilometres = async () => parseFloat(await app.figure("Distance"));
  const long = await kilometres();
  await app.dragMarker("Waypoint 2", second);
  await expect.poll(kilometres).toBeLessThan(long - 2);
  await app.tap("Undo");
  await expect.poll(kilometres).toBe(long);

  const metres = async (label) => parseFloat((await app.figure(label)).replace(",", ""));
  expect(await metres("Ascent")).toBeGreaterThan(await metres("Descent"));
  await app.tap("Details");
  await app.tap("Move waypoint 2 up");
  await expect.poll(async () => (await metres("Descent")) - (await metres("Ascent"))).toBeGreaterThan(0);
  await app.tap("Delete waypoint 1");
  await expect(app.text("Tap the map to add the next waypoint")).toBeVisible();
  await app.tap("Undo");
  await expect.poll(kilometres).toBe(long);
});

test("the panel's figures don't hide the waypoint that was just set", async ({ app, server }) => {
  const [first, second] = server.samples.route.waypoints;
  await app.panTo({ ...VIEW, lat: second.lat + 0.07 }, 11.3);
  expect((await app.pixelOf(second))[1]).toBeGreaterThan(560);
  await app.plan([first, second]);
  const lowerEdge = (locator) => locator.boundingBox().then(({ y, height }) => y + height);
  await expect
    .poll(async () => (await lowerEdge(app.button("Details"))) - (await lowerEdge(app.map.getByAltText("Waypoint 2"))))
    .toBeGreaterThan(100);
});

test("a leg that can't be routed says why, and becomes a straight line only when asked", async ({ app, server }) => {
  await app.plan(server.samples.route.waypoints.slice(0, 2));
  const atSea = { lat: 44.72, lon: -24.7 };
  await app.panTo({ ...atSea, lat: 44.7 }, 11);
  await app.tapMap(atSea);
  await expect(app.text("There is no trail near that point.")).toBeVisible();
  await expect(app.button("Save route")).toBeHidden();
  await app.tap("Use a straight line");
  await expect(app.button("Save route")).toBeVisible();
});

test("acceptance 6: 60 m off the route for 10 s brings the banner and the sound", async ({ app, server }) => {
  await app.plan(server.samples.route.waypoints.slice(0, 2));
  await app.saveRoute("Up the valley");
  await app.tap("Navigate");
  const card = app.page.getByTestId("next-step");
  await expect(card).toBeVisible();
  await app.driveGuidedRoute();
  await app.pass(20);
  await expect(card).toContainText(/\d\sk?m/);

  const soundedAfter = await app.page.evaluate(async () => {
    const { vehicle, log } = window.simulator.phone;
    vehicle.stray(60);
    await vehicle.pass(2);
    for (let seconds = 1; seconds < 30; seconds++) {
      await vehicle.pass(1);
      if (log.current().includes("sound: warning")) return seconds;
    }
  });
  expect(soundedAfter).toBe(10);
  await expect(card).toContainText("Off track");
  await expect(card).toContainText(/60\sm to the/);
  await app.stray(0);
  await expect(card).not.toContainText("Off track");
});
