import { type ReactNode, useEffect, useState } from "react";
import { type Gate, GateContext } from "../../contexts/GateContext";
import { useServices } from "../../contexts/ServicesContext";
import { useWatch } from "../../hooks/useWatch";
import { PremiumSheet } from "./PremiumSheet";
import { type SignInDraft, SignInDraftContext } from "./signInDraft";
import { SignInSheet } from "./SignInSheet";

/** Asks once after a 401, and waits with that until a running navigation has ended. */
function SignInAgain(): ReactNode {
  const { account, guide } = useServices();
  const ended = useWatch(account, () => account.sessionEnded);
  const navigating = useWatch(guide, ({ guidance }) => Boolean(guidance));
  const [declined, setDeclined] = useState(false);
  useEffect(() => account.store.subscribe(({ token }) => token && setDeclined(false)), [account]);
  return ended && !navigating && !declined && <SignInSheet onClose={() => setDeclined(true)} />;
}

/** Lays the sign-in and Premium sheets over the screen, which stays as it was beneath them. */
export function Gates({ children }: { children: ReactNode }): ReactNode {
  const { faults } = useServices();
  const [gate, setGate] = useState<Gate | null>(null);
  const draft = useState<SignInDraft | null>(null);
  function leave(next?: () => unknown): void {
    setGate(null);
    Promise.resolve().then(next).catch(faults.report);
  }
  return (
    <GateContext value={setGate}>
      {children}
      <SignInDraftContext value={draft}>
        {gate?.needs === "signIn" && <SignInSheet onClose={() => leave()} onSignedIn={() => leave(gate.resume)} />}
        {gate?.needs === "premium" && <PremiumSheet {...gate} onLeave={leave} />}
        {!gate && <SignInAgain />}
      </SignInDraftContext>
    </GateContext>
  );
}
