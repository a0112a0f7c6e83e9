import { createHash } from "node:crypto";
import { CORRIDOR_REACH_M, tilesAlong } from "@twotrack/core/cells/corridor";
import { CELL_ZOOM, WORLD } from "@twotrack/core/cells/sheets";
import { encodePlaces } from "@twotrack/core/cells/places";
import { USUAL_LAYERS } from "@twotrack/core/contract/mapLayers";
import { bboxAround } from "@twotrack/core/geo/bbox";
import { between, travel } from "@twotrack/core/geo/point";
import { tileAt, tileKey } from "@twotrack/core/geo/tiles";
import { getAdapter } from "axios";
import fc from "fast-check";
import { expect, inject, test } from "vitest";
import { testPhone } from "../../support/phone";
import { testServer } from "../../support/server";

const { url } = await testServer();
const { start } = inject("island").samples;
const CELL = tileAt(start, CELL_ZOOM);

async function add(app, fields = {}) {
  const sheets = await (fields.country
    ? app.mapServer.sheetsOfCountry(fields.country)
    : app.mapServer.sheetsFor([CELL]));
  return app.areas.add({ name: "Area", kind: "custom", bbox: bboxAround(start, 100), ...fields }, sheets);
}

const statuses = (app) => expect.poll(() => app.areas.state.areas.map(({ status }) => status));
const stored = (app, folder) =>
  [...app.phone.disk.entries.keys()].filter((path) => path.startsWith(`${folder}/`)).sort();

test("a corridor holds every place within 5 km of its line", () => {
  const share = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(share, share, share, share, (north, heading, along, aside) => {
      const from = { lat: 36 + 34 * north, lon: 10 };
      const to = travel(from, 360 * heading, 90_000);
      const beside = travel(between(from, to, along), 360 * aside, CORRIDOR_REACH_M);
      expect(tilesAlong([from, to], 12).map(tileKey)).toContain(tileKey(tileAt(beside, 12)));
    }),
    { seed: 6 },
  );
  expect(
    tilesAlong(
      [
        { lat: 40, lon: 0 },
        { lat: 45, lon: 7 },
      ],
      CELL_ZOOM,
    ).length,
  ).toBeLessThan(70);
});

test("a country takes the room that the catalogue says, and deleting it frees only what no other area uses", async () => {
  const app = await testPhone(url);
  await add(app);
  await statuses(app).toEqual(["ready"]);
  const own = stored(app, "maps");
  const country = await add(app, { kind: "country", country: "DEMO" });
  await statuses(app).toEqual(["ready", "ready"]);
  expect(await app.areas.usedBytes()).toBe((await app.mapServer.catalogue(WORLD)).countries.DEMO.bytes);
  expect(stored(app, "maps").length).toBeGreaterThan(own.length);
  await app.areas.remove(country);
  expect(stored(app, "maps")).toEqual(own);
});

test("an update fetches only what changed, and the old map works until then, across a restart too", async () => {
  const places = encodePlaces({ pois: [], peaks: [], settlements: [], protectedAreas: [] });
  const file = { hash: createHash("sha256").update(places).digest("hex"), bytes: places.length };
  let fetched;
  async function http(request) {
    if (request.url.includes("/files/")) fetched?.push(request.url.slice(-64));
    if (request.url.includes(file.hash)) return { status: 206, data: places.buffer, headers: {}, config: request };
    const reply = await getAdapter("http")(request);
    if (!fetched || !request.url.includes("/catalogue/6")) return reply;
    const catalogue = JSON.parse(reply.data);
    catalogue.sheets[tileKey(CELL)].places = file;
    return { ...reply, data: JSON.stringify(catalogue) };
  }
  const first = await testPhone(url, { http });
  const id = await add(first);
  await statuses(first).toEqual(["ready"]);
  expect(await first.areas.updateBytes(first.areas.state.areas[0])).toBeUndefined();
  const count = stored(first, "maps").length;

  fetched = [];
  first.phone.clock.move(3_600_000);
  expect(await first.areas.updateBytes(first.areas.state.areas[0])).toBe(file.bytes);
  first.phone.wifi.set(false);
  await first.downloadLink.setWifiOnly(true);
  await first.areas.update(id);
  first.phone.signal.set(false);

  const app = await first.relaunch((phone) => phone.wifi.set(false));
  expect((await app.reader.places(CELL)).settlements).not.toEqual([]);
  app.phone.signal.set(true);
  expect(app.downloadLink.state.waitsFor).toBe("wifi");
  await statuses(app).toEqual(["queued"]);
  app.phone.wifi.set(true);
  await statuses(app).toEqual(["ready"]);
  expect(fetched).toEqual([file.hash]);
  expect((await app.reader.places(CELL)).settlements).toEqual([]);
  await expect.poll(() => stored(app, "maps")).toHaveLength(count);
});

