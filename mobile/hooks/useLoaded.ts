import { type Problem, problemOf } from "@twotrack/core/contract/error";
import { useEffect, useMemo, useState } from "react";

/** With neither a value nor a problem while it loads. */
export interface Loaded<Value> {
  value?: Value;
  problem?: Problem;
  retry: () => void;
}

/** Loads again whenever `load` is a new function, so wrap that in `useCallback`. */
export function useLoaded<Value>(load: (signal: AbortSignal) => Promise<Value>, version?: unknown): Loaded<Value> {
  const [tries, setTries] = useState(0);
  const request = useMemo(() => ({ load, tries, version }), [load, tries, version]);
  const [answer, setAnswer] = useState<{ request: unknown; value?: Value; problem?: Problem }>();
  useEffect(() => {
    const abort = new AbortController();
    request.load(abort.signal).then(
      (value) => abort.signal.aborted || setAnswer({ request, value }),
      (error: unknown) => abort.signal.aborted || setAnswer({ request, problem: problemOf(error) }),
    );
    return () => abort.abort();
  }, [request]);
  const current = answer?.request === request ? answer : undefined;
  return { value: current?.value, problem: current?.problem, retry: () => setTries(tries + 1) };
}
