import type { RequestHandler } from "express";
import type { Context } from "../context";

export function health({ pool }: Context): RequestHandler {
  return async (_request, response) => {
    const database = await pool.query("SELECT 1").then(
      () => true,
      () => false,
    );
    response.status(database ? 200 : 503).json({ database });
  };
}
