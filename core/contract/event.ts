import { z } from "zod";
import { latLonSchema, nameSchema } from "./basics";
import { manoeuvreSchema } from "./route";

export const EVENT_LIMITS = {
  checkpoints: 500,
  stages: 50,
  zones: 100,
  categories: 20,
  penalties: 50,
  zoneCorners: 200,
  stagePoints: 10_000,
  entries: 1000,
  points: 100_000,
  order: 9999,
  /** Checkpoints, stages and zones over all versions of a course. */
  targets: 10_000,
  planBytes: 4_000_000,
};

/** Without the characters that are taken for each other when read aloud or off a board. */
export const EVENT_CODE_LETTERS = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
export const EVENT_CODE_LENGTH = 6;
export const eventCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z0-9]{6}$/);

/** Whole milliseconds, so that a time is the same on a slip, in an id and in the database. */
export const eventTimeSchema = z.int().min(0).max(Date.UTC(2200, 0));
const pointsSchema = z.int().min(0).max(EVENT_LIMITS.points);
const partOfEvent = z.object({ id: z.uuid().lowercase(), eventId: z.uuid() });
const namedPart = partOfEvent.extend({ name: nameSchema });

export const checkpointSchema = namedPart.extend({
  ...latLonSchema.shape,
  radiusM: z.number().min(10).max(200),
  points: pointsSchema,
  order: z.int().min(1).max(EVENT_LIMITS.order).nullable(),
});
export type Checkpoint = z.infer<typeof checkpointSchema>;

export const tsdStageSchema = namedPart.extend({
  startCheckpointId: z.uuid(),
  endCheckpointId: z.uuid(),
  targetKmh: z.number().min(1).max(200),
  penaltyPerSecond: z.number().min(0).max(1000),
  /** The official distance, centre to centre. */
  distanceM: z.number().min(0).max(2_000_000),
  line: z.array(latLonSchema).max(EVENT_LIMITS.stagePoints),
  manoeuvres: z.array(manoeuvreSchema).max(EVENT_LIMITS.stagePoints),
});
export type TsdStage = z.infer<typeof tsdStageSchema>;

const noGoZoneSchema = namedPart.extend({
  polygon: z.array(latLonSchema).min(3).max(EVENT_LIMITS.zoneCorners),
  penaltyPoints: pointsSchema,
});
export type NoGoZone = z.infer<typeof noGoZoneSchema>;

const categorySchema = namedPart;
export type Category = z.infer<typeof categorySchema>;

/** A named penalty for the organiser to apply. */
export const penaltySchema = namedPart.extend({ penaltyPoints: pointsSchema });
export type Penalty = z.infer<typeof penaltySchema>;

const eventPartsSchema = z.object({
  checkpoints: z.array(checkpointSchema).max(EVENT_LIMITS.checkpoints),
  stages: z.array(tsdStageSchema).max(EVENT_LIMITS.stages),
  zones: z.array(noGoZoneSchema).max(EVENT_LIMITS.zones),
  categories: z.array(categorySchema).max(EVENT_LIMITS.categories),
  penalties: z.array(penaltySchema).max(EVENT_LIMITS.penalties),
});
export type EventParts = z.infer<typeof eventPartsSchema>;
export type EventCourse = Pick<EventParts, "checkpoints" | "stages" | "zones">;

const eventModeSchema = z.enum(["club", "hunt", "competition"]);
export type EventMode = z.infer<typeof eventModeSchema>;

export const eventDetailsSchema = z.object({
  name: nameSchema,
  mode: eventModeSchema,
  startsAt: eventTimeSchema,
  endsAt: eventTimeSchema,
  startIntervalS: z.int().min(0).max(3600),
});
export type EventDetails = z.infer<typeof eventDetailsSchema>;

/** All that the organiser edits. */
export const eventPlanSchema = eventDetailsSchema.extend(eventPartsSchema.shape);
export type EventPlan = z.infer<typeof eventPlanSchema>;

/** A published event. A draft is a plan on its organiser's phone, and nowhere else. */
export const eventSchema = eventPlanSchema.extend({
  id: z.uuid(),
  organiserId: z.string(),
  code: eventCodeSchema,
  status: z.enum(["draft", "published", "running", "finished"]),
  free: z.boolean(),
  /** Goes up with every change of the plan. */
  version: z.int().positive(),
  /** When the organiser finished it ahead of its end time. */
  finishedAt: eventTimeSchema.nullable(),
  spectators: z.boolean(),
  /** The id of every checkpoint, stage and zone that it ever had. It only grows, so an index fits every version. */
  targets: z.array(z.uuid()),
});
export type Event = z.infer<typeof eventSchema>;
export type EventStatus = Event["status"];

/** What a code shows before registering. The course is for entrants. */
export const eventInvitationSchema = eventSchema.pick({
  id: true,
  name: true,
  mode: true,
  startsAt: true,
  endsAt: true,
  finishedAt: true,
  categories: true,
});
export type EventInvitation = z.infer<typeof eventInvitationSchema>;

export const registrationSchema = z.object({ driverName: nameSchema, vehicleLabel: nameSchema, categoryId: z.uuid() });
export type Registration = z.infer<typeof registrationSchema>;

/** What a competitor's phone holds. */
export const readinessSchema = z.object({ courseVersion: z.int32().nonnegative(), hasMap: z.boolean() });
export type Readiness = z.infer<typeof readinessSchema>;

export const entrySchema = partOfEvent.extend({
  ...registrationSchema.shape,
  ...readinessSchema.shape,
  competitorId: z.string(),
  /** The start number, which also gives the start slot. */
  number: z.int().positive(),
  syncedAt: eventTimeSchema.nullable(),
  finishedAt: eventTimeSchema.nullable(),
});
export type Entry = z.infer<typeof entrySchema>;

/** The events that a user organises or competes in. */
export const ownEventsSchema = z.array(z.object({ id: z.uuid(), organises: z.boolean(), entryIds: z.array(z.uuid()) }));
export type OwnEvent = z.infer<typeof ownEventsSchema>[number];

export const finishSchema = z.object({ at: eventTimeSchema });
export const spectatorsSchema = eventSchema.pick({ spectators: true });
