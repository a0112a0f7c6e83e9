import { z } from "zod";
import { latLonSchema, latSchema, lonSchema } from "./basics";
import { entrySchema, EVENT_LIMITS, eventSchema, eventTimeSchema } from "./event";

export const SCORE_LIMITS = {
  perEntry: 2000,
  rulingsPerEntry: 500,
  reasonLength: 300,
  pageCards: 100,
  piecePoints: 1000,
  /** Three days at a fix a second. */
  tracePoints: 260_000,
};

/** What was driven. It names no points: those are worked out from the event. */
export const passageSchema = z.object({
  type: z.enum(["checkpoint", "tsd", "nogo"]),
  targetId: z.string().max(36),
  /** When the checkpoint was passed, the stage ended or the zone was entered. */
  at: eventTimeSchema,
  courseVersion: z.int32().positive(),
  /** When a stage's clock started. */
  startedAt: eventTimeSchema.optional(),
  /** The metres between a stage's two timing fixes and the centres. */
  creditM: z.number().min(0).max(100).optional(),
  /** The stage spans a break in the fixes. */
  broken: z.boolean().optional(),
  /** When the zone was left. */
  leftAt: eventTimeSchema.optional(),
});
export type Passage = z.infer<typeof passageSchema>;

export const drivenScoreSchema = passageSchema.extend({ id: z.uuid() });
export type DrivenScore = z.infer<typeof drivenScoreSchema>;

export const scoreBatchSchema = z.object({
  scores: z
    .array(passageSchema.refine(({ type, startedAt }) => type !== "tsd" || startedAt !== undefined))
    .max(SCORE_LIMITS.perEntry),
  finishedAt: eventTimeSchema.nullable(),
});
export type ScoreBatch = z.infer<typeof scoreBatchSchema>;

export const reasonSchema = z.string().trim().min(1).max(SCORE_LIMITS.reasonLength);
const manualPointsSchema = z.int().min(-EVENT_LIMITS.points).max(EVENT_LIMITS.points);
const rulingBase = z.object({ id: z.uuid(), reason: reasonSchema, at: eventTimeSchema });

/** The organiser's word on an entry. It is never changed or deleted. */
export const rulingSchema = z.discriminatedUnion("kind", [
  rulingBase.extend({ kind: z.literal("manual"), points: manualPointsSchema }),
  rulingBase.extend({ kind: z.literal("void"), scoreId: z.uuid() }),
]);
export type Ruling = z.infer<typeof rulingSchema>;

export const scoreEventSchema = z.object({
  id: z.uuid(),
  entryId: z.uuid(),
  type: z.enum(["checkpoint", "tsd", "nogo", "manual"]),
  points: z.int(),
  at: eventTimeSchema,
  synced: z.boolean(),
});
export type ScoreEvent = z.infer<typeof scoreEventSchema>;

/** All that is on record for one entry. */
export const scorecardSchema = z.object({
  entry: entrySchema,
  scores: z.array(drivenScoreSchema),
  rulings: z.array(rulingSchema),
});
export type Scorecard = z.infer<typeof scorecardSchema>;

const timeSpanSchema = z.tuple([eventTimeSchema, eventTimeSchema]);
export type TimeSpan = z.infer<typeof timeSpanSchema>;

const ledgerCardSchema = scorecardSchema.extend({
  rescored: z.array(timeSpanSchema),
  /** The server's hash of all but the entry. A card that a phone has changed has none. */
  mark: z.string().optional(),
});

/** What the organiser's phone needs to run the event with no signal. */
export const ledgerSchema = z.object({ slipSecret: z.uuid(), cards: z.array(ledgerCardSchema) });
export type Ledger = z.infer<typeof ledgerSchema>;

/** Tells a phone whether the event has changed, which cards it lacks, and how large they are. */
export const ledgerIndexSchema = ledgerSchema.extend({
  ...eventSchema.pick({ version: true, finishedAt: true, spectators: true }).shape,
  cards: z.array(z.object({ entry: entrySchema, mark: z.string(), bytes: z.int() })),
});
export type LedgerIndex = z.infer<typeof ledgerIndexSchema>;

export const ledgerPageSchema = ledgerSchema.pick({ cards: true });

const eventNews = eventSchema.pick({ version: true, finishedAt: true });

export const checkInSchema = eventNews.extend({ card: scorecardSchema, slipKey: z.uuid() });
export type CheckIn = z.infer<typeof checkInSchema>;

const standingSchema = entrySchema
  .pick({ id: true, number: true, driverName: true, vehicleLabel: true, categoryId: true, syncedAt: true })
  .extend({
    /** Within the category. */
    rank: z.int(),
    points: z.number(),
    lastScoreAt: eventTimeSchema.nullable(),
    checkpoints: z.int(),
    /** In a club run, where the entry has been, in order, as indexes into the event's targets. */
    visited: z.array(z.int()),
  });
export type Standing = z.infer<typeof standingSchema>;

/** The reply of the leaderboard route, and the socket's `score` event. */
export const leaderboardSchema = eventNews.extend({
  eventId: z.uuid(),
  standings: z.array(standingSchema),
  /** What each stage costs those who did not complete it. Empty until the event has finished. */
  skipCosts: z.record(z.string(), z.number()),
});
export type Leaderboard = z.infer<typeof leaderboardSchema>;

export const watchScoresSchema = z.object({ eventId: z.uuid().nullable() });

export const tracePointSchema = z.object({
  t: eventTimeSchema,
  lat: latSchema,
  lon: lonSchema,
  afterBreak: z.boolean(),
});
export type TracePoint = z.infer<typeof tracePointSchema>;

/** A piece begins with the last point of the one before, which is how the server knows that none is missing. */
export const tracePieceSchema = z.object({ points: z.base64().max(24 * SCORE_LIMITS.piecePoints) });

const disagreementSchema = z.object({
  kind: z.enum(["notInTrace", "notClaimed", "otherPoints", "noTrace"]),
  score: drivenScoreSchema,
  claimed: z.number(),
  replayed: z.number(),
});
export type Disagreement = z.infer<typeof disagreementSchema>;

export const traceReviewSchema = z.object({
  lines: z.array(z.array(latLonSchema)),
  disagreements: z.array(disagreementSchema),
});
export type TraceReview = z.infer<typeof traceReviewSchema>;

export const rescoreSchema = z.object({ replayed: z.int(), changed: z.int() });
export type Rescore = z.infer<typeof rescoreSchema>;
