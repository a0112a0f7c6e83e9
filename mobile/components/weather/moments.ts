import { isSameDay } from "date-fns/isSameDay";
import type { Wording } from "../../services/base/words";

/** With its date, unless that is today. */
export function momentText({ format }: Wording, instant: number, now: number): string {
  return isSameDay(instant, now) ? format.time(instant) : `${format.date(instant)}, ${format.time(instant)}`;
}
