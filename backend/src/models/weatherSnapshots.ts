import type { Pool } from "pg";

export interface Snapshot<Content> {
  checkedAt: number;
  content: Content;
}

/** Sources are filed under a hash, because an address may hold a key. */
export async function findSnapshot<Content>(pool: Pool, source: string): Promise<Snapshot<Content> | undefined> {
  const { rows } = await pool.query<{ checked_at: Date; content: Content }>(
    "SELECT checked_at, content FROM weather_snapshots WHERE source = md5($1)",
    [source],
  );
  return rows[0] && { checkedAt: rows[0].checked_at.getTime(), content: rows[0].content };
}

export async function keepSnapshot(
  pool: Pool,
  source: string,
  { checkedAt, content }: Snapshot<unknown>,
): Promise<void> {
  await pool.query(
    `INSERT INTO weather_snapshots (source, checked_at, content) VALUES (md5($1), $2, $3)
     ON CONFLICT (source) DO UPDATE SET checked_at = excluded.checked_at, content = excluded.content`,
    [source, new Date(checkedAt), JSON.stringify(content)],
  );
}
