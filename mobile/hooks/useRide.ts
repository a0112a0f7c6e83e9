import { useServices } from "../contexts/ServicesContext";
import type { Ride } from "../services/convoy/ride";
import { useWatch } from "./useWatch";

/** Null outside a convoy. */
export function useRide(): Ride | null {
  return useWatch(useServices().convoys, ({ ride }) => ride);
}
