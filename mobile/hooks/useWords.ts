import { useServices } from "../contexts/ServicesContext";
import type { Wording } from "../services/base/words";
import { useWatch } from "./useWatch";

export function useWords(): Wording {
  return useWatch(useServices().words);
}
