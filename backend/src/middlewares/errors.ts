import { AppError, type Problem, problemOf } from "@twotrack/core/contract/error";
import type { ErrorRequestHandler, RequestHandler } from "express";
import type { Context } from "../context";

/** A refusal, with the status that it travels under. */
export class Refusal extends AppError {
  constructor(
    readonly status: number,
    code: string,
    params?: Problem["params"],
  ) {
    super(code, params);
  }
}

export const unknownPath: RequestHandler = () => {
  throw new Refusal(404, "common.notFound");
};

export function errorReplies({ logger }: Context): ErrorRequestHandler {
  return (error: Error & { status?: number }, _request, response, next) => {
    if (response.headersSent) return next(error);
    const status = error.status ?? 500;
    if (status >= 500) logger.error(error.stack);
    const refusal =
      error instanceof Refusal
        ? error
        : new Refusal(status, status < 500 ? "common.badRequest" : "common.serverTrouble");
    response.status(status).json(problemOf(refusal));
  };
}
