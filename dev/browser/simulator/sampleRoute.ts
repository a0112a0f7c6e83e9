import type { Simulator } from "./simulator";

/** Planned by the app's own planner, as a driver would have. */
export async function addSampleRoute({ samples, services: { planner, routes } }: Simulator): Promise<void> {
  if (!samples?.route) return;
  planner.begin(samples.route.waypoints);
  await planner.route();
  const { course } = planner.state;
  planner.begin([]);
  if (course) await routes.save({ ...course, name: samples.route.name, source: "planned" });
}
