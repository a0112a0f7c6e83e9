import { z } from "zod";
import { bboxSchema, instantSchema, latLonSchema } from "./basics";

export const RADAR_ZOOMS = { least: 2, most: 9 };
export const RADAR_TILE_PIXELS = 512;

/** The gravest first. */
export const severitySchema = z.enum(["extreme", "severe", "moderate", "minor", "unknown"]);
export type Severity = z.infer<typeof severitySchema>;

const shapeSchema = z.object({ outline: z.array(latLonSchema), holes: z.array(z.array(latLonSchema)) });
export type Shape = z.infer<typeof shapeSchema>;

export const weatherAlertSchema = z.object({
  id: z.string(),
  severity: severitySchema,
  headline: z.string(),
  description: z.string(),
  instruction: z.string(),
  sender: z.string(),
  areaName: z.string(),
  onset: instantSchema.nullable(),
  expires: instantSchema.nullable(),
  shapes: z.array(shapeSchema),
  /** Part of its area could not be placed, so it is listed wherever its feed reaches. */
  wholeCountry: z.boolean(),
});
export type WeatherAlert = z.infer<typeof weatherAlertSchema>;

const freshnessSchema = z.object({
  /** When the source last answered properly. Null when it never has. */
  checkedAt: instantSchema.nullable(),
  /** Its latest answer was late, bad or incomplete. */
  failing: z.boolean(),
});
export type Freshness = z.infer<typeof freshnessSchema>;

const alertFeedSchema = freshnessSchema.extend({
  /** The feed's country. Null for one that is not tied to any. */
  reach: z.array(shapeSchema).nullable(),
  alerts: z.array(weatherAlertSchema),
});

export const alertReportSchema = z.object({ bbox: bboxSchema, feeds: z.array(alertFeedSchema) });
export type AlertReport = z.infer<typeof alertReportSchema>;

export const radarIndexSchema = freshnessSchema.extend({
  /** The oldest first. */
  frames: z.array(instantSchema),
  bbox: bboxSchema,
  credit: z.string(),
});
export type RadarIndex = z.infer<typeof radarIndexSchema>;
