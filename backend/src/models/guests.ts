import pg from "pg";
import { type Database, transaction } from "../config/database";

const UNIQUE_VIOLATION = "23505";
const ABANDONED_BEFORE = "now() - interval '90 days'";
const ERASED_AT_ONCE = 5000;

/** False when another request has made an account of the guest meanwhile. */
export async function lockGuest(client: Database, id: string): Promise<boolean> {
  const { rowCount } = await client.query("SELECT 1 FROM users WHERE id = $1 AND email IS NULL FOR UPDATE", [id]);
  return rowCount === 1;
}

/** The names come from PostgreSQL's catalogue, already quoted. */
async function referencesToUsers(client: Database): Promise<{ table: string; column: string }[]> {
  const { rows } = await client.query<{ table: string; column: string }>(
    `SELECT conrelid::regclass::text AS table, quote_ident(attname) AS column
     FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
     WHERE contype = 'f' AND confrelid = 'users'::regclass AND conrelid <> 'sessions'::regclass
     ORDER BY pg_constraint.oid`,
  );
  return rows;
}

async function unlessColliding(client: Database, sql: string, values: string[]): Promise<void> {
  await client.query("SAVEPOINT handover");
  try {
    await client.query(sql, values);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION)) throw error;
    await client.query("ROLLBACK TO handover");
  }
  await client.query("RELEASE handover");
}

/** Gives the account all that the guest has, and deletes the guest. Where both have one of a kind, the account's stays. */
export async function mergeGuest(client: Database, guestId: string, accountId: string): Promise<void> {
  for (const { table, column } of await referencesToUsers(client)) {
    const owned = await client.query<{ ctid: string }>(`SELECT ctid FROM ${table} WHERE ${column} = $1 FOR UPDATE`, [
      guestId,
    ]);
    for (const { ctid } of owned.rows)
      await unlessColliding(client, `UPDATE ${table} SET ${column} = $1 WHERE ctid = $2`, [accountId, ctid]);
  }
  await client.query("DELETE FROM users WHERE id = $1", [guestId]);
}

/** Only those who have no name and own nothing. A phone that comes back is refused its token, and gets another by itself. */
export function eraseAbandonedGuests(pool: pg.Pool): Promise<void> {
  return transaction(pool, async (client) => {
    const ownsNothing = (await referencesToUsers(client)).map(
      ({ table, column }) => `NOT EXISTS (SELECT FROM ${table} WHERE ${column} = users.id)`,
    );
    const abandoned = `email IS NULL AND display_name = '' AND created_at < ${ABANDONED_BEFORE}
      AND NOT EXISTS (SELECT FROM sessions WHERE user_id = users.id AND used_at >= ${ABANDONED_BEFORE})
      AND ${ownsNothing.join(" AND ")}`;
    const { rows } = await client.query<{ id: string }>(
      `SELECT id FROM users WHERE ${abandoned} LIMIT ${ERASED_AT_ONCE} FOR UPDATE SKIP LOCKED`,
    );
    // Asked again under the lock, since one of them may have joined a convoy during the first query.
    await client.query(`DELETE FROM users WHERE id = ANY($1) AND ${abandoned}`, [rows.map(({ id }) => id)]);
  });
}
