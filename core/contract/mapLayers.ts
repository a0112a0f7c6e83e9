import { z } from "zod";
import { poiSchema } from "./places";

export const BASE_LAYERS = ["topo", "community", "satellite"] as const;
export const POI_KINDS = poiSchema.shape.kind.options;

/** What the driver has chosen to see. */
export const mapLayersSchema = z.object({
  base: z.enum(BASE_LAYERS).default("topo"),
  hillshade: z.boolean().default(true),
  difficulty: z.boolean().default(false),
  protectedAreas: z.boolean().default(true),
  pois: z.array(poiSchema.shape.kind).default(POI_KINDS),
});
export type MapLayers = z.infer<typeof mapLayersSchema>;

export const USUAL_LAYERS: MapLayers = mapLayersSchema.parse({});

export const mapChoicesSchema = mapLayersSchema.extend({ terrain: z.boolean().default(false) });
export type MapChoices = z.infer<typeof mapChoicesSchema>;
