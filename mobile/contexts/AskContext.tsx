import { createContext, type ReactNode, useContext, useMemo, useState } from "react";
import { ChoiceDialog, type ChoiceQuestion } from "../components/ui/ChoiceDialog";
import { NameDialog, type NameQuestion } from "../components/ui/NameDialog";
import { useServices } from "./ServicesContext";

type Question = Omit<ChoiceQuestion, "choices">;

/** Puts a question over the whole app. The dialog stays, with the error, if the answer's action fails. */
export interface Ask {
  choice(question: ChoiceQuestion): void;
  name(question: NameQuestion): void;
  deletion(question: Question & { act: () => unknown }): void;
  /** Explains a refused permission, and offers the phone's Settings. */
  forSettings(question: Question): void;
}

const AskContext = createContext<Ask | null>(null);

export function useAsk(): Ask {
  const ask = useContext(AskContext);
  if (!ask) throw new Error("useAsk needs an AskProvider above it");
  return ask;
}

export function AskProvider({ children }: { children: ReactNode }): ReactNode {
  const [asked, setAsked] = useState<ChoiceQuestion | NameQuestion | null>(null);
  const { words, device } = useServices();
  const ask = useMemo<Ask>(
    () => ({
      choice: setAsked,
      name: setAsked,
      deletion: ({ act, ...question }) =>
        setAsked({ ...question, choices: [{ label: words.state.t("common.delete"), danger: true, act }] }),
      forSettings: (question) =>
        setAsked({
          ...question,
          choices: [{ label: words.state.t("common.openSettings"), act: () => device.system.openSettings() }],
        }),
    }),
    [words, device],
  );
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
