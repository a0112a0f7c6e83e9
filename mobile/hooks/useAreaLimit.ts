import { useAsk } from "../contexts/AskContext";
import { useServices } from "../contexts/ServicesContext";
import { usePremiumGate } from "./usePremiumGate";
import { useWords } from "./useWords";

/** Calls `add` when the driver may have another rectangle or corridor, or chooses to give one up for it. */
export function useAreaLimit(): (add: (replaces?: string[]) => unknown) => Promise<void> {
  const { account, areas } = useServices();
  const { t } = useWords();
  const gate = usePremiumGate();
  const ask = useAsk();
  return (add) => {
    const counted = areas.counted();
    function addAnother(): unknown {
      account.enforceLimit("customAreas", counted.length);
      return add();
    }
    function askToReplace(): void {
      const [{ id, name, replaces = [] }] = counted;
      const choices = [{ label: t("areas.replace"), danger: true, act: () => add([id, ...replaces]) }];
      ask.choice({ title: t("areas.replaceQuestion", { name }), body: t("areas.replaceHint"), choices });
    }
    return gate(addAnother, { label: t("areas.replaceMine"), act: askToReplace });
  };
}
