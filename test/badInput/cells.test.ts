import { readFileSync } from "node:fs";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { MapReader } from "@twotrack/core/cells/reader";
import { cataloguePath, CELL_ZOOM, mapFilePath } from "@twotrack/core/cells/sheets";
import { tileAt } from "@twotrack/core/geo/tiles";
import { MapStore } from "@twotrack/maps/store";
import { PhoneMapSource } from "@twotrack/mobile/services/maps/mapSource";
import { shelfPath } from "@twotrack/mobile/services/maps/shelf";
import fc from "fast-check";
import { expect, inject, onTestFinished, test } from "vitest";
import { phoneWithoutSignal } from "../support/offlinePhone";
import { cases, damagedText, overwritten, valueOrRefusal } from "./damage";

const { folder, samples } = inject("island");
const cell = tileAt(samples.start, CELL_ZOOM);
const sheet = await (await MapStore.open(folder)).sheet(cell);
const bytesOf = (part: string) => readFileSync(join(folder, mapFilePath(sheet[part])));

/** A phone's reader, when these bytes lie where it downloaded that part of the cell to. */
async function readerWith({ device }, part: string, bytes: Uint8Array) {
  await device.files.write(shelfPath(sheet[part]), bytes);
  return new MapReader(Object.assign(new PhoneMapSource(device), { sheet: async () => sheet }));
}

test.each(["heights", "graph", "places"])("any damage to a cell's %s is named as such", async (part) => {
  const [app, sound] = [await phoneWithoutSignal(), bytesOf(part)];
  expect(await (await readerWith(app, part, sound))[part](cell)).not.toBeNull();
  const property = fc.asyncProperty(overwritten(sound), async (bytes) => {
    fc.pre(!sound.equals(bytes));
    await expect((await readerWith(app, part, bytes))[part](cell)).rejects.toThrow("map.damaged");
  });
  await fc.assert(property, cases(20));
});

test("damaged tiles and hillshade are drawn or refused in words", async () => {
  const app = await phoneWithoutSignal();
  const property = fc.asyncProperty(
    overwritten(bytesOf("tiles")),
    overwritten(bytesOf("shade")),
    fc.constantFrom(10, 14),
    async (tiles, shade, zoom) => {
      await valueOrRefusal(async () => {
        const tile = await (await readerWith(app, "tiles", tiles)).vectorTile(tileAt(samples.start, zoom));
        return tile.names.flatMap((name) => tile.layer(name).features.map(({ parts }) => parts));
      });
      await valueOrRefusal(async () => (await readerWith(app, "shade", shade)).shade(cell));
    },
  );
  await fc.assert(property, cases(100));
});

test("a damaged catalogue is refused by its name, or names only files in the maps' own folder", async () => {
  const scratch = await mkdtemp(join(tmpdir(), "twotrack-catalogue-"));
  onTestFinished(() => rm(scratch, { recursive: true }));
  await mkdir(join(scratch, "catalogue"));
  const sound = readFileSync(join(folder, cataloguePath(cell)), "utf8");
  const property = fc.asyncProperty(damagedText(sound, ["../", "-", '"', "null", "1e99"]), async (text) => {
    await writeFile(join(scratch, cataloguePath(cell)), text);
    const outcome = await MapStore.open(scratch).then(
      async (store) => mapFilePath(((await store.sheet(cell)) ?? sheet).tiles),
      ({ message }) => message,
    );
    expect(outcome).toMatch(/^files\/\w\w\/\w{64}$|\.json is not a catalogue/);
  });
  await fc.assert(property, cases(100));
});
