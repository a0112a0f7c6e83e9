import { CLOUD_LIMITS, type Replacing } from "@twotrack/core/contract/cloudRoute";
import type { RequestHandler, Response } from "express";
import { transaction } from "../config/database";
import type { Context } from "../context";
import type { BodyHandler } from "../middlewares/body";
import { Refusal } from "../middlewares/errors";
import { userOf } from "../middlewares/identity";
import { packJson, sendPacked } from "../middlewares/packedJson";
import { idFrom } from "../middlewares/params";
import {
  findRouteJson,
  listRoutes,
  markRouteDeleted,
  measureOtherRoutes,
  type RouteKey,
  storeRoute,
} from "../models/cloudRoutes";
import { lockUser } from "../models/users";
import { enforceLimit } from "../services/premium";
import { offLoop } from "../work/offLoop";

function keyOf(response: Response): RouteKey {
  return { ownerId: userOf(response).id, id: idFrom(response.req.params.id) };
}

export function showCloudList({ pool }: Context): RequestHandler {
  return async (_request, response) => void response.json({ routes: await listRoutes(pool, userOf(response).id) });
}

export function showCloudRoute({ pool }: Context): RequestHandler {
  return async (_request, response) => {
    const json = await findRouteJson(pool, keyOf(response));
    if (!json) throw new Refusal(404, "common.notFound");
    await sendPacked(response, await packJson(json));
  };
}

export const mayUpload: RequestHandler = (_request, response, next) => {
  enforceLimit(userOf(response), "cloudRoutes");
  next();
};

export function putCloudRoute({ pool }: Context): BodyHandler<Buffer> {
  return async ({ body }, response) => {
    const key = keyOf(response);
    const route = await offLoop(body.length, "readCloudRoute", body, key);
    await transaction(pool, async (client) => {
      await lockUser(client, key.ownerId);
      const { count, bytes } = await measureOtherRoutes(client, key);
      if (count >= CLOUD_LIMITS.routes || bytes + Buffer.byteLength(route.json) > CLOUD_LIMITS.accountBytes)
        throw new Refusal(409, "cloud.full", { routes: CLOUD_LIMITS.routes, size: CLOUD_LIMITS.accountBytes });
      if (!(await storeRoute(client, key, route))) throw new Refusal(409, "cloud.changedElsewhere");
    });
    response.json({ id: key.id, updatedAt: route.version, deleted: false });
  };
}

export function deleteCloudRoute({ pool }: Context): BodyHandler<Replacing> {
  return async ({ body }, response) => {
    await markRouteDeleted(pool, keyOf(response), body.replaces);
    response.sendStatus(204);
  };
}
