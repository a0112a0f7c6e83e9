import { saveSamples } from "./support/routes";
import { expect, test } from "./support/test";

const VIEW = { lat: 44.585, lon: -24.68 };

test("a plan is for the chosen vehicle and date, and its legs can be edited", async ({ app, server }) => {
  const { page } = app;
  await app.panTo(VIEW, 11.3);
  await app.plan(server.samples.route.waypoints.slice(0, 2));
  const kilometres = async () => parseFloat(await app.figure("Distance"));
  await app.shot("planner");
  await app.tap(/^Route options: My 4x4 · Today · Offroad/);
  await page.getByRole("radio", { name: "Shortest" }).click();
  await app.shot("options");
  await app.tap(/Date of the trip/);
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /\d{4}$/ })
    .last()
    .click();
  await app.shot("calendar");
  await page.getByRole("radio", { name: /day, 15 / }).click();
  await app.tap(/^My 4x4/);
  await app.tap("Add a vehicle");
  await app.tap("Enduro");
  await page.getByRole("textbox", { name: "Width (m)" }).fill("95");
  await expect(app.text(/Type a number from 0.3\sm to 4\sm/)).toBeVisible();
  await app.shot("vehicle");
  await page.getByRole("textbox", { name: "Width (m)" }).fill("0,95");
  await app.tap("Use for routes");
  await app.tap("Back");
  await expect(app.button(/^Enduro/)).toContainText(/0\.95\sm/);
  await app.shot("vehicles");
  await app.tap("Back");
  await app.tap("Back");
  await expect(app.button(/^Route options: Enduro · 15 .* · Shortest/)).toBeVisible();

  const oneWay = await kilometres();
  await app.map.getByAltText("Insert a stop between 1 and 2").click();
  await expect(app.map.getByAltText("Waypoint 3")).toBeVisible();
  await app.tap("Details");
  await app.tap("Close the loop");
  await expect.poll(kilometres).toBeCloseTo(2 * oneWay, 0);
  const loop = await kilometres();
  await app.tap("Go straight from 1 to 2");
  await expect.poll(kilometres).toBeLessThan(loop);
  await app.tap("Reverse");
  await expect(app.button("Follow trails from 3 to 4")).toBeAttached();
  await app.shot("legs");
});

test("the check says what it could not check, and shows a finding on the map", async ({ app }) => {
  await saveSamples(app);
  await app.tab("Routes");
  await app.tap(/^Côte track/);
  await expect(app.button(/km not checked/)).toBeVisible();
  await app.shot("route");
  await app.tap(/km not checked/);
  expect(parseFloat(await app.figure("Not checked"))).toBeGreaterThan(1);
  expect(parseFloat(await app.figure("Gravel"))).toBeGreaterThan(0);
  await app.shot("check");
  await app.page.getByRole("radio", { name: "Difficulty" }).click();
  await expect(app.page.getByRole("group", { name: /^Gravel:/ })).toBeHidden();
  await app.tap(/km not checked/);
  await app.shot("findings");
  await app.tap(/^Steepest: \d+/);
  await expect(app.map.getByAltText(/^Steepest/)).toBeInViewport();
  await expect(app.button("Close")).toBeInViewport();
  await app.shot("finding");
});

test("routes are searched, renamed, shown together on the map and deleted from the list", async ({ app }) => {
  await saveSamples(app);
  await app.tab("Routes");
  const search = app.page.getByLabel("Search routes");
  await search.fill("cote");
  await expect(app.button(/^Fell tour/)).toBeHidden();
  await app.tap("Actions for Côte track");
  await app.tap("Rename");
  await app.answerName("Shore");
  await expect(app.text("No route has that name")).toBeVisible();
  await search.fill("");
  for (const name of ["Shore", "Fell tour"]) {
    await app.tap(`Actions for ${name}`);
    await app.page.getByRole("switch", { name: "Show on the map", checked: false }).click();
  }
  await app.shot("routes");
  await app.tab("Map");
  for (const name of ["Shore", "Fell tour"]) await expect(app.map.getByAltText(name)).toBeInViewport();
  await app.shot("shown");
  await app.tab("Routes");
  await app.tap("Delete");
  await app.tap("Delete");
  await app.tab("Map");
  await expect(app.map.getByAltText("Shore")).toBeVisible();
  await expect(app.map.getByAltText("Fell tour")).toBeHidden();
});
