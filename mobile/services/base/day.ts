import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import type { Format } from "./format";

/** The day in the phone's time zone, as `YYYY-MM-DD`. */
export function dayOf(instant: Date | number): string {
  return lightFormat(instant, "yyyy-MM-dd");
}

export function dayText(day: string, format: Format): string {
  return format.date(parseISO(day).getTime());
}
