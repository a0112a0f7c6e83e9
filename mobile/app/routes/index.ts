export { PlannerScreen as Planner } from "./PlannerScreen";
export { RouteScreen as Route } from "./RouteScreen";
