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

type Failure = Error & { status?: number; code?: string; syscall?: string };

/** The socket's codes, and PostgreSQL's for a lost connection, a shutdown and too many clients. */
const OUTAGE_CODE = /^(ECONN|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN|08|57P|53300)/;
/** pg gives these no code. */
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout)|not queryable$/;
/** PostgreSQL's class for values that it can't hold, such as text with a NUL in it. */
const BAD_VALUE_CODE = /^22/;

function statusOf({ status, code = "", syscall, message }: Failure): number {
  if (status) return status;
  if (syscall === "connect" || OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message)) return 503;
  return BAD_VALUE_CODE.test(code) ? 400 : 500;
}

/** What the caller may know of an error. The rest goes to the log. */
export function refusalOf({ logger }: Pick<Context, "logger">, error: Failure): Refusal {
  if (error instanceof Refusal) return error;
  const status = statusOf(error);
  if (status < 500) return new Refusal(status, status === 413 ? "account.tooLarge" : "common.badRequest");
  if (status === 503) logger.warn(`Unavailable: ${error.code ?? error.message}`);
  else logger.error(error.stack);
  return new Refusal(status, "common.serverTrouble");
}

export function errorReplies(context: Context): ErrorRequestHandler {
  return (error: Failure, _request, response, next) => {
    if (response.headersSent) return next(error);
    const refusal = refusalOf(context, error);
    response.status(refusal.status).json(problemOf(refusal));
  };
}
