import { toBase64 } from "@exodus/bytes/base64.js";
import type { Entry, Event } from "@twotrack/core/contract/event";
import type { CheckIn, TracePoint } from "@twotrack/core/contract/score";
import { MeasuredLine } from "@twotrack/core/geo/line";
import { bearing, type LatLon, travel } from "@twotrack/core/geo/point";
import { Router } from "@twotrack/core/routing/router";
import { CourseIndex } from "@twotrack/core/scoring/courseIndex";
import { slipFrames } from "@twotrack/core/scoring/slip";
import { replay } from "@twotrack/core/scoring/step";
import { packTrace, tracePointOf } from "@twotrack/core/scoring/trace";
import { flatOut } from "@twotrack/core/work/pace";
import type { Services } from "@twotrack/mobile/services";
import { create } from "axios";
import { signInAs } from "../../standins/logins";
import type { SampleRally, Simulator } from "./simulator";

const HOUR_MS = 3_600_000;
const PLACES = ["Harbour gate", "Old quarry", "Sheepfold", "Beacon"];
const APART_M = 900;
/** The last has no signal, and hands in a time slip. */
const RIVALS = [
  { driverName: "Team Granite", vehicleLabel: "Pickup", category: 0, speed: 8.1 },
  { driverName: "Team Heather", vehicleLabel: "Short wheelbase", category: 0, speed: 9.4 },
  { driverName: "Team Gorse", vehicleLabel: "450 cc", category: 1, speed: 8.7 },
  { driverName: "Team Bracken", vehicleLabel: "Camper", category: 0, speed: 7.9 },
];

/** Along the trails where there are any. */
export async function wayThrough({ reader, trip }: Services, places: LatLon[]): Promise<LatLon[]> {
  const router = new Router(reader, trip.profile());
  let way = places.slice(0, 1);
  for (const [index, to] of places.slice(1).entries()) {
    const leg = await router.leg(places[index], to, flatOut).catch(() => null);
    way = way.concat(leg?.line.points ?? [], to);
  }
  return way;
}

async function publishAlong(
  { events: { drafts, stageLines, shelf }, device }: Services,
  line: MeasuredLine,
): Promise<Event> {
  const startsAt = (Math.floor(device.clock.now() / HOUR_MS) - 1) * HOUR_MS;
  const id = await drafts.create({
    name: "Sample rally",
    mode: "competition",
    startsAt,
    endsAt: startsAt + 10 * HOUR_MS,
    startIntervalS: 120,
  });
  const places = PLACES.map((name, index) => ({ ...line.pointAt(200 + index * APART_M), name }));
  const checkpoints = drafts.newCheckpoints(id, await shelf.drafts.get(id), places);
  const [, start, end] = checkpoints;
  const stage = { startCheckpointId: start.id, endCheckpointId: end.id, targetKmh: 30, penaltyPerSecond: 1 };
  const beside = travel(line.pointAt(650), bearing(line.pointAt(600), line.pointAt(700)) + 90, 110);
  const polygon = [0, 72, 144, 216, 288].map((heading) => travel(beside, heading, 70));
  await drafts.put(id, "checkpoints", checkpoints);
  await drafts.put(id, "stages", [
    {
      ...drafts.newPart(id, "Quarry stage"),
      ...stage,
      ...(await stageLines.cutFrom(line.points, { start, end, startsAt })),
    },
  ]);
  await drafts.put(id, "zones", [{ ...drafts.newPart(id, "Hay meadow"), polygon, penaltyPoints: 25 }]);
  await drafts.put(id, "categories", [drafts.newPart(id, "Enduro")]);
  await drafts.put(id, "penalties", [{ ...drafts.newPart(id, "Gate left open"), penaltyPoints: 15 }]);
  return drafts.publish(id);
}

function traceAlong(line: MeasuredLine, speed: number, from: number): TracePoint[] {
  return Array.from({ length: Math.ceil((PLACES.length * APART_M) / speed) }, (_, second) =>
    tracePointOf({ ...line.pointAt(second * speed), t: from + 1000 * second, afterBreak: second === 0 }),
  );
}

/** Resolves to the time slip of the last. */
async function driveAsRivals({ device }: Services, event: Event, line: MeasuredLine): Promise<string[]> {
  let slip: string[] = [];
  for (const rival of RIVALS) {
    const http = create({ baseURL: `${device.serverUrl}/api` });
    const guest = await http.post("/guests", {
      deviceId: device.crypto.uuid(),
      secret: device.crypto.uuid(),
      language: "en",
    });
    http.defaults.headers.common.Authorization = `Bearer ${guest.data.token}`;
    const { data: entry } = await http.put<Entry>(`/event-codes/${event.code}/entry`, {
      ...rival,
      categoryId: event.categories[rival.category].id,
    });
    const path = `/events/${event.id}/entries/${entry.id}`;
    const {
      data: { slipKey },
    } = await http.put<CheckIn>(`${path}/readiness`, { courseVersion: 1, hasMap: rival.category === 0 });
    const trace = traceAlong(line, rival.speed, event.startsAt + entry.number * 120_000);
    const batch = { scores: replay(new CourseIndex(event), trace), finishedAt: trace[trace.length - 1].t };
    slip = slipFrames(event, { entry, ...batch }, slipKey);
    if (rival === RIVALS.at(-1)) break;
    await http.post(`${path}/scores`, batch);
    await http.post(`${path}/trace`, { points: toBase64(packTrace(trace)) });
  }
  return slip;
}

/** A rally along the sample route, with an organiser of its own, that four others have driven. */
async function organise({ services, samples, fleet }: Simulator): Promise<SampleRally> {
  const line = new MeasuredLine(await wayThrough(services, samples?.route?.waypoints.slice(0, 2) ?? []));
  const organiser = `organiser-${services.device.crypto.uuid().slice(0, 8)}@example.org`;
  const event = await fleet.withSparePhone((spare) => signInAs(spare, organiser).then(() => publishAlong(spare, line)));
  return { code: event.code, endsAt: event.endsAt, organiser, slip: await driveAsRivals(services, event, line) };
}

/** Enters this phone in the sample rally. One that is over, or every one with `fresh`, gives way to a new one. */
export async function enterSampleRally(simulator: Simulator, { fresh = false } = {}): Promise<void> {
  const { events, vehicles } = simulator.services;
  const known = simulator.shared.rally.current();
  const rally = known && known.endsAt > Date.now() && !fresh ? known : await organise(simulator);
  simulator.shared.rally.set(rally);
  const { categories } = await events.sync.invitation(rally.code);
  await events.sync.register(rally.code, {
    driverName: `Phone ${simulator.number}`,
    vehicleLabel: vehicles.active.name,
    categoryId: categories[0].id,
  });
}
