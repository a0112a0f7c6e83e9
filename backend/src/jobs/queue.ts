import PgBoss from "pg-boss";
import { type Database, transaction } from "../config/database";
import type { Context } from "../context";

/** All that the jobs take from outside. */
export type JobContext = Pick<Context, "pool" | "logger" | "mapsDir">;

export const CLEAN_UP = { name: "clean-up", policy: "short" } satisfies PgBoss.Queue;
export const FLYOVER_GIVEN_UP = { name: "flyover-given-up" } satisfies PgBoss.Queue;
/** A job whose worker has died is tried again when it expires. */
export const FLYOVER = {
  name: "flyover",
  expireInSeconds: 480,
  retryLimit: 2,
  deadLetter: FLYOVER_GIVEN_UP.name,
} satisfies PgBoss.Queue;

const SET_UP_LOCK = 20_270_105;

/** Has pg-boss work on our pool, or within a transaction of ours. */
export function bossDbOn(database: Database): PgBoss.Db {
  return { executeSql: (text, values) => database.query(text, values) };
}

/** Sets up pg-boss's tables if they are missing. With no options it only sends jobs, and need not be stopped. */
export async function openQueue({ pool, logger }: JobContext, options?: PgBoss.ConstructorOptions): Promise<PgBoss> {
  const boss = new PgBoss({ db: bossDbOn(pool), supervise: false, schedule: false, ...options });
  boss.on("error", ({ message }) => logger.error(`Job queue: ${message}`));
  // Two processes that create queues at once can deadlock.
  await transaction(pool, async (client) => {
    await client.query("SELECT pg_advisory_xact_lock($1)", [SET_UP_LOCK]);
    await boss.start();
    for (const queue of [CLEAN_UP, FLYOVER_GIVEN_UP, FLYOVER]) await boss.createQueue(queue.name, { ...queue });
  });
  return boss;
}
