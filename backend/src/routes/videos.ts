import { filmedTripSchema } from "@twotrack/core/contract/video";
import { Router } from "express";
import type { Context } from "../context";
import { queueVideo, removeVideo, sendVideoFile, showVideo } from "../controllers/videos";
import { validBody } from "../middlewares/body";
import { identified } from "../middlewares/identity";
import { rateLimited } from "../middlewares/rateLimit";

export function videoRoutes(context: Context): Router {
  // By address too, since a guest identity costs nothing.
  const orderRate = rateLimited(context, { name: "videos", limit: 150, windowS: 3600 });
  const validTrip = validBody(filmedTripSchema, 1_000_000);
  return Router()
    .put("/api/videos/:id", identified(context), orderRate, validTrip, queueVideo(context), showVideo(context))
    .get("/api/videos/:id", identified(context), showVideo(context))
    .delete("/api/videos/:id", identified(context), removeVideo(context))
    .get("/videos/:secret.mp4", sendVideoFile(context));
}
