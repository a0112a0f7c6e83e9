import { useContext } from "react";
import { GateContext } from "../contexts/GateContext";
import { useServices } from "../contexts/ServicesContext";

/** Runs an action that needs an account. A guest is asked to sign in first. */
export function useSignInGate(): (action?: () => unknown) => Promise<void> {
  const { account } = useServices();
  const open = useContext(GateContext);
  return async (action) => {
    if (account.isSignedIn) await action?.();
    else open({ needs: "signIn", resume: action });
  };
}
