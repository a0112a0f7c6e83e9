import type { Permitted } from "./permitted";

export interface LocalNotification {
  /** One with the same id is replaced. */
  id: string;
  /** An alarm sounds on a locked screen, and on Android at the alarm clock's volume. */
  channel: "alarm" | "notice";
  title: string;
  body: string;
}

/** Without permission nothing appears, and nothing fails. */
export interface Notifications extends Permitted {
  show(notification: LocalNotification): Promise<void>;
  /** Fires with the app closed too. An iPhone keeps 64. */
  schedule(notification: LocalNotification, at: number): Promise<void>;
  /** Whether it is still to come or already shown. */
  cancel(id: string): Promise<void>;
}
