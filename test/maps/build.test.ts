import { mkdtemp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { NO_HEIGHT } from "@twotrack/core/cells/heights";
import { MapReader } from "@twotrack/core/cells/reader";
import { distanceM } from "@twotrack/core/geo/point";
import { tileAt } from "@twotrack/core/geo/tiles";
import { buildMaps } from "@twotrack/maps/build";
import { MapStore } from "@twotrack/maps/store";
import { afterAll, expect, test } from "vitest";
import { writeHgt } from "../../dev/osm/hgtFile";
import { OsmFile } from "../../dev/osm/osmFile";
import { at } from "../support/ground";

const folder = await mkdtemp(join(tmpdir(), "twotrack-build-"));
afterAll(() => rm(folder, { recursive: true }));
const good = { osm: join(folder, "good.osm.pbf"), dem: folder, out: join(folder, "out") };
const HOLE = at(3000, -3000);
const slope = ({ lon }) => 1000 + (lon - 11) * 2000;

const osm = new OsmFile();
osm.way([at(2000, -2000), at(4000, -4000)], { highway: "track" });
osm.node(HOLE, { natural: "peak", name: "Großer Zinken" });
await writeFile(good.osm, osm.encode());
await writeHgt(folder, HOLE, (place) => (distanceM(place, HOLE) < 400 ? NO_HEIGHT : slope(place)));
await buildMaps(good);

async function published() {
  const names = (await readdir(good.out, { recursive: true })).filter((name) => !name.startsWith("work")).sort();
  return Promise.all(
    names.map(async (name) => (name.endsWith(".json") ? readFile(join(good.out, name), "utf8") : name)),
  );
}

async function fileWith(name: string, content: string | Uint8Array) {
  const place = await mkdtemp(join(folder, "bad-"));
  await writeFile(join(place, name), content);
  return name.endsWith(".pbf") ? { osm: join(place, name) } : { dem: place };
}

test("voids are filled from the ground round them, and a peak with no height gets the ground's", async () => {
  const reader = new MapReader(await MapStore.open(good.out));
  expect((await reader.heights(tileAt(HOLE, 10))).heightAt(HOLE)).toBeCloseTo(slope(HOLE), -0.5);
  expect((await reader.places(tileAt(HOLE, 10))).peaks).toMatchObject([
    { name: "Großer Zinken", ele: expect.closeTo(slope(HOLE), -1) },
  ]);
  expect((await reader.vectorTile(tileAt(HOLE, 7))).layer("land").features).toHaveLength(1);
});

test.each([
  ["a missing extract", async () => ({ osm: join(folder, "none.osm.pbf") }), /no file at .*none\.osm\.pbf/],
  ["an empty extract", () => fileWith("a.osm.pbf", ""), /cut short/],
  ["an extract cut short", () => fileWith("a.osm.pbf", osm.encode().subarray(0, -9)), /cut short/],
  ["a web page", () => fileWith("a.osm.pbf", "<html><body>Not found</body></html>"), /not an OpenStreetMap/],
  ["a missing folder", async () => ({ dem: join(folder, "none") }), /no folder at/],
  ["no elevation files", () => fileWith("notes.txt", ""), /holds no elevation files/],
  ["another place's elevation", () => fileWith("N10E010.hgt", new Uint8Array(2 * 1201 ** 2)), /lacks .*N46E011\.hgt/],
  ["elevation cut short", () => fileWith("N46E011.hgt", new Uint8Array(5000)), /N46E011\.hgt is cut short/],
  ["a broken zip", () => fileWith("n46e011.SRTMGL3.hgt.zip", "PK and no more"), /not a zip file/],
])("%s is named, and the earlier cells stay", async (_, fault, message) => {
  const before = await published();
  await expect(buildMaps({ ...good, ...(await fault()) })).rejects.toThrow(message);
  expect(await published()).toEqual(before);
});

test("the same input gives the same files", async () => {
  const before = await published();
  await buildMaps(good);
  expect(await published()).toEqual(before);
});
