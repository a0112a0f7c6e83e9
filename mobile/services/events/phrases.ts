import type { Entry, Event } from "@twotrack/core/contract/event";
import { isSameDay } from "date-fns/isSameDay";
import type { TFunction } from "i18next";
import { ageText } from "../base/age";
import type { Wording } from "../base/words";

export function timing(t: TFunction, lateS: number): string {
  const count = Math.round(Math.abs(lateS));
  return count === 0
    ? t("events.timing.onTime")
    : t(lateS > 0 ? "events.timing.late" : "events.timing.early", { count });
}

export function signed({ format }: Wording, points: number): string {
  return `${points > 0 ? "+" : points < 0 ? "−" : ""}${format.number(Math.abs(points))}`;
}

export function eventTimes({ format }: Wording, { startsAt, endsAt }: Pick<Event, "startsAt" | "endsAt">): string {
  const endDay = isSameDay(startsAt, endsAt) ? "" : `${format.date(endsAt)}, `;
  return `${format.date(startsAt)}, ${format.time(startsAt)} – ${endDay}${format.time(endsAt)}`;
}

export function entryLine({ categories }: Event, entry: Pick<Entry, "number" | "vehicleLabel" | "categoryId">): string {
  return `#${entry.number} · ${entry.vehicleLabel} · ${categories.find(({ id }) => id === entry.categoryId)?.name ?? ""}`;
}

export function lastSync(wording: Wording, { syncedAt }: Pick<Entry, "syncedAt">, now: number): string {
  return syncedAt === null
    ? wording.t("events.neverSynced")
    : wording.t("events.synced", { ago: ageText(wording, now - syncedAt) });
}
