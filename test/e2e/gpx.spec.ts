import { readFile } from "node:fs/promises";
import { nearlyLeave } from "./support/hands";
import { gpxText, gpxTrack, openWithTwotrack } from "./support/routes";
import { expect, test } from "./support/test";

async function importFile(app, text: string) {
  await app.tab("Routes");
  const [chooser] = await Promise.all([app.page.waitForEvent("filechooser"), app.tap("Import GPX")]);
  await chooser.setFiles({ name: "Trail.gpx", mimeType: "application/octet-stream", buffer: Buffer.from(text) });
}

async function routeAction(app, name: string) {
  await expect(app.button("Navigate")).toBeVisible();
  await app.tap("Details");
  await app.tap(name);
}

test("acceptance 3: an imported file is exported with the same number of points", async ({ app }) => {
  await importFile(
    app,
    gpxText(`<wpt lat="44.57" lon="-24.68"><name>Camp &amp; well</name></wpt>${gpxTrack("North", 0, 149)}`),
  );
  const [download] = await Promise.all([app.page.waitForEvent("download"), routeAction(app, "Export GPX")]);
  const exported = await readFile(await download.path(), "utf8");
  expect(download.suggestedFilename()).toBe("North.gpx");
  expect(exported.match(/<trkpt /g)).toHaveLength(150);
  expect(exported).toContain("<name>Camp &amp; well</name></wpt>");
  await app.shot("gpx-route");
});

test("acceptance 4: a corrupt file shows the message and creates no route", async ({ app }) => {
  await importFile(app, gpxText(gpxTrack("North", 0, 400)).slice(0, -200));
  await expect(app.text(/^This file is not a readable GPX track\. Its XML is damaged/)).toBeVisible();
  await app.shot("gpx-refused");
  await app.tap("Back");
  expect(await app.page.evaluate(() => window.simulator.services.routes.list())).toEqual([]);
});

test("the tracks of a converted file are joined, and the route is trimmed and split into days", async ({ app }) => {
  await importFile(
    app,
    gpxText(gpxTrack("Second", 150, 60) + gpxTrack("First", 0, 50) + gpxTrack("Spur", 20, 30), "1.0"),
  );
  await app.tap("Convert to GPX 1.1");
  await app.page.getByRole("checkbox", { name: "Spur" }).click();
  await app.shot("gpx-pick");
  await app.tap("Join into one route");
  await app.tap("Details");
  await app.tap("Move First up");
  await app.tap("Reverse Second");
  await nearlyLeave(app);
  await expect(app.text(/^Gap of 556\sm/)).toBeVisible();
  await app.shot("gpx-join");
  await app.tap("Save joined route");
  await app.answerName("Whole");

  await routeAction(app, "Trim");
  await app.dragMarker("Finish", { lat: 44.6, lon: -24.68 });
  await app.tap("Start: later");
  await nearlyLeave(app);
  await app.shot("gpx-trim");
  await app.tap(/^Save 5\.[456]\skm as a copy/);
  await app.answerName("Short");

  await routeAction(app, "Split into days");
  await app.tap("More days");
  await nearlyLeave(app);
  await app.shot("gpx-split");
  await app.tap("Save 3 routes");
  await app.answerName("Tour");
  await expect(app.button(/^Tour, Day 3/)).toContainText(/1\.[89]\skm/);
  await expect(app.button(/^Whole/)).toContainText(/8\.3\skm/);
});

test("a file of waypoints from another app is routed through", async ({ app, server }) => {
  const text = gpxText(
    server.samples.route.waypoints.map(({ lat, lon }) => `<wpt lat="${lat}" lon="${lon}"/>`).join(""),
  );
  await openWithTwotrack(app, text);
  await app.tap("Route through them");
  await expect(app.button("Save route")).toBeVisible();
  expect(parseFloat(await app.figure("Distance"))).toBeGreaterThan(9);
});
