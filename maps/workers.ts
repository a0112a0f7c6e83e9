import { availableParallelism } from "node:os";
import { resolve } from "node:path";
import { fileURLToPath } from "node:url";
import { build } from "esbuild";
import pLimit from "p-limit";
import { Piscina } from "piscina";
import { BuildError } from "./buildError";
import type { Call, Outcome, Tasks } from "./worker";

const THREADS = availableParallelism();
/** The bundle's CommonJS libraries need it for Node's own modules. */
const REQUIRE = 'const require = process.getBuiltinModule("module").createRequire(import.meta.url);';

/** One thread for each core. */
export class Workers {
  private readonly pool: Piscina<Call, Outcome>;

  private constructor(filename: string) {
    this.pool = new Piscina({
      filename,
      name: "perform",
      execArgv: [],
      minThreads: THREADS,
      maxThreads: THREADS,
      // A cell is millions of short-lived points, which a roomy nursery need not copy.
      resourceLimits: { maxYoungGenerationSizeMb: 96 },
    });
  }

  /** Their code is compiled once, into `folder`. A TypeScript loader in each thread takes ten times as long to start. */
  static async start(folder: string): Promise<Workers> {
    const outfile = resolve(folder, "worker.mjs");
    const entry = fileURLToPath(new URL("worker.ts", import.meta.url));
    await build({
      entryPoints: [entry],
      bundle: true,
      platform: "node",
      format: "esm",
      banner: { js: REQUIRE },
      outfile,
    });
    return new Workers(outfile);
  }

  async run<Name extends keyof Tasks>(
    name: Name,
    task: Parameters<Tasks[Name]>[0],
  ): Promise<Awaited<ReturnType<Tasks[Name]>>> {
    const outcome = await this.pool.run({ name, task });
    if ("fault" in outcome) throw new BuildError(outcome.fault);
    return outcome.result as Awaited<ReturnType<Tasks[Name]>>;
  }

  /** Has enough jobs under way that no thread waits while a result is stored. After a failure only those are finished. */
  async keepBusy<Item>(items: Item[], job: (item: Item) => Promise<void>): Promise<void> {
    const limit = pLimit(2 * THREADS);
    const failures: unknown[] = [];
    async function attempt(item: Item): Promise<void> {
      if (failures.length === 0) await job(item).catch((error: unknown) => failures.push(error));
    }
    await Promise.all(items.map((item) => limit(attempt, item)));
    if (failures.length > 0) throw failures[0];
  }

  stop(): Promise<void> {
    return this.pool.destroy();
  }
}
