import { z } from "zod";

export const MAX_NAME_LENGTH = 120;

export const latSchema = z.number().min(-90).max(90);
export const lonSchema = z.number().min(-180).max(180);
export const latLonSchema = z.object({ lat: latSchema, lon: lonSchema });
export const linePointSchema = latLonSchema.extend({ ele: z.number().optional() });
/** North, south, east, west. */
export const bboxSchema = z.tuple([latSchema, latSchema, lonSchema, lonSchema]);
/** Milliseconds since 1970. */
export const instantSchema = z.number().nonnegative();
export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);

/** Any text as a name: on one line, and shortened until it fits with its ending. No emoji is halved. */
export function fittedName(name: string, ending: string = "", most: number = MAX_NAME_LENGTH): string {
  const line = name.replace(/[\s\p{Cc}]+/gu, " ");
  return line.slice(0, most - ending.length).replace(/[\uD800-\uDBFF]$/, "") + ending;
}
