import { useSyncExternalStore } from "react";
import { useServices } from "../contexts/ServicesContext";
import type { Observable } from "../services/base/observable";
import type { Ride } from "../services/convoy/ride";
import { useWatch } from "./useWatch";

/** Null outside a convoy. */
export function useRide(): Ride | null {
  return useWatch(useServices().convoys, ({ ride }) => ride);
}

const never = () => (): void => undefined;

/** For a part of a ride, where there may be none. */
export function useWatchIfAny<State extends object>(service: Observable<State> | undefined): State | undefined {
  return useSyncExternalStore(service?.store.subscribe ?? never, () => service?.state);
}
