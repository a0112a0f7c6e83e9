import { setTimeout as sleep } from "node:timers/promises";
import { createCanvas } from "@napi-rs/canvas";
import { VEHICLE_PRESETS } from "@twotrack/core/contract/vehicle";
import type { Route } from "@twotrack/core/contract/route";
import { bboxAround } from "@twotrack/core/geo/bbox";
import { MeasuredLine } from "@twotrack/core/geo/line";
import { type LatLon, travel } from "@twotrack/core/geo/point";
import { tileKey, tilesIn } from "@twotrack/core/geo/tiles";
import { PHOTO_BLOCK_ZOOM } from "@twotrack/mobile/services/maps/photoShelf";
import { radarTilesFor } from "@twotrack/mobile/services/weather/radar";
import { signInAs } from "../../dev/standins/logins";
import { mumble } from "../../dev/standins/voice";
import type { App } from "../support/app";
import { checkpointAt, planWith, registrationFor, stageOf, zoneFrom } from "../support/events";

const SPEED = 10;

async function until(holds: () => unknown): Promise<void> {
  for (const giveUpAt = Date.now() + 60_000; !(await holds()); await sleep(50))
    if (Date.now() > giveUpAt) throw new Error(`Waited in vain for ${holds}`);
}

function squareAround(place: LatLon, reachM: number): LatLon[] {
  return [45, 135, 225, 315].map((heading) => travel(place, heading, reachM));
}

async function choose(app: App, start: LatLon): Promise<void> {
  await app.settings.change({ units: "imperial", theme: "dark" });
  await app.crashChoice.change({ send: false });
  await app.mapChoices.change({ base: "satellite" });
  await app.lastView.change({ camera: { center: start, zoom: 13, heading: 0 } });
  await app.downloadLink.setWifiOnly(true);
  await app.obd.options.change({ alarmC: 105 });
  await app.peakFinder.lens.change({ fieldOfView: 70 });
  const { id } = await app.vehicles.add({ ...VEHICLE_PRESETS["4x4"], name: "Pickup" });
  await app.vehicles.activate(id);
  await app.trip.change({});
  await app.odometers.type(id, 84_000);
  await app.reminders.save({
    vehicleId: id,
    type: "service",
    dueDate: "2030-04-03",
    dueKm: 90_000,
    notifyDaysBefore: 7,
  });
}

async function download(
  { areas, mapServer, satellite, radar, weatherAlerts, device }: App,
  start: LatLon,
): Promise<void> {
  const bbox = bboxAround(start, 1);
  const photos = { blocks: [...tilesIn(bbox, PHOTO_BLOCK_ZOOM)].map(tileKey), zoom: 10 };
  await satellite.refresh();
  const sheets = await mapServer.sheetsOfCountry("DEMO");
  await areas.add({ name: "Demo island", kind: "country", country: "DEMO", bbox, photos }, sheets);
  await until(() => areas.state.areas[0].status === "ready");
  await radar.show(radarTilesFor({ center: start, zoom: 0, heading: 0 }, { width: 1, height: 1 }));
  // The radar's pictures would outweigh all the rest, so each is swapped for one of a dry sky.
  for (const name of await device.files.list("radar"))
    await device.files.write(`radar/${name}`, createCanvas(8, 8).toBuffer("image/png"));
  await fetch(`${device.serverUrl}/dev/weather/alerts/storm`, { method: "put" });
  await until(() => weatherAlerts.refresh().then(() => weatherAlerts.state.outlook.alerts.length > 0));
}

async function plan(app: App, start: LatLon): Promise<Route> {
  const { planner, routes, shownRoutes, cloudRoutes, surveyor, surveys } = app;
  for (const corner of squareAround(start, 100)) await surveyor.add(corner);
  await surveys.save("Orchard", surveyor.state.boundary);
  planner.begin([start, travel(start, 95, 3000)]);
  await planner.route();
  const route = await routes.save({ ...planner.state.course, name: "Coast road", source: "planned" });
  await shownRoutes.show(route.id, true);
  await cloudRoutes.enable(route.id);
  return route;
}

