import { z } from "zod";
import { instantSchema, latLonSchema, nameSchema } from "./basics";

export const trackPointSchema = latLonSchema.extend({
  ele: z.number().nullable(),
  t: instantSchema,
  speed: z.number().nullable(),
});
export type TrackPoint = z.infer<typeof trackPointSchema>;

export const trackSchema = z.object({
  id: z.uuid(),
  ownerId: z.string().nullable(),
  name: nameSchema,
  points: z.array(trackPointSchema),
  distanceM: z.number().nonnegative(),
  durationS: z.number().nonnegative(),
  movingS: z.number().nonnegative(),
  startedAt: instantSchema,
  status: z.enum(["recording", "paused", "saved"]),
});
export type Track = z.infer<typeof trackSchema>;
