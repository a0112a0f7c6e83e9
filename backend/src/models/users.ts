import type { Language } from "@twotrack/core/contract/settings";
import type { Profile, User } from "@twotrack/core/contract/user";
import type { Database } from "../config/database";
import { Refusal } from "../middlewares/errors";

export const USER_FIELDS = `users.id, email IS NULL AS "isGuest", display_name AS "displayName", language,
  round(extract(epoch FROM premium_until) * 1000)::float8 AS "premiumUntil",
  round(extract(epoch FROM trial_started_at) * 1000)::float8 AS "trialStartedAt",
  events_created AS "eventsCreated"`;

/** Holds the user's row until the transaction ends, so that two requests at once can't both pass a limit. */
export async function lockUser(client: Database, id: string): Promise<User> {
  const { rows } = await client.query<User>(`SELECT ${USER_FIELDS} FROM users WHERE id = $1 FOR NO KEY UPDATE`, [id]);
  if (!rows[0]) throw new Refusal(401, "account.sessionEnded");
  return rows[0];
}

/** Undefined when the device id is known under another secret. */
export async function ensureGuest(
  database: Database,
  { deviceId, secretHash, language }: { deviceId: string; secretHash: string; language: Language },
): Promise<User | undefined> {
  const { rows } = await database.query<User>(
    `INSERT INTO users (device_id, device_secret_hash, language) VALUES ($1, $2, $3)
     ON CONFLICT (device_id) DO UPDATE SET language = $3 WHERE users.device_secret_hash = $2
     RETURNING ${USER_FIELDS}`,
    [deviceId, secretHash, language],
  );
  return rows[0];
}

export async function findAccount(database: Database, email: string): Promise<User | undefined> {
  return (await database.query<User>(`SELECT ${USER_FIELDS} FROM users WHERE email = $1`, [email])).rows[0];
}

/** A guest becomes the account, and so keeps their id. */
export async function createAccount(
  database: Database,
  { email, emailHash, language, guestId }: { email: string; emailHash: string; language: Language; guestId?: string },
): Promise<User> {
  const { rows } = await database.query<User>(
    `WITH spent AS (DELETE FROM spent_offers WHERE email_hash = $2 RETURNING *)
     INSERT INTO users (id, email, language, trial_started_at, events_created)
     VALUES (coalesce($4, gen_random_uuid()), $1, $3,
       (SELECT trial_started_at FROM spent), coalesce((SELECT events_created FROM spent), 0))
     ON CONFLICT (id) DO UPDATE SET email = $1, language = $3, device_id = NULL, device_secret_hash = NULL,
       trial_started_at = excluded.trial_started_at, events_created = excluded.events_created
     RETURNING ${USER_FIELDS}`,
    [email, emailHash, language, guestId],
  );
  return rows[0];
}

export async function updateProfile(database: Database, id: string, profile: Profile): Promise<User> {
  const { rows } = await database.query<User>(
    `UPDATE users SET display_name = coalesce($2, display_name), language = coalesce($3, language)
     WHERE id = $1 RETURNING ${USER_FIELDS}`,
    [id, profile.displayName, profile.language],
  );
  return rows[0];
}

/** Every table that references the user loses its rows with them. */
export async function deleteAccount(client: Database, id: string, hashOf: (email: string) => string): Promise<void> {
  const { rows } = await client.query<{ email: string; trial: Date | null; events: number }>(
    "DELETE FROM users WHERE id = $1 RETURNING email, trial_started_at AS trial, events_created AS events",
    [id],
  );
  const spent = rows.find(({ trial, events }) => trial || events);
  if (spent)
    await client.query("INSERT INTO spent_offers VALUES ($1, $2, $3)", [
      hashOf(spent.email),
      spent.trial,
      spent.events,
    ]);
}

export async function countPublishedEvent(database: Database, userId: string): Promise<void> {
  await database.query("UPDATE users SET events_created = events_created + 1 WHERE id = $1", [userId]);
}
