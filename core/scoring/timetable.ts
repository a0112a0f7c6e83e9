import type { Entry, Event, EventStatus } from "../contract/event";

type Times = Pick<Event, "startsAt" | "endsAt" | "finishedAt">;

/** Nothing driven after this counts. */
export function closingTime({ endsAt, finishedAt }: Omit<Times, "startsAt">): number {
  return Math.min(endsAt, finishedAt ?? Infinity);
}

/** Worked out from the times, so that a phone with no signal knows it too. */
export function statusAt(event: Times, now: number): Exclude<EventStatus, "draft"> {
  if (event.finishedAt !== null || now >= event.endsAt) return "finished";
  return now >= event.startsAt ? "running" : "published";
}

export function startSlot(
  event: Pick<Event, "startsAt" | "startIntervalS">,
  { number }: Pick<Entry, "number">,
): number {
  return event.startsAt + (number - 1) * event.startIntervalS * 1000;
}
