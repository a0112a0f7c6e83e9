import { readFileSync } from "node:fs";
import { join } from "node:path";
import { readCapMessage } from "@twotrack/backend/services/weather/cap";
import { readWmsLayer } from "@twotrack/backend/services/weather/wms";
import { parseXml } from "@twotrack/backend/services/weather/xml";
import { ringsHold } from "@twotrack/core/geo/polygon";
import { outlookFor } from "@twotrack/core/weather/outlook";
import { afterEach, expect, onTestFinished, test, vi } from "vitest";
import { testServer } from "../support/server";
import { alertReport, serveDocuments } from "../support/weather";

const server = await testServer();
const file = (name: string) => readFileSync(join(process.env.REAL_DATA_DIR, "weather", `${name}.xml`));
afterEach(() => void vi.useRealTimers());

/** What a driver would have seen at that instant, by place. */
async function alertsOf(name: string, country: string, instant: string, language: string) {
  const url = `${await serveDocuments({ "/feed": file(name) })}/feed`;
  const node = await server.addNode({ weather: { alertFeeds: [{ country, url }], refreshS: 0 } });
  onTestFinished(node.stop);
  vi.useFakeTimers({ toFake: ["Date"], now: Date.parse(instant) });
  const report = await alertReport(node.url, language);
  expect(report.feeds).toMatchObject([{ failing: false }]);
  return (lat: number, lon: number) => outlookFor(report, { lat, lon }, [], Date.now()).alerts;
}

test("eight languages, and polygons with holes", async () => {
  const at = await alertsOf("dwd-update-8lang-holes", "DE", "2023-06-23T10:30Z", "en");
  const alerts = at(51.59, 9.92);
  expect(alerts).toMatchObject([
    { where: "here", headline: expect.stringMatching(/heavy rain/i), severity: "moderate" },
  ]);
  expect(alerts[0].shapes.some(({ outline }) => ringsHold([outline], { lat: 51.696, lon: 10.42 }))).toBe(true);
  expect([...at(51.696, 10.42), ...at(48.14, 11.58)]).toEqual([]);
});

test("a polygon with no area falls back on its geocode", async () => {
  const at = await alertsOf("dwd-update-de", "DE", "2022-08-26T20:30Z", "en");
  expect(at(51.25, 14.68)).toMatchObject([
    {
      where: "country",
      headline: "Amtliche WARNUNG vor STARKEM GEWITTER",
      areaName: "Gemeinde Hohendubrau",
      expires: Date.parse("2022-08-26T21:00Z"),
    },
  ]);
});

test("several polygons in one area", async () => {
  const at = await alertsOf("ireland-alert", "IE", "2022-12-07T12:00Z", "de");
  expect(at(53.42, -7.94)).toMatchObject([
    {
      where: "here",
      headline: "Ice warning for Ireland",
      sender: "Met Éireann",
      onset: Date.parse("2022-12-08T00:00Z"),
    },
  ]);
  expect(at(54.6, -5.93)).toEqual([]);
});

test("geocodes alone", async () => {
  const at = await alertsOf("meteofrance-geocode-only", "FR", "2022-08-10T18:00Z", "de");
  expect(at(44.1, 6.2)).toMatchObject([
    { where: "country", headline: "Moderate thunderstorm warning", areaName: expect.stringContaining("Hautes Alpes") },
  ]);
  expect(at(45.07, 7.69)).toEqual([]);
});

test("an Atom feed with an entry for each area", async () => {
  const at = await alertsOf("meteoalarm-atom-france", "FR", "2022-12-08T01:00Z", "en");
  expect(at(45.9, 6.6)).toMatchObject([
    { headline: "Moderate avalanches warning", areaName: expect.stringContaining("Haute Savoie, Savoie, Isere") },
  ]);
});

test("a cancellation warns of nothing, and names what it ends", () => {
  expect(readCapMessage(parseXml(file("mowas-cancel-9lang")).alert[0])).toMatchObject({
    replaces: ["mow.DE-HE-KS-SE106-20250313-106-000"],
    infos: { en: [], de: [] },
  });
  const asAlert = Buffer.from(String(file("mowas-cancel-9lang")).replace(">Cancel<", ">Alert<"));
  expect(readCapMessage(parseXml(asAlert).alert[0]).infos.de).toMatchObject([
    {
      description: expect.stringContaining('"Probealarm - Land Hessen"'),
      instruction: expect.stringContaining("Lokalradio.\nEs"),
    },
  ]);
});

test("a capabilities document with hundreds of layers", () => {
  const { frames, bbox, version } = readWmsLayer(
    file("wms-dwd-1.3.0"),
    "dwd:Niederschlagsradar",
    Date.parse("2025-10-20T15:17Z"),
  );
  expect(frames.map((frame) => new Date(frame).toISOString().slice(11, 16)).join(" ")).toBe(
    "13:50 14:00 14:10 14:20 14:30 14:40 14:50 15:00 15:10 15:15",
  );
  expect([version, bbox.map(Math.round)]).toEqual(["1.3.0", [56, 46, 19, 1]]);
});
