import { setFlagsFromString } from "node:v8";
import { Piscina } from "piscina";
import { bundled } from "../support/bundle";
import type { Party, PartyPlan } from "./party";

type Methods = { [Name in keyof Party as Party[Name] extends (...args: never) => unknown ? Name : never]: Party[Name] };
type Call<Name extends keyof Methods> = [Name, ...Parameters<Methods[Name]>];
type Answer<Name extends keyof Methods> = Awaited<ReturnType<Methods[Name]>>;

/** Each convoy has a thread of its own, which takes its calls in order. */
export class Parties {
  private constructor(private readonly threads: Piscina[]) {}

  static async start(plans: PartyPlan[]): Promise<Parties> {
    const filename = await bundled(new URL("partyThread.ts", import.meta.url));
    // The threads keep every core busy, so the collector's helpers would only be waited for.
    setFlagsFromString("--no-parallel-scavenge");
    // With atomics a thread would sleep between calls, and its phones would hear nothing.
    const options = { filename, minThreads: 1, maxThreads: 1, atomics: "disabled" } as const;
    return new Parties(
      plans.map(
        (workerData) =>
          new Piscina({ ...options, execArgv: [], resourceLimits: { maxYoungGenerationSizeMb: 96 }, workerData }),
      ),
    );
  }

  all<Name extends keyof Methods>(...call: Call<Name>): Promise<Answer<Name>[]> {
    return Promise.all(this.threads.map((thread) => thread.run(call)));
  }

  first<Name extends keyof Methods>(...call: Call<Name>): Promise<Answer<Name>> {
    return this.threads[0].run(call);
  }

  async stop(): Promise<void> {
    await Promise.all(this.threads.map((thread) => thread.destroy()));
  }
}
