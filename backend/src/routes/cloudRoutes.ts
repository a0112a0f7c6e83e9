import { replacingSchema } from "@twotrack/core/contract/cloudRoute";
import { Router } from "express";
import { LARGE_BODIES } from "../config/bodies";
import type { Context } from "../context";
import { deleteCloudRoute, mayUpload, putCloudRoute, showCloudList, showCloudRoute } from "../controllers/cloudRoutes";
import { largeBody, validBody } from "../middlewares/body";
import { signedIn } from "../middlewares/identity";
import { rateLimited } from "../middlewares/rateLimit";

export function cloudRouteRoutes(context: Context): Router {
  const owner = signedIn(context);
  const rate = rateLimited(context, "routeUploads");
  const upload = largeBody(LARGE_BODIES.cloudRoute);
  return Router()
    .get("/api/routes", owner, showCloudList(context))
    .get("/api/routes/:id", owner, showCloudRoute(context))
    .put("/api/routes/:id", owner, mayUpload, rate, upload, putCloudRoute(context))
    .delete("/api/routes/:id", owner, validBody(replacingSchema), deleteCloudRoute(context));
}
