import { availableParallelism } from "node:os";
import pLimit from "p-limit";
import { Piscina } from "piscina";
import { BuildError } from "./buildError";
import { threadBundle } from "./threadBundle";
import type { Call, Outcome, Tasks } from "./worker";

const CORES = availableParallelism();
/** Over half, so that a large machine stays busy when one team has less to do. */
const THREADS_PER_TEAM = Math.round(0.6 * CORES);

/** The teams take turns at the others. */
const TEAM_OF_TASK: Partial<Record<keyof Tasks, number>> = { mapOf: 0, overviewTiles: 0, groundOf: 1 };

/** Each thread optimises for itself the code that it runs, at a cost of seconds. In two teams each runs only half. */
export class Workers {
  private turn = 0;

  private constructor(private readonly teams: Piscina<Call, Outcome>[]) {}

  /** Their code is compiled into `folder`. */
  static async start(folder: string): Promise<Workers> {
    const options = {
      ...(await threadBundle(new URL("worker.ts", import.meta.url), folder)),
      minThreads: THREADS_PER_TEAM,
      maxThreads: THREADS_PER_TEAM,
      // A cell is millions of short-lived points, which a roomy nursery need not copy.
      resourceLimits: { maxYoungGenerationSizeMb: 96 },
    };
    return new Workers([new Piscina(options), new Piscina(options)]);
  }

  async run<Name extends keyof Tasks>(
    name: Name,
    task: Parameters<Tasks[Name]>[0],
  ): Promise<Awaited<ReturnType<Tasks[Name]>>> {
    const outcome = await this.teams[TEAM_OF_TASK[name] ?? this.turn++ % this.teams.length].run({ name, task });
    if ("fault" in outcome) throw new BuildError(outcome.fault);
    return outcome.result as Awaited<ReturnType<Tasks[Name]>>;
  }

  /** Has enough jobs under way that no thread waits while a result is stored. A failure starts no more. */
  async keepBusy<Item>(items: Item[], job: (item: Item) => Promise<void>): Promise<void> {
    const limit = pLimit(2 * CORES);
    const failures: unknown[] = [];
    async function attempt(item: Item): Promise<void> {
      if (failures.length === 0) await job(item).catch((error: unknown) => failures.push(error));
    }
    await Promise.all(items.map((item) => limit(attempt, item)));
    if (failures.length > 0) throw failures[0];
  }

  async stop(): Promise<void> {
    for (const team of this.teams) await team.destroy();
  }
}
