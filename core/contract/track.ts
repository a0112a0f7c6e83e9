import { z } from "zod";
import { instantSchema, latLonSchema, nameSchema } from "./basics";

export const trackPointSchema = latLonSchema.extend({
  ele: z.number().nullable(),
  t: instantSchema,
  speed: z.number().nullable(),
});
export type TrackPoint = z.infer<typeof trackPointSchema>;

const totalsSchema = z.object({
  distanceM: z.number().nonnegative(),
  durationS: z.number().nonnegative(),
  movingS: z.number().nonnegative(),
  ascentM: z.number().nonnegative(),
});
export type Totals = z.infer<typeof totalsSchema>;

/** What a list of tracks needs. */
export const trackSummarySchema = totalsSchema.extend({
  id: z.uuid(),
  ownerId: z.string().nullable(),
  name: nameSchema,
  startedAt: instantSchema,
  status: z.enum(["recording", "paused", "saved"]),
});
export type TrackSummary = z.infer<typeof trackSummarySchema>;

/** Carries the totals up to itself, so that a recording can go on from its last point alone. */
export interface RecordedPoint extends TrackPoint, Totals {
  /** Goes up with every pause and break. */
  segment: number;
}

export interface Track extends TrackSummary {
  points: RecordedPoint[];
  /** The places that the driver marked on the way. */
  waypoints: TrackPoint[];
}
