import type { LocalNotification, Notifications } from "@twotrack/mobile/device/types/notifications";
import type { MovableClock } from "./clock";
import { SimulatedPermitted } from "./permitted";
import { Switch } from "./switch";

export type TimedNotification = LocalNotification & { at: number };

export class SimulatedNotifications extends SimulatedPermitted implements Notifications {
  readonly pending = new Switch<TimedNotification[]>([]);
  /** What the notification tray holds, the latest last. */
  readonly shown = new Switch<TimedNotification[]>([]);

  constructor(
    private readonly clock: MovableClock,
    private readonly note: (line: string) => void,
  ) {
    super();
    clock.offsetMs.watch(() => this.fireDue());
  }

  show(notification: LocalNotification): Promise<void> {
    return this.schedule(notification, this.clock.now());
  }

  async schedule(notification: LocalNotification, at: number): Promise<void> {
    if (this.allowed.current() !== "granted") return;
    this.pending.set([...without(this.pending, notification.id), { ...notification, at }]);
    this.fireDue();
  }

  async cancel(id: string): Promise<void> {
    for (const list of [this.pending, this.shown]) list.set(without(list, id));
  }

  fireDue(): void {
    for (const due of this.pending.current().filter(({ at }) => at <= this.clock.now())) {
      this.pending.set(without(this.pending, due.id));
      if (this.allowed.current() !== "granted") continue;
      this.shown.set([...without(this.shown, due.id), due]);
      this.note(`notified (${due.channel}): ${due.title}: ${due.body}`);
    }
  }
}

function without(list: Switch<TimedNotification[]>, id: string): TimedNotification[] {
  return list.current().filter((notification) => notification.id !== id);
}
