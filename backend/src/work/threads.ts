import { Piscina } from "piscina";

/** Threads that each run the `perform` of a TypeScript module. */
export function threadsFor<Task, Outcome>(
  module: URL,
  options: ConstructorParameters<typeof Piscina>[0],
): Piscina<Task, Outcome> {
  return new Piscina({ ...options, filename: new URL("thread.mjs", import.meta.url).href, argv: [module.href] });
}
