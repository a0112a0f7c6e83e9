import { type Problem, problemOf } from "@twotrack/core/contract/error";
import { useRef, useState } from "react";

export interface Attempt {
  busy: boolean;
  problem?: Problem;
  /** Ignored while an earlier one runs. Resolves to whether it worked. */
  run: (action: () => unknown) => Promise<boolean>;
}

/** For a form that shows a failure in place. */
export function useAttempt(): Attempt {
  const running = useRef(false);
  const [state, setState] = useState<Omit<Attempt, "run">>({ busy: false });
  async function run(action: () => unknown): Promise<boolean> {
    if (running.current) return false;
    running.current = true;
    setState({ busy: true });
    const problem = await Promise.resolve()
      .then(action)
      .then(() => undefined, problemOf);
    running.current = false;
    setState({ busy: false, problem });
    return !problem;
  }
  return { ...state, run };
}
