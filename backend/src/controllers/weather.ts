import { bboxSchema } from "@twotrack/core/contract/basics";
import { languageSchema } from "@twotrack/core/contract/settings";
import { RADAR_ZOOMS, radarIndexSchema } from "@twotrack/core/contract/weather";
import type { RequestHandler } from "express";
import { z } from "zod";
import { Refusal } from "../middlewares/errors";
import { packJson, sendPacked, withList } from "../middlewares/packedJson";
import { checked, tileSchema, wholeNumberSchema } from "../middlewares/params";
import type { AlertDesk } from "../services/weather/alerts";
import type { RadarTiles } from "../services/weather/radar";

const regionSchema = z.object({
  bbox: z.preprocess((text) => String(text).split(",").map(Number), bboxSchema),
  language: languageSchema,
});
const radarTileSchema = tileSchema.refine((tile) => tile.z >= RADAR_ZOOMS.least && tile.z <= RADAR_ZOOMS.most);

function required(radar?: RadarTiles): RadarTiles {
  if (!radar) throw new Refusal(404, "weather.noRadar");
  return radar;
}

export function listAlerts(desk: AlertDesk): RequestHandler {
  return async ({ query }, response) => {
    const { bbox, language } = checked(regionSchema, query);
    const { feeds, ...head } = await desk.report(bbox, language);
    const pieces = withList(head, "feeds", feeds, ({ alerts, ...feed }) =>
      withList(feed, "alerts", alerts, (alert) => [JSON.stringify(alert)]),
    );
    await sendPacked(response, await packJson(pieces));
  };
}

export function listFrames(radar?: RadarTiles): RequestHandler {
  return async (_request, response) => void response.json(radarIndexSchema.parse(await required(radar).index()));
}

export function sendRadarTile(radar?: RadarTiles): RequestHandler {
  return async ({ params }, response) => {
    const [frame, tile] = [checked(wholeNumberSchema, params.frame), checked(radarTileSchema, params)];
    const picture = await required(radar).tile(frame, tile);
    response.type("png").set("Cache-Control", "public, max-age=7200").send(picture);
  };
}
