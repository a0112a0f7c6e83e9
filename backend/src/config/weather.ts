import { z } from "zod";
import { countryShapes } from "../services/weather/areas";
import { readSettings } from "./settings";

export interface RadarSource {
  url: string;
  layer: string;
}

export interface WeatherSources {
  radar?: RadarSource;
  /** A feed without a country speaks for everywhere. */
  alertFeeds?: { url: string; country?: string }[];
  areaFile?: string;
  /** No source is asked more often than this. */
  refreshS: number;
}

const addressSchema = z.url({ protocol: /^https?$/, error: "must hold only http or https addresses" });
const feedSchema = z.object({
  url: addressSchema,
  country: z.string().refine(countryShapes, "must name countries by their two-letter codes").optional(),
});

/** A comma or a semicolon parts two feeds only where an address can't go on. */
function feedsIn(list: string): { country?: string; url: string }[] {
  const spaced = list.replace(/[,;](?=\s|$|(?:[a-z]{2}=)?https?:\/\/)/gi, " ");
  return [...spaced.matchAll(/(?:([a-z]{2})=)?(\S+)/gi)].map(([, country, url]) => ({ country, url }));
}

const environmentSchema = z.object({
  RADAR_WMS: addressSchema.regex(/#./, "must end in # and the layer's name, and so needs quotes in .env").optional(),
  ALERT_FEEDS: z.preprocess(feedsIn, z.array(feedSchema)).default([]),
  ALERT_AREAS_FILE: z.string().optional(),
  WEATHER_REFRESH_S: z.coerce.number().min(10).max(600).default(60),
});

export function readWeatherSources(variables: NodeJS.ProcessEnv): WeatherSources {
  const data = readSettings(environmentSchema, variables);
  const [url, layer] = data.RADAR_WMS?.split("#") ?? [];
  return {
    radar: url ? { url, layer } : undefined,
    alertFeeds: data.ALERT_FEEDS,
    areaFile: data.ALERT_AREAS_FILE,
    refreshS: data.WEATHER_REFRESH_S,
  };
}
