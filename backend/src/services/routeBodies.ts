import { LARGE_BODIES } from "../config/bodies";
import type { RouteKey, RouteVersion } from "../models/cloudRoutes";
import type { AttachedRoute } from "../models/convoy/convoys";
import { readLargeJson } from "./largeJson";

export function readCloudRoute(body: Uint8Array, key: RouteKey): RouteVersion {
  const { route, replaces } = readLargeJson(LARGE_BODIES.cloudRoute, body);
  return { version: route.updatedAt, json: JSON.stringify({ ...route, ...key, cloud: true }), replaces };
}

export function readConvoyRoute(body: Uint8Array): AttachedRoute {
  const route = readLargeJson(LARGE_BODIES.convoyRoute, body);
  return { name: route.name, json: JSON.stringify(route) };
}
