import { useStore } from "zustand";
import type { Observable } from "../services/base/observable";

/** A service's state, or the part of it that `select` picks. Only a change of that renders again. */
export function useWatch<State extends object, Part = State>(
  service: Observable<State>,
  select?: (state: State) => Part,
): Part {
  return useStore(service.store, select as (state: State) => Part);
}
