import { z } from "zod";
import { countryShapes } from "../services/weather/areas";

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

const environmentSchema = z.object({
  RADAR_WMS: addressSchema.regex(/#./, "must end in # and the layer's name").optional(),
  ALERT_FEEDS: z.array(feedSchema),
  WEATHER_REFRESH_S: z.coerce.number().min(10).max(600).default(60),
});

/** Throws with a line for each setting that is wrong. */
export function readWeatherSources(variables: NodeJS.ProcessEnv): WeatherSources {
  const feeds = [...(variables.ALERT_FEEDS ?? "").matchAll(/(?:([A-Z]{2})=)?(\S+)/g)];
  const { data, error } = environmentSchema.safeParse({
    ...variables,
    RADAR_WMS: variables.RADAR_WMS || undefined,
    ALERT_FEEDS: feeds.map(([, country, url]) => ({ country, url })),
  });
  if (error) throw new Error(z.prettifyError(error));
  const [url, layer] = data.RADAR_WMS?.split("#") ?? [];
  return {
    radar: url ? { url, layer } : undefined,
    alertFeeds: data.ALERT_FEEDS,
    areaFile: variables.ALERT_AREAS_FILE,
    refreshS: data.WEATHER_REFRESH_S,
  };
}
