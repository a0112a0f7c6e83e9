import { Router } from "express";
import { LARGE_BODIES } from "../config/bodies";
import type { Context } from "../context";
import { queueVideo, removeVideo, sendVideoFile, showVideo } from "../controllers/videos";
import { largeBody } from "../middlewares/body";
import { identified } from "../middlewares/identity";
import { rateLimited } from "../middlewares/rateLimit";

export function videoRoutes(context: Context): Router {
  // By address too, since a guest identity costs nothing.
  const orderRate = rateLimited(context, "videos");
  const trip = largeBody(LARGE_BODIES.trip);
  return Router()
    .put("/api/videos/:id", identified(context), orderRate, trip, queueVideo(context), showVideo(context))
    .get("/api/videos/:id", identified(context), showVideo(context))
    .delete("/api/videos/:id", identified(context), removeVideo(context))
    .get("/videos/:secret.mp4", sendVideoFile(context));
}
