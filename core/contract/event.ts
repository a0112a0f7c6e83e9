import { z } from "zod";
import { instantSchema, latLonSchema, nameSchema } from "./basics";

export const eventSchema = z.object({
  id: z.uuid(),
  organiserId: z.string(),
  name: nameSchema,
  /** Null until the event is published. */
  code: z.string().length(6).nullable(),
  mode: z.enum(["club", "hunt", "competition"]),
  status: z.enum(["draft", "published", "running", "finished"]),
  free: z.boolean(),
});
export type Event = z.infer<typeof eventSchema>;

const partOfEvent = z.object({ id: z.uuid(), eventId: z.uuid() });

export const checkpointSchema = partOfEvent.extend({
  ...latLonSchema.shape,
  name: nameSchema,
  radiusM: z.number().min(10).max(200),
  points: z.int(),
  order: z.int().nullable(),
});
export type Checkpoint = z.infer<typeof checkpointSchema>;

export const tsdStageSchema = partOfEvent.extend({
  startCheckpointId: z.uuid(),
  endCheckpointId: z.uuid(),
  targetKmh: z.number().positive(),
  penaltyPerSecond: z.number().nonnegative(),
});
export type TsdStage = z.infer<typeof tsdStageSchema>;

export const noGoZoneSchema = partOfEvent.extend({ polygon: z.array(latLonSchema).min(3), penaltyPoints: z.int() });
export type NoGoZone = z.infer<typeof noGoZoneSchema>;

export const categorySchema = partOfEvent.extend({ name: nameSchema });
export type Category = z.infer<typeof categorySchema>;

export const entrySchema = partOfEvent.extend({
  competitorId: z.string(),
  vehicleLabel: nameSchema,
  categoryId: z.uuid(),
});
export type Entry = z.infer<typeof entrySchema>;

export const scoreEventSchema = z.object({
  id: z.uuid(),
  entryId: z.uuid(),
  type: z.enum(["checkpoint", "tsd", "nogo", "manual"]),
  points: z.int(),
  at: instantSchema,
  synced: z.boolean(),
});
export type ScoreEvent = z.infer<typeof scoreEventSchema>;
