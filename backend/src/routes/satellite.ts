import { Router } from "express";
import { rateLimit } from "express-rate-limit";
import type { Context } from "../context";
import { describeSatellite, sendSatelliteTile } from "../controllers/satellite";
import { Refusal } from "../middlewares/errors";

/** For each address. The operator pays for the source, so it is no open proxy. */
const TILES_A_MINUTE = 6000;

export function satelliteRoutes(context: Context): Router {
  const limited = rateLimit({
    limit: TILES_A_MINUTE,
    handler: (_request, _response, next) => next(new Refusal(429, "common.serverTrouble")),
  });
  return Router()
    .get("/maps/satellite", describeSatellite(context))
    .get("/maps/satellite/:z/:x/:y", limited, sendSatelliteTile(context));
}
