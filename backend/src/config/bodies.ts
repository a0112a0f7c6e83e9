import { CLOUD_LIMITS, routeUploadSchema } from "@twotrack/core/contract/cloudRoute";
import { convoyRouteSchema } from "@twotrack/core/contract/convoy";
import type { Problem } from "@twotrack/core/contract/error";
import { EVENT_LIMITS, eventPlanSchema } from "@twotrack/core/contract/event";
import { SCORE_LIMITS, scoreBatchSchema } from "@twotrack/core/contract/score";
import { filmedTripSchema, VIDEO_LIMITS } from "@twotrack/core/contract/video";
import { z } from "zod";

/** A kind of request body that holds long lists. */
export interface LargeBody<Value = unknown> {
  schema: z.ZodType<Value>;
  bytes: number;
  /** In any one list. */
  items: number;
  /** The refusal past either limit. */
  tooLarge: Problem;
}

const ROUTE = { bytes: CLOUD_LIMITS.routeBytes, items: CLOUD_LIMITS.points };

export const LARGE_BODIES = {
  cloudRoute: {
    ...ROUTE,
    schema: z.compile(routeUploadSchema),
    tooLarge: { code: "cloud.tooLong", params: { points: ROUTE.items } },
  },
  convoyRoute: {
    ...ROUTE,
    schema: z.compile(convoyRouteSchema),
    tooLarge: { code: "convoy.routeTooLong", params: { points: ROUTE.items } },
  },
  plan: {
    schema: z.compile(eventPlanSchema),
    bytes: EVENT_LIMITS.planBytes,
    items: EVENT_LIMITS.stagePoints,
    tooLarge: { code: "events.tooLarge", params: {} },
  },
  scores: {
    schema: z.compile(scoreBatchSchema),
    bytes: 500_000,
    items: SCORE_LIMITS.perEntry,
    tooLarge: { code: "events.tooManyScores", params: {} },
  },
  trip: {
    schema: z.compile(filmedTripSchema),
    bytes: 1_000_000,
    items: VIDEO_LIMITS.points,
    tooLarge: { code: "video.tooManyPoints", params: { limit: VIDEO_LIMITS.points } },
  },
} satisfies Record<string, LargeBody>;
