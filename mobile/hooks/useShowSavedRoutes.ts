import { useNavigation } from "@react-navigation/native";
import type { Route } from "@twotrack/core/contract/route";
import { useCallback } from "react";
import { toast } from "../components/ui";
import { useWords } from "./useWords";

/** Leaves the screens that made the routes: for the route itself, or for the list where there are several. */
export function useShowSavedRoutes(): (saved: Route[]) => void {
  const navigation = useNavigation();
  const { t } = useWords();
  return useCallback(
    (saved) => {
      toast(t("gpx.saved", { count: saved.length }));
      navigation.navigate("Tabs", { screen: "Routes" }, { pop: true });
      if (saved.length === 1) navigation.navigate("Route", { id: saved[0].id });
    },
    [navigation, t],
  );
}
