import { execFileSync } from "node:child_process";
import { readdir, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { CELL_ZOOM, cellNumber, withOverviews } from "@twotrack/core/cells/sheets";
import { bboxAround } from "@twotrack/core/geo/bbox";
import { tilesIn } from "@twotrack/core/geo/tiles";
import { MapStore } from "@twotrack/maps/store";
import { dropDatabase, ensureDatabase } from "../../dev/server/database";
import { type DevMaps, prepareMaps, ROOT } from "../../dev/server/devMaps";
import { startDevServer } from "../../dev/server/devServer";
import { version } from "../../package.json";
import { type App, launchApp } from "../support/app";
import { tryEverything } from "./outing";
import { imageOf, SAMPLES, writePhone } from "./sample";

/** `npx tsx test/stored/make.ts` writes the sample of the version in package.json. It needs `pg_dump`. */

async function copyStartCell({ folder, samples }: DevMaps, out: string): Promise<DevMaps> {
  const [island, copy] = [await MapStore.open(folder), await MapStore.open(out)];
  const [cell] = tilesIn(bboxAround(samples.start, 1), CELL_ZOOM);
  const [world, overview] = withOverviews([cell]);
  for (const tile of [world, overview, cell]) {
    const parts = Object.entries(await island.sheet(tile)).map(async ([part, file]) => [
      part,
      await island.read(file, 0, file.bytes),
    ]);
    await copy.add(tile, Object.fromEntries(await Promise.all(parts)));
  }
  const title = { en: "Demo island", de: "Demo-Insel" };
  await copy.publish([overview], [{ name: "DEMO", title, cells: [cellNumber(cell)] }]);
  return { folder: out, samples };
}

/** The kinds of record and file that the services declare, and neither phone holds. */
async function missingKinds(apps: App[]): Promise<string[]> {
  const keys = apps.flatMap(({ phone }) => [...phone.disk.entries.keys()]);
  const held = new Set(keys.map((key) => key.replace("records:", "").split("/")[0]));
  const services = join(ROOT, "mobile/services");
  const files = (await readdir(services, { recursive: true })).filter((name) => name.endsWith(".ts"));
  const source = (await Promise.all(files.map((name) => readFile(join(services, name), "utf8")))).join("");
  const declared = source.matchAll(/name: "(\w+)",\s+(?:\/\*.*\s+)?schema/g);
  return [...declared].map(([, name]) => name).filter((name) => !held.has(name));
}

/** Plain statements with no `psql` commands, and no setting that an older server lacks. */
function dump(databaseUrl: string): string {
  const options = ["--inserts", "--no-owner", "--no-privileges", databaseUrl];
  return execFileSync("pg_dump", options, { encoding: "utf8" }).replace(
    /^(\\.*|--.*|SET transaction_timeout.*|)\n/gm,
    "",
  );
}

const folder = join(SAMPLES, version);
await rm(folder, { recursive: true, force: true });
const maps = await copyStartCell(await prepareMaps(), join(folder, "maps"));
const database = `twotrack_sample_${process.pid}`;
const databaseUrl = await ensureDatabase(database);
const server = await startDevServer({ databaseUrl, maps, port: 0 });
try {
  const serverUrl = `http://127.0.0.1:${server.port}`;
  const [owner, guest] = [await launchApp({ serverUrl }), await launchApp({ serverUrl })];
  await tryEverything(owner, guest, maps.samples.start);
  await writePhone(folder, "owner", imageOf(owner.phone.disk, owner.phone.clock.now()));
  await writePhone(folder, "guest", imageOf(guest.phone.disk, guest.phone.clock.now()));
  await writeFile(join(folder, "database.sql"), dump(databaseUrl));
  const missing = await missingKinds([owner, guest]);
  if (missing.length > 0) throw new Error(`The sample lacks ${missing.join(", ")}. Add a use of each to outing.ts.`);
} finally {
  await server.stop();
  await dropDatabase(database);
}
console.log(`Wrote ${folder}`);
process.exit();
