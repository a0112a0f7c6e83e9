import { setTimeout as pause } from "node:timers/promises";

export { pause };

/** Tries until the check no longer throws. */
export async function eventually<Result>(check: () => Result | Promise<Result>, between = () => pause(10)) {
  for (const deadline = Date.now() + 30_000; ; await between()) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
  }
}
