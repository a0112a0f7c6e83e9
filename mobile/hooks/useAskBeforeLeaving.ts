import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useAsk } from "../contexts/AskContext";
import { useWords } from "./useWords";

const GOING_BACK = ["GO_BACK", "POP"];

/**
 * Asks before Back, or a link or file from another app, loses what was entered on a screen. A form that has been sent
 * moves on by other actions. The function that it returns puts the same question before any other way out.
 */
export function useAskBeforeLeaving(unsaved: boolean): (discard: () => void) => void {
  const navigation = useNavigation();
  const ask = useAsk();
  const { t } = useWords();

  function askBefore(act: () => void): void {
    if (!unsaved) return act();
    ask.choice({ title: t("common.discardQuestion"), choices: [{ label: t("common.discard"), danger: true, act }] });
  }

  usePreventRemove(unsaved, ({ data: { action } }) => {
    const isFromAScreen = action.source !== undefined;
    if (GOING_BACK.includes(action.type) || !isFromAScreen) askBefore(() => navigation.dispatch(action));
    else navigation.dispatch(action);
  });
  return askBefore;
}
