import type { Sighting } from "@twotrack/core/convoy/frame";
import type { Pool } from "pg";

export async function storePositions(pool: Pool, byMemberId: Map<string, Sighting>): Promise<void> {
  await pool.query(
    `INSERT INTO convoy_positions AS p (member_id, lat, lon, heading, seen_at)
      SELECT m.id, s.lat, s.lon, s.heading, s."seenAt"
      FROM json_each($1) batch
        JOIN convoy_members m ON m.id = batch.key::uuid AND m.status = 'present',
        json_to_record(batch.value) AS s(lat float8, lon float8, heading real, "seenAt" bigint)
      ORDER BY m.id
    ON CONFLICT (member_id) DO UPDATE
      SET (lat, lon, heading, seen_at) = (excluded.lat, excluded.lon, excluded.heading, excluded.seen_at)
      WHERE excluded.seen_at >= p.seen_at`,
    [JSON.stringify(Object.fromEntries(byMemberId))],
  );
}

export async function storedPositions(pool: Pool, convoyId: string): Promise<Sighting[]> {
  const { rows } = await pool.query<Sighting>(
    `SELECT m.slot, p.lat, p.lon, p.heading, p.seen_at::float8 AS "seenAt"
    FROM convoy_members m JOIN convoy_positions p ON p.member_id = m.id WHERE m.convoy_id = $1`,
    [convoyId],
  );
  return rows;
}
