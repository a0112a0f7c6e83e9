import { createContext, type ReactNode, useContext, useMemo, useState } from "react";
import { ChoiceDialog, type ChoiceQuestion } from "../components/ui/ChoiceDialog";
import { NameDialog, type NameQuestion } from "../components/ui/NameDialog";

/** Puts a question over the whole app. The dialog stays, with the error, if the answer's action fails. */
export interface Ask {
  choice(question: ChoiceQuestion): void;
  name(question: NameQuestion): void;
}

const AskContext = createContext<Ask>({ choice: () => undefined, name: () => undefined });

export function useAsk(): Ask {
  return useContext(AskContext);
}

export function AskProvider({ children }: { children: ReactNode }): ReactNode {
  const [asked, setAsked] = useState<ChoiceQuestion | NameQuestion | null>(null);
  const ask = useMemo<Ask>(() => ({ choice: setAsked, name: setAsked }), []);
  // An answer may have asked the next question already.
  const close = (): void => setAsked((current) => (current === asked ? null : current));
  return (
    <AskContext value={ask}>
      {children}
      {asked &&
        ("choices" in asked ? <ChoiceDialog {...asked} onClose={close} /> : <NameDialog {...asked} onClose={close} />)}
    </AskContext>
  );
}
