export { PlannerScreen as Planner } from "./PlannerScreen";
export { RouteScreen as Route } from "./RouteScreen";
export { RouteCheckScreen as RouteCheck } from "./RouteCheckScreen";
export { RouteOptionsScreen as RouteOptions } from "./RouteOptionsScreen";
