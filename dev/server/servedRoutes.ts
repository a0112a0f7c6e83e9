import { createApp } from "@twotrack/backend/app";
import type { LiveContext } from "@twotrack/backend/socket/hub";
import type { Router } from "express";

function routesOf({ stack = [] }: Partial<Router>): string[] {
  return stack.flatMap(({ route, handle }) =>
    route ? route.stack.map(({ method }) => `${method.toUpperCase()} ${route.path}`) : routesOf(handle as Router),
  );
}

/** Every route of the real app, as `GET /api/routes/:id`. Folders of static files are not among them. */
export function servedRoutes(): string[] {
  return [...new Set(routesOf(createApp({ mapsDir: "maps" } as LiveContext).router))];
}
