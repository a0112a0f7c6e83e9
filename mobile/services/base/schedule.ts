import type { Clock, Stop } from "../../device/types/system";
import type { Faults } from "./faults";

const AFTER_LAUNCH_MS = 2000;

interface Appointment {
  setAt: number;
  dueAt: number;
  run(): Promise<void>;
}

/** Timers that still fire with the screen off, because every fix and every change of signal calls `runDue`. */
export class Schedule {
  private readonly appointments = new Set<Appointment>();

  constructor(
    private readonly clock: Clock,
    private readonly faults: Faults,
  ) {}

  after(ms: number, task: () => unknown): Stop {
    const cancel = (): void => {
      this.appointments.delete(appointment);
      stopTimer();
    };
    const run = async (): Promise<void> => {
      cancel();
      await Promise.resolve().then(task).catch(this.faults.report);
    };
    const setAt = this.clock.now();
    const appointment = { setAt, dueAt: setAt + ms, run };
    const stopTimer = this.clock.after(ms, () => void run());
    this.appointments.add(appointment);
    return cancel;
  }

  /** For a service's first round of work, which is not to compete with the first screen. */
  afterLaunch(task: () => unknown): void {
    this.after(AFTER_LAUNCH_MS, task);
  }

  /** A clock that was set back makes everything due, rather than late by that much. */
  runDue(): void {
    const now = this.clock.now();
    for (const { setAt, dueAt, run } of [...this.appointments]) if (now >= dueAt || now < setAt) void run();
  }
}
