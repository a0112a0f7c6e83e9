import { z } from "zod";

export const reminderSchema = z.object({
  id: z.uuid(),
  vehicleId: z.uuid(),
  type: z.enum(["service", "insurance", "inspection"]),
  /** A day on the calendar, so that it stays the same day in every time zone. */
  dueDate: z.iso.date(),
  dueKm: z.int().nonnegative().nullable(),
  notifyDaysBefore: z.int().nonnegative(),
});
export type Reminder = z.infer<typeof reminderSchema>;
