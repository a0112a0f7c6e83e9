import { fromBase64url, toBase64url } from "@exodus/bytes/base64.js";
import { deflateSync, inflateSync, strFromU8, strToU8 } from "fflate";
import { validate as isUuid, v5 } from "uuid";
import { z } from "zod";
import { AppError } from "../contract/error";
import { entrySchema, type Event } from "../contract/event";
import { type Passage, scoreBatchSchema } from "../contract/score";

/** Few enough for a code that scans off a dusty screen. */
const FRAME_CHARACTERS = 300;
const FRAME = /^TTS1:([0-9a-f]{8}):([1-9]\d?)\/([1-9]\d?):([\w.-]{1,300})$/;
const MAX_SLIP_BYTES = 150_000;
const TYPES: Passage["type"][] = ["checkpoint", "tsd", "nogo"];

/** With who it is from, in case they registered after the organiser's phone last had a signal. */
export const slipSchema = scoreBatchSchema.extend({
  entry: entrySchema.pick({ id: true, number: true, driverName: true, vehicleLabel: true, categoryId: true }),
});
export type Slip = z.infer<typeof slipSchema>;

const bodySchema = z.tuple([z.array(z.unknown()), z.array(z.array(z.number()).min(4))]);

/** Only an entry's own phone and the organiser's have it, so nobody can hand in a slip in another's name. */
export function slipKeyOf(slipSecret: string, entryId: string): string {
  return v5(entryId, slipSecret);
}

function rowOf({ type, at, courseVersion, ...more }: Passage, target: number, previousAt: number): number[] {
  const row = [TYPES.indexOf(type), courseVersion, target, at - previousAt];
  if (more.startedAt !== undefined) row.push(at - more.startedAt, more.creditM ?? 0, Number(more.broken ?? false));
  if (more.leftAt !== undefined) row.push(more.leftAt - at);
  return row;
}

function passagesOf(rows: number[][], targets: Event["targets"]): Passage[] {
  let at = 0;
  return rows.map(([kind, courseVersion, target, sinceMs, lastedMs, creditM, broken]) => {
    if (target >= targets.length) throw new AppError("events.slipNewer");
    at += sinceMs;
    const passage = { type: TYPES[kind], targetId: targets[target], at, courseVersion };
    if (passage.type === "tsd") return { ...passage, startedAt: at - lastedMs, creditM, broken: broken === 1 };
    return lastedMs === undefined ? passage : { ...passage, leftAt: at + lastedMs };
  });
}

/** The texts of a slip's QR codes. It holds indexes and times, never points. */
export function slipFrames(
  { targets }: Pick<Event, "targets">,
  { entry, scores, finishedAt }: Slip,
  slipKey: string,
): string[] {
  const inOrder = [...scores].sort((a, b) => a.at - b.at);
  const rows = inOrder.map((score, index) =>
    rowOf(score, targets.indexOf(score.targetId), inOrder[index - 1]?.at ?? 0),
  );
  const head = [entry.number, entry.driverName, entry.vehicleLabel, entry.categoryId, finishedAt];
  const body = toBase64url(deflateSync(strToU8(JSON.stringify([head, rows]))));
  const seal = v5(body, slipKey);
  const text = `${entry.id}.${seal}.${body}`;
  const count = Math.ceil(text.length / FRAME_CHARACTERS);
  const size = Math.ceil(text.length / count);
  return Array.from(
    { length: count },
    (_, index) => `TTS1:${seal.slice(0, 8)}:${index + 1}/${count}:${text.slice(index * size, (index + 1) * size)}`,
  );
}

/** The frames of one slip that have been scanned so far. */
export interface SlipScan {
  tag: string;
  parts: (string | null)[];
}

/** Frames may come in any order and any number of times. One of another slip starts afresh. */
export function withFrame(scan: SlipScan | null, frame: string): SlipScan {
  const [, tag, place, count, part] = FRAME.exec(frame) ?? [];
  if (!tag || Number(place) > Number(count)) throw new AppError("events.notASlip");
  const known = scan?.tag === tag ? scan.parts : [];
  const parts = Array.from({ length: Number(count) }, (_, index) => known[index] ?? null);
  parts[Number(place) - 1] = part;
  return { tag, parts };
}

/** Null while a frame is missing. */
export function readSlip({ targets }: Pick<Event, "targets">, { parts }: SlipScan, slipSecret: string): Slip | null {
  if (parts.includes(null)) return null;
  const [id, seal, body = ""] = parts.join("").split(".");
  if (!isUuid(id)) throw new AppError("events.notASlip");
  if (seal !== v5(body, slipKeyOf(slipSecret, id))) throw new AppError("events.foreignSlip");
  try {
    const json = strFromU8(inflateSync(fromBase64url(body), { out: new Uint8Array(MAX_SLIP_BYTES) }));
    const [[number, driverName, vehicleLabel, categoryId, finishedAt], rows] = bodySchema.parse(JSON.parse(json));
    const entry = { id, number, driverName, vehicleLabel, categoryId };
    return slipSchema.parse({ entry, finishedAt, scores: passagesOf(rows, targets) });
  } catch (cause) {
    throw cause instanceof AppError ? cause : new AppError("events.notASlip", {}, { cause });
  }
}
