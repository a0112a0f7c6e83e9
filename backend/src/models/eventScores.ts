import type { Event, Readiness } from "@twotrack/core/contract/event";
import type { DrivenScore, Ledger, Ruling, TracePoint } from "@twotrack/core/contract/score";
import { packTrace } from "@twotrack/core/scoring/trace";
import { ENTRY } from "./eventEntries";
import { type Database, prepared } from "../config/database";

export type Card = Ledger["cards"][number];

const CARDS = `SELECT ${ENTRY}, rescored,
  (SELECT json_strip_nulls(coalesce(json_agg(score), '[]')) FROM (
     SELECT id, type, target_id AS "targetId", at, course_version AS "courseVersion", started_at AS "startedAt",
       credit_m AS "creditM", broken, left_at AS "leftAt"
     FROM event_scores WHERE entry_id = event_entries.id) score) AS scores,
  (SELECT json_strip_nulls(coalesce(json_agg(ruling), '[]')) FROM (
     SELECT id, kind, points, score_id AS "scoreId", reason, at
     FROM event_rulings WHERE entry_id = event_entries.id) ruling) AS rulings
  FROM event_entries`;

export async function cardOf(db: Database, entryId: string): Promise<Card> {
  return (await db.query<Card>(prepared(`${CARDS} WHERE id = $1`), [entryId])).rows[0];
}

type Noted = Pick<Event, "version" | "finishedAt"> & { slipSecret: string; card: Card };

/** One statement, since every competitor's phone does this each minute. Undefined unless the entry is the user's own. */
export async function noteReadiness(
  db: Database,
  { eventId, entryId, userId }: Record<"eventId" | "entryId" | "userId", string>,
  { courseVersion, hasMap }: Readiness,
): Promise<Noted | undefined> {
  // The changed row goes by its table's name, so that the card is made of it.
  const { rows } = await db.query<Noted>(
    prepared(`WITH event_entries AS (
       UPDATE event_entries SET revision = revision + 1, course_version = $4, has_map = $5, synced_at = greatest($6, synced_at)
       WHERE event_id = $1 AND id = $2 AND competitor_id = $3 RETURNING *)
     SELECT version, finished_at::float8 AS "finishedAt", slip_secret AS "slipSecret", row_to_json(card) AS card
     FROM events, (${CARDS}) card WHERE id = $1`),
    [eventId, entryId, userId, courseVersion, hasMap, Date.now()],
  );
  return rows[0];
}

/** A whole field's cards can be many megabytes, so each stays text until it is needed. */
export async function cardJsonsOf(db: Database, eventId: string, scoredAfter?: number): Promise<string[]> {
  const { rows } = await db.query<{ json: string }>(
    `SELECT row_to_json(card)::text AS json FROM (${CARDS} WHERE event_id = $1
       AND ($2::bigint IS NULL OR (SELECT max(at) FROM event_scores WHERE entry_id = event_entries.id) > $2)
     ORDER BY number) card`,
    [eventId, scoredAfter],
  );
  return rows.map(({ json }) => json);
}

/** One statement, however many there are. */
export async function putScores(db: Database, entryId: string, scores: DrivenScore[]): Promise<void> {
  await db.query(
    `INSERT INTO event_scores (entry_id, id, type, target_id, at, course_version, started_at, credit_m, broken, left_at)
     SELECT $1, * FROM json_to_recordset($2) score(id uuid, type text, "targetId" uuid, at bigint,
       "courseVersion" integer, "startedAt" bigint, "creditM" float8, broken boolean, "leftAt" bigint)
     ON CONFLICT (entry_id, id) DO UPDATE SET at = excluded.at, course_version = excluded.course_version,
       started_at = excluded.started_at, credit_m = excluded.credit_m, broken = excluded.broken,
       left_at = excluded.left_at`,
    [entryId, JSON.stringify(scores)],
  );
}

export async function replaceScores(db: Database, entryId: string, scores: DrivenScore[]): Promise<void> {
  await db.query("DELETE FROM event_scores WHERE entry_id = $1", [entryId]);
  await putScores(db, entryId, scores);
}

export async function insertRuling(db: Database, entryId: string, ruling: Ruling): Promise<void> {
  await db.query(
    `INSERT INTO event_rulings (entry_id, id, kind, points, score_id, reason, at)
     SELECT $1, * FROM json_to_record($2) ruling(id uuid, kind text, points integer, "scoreId" uuid, reason text, at bigint)`,
    [entryId, ruling],
  );
}

export async function tracePointCount(db: Database, entryId: string): Promise<number> {
  const { rows } = await db.query<{ count: number }>(
    "SELECT coalesce(sum(point_count), 0)::integer AS count FROM event_traces WHERE entry_id = $1",
    [entryId],
  );
  return rows[0].count;
}

/** The first copy stands: a trace is evidence. */
export async function insertTracePiece(db: Database, entryId: string, points: TracePoint[]): Promise<void> {
  await db.query(
    "INSERT INTO event_traces (entry_id, began_at, point_count, points) VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING",
    [entryId, points[0].t, points.length, packTrace(points)],
  );
}

export async function tracePiecesOf(db: Database, entryId: string): Promise<Uint8Array[]> {
  const { rows } = await db.query<{ points: Uint8Array }>("SELECT points FROM event_traces WHERE entry_id = $1", [
    entryId,
  ]);
  return rows.map(({ points }) => points);
}

export async function tracedEntryIds(db: Database, eventId: string): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    "SELECT id FROM event_entries WHERE event_id = $1 AND EXISTS (SELECT FROM event_traces WHERE entry_id = id)",
    [eventId],
  );
  return rows.map(({ id }) => id);
}
