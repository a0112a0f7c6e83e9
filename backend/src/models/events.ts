import type { Event, EventPlan, OwnEvent } from "@twotrack/core/contract/event";
import { statusAt } from "@twotrack/core/scoring/timetable";
import QuickLRU from "quick-lru";
import type { Database } from "../config/database";

type EventRow = Omit<Event, keyof EventPlan | "status"> & { plan: EventPlan };

const EVENT = `id, organiser_id AS "organiserId", code, free, version, plan, targets,
  finished_at::float8 AS "finishedAt", spectators`;

const REMEMBERED_EVENTS = 20;
const remembered = new QuickLRU<string, Event>({ maxSize: REMEMBERED_EVENTS });

/** `change` waits for those who keep the event as it is. */
const LOCKS = { none: "", change: "FOR UPDATE" };
export type EventLock = keyof typeof LOCKS;

async function oneEvent(db: Database, sql: string, values: unknown[]): Promise<Event | undefined> {
  const [row] = (await db.query<EventRow>(sql, values)).rows;
  if (!row) return undefined;
  const { plan, ...facts } = row;
  const event = { ...plan, ...facts };
  return { ...event, status: statusAt(event, Date.now()) };
}

export function findEvent(db: Database, id: string, lock: EventLock = "none"): Promise<Event | undefined> {
  return oneEvent(db, `SELECT ${EVENT} FROM events WHERE id = $1 ${LOCKS[lock]}`, [id]);
}

/** Holds off any change of the event until the transaction ends. Its course is read only when it has changed. */
export async function keepEvent(db: Database, id: string): Promise<Event | undefined> {
  const { rows } = await db.query<{ stamp: string }>(
    "SELECT concat_ws('/', slip_secret, version, finished_at, spectators) AS stamp FROM events WHERE id = $1 FOR KEY SHARE",
    [id],
  );
  const event = rows[0] && (remembered.get(rows[0].stamp) ?? (await findEvent(db, id)));
  if (!event) return undefined;
  remembered.set(rows[0].stamp, event);
  return { ...event, status: statusAt(event, Date.now()) };
}

export function findEventByCode(db: Database, code: string, lock: EventLock = "none"): Promise<Event | undefined> {
  return oneEvent(db, `SELECT ${EVENT} FROM events WHERE code = $1 ${LOCKS[lock]}`, [code]);
}

/** Undefined when the id or the code is taken. */
export function insertEvent(
  db: Database,
  { id, organiserId, code, free, targets }: Pick<Event, "id" | "organiserId" | "code" | "free" | "targets">,
  plan: EventPlan,
): Promise<Event | undefined> {
  return oneEvent(
    db,
    `INSERT INTO events (id, organiser_id, code, free, plan, targets) VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT DO NOTHING RETURNING ${EVENT}`,
    [id, organiserId, code, free, plan, JSON.stringify(targets)],
  );
}

/** Undefined when the plan is the same as before. */
export function replacePlan(db: Database, id: string, plan: EventPlan, targets: string[]): Promise<Event | undefined> {
  return oneEvent(
    db,
    `UPDATE events SET plan = $2, targets = $3, version = version + 1 WHERE id = $1 AND plan <> $2 RETURNING ${EVENT}`,
    [id, plan, JSON.stringify(targets)],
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
    `SELECT id, concat_ws('/', id, version, finished_at, spectators, last_number, (plan->'endsAt')::bigint <= $2,
       (SELECT count(*) || '/' || sum(revision) FROM event_entries WHERE event_id = events.id)) AS stamp
     FROM events WHERE id = ANY($1)`,
    [ids, Date.now()],
  );
  return rows;
}

export async function countPublishedEvent(db: Database, userId: string): Promise<void> {
  await db.query("UPDATE users SET events_created = events_created + 1 WHERE id = $1", [userId]);
}

export async function hasSpectators(db: Database, id: string): Promise<boolean> {
  return (await db.query("SELECT 1 FROM events WHERE id = $1 AND spectators", [id])).rowCount === 1;
}
