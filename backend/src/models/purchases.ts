import type { User } from "@twotrack/core/contract/user";
import type { Database } from "../config/database";
import type { Purchase } from "../services/premium";
import { USER_FIELDS } from "./users";

/** A purchase stays with the first account that shows it. */
export async function claimPurchase(
  client: Database,
  userId: string,
  { id, expiresAt }: Purchase,
): Promise<"new" | "known" | "taken"> {
  const values = [id, userId, new Date(expiresAt)];
  const added = await client.query("INSERT INTO purchases VALUES ($1, $2, $3) ON CONFLICT DO NOTHING", values);
  if (added.rowCount) return "new";
  const updated = await client.query("UPDATE purchases SET expires_at = $3 WHERE id = $1 AND user_id = $2", values);
  return updated.rowCount ? "known" : "taken";
}

/** Premium lasts as long as the user's longest purchase. */
export async function recordPremium(client: Database, userId: string, trialStart: Date | null): Promise<User> {
  const { rows } = await client.query<User>(
    `UPDATE users SET premium_until = (SELECT max(expires_at) FROM purchases WHERE user_id = $1),
       trial_started_at = coalesce(trial_started_at, $2)
     WHERE id = $1 RETURNING ${USER_FIELDS}`,
    [userId, trialStart],
  );
  return rows[0];
}
