import { type Database, prepared } from "../config/database";

export interface RateCount {
  totalHits: number;
  resetTime: Date;
}

/** Counts one hit in the key's current window, which all nodes share. */
export async function countHit(database: Database, key: string, windowS: number): Promise<RateCount> {
  const { rows } = await database.query<RateCount>(
    prepared(`INSERT INTO rate_counts AS counted VALUES ($1, 1, now() + make_interval(secs => $2))
     ON CONFLICT (key) DO UPDATE SET
       hits = CASE WHEN counted.resets_at > now() THEN counted.hits + 1 ELSE 1 END,
       resets_at = CASE WHEN counted.resets_at > now() THEN counted.resets_at ELSE excluded.resets_at END
     RETURNING hits AS "totalHits", resets_at AS "resetTime"`),
    [key, windowS],
  );
  return rows[0];
}

export async function uncountHit(database: Database, key: string): Promise<void> {
  await database.query("UPDATE rate_counts SET hits = hits - 1 WHERE key = $1", [key]);
}

export async function forgetHits(database: Database, key: string): Promise<void> {
  await database.query("DELETE FROM rate_counts WHERE key = $1", [key]);
}

export async function forgetPastWindows(database: Database): Promise<void> {
  await database.query(
    "DELETE FROM rate_counts WHERE key IN (SELECT key FROM rate_counts WHERE resets_at < now() FOR UPDATE SKIP LOCKED)",
  );
}
