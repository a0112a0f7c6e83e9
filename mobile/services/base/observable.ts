import { createStore, type StoreApi } from "zustand/vanilla";

/** A service whose state screens and other services can watch. */
export abstract class Observable<State extends object> {
  readonly store: StoreApi<State>;

  protected constructor(first: State) {
    this.store = createStore(() => first);
  }

  get state(): State {
    return this.store.getState();
  }

  protected set(change: Partial<State>): void {
    this.store.setState(change);
  }
}
