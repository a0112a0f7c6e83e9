import type { Stop, Watched } from "@twotrack/mobile/device/types/system";

/** Something about the phone that the simulator or a test can change. */
export class Switch<Value> implements Watched<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  constructor(private value: Value) {}

  readonly current = (): Value => this.value;

  readonly watch = (listener: (value: Value) => void): Stop => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  set(value: Value): void {
    if (value === this.value) return;
    this.value = value;
    for (const listener of [...this.listeners]) listener(value);
  }
}
