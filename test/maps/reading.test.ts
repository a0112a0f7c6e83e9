import { deepStrictEqual } from "node:assert";
import { execFileSync } from "node:child_process";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { NO_HEIGHT } from "@twotrack/core/cells/heights";
import { sumOf } from "@twotrack/core/work/collections";
import { fillVoids } from "@twotrack/maps/elevation/voids";
import { packDeltas, unpackDeltas } from "@twotrack/maps/osm/deltas";
import { partsOf, readExtract } from "@twotrack/maps/osm/extract";
import { digestOf, joinedDigests } from "@twotrack/maps/sources/digest";
import { perform } from "@twotrack/maps/worker";
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { lacks } from "../support/programs";

const folder = await mkdtemp(join(tmpdir(), "twotrack-reading-"));
afterAll(() => rm(folder, { recursive: true }));

const id = fc.bigInt(1n, 2n ** 40n).map(Number);
const degrees = (most) => fc.integer({ min: -most * 1e7, max: most * 1e7 }).map((steps) => steps / 1e7);
const tags = fc.option(fc.record({ name: fc.constantFrom("Öd", "Coll"), ele: fc.nat().map(String) }), {
  nil: undefined,
});
const elements = (fields) =>
  fc.uniqueArray(fc.record({ id, tags, ...fields }), {
    selector: (element) => element.id,
    minLength: 1,
    maxLength: 30,
  });

function oplOf(nodes, ways) {
  const listed = (all = {}) => Object.entries(all).map((pair) => pair.join("="));
  return [
    ...nodes.map((node) => `n${node.id} T${listed(node.tags)} x${node.lon.toFixed(7)} y${node.lat.toFixed(7)}\n`),
    ...ways.map((way) => `w${way.id} T${listed(way.tags)} N${way.refs.map((ref) => `n${ref}`)}\n`),
  ].join("");
}

test.skipIf(lacks("osmium"))("what osmium writes is read back, in any order and every packing", async () => {
  const file = join(folder, "any.osm.pbf");
  const property = fc.asyncProperty(
    elements({ lat: degrees(90), lon: degrees(180) }),
    elements({ refs: fc.array(id) }),
    fc.constantFrom("pbf", "pbf,pbf_dense_nodes=false", "pbf,pbf_compression=none"),
    async (nodes, ways, format) => {
      execFileSync("osmium", ["cat", "-F", "opl", "-f", format, "-O", "-o", file], { input: oplOf(nodes, ways) });
      const read = readExtract({ file, bytes: await readFile(file) });
      const nodeAt = (row) => ({
        ...read.nodes.placeAt(row),
        id: read.nodes.columns.ids[row],
        tags: read.nodes.taggedAt(row)?.tags,
      });
      expect(nodes.map((node) => nodeAt(read.nodes.rowOf(node.id)))).toEqual(nodes);
      expect([...read.ways.values()].map((way) => ({ ...way, refs: [...way.refs] }))).toEqual(ways);
    },
  );
  await fc.assert(property, { seed: 6, numRuns: 30 });
});

test.skipIf(lacks("osmium"))("a file that is read in parts gives what it gives when read whole", async () => {
  const nodes = fc
    .sample(fc.record({ tags, lat: degrees(90), lon: degrees(180) }), { seed: 6, numRuns: 60_000, unbiased: true })
    .map((node, i) => ({ ...node, id: 2 ** 33 + i }));
  const ways = nodes.slice(0, 20_000).map((node, i) => ({ id: i + 1, tags: node.tags, refs: [node.id, node.id + i] }));
  const options = { input: oplOf(nodes, ways), maxBuffer: 2 ** 24 };
  const whole = { file: "many.osm.pbf", bytes: execFileSync("osmium", ["cat", "-F", "opl", "-f", "pbf"], options) };
  const parts = partsOf(whole);
  const digest = await joinedDigests(parts.map(digestOf), {
    run: async (name, task) => (await perform({ name, task })).result,
  });
  expect([parts.length > 2, digest.nodes.ids.length, digest.refs.length]).toEqual([true, 60_000, 40_000]);
  deepStrictEqual(digest, digestOf(whole));
});

test("a slice's columns come back as they were, from the largest ids to a leap round the earth", () => {
  const ids = fc.array(fc.bigInt(-(2n ** 45n), 2n ** 45n).map(Number)).map((list) => Float64Array.from(list));
  const property = fc.property(fc.oneof(ids, fc.int32Array({ min: -1.8e9, max: 1.8e9 })), (column) => {
    expect(unpackDeltas(column.constructor, packDeltas(column))).toEqual(column);
  });
  fc.assert(property, { seed: 6 });
});

test("a void gets the nearest height in each of four directions, weighted by its nearness", () => {
  const SIZE = 7;
  const sample = fc.option(fc.integer({ min: -400, max: 4800 }), { nil: NO_HEIGHT, freq: 2 });
  const property = fc.property(fc.array(sample, { minLength: SIZE ** 2, maxLength: SIZE ** 2 }), (given) => {
    const filled = Int16Array.from(given);
    fillVoids(filled, SIZE);
    for (const [at, height] of given.entries()) {
      const [x, y] = [at % SIZE, Math.floor(at / SIZE)];
      const [row, column] = [given.slice(y * SIZE, (y + 1) * SIZE), given.filter((_, i) => i % SIZE === x)];
      const nearest = [row.slice(x), row.slice(0, x + 1).reverse(), column.slice(y), column.slice(0, y + 1).reverse()]
        .map((ray) => ({ ray, away: ray.findIndex((value) => value !== NO_HEIGHT) }))
        .filter(({ away }) => away > 0);
      const mean = sumOf(nearest, ({ ray, away }) => ray[away] / away) / sumOf(nearest, ({ away }) => 1 / away);
      expect(Math.abs(filled[at] - (nearest.length > 0 ? mean : height))).toBeLessThan(0.501);
    }
  });
  fc.assert(property, { seed: 6 });
});
