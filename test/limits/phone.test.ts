import { CELL_ZOOM } from "@twotrack/core/cells/sheets";
import { CLOUD_LIMITS } from "@twotrack/core/contract/cloudRoute";
import { EVENT_LIMITS } from "@twotrack/core/contract/event";
import { VEHICLE_PRESETS } from "@twotrack/core/contract/vehicle";
import { tilesIn } from "@twotrack/core/geo/tiles";
import { MAX_GPX_BYTES } from "@twotrack/core/gpx/read";
import { checkRoute } from "@twotrack/core/routing/check";
import { centreToCentre } from "@twotrack/core/scoring/stageLine";
import { flatOut } from "@twotrack/core/work/pace";
import { MAX_WAYPOINTS } from "@twotrack/mobile/services/routes/planner";
import { MAX_SHOWN } from "@twotrack/mobile/services/routes/shown";
import { MAX_SURVEY_POINTS } from "@twotrack/mobile/services/survey/surveyor";
import { MAX_VEHICLES } from "@twotrack/mobile/services/vehicles/garage";
import { expect, test } from "vitest";
import { z } from "zod";
import { signIn } from "../support/accounts";
import { someRoute } from "../support/cloudRoutes";
import { categoriesNamed, checkpointAt, planWith, spot } from "../support/events";
import { gpxText, parseGpx } from "../support/gpx";
import { Ground } from "../support/ground";
import { phoneWithoutSignal } from "../support/offlinePhone";
import { testPhone } from "../support/phone";
import { testServer } from "../support/server";
import { expectWorded } from "../support/worded";

const { url } = await testServer();
const line = (length: number) => Array.from({ length }, (_, index) => spot(5 * index));

async function expectRefusal(work: () => unknown, code: string) {
  const refusal = await Promise.resolve()
    .then(work)
    .catch((error) => error);
  expect(refusal?.code).toBe(code);
  expectWorded(refusal);
}

const withinWaypoint = (xml: string) => gpxText(`<wpt lat="1" lon="2">${xml}</wpt>`);
const nested = (depth: number) => withinWaypoint("<a>".repeat(depth - 2) + "</a>".repeat(depth - 2));
const described = (length: number) => withinWaypoint(`<desc><![CDATA[${"<b>".repeat(length / 3)}]]></desc>`);

test.each([
  ["gpx.tooLarge", withinWaypoint(""), " ".repeat(MAX_GPX_BYTES + 1)],
  ["gpx.tooDeep", nested(40), nested(50_000)],
  ["gpx.longText", described(240_000), described(3_000_000)],
])("past its limit a file is refused with %s", async (code, within, past) => {
  expect((await parseGpx(within)).waypoints).toHaveLength(1);
  await expectRefusal(() => parseGpx(past), code);
});

test("a plain text may fill a whole file", async () => {
  const { waypoints } = await parseGpx(withinWaypoint(`<desc>${"x".repeat(2e6)}</desc>`));
  expect(waypoints[0].desc.length).toBe(2e6);
});

test("a line that is too long to check, or for a stage, says so", async () => {
  const roundTheWorld = [0, 60, 120].map((lon) => ({ lat: 0, lon }));
  await expectRefusal(() => checkRoute(null, roundTheWorld, null, flatOut), "check.tooLong");
  const points = EVENT_LIMITS.stagePoints + 10;
  await expectRefusal(
    () => centreToCentre(line(points), checkpointAt(0), checkpointAt(5 * points)),
    "events.lineTooLong",
  );
});

test("one vehicle, shown route, waypoint or category too many says so, and the others stay", async () => {
  const app = await phoneWithoutSignal();
  const addVehicle = () => app.vehicles.add({ ...VEHICLE_PRESETS.atv, name: "Quad" });
  while (app.vehicles.state.vehicles.length < MAX_VEHICLES) await addVehicle();
  await expectRefusal(addVehicle, "vehicles.tooMany");

  const showRoute = (route = someRoute()) => app.routes.put(route).then(() => app.shownRoutes.show(route.id, true));
  for (let count = 0; count < MAX_SHOWN; count++) await showRoute();
  await expectRefusal(showRoute, "route.tooManyShown");

  app.planner.begin(line(MAX_WAYPOINTS));
  app.planner.add(spot(-5));
  app.planner.cancel();
  await expectRefusal(() => app.faults.state.latest.problem, "planner.tooManyWaypoints");
  expect(app.planner.state.waypoints).toHaveLength(MAX_WAYPOINTS);

  const id = await app.events.drafts.create(planWith());
  const categories = categoriesNamed(...Array(EVENT_LIMITS.categories).fill("Open"));
  await expectRefusal(() => app.events.drafts.put(id, "categories", categories), "events.tooMany");
});

test("an offline area that is too large, or has no maps, says so", async () => {
  const { mapServer } = await testPhone(url);
  await expectRefusal(() => mapServer.sheetsOfArea(tilesIn([70, 35, 40, -10], CELL_ZOOM)), "areas.tooLarge");
  await expectRefusal(() => mapServer.sheetsOfArea(tilesIn([10, 0, 10, 0], CELL_ZOOM)), "areas.nothingThere");
});

test("two waypoints that are too far apart say so", async () => {
  const ground = new Ground();
  const [start, near, far] = [0, 290_000, 310_000].map((eastM) => [eastM, -5000]);
  ground.way([start, near, far]);
  await expect(ground.route([start, near])).resolves.toBeDefined();
  await expectRefusal(() => ground.route([start, far]), "route.tooFar");
});

test("a full survey says so", async () => {
  const app = await phoneWithoutSignal();
  const points = line(MAX_SURVEY_POINTS).map((place) => ({ ...place, walked: false }));
  await app.records.put({ name: "surveyDraft", schema: z.unknown() }, { points, walking: false });
  const { surveyor } = await app.relaunch();
  await expectRefusal(() => surveyor.add(spot(-5)), "survey.tooMany");
});

test("a route that is too long for the cloud says so before anything is sent", async () => {
  const app = await testPhone(url);
  await signIn(app, { premium: true });
  const route = { ...someRoute(), geometry: line(CLOUD_LIMITS.points + 1) };
  await app.routes.put(route);
  await expectRefusal(() => app.cloudRoutes.enable(route.id), "cloud.tooLong");
  expect(app.outbox.state.items).toEqual([]);
});
