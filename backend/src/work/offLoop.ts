import { Piscina } from "piscina";
import { Refusal } from "../middlewares/errors";
import { type Order, type Outcome, perform, type Tasks } from "./tasks";

/** Less than this takes a few milliseconds, and is not worth a thread. */
const SMALL_BYTES = 100_000;
export const THREADS = 2;

const threads = new Piscina<Order, Outcome>({
  filename: new URL("thread.mjs", import.meta.url).href,
  minThreads: 0,
  maxThreads: THREADS,
  idleTimeout: Infinity,
});

/** Does a task on so many bytes without holding up the event loop, on which someone's SOS may be waiting. */
export async function offLoop<Name extends keyof Tasks>(
  bytes: number,
  name: Name,
  ...given: Parameters<Tasks[Name]>
): Promise<ReturnType<Tasks[Name]>> {
  const outcome = bytes < SMALL_BYTES ? perform({ name, given }) : await threads.run({ name, given });
  if ("refusal" in outcome) throw new Refusal(...outcome.refusal);
  return outcome.result as ReturnType<Tasks[Name]>;
}
