import { cleanup, screen } from "@testing-library/react-native/pure";
import { travel } from "@twotrack/core/geo/point";
import * as screens from "@twotrack/mobile/app/screens";
import type { Services } from "@twotrack/mobile/services";
import { addSampleTrack } from "../../dev/browser/simulator/sampleTrack";
import { fileOf } from "../../dev/standins/exchange";
import { createHybridObject } from "./modules/car";
import { deliver } from "./modules/location";
import { strangers } from "./modules/networking";
import { questions } from "./modules/permissions";
import { setNetwork } from "./modules/system";
import { fixesOn, prepareOuting, setOff } from "./support/app";
import { open, settle, showApp } from "./support/screens";
import { nativeViews } from "./support/views";
import { eventually } from "./support/waiting";

const TABS = ["Map", "Routes", "Convoy", "Events", "More"];
const NEED_A_FILE = ["GpxImport", "JoinTracks"];
const SEGMENT = '<trkseg><trkpt lat="44.5" lon="-24.6"/><trkpt lat="44.51" lon="-24.6"/></trkseg>';
const GPX = `<?xml version="1.0" encoding="ISO-8859-1"?><gpx>${`<trk><name>Höhenweg</name>${SEGMENT}</trk>`.repeat(2)}</gpx>`;

const errors = jest.spyOn(console, "error");
let app: Services;

async function opensTab(name: string) {
  expect(await open({ name: "Tabs", params: { screen: name } })).toBe(name);
}

beforeAll(async () => {
  app = await showApp();
});

afterEach(() => {
  expect([app.faults.state.latest?.error, errors.mock.calls.splice(0), strangers]).toEqual([undefined, [], []]);
});

afterAll(() => {
  cleanup();
  setNetwork("none");
});

describe("on a new phone", () => {
  test.each(TABS)("the %s tab opens", opensTab);

  test("nothing has been asked for, and the car library was never loaded", () => {
    expect([questions, createHybridObject.mock.calls]).toEqual([[], []]);
  });
});

describe("on an outing", () => {
  const params = {};

  beforeAll(async () => {
    await open({ name: "About" });
    const { route, event, entry } = await prepareOuting(app);
    await addSampleTrack({ services: app });
    const [track] = await app.tracks.list();
    for (const heading of [0, 120, 240]) await app.surveyor.add(travel(route.geometry[0], heading, 80));
    await setOff(app, { route, event });
    await deliver(fixesOn(route, 5));

    const give = (names: string, given: object) => names.split(" ").forEach((name) => (params[name] = given));
    give("Route RouteCheck SplitRoute TrimRoute", { id: route.id });
    give("Event EventEditor EventEntries EventInvite Leaderboard ScoreLog SlipDesk TimeSlip", { id: event.id });
    give("EventEntry EventTrace", { id: event.id, entryId: entry.id, name: entry.driverName });
    give("Track Video", { id: track.id, trackId: track.id });
    give("Area", { name: "Bay", bbox: [44.6, 44.5, -24.6, -24.7] });
    give("Corridor", { name: route.name, points: route.geometry });
    give("Survey", { id: await app.surveys.save("Meadow", app.surveyor.state.boundary) });
    give("Vehicle", { id: app.vehicles.active.id });
  });

  test.each(Object.keys(screens).filter((name) => !NEED_A_FILE.includes(name)))("%s opens", async (name) => {
    expect(await open({ name, params: params[name] ?? {} })).toBe(name);
  });

  test.each(TABS)("the %s tab opens", opensTab);

  test("a Latin-1 file, which Expo's own decoder can't read, opens GpxImport and then JoinTracks", async () => {
    await app.importer.open(fileOf("two.gpx", new Uint8Array(Buffer.from(GPX, "latin1"))), true);
    await eventually(() => screen.getAllByText("Höhenweg"), settle);
    expect(await open({ name: "JoinTracks", params: { picked: [0, 1] } }, { onTop: true })).toBe("JoinTracks");
  });

  test("the gauges ask for Bluetooth, which nothing did before", async () => {
    expect(questions).not.toContain("bluetooth");
    await open({ name: "Vehicle", params: { id: app.vehicles.active.id, tab: "gauges" } });
    await eventually(() => screen.getByText("Scan for adapters"), settle);
    expect(questions).toContain("bluetooth");
  });

  test("the map's folder fills with tiles of the size that the native layer is told", async () => {
    await open({ name: "Navigation" });
    const { tileCachePath, tileSize } = nativeViews(/UrlTile/)[0].props;
    const { Directory } = jest.requireActual("expo-file-system");
    const file = await eventually(() => new Directory(`file://${tileCachePath}`).list()[0].list()[0].list()[0], settle);
    expect(file.uri).toMatch(/\/\d+\/\d+\/\d+$/);
    expect((await app.device.canvas.picture(await file.bytes())).width()).toBe(tileSize);
  });

  test("the 3D map is a web view", async () => {
    await app.mapChoices.change({ terrain: true });
    await eventually(() => expect(nativeViews(/WebView/)).toHaveLength(1), settle);
  });
});
