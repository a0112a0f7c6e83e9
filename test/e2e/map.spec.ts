import sharp from "sharp";
import { App } from "./support/app";
import { nearlyLeave } from "./support/hands";
import { expect, test } from "./support/test";

const WOODED_HILLS = { lat: 44.625, lon: -24.64 };
const FAR_SIDE = { lat: 44.55, lon: -24.55 };

test("acceptance 1: a guest downloads an area, and sees tiles and terrain there with no signal", async ({ app }) => {
  await app.downloadView("West coast");
  await app.signal(false);
  await app.relaunch();
  await app.panTo(WOODED_HILLS, 14);
  await app.painted();

  const picture = await app.page.screenshot({ clip: { x: 90, y: 150, width: 210, height: 400 } });
  const pixels = await sharp(picture).removeAlpha().raw().toBuffer();
  const forest: number[] = [];
  for (let i = 0; i < pixels.length; i += 3)
    if (pixels[i + 1] > pixels[i] + 15 && pixels[i + 1] > pixels[i + 2] + 30) forest.push(pixels[i + 1]);
  forest.sort((a, b) => a - b);
  expect(forest.length).toBeGreaterThan((pixels.length / 3) * 0.4);
  // Only hillshade makes one forest that much darker on one slope than on another.
  expect(forest[Math.floor(forest.length * 0.9)] - forest[Math.floor(forest.length * 0.1)]).toBeGreaterThan(25);
  await expect(app.text("No offline map here")).toBeHidden();

  await app.panTo(FAR_SIDE, 14);
  await expect(app.text("No offline map here")).toBeVisible();
  await app.signal(true);
  await app.painted();
  await expect(app.text("No offline map here")).toBeHidden();
});

test("an area's size follows its corners, and its download waits, pauses, resumes and is deleted", async ({ app }) => {
  await app.panTo({ lat: 44.65, lon: -24.66 }, 11);
  await app.tab("More");
  await app.tap(/^Offline Areas/);
  await app.tap("Draw an area");
  const size = await app.text(/Download size/).textContent();
  await app.dragMarker("Corner 3", { lat: 44.65, lon: -24.66 });
  await nearlyLeave(app);
  await expect(app.text(/Download size/)).not.toHaveText(size);

  await app.tap("Download");
  await expect(app.text("Name this area")).toBeVisible();
  await app.signal(false);
  await app.answerName("North", "Download");
  await expect(app.text(/Waiting for a signal/)).toBeVisible();
  await app.tap("Pause");
  await app.signal(true);
  await expect(app.text(/Paused/)).toBeVisible();
  await app.tap("Resume");
  await expect(app.text(/Ready offline/)).toBeVisible();
  await app.tap("Delete North");
  await app.tap("Delete");
  await expect(app.text("No offline areas yet")).toBeVisible();
});

test("“Download this map” lies round a driver whom the panel has pushed up the screen", async ({ app, server }) => {
  await app.tap("Layers");
  await expect.poll(async () => (await app.pixelOf(server.samples.start))[1]).toBeLessThan(250);
  await app.tap("Download this map");
  await app.tap("Download");
  await app.answerName("Here", "Download");
  const [north, south] = await app.page.evaluate(() => window.simulator.services.areas.state.areas[0].bbox);
  expect((north + south) / 2).toBeCloseTo(server.samples.start.lat, 3);
});

test("the map zooms and turns, and works without the dot when location is refused", async ({ app }) => {
  const scale = app.page.getByRole("img", { name: /^Scale/ });
  await expect(app.map.getByAltText("Your position")).toBeVisible();
  await expect(scale).toHaveText(/1\skm/);
  await app.tap("Zoom out");
  await expect(scale).toHaveText(/2\skm/);
  await app.tap("Switch to heading up");
  await app.tap("Switch to north up");

  await app.page.evaluate(() => window.simulator.phone.receiver.permissions.foreground.set("refused"));
  await app.panTo(WOODED_HILLS, 13);
  await app.page.waitForTimeout(1500);
  await app.relaunch();
  await app.painted();
  await expect(app.map.getByAltText("Your position")).toBeHidden();
  await app.tap("Show my position");
  await app.tap("Open Settings");
  await expect.poll(() => app.heard()).toContain("opened: Settings");
});

test("the demo is labelled, and its simulator drives the sample route, strays and cuts the signal", async ({
  page,
  server,
}) => {
  const app = await new App(page).open(server.url, { demo: true });
  await expect(page.locator("body")).toHaveAttribute("data-map-label", /invented/);
  await app.tab("Routes");
  await app.tap(/^Demo: coast/);
  await app.tap("Navigate");
  const remaining = await page.getByTestId("remaining").textContent();
  await page.getByText("Simulator", { exact: true }).click();
  await page.getByLabel("Signal", { exact: true }).uncheck();
  await page.getByRole("slider", { name: /^Speed/ }).fill("20");
  await app.tap("Drive the route");
  await expect(page.getByTestId("remaining")).not.toHaveText(remaining);
  await page.getByLabel("Stray").check();
  await expect(page.getByTestId("next-step")).toContainText("Off track");
  await expect(page.getByRole("img", { name: "No signal" })).toBeVisible();
  expect(app.errors).toEqual([]);
});
