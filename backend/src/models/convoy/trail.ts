import type { TrailHead, TrailPiece } from "@twotrack/core/contract/convoySocket";
import { TRAIL_PIECE_POINTS } from "@twotrack/core/convoy/limits";
import type { Pool } from "pg";
import { type Database, transaction } from "../../config/database";

/** Resolves to the convoy's new revision, or to nothing unless the piece begins just where the trail ends. */
export async function appendToTrail(
  db: Database,
  convoyId: string,
  { trailId, from, points }: TrailPiece,
): Promise<number | undefined> {
  const { rows } = await db.query<{ revision: number }>(
    `WITH head AS (
        UPDATE convoys SET trail_length = $3 + json_array_length($4), revision = revision + 1
        WHERE id = $1 AND trail_id = $2 AND trail_length = $3 RETURNING revision),
      added AS (
        INSERT INTO convoy_trail_points
        SELECT $1, $3 + number - 1, (point->>0)::integer, (point->>1)::integer
        FROM head, json_array_elements($4) WITH ORDINALITY AS piece(point, number))
    SELECT revision FROM head`,
    [convoyId, trailId, from, JSON.stringify(points)],
  );
  return rows[0]?.revision;
}

/** Another trail's first piece replaces the trail. A piece that would leave a gap is not taken. */
export function extendTrail(pool: Pool, convoyId: string, { trailId, from, points }: TrailPiece): Promise<TrailHead> {
  return transaction(pool, async (client) => {
    const { rows } = await client.query<TrailHead>(
      `SELECT trail_id AS "trailId", trail_length AS length FROM convoys WHERE id = $1 FOR NO KEY UPDATE`,
      [convoyId],
    );
    const known = rows[0]?.trailId === trailId ? rows[0].length : 0;
    const length = from + points.length;
    if (from > known || length <= known) return { trailId, length: known };
    if (known === 0)
      await client.query(
        `WITH erased AS (DELETE FROM convoy_trail_points WHERE convoy_id = $1)
        UPDATE convoys SET trail_id = $2, trail_length = 0 WHERE id = $1`,
        [convoyId, trailId],
      );
    await appendToTrail(client, convoyId, { trailId, from: known, points: points.slice(known - from) });
    return { trailId, length };
  });
}

/** Null until the leader has set off. */
export async function trailFrom(pool: Pool, convoyId: string, from: number): Promise<TrailPiece | null> {
  const { rows } = await pool.query<TrailPiece>(
    `SELECT trail_id AS "trailId", $2::integer AS "from",
      (SELECT coalesce(json_agg(ARRAY[north, east] ORDER BY number), '[]') FROM convoy_trail_points
        WHERE convoy_id = $1 AND number >= $2 AND number < $2 + $3::bigint) AS points
    FROM convoys WHERE id = $1 AND trail_id IS NOT NULL`,
    [convoyId, from, TRAIL_PIECE_POINTS],
  );
  return rows[0] ?? null;
}
