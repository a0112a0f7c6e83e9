import type { Clock, Stop, Watched } from "@twotrack/mobile/device/types/system";
import { Switch } from "./switch";

interface Timer {
  dueAt: number;
  fire(): void;
  cancel: Stop;
}

/** Real time that can be moved. As on a phone, its timers wait while the screen is off. */
export class MovableClock implements Clock {
  readonly offsetMs = new Switch(0);
  private readonly timers = new Set<Timer>();
  private stopped = false;

  constructor(private readonly onScreen: Watched<boolean>) {
    onScreen.watch(() => this.move(0));
  }

  now(): number {
    return Date.now() + this.offsetMs.current();
  }

  after(ms: number, task: () => void): Stop {
    const cancel = (): void => {
      this.timers.delete(timer);
      clearTimeout(real);
    };
    const fire = (): void => {
      if (!this.onScreen.current() || !this.timers.has(timer)) return;
      cancel();
      task();
    };
    const timer = { dueAt: this.now() + ms, fire, cancel };
    const real = setTimeout(fire, ms);
    this.timers.add(timer);
    if (this.stopped) cancel();
    return cancel;
  }

  breathe(): Promise<void> {
    return this.onScreen.current() ? new Promise((resolve) => setTimeout(resolve, 0)) : Promise.resolve();
  }

  move(ms: number): void {
    this.offsetMs.set(this.offsetMs.current() + ms);
    for (const timer of [...this.timers]) if (timer.dueAt <= this.now()) timer.fire();
  }

  stop(): void {
    this.stopped = true;
    for (const { cancel } of this.timers) cancel();
  }
}
