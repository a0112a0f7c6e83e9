import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import type { Stop } from "../device/types/system";

/** Runs something for as long as this screen is the one in front. */
export function useWhileFocused(start: () => Stop | void): void {
  const focused = useIsFocused();
  const begin = useEffectEvent(start);
  useEffect(() => (focused ? begin() : undefined), [focused]);
}
