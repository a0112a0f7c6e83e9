import { z } from "zod";
import { instantSchema } from "./basics";
import { routeSchema } from "./route";

export const CLOUD_LIMITS = { points: 100_000, routeBytes: 12e6, routes: 2000, accountBytes: 500e6, versions: 50 };

/** A version of a route is known by its `updatedAt`. Those are only compared for equality, so clocks may be wrong. */
export const replacingSchema = z.object({ replaces: z.array(instantSchema).max(CLOUD_LIMITS.versions) });
export type Replacing = z.infer<typeof replacingSchema>;

function hasShortLists(value: unknown): boolean {
  return Object.values(value instanceof Object ? value : {}).every(
    (field) => !Array.isArray(field) || field.length <= CLOUD_LIMITS.points,
  );
}

/** zod would check every element of a list before it looks at the length. */
const shortListsSchema = z.custom(hasShortLists);

export const routeUploadSchema = shortListsSchema.pipe(
  replacingSchema.extend({ route: shortListsSchema.pipe(routeSchema) }),
);
export type RouteUpload = z.infer<typeof routeUploadSchema>;

export const cloudEntrySchema = z.object({ id: z.uuid(), updatedAt: instantSchema, deleted: z.boolean() });
export type CloudEntry = z.infer<typeof cloudEntrySchema>;

export const cloudListSchema = z.object({ routes: z.array(cloudEntrySchema) });
