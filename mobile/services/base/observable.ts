import { createStore, type StoreApi } from "zustand/vanilla";

/** A service whose state screens and other services can watch. */
export abstract class Observable<State extends object> {
  readonly store: StoreApi<State>;

  protected constructor(first: State) {
    // A store never lets go of the state that it was made with, which may hold a day's trail.
    this.store = createStore(() => ({}) as State);
    this.store.setState(first, true);
  }

  get state(): State {
    return this.store.getState();
  }

  protected set(change: Partial<State>): void {
    this.store.setState(change);
  }
}
