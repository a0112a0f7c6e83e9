import { z } from "zod";

export const satelliteSourceSchema = z.object({
  attribution: z.string().min(1).max(200),
  maxZoom: z.int().min(0).max(22),
  /** Whether the operator lets phones store its tiles. */
  offline: z.boolean(),
});
export type SatelliteSource = z.infer<typeof satelliteSourceSchema>;

/** The source is null when the operator has set none. */
export const satelliteOfferSchema = z.object({ source: satelliteSourceSchema.nullable() });
