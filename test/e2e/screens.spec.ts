import type { Locator } from "@playwright/test";
import { travel } from "@twotrack/core/geo/point";
import { newUser } from "../support/accounts";
import { found } from "../support/convoys";
import type { App } from "./support/app";
import { choose, hold, permit } from "./support/hands";
import { reserveEdge, trailWith } from "./support/layers";
import { gpxText, gpxTrack, openWithTwotrack, saveSamples } from "./support/routes";
import { expect } from "./support/test";
import { starting, tour } from "./support/tour";

/** The buttons that lie within a finger's width of the vehicle. */
function besideVehicle({ map }: App) {
  return map.getByAltText(/^(Your|Deine) position$/i).evaluate((vehicle) => {
    const { left, right, top, bottom } = vehicle.getBoundingClientRect();
    const middle = (top + bottom) / 2;
    return [left - 16, right + 16].flatMap(
      (x) => document.elementFromPoint(x, middle).closest("[role=button]")?.ariaLabel ?? [],
    );
  });
}

async function overlap(one: Locator, other: Locator) {
  const [a, b] = await Promise.all([one.boundingBox(), other.boundingBox()]);
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

tour("map, offline areas and search", async ({ app, words: { areas, common, map, more }, look }) => {
  const { page } = app;
  await app.painted();
  await look("map");
  await app.tap(map.layers.title);
  await page.getByRole("switch", { name: map.layers.difficulty }).click();
  await look("map-layers");
  await app.tap(common.close);

  await app.panTo({ lat: 44.58, lon: -24.6 }, 11);
  await app.tab(more.title);
  await app.tap(starting(areas.title));
  await look("areas-empty");
  await app.tap(areas.draw);
  await expect(app.text(areas.covers)).toBeVisible();
  await look("areas-draw");
  await app.tap(map.zoomIn);
  await expect(app.button(areas.fitToView)).toBeVisible();
  await look("areas-draw-moved");
  await app.tap(areas.download);
  await look("areas-name");
  await app.signal(false);
  await app.answerName("Gullhaven", areas.download);
  await look("areas-waiting");
  await app.signal(true);
  await expect(app.text(areas.status.ready)).toBeAttached();
  const [north, south] = await page.evaluate(() => window.simulator.services.areas.state.areas[0].bbox);
  expect((north + south) / 2, "the area lies round the middle of the view").toBeCloseTo(44.58, 2);
  await app.tap(/^Gullhaven.* kB/);
  await look("areas-one");
  await app.tap(common.back);
  await app.tap(areas.chooseCountry);
  await look("areas-countries");
  await app.tap(common.back);
  await app.tap(common.back);

  await app.signal(false);
  await app.tab(map.title);
  const track = await trailWith(app, "motor_vehicle:conditional", "Nov");
  const edge = await reserveEdge(app);
  for (const [name, place] of Object.entries({ track, reserve: { ...edge, lat: edge.lat - 0.0005 } })) {
    await app.panTo(place, 17);
    await app.painted();
    await app.tapMap(place);
    await look(`map-tapped-${name}`);
    const onTop = await page.evaluate(
      ([x, y]) => document.elementFromPoint(x, y).closest("[data-testid=map]") !== null,
      await app.pixelOf(place),
    );
    expect(onTop, "the panel leaves the tapped place in view").toBe(true);
    await app.tap(common.close);
  }
  await app.tap(map.search.open);
  await look("map-search");
  await app.tap(map.kinds.fuel);
  await look("map-search-results");
  await app.tap(/^Gullhaven Fuel/);
  await look("map-found");
  await app.tap(common.close);
  await app.panTo({ lat: 46, lon: -24 }, 12);
  const lock = await app.button(map.lock).boundingBox();
  await app.tap(map.lock);
  await look("map-locked-offline");
  expect(await app.button(map.unlock).boundingBox()).toEqual({ ...lock, y: expect.closeTo(lock.y, -0.5) });
  await hold(app, map.unlock, () => expect(app.button(map.unlock)).toBeHidden());
});

tour("planner, routes and the check", async ({ app, server, words: { check, common, map, planner, route }, look }) => {
  const { page } = app;
  await app.tab(route.title);
  await look("routes-empty");
  await app.tap(map.plan);
  await look("planner-empty");
  const add = (place) => page.evaluate((place) => window.simulator.services.planner.add(place), place);
  for (const place of server.samples.route.waypoints) await add(place);
  await expect(app.button(planner.save)).toBeInViewport({ ratio: 1 });
  await look("planner");
  await add({ lat: 44.72, lon: -24.7 });
  await expect(app.button(planner.useStraight)).toBeInViewport();
  await look("planner-failed");
  await app.tap(common.undo);
  await app.tap(starting(planner.options));
  await look("planner-options");
  await app.tap(new RegExp(planner.dateHint));
  await look("planner-date");
  await app.tap(common.cancel);
  await app.tap(common.back);
  await app.tap(planner.waypoints);
  await app.button(planner.clear).click({ trial: true });
  await look("planner-waypoints");
  await app.tap(common.back);

  await saveSamples(app);
  await app.tap(starting(route.actions));
  await look("routes");
  await app.tap(/^Côte track/);
  const verdict = app.button(starting(check.outcomes.partlyChecked));
  await expect(verdict).toBeVisible();
  await look("routes-one");
  await verdict.click();
  await choose(app, check.colourings.difficulty);
  await look("check");
  await verdict.click();
  await look("check-findings");
  await app.tap(starting(check.steepest.up));
  await look("check-finding");
});

tour(
  "GPX import, join, trim and split",
  async ({ app, words: { areas, common, gpx, route }, look }) => {
    await openWithTwotrack(app, gpxText(gpxTrack("Second", 150, 60) + gpxTrack("First", 0, 50), "1.0"));
    await look("gpx-refused");
    await app.tap(gpx.convert);
    await look("gpx-pick");
    await app.tap(gpx.join.action);
    await look("gpx-join");
    await app.tap(gpx.join.arrange);
    await look("gpx-join-order");
    await app.tap(gpx.join.save);
    await app.answerName("Von Gullhaven über die Hochmoore nach Norden", common.save);
    await app.tap(starting(route.actions));
    await look("gpx-actions");
    for (const [name, action] of Object.entries({
      trim: gpx.trim.title,
      split: gpx.split.title,
      corridor: areas.alongRoute,
    })) {
      await app.tap(action);
      await look(`gpx-${name}`);
      await app.tap(common.back);
    }
  },
  ["narrow"],
);

tour(
  "navigation, alone and with everything at once",
  async ({ app, server, words: { common, convoy, guide, map, recording, route }, look }) => {
    const { page } = app;
    await saveSamples(app);
    await app.tab(route.title);
    await app.tap(/^Fell tour/);
    await app.tap(route.navigate);
    await look("guide-start");
    await app.driveGuidedRoute();
    await app.pass(150);
    await look("guide");
    await app.tap(guide.more);
    await look("guide-details");
    await app.tap(guide.detours.start);
    await expect(app.button(guide.dropDetour)).toBeVisible();
    await look("guide-detour");
    await app.tap(guide.dropDetour);

    await fetch(`${server.url}/dev/weather/alerts/storm`, { method: "PUT" });
    const { inviteCode: code } = (await found(await newUser(server.url))).convoy;
    await page.evaluate(async (code) => {
      const { convoys, weatherAlerts } = window.simulator.services;
      await convoys.join({ code, nickname: "Sweep", vehicleLabel: "Enduro" });
      await weatherAlerts.refresh();
    }, code);
    await fetch(`${server.url}/dev/weather/alerts/calm`, { method: "PUT" });
    await look("guide-convoy");
    await app.signal(false);
    await page.evaluate(async () => {
      const { convoys, sos } = window.simulator.services;
      await sos.raise(convoys.state.ride);
    });
    await app.tap(convoy.sos.putAside);
    await app.stray(150);
    await app.pass(20);
    await look("guide-crowded");
    await expect.poll(() => besideVehicle(app)).toEqual([]);
    const toast = app.text(convoy.sos.holdHint).locator("..");
    const nextStep = page.getByTestId("next-step");
    await app.tap(convoy.sos.button);
    await expect(toast).toBeInViewport({ ratio: 1 });
    await expect(toast).toHaveCSS("pointer-events", "none");
    for (const kept of [nextStep, app.button(convoy.sos.button), app.button(convoy.voice.talk)])
      await expect.poll(() => overlap(toast, kept)).toBe(false);
    await app.tap(convoy.sos.button);
    await app.tap(guide.more);
    await app.button(map.title).click({ trial: true });
    await expect(toast).toBeInViewport({ ratio: 1 });
    await expect.poll(() => overlap(toast, nextStep)).toBe(false);
    await app.shot("guide-toast");
    await app.tap(map.title);
    await look("guide-crowded-map");
    await expect.poll(() => besideVehicle(app)).toEqual([]);
    await app.tap(recording.record);
    await app.tap(recording.start);
    for (const name of [recording.backtrack, convoy.sos.button, convoy.voice.talk, starting(convoy.sos.mine)])
      await expect(app.button(name)).toBeInViewport({ ratio: 1 });
    await look("guide-crowded-recording");
    await app.tap(common.back);
    await app.tap(guide.resume);
    await permit(app, "refused", "foreground");
    await look("guide-refused");
    await expect(toast).toBeHidden();
  },
  ["small", "wide", "large"],
);

tour(
  "recording, tracks and video",
  async ({ app, server, words: { common, more, recording, tracks, video }, look }) => {
    const { start } = server.samples;
    await app.tap(recording.record);
    await look("recording-idle");
    await app.tap(recording.start);
    await expect(app.button(recording.pause)).toBeVisible();
    const line = [start, travel(start, 20, 500), travel(start, 50, 1000)];
    await app.page.evaluate((line) => window.simulator.phone.vehicle.drive(line, 15), line);
    await app.pass(60);
    await app.tap(recording.mark);
    await app.pass(10);
    await look("recording");
    await app.tap(recording.pause);
    await permit(app, "refused", "background");
    await app.signal(false);
    await look("recording-warned");
    await app.tap(recording.stop);
    await look("recording-stop");
    await app.tap(recording.save);
    await look("recording-track");
    await app.tap(tracks.video);
    await look("recording-video-offer");
    await app.tap(video.make);
    await look("recording-video-waiting");
    await app.tap(common.cancel);
    await app.tap(common.back);
    await app.tap(common.back);
    await app.tab(more.title);
    await app.tap(starting(tracks.title));
    await look("recording-tracks");
    await permit(app, "refused", "foreground");
    await app.tap(tracks.record);
    await look("recording-refused");
  },
);
