import type { SosCall } from "@twotrack/core/contract/convoySocket";
import type { Pool } from "pg";
import type { Member } from "./members";
import { NEXT_REVISION } from "./shapes";

export async function countOtherActiveAlerts(pool: Pool, sender: Member, id: string): Promise<number> {
  const { rows } = await pool.query("SELECT FROM sos_alerts WHERE sender_id = $1 AND id <> $2 AND status = 'active'", [
    sender.id,
    id,
  ]);
  return rows.length;
}

/** A repeat changes nothing. Returns whether the alert is new. */
export async function storeAlert(pool: Pool, sender: Member, call: SosCall): Promise<boolean> {
  const { rowCount } = await pool.query(
    `WITH ${NEXT_REVISION}
    INSERT INTO sos_alerts (convoy_id, id, sender_id, lat, lon, position_age_s, sent_at, revision)
      SELECT $1, $2, $3, $4, $5, $6, greatest($7::bigint, 0), revision FROM next
    ON CONFLICT DO NOTHING`,
    [sender.convoyId, call.id, sender.id, call.lat, call.lon, call.positionAgeS, Date.now() - call.waitedS * 1000],
  );
  return rowCount === 1;
}

export async function markAlertSeen(pool: Pool, { convoyId, id: memberId, slot }: Member, id: string): Promise<void> {
  await pool.query(
    `WITH ${NEXT_REVISION}
    UPDATE sos_alerts SET seen_by = seen_by || $3::integer, revision = next.revision FROM next
    WHERE convoy_id = $1 AND id = $2 AND status = 'active' AND sender_id <> $4 AND $3 <> ALL(seen_by)`,
    [convoyId, id, slot, memberId],
  );
}

export async function alertSender(pool: Pool, convoyId: string, id: string): Promise<string | undefined> {
  const { rows } = await pool.query<{ sender_id: string }>(
    "SELECT sender_id FROM sos_alerts WHERE convoy_id = $1 AND id = $2",
    [convoyId, id],
  );
  return rows[0]?.sender_id;
}

export async function markAlertResolved(pool: Pool, convoyId: string, id: string): Promise<void> {
  await pool.query(
    `WITH ${NEXT_REVISION}
    UPDATE sos_alerts SET status = 'resolved', revision = next.revision FROM next
    WHERE convoy_id = $1 AND id = $2 AND status = 'active'`,
    [convoyId, id],
  );
}
