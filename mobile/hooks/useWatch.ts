import { NavigationContext } from "@react-navigation/native";
import { use, useCallback, useSyncExternalStore } from "react";
import type { Observable } from "../services/base/observable";

/** As `useWatch`, for a service that may not be there. */
export function useWatchIfAny<State extends object, Part = State>(
  service: Observable<State> | undefined,
  select?: (state: State) => Part,
): Part | undefined {
  const screen = use(NavigationContext);
  const subscribe = useCallback(
    (changed: () => void) => {
      const stops = [
        service?.store.subscribe(() => (screen?.isFocused() ?? true) && changed()),
        screen?.addListener("focus", changed),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [service, screen],
  );
  return useSyncExternalStore(subscribe, () => service && ((select ? select(service.state) : service.state) as Part));
}

/**
 * A service's state, or the part of it that `select` picks. Only a change of that renders again, and a screen that lies
 * under another waits until it is back in front.
 */
export function useWatch<State extends object, Part = State>(
  service: Observable<State>,
  select?: (state: State) => Part,
): Part {
  return useWatchIfAny(service, select) as Part;
}
