import { randomBytes } from "node:crypto";
import type { Problem } from "@twotrack/core/contract/error";
import { type FilmedTrip, VIDEO_LIMITS, type VideoJob, videoJobSchema } from "@twotrack/core/contract/video";
import type { Database } from "../config/database";

const UNDER_WAY = "status IN ('queued', 'rendering')";
const KEPT = `created_at > now() - interval '${VIDEO_LIMITS.keptDays} days'`;

export interface VideoKey {
  id: string;
  ownerId: string;
}

export async function findVideo(database: Database, { id, ownerId }: VideoKey): Promise<VideoJob | undefined> {
  const { rows } = await database.query(
    `SELECT status, progress, problem, '/videos/' || secret || '.mp4' AS url, octet_length(file) AS bytes
     FROM videos WHERE id = $1 AND owner_id = $2 AND status <> 'erased' AND ${KEPT}`,
    [id, ownerId],
  );
  return videoJobSchema.optional().parse(rows[0]);
}

export interface VideoCounts {
  underWay: number;
  today: number;
  /** Of all users. */
  waiting: number;
}

export async function countVideos(database: Database, ownerId: string): Promise<VideoCounts> {
  const { rows } = await database.query<VideoCounts>(
    `SELECT count(*) FILTER (WHERE ${UNDER_WAY})::int AS "underWay", count(*)::int AS today,
       (SELECT count(*)::int FROM videos WHERE ${UNDER_WAY}) AS waiting
     FROM videos WHERE owner_id = $1 AND created_at > now() - interval '1 day'`,
    [ownerId],
  );
  return rows[0];
}

/** False when the id is taken. */
export async function insertVideo(database: Database, { id, ownerId }: VideoKey, trip: FilmedTrip): Promise<boolean> {
  const { rowCount } = await database.query(
    "INSERT INTO videos (id, owner_id, secret, trip) VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING",
    [id, ownerId, randomBytes(24).toString("base64url"), trip],
  );
  return rowCount === 1;
}

/** Undefined when the video is no longer wanted. */
export async function beginVideo(database: Database, id: string): Promise<FilmedTrip | undefined> {
  const { rows } = await database.query<{ trip: FilmedTrip }>(
    `UPDATE videos SET status = 'rendering', progress = 0 WHERE id = $1 AND ${UNDER_WAY} RETURNING trip`,
    [id],
  );
  return rows[0]?.trip;
}

/** False when the video is no longer wanted. */
export async function noteProgress(database: Database, id: string, progress: number): Promise<boolean> {
  const { rowCount } = await database.query(`UPDATE videos SET progress = $2 WHERE id = $1 AND ${UNDER_WAY}`, [
    id,
    progress,
  ]);
  return rowCount === 1;
}

export async function finishVideo(database: Database, id: string, file: Buffer): Promise<void> {
  await database.query(`UPDATE videos SET status = 'done', file = $2, trip = NULL WHERE id = $1 AND ${UNDER_WAY}`, [
    id,
    file,
  ]);
}

export async function failVideo(database: Database, id: string, problem: Problem): Promise<void> {
  await database.query(
    `UPDATE videos SET status = 'failed', problem = $2, trip = NULL WHERE id = $1 AND ${UNDER_WAY}`,
    [id, problem],
  );
}

export async function eraseVideo(database: Database, { id, ownerId }: VideoKey): Promise<void> {
  await database.query(
    "UPDATE videos SET status = 'erased', trip = NULL, file = NULL WHERE id = $1 AND owner_id = $2",
    [id, ownerId],
  );
}

export async function eraseOldVideos(database: Database): Promise<void> {
  await database.query(`DELETE FROM videos WHERE NOT ${KEPT}`);
}

export async function videoSize(database: Database, secret: string): Promise<number | undefined> {
  const { rows } = await database.query<{ bytes: number }>(
    `SELECT octet_length(file) AS bytes FROM videos WHERE secret = $1 AND status = 'done' AND ${KEPT}`,
    [secret],
  );
  return rows[0]?.bytes;
}

export async function readVideo(
  database: Database,
  secret: string,
  offset: number,
  length: number,
): Promise<Buffer | undefined> {
  const { rows } = await database.query<{ piece: Buffer }>(
    "SELECT substring(file FROM $2 FOR $3) AS piece FROM videos WHERE secret = $1 AND status = 'done'",
    [secret, offset + 1, length],
  );
  return rows[0]?.piece;
}
