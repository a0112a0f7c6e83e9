import { BuildError } from "./buildError";
import { groundOf, mapOf } from "./cell";
import { sliceBlock } from "./sources/sliceBlock";
import { overviewTiles } from "./tiles/overview";

/**
 * Their passes over a whole cell use `forEach`. Given a long `for` loop, V8 optimises all of the function round it,
 * several times in each thread, and that costs more than the pass.
 */
const TASKS = { sliceBlock, mapOf, groundOf, overviewTiles };

export type Tasks = typeof TASKS;

export interface Call {
  name: keyof Tasks;
  task: unknown;
}

/** An error loses its class on the way between threads, so a fault in the input travels as text. */
export type Outcome = { result: unknown } | { fault: string };

export async function perform({ name, task }: Call): Promise<Outcome> {
  try {
    return { result: await TASKS[name](task as never) };
  } catch (error) {
    if (error instanceof BuildError) return { fault: error.message };
    throw error;
  }
}
