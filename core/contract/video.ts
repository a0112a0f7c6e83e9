import { z } from "zod";
import { latLonSchema, nameSchema } from "./basics";
import { problemSchema } from "./error";
import { languageSchema, unitsSchema } from "./settings";

export const VIDEO_LIMITS = {
  points: 5000,
  shortestM: 100,
  longestM: 1_500_000,
  /** For each user. */
  atOnce: 2,
  perDay: 10,
  keptDays: 7,
};

const figureSchema = z.number().min(0).max(1e8);

/** All that the server is told of a trip. It has no times of day. */
export const filmedTripSchema = z.object({
  name: nameSchema,
  language: languageSchema,
  units: unitsSchema,
  segments: z.array(z.array(latLonSchema).min(2)).min(1),
  distanceM: figureSchema,
  ascentM: figureSchema,
  movingS: figureSchema,
});
export type FilmedTrip = z.infer<typeof filmedTripSchema>;

export const videoJobSchema = z.discriminatedUnion("status", [
  z.object({ status: z.enum(["queued", "rendering"]), progress: z.number().min(0).max(1) }),
  /** `url` is relative to the server's address. */
  z.object({ status: z.literal("done"), url: z.string().startsWith("/videos/"), bytes: z.int().positive() }),
  z.object({ status: z.literal("failed"), problem: problemSchema }),
]);
export type VideoJob = z.infer<typeof videoJobSchema>;
