import { hasCode } from "@twotrack/core/contract/error";
import { limitCode, LIMITS } from "@twotrack/core/premium/limits";
import { useContext } from "react";
import { type ExtraAction, GateContext } from "../contexts/GateContext";
import { useServices } from "../contexts/ServicesContext";

/**
 * Runs an action. If it meets a limit, from the server or from `account.enforceLimit`, the Premium sheet opens and
 * runs it again once the driver has Premium. Any other error is thrown on.
 */
export function usePremiumGate(): (action: () => unknown, extra?: ExtraAction) => Promise<void> {
  const { account } = useServices();
  const open = useContext(GateContext);
  return async (action, extra) => {
    try {
      await action();
    } catch (error) {
      const limit = LIMITS.find((name) => hasCode(error, limitCode(name)));
      if (!limit) throw error;
      // The server knows of an end to Premium that the phone has not heard of.
      if (account.isPremium) await account.refresh();
      open({ needs: "premium", limit, extra, resume: action });
    }
  };
}
