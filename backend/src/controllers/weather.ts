import { bboxSchema } from "@twotrack/core/contract/basics";
import { languageSchema } from "@twotrack/core/contract/settings";
import { RADAR_ZOOMS, radarIndexSchema } from "@twotrack/core/contract/weather";
import type { RequestHandler } from "express";
import { z } from "zod";
import { Refusal } from "../middlewares/errors";
import type { AlertDesk } from "../services/weather/alerts";
import type { RadarTiles } from "../services/weather/radar";

const regionSchema = z.object({
  bbox: z.preprocess((text) => String(text).split(",").map(Number), bboxSchema),
  language: languageSchema,
});
const wholeNumber = z.coerce.number().int().nonnegative();
const frameTileSchema = z
  .object({
    frame: wholeNumber,
    z: wholeNumber.min(RADAR_ZOOMS.least).max(RADAR_ZOOMS.most),
    x: wholeNumber,
    y: wholeNumber,
  })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z);

function checked<Value>(schema: z.ZodType<Value>, given: unknown): Value {
  const { data } = schema.safeParse(given);
  if (!data) throw new Refusal(400, "common.badRequest");
  return data;
}

function required(radar?: RadarTiles): RadarTiles {
  if (!radar) throw new Refusal(404, "weather.noRadar");
  return radar;
}

export function listAlerts(desk: AlertDesk): RequestHandler {
  return async ({ query }, response) => {
    const { bbox, language } = checked(regionSchema, query);
    response.json(await desk.report(bbox, language));
  };
}

export function listFrames(radar?: RadarTiles): RequestHandler {
  return async (_request, response) => void response.json(radarIndexSchema.parse(await required(radar).index()));
}

export function sendRadarTile(radar?: RadarTiles): RequestHandler {
  return async ({ params }, response) => {
    const { frame, ...tile } = checked(frameTileSchema, params);
    const picture = await required(radar).tile(frame, tile);
    response.type("png").set("Cache-Control", "public, max-age=7200").send(picture);
  };
}
