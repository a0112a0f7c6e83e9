import { type SatelliteSource, satelliteSourceSchema } from "@twotrack/core/contract/satellite";
import { z } from "zod";

export interface SatelliteSettings extends SatelliteSource {
  /** With `{z}`, `{x}` and `{y}`. It may hold a key, so it never leaves the server. */
  url: string;
  cacheTiles: number;
}

const environmentSchema = z.object({
  SATELLITE_URL: z
    .url({ protocol: /^https?$/ })
    .refine((url) => ["{z}", "{x}", "{y}"].every((part) => url.includes(part)), "must hold {z}, {x} and {y}"),
  SATELLITE_ATTRIBUTION: satelliteSourceSchema.shape.attribution,
  SATELLITE_MAX_ZOOM: z.coerce.number().pipe(satelliteSourceSchema.shape.maxZoom).default(18),
  SATELLITE_OFFLINE: z.stringbool().default(false),
  SATELLITE_CACHE_TILES: z.coerce.number().int().min(2).default(4000),
});

/** Undefined when no source is set. Throws with a line for each setting that is missing or wrong. */
export function readSatelliteSettings(variables: NodeJS.ProcessEnv): SatelliteSettings | undefined {
  if (!variables.SATELLITE_URL) return undefined;
  const { data, error } = environmentSchema.safeParse(variables);
  if (error) throw new Error(z.prettifyError(error));
  return {
    url: variables.SATELLITE_URL,
    attribution: data.SATELLITE_ATTRIBUTION,
    maxZoom: data.SATELLITE_MAX_ZOOM,
    offline: data.SATELLITE_OFFLINE,
    cacheTiles: data.SATELLITE_CACHE_TILES,
  };
}
