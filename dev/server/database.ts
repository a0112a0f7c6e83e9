import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import querystring from "node:querystring";
import { databaseAddressSchema } from "@twotrack/backend/config/databaseAddress";
import pg from "pg";
import { parse } from "pg-connection-string";

/** A fault in the machine's set-up, told in one line with its remedy. */
export class SetupError extends Error {}

const SOCKET_FOLDERS = ["/var/run/postgresql", "/tmp"];
const ON_MAC = process.platform === "darwin";
const AS_ADMIN = ON_MAC ? "" : "sudo -u postgres ";

/** The server at `DATABASE_URL`, or else the one that `psql` would use. */
function serverAddress(): string {
  const { DATABASE_URL, PGHOST, PGPORT = "5432", PGUSER = userInfo().username } = process.env;
  const host = PGHOST ?? SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`)) ?? "localhost";
  const address = DATABASE_URL || `postgres://${encodeURIComponent(PGUSER)}@${encodeURIComponent(host)}:${PGPORT}`;
  const { data, error } = databaseAddressSchema.safeParse(address);
  if (error) throw new SetupError(`DATABASE_URL ${error.issues[0].message}`);
  return data;
}

/** All but the database goes in the query, which is the one form that pg, psql and `URL` take for every address. */
function databaseUrl(name?: string): string {
  const address = serverAddress();
  const { host, port, user, password, database } = parse(address);
  const given = Object.entries({ host, port, user, password }).filter(([, value]) => value);
  const query = { ...querystring.parse(/\?([^#]*)/.exec(address)?.[1] ?? ""), ...Object.fromEntries(given) };
  return `postgres:///${encodeURI(name ?? (database || "twotrack_dev"))}?${querystring.stringify(query)}`;
}

function explained({ code, message }: Error & { code?: string }, { user = "", host, port }: pg.Client): SetupError {
  if (code === "28000" && message.includes("does not exist"))
    return new SetupError(`PostgreSQL has no role "${user}". Run: ${AS_ADMIN}createuser --createdb ${user}`);
  if (code === "42501")
    return new SetupError(
      `The role "${user}" may not create databases. Run: ${AS_ADMIN}psql -d postgres -c 'ALTER ROLE "${user}" CREATEDB'`,
    );
  if (code?.startsWith("28") || message.includes("password")) {
    return new SetupError(
      `PostgreSQL refused "${user}". Run: export DATABASE_URL=postgres://USER:PASSWORD@localhost:${port}/twotrack_dev`,
    );
  }
  return new SetupError(
    `PostgreSQL does not answer at ${host}:${port}. Run: ${ON_MAC ? "brew services start postgresql" : "sudo service postgresql start"}`,
  );
}

async function administer(work: (client: pg.Client) => Promise<unknown>): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl("postgres"), connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await work(client);
  } catch (error) {
    throw explained(error as Error, client);
  } finally {
    await client.end();
  }
}

/** Returns its address. */
export async function ensureDatabase(name?: string): Promise<string> {
  const url = databaseUrl(name);
  const database = decodeURI(new URL(url).pathname.slice(1));
  await administer(async (client) => {
    const { rowCount } = await client.query("SELECT 1 FROM pg_database WHERE datname = $1", [database]);
    if (!rowCount)
      await client.query(`CREATE DATABASE ${pg.escapeIdentifier(database)} ENCODING 'UTF8' TEMPLATE template0`);
  });
  return url;
}

/** Not WITH (FORCE), which is refused to an ordinary role while autovacuum is at work. */
export function dropDatabase(name: string): Promise<void> {
  return administer(async (client) => {
    await client.query(
      "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user",
      [name],
    );
    await client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`);
  });
}
