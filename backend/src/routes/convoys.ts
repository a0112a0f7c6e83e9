import {
  convoyRouteSchema,
  emergencyNumberSchema,
  handOverSchema,
  joinSchema,
  newConvoySchema,
} from "@twotrack/core/contract/convoy";
import { MAX_MEMBERS, MAX_ROUTE_BYTES } from "@twotrack/core/convoy/limits";
import { Router } from "express";
import * as convoys from "../controllers/convoys";
import { invitePage } from "../controllers/invitePage";
import { validBody } from "../middlewares/body";
import { identified, signedIn } from "../middlewares/identity";
import { perUser, rateLimited } from "../middlewares/rateLimit";
import type { LiveContext } from "../socket/hub";

export function convoyRoutes(context: LiveContext): Router {
  const misses = { windowS: 900, onlyStatus: 404 };
  // A whole convoy may join from one campsite's address.
  const addressMisses = rateLimited(context, { ...misses, name: "addressInvites", limit: 2 * MAX_MEMBERS });
  const userMisses = rateLimited(context, { ...misses, name: "userInvites", limit: 10, per: perUser });
  const changes = rateLimited(context, { name: "convoyChanges", limit: 200, windowS: 900, per: perUser });
  const joiner = [identified(context), userMisses, addressMisses, changes];
  const leader = [signedIn(context), changes];
  return Router()
    .get("/join/:code", addressMisses, invitePage(context))
    .get("/api/convoys", identified(context), convoys.listSeats(context))
    .post("/api/convoys", leader, validBody(newConvoySchema), convoys.create(context))
    .post("/api/convoys/join", joiner, validBody(joinSchema), convoys.join(context))
    .delete("/api/convoys/:id", leader, convoys.end(context))
    .get("/api/convoys/:id/route", identified(context), convoys.showRoute(context))
    .put("/api/convoys/:id/route", leader, validBody(convoyRouteSchema, MAX_ROUTE_BYTES), convoys.attachRoute(context))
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
