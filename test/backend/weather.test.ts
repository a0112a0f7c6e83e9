import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { readWeatherSources } from "@twotrack/backend/config/weather";
import { readWmsLayer } from "@twotrack/backend/services/weather/wms";
import { bboxAround, cornersOf } from "@twotrack/core/geo/bbox";
import { travel } from "@twotrack/core/geo/point";
import { isCurrent, outlookFor } from "@twotrack/core/weather/outlook";
import { radarTilePath } from "@twotrack/mobile/services/weather/radar";
import supertest from "supertest";
import { describe, expect, onTestFinished, test } from "vitest";
import { capXml, type MadeAlert, polygonXml } from "../../dev/weather/capXml";
import { SimulatedWeatherService } from "../../dev/weather/service";
import { testPhone } from "../support/phone";
import { testServer } from "../support/server";
import { alertReport, serveDocuments } from "../support/weather";

const INNSBRUCK = { lat: 47.26, lon: 11.39 };
const VIENNA = { lat: 48.2, lon: 16.37 };
const MILAN = { lat: 45.46, lon: 9.19 };
const server = await testServer();

const made = (id: string, more: Partial<MadeAlert> = {}) =>
  capXml({ id, texts: { en: [id] }, area: polygonXml(bboxAround(INNSBRUCK, 5000)), ...more });

async function weather(sources = (_sky: SimulatedWeatherService) => ({})) {
  const sky = await SimulatedWeatherService.start();
  const settings = { weather: { ...sky.sources, refreshS: 0, ...sources(sky) } };
  const { url, stop } = await server.addNode(settings);
  onTestFinished(() => stop(sky.stop()));
  const outlook = async (place = INNSBRUCK, language = "en") =>
    outlookFor(await alertReport(url, language), place, [], Date.now());
  return {
    sky,
    url,
    settings,
    outlook,
    issue: (id: string, more?: Partial<MadeAlert>) => sky.documents.set(id, made(id, more)),
    headlines: async (language = "en") => (await outlook(INNSBRUCK, language)).alerts.map(({ headline }) => headline),
  };
}

