import type { User } from "@twotrack/core/contract/user";
import { type Database, prepared } from "../config/database";
import { USER_FIELDS } from "./users";

const MOST_SESSIONS = 20;
const OPEN = "used_at > now() - interval '1 year'";

/** Past the most that a user may have, the one unused for longest ends. */
export async function insertSession(database: Database, userId: string): Promise<string> {
  const { rows } = await database.query<{ id: string }>(
    `WITH ended AS (
       DELETE FROM sessions WHERE id IN (SELECT id FROM sessions WHERE user_id = $1 ORDER BY used_at DESC OFFSET $2)
     )
     INSERT INTO sessions (user_id) VALUES ($1) RETURNING id`,
    [userId, MOST_SESSIONS - 1],
  );
  return rows[0].id;
}

/** Also notes, once a day, that the session is in use. */
export async function findSessionUser(database: Database, id: string): Promise<User | undefined> {
  const { rows } = await database.query<User & { isStale: boolean }>(
    prepared(`SELECT ${USER_FIELDS}, used_at < now() - interval '1 day' AS "isStale"
     FROM sessions JOIN users ON users.id = user_id WHERE sessions.id = $1 AND ${OPEN}`),
    [id],
  );
  if (!rows[0]) return undefined;
  const { isStale, ...user } = rows[0];
  if (isStale) await database.query("UPDATE sessions SET used_at = now() WHERE id = $1", [id]);
  return user;
}

export async function eraseLapsedSessions(database: Database): Promise<void> {
  await database.query(`DELETE FROM sessions WHERE NOT ${OPEN}`);
}

export async function deleteSession(database: Database, id: string): Promise<void> {
  await database.query("DELETE FROM sessions WHERE id = $1", [id]);
}

export async function deleteSessionsOf(database: Database, userId: string): Promise<void> {
  await database.query("DELETE FROM sessions WHERE user_id = $1", [userId]);
}
