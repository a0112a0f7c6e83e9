import { z } from "zod";
import { INVITE_LENGTH } from "../convoy/invite";
import { MAX_LABEL_LENGTH, MAX_VOICE_S } from "../convoy/limits";
import { instantSchema, latSchema, lonSchema, nameSchema } from "./basics";
import { routeCourseSchema } from "./route";

const ONE_LINE = /^[^\u0000-\u001F]*$/;
const labelSchema = z.string().trim().max(MAX_LABEL_LENGTH).regex(ONE_LINE);
const titleSchema = nameSchema.regex(ONE_LINE);
export const headingSchema = z.number().min(0).max(360).nullable();

export const convoySchema = z.object({
  id: z.uuid(),
  name: nameSchema,
  /** The leader's `memberId`. Members never learn each other's user ids. */
  leaderId: z.string(),
  inviteCode: z.string().length(INVITE_LENGTH),
  createdAt: instantSchema,
  active: z.boolean(),
  emergencyNumber: z.string().nullable(),
  /** `revision` changes whenever the leader attaches one. */
  route: z.object({ name: nameSchema, revision: z.int() }).nullable(),
});
export type Convoy = z.infer<typeof convoySchema>;

export const convoyMemberSchema = z.object({
  convoyId: z.uuid(),
  memberId: z.string(),
  /** Stands for the member in position frames. */
  slot: z.int(),
  nickname: nameSchema,
  vehicleLabel: z.string(),
  lastLat: latSchema.nullable(),
  lastLon: lonSchema.nullable(),
  lastHeading: headingSchema,
  /** By the server's clock. */
  lastSeen: instantSchema.nullable(),
  role: z.enum(["leader", "member"]),
});
export type ConvoyMember = z.infer<typeof convoyMemberSchema>;

export const voiceMessageSchema = z.object({
  id: z.uuid(),
  convoyId: z.uuid(),
  senderId: z.string(),
  senderName: z.string(),
  durationS: z.number().positive().max(MAX_VOICE_S),
  /** Opus. */
  audio: z.base64(),
  sentAt: instantSchema,
  /** Its place in the convoy's order of events. */
  revision: z.int(),
});

/** A message without its audio, which follows in pieces. */
export const voiceNoteSchema = voiceMessageSchema.omit({ audio: true });
export type VoiceNote = z.infer<typeof voiceNoteSchema>;

export const sosAlertSchema = z.object({
  id: z.uuid(),
  convoyId: z.uuid(),
  senderId: z.string(),
  senderName: z.string(),
  /** Null from a phone that has never had a position: the call for help still goes out. */
  lat: latSchema.nullable(),
  lon: lonSchema.nullable(),
  /** How old the position was at `sentAt`. */
  positionAgeS: z.int32().nonnegative(),
  sentAt: instantSchema,
  status: z.enum(["active", "resolved"]),
  seenBy: z.int(),
  revision: z.int(),
});
export type SosAlert = z.infer<typeof sosAlertSchema>;

export const driverSchema = z.object({ nickname: labelSchema.min(1), vehicleLabel: labelSchema });
export type Driver = z.infer<typeof driverSchema>;

export const newConvoySchema = driverSchema.extend({ id: z.uuid(), name: titleSchema });
export type NewConvoy = z.infer<typeof newConvoySchema>;

export const joinSchema = driverSchema.extend({ code: z.string().max(40) });
export type Join = z.infer<typeof joinSchema>;

/** A member's place in a convoy. The key is their secret, and outlasts signing in and out. */
export const seatSchema = z.object({ key: z.uuid(), memberId: z.string(), convoy: convoySchema });
export type Seat = z.infer<typeof seatSchema>;

export const emergencyNumberSchema = z.object({
  emergencyNumber: z
    .string()
    .regex(/^\+?\d{3,15}$/)
    .nullable(),
});

export const handOverSchema = z.object({ memberId: z.uuid() });

export const convoyRouteSchema = routeCourseSchema.extend({ name: titleSchema });
