import { Router } from "express";
import type { Context } from "../context";
import { listAlerts, listFrames, sendRadarTile } from "../controllers/weather";
import { rateLimited } from "../middlewares/rateLimit";
import { AlertDesk } from "../services/weather/alerts";
import { RadarTiles } from "../services/weather/radar";

export function weatherRoutes(context: Context): Router {
  const radar = context.weather?.radar && new RadarTiles(context, context.weather.radar);
  const lists = rateLimited(context, "weather");
  const tiles = rateLimited(context, "radarTiles");
  return Router()
    .get("/api/weather/alerts", lists, listAlerts(new AlertDesk(context)))
    .get("/api/weather/radar", lists, listFrames(radar))
    .get("/api/weather/radar/:frame/:z/:x/:y", tiles, sendRadarTile(radar));
}
