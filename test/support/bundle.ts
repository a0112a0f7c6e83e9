import { basename, join } from "node:path";
import { fileURLToPath } from "node:url";
import { build } from "esbuild";
import { CACHE } from "../../dev/server/devMaps";

/** Makes one file of a script and its libraries, which starts and runs faster than under tsx. Returns its path. */
export async function bundled(script: URL): Promise<string> {
  const outfile = join(CACHE, "bench", `${basename(script.pathname, ".ts")}.mjs`);
  await build({
    entryPoints: [fileURLToPath(script)],
    outfile,
    banner: { js: 'const require = (await import("node:module")).createRequire(import.meta.url);' },
    bundle: true,
    platform: "node",
    format: "esm",
    external: ["@napi-rs/canvas", "piscina", "sharp"],
  });
  return outfile;
}
