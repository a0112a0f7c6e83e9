import { travel } from "../../core/geo/point";
import { lacks } from "../support/programs";
import { App } from "./support/app";
import { permit } from "./support/hands";
import { expect, test } from "./support/test";

async function startRecording(app: App) {
  await app.tap("Record");
  await app.tap("Start recording");
  await expect(app.button("Pause")).toBeVisible();
}

function drive(app: App, line: object[], speed: number) {
  return app.page.evaluate(([line, speed]) => window.simulator.phone.vehicle.drive(line, speed), [line, speed]);
}

const screen = (app: App, on: boolean) => app.page.evaluate((on) => window.simulator.phone.onScreen.set(on), on);

test("a finger that bounces marks one waypoint and discards nothing, but zooms twice", async ({ app }) => {
  async function bounceOn(name: string) {
    await app.button(name).click({ trial: true });
    await app.button(name).dblclick();
  }
  await startRecording(app);
  await app.pass(5);
  await bounceOn("Mark waypoint");
  await expect(app.page.getByRole("img", { name: /^Scale: 200\sm/ })).toBeVisible();
  await bounceOn("Zoom in");
  await expect(app.page.getByRole("img", { name: /^Scale: 50\sm/ })).toBeVisible();
  await app.tap("Stop");
  await bounceOn("Discard");
  await expect(app.text("Discard this recording?")).toBeVisible();
  await app.tap("Cancel");
  await expect(app.button("Pause")).toBeVisible();
  await expect(app.map.getByAltText(/^Waypoint/)).toHaveCount(1);
});

test("acceptance 5: a 200 m walk is recorded with the screen locked", async ({ app, server }) => {
  const { start } = server.samples;
  await startRecording(app);
  await screen(app, false);
  await drive(app, [start, travel(start, 40, 200)], 1.4);
  await app.pass(150);
  await screen(app, true);
  await app.tap("Stop");
  await app.tap("Save track");
  await expect(app.button("Export GPX")).toBeVisible();
  expect(Math.abs(parseFloat(await app.figure("Distance")) - 200)).toBeLessThan(30);

  await app.tap("Rename");
  await app.answerName("Round the village");
  await app.tap("Export GPX");
  await expect.poll(() => app.heard()).toContainEqual(expect.stringMatching(/^shared: .*Round.the.village/));
  await app.tap("Use as route");
  await expect(app.button("Navigate")).toBeVisible();
  await app.tap("Back");
  await expect(app.button("Navigate")).toBeHidden();
  await app.tap("Delete");
  await app.page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
  await app.tab("More");
  await app.tap(/^Tracks/);
  await expect(app.text("No tracks yet")).toBeVisible();
  await app.shot("tracks-empty");
});

test("a recording takes waypoints, survives a relaunch, warns, and leads back", async ({ app, server }) => {
  const { start } = server.samples;
  await startRecording(app);
  await drive(app, [start, travel(start, 20, 300), travel(start, 50, 600)], 10);
  await app.pass(30);
  await app.tap("Mark waypoint");
  await app.pass(60);
  await app.relaunch();
  await app.tap("Recording");
  await expect(app.page.getByTestId("recorded")).toHaveText(/^6\d\d\sm$/);
  await expect(app.map.getByAltText("Waypoint 1")).toBeAttached();
  await app.shot("recording");

  await app.tap("Pause");
  await permit(app, "refused", "background");
  await app.tap("Recording stops when the screen locks");
  await app.tap("Open Settings");
  expect(await app.heard()).toContain("opened: Settings");
  await app.shot("recording-paused");
  await app.tap("Backtrack");
  await expect(app.text(/The recording stays paused/)).toBeVisible();
  await app.tap("Cancel");
  await app.tap("Resume");
  await app.tap("Backtrack");
  await app.tap("Navigate");
  await expect(app.page.getByTestId("remaining")).toHaveText(/^6\d0\sm$/);
});

test("without location, recording leads to Settings", async ({ app }) => {
  await permit(app, "refused", "foreground");
  await app.tap("Record");
  await app.tap("Open Settings");
  expect(await app.heard()).toContain("opened: Settings");
  await expect(app.button("Start recording")).toBeHidden();
  await app.shot("recording-refused");
});

test("the sample track has a graph with a cursor, and becomes a video", async ({ page, server }) => {
  test.skip(lacks("ffmpeg"));
  test.slow();
  const app = await new App(page).open(server.url, { demo: true });
  await page.addStyleTag({ content: "#simulator { display: none }" });
  await app.tab("More");
  await app.tap(/^Tracks/);
  await app.shot("tracks");
  await app.tap(new RegExp(`^${server.samples.route.name}`));
  const dot = app.map.getByAltText("Place on the graph");
  await app.painted();
  const before = await dot.boundingBox();
  await page.getByRole("slider", { name: "Height and speed along the track" }).click();
  await expect.poll(() => dot.boundingBox()).not.toEqual(before);
  await app.shot("track");

  await app.tap("Fly-over");
  await expect(page.getByRole("switch", { name: "Hide start and finish" })).toBeChecked();
  await app.shot("video-offer");
  await app.signal(false);
  await app.tap("Make video");
  await expect(app.text(/It goes on by itself/)).toBeVisible();
  await app.shot("video-waiting");
  await app.tap("Back");
  await app.signal(true);
  await app.tap("Fly-over");
  await expect(app.text("Filming your trip")).toBeVisible();
  await app.button("Share video").click({ timeout: 480_000 });
  await expect.poll(() => app.heard()).toContainEqual(expect.stringMatching(/^shared: .*Twotrack\.mp4/));
  await expect(page.getByLabel("Preview of the video")).toBeVisible();
  await app.shot("video");
  expect(app.errors).toEqual([]);
});
