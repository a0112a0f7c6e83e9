import { BuildError } from "./buildError";
import { groundOf, mapOf } from "./cell";
import { digestOf, joinedDegrees, joinedIds } from "./sources/digest";
import { writeSlice } from "./sources/slice";
import { overviewTiles } from "./tiles/overview";

/**
 * Their hot loops are in small top-level functions. V8 optimises all of the function round a loop, and forgets a
 * closure's optimised code between tasks. Compiling it again, in each thread, can cost more than the loop.
 */
const TASKS = { digestOf, joinedIds, joinedDegrees, writeSlice, mapOf, groundOf, overviewTiles };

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