describe("alerts", () => {
  test("come by severity, in the driver's language, without tests and expired ones", async () => {
    const { issue, headlines } = await weather();
    issue("a", { severity: "Minor", texts: { "it-IT": ["Nebbia &amp;amp; gelo"] } });
    issue("b", { severity: "Extreme", texts: { "it-IT": ["Vento"], "en-GB": ["Wind"], "de-AT": ["Sturm"] } });
    issue("c", { texts: { "it-IT": ["Neve"], "en-GB": ["Snow"] } });
    issue("drill", { status: "Exercise" });
    issue("over", { hours: -2 });
    expect(await headlines("de")).toEqual(["Sturm", "Snow", "Nebbia & gelo"]);
    expect(await headlines("en")).toEqual(["Wind", "Snow", "Nebbia & gelo"]);
  });

  test("an update replaces and a cancellation removes, also once it has left the feed", async () => {
    const { sky, issue, headlines } = await weather();
    issue("second", { type: "Update", replaces: "first" });
    issue("first");
    expect(await headlines()).toEqual(["second"]);
    issue("third", { type: "Cancel", replaces: "second" });
    expect(await headlines()).toEqual([]);
    sky.documents.delete("third");
    expect(await headlines()).toEqual([]);
  });

  test("a geocode is placed by the area file, or else holds for its whole country", async () => {
    const folder = await mkdtemp(join(tmpdir(), "twotrack-areas-"));
    onTestFinished(() => rm(folder, { recursive: true }));
    const areaFile = join(folder, "areas.json");
    const geometry = {
      type: "Polygon",
      coordinates: [cornersOf(bboxAround(INNSBRUCK, 9000)).map(({ lat, lon }) => [lon, lat])],
    };
    await writeFile(areaFile, JSON.stringify({ features: [{ properties: { NUTS3: "AT332" }, geometry }] }));
    const { issue, outlook } = await weather((sky) => ({
      areaFile,
      alertFeeds: [{ country: "AT", url: `${sky.url}/feed` }],
    }));
    for (const code of ["AT332", "AT999"])
      issue(code, { area: `<geocode><valueName>NUTS3</valueName><value>${code}</value></geocode>` });

    expect((await outlook(INNSBRUCK)).alerts).toMatchObject([{ where: "here" }, { where: "country" }]);
    expect((await outlook(VIENNA)).alerts).toMatchObject([{ headline: "AT999", where: "country" }]);
    expect(await outlook(MILAN)).toMatchObject({ alerts: [], coverage: "none" });
  });

  test.each(["slow", "down", "errorPage"] as const)(
    "a source that is %s leaves the last good ones, with their time",
    async (health) => {
      const { sky, issue, outlook, settings } = await weather();
      issue("Hail");
      const good = await outlook();
      expect(good).toMatchObject({ alerts: [{ headline: "Hail" }], failing: false });
      sky.health = health;
      const newNode = await server.addNode(settings);
      onTestFinished(newNode.stop);
      const [after, fromNewNode] = await Promise.all([outlook(), alertReport(newNode.url)]);
      expect(after).toEqual({ ...good, failing: true });
      expect(outlookFor(fromNewNode, INNSBRUCK, [], Date.now())).toEqual(after);
    },
  );

  test("one broken message hides no other, and is never taken for no alerts", async () => {
    const { sky, issue, outlook } = await weather();
    issue("Hail");
    sky.documents.set("cut", made("cut").slice(0, 400));
    expect(await outlook()).toMatchObject({ alerts: [{ headline: "Hail" }], failing: true });
  });

  test("a feed's link to another host is not followed", async () => {
    const other = await weather();
    other.issue("Elsewhere");
    const items = [`${other.sky.url}/cap/Elsewhere`, "/own"].map((link) => `<item><link>${link}</link></item>`);
    const url = await serveDocuments({
      "/rss": `<rss><channel>${items.join("")}</channel></rss>`,
      "/own": made("Own"),
    });
    const { headlines } = await weather(() => ({ alertFeeds: [{ url: `${url}/rss` }] }));
    expect(await headlines()).toEqual(["Own"]);
    expect(other.sky.requests).toEqual([]);
  });

  test("a guided driver is told of one on the route, and offline sees it expire and the news grow old", async () => {
    const { url, issue } = await weather();
    const pass = travel(INNSBRUCK, 0, 20_000);
    issue("Flood", { severity: "Severe", area: `<circle>${pass.lat},${pass.lon} 2</circle>` });
    issue("Far away", { area: polygonXml(bboxAround(travel(pass, 90, 9000), 3000)) });
    const app = await testPhone(url, {}, (phone) => phone.notifications.allowed.set("granted"));
    const geometry = [INNSBRUCK, travel(INNSBRUCK, 0, 40_000)];
    await app.guide.start({ name: "North", geometry, waypoints: geometry, manoeuvres: [], straightSpans: [] });
    await app.phone.vehicle.place(INNSBRUCK);
    await expect
      .poll(() => app.phone.notifications.shown.current(), { timeout: 10_000 })
      .toMatchObject([{ title: "Flood", body: "On your route" }]);
    await app.weatherAlerts.refresh();

    app.phone.signal.set(false);
    const { weatherAlerts, locator, phone } = await app.relaunch();
    locator.hold("foreground");
    await locator.ask("foreground");
    await phone.vehicle.place(pass);
    await weatherAlerts.refresh();
    expect(weatherAlerts.state.outlook.alerts).toMatchObject([{ headline: "Flood", where: "here" }]);
    phone.clock.move(8 * 3_600_000);
    await weatherAlerts.refresh();
    expect(weatherAlerts.state.outlook.alerts).toEqual([]);
    expect(isCurrent(weatherAlerts.state.outlook, phone.clock.now())).toBe(false);
  });
});

