import { once } from "node:events";
import { readSatelliteSettings } from "@twotrack/backend/config/satellite";
import express from "express";
import supertest from "supertest";
import { afterAll, expect, test } from "vitest";
import { testPhone } from "../support/phone";
import { testServer } from "../support/server";

const JPEG = Buffer.from([0xff, 0xd8, 0xff, 1, 2, 3]);
const asked: string[] = [];
const upstream = express()
  .get("/9/0/0", (_, response) => response.sendStatus(404))
  .get("/9/0/1", (_, response) => response.send("<h1>Quota used up</h1>"))
  .get("/9/0/2", (_, response) => response.send(Buffer.concat([JPEG, Buffer.alloc(2e6)])))
  .get("/9/0/3", (_, response) => response.sendStatus(500))
  .use(({ url }, response) => asked.push(url) && response.send(JPEG))
  .listen(0, "127.0.0.1");
await once(upstream, "listening");
afterAll(() => upstream.close());

const environment = {
  SATELLITE_URL: `http://127.0.0.1:${upstream.address().port}/{z}/{x}/{y}?key=secret`,
  SATELLITE_ATTRIBUTION: "© Pictures",
  SATELLITE_CACHE_TILES: "4",
};
const server = await testServer({ satellite: readSatelliteSettings(environment) });
const get = (path: string) => supertest(server.url).get(`/maps/satellite${path}`);

test("phones learn the attribution, and never the source's address", async () =>
  expect((await get("")).body).toEqual({ source: { attribution: "© Pictures", maxZoom: 18, offline: false } }));

test("a tile is fetched once, until others have pushed it out of the cache", async () => {
  await Promise.all([1, 2, 3].map(() => get("/5/1/2").expect("Content-Type", "image/jpeg").expect(200, JPEG)));
  expect(asked).toEqual(["/5/1/2?key=secret"]);
  for (const y of [3, 4, 5, 6, 2]) await get(`/5/1/${y}`);
  expect(asked).toHaveLength(6);
});

test.each([
  ["/9/0/0", 404],
  ["/9/0/1", 502],
  ["/9/0/2", 502],
  ["/9/0/3", 502],
  ["/19/0/0", 404],
  ["/2/4/0", 400],
  ["/2/-1/0", 400],
  ["/2/1/one", 400],
])("%s is answered with %i", async (path, status) => expect((await get(path)).status).toBe(status));

test("a source needs its attribution and a whole template", () => {
  for (const SATELLITE_URL of [undefined, " "]) expect(readSatelliteSettings({ SATELLITE_URL })).toBeUndefined();
  expect(() => readSatelliteSettings({ SATELLITE_URL: environment.SATELLITE_URL })).toThrow("SATELLITE_ATTRIBUTION");
  expect(() =>
    readSatelliteSettings({ ...environment, SATELLITE_URL: environment.SATELLITE_URL.replace("{y}", "") }),
  ).toThrow("must hold");
});

test("a phone remembers that a server has no source", async () => {
  const app = await testPhone((await server.addNode({ satellite: null })).url);
  await app.satellite.refresh();
  expect((await app.relaunch()).satellite.state.source).toBeNull();
});
