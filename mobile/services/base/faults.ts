import { hasCode, type Problem, problemOf } from "@twotrack/core/contract/error";
import { Observable } from "./observable";

/** Where an error goes when no screen is waiting for it. The app shows the latest. */
export class Faults extends Observable<{ latest: { problem: Problem; error: unknown } | null }> {
  constructor() {
    super({ latest: null });
  }

  readonly report = (error: unknown): void => {
    if (!hasCode(error, "common.cancelled")) this.set({ latest: { problem: problemOf(error), error } });
  };
}
