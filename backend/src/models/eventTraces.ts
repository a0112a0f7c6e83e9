import type { TracePoint } from "@twotrack/core/contract/score";
import { packTrace } from "@twotrack/core/scoring/trace";
import type { Database } from "../config/database";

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
