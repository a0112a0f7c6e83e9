import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useAsk } from "../contexts/AskContext";
import { useWords } from "./useWords";

const GOING_BACK = ["GO_BACK", "POP"];

/** Asks before Back loses what was entered on a screen. A form that has been sent moves on by other actions. */
export function useAskBeforeLeaving(unsaved: boolean): void {
  const navigation = useNavigation();
  const ask = useAsk();
  const { t } = useWords();
  usePreventRemove(unsaved, ({ data: { action } }) => {
    const act = (): void => navigation.dispatch(action);
    if (!GOING_BACK.includes(action.type)) return act();
    ask.choice({ title: t("common.discardQuestion"), choices: [{ label: t("common.discard"), danger: true, act }] });
  });
}
