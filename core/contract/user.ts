import { z } from "zod";
import { instantSchema } from "./basics";
import { languageSchema } from "./settings";

export const userSchema = z.object({
  id: z.string(),
  isGuest: z.boolean(),
  displayName: z.string(),
  premiumUntil: instantSchema.nullable(),
  trialStartedAt: instantSchema.nullable(),
  eventsCreated: z.int().nonnegative(),
  language: languageSchema,
});
export type User = z.infer<typeof userSchema>;
