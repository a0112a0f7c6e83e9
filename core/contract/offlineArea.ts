import { z } from "zod";
import { bboxSchema, instantSchema, nameSchema } from "./basics";
import { problemSchema } from "./error";

/** The satellite pictures of an area: those of the listed tiles, down to `zoom`. */
const photoCoverSchema = z.object({ blocks: z.array(z.string()), zoom: z.int() });
export type PhotoCover = z.infer<typeof photoCoverSchema>;

const offlineAreaSchema = z.object({
  id: z.uuid(),
  name: nameSchema,
  bbox: bboxSchema,
  kind: z.enum(["country", "custom"]),
  sizeBytes: z.int().nonnegative(),
  status: z.enum(["queued", "downloading", "ready", "failed", "paused"]),
  progress: z.number().min(0).max(1),
  createdAt: instantSchema,
  /** A country pack's code. */
  country: z.string().optional(),
  photos: photoCoverSchema.optional(),
  /** An event's map does not count against a free user's one area before this. */
  freeUntil: instantSchema.optional(),
  /** Why it failed, or why it waits. */
  problem: problemSchema.nullable(),
});
export type OfflineArea = z.infer<typeof offlineAreaSchema>;

export const storedAreaSchema = offlineAreaSchema.extend({
  /** The file that lists its sheets. */
  manifest: z.string(),
  /** During an update, the manifest that is still in use. */
  outdated: z.string().optional(),
  fetchedAt: instantSchema.optional(),
  /** The areas that go once this one is ready. */
  replaces: z.array(z.uuid()).optional(),
});
export type StoredArea = z.infer<typeof storedAreaSchema>;
