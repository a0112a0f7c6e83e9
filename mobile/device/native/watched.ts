import { createStore } from "zustand";
import type { Watched } from "../types/system";

/** The libraries report a state again when some other part of it changes. Listeners hear only of a new value. */
export function watched<Value>(first: Value, follow: (set: (value: Value) => void) => unknown): Watched<Value> {
  const store = createStore<Value>(() => first);
  follow((value) => store.setState(value, true));
  return { current: store.getState, watch: (listener) => store.subscribe((value) => listener(value)) };
}
