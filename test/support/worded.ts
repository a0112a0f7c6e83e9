import { wordingFor } from "@twotrack/mobile/services/base/words";
import { expect } from "vitest";

const WORDINGS = [wordingFor("en", "metric"), wordingFor("de", "metric")];

/** The app has words of its own for it in both languages, with nothing left to fill in. */
export function expectWorded(problem) {
  for (const { explain, t } of WORDINGS) {
    expect(explain(problem), problem.code).not.toBe(t("common.errors.unexpected"));
    expect(
      explain({ ...problem, params: Object.fromEntries(Object.keys(problem.params).map((key) => [key, 1])) }),
    ).not.toContain("{{");
  }
}
