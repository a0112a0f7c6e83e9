import type { Reminder } from "../contract/reminder";
import { DAY_MS } from "../geo/units";

const NOTICE_HOUR = 9;
/** A reminder by distance is announced this long before it is due. */
export const NOTICE_KM = 500;

function localTime(day: string, daysBefore: number, hour: number): number {
  const [year, month, date] = day.split("-").map(Number);
  return new Date(year, month - 1, date - daysBefore, hour).getTime();
}

/** Counted on the calendar, so that it is 09:00 on whichever side of a clock change. */
export function noticeTime({ dueDate, notifyDaysBefore }: Pick<Reminder, "dueDate" | "notifyDaysBefore">): number {
  return localTime(dueDate, notifyDaysBefore, NOTICE_HOUR);
}

export interface Standing {
  /** Negative once past. */
  daysLeft: number;
  /** Null without a due distance or an odometer. */
  kmLeft: number | null;
  urgency: "later" | "soon" | "overdue";
}

export function standingOf(reminder: Reminder, now: number, odometerKm: number | null): Standing {
  const daysLeft = Math.round((localTime(reminder.dueDate, 0, 12) - new Date(now).setHours(12, 0, 0, 0)) / DAY_MS);
  const kmLeft = reminder.dueKm === null || odometerKm === null ? null : reminder.dueKm - odometerKm;
  const km = kmLeft ?? Infinity;
  const isSoon = daysLeft <= reminder.notifyDaysBefore || km <= NOTICE_KM;
  return { daysLeft, kmLeft, urgency: daysLeft < 0 || km < 0 ? "overdue" : isSoon ? "soon" : "later" };
}
