import { randomUUID } from "node:crypto";
import { importedCourse } from "@twotrack/core/gpx/courses";
import { sumOf } from "@twotrack/core/work/collections";
import { expect, test, vi } from "vitest";
import { z } from "zod";
import { checkpointAt, planWith } from "../../support/events";
import { at } from "../../support/ground";
import { testPhone } from "../../support/phone";

const many = (length, make) => Array.from({ length }, (_, index) => make(index));
const lineOf = (length) => many(length, (index) => at(5 * index, 0));
const offline = () => testPhone("", {}, ({ signal }) => signal.set(false));

function sheetsOf(country: number) {
  const file = (cell) => ({ hash: `${country}f${cell}`.padEnd(64, "a"), bytes: 400_000 });
  return Object.fromEntries(
    many(1400, (cell) => [`10/${cell % 40}/${40 * country + Math.floor(cell / 40)}`, { tiles: file(cell) }]),
  );
}

async function fill({ routes, tracks, areas, events }) {
  const totals = { distanceM: 123_456.789, durationS: 12_345.678, movingS: 9876.543, ascentM: 1234.567 };
  const name = "Höhenweg ".repeat(13);
  for (let startedAt = 0; startedAt < 1000; startedAt++) {
    await routes.save({ ...importedCourse(lineOf(2), []), name, source: "gpx" });
    await tracks.put({ ...totals, id: randomUUID(), ownerId: null, name, startedAt, status: "saved" });
  }
  for (const country of [0, 1, 2, 3, 4])
    await areas.add({ name, bbox: [51, 42, 9, -4], kind: "country" }, sheetsOf(country));
  const checkpoints = many(500, (index) => checkpointAt(100 * index));
  await events.drafts.put(await events.drafts.create(planWith()), "checkpoints", checkpoints);
}

test("a full phone takes a fifth of Android's 6 MB of records, and starts without reading a route or a track", async () => {
  const first = await offline();
  await fill(first);
  const keys = await first.device.keyValues.keys();
  const bytes = (await first.device.keyValues.getMany(keys)).map((text, index) =>
    Buffer.byteLength(keys[index] + text),
  );
  expect(sumOf(bytes, Number)).toBeLessThan(1.2e6);
  expect(Math.max(...bytes)).toBeLessThan(2000);

  let listed, read;
  const { routes, tracks, areas } = await first.relaunch(({ disk }) => {
    [listed, read] = [vi.spyOn(disk.keyValues, "keys"), vi.spyOn(disk.keyValues, "getMany")];
  });
  await areas.needed();
  expect(read.mock.calls.flat(2).filter((key) => /^(route|track)\//.test(key))).toEqual([]);
  const held = [await routes.list(), await tracks.list(), areas.state.areas.filter(({ problem }) => !problem)];
  expect(held.map(({ length }) => length)).toEqual([1000, 1000, 5]);
  expect(listed).toHaveBeenCalledOnce();
});

test("a record that Android could not read back is refused, and the earlier one stays", async () => {
  const { records } = await offline();
  const kind = { name: "note", schema: z.string() };
  await records.put(kind, "山".repeat(600_000));
  await expect(records.put(kind, "山".repeat(700_000))).rejects.toMatchObject({ code: "common.notSaved" });
  expect(await records.get(kind)).toHaveLength(600_000);
});

test("a route that is written in many pieces comes back whole, also as the released version wrote it", async () => {
  const first = await offline();
  const geometry = lineOf(20_000).map((point) => ({ ...point, name: "🏔" }));
  const route = await first.routes.save({ ...importedCourse(geometry, []), name: "Long", source: "gpx" });
  const second = await first.relaunch();
  expect(await second.routes.get(route.id)).toEqual(route);

  const { files } = second.device;
  const path = `routes/${await files.list("routes")}`;
  await files.write(path, Buffer.from(JSON.stringify(JSON.parse(Buffer.from(await files.read(path)).toString()))));
  expect(await (await second.relaunch()).routes.get(route.id)).toEqual(route);
});
