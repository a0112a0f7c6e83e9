import { type Reminder, reminderSchema } from "@twotrack/core/contract/reminder";
import { NOTICE_KM, noticeTime } from "@twotrack/core/upkeep/due";
import pLimit from "p-limit";
import { z } from "zod";
import type { LocalNotification } from "../../device/types/notifications";
import type { BaseServices } from "../base";
import { dayText } from "../base/day";
import { Observable } from "../base/observable";
import type { VehicleServices } from "../vehicles";
import { mileageText } from "./mileage";
import type { Odometers } from "./odometers";

/** An iPhone keeps 64 notifications waiting. The rest follow as these fire. */
export const MOST_SCHEDULED = 50;

const REMINDER = {
  name: "reminder",
  schema: reminderSchema.extend({
    /** When the notification that the phone was handed fires, or fired. */
    noticeAt: z.number().nullable(),
    distanceAnnounced: z.boolean(),
  }),
};
type Kept = z.infer<typeof REMINDER.schema>;

export type ReminderDraft = Omit<Reminder, "id"> & { id?: string };

/** The reminders, the next due first, and the phone's notifications for them. Null until they have been read. */
export class Reminders extends Observable<{ reminders: Kept[] | null }> {
  private readonly inOrder = pLimit(1);

  constructor(
    private readonly given: BaseServices & VehicleServices,
    private readonly odometers: Odometers,
  ) {
    super({ reminders: null });
    const review = (): void => void this.review().catch(given.faults.report);
    for (const { store } of [given.vehicles, given.words, odometers]) store.subscribe(review);
    // The time zone or the permission may have changed meanwhile.
    given.device.onScreen.watch((onScreen) => onScreen && review());
    review();
  }

  async save(draft: ReminderDraft): Promise<void> {
    const { crypto, notifications } = this.given.device;
    await this.inOrder(async () => {
      const before = (await this.all()).find(({ id }) => id === draft.id);
      await this.keep({
        ...draft,
        id: draft.id ?? crypto.uuid(),
        noticeAt: before && noticeTime(before) === noticeTime(draft) ? before.noticeAt : null,
        distanceAnnounced: before?.dueKm === draft.dueKm && before.distanceAnnounced,
      });
    });
    await notifications
      .ask()
      .then(() => this.review())
      .catch(this.given.faults.report);
  }

  async remove(id: string): Promise<void> {
    await this.inOrder(() => this.forget(id));
    await this.review();
  }

  /** Brings the phone's notifications in line with the reminders. */
  review(): Promise<void> {
    const { vehicles, device } = this.given;
    return this.inOrder(async () => {
      const all = [...(await this.all())].sort((a, b) => noticeTime(a) - noticeTime(b));
      const allowed = (await device.notifications.permission()) === "granted";
      const tooFarOff = all.filter((kept) => noticeTime(kept) > device.clock.now()).slice(MOST_SCHEDULED);
      for (const kept of all) {
        const vehicle = vehicles.state.vehicles.find(({ id }) => id === kept.vehicleId);
        if (!vehicle) await this.forget(kept.id);
        if (!vehicle || !allowed) continue;
        const title = `${this.given.words.state.t(`reminders.types.${kept.type}`)}: ${vehicle.name}`;
        const noticeAt = await this.announceDate(kept, title, !tooFarOff.includes(kept));
        const distanceAnnounced = await this.announceDistance(kept, title);
        if (noticeAt !== kept.noticeAt || distanceAnnounced !== kept.distanceAnnounced)
          await this.keep({ ...kept, noticeAt, distanceAnnounced });
      }
    });
  }

  private async announceDate(kept: Kept, title: string, hasRoom: boolean): Promise<number | null> {
    const { clock, notifications } = this.given.device;
    const { t, format } = this.given.words.state;
    const [now, at] = [clock.now(), noticeTime(kept)];
    if (kept.noticeAt !== null && kept.noticeAt <= now) return kept.noticeAt;
    const body = t("reminders.dueOn", { date: dayText(kept.dueDate, format) });
    const notification: LocalNotification = { id: `${kept.id}-date`, channel: "notice", title, body };
    if (at > now && hasRoom) await notifications.schedule(notification, at);
    else await notifications.cancel(notification.id);
    if (at <= now) await notifications.show(notification);
    return hasRoom ? at : null;
  }

  private async announceDistance({ id, vehicleId, dueKm, distanceAnnounced }: Kept, title: string): Promise<boolean> {
    const km = this.odometers.kmOf(vehicleId);
    if (km === null || dueKm === null || km < dueKm - NOTICE_KM) return false;
    const { t, format } = this.given.words.state;
    const body = t("reminders.dueAt", { due: mileageText(dueKm, format), now: mileageText(km, format) });
    if (!distanceAnnounced)
      await this.given.device.notifications.show({ id: `${id}-distance`, channel: "notice", title, body });
    return true;
  }

  private async all(): Promise<Kept[]> {
    return this.state.reminders ?? this.list(await this.given.records.all(REMINDER));
  }

  private list(reminders: Kept[]): Kept[] {
    this.set({ reminders: reminders.sort((a, b) => a.dueDate.localeCompare(b.dueDate)) });
    return reminders;
  }

  private async keep(kept: Kept): Promise<void> {
    await this.given.records.put(REMINDER, kept, kept.id);
    this.list([...(await this.all()).filter(({ id }) => id !== kept.id), kept]);
  }

  private async forget(id: string): Promise<void> {
    const { device, records } = this.given;
    for (const kind of ["date", "distance"]) await device.notifications.cancel(`${id}-${kind}`);
    await records.remove(REMINDER, id);
    this.list((await this.all()).filter((kept) => kept.id !== id));
  }
}
