import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { cp, mkdir, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { gzipSync } from "node:zlib";
import { COUNTRIES } from "@twotrack/core/cells/countries";
import { MapReader } from "@twotrack/core/cells/reader";
import { ringsHold } from "@twotrack/core/geo/polygon";
import { tileAt } from "@twotrack/core/geo/tiles";
import { buildMaps } from "@twotrack/maps/build";
import { download } from "@twotrack/maps/sources/download";
import { fetchCountries } from "@twotrack/maps/sources/remote";
import { MapStore } from "@twotrack/maps/store";
import express from "express";
import { afterAll, expect, test } from "vitest";
import { writeHgt } from "../../dev/osm/hgtFile";
import { OsmFile } from "../../dev/osm/osmFile";
import { route } from "../../dev/probe/route";
import { ROOT } from "../../dev/server/devMaps";
import { at } from "../support/ground";
import { lacks } from "../support/programs";

const folder = await mkdtemp(join(tmpdir(), "twotrack-countries-"));
const [WEST, BORDER, EAST] = [at(-3000, -5000), at(5000, -5000), at(30_000, -5000)];
const SEA = at(-5000, -15_000);

/** Two extracts of one world, so with the same ids. Each has only its side of a track and of a park's outline. */
function extractOf(side: "west" | "east") {
  const osm = new OsmFile();
  const [west, border, east, north, south] = [WEST, BORDER, EAST, at(5000, -8000), at(5000, -10_000)].map((place) =>
    osm.node(place),
  );
  const corners = { west: [at(3000, -8000), at(3000, -10_000)], east: [at(7000, -8000), at(7000, -10_000)] };
  const [westCorners, eastCorners] = Object.values(corners).map((places) => places.map((place) => osm.node(place)));
  const ways = {
    west: [osm.way([west, border], { highway: "track" }), osm.way([north, ...westCorners, south])],
    east: [osm.way([border, east], { highway: "track" }), osm.way([north, ...eastCorners, south])],
  };
  osm.relation(
    [ways.west[1], ways.east[1]].map((ref) => ({ type: "way", ref, role: "outer" })),
    { type: "boundary", boundary: "national_park", name: "Border Park" },
  );
  osm.ways = osm.ways.filter(({ id }) => ways[side].includes(id));
  return osm.encode();
}

function shapefileOf(ring) {
  const file = Buffer.alloc(156 + 16 * ring.length);
  file.writeInt32BE(9994, 0);
  file.writeInt32BE(file.length / 2, 24);
  file.writeInt32BE(1, 100);
  file.writeInt32BE((file.length - 108) / 2, 104);
  for (const [offset, value] of [
    [28, 1000],
    [32, 5],
    [108, 5],
    [144, 1],
    [148, ring.length],
  ])
    file.writeInt32LE(value, offset);
  ring.flatMap(({ lat, lon }) => [lon, lat]).forEach((degrees, i) => file.writeDoubleLE(degrees, 156 + 8 * i));
  return file;
}

await mkdir(join(folder, "N46"));
await writeHgt(folder, BORDER, () => 700, 3600);
await writeFile(
  join(folder, "N46/N46E011.hgt.gz"),
  gzipSync(await readFile(join(folder, "N46E011.hgt")), { level: 1 }),
);
await writeFile(join(folder, "austria.osm.pbf"), extractOf("west"));
await writeFile(join(folder, "italy.osm.pbf"), extractOf("east"));
await writeFile(
  join(folder, "sea.shp"),
  shapefileOf([at(-9000, -12_000), at(-2000, -12_000), at(-2000, -90_000), at(-9000, -90_000), at(-9000, -12_000)]),
);

const ranges = [];
const server = express()
  .use("/flaky", (request, response, next) => {
    if (ranges.push(request.headers.range) > 1) return next();
    response.write = (chunk) =>
      Object.getPrototypeOf(response).write.call(response, chunk.subarray(0, 100), () =>
        setTimeout(() => response.destroy(), 300),
      );
    response.end = () => response;
    next();
  })
  .use("/flaky", express.static(folder))
  .use(express.static(folder))
  .listen(0, "127.0.0.1");
await once(server, "listening");
const url = `http://127.0.0.1:${server.address().port}`;
afterAll(() => rm(folder, { recursive: true }).then(() => server.close()));

const env = {
  ...process.env,
  EXTRACT_URL: `${url}/{extract}.osm.pbf`,
  ELEVATION_URL: `${url}/{row}/{square}.hgt.gz`,
  SEA_POLYGONS: join(folder, "sea.shp"),
};
const command = (country: string, out: string) => [
  process.execPath,
  ["--import", "tsx", "maps/cli.ts", "build", "--country", country, "--out", out],
  { cwd: ROOT, env },
];
const catalogues = (out: string) =>
  Promise.all(
    ["0-0-0", "6-34-22"].map(async (name) => JSON.parse(await readFile(join(out, `catalogue/${name}.json`), "utf8"))),
  );
const readerOf = async (out: string) => new MapReader(await MapStore.open(out));

async function buildInTurn(out: string, codes: string[], more = {}) {
  for (const code of codes) {
    await buildMaps({
      osm: await fetchCountries(code, env.EXTRACT_URL, join(out, "work")),
      dem: folder,
      sea: env.SEA_POLYGONS,
      out,
      ...more,
    });
  }
}

const both = join(folder, "both");

test("a build of two countries publishes nothing when killed, and then goes on", async () => {
  const killed = spawn(...command("at, IT", both));
  killed.stdout.on("data", (text) => String(text).includes("Built cell") && killed.kill("SIGKILL"));
  await once(killed, "exit");
  await expect(catalogues(both)).rejects.toThrow("ENOENT");
  expect((await promisify(execFile)(...command("AT,IT", both))).stdout).toMatch(/Kept cell[^]*Published 3 cells/);

  const [{ countries }] = await catalogues(both);
  expect(countries).toMatchObject({
    AT: { name: { de: "Österreich" }, cells: { length: 2 } },
    IT: { cells: { length: 2 } },
  });
});

test("a route crosses the border, on heights of one arc-second, beside the sea", async () => {
  expect(
    (await route({ maps: both, waypoints: [WEST, EAST], vehicle: "4x4", date: "2027-07-01" })).distanceM,
  ).toBeCloseTo(33_000, -2.3);
  const reader = await readerOf(both);
  expect((await reader.heights(tileAt(BORDER, 10))).lattice.perDegree).toBe(3600);
  expect((await reader.vectorTile(tileAt(SEA, 14))).layer("water")).toBeDefined();
  expect((await reader.vectorTile(tileAt(WEST, 14))).layer("water")).toBeUndefined();
});

test("a park keeps what is known of it, and a border cell is the same whichever country came first", async () => {
  const out = join(folder, "in-turn");
  const parkHolds = async () => {
    const [{ rings }] = (await (await readerOf(out)).places(tileAt(BORDER, 10))).protectedAreas;
    return [4000, 6000].map((east) => ringsHold(rings, at(east, -9000)));
  };
  await buildInTurn(out, ["IT"]);
  expect(await parkHolds()).toEqual([false, true]);
  await buildInTurn(out, ["AT"]);
  expect(await parkHolds()).toEqual([true, true]);
  expect(await catalogues(out)).toEqual(await catalogues(both));
});

test("the slices that version 1.0.0 kept of one country still complete its neighbour's border cell", async () => {
  const out = join(folder, "upgraded");
  await cp(join(import.meta.dirname, "kept-1.0.0"), join(out, "sources"), { recursive: true });
  await buildInTurn(out, ["AT"]);
  const borderCellOf = async (maps: string) => (await MapStore.open(maps)).sheet(tileAt(BORDER, 10));
  expect(await borderCellOf(out)).toEqual(await borderCellOf(both));
});

test.skipIf(lacks("osmium"))("extracts that osmium splits into blocks give the same cells", async () => {
  await buildInTurn(join(folder, "split"), ["AT,IT"], { splitAboveBytes: 1 });
  expect(await catalogues(join(folder, "split"))).toEqual(await catalogues(both));
});

test("a download that is cut off goes on from its last byte", async () => {
  const fetchIt = () => download(`${url}/flaky/italy.osm.pbf`, join(folder, "again.pbf"));
  await expect(fetchIt()).rejects.toThrow(/Could not download/);
  await fetchIt();
  expect(ranges).toEqual([undefined, "bytes=100-"]);
  expect(await readFile(join(folder, "again.pbf"))).toEqual(extractOf("east"));
});

test("a country that is not listed, or not served, is named", async () => {
  expect(new Set(COUNTRIES.map(({ code }) => code)).size).toBeGreaterThanOrEqual(44);
  await expect(fetchCountries("AT,ZZ", env.EXTRACT_URL, folder)).rejects.toThrow(/^ZZ is none of the countries/);
  await expect(fetchCountries("MT", env.EXTRACT_URL, folder)).rejects.toThrow(/no extract of Malta/);
});
