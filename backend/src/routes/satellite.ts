import { Router } from "express";
import type { Context } from "../context";
import { describeSatellite, sendSatelliteTile } from "../controllers/satellite";
import { rateLimited } from "../middlewares/rateLimit";

export function satelliteRoutes(context: Context): Router {
  // The operator pays for the source, so it is no open proxy.
  const limited = rateLimited(context, "satelliteTiles");
  return Router()
    .get("/maps/satellite", describeSatellite(context))
    .get("/maps/satellite/:z/:x/:y", limited, sendSatelliteTile(context));
}
