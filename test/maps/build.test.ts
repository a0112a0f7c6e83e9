import { mkdtemp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { NO_HEIGHT } from "@twotrack/core/cells/heights";
import { MapReader } from "@twotrack/core/cells/reader";
import { distanceM } from "@twotrack/core/geo/point";
import { ringsHold } from "@twotrack/core/geo/polygon";
import { tileAt } from "@twotrack/core/geo/tiles";
import { buildMaps } from "@twotrack/maps/build";
import { MapStore } from "@twotrack/maps/store";
import { zipSync } from "fflate";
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

const heights = await readFile(join(folder, "N46E011.hgt"));
const zipped = (level = 0) =>
  zipSync({ "__MACOSX/._N46E011.hgt": heights.subarray(0, 9), "srtm/N46E011.hgt": heights }, { level });
/** One uncompressed header block. */
const HISTORY_HEADER = "\0\0\0\x0d\x0a\x09OSMHeader\x18\x19\x0a\x17\x22\x15HistoricalInformation";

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
  ["a map file of another kind", () => fileWith("a.osm.pbf", gzipSync("a vector tile")), /not an OpenStreetMap/],
  ["a history file", () => fileWith("a.osm.pbf", HISTORY_HEADER), /holds HistoricalInformation/],
  ["a missing folder", async () => ({ dem: join(folder, "none") }), /no folder at/],
  ["no elevation files", () => fileWith("notes.txt", ""), /holds no elevation files/],
  ["another place's elevation", () => fileWith("N10E010.hgt", new Uint8Array(2 * 1201 ** 2)), /lacks .*N46E011\.hgt/],
  ["elevation cut short", () => fileWith("N46E011.hgt", new Uint8Array(5000)), /N46E011\.hgt is cut short/],
  ["empty elevation", () => fileWith("N46E011.hgt", ""), /N46E011\.hgt is cut short/],
  ["text as long as elevation", () => fileWith("N46E011.hgt", "no".repeat(1201 ** 2)), /holds no big-endian heights/],
  ["a gzip cut short", () => fileWith("N46E011.hgt.gz", gzipSync(heights).subarray(0, -99)), /gz is cut short/],
  ["a zip cut short", () => fileWith("N46E011.hgt.zip", zipped().subarray(0, -99)), /zip is cut short/],
  ["a zip with a wrong byte", () => fileWith("N46E011.hgt.zip", zipped().fill(1, 5000, 5001)), /not a zip file/],
  ["an empty zip", () => fileWith("N46E011.hgt.zip", ""), /zip is cut short/],
  ["a broken zip", () => fileWith("n46e011.SRTMGL3.hgt.zip", "PK and no more"), /not a zip file/],
])("%s is named, and the earlier cells stay", async (_, fault, message) => {
  const before = await published();
  await expect(buildMaps({ ...good, ...(await fault()) })).rejects.toThrow(message);
  expect(await published()).toEqual(before);
});

test("a park of one way keeps the nodes that the extract has, and one with too few is named", async () => {
  const cut = new OsmFile();
  const MISSING = 999;
  const corners = [at(2000, -2000), at(4000, -2000), at(4000, -4000)].map((place) => cut.node(place));
  cut.way([...corners, MISSING, corners[0]], { leisure: "nature_reserve", name: "Half" });
  cut.relation([{ type: "way", ref: MISSING, role: "outer" }], {
    type: "boundary",
    boundary: "national_park",
    name: "Beyond",
  });
  const [out, lines] = [join(folder, "cut"), []];
  await buildMaps({ ...good, ...(await fileWith("a.osm.pbf", cut.encode())), out, report: (line) => lines.push(line) });

  const [{ rings }] = (await new MapReader(await MapStore.open(out)).places(tileAt(HOLE, 10))).protectedAreas;
  expect([at(3500, -2500), at(2500, -3500)].map((place) => ringsHold(rings, place))).toEqual([true, false]);
  expect(lines.filter((line) => line.startsWith("Protected"))).toEqual([
    expect.stringContaining("Beyond (relation 1)"),
  ]);
});

test("the same input gives the same files, however the heights are packed", async () => {
  const before = await published();
  await buildMaps({ ...good, ...(await fileWith("N46E011.hgt.zip", zipped(1))) });
  expect(await published()).toEqual(before);
});
