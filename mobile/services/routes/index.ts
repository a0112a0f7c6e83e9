import type { BaseServices } from "../base";
import type { MapServices } from "../maps";
import { RouteLibrary } from "./library";
import { Planner } from "./planner";

export interface RouteServices {
  routes: RouteLibrary;
  planner: Planner;
}

export async function createRouteServices(given: BaseServices & MapServices): Promise<RouteServices> {
  return { routes: new RouteLibrary(given), planner: await Planner.open(given, given.reader) };
}
