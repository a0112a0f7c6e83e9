import { satelliteOfferSchema } from "@twotrack/core/contract/satellite";
import type { RequestHandler } from "express";
import { z } from "zod";
import type { Context } from "../context";
import { Refusal } from "../middlewares/errors";
import { SATELLITE_FRESH_S, satelliteTiles } from "../services/satelliteTiles";

const indexSchema = z
  .string()
  .regex(/^\d{1,7}$/)
  .transform(Number);
const tileSchema = z
  .object({ z: indexSchema, x: indexSchema, y: indexSchema })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z);

export function describeSatellite({ satellite }: Context): RequestHandler {
  const offer = satelliteOfferSchema.parse({ source: satellite ?? null });
  return (_request, response) => void response.json(offer);
}

export function sendSatelliteTile({ satellite, logger }: Context): RequestHandler {
  const tileAt = satellite && satelliteTiles(satellite);
  return async (request, response) => {
    const tile = tileSchema.safeParse(request.params).data;
    if (!tile) throw new Refusal(400, "common.badRequest");
    if (!tileAt || tile.z > satellite.maxZoom) throw new Refusal(404, "common.notFound");
    const found = await tileAt(tile).catch((error: Error) => {
      logger.warn(`The satellite source failed: ${error.message}`);
      throw new Refusal(502, "common.serverTrouble");
    });
    if (!found) throw new Refusal(404, "common.notFound");
    response.type(found.type).set("Cache-Control", `public, max-age=${SATELLITE_FRESH_S}`).send(found.bytes);
  };
}
