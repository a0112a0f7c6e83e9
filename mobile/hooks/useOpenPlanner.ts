import { useNavigation } from "@react-navigation/native";
import type { Route, Waypoint } from "@twotrack/core/contract/route";
import { useAsk } from "../contexts/AskContext";
import { useServices } from "../contexts/ServicesContext";
import { useWords } from "./useWords";

/** Opens the planner on new waypoints, after asking about a plan that would be lost. */
export function useOpenPlanner(): (waypoints: Waypoint[], editing?: Route) => void {
  const { planner, finder } = useServices();
  const navigation = useNavigation();
  const ask = useAsk();
  const { t } = useWords();
  return (waypoints, editing) => {
    const open = (): void => {
      // Its panel would go on hiding the home map's buttons, SOS among them.
      finder.dismiss();
      navigation.navigate("Planner");
    };
    const begin = (): void => {
      planner.begin(waypoints, editing);
      open();
    };
    if (!planner.hasUnsavedWork) return begin();
    const choices = [
      { label: t("planner.keepPlan"), act: open },
      { label: t("planner.discardPlan"), act: begin, danger: true },
    ];
    ask.choice({ title: t("planner.unsaved"), body: t("planner.unsavedHint"), choices });
  };
}
