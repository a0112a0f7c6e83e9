import { join } from "node:path";
import { parseArgs } from "node:util";
import { buildMaps, type BuildOptions } from "./build";
import { BuildError } from "./buildError";
import { workFolder } from "./files";
import { loadSettingsFile } from "./settingsFile";
import { fetchCountries } from "./sources/remote";

const USAGE = `Usage: npm run maps -- build --osm FILE.osm.pbf --dem DIR --out DIR [--sea FILE.shp]
       npm run maps -- build --country DE,AT [--dem DIR] [--out DIR] [--sea FILE.shp]`;

function template(name: string, example: string): string {
  const value = process.env[name];
  if (!value) throw new BuildError(`Set ${name} to an address template, such as https://HOST/${example}`);
  return value;
}

async function chosenOptions(): Promise<BuildOptions> {
  const text = { type: "string" } as const;
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { osm: text, country: text, dem: text, out: text, sea: text },
  });
  const { osm, country, dem, out = process.env.MAPS_DIR, sea = process.env.SEA_POLYGONS } = values;
  if (positionals.join() !== "build" || !out || (osm && country)) throw new BuildError(USAGE);
  if (osm && dem) return { osm, dem, out, sea };
  if (!country) throw new BuildError(USAGE);
  const demUrl = dem ? undefined : template("ELEVATION_URL", "{row}/{square}.hgt.gz");
  const extracts = await fetchCountries(
    country,
    template("EXTRACT_URL", "{extract}-latest.osm.pbf"),
    workFolder(out),
    console.log,
  );
  return { osm: extracts, dem: dem ?? join(out, "elevation"), demUrl, out, sea };
}

async function main(): Promise<void> {
  loadSettingsFile();
  const options = await chosenOptions();
  const cells = await buildMaps({ ...options, report: console.log });
  console.log(`Published ${cells.length} cells in ${options.out} after ${process.uptime().toFixed(1)} s`);
}

main().catch((error: Error) => {
  // Node's own errors carry a code, and their message names the argument or the path.
  console.error(error instanceof BuildError || "code" in error ? error.message : error);
  process.exitCode = 1;
});
