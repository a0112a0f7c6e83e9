import type { Driver, Seat } from "@twotrack/core/contract/convoy";
import type { PoolClient } from "pg";
import { type Database, prepared } from "../../config/database";
import { ROSTER_CHANGED, SEAT_JSON } from "./shapes";

export interface Member {
  id: string;
  convoyId: string;
  userId: string;
  slot: number;
  nickname: string;
  status: "present" | "left" | "removed";
  leads: boolean;
  convoyEnded: boolean;
  convoyRevision: number;
}

async function membersWhere(database: Database, condition: string, value: string): Promise<Member[]> {
  const { rows } = await database.query<Member>(
    prepared(`SELECT m.id, m.convoy_id AS "convoyId", m.user_id AS "userId", m.slot, m.nickname, m.status,
      m.id = c.leader_id AS leads, c.ended_at IS NOT NULL AS "convoyEnded", c.revision AS "convoyRevision"
    FROM convoy_members m JOIN convoys c ON c.id = m.convoy_id WHERE ${condition}`),
    [value],
  );
  return rows;
}

export async function memberWithKey(database: Database, key: string): Promise<Member | undefined> {
  return (await membersWhere(database, "m.seat_key = $1", key))[0];
}

/** Those who have gone too. */
export function membersOf(database: Database, convoyId: string): Promise<Member[]> {
  return membersWhere(database, "m.convoy_id = $1", convoyId);
}

/** In convoys that have not ended, the newest first. */
export async function seatsOf(database: Database, userId: string): Promise<Seat[]> {
  const { rows } = await database.query<{ seat: Seat }>(
    `SELECT ${SEAT_JSON} AS seat FROM convoy_members m JOIN convoys c ON c.id = m.convoy_id
    WHERE m.user_id = $1 AND m.status = 'present' AND c.ended_at IS NULL ORDER BY c.created_at DESC`,
    [userId],
  );
  return rows.map(({ seat }) => seat);
}

/** A member who comes back keeps their id and their key. */
export async function seatMember(
  client: PoolClient,
  { id, convoyId, userId, nickname, vehicleLabel }: Pick<Member, "id" | "convoyId" | "userId"> & Driver,
): Promise<Seat> {
  const { rows } = await client.query<{ seat: Seat }>(
    `WITH c AS (UPDATE convoys SET ${ROSTER_CHANGED}, last_slot = last_slot + 1 WHERE id = $1 RETURNING *),
      m AS (
        INSERT INTO convoy_members (convoy_id, id, user_id, nickname, vehicle_label, slot, revision)
          SELECT $1, $2, $3, $4, $5, last_slot, revision FROM c
        ON CONFLICT (id) DO UPDATE SET nickname = $4, vehicle_label = $5, status = 'present', revision = excluded.revision
        RETURNING *)
    SELECT ${SEAT_JSON} AS seat FROM c, m`,
    [convoyId, id, userId, nickname, vehicleLabel],
  );
  return rows[0].seat;
}

export async function unseatMember(client: PoolClient, member: Member, status: "left" | "removed"): Promise<void> {
  await client.query(
    `WITH noted AS (UPDATE convoys SET ${ROSTER_CHANGED} WHERE id = $1),
      forgotten AS (DELETE FROM convoy_positions WHERE member_id = $2)
    UPDATE convoy_members SET status = $3 WHERE id = $2`,
    [member.convoyId, member.id, status],
  );
}

export async function membersCallingForHelp(client: PoolClient, convoyId: string): Promise<string[]> {
  const { rows } = await client.query<{ sender_id: string }>(
    "SELECT sender_id FROM sos_alerts WHERE convoy_id = $1 AND status = 'active'",
    [convoyId],
  );
  return rows.map((row) => row.sender_id);
}
