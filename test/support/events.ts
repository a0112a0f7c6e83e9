import { randomUUID } from "node:crypto";
import { travel } from "@twotrack/core/geo/point";
import { START_T } from "./drives";

const ORIGIN = { lat: 47.1, lon: 12.2 };

/** A place by its metres east and north of the course's origin. */
export function spot(eastM: number, northM = 0) {
  return travel(travel(ORIGIN, 90, eastM), 0, northM);
}

function part(name: string) {
  return { id: randomUUID(), eventId: randomUUID(), name };
}

export function checkpointAt(eastM: number, more = {}) {
  return { ...part(`At ${eastM}`), ...spot(eastM), radiusM: 20, points: 10, order: null, ...more };
}

/** 10 m/s is its target speed. */
export function stageOf(start, end, distanceM: number, more = {}) {
  const ends = { startCheckpointId: start.id, endCheckpointId: end.id };
  const line = [start, end].map(({ lat, lon }) => ({ lat, lon }));
  return { ...part("Stage"), ...ends, distanceM, targetKmh: 36, penaltyPerSecond: 1, line, manoeuvres: [], ...more };
}

export function zoneFrom(westM: number, eastM: number, more = {}) {
  const polygon = [spot(westM, -50), spot(eastM, -50), spot(eastM, 50), spot(westM, 50)];
  return { ...part("Meadow"), polygon, penaltyPoints: 25, ...more };
}

export function planWith(more = {}) {
  return {
    name: "Autumn Trophy",
    mode: "competition",
    startsAt: Date.now() - 3_600_000,
    endsAt: Date.now() + 86_400_000,
    startIntervalS: 60,
    checkpoints: [checkpointAt(200)],
    stages: [],
    zones: [],
    categories: [part("Open")],
    penalties: [],
    ...more,
  };
}

export function categoriesNamed(...names: string[]) {
  return names.map(part);
}

/** A published event on the day of the drives in `drives.ts`. */
export function eventWith(more = {}) {
  const plan = planWith({ startsAt: START_T, endsAt: START_T + 86_400_000, ...more });
  const targets = [...plan.checkpoints, ...plan.stages, ...plan.zones].map(({ id }) => id);
  return { id: randomUUID(), code: "ABC234", version: 1, finishedAt: null, targets, ...plan };
}

export function passed({ id }, at: number) {
  return { type: "checkpoint", targetId: id, at, courseVersion: 1 };
}

export function timed({ id }, startedAt: number, seconds: number) {
  return {
    type: "tsd",
    targetId: id,
    at: startedAt + seconds * 1000,
    courseVersion: 1,
    startedAt,
    creditM: 0,
    broken: false,
  };
}

export function trespassed({ id }, at: number, leftAt?: number) {
  return { type: "nogo", targetId: id, at, courseVersion: 1, ...(leftAt && { leftAt }) };
}

/** Publishes a plan as one of the callers of `accounts.ts`. */
export async function published(organiser, plan = planWith()) {
  const path = `/api/events/${randomUUID()}`;
  return { ...(await organiser.http.put(path).send(plan).expect(200)).body, path };
}

export function registrationFor(event, more = {}) {
  return { driverName: "Sweep", vehicleLabel: "Jeep", categoryId: event.categories[0].id, ...more };
}

export async function entered(competitor, event, more = {}) {
  const { body } = await competitor.http
    .put(`/api/event-codes/${event.code}/entry`)
    .send(registrationFor(event, more))
    .expect(200);
  const path = `${event.path}/entries/${body.id}`;
  const upload = (scores, by = competitor) => by.http.post(`${path}/scores`).send({ scores, finishedAt: null });
  return { ...body, path, upload };
}
