import type { Event } from "@twotrack/core/contract/event";
import { leaderboardSchema } from "@twotrack/core/contract/score";
import { LISTED_VOICE_MESSAGES } from "@twotrack/core/convoy/limits";
import type { MeasuredLine } from "@twotrack/core/geo/line";
import { distanceM, type LatLon } from "@twotrack/core/geo/point";
import { ownCard } from "@twotrack/mobile/services/events/entries";
import type { sqlOn } from "../support/sql";
import type { Driver } from "./driver";
import { SPEED } from "./script";

type Sql = ReturnType<typeof sqlOn>;

const SAME_PLACE_M = 0.05;
/** A recording leaves out a fix that is nearer than this to the last that it kept. */
const THINNED_M = 5 + SAME_PLACE_M;
/** A trail takes the first fix that is 20 m on. */
const TRAIL_GAP_M = 20 + SPEED + 2;

/** Sets what should be there against what is. Each finding says where. */
export class Tally {
  expected = 0;
  lost: string[] = [];
  doubled: string[] = [];

  compare(where: string, expected: string[], found: string[]): void {
    const missing = new Set(expected);
    for (const id of found) if (!missing.delete(id)) this.doubled.push(`${where}: ${id}`);
    for (const id of missing) this.lost.push(`${where}: ${id}`);
  }

  count(where: string, expected: number, found: number): void {
    if (found !== expected) this[found < expected ? "lost" : "doubled"].push(`${where}: ${found} of ${expected}`);
  }
}

export async function auditTracks(drivers: Driver[], line: MeasuredLine, days: number, dayS: number): Promise<Tally> {
  const tally = new Tally();
  for (const driver of drivers) {
    const tracks = await driver.app.tracks.list();
    tally.expected += days;
    tally.count(`${driver.name}'s tracks`, days, tracks.length);
    for (const { id, name } of tracks) {
      const { points } = await driver.app.tracks.get(id);
      const isNear = (index: number, fix: LatLon, metres: number): boolean =>
        index in points && distanceM(points[index], fix) < metres;
      let [matched, thinned] = [0, 0];
      for (let second = 0; second < dayS; second++) {
        const fix = driver.placeAt(line, second);
        if (isNear(matched, fix, SAME_PLACE_M)) matched++;
        else if (isNear(matched - 1, fix, THINNED_M)) thinned++;
      }
      tally.count(`${driver.name}'s fixes in ${name}`, dayS, matched + thinned);
      tally.count(`${driver.name}'s points in ${name}`, matched, points.length);
    }
  }
  return tally;
}

export async function auditCalls(sql: Sql, convoy: Driver[]): Promise<Record<"alerts" | "voice", Tally>> {
  const [alerts, voice] = [new Tally(), new Tally()];
  const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);
  const stored = async (table: string): Promise<string[]> =>
    idsOf(await sql(`SELECT id FROM ${table} WHERE convoy_id = $1 ORDER BY revision`, convoy[0].ride.seat.convoy.id));
  const calls = convoy.flatMap(({ called }) => called);
  const messages = convoy.flatMap(({ spoke }) => spoke);
  const storedMessages = await stored("voice_messages");
  alerts.expected = calls.length;
  voice.expected = messages.length;
  alerts.compare("the server", calls, await stored("sos_alerts"));
  voice.compare("the server", messages, storedMessages);
  for (const { name, called, alarmed, played, ride } of convoy) {
    const ofOthers = calls.filter((id) => !called.includes(id));
    alerts.compare(`${name}'s alarms`, ofOthers, alarmed);
    voice.compare(`${name}'s list`, storedMessages.slice(-LISTED_VOICE_MESSAGES), idsOf(ride.radio.state.notes));
    // One that arrives late is listed and not played.
    voice.compare(`${name}'s speaker`, [...new Set(played)], played);
  }
  return { alerts, voice };
}

/** Everyone holds the day's trail as the leader does, and that has no gap. */
export function auditTrail(tally: Tally, convoy: Driver[]): void {
  const textsOf = ({ ride }: Driver): string[] =>
    ride.trail.state.points.map(({ lat, lon }, index) => `point ${index} at ${lat}, ${lon}`);
  const { points } = convoy[0].ride.trail.state;
  const unbroken = points.filter((point, index) => index === 0 || distanceM(points[index - 1], point) < TRAIL_GAP_M);
  tally.expected += convoy.length;
  tally.count(`${convoy[0].name}'s unbroken trail`, Math.max(points.length, 1), unbroken.length);
  for (const driver of convoy) tally.compare(`${driver.name}'s trail`, textsOf(convoy[0]), textsOf(driver));
}

/** Every driver has passed every checkpoint, and has had a fix for every second. */
export async function auditEvents(
  sql: Sql,
  drivers: Driver[],
  events: Event[],
  dayS: number,
): Promise<Record<"scores" | "traces", Tally>> {
  const [scores, traces] = [new Tally(), new Tally()];
  for (const { id, name: day, checkpoints } of events) {
    const targets = checkpoints.map((checkpoint) => checkpoint.id);
    const { standings } = await drivers[0].app.api.call(leaderboardSchema, { url: `/api/events/${id}/leaderboard` });
    // Each piece of a trace begins with the last point of the one before.
    const entries = await sql(
      `SELECT id, array(SELECT target_id::text FROM event_scores WHERE entry_id = e.id) AS scored,
         (SELECT sum(point_count - 1)::int + 1 FROM event_traces WHERE entry_id = e.id) AS traced
       FROM event_entries e WHERE event_id = $1 AND driver_name = ANY($2)`,
      id,
      drivers.map(({ name }) => name),
    );
    scores.count(`${day}'s entries`, drivers.length, entries.length);
    for (const { name, app } of drivers) {
      const card = ownCard(await app.events.shelf.entries.get(id));
      const { scored, traced } = entries.find((entry) => entry.id === card.entry.id);
      const points = standings.find((standing) => standing.id === card.entry.id)?.points ?? 0;
      const onPhone = card.scores.map(({ targetId }) => targetId);
      scores.expected += targets.length;
      traces.expected++;
      scores.compare(`${name}'s phone on ${day}`, targets, onPhone);
      scores.compare(`${name} on the server on ${day}`, targets, scored);
      scores.count(`${name}'s points on ${day}`, targets.length * checkpoints[0].points, points);
      traces.count(`${name}'s trace on ${day}`, dayS, traced ?? 0);
    }
  }
  return { scores, traces };
}