test("with Wi-Fi only, a download stops when the Wi-Fi goes", async () => {
  let pieces = 0;
  const http = (request) => {
    if (request.url.includes("/files/") && ++pieces === 2) app.phone.wifi.set(false);
    return getAdapter("http")(request);
  };
  const app = await testPhone(url, { http });
  await app.downloadLink.setWifiOnly(true);
  await add(app);
  await expect.poll(() => pieces).toBe(2);
  await statuses(app).toEqual(["queued"]);
  expect(pieces).toBe(2);
});

test("a replaced area stays until its successor is ready, and an event's map counts only after the event", async () => {
  const app = await testPhone(url, {}, (phone) => phone.wifi.set(false));
  const old = await add(app);
  const event = await add(app, { freeUntil: app.device.clock.now() + 3_600_000 });
  await statuses(app).toEqual(["ready", "ready"]);
  await app.downloadLink.setWifiOnly(true);
  const next = await add(app, { replaces: [old] });
  const counted = () => app.areas.counted().map(({ id }) => id);
  expect(counted()).toEqual([next]);
  await statuses(app).toEqual(["queued", "ready", "ready"]);
  app.phone.wifi.set(true);
  await statuses(app).toEqual(["ready", "ready"]);
  app.phone.clock.move(3_600_000);
  expect(counted()).toEqual([next, event]);
});

test("areas share satellite pictures, which show with no signal and go with the last of them", async () => {
  const app = await testPhone(url);
  const block = tileAt(start, 12);
  const small = await add(app, { photos: { blocks: [tileKey(block)], zoom: 13 } });
  await statuses(app).toEqual(["ready"]);
  const own = stored(app, "satellite");
  const large = await add(app, { photos: { blocks: [block, { ...block, x: block.x + 1 }].map(tileKey), zoom: 13 } });
  await statuses(app).toEqual(["ready", "ready"]);
  app.phone.signal.set(false);
  await app.areas.remove(large);
  expect(stored(app, "satellite")).toEqual(own);
  expect(await app.satellite.photoOf(tileAt(start, 15))).toMatchObject({ photo: { tile: { z: 13 } }, final: false });
  await app.areas.remove(small);
  expect(stored(app, "satellite")).toEqual([]);
});

test("a satellite tile painted without its pictures is painted again when the signal returns, and then kept", async () => {
  const app = await testPhone(url);
  await Promise.all([add(app), app.satellite.refresh()]);
  await statuses(app).toEqual(["ready"]);
  const tile = tileAt(start, 14);
  app.tiles.restyle(
    { night: false, language: "en", units: "metric", layers: { ...USUAL_LAYERS, base: "satellite" } },
    3,
  );
  async function paintedWith(signal) {
    app.phone.signal.set(signal);
    await app.tiles.want("test", [tile]);
    return app.device.files.size(`${app.tiles.state.folder}/${tileKey(tile)}`);
  }
  const [bare, whole, after] = [await paintedWith(false), await paintedWith(true), await paintedWith(false)];
  expect(bare).toBeGreaterThan(0);
  expect(whole).not.toBe(bare);
  expect(after).toBe(whole);
  expect(app.tiles.state.pixels).toBe(768);
});

test("a sign-in page in place of a picture is not stored, and the download waits", async () => {
  const page = new TextEncoder().encode("<h1>Campsite Wi-Fi</h1>").buffer;
  const http = async (request) =>
    request.url.includes("/satellite/")
      ? { status: 200, data: page, headers: {}, config: request }
      : getAdapter("http")(request);
  const app = await testPhone(url, { http });
  await add(app, { photos: { blocks: [tileKey(tileAt(start, 12))], zoom: 13 } });
  await expect.poll(() => app.downloadLink.state.waitsFor).toBe("signal");
  await statuses(app).toEqual(["queued"]);
  expect(stored(app, "satellite")).toEqual([]);
});
