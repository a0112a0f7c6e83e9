import { z } from "zod";
import { instantSchema, latLonSchema, linePointSchema, nameSchema } from "./basics";

export const waypointSchema = latLonSchema.extend({
  name: z.string().optional(),
  /** The leg that ends here is a straight line, by the driver's choice. */
  straight: z.boolean().optional(),
});
export type Waypoint = z.infer<typeof waypointSchema>;

export const manoeuvreSchema = z.object({
  atM: z.number(),
  kind: z.enum(["keep", "turn", "sharp", "straight", "uturn", "roundabout", "arrive"]),
  side: z.enum(["left", "right"]).optional(),
  /** The name of the way that follows. */
  onto: z.string().optional(),
  exit: z.int().optional(),
});
export type Manoeuvre = z.infer<typeof manoeuvreSchema>;

export const spanSchema = z.object({ fromM: z.number(), toM: z.number() });
export type Span = z.infer<typeof spanSchema>;

/** What a list of routes needs. */
export const routeSummarySchema = z.object({
  id: z.uuid(),
  /** Null until the route belongs to an account. */
  ownerId: z.string().nullable(),
  name: nameSchema,
  distanceM: z.number().nonnegative(),
  ascentM: z.number().nonnegative(),
  source: z.enum(["planned", "gpx"]),
  cloud: z.boolean(),
  updatedAt: instantSchema,
});
export type RouteSummary = z.infer<typeof routeSummarySchema>;

/** The bulky part of a route, which the phone keeps in a file. */
export const routeCourseSchema = z.object({
  waypoints: z.array(waypointSchema),
  geometry: z.array(linePointSchema).min(1),
  manoeuvres: z.array(manoeuvreSchema),
  /** Stretches that follow no trail. */
  straightSpans: z.array(spanSchema),
});
export type RouteCourse = z.infer<typeof routeCourseSchema>;

export const routeSchema = routeSummarySchema.extend(routeCourseSchema.shape);
export type Route = z.infer<typeof routeSchema>;
