import type { Event, EventPlan, OwnEvent } from "@twotrack/core/contract/event";
import { statusAt } from "@twotrack/core/scoring/timetable";
import QuickLRU from "quick-lru";
import { type Database, prepared } from "../config/database";

type EventRow = Omit<Event, keyof EventPlan | "status"> & { plan: EventPlan; stamp: string };

/**
 * Its stages' lines are most of a course, and only phones need them. So an `Event` on the server has none. They are
 * taken out first, because `||` rebuilds even what it replaces.
 */
const PLAN_WITHOUT_LINES = `(plan - 'stages') || jsonb_build_object('stages', ARRAY(
  SELECT (stage - ARRAY['line', 'manoeuvres']) || '{"line": [], "manoeuvres": []}'
  FROM jsonb_array_elements(plan->'stages') stage))`;
/** Changes whenever the event does, also when it is deleted and made again. */
export const STAMP = "concat_ws('/', slip_secret, version, finished_at, spectators)";
const EVENT = `id, organiser_id AS "organiserId", code, free, version, ${PLAN_WITHOUT_LINES} AS plan, targets,
  finished_at::float8 AS "finishedAt", spectators, ${STAMP} AS stamp`;

const REMEMBERED_EVENTS = 50;
const remembered = new QuickLRU<string, EventRow>({ maxSize: REMEMBERED_EVENTS });

/** `keep` holds off any `change` until the transaction ends. */
const LOCKS = { none: "", keep: "FOR KEY SHARE", change: "FOR UPDATE" };
export type EventLock = keyof typeof LOCKS;

function eventFrom({ plan, stamp, ...facts }: EventRow): Event {
  const event = { ...plan, ...facts };
  return { ...event, status: statusAt(event, Date.now()) };
}

async function oneEvent(db: Database, sql: string, values: unknown[]): Promise<Event | undefined> {
  return (await db.query<EventRow>(sql, values)).rows.map(eventFrom)[0];
}

/** The event as it was at `stamp`, or later. The course is read only when it has changed. */
export async function eventAt(db: Database, id: string, stamp: string): Promise<Event | undefined> {
  const row: EventRow | undefined =
    remembered.get(stamp) ?? (await db.query(`SELECT ${EVENT} FROM events WHERE id = $1`, [id])).rows[0];
  if (!row) return undefined;
  remembered.set(row.stamp, row);
  return eventFrom(row);
}

async function eventWith(
  db: Database,
  column: "id" | "code",
  value: string,
  lock: EventLock,
): Promise<Event | undefined> {
  const { rows } = await db.query<{ id: string; stamp: string }>(
    prepared(`SELECT id, ${STAMP} AS stamp FROM events WHERE ${column} = $1 ${LOCKS[lock]}`),
    [value],
  );
  return rows[0] && eventAt(db, rows[0].id, rows[0].stamp);
}

export function findEvent(db: Database, id: string, lock: EventLock = "none"): Promise<Event | undefined> {
  return eventWith(db, "id", id, lock);
}

export function findEventByCode(db: Database, code: string, lock: EventLock = "none"): Promise<Event | undefined> {
  return eventWith(db, "code", code, lock);
}

/** The event with its lines, as phones get it. `facts` are its fields other than the course. */
export async function wholeEventJson(db: Database, facts: Pick<Event, "id">): Promise<string | undefined> {
  const { rows } = await db.query<Pick<Event, "version" | "targets"> & { plan: string }>(
    "SELECT plan::text, version, targets FROM events WHERE id = $1",
    [facts.id],
  );
  if (rows.length === 0) return undefined;
  const [{ plan, ...latest }] = rows;
  // Joined as text, since merging them as jsonb would rebuild every point of every line.
  return `${JSON.stringify({ ...facts, ...latest }).slice(0, -1)},${plan.slice(1)}`;
}

/** Undefined when the id or the code is taken. */
export function insertEvent(
  db: Database,
  { id, organiserId, code, free, targets }: Pick<Event, "id" | "organiserId" | "code" | "free" | "targets">,
  planJson: string,
): Promise<Event | undefined> {
  return oneEvent(
    db,
    `INSERT INTO events (id, organiser_id, code, free, plan, targets) VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT DO NOTHING RETURNING ${EVENT}`,
    [id, organiserId, code, free, planJson, JSON.stringify(targets)],
  );
}

/** Undefined when the plan is the same as before. */
export function replacePlan(db: Database, id: string, planJson: string, targets: string[]): Promise<Event | undefined> {
  return oneEvent(
    db,
    `UPDATE events SET plan = $2, targets = $3, version = version + 1 WHERE id = $1 AND plan <> $2 RETURNING ${EVENT}`,
    [id, planJson, JSON.stringify(targets)],
  );
}

/** Undefined when it had been finished by then already. */
export function markFinished(db: Database, id: string, at: number): Promise<Event | undefined> {
  return oneEvent(
    db,
    `UPDATE events SET finished_at = $2 WHERE id = $1 AND (finished_at IS NULL OR finished_at > $2) RETURNING ${EVENT}`,
    [id, at],
  );
}

export async function setSpectators(db: Database, id: string, spectators: boolean): Promise<void> {
  await db.query("UPDATE events SET spectators = $2 WHERE id = $1", [id, spectators]);
}

export async function deleteEvent(db: Database, id: string): Promise<void> {
  await db.query("DELETE FROM events WHERE id = $1", [id]);
}

export async function slipSecretOf(db: Database, id: string): Promise<string> {
  return (await db.query<{ secret: string }>("SELECT slip_secret AS secret FROM events WHERE id = $1", [id])).rows[0]
    .secret;
}

export async function eventsOfUser(db: Database, userId: string): Promise<OwnEvent[]> {
  const { rows } = await db.query<OwnEvent>(
    `SELECT id, organised.id IS NOT NULL AS organises, coalesce(entry_ids, '{}') AS "entryIds"
     FROM (SELECT id FROM events WHERE organiser_id = $1) organised
     FULL JOIN (
       SELECT event_id AS id, array_agg(id ORDER BY number) AS entry_ids
       FROM event_entries WHERE competitor_id = $1 GROUP BY event_id
     ) entered USING (id)`,
    [userId],
  );
  return rows;
}

/** For each of the events, a text that changes whenever its leaderboard does. */
export async function boardStamps(db: Database, ids: string[]): Promise<{ id: string; stamp: string }[]> {
  const { rows } = await db.query<{ id: string; stamp: string }>(
    `SELECT id, concat_ws('/', ${STAMP}, last_number, ends_at <= $2,
       (SELECT count(*) || '/' || sum(revision) FROM event_entries WHERE event_id = events.id)) AS stamp
     FROM events WHERE id = ANY($1)`,
    [ids, Date.now()],
  );
  return rows;
}

export async function hasSpectators(db: Database, id: string): Promise<boolean> {
  return (await db.query("SELECT 1 FROM events WHERE id = $1 AND spectators", [id])).rowCount === 1;
}
