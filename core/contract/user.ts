import { z } from "zod";
import { instantSchema, nameSchema } from "./basics";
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

export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const codeSchema = z.string().trim().length(CODE_LENGTH).regex(/^\d+$/);

/** What only the guest's own phone knows. */
export const guestKeySchema = z.object({ deviceId: z.uuid(), secret: z.string().min(32).max(128) });

export const guestRequestSchema = guestKeySchema.extend({ language: languageSchema });
export type GuestRequest = z.infer<typeof guestRequestSchema>;

export const codeRequestSchema = z.object({ email: emailSchema, language: languageSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const signInSchema = codeRequestSchema.extend({ code: codeSchema });
export type SignIn = z.infer<typeof signInSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const profileSchema = z.object({ displayName: nameSchema, language: languageSchema }).partial();
export type Profile = z.infer<typeof profileSchema>;

export const productSchema = z.enum(["trial", "premium"]);
export type Product = z.infer<typeof productSchema>;

export const receiptSchema = z.object({ receipt: z.string().min(1).max(60_000) });
