import { z } from "zod";
import { latLonSchema } from "./basics";

export const poiSchema = latLonSchema.extend({
  osmId: z.number(),
  kind: z.enum(["camping", "water", "fuel", "viewpoint"]),
  name: z.string().nullable(),
});
export type Poi = z.infer<typeof poiSchema>;

export const peakSchema = latLonSchema.extend({ osmId: z.number(), name: z.string(), ele: z.number() });
export type Peak = z.infer<typeof peakSchema>;

export const settlementSchema = latLonSchema.extend({
  osmId: z.number(),
  kind: z.enum(["city", "town", "village", "hamlet"]),
  name: z.string(),
});
export type Settlement = z.infer<typeof settlementSchema>;

export const protectedAreaSchema = z.object({
  osmId: z.number(),
  name: z.string().nullable(),
  kind: z.enum(["national_park", "nature_reserve", "protected_area"]),
  /** OpenStreetMap's `protect_class`. */
  protectClass: z.string().nullable(),
  /** Outlines and holes, cut to the cell. */
  rings: z.array(z.array(latLonSchema)),
});
export type ProtectedArea = z.infer<typeof protectedAreaSchema>;

export interface Places {
  pois: Poi[];
  peaks: Peak[];
  settlements: Settlement[];
  protectedAreas: ProtectedArea[];
}
