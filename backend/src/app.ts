import compression from "compression";
import cors from "cors";
import express, { type Express } from "express";
import helmet from "helmet";
import morgan from "morgan";
import { health } from "./controllers/health";
import { errorReplies, unknownPath } from "./middlewares/errors";
import { accountRoutes } from "./routes/accounts";
import { appLinkRoutes } from "./routes/appLinks";
import { cloudRouteRoutes } from "./routes/cloudRoutes";
import { convoyRoutes } from "./routes/convoys";
import { eventRoutes } from "./routes/events";
import { mapRoutes } from "./routes/maps";
import { satelliteRoutes } from "./routes/satellite";
import { videoRoutes } from "./routes/videos";
import { weatherRoutes } from "./routes/weather";
import type { LiveContext } from "./socket/hub";

/** Each names its paths in full. */
const FEATURES = [
  mapRoutes,
  satelliteRoutes,
  weatherRoutes,
  accountRoutes,
  cloudRouteRoutes,
  videoRoutes,
  convoyRoutes,
  eventRoutes,
  appLinkRoutes,
];

export function createApp(context: LiveContext): Express {
  // No address is logged: even a map file's name tells where someone is.
  const requestLog = morgan(":method :status :response-time ms", {
    stream: { write: (line) => context.logger.http(line.trim()) },
  });
  return express()
    .set("trust proxy", context.proxyHops ?? 0)
    .use(
      helmet({ crossOriginResourcePolicy: { policy: "cross-origin" } }),
      cors({ maxAge: 7200 }),
      compression(),
      requestLog,
    )
    .get("/health", health(context))
    .use(FEATURES.map((routes) => routes(context)))
    .use(unknownPath, errorReplies(context));
}
