import { parseArgs } from "node:util";
import { buildMaps } from "./build";
import { BuildError } from "./buildError";

const USAGE = "Usage: npm run maps -- build --osm FILE.osm.pbf --dem DIR --out DIR";

async function main(): Promise<void> {
  const path = { type: "string" } as const;
  const { positionals, values } = parseArgs({ allowPositionals: true, options: { osm: path, dem: path, out: path } });
  const { osm, dem, out } = values;
  if (positionals.join() !== "build" || !osm || !dem || !out) throw new BuildError(USAGE);
  const cells = await buildMaps({ osm, dem, out, report: console.log });
  console.log(`Published ${cells.length} cells in ${out} after ${process.uptime().toFixed(1)} s`);
}

main().catch((error: Error) => {
  // Node's own errors carry a code, and their message names the argument or the path.
  console.error(error instanceof BuildError || "code" in error ? error.message : error);
  process.exitCode = 1;
});
