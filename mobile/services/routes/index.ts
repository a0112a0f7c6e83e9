import type { BaseServices } from "../base";
import type { MapServices } from "../maps";
import type { VehicleServices } from "../vehicles";
import { RouteChecks } from "./checks";
import { RouteLibrary } from "./library";
import { Planner } from "./planner";
import { ShownRoutes } from "./shown";

export interface RouteServices {
  routes: RouteLibrary;
  shownRoutes: ShownRoutes;
  routeChecks: RouteChecks;
  planner: Planner;
}

export async function createRouteServices(given: BaseServices & MapServices & VehicleServices): Promise<RouteServices> {
  const routes = new RouteLibrary(given);
  const [shownRoutes, planner] = await Promise.all([ShownRoutes.open(given.records, routes), Planner.open(given)]);
  return { routes, shownRoutes, routeChecks: new RouteChecks(given), planner };
}
