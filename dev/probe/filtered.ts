import { filterFix, FRESH_FILTER } from "@twotrack/core/fixes/filter";
import type { Fix, RawFix } from "@twotrack/core/fixes/fix";

/** What the filter lets through as each fix arrives. */
export function filtered(fixes: RawFix[]): Fix[][] {
  let filter = FRESH_FILTER;
  return fixes.map((raw) => {
    const { state, passed } = filterFix(filter, raw);
    filter = state;
    return passed;
  });
}
