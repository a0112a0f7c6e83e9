import { CLOUD_LIMITS, type CloudEntry, type Replacing } from "@twotrack/core/contract/cloudRoute";
import type { Database } from "../config/database";

export interface RouteKey {
  ownerId: string;
  id: string;
}

export interface RouteVersion extends Replacing {
  version: number;
  json: string;
}

export async function listRoutes(database: Database, ownerId: string): Promise<CloudEntry[]> {
  const { rows } = await database.query<CloudEntry>(
    `SELECT id, version AS "updatedAt", json IS NULL AS deleted FROM cloud_routes
     WHERE owner_id = $1 ORDER BY stored_at DESC`,
    [ownerId],
  );
  return rows;
}

export async function findRouteJson(database: Database, { ownerId, id }: RouteKey): Promise<string | null> {
  const { rows } = await database.query<{ json: string | null }>(
    "SELECT json FROM cloud_routes WHERE owner_id = $1 AND id = $2",
    [ownerId, id],
  );
  return rows[0]?.json ?? null;
}

export async function measureOtherRoutes(
  database: Database,
  { ownerId, id }: RouteKey,
): Promise<{ count: number; bytes: number }> {
  const { rows } = await database.query<{ count: number; bytes: number }>(
    `SELECT count(json)::int AS count, coalesce(sum(octet_length(json)), 0)::float8 AS bytes
     FROM cloud_routes WHERE owner_id = $1 AND id <> $2`,
    [ownerId, id],
  );
  return rows[0];
}

/** False when the stored route is a version that the sender has not seen. */
export async function storeRoute(
  database: Database,
  { ownerId, id }: RouteKey,
  { version, json, replaces }: RouteVersion,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `INSERT INTO cloud_routes AS stored (owner_id, id, version, json) VALUES ($1, $2, $3, $4)
     ON CONFLICT (owner_id, id) DO UPDATE SET version = $3, json = $4, stored_at = now()
     WHERE stored.json IS NULL OR stored.version = ANY($5) OR stored.json = $4`,
    [ownerId, id, version, json, replaces],
  );
  return rowCount === 1;
}

/** Leaves a version that the sender has not seen. */
export async function markRouteDeleted(
  database: Database,
  { ownerId, id }: RouteKey,
  replaces: number[],
): Promise<void> {
  await database.query(
    "UPDATE cloud_routes SET json = NULL, stored_at = now() WHERE owner_id = $1 AND id = $2 AND version = ANY($3)",
    [ownerId, id, replaces],
  );
  await database.query(
    `DELETE FROM cloud_routes WHERE owner_id = $1 AND json IS NULL AND id IN (
       SELECT id FROM cloud_routes WHERE owner_id = $1 AND json IS NULL ORDER BY stored_at DESC OFFSET $2
     )`,
    [ownerId, CLOUD_LIMITS.routes],
  );
}
