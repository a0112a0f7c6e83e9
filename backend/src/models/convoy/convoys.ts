import type { Convoy } from "@twotrack/core/contract/convoy";
import { DAY_MS } from "@twotrack/core/geo/units";
import type { Pool, PoolClient } from "pg";
import type { Member } from "./members";
import { ROSTER_CHANGED } from "./shapes";

const KEPT_AFTER_END_MS = DAY_MS;

export async function activeConvoyWithCode(pool: Pool, code: string): Promise<Pick<Convoy, "id" | "name"> | undefined> {
  const { rows } = await pool.query<Pick<Convoy, "id" | "name">>(
    "SELECT id, name FROM convoys WHERE invite_code = $1 AND ended_at IS NULL",
    [code],
  );
  return rows[0];
}

/** Makes every other change of the convoy wait for this transaction. */
export async function lockConvoy(
  client: PoolClient,
  id: string,
): Promise<{ leaderUserId: string; active: boolean } | undefined> {
  const { rows } = await client.query<{ leaderUserId: string; active: boolean }>(
    `SELECT leader_user_id AS "leaderUserId", ended_at IS NULL AS active FROM convoys WHERE id = $1 FOR NO KEY UPDATE`,
    [id],
  );
  return rows[0];
}

export async function countConvoysLed(client: PoolClient, userId: string): Promise<number> {
  const { rows } = await client.query("SELECT FROM convoys WHERE leader_user_id = $1 AND ended_at IS NULL", [userId]);
  return rows.length;
}

export async function insertConvoy(
  client: PoolClient,
  { id, name, leaderId, inviteCode }: Pick<Convoy, "id" | "name" | "leaderId" | "inviteCode">,
  userId: string,
): Promise<void> {
  await client.query(
    "INSERT INTO convoys (id, name, leader_id, leader_user_id, invite_code, created_at) VALUES ($1, $2, $3, $4, $5, $6)",
    [id, name, leaderId, userId, inviteCode, Date.now()],
  );
}

async function amend(client: PoolClient, id: string, assignments: string, ...values: unknown[]): Promise<void> {
  await client.query(`UPDATE convoys SET ${ROSTER_CHANGED}, ${assignments} WHERE id = $1`, [id, ...values]);
}

export function setInviteCode(client: PoolClient, id: string, code: string): Promise<void> {
  return amend(client, id, "invite_code = $2", code);
}

export function setEmergencyNumber(client: PoolClient, id: string, number: string | null): Promise<void> {
  return amend(client, id, "emergency_number = $2", number);
}

export interface AttachedRoute {
  name: string;
  json: string;
}

export function setRoute(client: PoolClient, id: string, { json, name }: AttachedRoute): Promise<void> {
  return amend(client, id, "route = $2, route_name = $3, route_revision = revision + 1", json, name);
}

export function markEnded(client: PoolClient, id: string): Promise<void> {
  return amend(client, id, "ended_at = $2", Date.now());
}

export async function setLeader(client: PoolClient, { convoyId, id, userId }: Member): Promise<void> {
  await client.query(
    `UPDATE convoy_members m SET revision = c.revision + 1 FROM convoys c WHERE c.id = $1 AND m.id IN (c.leader_id, $2)`,
    [convoyId, id],
  );
  await amend(client, convoyId, "leader_id = $2, leader_user_id = $3", id, userId);
}

/** A text that changes with the attached route. Undefined when there is none, or the user is no member. */
export async function routeStampFor(pool: Pool, id: string, userId: string): Promise<string | undefined> {
  const { rows } = await pool.query<{ stamp: string }>(
    `SELECT concat_ws('/', c.id, created_at, route_revision) AS stamp
    FROM convoys c JOIN convoy_members m ON m.convoy_id = c.id
    WHERE c.id = $1 AND m.user_id = $2 AND m.status = 'present' AND route IS NOT NULL`,
    [id, userId],
  );
  return rows[0]?.stamp;
}

export async function routeJsonOf(pool: Pool, id: string): Promise<string> {
  return (await pool.query<{ route: string }>("SELECT route::text FROM convoys WHERE id = $1", [id])).rows[0].route;
}

/** Positions, the trail, alerts and voice messages all go with their convoy. */
export async function eraseEndedConvoys(pool: Pool): Promise<void> {
  await pool.query("DELETE FROM convoys WHERE ended_at <= $1", [Date.now() - KEPT_AFTER_END_MS]);
}
