import type { Entry, Registration } from "@twotrack/core/contract/event";
import type { TimeSpan } from "@twotrack/core/contract/score";
import { EMPTY_TALLY, type Tally } from "@twotrack/core/scoring/leaderboard";
import { type Database, prepared } from "../config/database";

/** A row of `event_entries` as an `Entry`. */
export const ENTRY = `json_build_object('id', id, 'eventId', event_id, 'competitorId', competitor_id, 'number', number,
  'driverName', driver_name, 'vehicleLabel', vehicle_label, 'categoryId', category_id,
  'courseVersion', course_version, 'hasMap', has_map, 'syncedAt', synced_at, 'finishedAt', finished_at) AS entry`;

async function oneEntry(db: Database, sql: string, values: unknown[]): Promise<Entry | undefined> {
  return (await db.query<{ entry: Entry }>(prepared(sql), values)).rows[0]?.entry;
}

/** In a transaction, whoever else changes the entry's scores waits for its end. */
export function lockEntry(db: Database, eventId: string, id: string): Promise<Entry | undefined> {
  return oneEntry(db, `SELECT ${ENTRY} FROM event_entries WHERE event_id = $1 AND id = $2 FOR UPDATE`, [eventId, id]);
}

export function findEntryOf(db: Database, eventId: string, userId: string): Promise<Entry | undefined> {
  return oneEntry(db, `SELECT ${ENTRY} FROM event_entries WHERE event_id = $1 AND competitor_id = $2 ORDER BY number`, [
    eventId,
    userId,
  ]);
}

/** Undefined when the event has `limit` entries already. */
export function insertEntry(
  db: Database,
  {
    eventId,
    competitorId,
    driverName,
    vehicleLabel,
    categoryId,
  }: Registration & Pick<Entry, "eventId" | "competitorId">,
  limit: number,
): Promise<Entry | undefined> {
  return oneEntry(
    db,
    `WITH numbered AS (
       UPDATE events SET last_number = last_number + 1
       WHERE id = $1 AND (SELECT count(*) FROM event_entries WHERE event_id = $1) < $7 RETURNING last_number
     )
     INSERT INTO event_entries (event_id, competitor_id, number, driver_name, vehicle_label, category_id, tally)
     SELECT $1, $2, last_number, $3, $4, $5, $6 FROM numbered RETURNING ${ENTRY}`,
    [eventId, competitorId, driverName, vehicleLabel, categoryId, EMPTY_TALLY, limit],
  );
}

export async function deleteEntry(db: Database, id: string): Promise<void> {
  await db.query("DELETE FROM event_entries WHERE id = $1", [id]);
}

export async function fieldOf(db: Database, eventId: string): Promise<{ entry: Entry; tally: Tally }[]> {
  return (await db.query(`SELECT ${ENTRY}, tally FROM event_entries WHERE event_id = $1`, [eventId])).rows;
}

export async function enteredCategoryIds(db: Database, eventId: string): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    "SELECT DISTINCT category_id AS id FROM event_entries WHERE event_id = $1",
    [eventId],
  );
  return rows.map(({ id }) => id);
}

export interface EntryChange {
  tally?: Tally;
  rescored?: TimeSpan[];
  syncedAt?: number;
  finishedAt?: number | null;
}

/** What a change leaves out stays as it is. */
export async function changeEntries(db: Database, changes: (EntryChange & { id: string })[]): Promise<void> {
  await db.query(
    `UPDATE event_entries e SET revision = revision + 1,
       tally = coalesce(c.tally, e.tally), rescored = coalesce(c.rescored, e.rescored),
       synced_at = greatest(c."syncedAt", synced_at), finished_at = greatest(c."finishedAt", finished_at)
     FROM json_to_recordset($1) c(id uuid, tally jsonb, rescored jsonb, "syncedAt" bigint, "finishedAt" bigint)
     WHERE e.id = c.id AND e.id = ANY($2)`,
    [JSON.stringify(changes), changes.map(({ id }) => id)],
  );
}
