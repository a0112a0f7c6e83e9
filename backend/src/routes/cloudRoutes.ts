import { CLOUD_LIMITS, replacingSchema, routeUploadSchema } from "@twotrack/core/contract/cloudRoute";
import { Router } from "express";
import type { Context } from "../context";
import { deleteCloudRoute, mayUpload, putCloudRoute, showCloudList, showCloudRoute } from "../controllers/cloudRoutes";
import { validBody } from "../middlewares/body";
import { signedIn } from "../middlewares/identity";
import { perUser, rateLimited } from "../middlewares/rateLimit";

export function cloudRouteRoutes(context: Context): Router {
  const owner = signedIn(context);
  const rate = rateLimited(context, { name: "routeUploads", limit: 120, windowS: 60, per: perUser });
  const upload = validBody(routeUploadSchema, CLOUD_LIMITS.routeBytes);
  return Router()
    .get("/api/routes", owner, showCloudList(context))
    .get("/api/routes/:id", owner, showCloudRoute(context))
    .put("/api/routes/:id", owner, mayUpload, rate, upload, putCloudRoute(context))
    .delete("/api/routes/:id", owner, validBody(replacingSchema), deleteCloudRoute(context));
}
