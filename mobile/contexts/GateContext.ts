import type { Limit } from "@twotrack/core/premium/limits";
import { createContext } from "react";

/** A way round a limit that needs no Premium, such as "Replace my area". */
export interface ExtraAction {
  label: string;
  act: () => unknown;
}

/** What stands between the driver and what they were doing, which `resume` takes up again. */
export interface Gate {
  needs: "signIn" | "premium";
  limit?: Limit;
  extra?: ExtraAction;
  resume?: () => unknown;
}

export const GateContext = createContext<(gate: Gate) => void>(() => undefined);
