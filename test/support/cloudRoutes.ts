import { randomUUID } from "node:crypto";
import { type Route, routeSchema } from "@twotrack/core/contract/route";
import type { Caller } from "./accounts";

export function someRoute(change: Partial<Route> = {}): Route {
  const geometry = [
    { lat: 42.51234, lon: 1.51234 },
    { lat: 42.52, lon: 1.52 },
  ];
  return routeSchema.parse({
    id: randomUUID(),
    ownerId: null,
    name: "Ridge",
    distanceM: 1060,
    ascentM: 0,
    source: "planned",
    cloud: false,
    updatedAt: 1000,
    waypoints: geometry,
    geometry,
    manoeuvres: [],
    straightSpans: [],
    ...change,
  });
}

export function upload({ http }: Caller, route: Route, replaces: number[] = []) {
  return http.put(`/api/routes/${route.id}`).send({ route, replaces });
}
