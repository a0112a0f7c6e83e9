import { CODE_MINUTES } from "@twotrack/core/contract/user";
import type { Database } from "../config/database";

const MOST_TRIES = 5;

export interface HashedCode {
  emailHash: string;
  codeHash: string;
}

/** An address has one code, the latest. */
export async function storeCode(database: Database, { emailHash, codeHash }: HashedCode): Promise<void> {
  await database.query(
    `INSERT INTO sign_in_codes (email_hash, code_hash, expires_at) VALUES ($1, $2, now() + make_interval(mins => $3))
     ON CONFLICT (email_hash) DO UPDATE SET code_hash = $2, tries = 0, expires_at = excluded.expires_at`,
    [emailHash, codeHash, CODE_MINUTES],
  );
  await database.query("DELETE FROM sign_in_codes WHERE expires_at < now()");
}

/** Counts a try. Undefined when the address has no code that is still good. */
export async function tryCode(database: Database, { emailHash, codeHash }: HashedCode): Promise<boolean | undefined> {
  const { rows } = await database.query<{ matches: boolean }>(
    `UPDATE sign_in_codes SET tries = tries + 1 WHERE email_hash = $1 AND tries < $3 AND expires_at > now()
     RETURNING code_hash = $2 AS matches`,
    [emailHash, codeHash, MOST_TRIES],
  );
  return rows[0]?.matches;
}

/** False when another request has used it first. */
export async function spendCode(database: Database, { emailHash, codeHash }: HashedCode): Promise<boolean> {
  const { rowCount } = await database.query("DELETE FROM sign_in_codes WHERE email_hash = $1 AND code_hash = $2", [
    emailHash,
    codeHash,
  ]);
  return rowCount === 1;
}
