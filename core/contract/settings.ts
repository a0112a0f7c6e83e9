import { z } from "zod";
import { latLonSchema } from "./basics";

export const languageSchema = z.enum(["en", "de"]);
export type Language = z.infer<typeof languageSchema>;

export const unitsSchema = z.enum(["metric", "imperial"]);
export type Units = z.infer<typeof unitsSchema>;

export const settingsSchema = z.object({
  language: z.enum(["system", ...languageSchema.options]).default("system"),
  units: unitsSchema.default("metric"),
  theme: z.enum(["system", "light", "dark"]).default("system"),
  voice: z.boolean().default(true),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Where the driver left the map. */
export const lastViewSchema = z.object({
  camera: z.object({ center: latLonSchema, zoom: z.number(), heading: z.number() }).nullable().default(null),
});
export type LastView = z.infer<typeof lastViewSchema>;
