import { type SatelliteSource, satelliteSourceSchema } from "@twotrack/core/contract/satellite";
import { z } from "zod";
import { readSettings } from "./settings";

export interface SatelliteSettings extends SatelliteSource {
  /** With `{z}`, `{x}` and `{y}`. It may hold a key, so it never leaves the server. */
  url: string;
  cacheTiles: number;
}

const environmentSchema = z.object({
  SATELLITE_URL: z
    .url({ protocol: /^https?$/ })
    .refine((url) => ["{z}", "{x}", "{y}"].every((part) => url.includes(part)), "must hold {z}, {x} and {y}"),
  SATELLITE_ATTRIBUTION: z
    .string({ error: "must be the credit that the source asks for" })
    .pipe(satelliteSourceSchema.shape.attribution),
  SATELLITE_MAX_ZOOM: z.coerce.number().pipe(satelliteSourceSchema.shape.maxZoom).default(18),
  SATELLITE_OFFLINE: z.stringbool().default(false),
  SATELLITE_CACHE_TILES: z.coerce.number().int().min(2).default(4000),
});

/** Undefined when no source is set. */
export function readSatelliteSettings(variables: NodeJS.ProcessEnv): SatelliteSettings | undefined {
  if (!variables.SATELLITE_URL?.trim()) return undefined;
  const data = readSettings(environmentSchema, variables);
  return {
    url: variables.SATELLITE_URL,
    attribution: data.SATELLITE_ATTRIBUTION,
    maxZoom: data.SATELLITE_MAX_ZOOM,
    offline: data.SATELLITE_OFFLINE,
    cacheTiles: data.SATELLITE_CACHE_TILES,
  };
}
