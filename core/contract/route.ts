import { z } from "zod";
import { instantSchema, linePointSchema, nameSchema } from "./basics";

/** A point with whatever a GPX file said of it. */
const describedPointSchema = linePointSchema.extend({
  t: z.number().optional(),
  name: z.string().optional(),
  desc: z.string().optional(),
  sym: z.string().optional(),
});

export const routePointSchema = describedPointSchema.extend({
  /** A new segment of a track begins here. */
  gap: z.boolean().optional(),
  /** One of a GPX route's own points. Those between only shape the line. */
  via: z.boolean().optional(),
});
export type RoutePoint = z.infer<typeof routePointSchema>;

export const waypointSchema = describedPointSchema.extend({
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

const spanSchema = z.object({ fromM: z.number(), toM: z.number() });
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
  geometry: z.array(routePointSchema).min(1),
  manoeuvres: z.array(manoeuvreSchema),
  /** Stretches that follow no trail. */
  straightSpans: z.array(spanSchema),
});
export type RouteCourse = z.infer<typeof routeCourseSchema>;

export const routeSchema = routeSummarySchema.extend(routeCourseSchema.shape);
export type Route = z.infer<typeof routeSchema>;
