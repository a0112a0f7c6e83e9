import { resolve } from "node:path";
import { fileURLToPath } from "node:url";
import { build } from "esbuild";

/** The bundle's CommonJS libraries need it for Node's own modules. */
const REQUIRE = 'const require = process.getBuiltinModule("module").createRequire(import.meta.url);';

/**
 * Compiles a module once, into `folder`, and gives Piscina's options for running its `perform`. A TypeScript loader in
 * each thread is far slower to start. Libraries that are `keptAt` a URL, and the code's own files, stay there.
 */
export async function threadBundle(
  entry: URL,
  folder: string,
  keptAt: Record<string, string> = {},
): Promise<{ filename: string; name: string; execArgv: string[] }> {
  const filename = resolve(folder, "worker.mjs");
  await build({
    entryPoints: [fileURLToPath(entry)],
    bundle: true,
    platform: "node",
    format: "esm",
    banner: { js: REQUIRE },
    alias: keptAt,
    external: Object.values(keptAt),
    define: { "import.meta.url": JSON.stringify(entry) },
    outfile: filename,
  });
  // Without `execArgv`, each thread would load this one's TypeScript loader.
  return { filename, name: "perform", execArgv: [] };
}
