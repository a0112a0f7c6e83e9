import type { Event, Readiness } from "@twotrack/core/contract/event";
import type { DrivenScore, Ledger, Ruling } from "@twotrack/core/contract/score";
import { ENTRY, type EntryChange } from "./eventEntries";
import { STAMP } from "./events";
import { type Database, prepared } from "../config/database";

export type Card = Ledger["cards"][number];

/** A row of `event_entries` as a `Card`. */
const CARD = `${ENTRY}, rescored,
  (SELECT json_strip_nulls(coalesce(json_agg(score), '[]')) FROM (
     SELECT id, type, target_id AS "targetId", at, course_version AS "courseVersion", started_at AS "startedAt",
       credit_m AS "creditM", broken, left_at AS "leftAt"
     FROM event_scores WHERE entry_id = event_entries.id) score) AS scores,
  (SELECT json_strip_nulls(coalesce(json_agg(ruling), '[]')) FROM (
     SELECT id, kind, points, score_id AS "scoreId", reason, at
     FROM event_rulings WHERE entry_id = event_entries.id) ruling) AS rulings`;

export async function cardOf(db: Database, entryId: string): Promise<Card> {
  return (await db.query<Card>(prepared(`SELECT ${CARD} FROM event_entries WHERE id = $1`), [entryId])).rows[0];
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
     FROM events, (SELECT ${CARD} FROM event_entries) card WHERE id = $1`),
    [eventId, entryId, userId, courseVersion, hasMap, Date.now()],
  );
  return rows[0];
}

/** A whole field's cards can be many megabytes, so each stays text until it is needed. */
async function cardJsons(db: Database, fields: string, where: string, values: unknown[]): Promise<string[]> {
  const { rows } = await db.query<{ json: string }>(
    `SELECT (SELECT row_to_json(card)::text FROM (SELECT ${fields}) card) AS json
     FROM (SELECT ${CARD} FROM event_entries WHERE ${where} ORDER BY number) cards`,
    values,
  );
  return rows.map(({ json }) => json);
}

const WHOLE_CARD = "entry, rescored, scores, rulings";
const ON_RECORD = "convert_to(concat(rescored, scores, rulings), 'UTF8')";
const MARK = `left(encode(sha256(${ON_RECORD}), 'base64'), 12) AS mark`;

export function cardJsonsOf(db: Database, eventId: string, scoredAfter?: number): Promise<string[]> {
  const latest = "SELECT max(at) FROM event_scores WHERE entry_id = event_entries.id";
  return cardJsons(db, WHOLE_CARD, `event_id = $1 AND ($2::bigint IS NULL OR (${latest}) > $2)`, [
    eventId,
    scoredAfter,
  ]);
}

/** The cards of a `LedgerIndex`. */
export function cardMarkJsonsOf(db: Database, eventId: string): Promise<string[]> {
  const bytes = `octet_length(entry::text) + length(${ON_RECORD}) AS bytes`;
  return cardJsons(db, `entry, ${MARK}, ${bytes}`, "event_id = $1", [eventId]);
}

export function markedCardJsonsOf(db: Database, eventId: string, numbers: number[]): Promise<string[]> {
  return cardJsons(db, `${WHOLE_CARD}, ${MARK}`, "event_id = $1 AND number = ANY($2)", [eventId, numbers]);
}

/** A card, with what tells whether it or its event has changed since. */
export interface SeenCard extends Card {
  revision: number;
  stamp: string;
}

export async function seeCard(db: Database, eventId: string, entryId: string): Promise<SeenCard | undefined> {
  const { rows } = await db.query<SeenCard>(
    prepared(`SELECT ${CARD}, revision, (SELECT ${STAMP} FROM events WHERE id = $1) AS stamp
     FROM event_entries WHERE event_id = $1 AND id = $2`),
    [eventId, entryId],
  );
  return rows[0];
}

/** Takes an entry's id and its scores as JSON, however many there are. */
const INSERT_SCORES = `INSERT INTO event_scores
    (entry_id, id, type, target_id, at, course_version, started_at, credit_m, broken, left_at)
  SELECT $1, * FROM json_to_recordset($2) score(id uuid, type text, "targetId" uuid, at bigint,
    "courseVersion" integer, "startedAt" bigint, "creditM" float8, broken boolean, "leftAt" bigint)`;

/**
 * One statement in place of a transaction's several, since a whole field may upload at once. It does nothing, and
 * gives false, if the card or its event is no longer as seen.
 */
export async function addToCard(
  db: Database,
  { entry, revision, stamp }: SeenCard,
  scores: DrivenScore[],
  { tally, syncedAt, finishedAt }: Omit<EntryChange, "rescored">,
): Promise<boolean> {
  const { rowCount } = await db.query(
    prepared(`WITH changed AS (
       UPDATE event_entries SET revision = revision + 1, tally = coalesce($6, tally),
         synced_at = greatest($7, synced_at), finished_at = greatest($8, finished_at)
       WHERE id = $1 AND revision = $3 AND (SELECT ${STAMP} FROM events WHERE id = $4 FOR KEY SHARE) = $5
       RETURNING id
     ), added AS (
       ${INSERT_SCORES} WHERE EXISTS (SELECT FROM changed)
       ON CONFLICT (entry_id, id) DO UPDATE SET at = excluded.at, course_version = excluded.course_version,
         started_at = excluded.started_at, credit_m = excluded.credit_m, broken = excluded.broken,
         left_at = excluded.left_at
     )
     SELECT FROM changed`),
    [entry.id, JSON.stringify(scores), revision, entry.eventId, stamp, tally, syncedAt, finishedAt],
  );
  return rowCount === 1;
}

export async function replaceScores(db: Database, entryId: string, scores: DrivenScore[]): Promise<void> {
  await db.query("DELETE FROM event_scores WHERE entry_id = $1", [entryId]);
  await db.query(INSERT_SCORES, [entryId, JSON.stringify(scores)]);
}

export async function insertRuling(db: Database, entryId: string, ruling: Ruling): Promise<void> {
  await db.query(
    `INSERT INTO event_rulings (entry_id, id, kind, points, score_id, reason, at)
     SELECT $1, * FROM json_to_record($2) ruling(id uuid, kind text, points integer, "scoreId" uuid, reason text, at bigint)`,
    [entryId, ruling],
  );
}
