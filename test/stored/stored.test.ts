import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { MapReader } from "@twotrack/core/cells/reader";
import { CELL_ZOOM, withOverviews, WORLD } from "@twotrack/core/cells/sheets";
import { DAY_MS } from "@twotrack/core/geo/units";
import { MapStore } from "@twotrack/maps/store";
import { Records } from "@twotrack/mobile/services/storage/records";
import { afterEach, describe, expect, inject, onTestFinished, test, vi } from "vitest";
import { dropDatabase, ensureDatabase } from "../../dev/server/database";
import { startDevServer } from "../../dev/server/devServer";
import { testPhone } from "../support/phone";
import { heard } from "../support/riders";
import { sqlOn } from "../support/sql";
import { contentsOf, partsOf } from "./contents";
import { type PhoneName, readPhone, sampledVersions, SAMPLES } from "./sample";

const SHEET_PARTS = [["vectorTile"], ["vectorTile", "shade"], ["vectorTile", "shade", "heights", "graph", "places"]];
const some = expect.arrayContaining([expect.anything()]);
const counting = (length: number) => expect.objectContaining({ length });

const CONTENTS = {
  owner: {
    account: { email: "owner@example.org", isPremium: true },
    choices: {
      units: "imperial",
      theme: "dark",
      send: false,
      base: "satellite",
      camera: { zoom: 13 },
      wifiOnly: true,
      alarmC: 105,
      fieldOfView: 70,
    },
    vehicle: { name: "Pickup", km: expect.closeTo(84_000, -1) },
    reminders: [{ dueDate: "2030-04-03", dueKm: 90_000 }],
    maps: { areas: [{ name: "Demo island", status: "ready" }], sheets: SHEET_PARTS, photos: some },
    routes: [{ name: "Coast and fells", cloud: true, geometry: some, manoeuvres: some }],
    shownRoutes: [{ name: "Coast and fells" }],
    plan: { waypoints: counting(2) },
    guidance: { course: { name: "Coast road" } },
    tracks: ["Noon", "Morning"].map((name) => ({
      name,
      points: counting(expect.closeTo(120, -1)),
      waypoints: counting(1),
    })),
    recording: { points: counting(expect.closeTo(65, -1)) },
    videos: ["queued", "unsent"],
    surveys: [{ name: "Orchard", polygon: counting(4) }],
    boundary: { areaM2: expect.closeTo(20_000, -3) },
    convoy: { members: counting(2), trail: { laying: true, points: some }, voice: [{ senderName: "Sweep" }] },
    alerts: [
      { senderName: "Sweep", status: "active" },
      { senderName: "Lead", status: "active", delivered: false },
    ],
    events: [
      {
        draft: { name: "Winter Trophy" },
        course: { name: "Autumn Trophy", checkpoints: counting(3), stages: counting(1), zones: counting(1) },
        card: { scores: counting(5) },
        ledger: { cards: counting(2) },
        board: { standings: counting(2) },
      },
    ],
    run: { event: { name: "Autumn Trophy" } },
    weather: { outlook: { alerts: some }, radar: some },
    waiting: expect.arrayContaining(["eventScores", "eventTrace", "sos", "sos_seen", "voice"]),
  },
  guest: {
    account: { isPremium: false },
    routes: [{ name: "Coast road", geometry: some }],
    convoy: { convoy: { name: "Sunday run" }, trail: { laying: false, points: some } },
    events: [{ card: { entry: { driverName: "Sweep" } } }],
    waiting: ["sos_resolved"],
  },
};

afterEach(() => void vi.useRealTimers().restoreAllMocks());

