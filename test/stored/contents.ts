import { CELL_ZOOM } from "@twotrack/core/cells/sheets";
import type { MapReader } from "@twotrack/core/cells/reader";
import { type Tile, tileFromKey } from "@twotrack/core/geo/tiles";
import { ownCard } from "@twotrack/mobile/services/events/entries";
import { radarTilePath } from "@twotrack/mobile/services/weather/radar";
import type { App } from "../support/app";

function each<Item, Result>(items: Item[], open: (item: Item) => Promise<Result>): Promise<Result[]> {
  return Promise.all(items.map(open));
}

/** The parts of a sheet that the reader can decode. */
export async function partsOf(reader: MapReader, sheet: Tile): Promise<string[]> {
  const parts = ["vectorTile", "shade", "heights", "graph", "places"] as const;
  return (await each([...parts], async (part) => ((await reader[part](sheet)) ? [part] : []))).flat();
}

async function mapsOf({ areas, reader, satellite }: App) {
  await areas.opened;
  const sheets = Object.keys(areas.state.sheets).map(tileFromKey);
  const cells = sheets.filter(({ z }) => z === CELL_ZOOM);
  return {
    areas: areas.state.areas,
    sheets: await each(sheets, (sheet) => partsOf(reader, sheet)),
    photos: await each(cells, async (cell) => (await satellite.photoOf(cell)).photo),
  };
}

async function eventsOf({ events: { shelf } }: App) {
  return each(await shelf.list(), async ({ id }) => ({
    draft: await shelf.drafts.find(id),
    course: await shelf.published.get(id),
    card: ownCard(await shelf.entries.get(id)),
    ledger: await shelf.ledgers.find(id),
    board: await shelf.boards.find(id),
  }));
}

async function weatherOf({ radar, weatherAlerts, device }: App) {
  await radar.show([]);
  await weatherAlerts.refresh();
  const { frames = [], tiles = [] } = radar.state.film ?? {};
  const pictures = frames.flatMap((frame) => tiles.map((tile) => radarTilePath(frame, tile)));
  return { outlook: weatherAlerts.state.outlook, radar: await each(pictures, (path) => device.files.read(path)) };
}

/** All that the app has to show with no signal, asked for as its screens do. */
export async function contentsOf(app: App) {
  const { routes, tracks, surveys, convoys, vehicles } = app;
  const { ride } = convoys.state;
  await Promise.all([app.outbox.loaded, ride.trail.load(), ride.radio.load()]);
  await app.reminders.review();
  return {
    account: { email: app.account.state.email, isPremium: app.account.isPremium },
    choices: Object.assign(
      {},
      ...[app.settings, app.crashChoice, app.mapChoices, app.lastView].map(({ state }) => state),
      ...[app.downloadLink, app.obd.options, app.peakFinder.lens].map(({ state }) => state),
    ),
    vehicle: { ...vehicles.active, km: app.odometers.kmOf(vehicles.active.id) },
    reminders: app.reminders.state.reminders,
    maps: await mapsOf(app),
    routes: await each(await routes.list(), ({ id }) => routes.get(id)),
    shownRoutes: await app.shownRoutes.load(),
    plan: app.planner.state,
    guidance: app.guide.state.guidance,
    tracks: await each(await tracks.list(), ({ id }) => tracks.get(id)),
    recording: await app.recorder.soFar(),
    videos: app.videos.state.videos.map(({ job }) => job?.status ?? "unsent").sort(),
    surveys: await each(await surveys.list(), ({ id }) => surveys.get(id)),
    boundary: app.surveyor.state.boundary,
    convoy: { ...ride.roster.state, trail: ride.trail.state, voice: ride.radio.state.notes },
    alerts: app.sos.state.alerts,
    events: await eventsOf(app),
    run: app.events.run.state.run,
    weather: await weatherOf(app),
    waiting: app.outbox.state.items.map(({ kind }) => kind).sort(),
  };
}
