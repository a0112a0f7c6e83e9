import { AppError } from "@twotrack/core/contract/error";
import { z } from "zod";
import type { BaseServices } from "../base";
import { StoredValue } from "../storage/storedValue";

export interface CrashServices {
  crashChoice: StoredValue<{ send: boolean }>;
  reportCrash: (error: unknown) => void;
}

/** Only the kind of error and where in the code it arose: a message can hold a position, a name or an address. */
export function scrubbed(error: unknown): Error {
  const original = error instanceof Error ? error : new Error();
  const report = new Error(original instanceof AppError ? original.code : original.name);
  const frames = original.stack?.replace(original.message, "").match(/^\s*at .*$/gm) ?? [];
  report.stack = [`Error: ${report.message}`, ...frames].join("\n");
  return report;
}

export async function createCrashServices({
  device: { crashReporter },
  records,
  faults,
}: BaseServices): Promise<CrashServices> {
  const crashChoice = await StoredValue.open(records, {
    name: "crashChoice",
    schema: z.object({ send: z.boolean().default(true) }),
  });
  // Nothing waits for the reporter, and its own failures are nobody's concern.
  const aside = (work: Promise<void> | undefined): void => void work?.catch(() => undefined);
  const reportCrash = (error: unknown): void =>
    aside(crashChoice.state.send ? crashReporter?.record(scrubbed(error)) : undefined);

  aside(crashReporter?.start(scrubbed));
  aside(crashReporter?.setEnabled(crashChoice.state.send));
  crashChoice.store.subscribe(({ send }) => aside(crashReporter?.setEnabled(send)));
  faults.store.subscribe(({ latest }) => {
    if (latest?.problem.code === "common.unexpected") reportCrash(latest.error);
  });
  return { crashChoice, reportCrash };
}