describe("the radar", () => {
  test("fetches each tile once, caches no error page, and refuses what is not on offer", async () => {
    const { sky, url } = await weather();
    const get = (path: string) => supertest(url).get(`/api/weather/radar${path}`);
    const frame = (await get("")).body.frames[5];
    sky.health = "errorPage";
    await get(`/${frame}/2/2/1`).expect(502, { code: "weather.sourceDown", params: {} });
    sky.health = "well";
    sky.requests.length = 0;
    await Promise.all([1, 2, 3].map(() => get(`/${frame}/2/2/1`).expect(200).expect("Content-Type", "image/png")));
    const boxes = sky.requests.flatMap((request) => new URL(request, sky.url).searchParams.getAll("BBOX"));
    expect(boxes.map((box) => box.split(",").map(Math.round))).toEqual([[0, 0, 10_018_754, 10_018_754]]);
    await get(`/${frame + 1}/2/2/1`).expect(404);
    for (const tile of ["15/0/0", "2/4/0", "2/x/0"]) await get(`/${frame}/${tile}`).expect(400);
    await supertest(url).get("/api/weather/alerts?bbox=1,2&language=en").expect(400);
  });

  test("shows the newest frame first, and keeps its last frames on the phone when the source or the signal goes", async () => {
    const { sky, url } = await weather();
    const app = await testPhone(url);
    const films = new Set();
    app.radar.store.subscribe((state) => state.film && films.add(state.film.frames));
    await app.radar.show(["7/68/44"]);
    const { film } = app.radar.state;
    expect([...films]).toEqual([film.frames.slice(-1), film.frames]);
    expect(film.frames.length).toBeGreaterThanOrEqual(9);
    sky.health = "down";
    await app.radar.show(["7/69/44"]);
    expect(app.radar.state).toMatchObject({ film, problem: { code: "weather.sourceDown" } });

    app.phone.signal.set(false);
    const { radar, device } = await app.relaunch();
    await radar.show(["7/68/44"]);
    expect(radar.state).toMatchObject({ film, problem: { code: "common.unreachable" } });
    expect(await device.files.size(radarTilePath(film.frames[0], "7/68/44"))).toBeGreaterThan(100);
  });

  test("reads WMS 1.1.1, and leaves the forecast out", () => {
    const xml = `<WMT_MS_Capabilities version="1.1.1"><Capability><Layer><SRS>EPSG:4326 EPSG:3857</SRS>
      <LatLonBoundingBox minx="5" miny="45" maxx="15" maxy="55"/><Layer><Name>r</Name><Dimension name="time"/>
      <Extent name="time">2030-01-01T10:00Z, 2030-01-01T10:15Z/2030-01-01T12:00Z/PT15M</Extent>
      </Layer></Layer></Capability></WMT_MS_Capabilities>`;
    const at = (time: string) => Date.parse(`2030-01-01T${time}Z`);
    expect(readWmsLayer(Buffer.from(xml), "r", at("10:40"))).toMatchObject({
      version: "1.1.1",
      bbox: [55, 45, 15, 5],
      frames: ["10:00", "10:15", "10:30"].map(at),
    });
    expect(() => readWmsLayer(Buffer.from(xml), "snow", at("10:40"))).toThrow("no layer snow");
  });
});

test("the operator's settings are read, and wrong ones named", () => {
  expect(
    readWeatherSources({
      RADAR_WMS: "https://wms.example/ows?key=1#met:rain",
      ALERT_FEEDS: "AT=https://a.example/?id=1 https://b.example/",
    }),
  ).toMatchObject({
    radar: { url: "https://wms.example/ows?key=1", layer: "met:rain" },
    alertFeeds: [{ country: "AT", url: "https://a.example/?id=1" }, { url: "https://b.example/" }],
  });
  for (const gap of [",", ", ", "; "])
    expect(
      readWeatherSources({ ALERT_FEEDS: `https://a.example/?at=1,2${gap}FR=https://b.example/` }).alertFeeds,
    ).toEqual([{ url: "https://a.example/?at=1,2" }, { country: "FR", url: "https://b.example/" }]);
  expect(readWeatherSources({ RADAR_WMS: "", ALERT_AREAS_FILE: " ", WEATHER_REFRESH_S: " " })).toEqual({
    alertFeeds: [],
    refreshS: 60,
  });
  expect(() => readWeatherSources({ RADAR_WMS: "https://wms.example/" })).toThrow("RADAR_WMS");
  expect(() => readWeatherSources({ ALERT_FEEDS: "QQ=https://a.example/" })).toThrow("ALERT_FEEDS");
});
