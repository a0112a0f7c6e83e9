import { expect, test } from "@playwright/test";
import { App } from "./support/app";
import { launchServer } from "./support/server";

const folder = process.env.ANDORRA_DIR;
const START = { lat: 42.5445, lon: 1.4755 };
const FINISH = { lat: 42.5555, lon: 1.4965 };

test("on real data: download, lose the server, plan over dirt tracks and be guided to the end", async ({ page }) => {
  const server = await launchServer(`${folder}/andorra.osm.pbf`, folder);
  const app = new App(page);
  const view = { lat: 42.532, lon: 1.494 };
  try {
    await app.open(server.url);
    await app.panTo(view, 13);
    await app.downloadView("La Massana");
  } finally {
    await server.stop();
  }
  await app.relaunch();
  await app.panTo(view, 13);
  await app.painted();
  await app.shot("andorra-map");

  await app.plan([START, FINISH]);
  const { unpavedM, distanceM } = await page.evaluate(() => window.simulator.services.planner.state.course);
  expect(unpavedM).toBeGreaterThan(2000);
  await app.shot("andorra-planner");
  await app.saveRoute("Pal to Erts");
  await app.tap("Navigate");
  await expect(page.getByTestId("remaining")).toBeVisible();
  await app.driveGuidedRoute();
  await app.pass(200);
  await app.painted();
  await app.shot("andorra-navigation");
  await app.pass(distanceM / 8);
  await expect(app.text("You have arrived")).toBeVisible();

  const heard = await app.heard();
  expect(heard.filter((line) => /^said: In .*(left|right)/.test(line)).length).toBeGreaterThan(1);
  expect(heard.at(-1)).toBe("said: You have arrived");
  expect(app.errors).toEqual([]);
});
