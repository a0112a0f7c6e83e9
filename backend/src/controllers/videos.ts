import { pipeline } from "node:stream/promises";
import { loadOnce } from "@twotrack/core/work/loadOnce";
import type { Request, RequestHandler, Response } from "express";
import type PgBoss from "pg-boss";
import { LARGE_BODIES } from "../config/bodies";
import type { Context } from "../context";
import { openQueue } from "../jobs/queue";
import { Refusal } from "../middlewares/errors";
import { userOf } from "../middlewares/identity";
import { idFrom } from "../middlewares/params";
import { eraseVideo, findVideo, readVideo, type VideoKey, videoSize } from "../models/videos";
import { readLargeJson } from "../services/largeJson";
import { orderVideo } from "../services/videoOrders";

const PIECE_BYTES = 500_000;

function keyOf({ params }: Request, response: Response): VideoKey {
  return { id: idFrom(params.id, "video.gone"), ownerId: userOf(response).id };
}

export function queueVideo(context: Context): RequestHandler {
  const opened = loadOnce<PgBoss>(1);
  return async (request, response, next) => {
    const queue = await opened("queue", () => openQueue(context));
    await orderVideo(context.pool, queue, keyOf(request, response), readLargeJson(LARGE_BODIES.trip, request.body));
    next();
  };
}

export function showVideo({ pool }: Context): RequestHandler {
  return async (request, response) => {
    const video = await findVideo(pool, keyOf(request, response));
    if (!video) throw new Refusal(404, "video.gone");
    response.json(video);
  };
}

export function removeVideo({ pool }: Context): RequestHandler {
  return async (request, response) => {
    await eraseVideo(pool, keyOf(request, response));
    response.status(204).end();
  };
}

export function sendVideoFile({ pool }: Context): RequestHandler<{ secret: string }> {
  async function* pieces(secret: string, start: number, end: number): AsyncGenerator<Buffer> {
    for (let offset = start; offset <= end; offset += PIECE_BYTES) {
      const piece = await readVideo(pool, secret, offset, Math.min(PIECE_BYTES, end + 1 - offset));
      if (!piece) throw new Refusal(404, "video.gone");
      yield piece;
    }
  }

  return async (request, response) => {
    const { secret } = request.params;
    const bytes = /^[\w-]+$/.test(secret) && (await videoSize(pool, secret));
    if (!bytes) throw new Refusal(404, "video.gone");
    const ranges = request.range(bytes);
    if (ranges === -1) return void response.status(416).set("Content-Range", `bytes */${bytes}`).end();
    const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : null;
    const { start, end } = range ?? { start: 0, end: bytes - 1 };
    if (range) response.status(206).set("Content-Range", `bytes ${start}-${end}/${bytes}`);
    response
      .type("mp4")
      .set({ "Accept-Ranges": "bytes", "Cache-Control": "no-store", "Content-Length": end + 1 - start });
    // Players hang up halfway all the time, and a reply that breaks off shows itself by its length.
    await pipeline(pieces(secret, start, end), response).catch(() => undefined);
  };
}
