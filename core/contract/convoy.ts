import { z } from "zod";
import { instantSchema, latLonSchema, latSchema, lonSchema, nameSchema } from "./basics";

export const convoySchema = z.object({
  id: z.uuid(),
  name: nameSchema,
  leaderId: z.string(),
  inviteCode: z.string().length(8),
  createdAt: instantSchema,
  active: z.boolean(),
});
export type Convoy = z.infer<typeof convoySchema>;

export const convoyMemberSchema = z.object({
  convoyId: z.uuid(),
  memberId: z.string(),
  nickname: nameSchema,
  vehicleLabel: z.string(),
  lastLat: latSchema.nullable(),
  lastLon: lonSchema.nullable(),
  lastSeen: instantSchema.nullable(),
  role: z.enum(["leader", "member"]),
});
export type ConvoyMember = z.infer<typeof convoyMemberSchema>;

export const voiceMessageSchema = z.object({
  id: z.uuid(),
  convoyId: z.uuid(),
  senderId: z.string(),
  durationS: z.number().positive().max(20),
  /** Opus. */
  audio: z.base64(),
  sentAt: instantSchema,
});
export type VoiceMessage = z.infer<typeof voiceMessageSchema>;

export const sosAlertSchema = latLonSchema.extend({
  id: z.uuid(),
  convoyId: z.uuid(),
  senderId: z.string(),
  sentAt: instantSchema,
  status: z.enum(["active", "resolved"]),
});
export type SosAlert = z.infer<typeof sosAlertSchema>;
