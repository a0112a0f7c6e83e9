import { travel } from "@twotrack/core/geo/point";
import { choose, count, goOffline, trailWith } from "./support/layers";
import { expect, test } from "./support/test";

test.use({
  launchOptions: ({ launchOptions }, provide) =>
    provide({
      ...launchOptions,
      args: ["--use-angle=swiftshader", "--enable-unsafe-swiftshader", "--disable-gpu-compositing"],
    }),
});

test("3D shows the terrain, a track, a convoy and a route with no signal, and gives way to the flat view when it fails", async ({
  app,
}) => {
  await goOffline(app);
  const track = await trailWith(app, "tracktype", "grade3");
  await app.signal(true);
  await app.page.evaluate(
    async ([behind, ahead]) => {
      const { fleet, phone, services } = window.simulator;
      const code = await fleet.addLeader(ahead);
      await services.convoys.join({ code, nickname: "Sweep", vehicleLabel: "Enduro" });
      await phone.vehicle.drive(behind, 20);
      await services.recorder.start();
      await Promise.all([phone.vehicle.pass(40), fleet.pass(40)]);
    },
    [
      [travel(track, 220, 750), track],
      [track, travel(track, 90, 600)],
    ],
  );
  await app.panTo(track, 14);
  await expect(app.map.getByAltText("Ibex")).toBeInViewport();
  await app.signal(false);
  await choose(app, "3D terrain");
  const terrain = app.page.getByTestId("terrain");
  await expect(terrain).toHaveAttribute("aria-busy", "false", { timeout: 120_000 });
  await expect(terrain.getByAltText("Your position")).toBeVisible();
  expect(await count(app, 0xb5d39b, 25)).toBeGreaterThan(3000);
  expect(await count(app, 0x7a3410, 25)).toBeGreaterThan(50);
  await expect(terrain.getByAltText("Ibex")).toBeInViewport();
  expect(await count(app, 0xdc2626, 20)).toBeGreaterThan(320);
  await app.shot("terrain-convoy");

  await app.page.mouse.move(150, 300);
  await app.page.mouse.down();
  await expect(app.text("Route Planner")).toBeVisible();
  await app.page.mouse.up();
  await expect(terrain.getByAltText("Waypoint 1")).toBeVisible();
  await app.page.mouse.click(200, 660);
  await expect(app.button("Save route")).toBeVisible();
  // The summary has grown over the place, which slides to the middle of what is left.
  await expect.poll(async () => (await terrain.getByAltText("Waypoint 2").boundingBox()).y).toBeLessThan(320);
  await expect(terrain.getByAltText("Waypoint 2")).toBeInViewport();
  await expect.poll(() => count(app, 0x7c3aed, 20), { timeout: 120_000 }).toBeGreaterThan(60);
  await app.shot("terrain");

  await terrain
    .locator("canvas")
    .evaluate((canvas) => canvas.getContext("webgl2").getExtension("WEBGL_lose_context").loseContext());
  await expect(app.text(/flat again/)).toBeVisible();
  await app.painted();
});
