import { CELL_ZOOM, filesOf } from "@twotrack/core/cells/sheets";
import { bboxAround } from "@twotrack/core/geo/bbox";
import { tileAt, tilesIn } from "@twotrack/core/geo/tiles";
import { getAdapter } from "axios";
import { expect, inject, test } from "vitest";
import { MIDDLE } from "../../../dev/island/grid";
import { testPhone } from "../../support/phone";
import { testServer } from "../../support/server";

const { url } = await testServer();
const { start } = inject("island").samples;
const ONE_CELL = bboxAround(start, 100);
const ISLAND = bboxAround(MIDDLE, 5000);

/** HTTP that lets a test see and change each piece of a map file. */
function watching(see) {
  return async (request) => {
    const reply = await getAdapter("http")(request);
    if (request.url.includes("/files/")) await see(reply, request);
    return reply;
  };
}

async function add(app, bbox) {
  return app.areas.add(
    { name: "Area", kind: "custom", bbox },
    await app.mapServer.sheetsFor([...tilesIn(bbox, CELL_ZOOM)]),
  );
}

const becomes = (app, id, fields) =>
  expect.poll(() => app.areas.state.areas.find((area) => area.id === id)).toMatchObject(fields);

test("after a launch, a tile waits only for the areas at its place", async () => {
  const app = await testPhone(url);
  await becomes(app, await add(app, ONE_CELL), { status: "ready" });
  app.phone.signal.set(false);
  const { areas, mapSource } = await app.relaunch();
  expect(await mapSource.sheet(tileAt({ lat: 48, lon: 11 }, CELL_ZOOM))).toBeNull();
  expect(areas.state.sheets).toEqual({});
  expect(await mapSource.sheet(tileAt(start, CELL_ZOOM))).toHaveProperty("graph");
});

test("a download goes on by itself when the signal returns", async () => {
  let pieces = 0;
  const app = await testPhone(url, { http: watching(() => ++pieces === 4 && app.phone.signal.set(false)) });
  const id = await add(app, ISLAND);
  await expect.poll(() => app.phone.signal.current()).toBe(false);
  await becomes(app, id, { status: "queued" });
  app.phone.signal.set(true);
  await becomes(app, id, { status: "ready" });
  const files = filesOf(app.areas.state.sheets);
  // One was cut off, and only the four that were under way can have been.
  expect(pieces).toBeGreaterThan(files.length);
  expect(pieces).toBeLessThanOrEqual(files.length + 4);
  const stored = await Promise.all(files.map(({ hash }) => app.device.files.size(`maps/${hash}`)));
  expect(stored.reduce((sum, size) => sum + size)).toBe(app.areas.state.areas[0].sizeBytes);
});

test.each([
  ["a quick link", 0, 4],
  ["a slow one", 5000, 1],
])("files are fetched together only on a quick link: on %s", async (_, delayMs, expected) => {
  let [now, underWay, most] = [Date.now(), 0, 0];
  const passing = watching(() => (now += delayMs));
  const http = (request) => {
    if (!request.url.includes("/files/")) return passing(request);
    most = Math.max(most, ++underWay);
    return passing(request).finally(() => underWay--);
  };
  const app = await testPhone(url, { http });
  app.device.clock.now = () => now;
  await becomes(app, await add(app, ISLAND), { status: "ready" });
  expect(most).toBe(expected);
});

test.each([
  ["whole", 0, ["bytes=1000-"]],
  ["spoilt", 1, ["bytes=1000-", "bytes=0-"]],
])("after a kill, a half-written file that is %s is taken up", async (_, spoil, expected) => {
  const ranges = [];
  let victim;
  const app = await testPhone(url, {
    http: watching(
      (_reply, { url, headers }) => url.includes(victim) && ranges.push(headers.Range.replace(/\d+$/, "")),
    ),
  });
  const { append } = app.device.files;
  app.device.files.append = async (path, bytes) => {
    if (bytes.length < 20_000 || victim) return append(path, bytes);
    victim = /[0-9a-f]{64}/.exec(path)[0];
    await append(
      path,
      bytes.slice(0, 1000).map((byte) => byte + spoil),
    );
    await new Promise(() => undefined);
  };
  const id = await add(app, ONE_CELL);
  await expect.poll(() => victim).toBeDefined();
  await becomes(await app.relaunch(), id, { status: "ready" });
  expect(ranges).toEqual(expected);
});

test("a file that arrives damaged does not count", async () => {
  let damaging = true;
  const app = await testPhone(url, { http: watching(({ data }) => damaging && data[50]++) });
  const id = await add(app, ONE_CELL);
  await becomes(app, id, { status: "failed", problem: { code: "areas.damaged" } });
  expect(await app.device.files.list("maps")).toEqual([]);
  damaging = false;
  await app.areas.resume(id);
  await becomes(app, id, { status: "ready" });
});

test("a full disk, and deleting an area that shares its cells, harm no other area", async () => {
  const app = await testPhone(url);
  await becomes(app, await add(app, ONE_CELL), { status: "ready" });
  const files = await app.device.files.list("maps");
  app.phone.disk.freeBytes = 100_000;
  const second = await add(app, ISLAND);
  await becomes(app, second, { status: "failed" });
  expect(app.words.state.explain(app.areas.state.areas[0].problem)).toMatch(/^Not enough storage\. Free 50\.\d\sMB/);

  await app.areas.remove(second);
  app.phone.signal.set(false);
  expect(await app.device.files.list("maps")).toEqual(files);
  expect(await (await app.relaunch()).reader.graph(tileAt(start, CELL_ZOOM))).not.toBeNull();
});

test("a tile whose data the signal took is not kept, and is painted when it returns", async () => {
  let pieces = 0;
  const app = await testPhone(url, { http: watching(() => ++pieces === 2 && app.phone.signal.set(false)) });
  app.tiles.restyle({ night: false, language: "en", units: "metric" });
  await app.tiles.want("test", [tileAt(start, 14)]);
  expect(await app.device.files.list(app.tiles.state.folder)).toEqual([]);
  app.phone.signal.set(true);
  await expect.poll(() => app.device.files.list(app.tiles.state.folder)).toEqual(["14"]);
  expect(app.faults.state.latest).toBeNull();
});