describe.each(sampledVersions())("what version %s stored", (version) => {
  const folder = join(SAMPLES, version);

  /** Sets the date by the sample's, so that today's makes no difference. */
  async function travelTo(daysLater: number) {
    const { takenAt } = await readPhone(folder, "owner");
    vi.useFakeTimers({ toFake: ["Date"], now: takenAt + 1000 + daysLater * DAY_MS, shouldAdvanceTime: true });
  }

  async function restorePhone(name: PhoneName, serverUrl = "") {
    const { disk } = await readPhone(folder, name);
    const stored = [...disk.entries.keys()];
    const records = vi.spyOn(disk.keyValues, "getMany").mock;
    const secrets = vi.spyOn(disk.secrets, "get").mock;
    const files = vi.spyOn(disk.files, "read").mock;
    const documents = vi.spyOn(Records.prototype, "getFile").mock;
    const app = await testPhone(serverUrl, { disk }, ({ signal }) => signal.set(false));
    function unopened() {
      const opened = [
        ...records.calls.flatMap(([keys]) => keys.map((key) => `records:${key}`)),
        ...secrets.calls.map(([key]) => `secrets:${key}`),
        ...files.calls.map(([path]) => path),
        ...heard(app, "played").map((line) => line.replace("played: ", "")),
      ];
      return stored.filter((key) => !opened.includes(key));
    }
    const troubles = () => [
      ...[...disk.entries.keys()].filter((key) => key.includes("unreadable/")),
      ...documents.settledResults.filter(({ type }) => type === "rejected"),
      ...(app.faults.state.latest ? [app.faults.state.latest] : []),
    ];
    return { ...app, unopened, troubles };
  }

  async function restoreServer() {
    const database = `twotrack_test_${randomUUID().slice(0, 8)}`;
    const databaseUrl = await ensureDatabase(database);
    onTestFinished(() => dropDatabase(database));
    const sql = sqlOn(databaseUrl);
    await sql(await readFile(join(folder, "database.sql"), "utf8"));
    // These run out by PostgreSQL's clock, which a test can't set.
    await sql("UPDATE sessions SET used_at = now(); UPDATE videos SET created_at = now()");
    await sql("UPDATE users SET premium_until = now() + (premium_until - created_at)");
    const maps = { ...inject("island"), folder: join(folder, "maps") };
    const { port, stop } = await startDevServer({ databaseUrl, maps, port: 0 });
    onTestFinished(stop);
    return `http://127.0.0.1:${port}`;
  }

  test("the map folder opens, from the world down to the cell", async () => {
    const store = await MapStore.open(join(folder, "maps"));
    const sheets = withOverviews(store.below(WORLD, CELL_ZOOM));
    expect(await Promise.all(sheets.map((sheet) => partsOf(new MapReader(store), sheet)))).toEqual(SHEET_PARTS);
  });

  test("both phones open every record and file, and the restored server takes what they had waiting", async () => {
    await travelTo(0);
    const url = await restoreServer();
    const [owner, guest] = [await restorePhone("owner", url), await restorePhone("guest", url)];
    expect({ owner: await contentsOf(owner), guest: await contentsOf(guest) }).toMatchObject(CONTENTS);

    for (const { phone } of [owner, guest]) phone.signal.set(true);
    for (const app of [owner, guest]) {
      const { radio } = app.convoys.state.ride;
      const alerts = () => app.sos.state.alerts.map(({ senderName, status }) => `${senderName} ${status}`);
      await expect.poll(() => app.outbox.state.items).toEqual([]);
      await expect.poll(alerts).toEqual(["Sweep resolved", "Lead active"]);
      await expect.poll(() => radio.state.notes).toMatchObject([{ senderName: "Sweep" }, { senderName: "Lead" }]);
      radio.replay(radio.state.notes[0]);
      await expect.poll(() => heard(app, "played").join()).toContain(radio.state.notes[0].id);
    }
    await expect.poll(() => owner.videos.state.videos.map(({ job }) => job?.status)).toEqual(["queued", "queued"]);
    const served = async (path: string) => (await owner.api.send({ url: `/api/${path}` })).data;
    const [route] = await owner.routes.list();
    const { eventId, entryId } = owner.events.run.state.run.piece;
    expect(JSON.stringify(await served(`routes/${route.id}`))).toContain("Coast and fells");
    expect(await served(`events/${eventId}/ledger`)).toMatchObject({
      cards: [{ scores: counting(5), rulings: counting(2) }, { entry: { driverName: "Sweep" } }],
    });
    expect(await owner.events.desk.review(eventId, entryId)).toMatchObject({ lines: counting(1), disagreements: [] });
    expect(await owner.areas.updateBytes(owner.areas.state.areas[0])).toBeUndefined();
    for (const { unopened, troubles } of [owner, guest]) {
      await expect.poll(unopened).toEqual([]);
      expect(troubles()).toEqual([]);
    }
  });

  test("a phone that has lain in a drawer for ten years still has its driver's work", async () => {
    await travelTo(3650);
    const owner = await restorePhone("owner");
    const { choices, maps, routes, tracks, recording, surveys, events } = CONTENTS.owner;
    expect(await contentsOf(owner)).toMatchObject({ choices, maps, routes, tracks, recording, surveys, events });
    expect(owner.troubles()).toEqual([]);
  });
});
