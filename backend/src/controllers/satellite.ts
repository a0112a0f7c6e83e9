import { satelliteOfferSchema } from "@twotrack/core/contract/satellite";
import type { RequestHandler } from "express";
import type { Context } from "../context";
import { Refusal } from "../middlewares/errors";
import { checked, tileSchema } from "../middlewares/params";
import { SATELLITE_FRESH_S, satelliteTiles } from "../services/satelliteTiles";

export function describeSatellite({ satellite }: Context): RequestHandler {
  const offer = satelliteOfferSchema.parse({ source: satellite ?? null });
  return (_request, response) => void response.json(offer);
}

export function sendSatelliteTile({ satellite, logger }: Context): RequestHandler {
  const tileAt = satellite && satelliteTiles(satellite);
  return async (request, response) => {
    const tile = checked(tileSchema, request.params);
    if (!tileAt || tile.z > satellite.maxZoom) throw new Refusal(404, "common.notFound");
    const found = await tileAt(tile).catch((error: Error) => {
      logger.warn(`The satellite source failed: ${error.message}`);
      throw new Refusal(502, "common.serverTrouble");
    });
    if (!found) throw new Refusal(404, "common.notFound");
    response.type(found.type).set("Cache-Control", `public, max-age=${SATELLITE_FRESH_S}`).send(found.bytes);
  };
}
