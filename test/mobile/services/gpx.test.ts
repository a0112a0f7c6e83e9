import { documentOf } from "@twotrack/core/gpx/courses";
import { expect, test, vi } from "vitest";
import { fileOf } from "../../../dev/standins/exchange";
import { gpxText, parseGpx, trackText } from "../../support/gpx";
import { at } from "../../support/ground";
import { testPhone } from "../../support/phone";
import { testServer } from "../../support/server";

const { url } = await testServer();
const camp = at(2900, 900);
const STAGES = fileOf(
  "Trail.gpx",
  gpxText(`<wpt lat="${camp.lat}" lon="${camp.lon}"><name>Camp</name></wpt>
    ${trackText("Long ".repeat(60), [at(0, 0), at(1000, 0)])}${trackText("", [at(3000, 0), at(1500, 0)])}`),
);

test("a file that starts the app is read, and its tracks become routes with the waypoints nearest to them", async () => {
  const app = await testPhone(url, {}, (phone) => phone.otherApps.openWith(STAGES));
  await expect.poll(() => app.importer.state.contents).toBeTruthy();
  expect(await app.routes.list()).toEqual([]);
  const [first, second] = await app.importer.saveEach(app.importer.state.contents, [0, 1]);
  const { routes } = await app.relaunch();
  expect(await routes.get(first.id)).toMatchObject({ name: "Long ".repeat(24).trim(), waypoints: [] });
  expect(await routes.get(second.id)).toMatchObject({ name: "Trail 2", source: "gpx", waypoints: [{ name: "Camp" }] });
});

test("joined tracks are shared as one, under a safe file name", async () => {
  const { importer, gpx, phone } = await testPhone(url);
  await importer.open(STAGES);
  const parts = [
    { index: 0, reversed: false },
    { index: 1, reversed: true },
  ];
  const [route] = await importer.saveJoined(importer.state.contents, parts, "../Süd/<b>");
  expect(route.distanceM).toBeCloseTo(3000, -1);
  expect(route.straightSpans).toEqual([{ fromM: expect.closeTo(1000, 0), toM: expect.closeTo(1500, 0) }]);
  await gpx.share(route.name, documentOf(route));
  const [{ name, bytes }] = phone.otherApps.sharedFiles;
  expect(name).toBe("Süd b.gpx");
  expect(await parseGpx(bytes)).toMatchObject({
    name: "../Süd/<b>",
    waypoints: [camp],
    tracks: [{ segments: { length: 2 } }],
  });
});

test("a file over 10 MB is refused before it is read", async () => {
  const { importer, words } = await testPhone(url);
  const read = vi.fn();
  await importer.open({ name: "Huge.gpx", size: 11e6, read });
  expect(words.state.explain(importer.state.refusal.problem)).toMatch(
    /^This file is not a readable GPX track\..*10 MB/,
  );
  expect(read).not.toHaveBeenCalled();
});

test("when the disk fills up halfway, none of the routes is kept", async () => {
  const { importer, routes, phone } = await testPhone(url);
  await importer.open(STAGES);
  phone.disk.freeBytes = 800;
  await expect(importer.saveEach(importer.state.contents, [0, 1])).rejects.toThrow("common.diskFull");
  expect(await routes.list()).toEqual([]);
  expect(await importer.saveEach(importer.state.contents, [1])).toHaveLength(1);
});
