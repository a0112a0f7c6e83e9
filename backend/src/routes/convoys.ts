import { emergencyNumberSchema, handOverSchema, joinSchema, newConvoySchema } from "@twotrack/core/contract/convoy";
import { Router } from "express";
import { LARGE_BODIES } from "../config/bodies";
import * as convoys from "../controllers/convoys";
import { showConvoyPage } from "../controllers/pages";
import { largeBody, validBody } from "../middlewares/body";
import { identified, signedIn } from "../middlewares/identity";
import { rateLimited } from "../middlewares/rateLimit";
import type { LiveContext } from "../socket/hub";

export function convoyRoutes(context: LiveContext): Router {
  const addressMisses = rateLimited(context, "addressInvites");
  const changes = rateLimited(context, "convoyChanges");
  const joiner = [identified(context), rateLimited(context, "userInvites"), addressMisses, changes];
  const leader = [signedIn(context), changes];
  return Router()
    .get("/join/:code", addressMisses, showConvoyPage(context))
    .get("/api/convoys", identified(context), convoys.listSeats(context))
    .post("/api/convoys", leader, validBody(newConvoySchema), convoys.create(context))
    .post("/api/convoys/join", joiner, validBody(joinSchema), convoys.join(context))
    .delete("/api/convoys/:id", leader, convoys.end(context))
    .get("/api/convoys/:id/route", identified(context), convoys.showRoute(context))
    .put("/api/convoys/:id/route", leader, largeBody(LARGE_BODIES.convoyRoute), convoys.attachRoute(context))
    .put(
      "/api/convoys/:id/emergency-number",
      leader,
      validBody(emergencyNumberSchema),
      convoys.changeEmergencyNumber(context),
    )
    .post("/api/convoys/:id/invite", leader, convoys.renewInvite(context))
    .post("/api/convoys/:id/leader", leader, validBody(handOverSchema), convoys.handOver(context))
    .delete("/api/convoys/:id/members/:memberId", leader, convoys.removeMember(context));
}
