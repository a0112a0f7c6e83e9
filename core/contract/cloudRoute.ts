import { z } from "zod";
import { instantSchema } from "./basics";
import { routeSchema } from "./route";

export const CLOUD_LIMITS = { points: 100_000, routeBytes: 12e6, routes: 2000, accountBytes: 500e6, versions: 50 };

/** A version of a route is known by its `updatedAt`. Those are only compared for equality, so clocks may be wrong. */
export const replacingSchema = z.object({ replaces: z.array(instantSchema).max(CLOUD_LIMITS.versions) });
export type Replacing = z.infer<typeof replacingSchema>;

export const routeUploadSchema = replacingSchema.extend({ route: routeSchema });

export const cloudEntrySchema = z.object({ id: z.uuid(), updatedAt: instantSchema, deleted: z.boolean() });
export type CloudEntry = z.infer<typeof cloudEntrySchema>;

export const cloudListSchema = z.object({ routes: z.array(cloudEntrySchema) });
