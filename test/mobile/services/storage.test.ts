import { randomUUID } from "node:crypto";
import { routeCourseSchema, routePointSchema } from "@twotrack/core/contract/route";
import { importedCourse } from "@twotrack/core/gpx/courses";
import { sumOf } from "@twotrack/core/work/collections";
import fc from "fast-check";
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

const save = ({ routes }, geometry) => routes.save({ ...importedCourse(geometry, []), name: "Long", source: "gpx" });

test("a route that is written in many pieces comes back whole", async () => {
  const first = await offline();
  const route = await save(
    first,
    lineOf(20_000).map((point, index) => (index % 2 ? point : { ...point, name: "🏔" })),
  );
  expect(await (await first.relaunch()).routes.get(route.id)).toEqual(route);
});

test("whatever a route's points may say comes back", async () => {
  const figure = (most) => fc.double({ min: -most, max: most, noNaN: true }).map((value) => value + 0);
  const [text, flag] = [fc.string(), fc.boolean()];
  const [figures, more] = [
    { lat: figure(90), lon: figure(180), ele: figure(9000), t: figure(4e12) },
    { name: text, desc: text, sym: text, gap: flag, via: flag },
  ];
  expect(Object.keys({ ...figures, ...more }).sort()).toEqual(Object.keys(routePointSchema.shape).sort());
  const point = fc.oneof(
    ...[[], ...Object.entries(more).map((field) => [field])].map((fields) =>
      fc.record({ ...figures, ...Object.fromEntries(fields) }, { requiredKeys: ["lat", "lon"], noNullPrototype: true }),
    ),
  );
  const app = await offline();
  await fc.assert(
    fc.asyncProperty(fc.array(point, { minLength: 1 }), async (geometry) => {
      expect((await app.routes.get((await save(app, geometry)).id)).geometry).toStrictEqual(geometry);
    }),
    { seed: 1 },
  );
});

test.each([{ lat: 91 }, { lat: "1" }, { lon: NaN }, { ele: null }, { ele: NaN }, { t: Infinity }])(
  "a course with a point of %o is refused, and leaves no file",
  async (fault) => {
    const { records, device } = await offline();
    const course = importedCourse([at(0, 0), { ...at(5, 0), ...fault }], []);
    await expect(records.putCourse({ name: "routes", schema: routeCourseSchema }, course)).rejects.toThrow();
    expect(await device.files.list("routes")).toEqual([]);
  },
);

test.each([
  ["is cut short", (bytes) => bytes.subarray(0, bytes.length - 8)],
  ["has lost a point", (bytes) => bytes.fill(0xff, 800, 840)],
  ["has a point off the earth", (bytes) => bytes.fill(0x55, 800, 840)],
])("a route whose file %s is unreadable", async (_, spoil) => {
  const app = await offline();
  const { id } = await save(app, lineOf(100));
  const { files } = app.device;
  const path = `routes/${await files.list("routes")}`;
  await files.write(path, spoil(await files.read(path)));
  await expect(app.routes.get(id)).rejects.toMatchObject({ code: "common.unreadable" });
});
