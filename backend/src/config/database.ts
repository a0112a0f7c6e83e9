import { hash } from "node:crypto";
import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";
import pg from "pg";
import type { Logger } from "winston";

const MIGRATION_LOCK = 20_270_107;

export function openPool(config: pg.PoolConfig, logger: Logger): pg.Pool {
  // A database host that vanishes closes no socket, so only a timeout ends the wait.
  const pool = new pg.Pool({ connectionTimeoutMillis: 5000, query_timeout: 30_000, ...config });
  // Without listeners, a connection that PostgreSQL drops would end the process.
  pool.on("connect", (client) =>
    client.on("error", ({ message }) => logger.warn(`Database connection lost: ${message}`)),
  );
  pool.on("error", () => undefined);
  return pool;
}

/** A second node waits for the first, where the library's own lock would make it fail. */
export async function migrate(pool: pg.Pool): Promise<void> {
  const dbClient = new pg.Client({ ...pool.options, query_timeout: undefined });
  await dbClient.connect();
  try {
    await dbClient.query("SELECT pg_advisory_lock($1)", [MIGRATION_LOCK]);
    const dir = fileURLToPath(new URL("../../migrations", import.meta.url));
    await runner({
      dbClient,
      dir,
      direction: "up",
      migrationsTable: "migrations",
      noLock: true,
      checkOrder: false,
      log: () => undefined,
    });
  } finally {
    await dbClient.end();
  }
}

/** The pool, or the client of a transaction. */
export type Database = Pick<pg.Pool, "query">;

/** For the commonest statements, which PostgreSQL then plans once for each connection. */
export function prepared(text: string): pg.QueryConfig {
  return { text, name: hash("sha1", text) };
}

/** Commits when `work` resolves, and rolls back when it throws. */
export async function transaction<Result>(
  pool: pg.Pool,
  work: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let broken = false;
  try {
    await client.query("BEGIN");
    const result = await work(client);
    await client.query("COMMIT");
    return result;
  } catch (error) {
    await client.query("ROLLBACK").catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}