async function gather(owner: App, guest: App, route: Route): Promise<void> {
  await owner.convoys.create("Sunday run", { nickname: "Lead", vehicleLabel: "Pickup" });
  const { seat, trail, route: shared } = owner.convoys.state.ride;
  await guest.convoys.join({ code: seat.convoy.inviteCode, nickname: "Sweep", vehicleLabel: "Enduro" });
  await shared.attach(route.id);
  await trail.go();
  await until(() => guest.convoys.state.ride.route.state.routeId);
}

async function organise({ events: { drafts } }: App, { geometry }: Route) {
  const line = new MeasuredLine(geometry);
  const checkpoints = [100, 500, 1400].map((alongM) => checkpointAt(alongM, line.pointAt(alongM)));
  const id = await drafts.create(planWith());
  await drafts.put(id, "checkpoints", checkpoints);
  await drafts.put(id, "stages", [stageOf(checkpoints[0], checkpoints[1], 400)]);
  await drafts.put(id, "zones", [zoneFrom(0, 0, { polygon: squareAround(line.pointAt(800), 80) })]);
  const event = await drafts.publish(id);
  await drafts.describe(id, { ...event, name: "Winter Trophy" });
  return event;
}

async function callAndTalk({ convoys, talk, sos }: App): Promise<void> {
  await talk.send(convoys.state.seat.key, mumble(0.5));
  await sos.raise(convoys.state.ride);
}

async function recordAndFilm({ recorder, phone, tracks, videos }: App, name: string, seconds: number): Promise<void> {
  await recorder.start();
  await phone.vehicle.pass(seconds);
  await recorder.mark();
  const { id } = await recorder.stop();
  await tracks.rename(id, name);
  await videos.order(await tracks.get(id), { hideEnds: false });
}

/** Uses each feature that stores something. It ends in the middle of a drive with no signal, so that work is waiting. */
export async function tryEverything(owner: App, guest: App, start: LatLon): Promise<void> {
  await signInAs(guest, "gone@example.org");
  await guest.purchases.buy("trial");
  await guest.account.remove();
  await guest.account.requestCode("undecided@example.org");
  await signInAs(owner, "owner@example.org");
  await owner.purchases.buy("premium");
  await choose(owner, start);
  await download(owner, start);
  const route = await plan(owner, start);
  await gather(owner, guest, route);
  const event = await organise(owner, route);
  const { sync, run, desk, shelf, watchLeaderboard } = owner.events;
  await sync.register(event.code, registrationFor(event, { driverName: "Lead" }));
  await guest.events.sync.register(event.code, registrationFor(event));
  await run.start(event.id);
  await owner.guide.start(route);
  await owner.phone.vehicle.drive(route.geometry, SPEED);
  await recordAndFilm(owner, "Morning", 120);
  await guest.phone.vehicle.place(start);
  await callAndTalk(guest);
  const { entry } = (await shelf.entries.get(event.id)).card;
  await sync.refresh();
  await desk.rule(event.id, entry.id, { kind: "manual", points: -5, reason: "Late start" });
  await until(() => owner.outbox.state.items.length === 0 && owner.videos.state.videos[0].job);
  await until(() => owner.sos.state.alerts[0] && owner.phone.log.current().some((line) => line.startsWith("played")));
  await until(() => guest.convoys.state.ride.trail.state.points.length > 0);
  watchLeaderboard(event.id);
  await until(() => shelf.boards.find(event.id));
  await sync.refresh();

  for (const { phone } of [owner, guest]) phone.signal.set(false);
  await recordAndFilm(owner, "Noon", 120);
  await owner.recorder.start();
  await owner.phone.vehicle.pass(65);
  await owner.routes.change(route.id, { name: "Coast and fells" });
  await desk.rule(event.id, entry.id, { kind: "manual", points: 2, reason: "Gate closed" });
  await callAndTalk(owner);
  await owner.sos.putAside();
  await guest.sos.resolve(guest.sos.state.alerts[0]);
  await sleep(500);
}
