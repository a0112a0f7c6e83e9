import { z } from "zod";
import { STEPS_PER_DEGREE } from "../convoy/frame";
import { MAX_TRAIL_POINTS, MAX_VOICE_PIECES, TRAIL_PIECE_POINTS, VOICE_PIECE_CHARACTERS } from "../convoy/limits";
import { latSchema, lonSchema } from "./basics";
import { convoyMemberSchema, convoySchema, headingSchema, sosAlertSchema, voiceNoteSchema } from "./convoy";

const countSchema = z.int32().nonnegative();

/** Every event but `position` says whose seat it comes from. */
export const seatedSchema = z.object({ key: z.uuid() });

/** The revisions are the latest that the phone has. */
export const entrySchema = seatedSchema.extend({
  rosterRevision: countSchema,
  voiceRevision: countSchema,
  pushToken: z.string().max(4096).optional(),
});
export type Entry = z.infer<typeof entrySchema>;

/** `members` are those who changed. `slots` are all who are in the convoy. */
export const rosterChangeSchema = z.object({
  revision: z.int(),
  convoy: convoySchema,
  members: z.array(convoyMemberSchema),
  slots: z.array(z.int()),
});
export type RosterChange = z.infer<typeof rosterChangeSchema>;

export const trailHeadSchema = z.object({ trailId: z.uuid().nullable(), length: countSchema });
export type TrailHead = z.infer<typeof trailHeadSchema>;

export const welcomeSchema = z.object({
  roster: rosterChangeSchema,
  frame: z.base64(),
  alerts: z.array(sosAlertSchema),
  voice: z.array(voiceNoteSchema),
  trail: trailHeadSchema,
});
export type Welcome = z.infer<typeof welcomeSchema>;

/** Latitude, longitude, heading, and when the phone believes that was by the server's clock. */
export const positionSchema = z.tuple([latSchema, lonSchema, headingSchema, z.int().nonnegative()]);
export type Position = z.infer<typeof positionSchema>;

/** `waitedS` is how long it lay in the phone's queue. */
export const sosCallSchema = seatedSchema
  .extend(sosAlertSchema.pick({ id: true, lat: true, lon: true, positionAgeS: true }).shape)
  .extend({ waitedS: countSchema });
export type SosCall = z.infer<typeof sosCallSchema>;

export const aboutAlertSchema = seatedSchema.extend({ id: z.uuid() });

export const voiceUploadSchema = seatedSchema
  .extend(voiceNoteSchema.pick({ id: true, durationS: true }).shape)
  .extend({
    waitedS: countSchema,
    index: countSchema,
    count: countSchema.max(MAX_VOICE_PIECES),
    audio: z.base64().min(1).max(VOICE_PIECE_CHARACTERS),
  })
  .refine(({ index, count }) => index < count);
export type VoiceUpload = z.infer<typeof voiceUploadSchema>;

/** The first piece that the server lacks, or `count` once it has the message. */
export const voiceProgressSchema = z.object({ next: countSchema });

const voiceFormatSchema = z.enum(["opus", "aac"]);
export type VoiceFormat = z.infer<typeof voiceFormatSchema>;

export const voiceQuerySchema = seatedSchema.extend({ id: z.uuid(), format: voiceFormatSchema, index: countSchema });
export type VoiceQuery = z.infer<typeof voiceQuerySchema>;

export const voicePieceSchema = z.object({ count: countSchema, audio: z.string() });
export type VoicePiece = z.infer<typeof voicePieceSchema>;

const stepsSchema = (degrees: number): z.ZodInt =>
  z
    .int()
    .min(-degrees * STEPS_PER_DEGREE)
    .max(degrees * STEPS_PER_DEGREE);

/** The trail's points from number `from` on, each as its steps north and east. */
export const trailPieceSchema = z.object({
  trailId: z.uuid(),
  from: countSchema.max(MAX_TRAIL_POINTS),
  points: z.array(z.tuple([stepsSchema(90), stepsSchema(180)])).max(TRAIL_PIECE_POINTS),
});
export type TrailPiece = z.infer<typeof trailPieceSchema>;

export const trailUploadSchema = seatedSchema.extend(trailPieceSchema.shape);
export const trailQuerySchema = seatedSchema.extend({ from: countSchema });
