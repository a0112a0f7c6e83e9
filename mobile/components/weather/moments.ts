import { isSameDay } from "date-fns/isSameDay";
import type { Wording } from "../../services/base/words";

/** With its date, unless that is today. */
export function momentText({ format }: Wording, instant: number, now: number): string {
  return isSameDay(instant, now) ? format.time(instant) : `${format.date(instant)}, ${format.time(instant)}`;
}

export function ageText({ t }: Wording, instant: number, now: number): string {
  const minutes = Math.max(Math.round((now - instant) / 60_000), 0);
  if (minutes < 120) return t("weather.minutesAgo", { count: minutes });
  const hours = Math.round(minutes / 60);
  return hours < 48 ? t("weather.hoursAgo", { hours }) : t("weather.daysAgo", { days: Math.round(hours / 24) });
}
