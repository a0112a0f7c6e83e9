import type { Stop } from "../../device/types/system";
import type { BaseServices } from "../base";
import { isPassing } from "../base/api";

/** Doubles from a second up to `mostMs`, and is spread so that a whole convoy does not come back at once. */
export function backoffMs(failures: number, mostMs: number): number {
  return Math.min(500 * 2 ** failures, mostMs) * (1 - Math.random() / 4);
}

const LONGEST_WAIT_MS = 300_000;

/** Work with the server that no screen waits for. It runs when the signal or the app comes back, and until it works. */
export class Errand {
  private running = false;
  private wanted = false;
  private failures = 0;
  private stopWaiting?: Stop;

  constructor(
    private readonly base: Pick<BaseServices, "connection" | "device" | "schedule" | "faults">,
    private readonly work: () => Promise<void>,
  ) {
    base.connection.store.subscribe(this.run);
    base.device.onScreen.watch((onScreen) => onScreen && this.run());
  }

  readonly run = (): void => {
    this.wanted = true;
    if (!this.running && this.base.connection.state.online) void this.attempt();
  };

  private async attempt(): Promise<void> {
    this.stopWaiting?.();
    this.running = true;
    this.wanted = false;
    try {
      await this.work();
      this.failures = 0;
    } catch (error) {
      if (!isPassing(error)) this.base.faults.report(error);
      else this.stopWaiting = this.base.schedule.after(backoffMs(++this.failures, LONGEST_WAIT_MS), this.run);
    }
    this.running = false;
    if (this.wanted) this.run();
  }
}
