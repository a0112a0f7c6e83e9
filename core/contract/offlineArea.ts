import { z } from "zod";
import { bboxSchema, instantSchema, nameSchema } from "./basics";
import { problemSchema } from "./error";

export const offlineAreaSchema = z.object({
  id: z.uuid(),
  name: nameSchema,
  bbox: bboxSchema,
  kind: z.enum(["country", "custom"]),
  sizeBytes: z.int().nonnegative(),
  status: z.enum(["queued", "downloading", "ready", "failed", "paused"]),
  progress: z.number().min(0).max(1),
  createdAt: instantSchema,
  /** An event's map does not count against a free user's one area before this. */
  freeUntil: instantSchema.optional(),
  /** Why it failed, or why it waits. */
  problem: problemSchema.nullable(),
});
export type OfflineArea = z.infer<typeof offlineAreaSchema>;
