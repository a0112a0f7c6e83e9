import { readCapMessage } from "@twotrack/backend/services/weather/cap";
import { mapParameters, readWmsLayer } from "@twotrack/backend/services/weather/wms";
import { childrenOf, parseXml } from "@twotrack/backend/services/weather/xml";
import { radarIndexSchema, weatherAlertSchema } from "@twotrack/core/contract/weather";
import fc from "fast-check";
import { expect, test } from "vitest";
import { exportedGpx } from "../../dev/standins/exchange";
import { capXml, polygonXml } from "../../dev/weather/capXml";
import { gpxText, parseGpx } from "../support/gpx";
import { cases, damagedXml, valueOrRefusal } from "./damage";

test("a damaged GPX file is refused in words, or is read as something that can be exported again", () => {
  const point = (tag) =>
    `<${tag} lat="46.5" lon="11.25"><ele>1200.5</ele><time>2026-05-01T10:00:00Z</time><name>Höhe</name></${tag}>`;
  const sound = gpxText(
    `${point("wpt")}<rte>${point("rtept")}</rte><trk><trkseg>${point("trkpt").repeat(3)}</trkseg></trk>`,
  );
  const property = fc.asyncProperty(damagedXml(sound), fc.nat(1000), async (text, shift) => {
    // The comment moves the border between two slices through the file.
    const read = await valueOrRefusal(() => parseGpx(text.replace("\n<wpt", `<!--${" ".repeat(7200 + shift)}--><wpt`)));
    if (read) expect(await parseGpx(exportedGpx(read))).toEqual(JSON.parse(JSON.stringify(read)));
  });
  return fc.assert(property, cases(400));
});

/** The operator's log gets the message, so it must be one that somebody wrote. */
function valueOrComplaint(read) {
  try {
    return read();
  } catch (error) {
    expect(String(error), error.stack).toMatch(/^Error/);
    return null;
  }
}

test("a damaged CAP message is turned down, or gives alerts that phones accept", () => {
  const hole = "<geocode><valueName>EXCLUDE_POLYGON</valueName><value>46.1,11.1 46.2,11.1 46.2,11.2</value></geocode>";
  const area = `<areaDesc>Valley</areaDesc>${polygonXml([47, 46, 12, 11])}<circle>46,11 5</circle>${hole}`;
  const sound = capXml({ id: "a", type: "Update", replaces: "b", area, texts: { en: ["Gusts"], de: ["Böen"] } });
  const values = ["46,11 1e999", "90,180 20000", ", , ,", "46, 47, 48,", "46,5,11,5 47,5,11,5 47,5,12,5"];
  const property = fc.property(damagedXml(sound, values), (xml) => {
    const message = valueOrComplaint(() => childrenOf(parseXml(Buffer.from(xml)), "alert").map(readCapMessage)[0]);
    for (const { areas, ...told } of Object.values(message?.infos ?? {}).flat()) {
      const alert = {
        ...told,
        id: "a",
        areaName: "",
        wholeCountry: false,
        shapes: areas.flatMap(({ shapes }) => shapes),
      };
      expect(weatherAlertSchema.safeParse(alert).error).toBeUndefined();
    }
  });
  fc.assert(property, cases(400));
});

test.each(["46, 47, 48,", "46,5,11,5 47,6,11,5 48,7,12,5"])(
  "the polygon %s is placed nowhere, not somewhere else",
  (polygon) => {
    const xml = capXml({ id: "a", area: `<polygon>${polygon}</polygon>`, texts: { en: ["Gusts"] } });
    expect(readCapMessage(parseXml(Buffer.from(xml)).alert[0]).infos.en[0].areas[0].shapes).toEqual([]);
  },
);

test("damaged WMS capabilities are turned down, or give past frames that phones accept", () => {
  const now = Date.parse("2030-01-01T11:00Z");
  const sound = `<WMS_Capabilities version="1.3.0"><Capability><Layer><CRS>EPSG:3857</CRS>
    <BoundingBox CRS="EPSG:4326" minx="45" miny="5" maxx="55" maxy="15"/><Layer><Name>rain</Name>
    <Dimension name="time">2030-01-01T09:00Z,2030-01-01T10:00Z/2030-01-01T12:00Z/PT5M</Dimension>
    </Layer></Layer></Capability></WMS_Capabilities>`;
  const periods = ["P", "PT0S", "PT0.0001S", "P99999999Y", "PT-5M", "PT1.5H1.5M"].map(
    (period) => `1960-01-01/current/${period}`,
  );
  const property = fc.property(damagedXml(sound, periods), (xml) => {
    const layer = valueOrComplaint(() => readWmsLayer(Buffer.from(xml), "rain", now));
    for (const frame of layer ? radarIndexSchema.parse({ ...layer, checkedAt: now, failing: false }).frames : []) {
      expect(frame).toBeLessThanOrEqual(now);
      expect(Date.parse(mapParameters("rain", layer.version, frame, { z: 2, x: 1, y: 1 }).TIME)).toBe(frame);
    }
  });
  fc.assert(property, cases(400));
});
