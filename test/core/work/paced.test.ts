import { sheetsSchema } from "@twotrack/core/contract/catalogue";
import { routeCourseSchema } from "@twotrack/core/contract/route";
import { flatOut } from "@twotrack/core/work/pace";
import { checkPaced } from "@twotrack/core/work/pacedCheck";
import { jsonLines, readJson } from "@twotrack/core/work/pacedJson";
import { encodeLines, joined } from "@twotrack/core/work/pieces";
import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { z } from "zod";

const many = (length, make) => Array.from({ length }, (_, index) => make(index));
const course = {
  geometry: many(20_000, (index) => ({ lat: 45, lon: index / 1000, unknown: true })),
  waypoints: [{ lat: 1, lon: 2, name: 'Höhe 🏔 "\n[' }],
  manoeuvres: [],
  straightSpans: [],
};

const small = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.constantFrom(undefined, "\n", "[", "}", ",", "é🏔"));
const key = fc.oneof(fc.string(), fc.constantFrom("__proto__", "{", "7"));
const bulky = fc.oneof(
  small.map((item) => many(2100, () => item)),
  small.map((item) => Object.fromEntries(many(2100, (index) => [`k${index}`, item]))),
);
const within = (inner) =>
  fc.oneof(small, inner, fc.array(inner, { maxLength: 2 }), fc.dictionary(key, inner, { maxKeys: 2 }));

async function writeJson(value, pace) {
  const pieces = [];
  await encodeLines(jsonLines(value), (piece) => pieces.push(piece), pace);
  return joined(pieces);
}

test("any value is written as JSON.stringify has it, but for line breaks, and is read back", async () => {
  await fc.assert(
    fc.asyncProperty(within(within(bulky)), async (data) => {
      const plain = JSON.stringify({ data });
      const bytes = Buffer.from(await writeJson({ data }, flatOut));
      expect(bytes.toString().replaceAll("\n", "")).toBe(plain);
      for (const stored of [bytes, Buffer.from(plain)])
        expect(JSON.stringify(await readJson(stored, flatOut))).toBe(plain);
    }),
    { numRuns: 60, seed: 1 },
  );
});

test("a file that is cut short anywhere is refused", async () => {
  const bytes = Buffer.from(await writeJson({ geometry: course.geometry.slice(0, 2000) }, flatOut));
  const lineEnds = [...bytes.keys()].filter((index) => bytes[index] === 10);
  for (const end of [0, ...lineEnds.flatMap((index) => [index - 1, index, index + 1])])
    await expect(readJson(bytes.subarray(0, end), flatOut)).rejects.toThrow();
});

test("a long route is written, read and checked with a pause at least every 1,000 points", async () => {
  const [writing, reading, checking] = [vi.fn(), vi.fn(), vi.fn()];
  const read = await readJson(Buffer.from(await writeJson(course, writing)), reading);
  expect(await checkPaced(routeCourseSchema, read, checking)).toEqual(routeCourseSchema.parse(course));
  for (const { mock } of [writing, reading, checking]) expect(mock.calls.length).toBeGreaterThan(20);
});

const numbers = many(3000, Number);
const list = z.array(z.number());
const sheets = Object.fromEntries(many(1000, (x) => [`10/${x}/1`, { tiles: { hash: "a".repeat(64), bytes: 1 } }]));

test.each([
  [
    "a point out of range",
    routeCourseSchema,
    { ...course, geometry: [...course.geometry, { lat: 91, lon: 0 }] },
    false,
  ],
  ["a missing field", routeCourseSchema, { geometry: course.geometry }, false],
  ["a list for an object", routeCourseSchema, numbers, false],
  ["a list that is too long", list.max(2999), numbers, false],
  ["a list that is just long enough", list.min(3000).nullable(), numbers, true],
  ["a rule over the whole", z.object({ list }).refine(({ list }) => list[0] > 0), { list: numbers }, false],
  ["a field too many", z.strictObject({ list }), { list: numbers, more: 1 }, false],
  ["defaults", z.object({ list, name: z.string().default("x") }), { list: numbers }, true],
  ["lists in a list", z.array(list), [[1], numbers, [2]], true],
  ["a table", sheetsSchema, sheets, true],
  ["a table with a wrong key", sheetsSchema, { ...sheets, wrong: sheets["10/1/1"] }, false],
])("a paced check agrees with zod on %s", async (_, schema, value, fits) => {
  const { success, data } = schema.safeParse(value);
  expect(success).toBe(fits);
  expect(await checkPaced(schema, value, flatOut).catch((error) => error)).toEqual(
    fits ? data : expect.any(z.ZodError),
  );
});
