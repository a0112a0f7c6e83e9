import { z } from "zod";

/** A code is `feature.cause`. The app finds its words under `feature.errors.cause` in the locales. */
export const problemSchema = z.object({
  code: z.string(),
  params: z.record(z.string(), z.union([z.string(), z.number()])),
});
export type Problem = z.infer<typeof problemSchema>;

export class AppError extends Error implements Problem {
  constructor(
    readonly code: string,
    readonly params: Problem["params"] = {},
    options?: ErrorOptions,
  ) {
    super(code, options);
  }
}

export function problemOf(error: unknown): Problem {
  return error instanceof AppError
    ? { code: error.code, params: error.params }
    : { code: "common.unexpected", params: {} };
}

export function hasCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof AppError && codes.includes(error.code);
}
