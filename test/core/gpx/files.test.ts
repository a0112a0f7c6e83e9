import { GpxCollector } from "@twotrack/core/gpx/collector";
import { readGpx } from "@twotrack/core/gpx/read";
import { SlicedXml } from "@twotrack/core/gpx/slices";
import { flatOut } from "@twotrack/core/work/pace";
import fc from "fast-check";
import { expect, test } from "vitest";
import { exportedGpx } from "../../../dev/standins/exchange";
import { gpxText, parseGpx, trackText } from "../../support/gpx";
import { importOnHermes } from "../../support/hermes";

const POINT = '<wpt lat="1" lon="2"/>';
const MANY = Array.from({ length: 3000 }, (_, i) => ({ lat: 42 + i / 1e4, lon: 1.5 }));
const AWKWARD = `<?xml version="1.0"?><!-- <gpx> --><!DOCTYPE gpx>
<g:gpx version='1.1'><g:trk><g:trkseg/><g:trkseg>
<g:trkpt lon = " 2 " lat='+1.5'><g:time>2027-06-01T11:00:00+02:00</g:time><g:ele> 12.5 </g:ele></g:trkpt>
<!-- <g:trkpt lat="9" lon="9"></g:trkpt><g:trkpt lat="9" lon="9"></g:trkpt> -->
<g:trkpt lat="1e-7" lon="2"><g:ele/><g:time>2027-06-01T09:00:01</g:time><g:extensions><x:ele>7</x:ele></g:extensions></g:trkpt>
</g:trkseg><?app x?><g:trkseg><g:trkpt lat="3" lon="4"><g:time>soon</g:time></g:trkpt></g:trkseg>
<g:name>Caf&#233; &amp;amp; <![CDATA[</g:trkpt> &amp;]]> 007</g:name></g:trk>
<g:rte><g:rtept lat="5" lon="6"><g:extensions><x:RoutePointExtension><x:rpt lat="5.1" lon="6"><x:Subclass>0</x:Subclass></x:rpt>
</x:RoutePointExtension></g:extensions><g:name>Via</g:name></g:rtept></g:rte>
<g:metadata><g:name>Tour</g:name><g:author><g:name>Club</g:name></g:author></g:metadata></g:gpx><!-- end -->\n`;
const AWKWARD_READ = {
  name: "Tour",
  waypoints: [],
  routes: [{ points: [{ lat: 5, lon: 6, name: "Via", shaping: [{ lat: 5.1, lon: 6 }] }] }],
  tracks: [
    {
      name: "Café &amp; </g:trkpt> &amp; 007",
      segments: [
        [
          { lat: 1.5, lon: 2, ele: 12.5, t: Date.UTC(2027, 5, 1, 9) },
          { lat: 1e-7, lon: 2, t: Date.UTC(2027, 5, 1, 9, 0, 1) },
        ],
        [{ lat: 3, lon: 4 }],
      ],
    },
  ],
};

function readInPieces(text: string, length: number) {
  const collector = new GpxCollector(false);
  const xml = new SlicedXml(collector);
  for (let i = 0; i < text.length; i += length) xml.write(text.slice(i, i + length));
  xml.end();
  return collector.document;
}

test("order, prefixes, comments and CDATA are read alike wherever the slices fall", () => {
  for (let length = 1; length <= AWKWARD.length; length += 1)
    expect(readInPieces(AWKWARD, length), `${length}`).toEqual(AWKWARD_READ);
});

test.each([
  ["crossed tags", gpxText('<wpt lat="1" lon="2"><name>a</wpt></name>')],
  ["a closing tag too many", gpxText(`${POINT}</trk>${POINT}`)],
  ["a second root", `${gpxText(POINT)}<gpx version="1.1">${POINT}</gpx>`],
  ["an empty second root", `${gpxText(POINT)}<gpx version="1.1"/>`],
  ["a bare ampersand", gpxText('<wpt lat="1" lon="2"><name>a & b</name></wpt>')],
  ["a repeated attribute", gpxText('<wpt lat="1" lat="1" lon="2"/>')],
  ["no end", gpxText(POINT).replace("</gpx>", "")],
])("%s is refused wherever the slices fall", (_, text) => {
  for (let length = 1; length <= text.length; length++)
    expect(() => readInPieces(text, length), `${length}`).toThrow("gpx.malformed");
});

test.each([
  ["", "gpx.empty"],
  ["PK\u0003\u0004 zipped", "gpx.notGpx"],
  ["<!DOCTYPE html><html><body>Sign in<br></body></html>", "gpx.notGpx"],
  [gpxText(POINT, "1.0"), "gpx.version"],
  [`<gpx>${POINT}</gpx>`, "gpx.noVersion"],
  [gpxText("<trk><trkseg/></trk>"), "gpx.noPoints"],
  [gpxText(`${"<a>".repeat(5000)}${"</a>".repeat(5000)}`), "gpx.tooDeep"],
  [gpxText(`<!--${"x".repeat(3e6)}`), "gpx.longText"],
  [`<html>${"<p>Text".repeat(99)}</html>`, "gpx.notGpx"],
  ...["91", "", "1,5", "0x10", "NaN", "1°"].map((lat) => [gpxText(`<wpt lat="${lat}" lon="2"/>`), "gpx.latitude"]),
  [gpxText('<wpt lat="1"/>'), "gpx.longitude"],
])("bad file %# is refused with its cause", (text, code) => expect(parseGpx(text)).rejects.toThrow(code));

test("damage deep in a long file is reported with its line", async () => {
  const lines = gpxText(trackText("Long", MANY)).split("\n");
  lines[2499] = '<trkpt lat="1" lon="2"><ele>1</time></trkpt>';
  await expect(parseGpx(lines.join("\r\n"))).rejects.toMatchObject({ params: { line: 2500 } });
});

test("sparing the parser alike points changes nothing that is read or refused", async () => {
  const point = (n) => `<trkpt lat="1.${n}" lon='-${n}'>\n <ele>${n}</ele><name>P ${n}</name><a1:b>2</a1:b></trkpt>\n`;
  const sound = `<trk><trkseg>${[1, 2, 3, 4].map(point).join("")}${'<trkpt lon="3" lat="4"/>'.repeat(3)}</trkseg></trk>`;
  const scrap = fc.constantFrom(
    "",
    ..."<>\"'&3=/? \t\r\nß",
    "&amp;",
    "<?a ",
    "?>",
    "-->",
    "]]>",
    "<a>",
    "</a>",
    point(9),
  );
  const edits = fc.array(fc.tuple(fc.nat(sound.length), fc.nat(3), scrap), { maxLength: 3 });
  const outcomeOf = (body) => parseGpx(gpxText(body)).catch(({ code, params }) => ({ code, params }));
  const named = [1, 2, 3, 4].map((n) => ({ lat: 1 + n / 10, lon: -n, ele: n, name: `P ${n}` }));
  expect((await outcomeOf(sound)).tracks[0].segments).toEqual([[...named, ...Array(3).fill({ lat: 4, lon: 3 })]]);
  const property = fc.asyncProperty(edits, async (changes) => {
    const xml = changes.reduce((text, [at, cut, put]) => text.slice(0, at) + put + text.slice(at + cut), sound);
    // Beside a comment, every point goes through the parser.
    expect(await outcomeOf(xml), xml).toEqual(await outcomeOf(`<!-- -->${xml}`));
  });
  await fc.assert(property, { seed: 5, numRuns: 3000, unbiased: true });
});

test("a point with thousands of attributes is read", async () => {
  const more = Array.from({ length: 20_000 }, (_, i) => `a${i}="1"`).join(" ");
  const { tracks } = await parseGpx(gpxText(`<trk><trkseg><trkpt lat="1" lon="2" ${more}/></trkseg></trk>`));
  expect(tracks[0].segments).toEqual([[{ lat: 1, lon: 2 }]]);
});

test("a file's own entities are not expanded", async () => {
  const text = `<!DOCTYPE gpx [<!ENTITY a "many">]><gpx version="1.1"><wpt lat="1" lon="2"><name>&a;</name></wpt></gpx>`;
  expect((await parseGpx(text)).waypoints[0].name).toBe("&a;");
});

test("a long file is read in slices, with progress, and can be cancelled", async () => {
  const bytes = Buffer.from(gpxText(trackText("Long", MANY)));
  const shares: number[] = [];
  expect((await parseGpx(bytes, { onProgress: (share) => shares.push(share) })).tracks[0].segments).toEqual([MANY]);
  expect(shares.length).toBeGreaterThan(5);
  expect(shares.at(-1)).toBe(1);
  await expect(readGpx(bytes, () => Promise.reject(new Error("cancelled")))).rejects.toThrow("cancelled");
});

test("other encodings are read, with only what Hermes has", async () => {
  const onHermes = await importOnHermes(new URL("../../../core/gpx/read.ts", import.meta.url));
  const text = (label) =>
    `<?xml version="1.0" encoding="${label}"?><gpx version="1.1"><wpt lat="1" lon="2"><name>Höhe</name></wpt></gpx>`;
  for (const bytes of [
    Buffer.from(text("ISO-8859-1"), "latin1"),
    Buffer.from(`\uFEFF${text("UTF-16")}`, "utf16le"),
    Buffer.from(text("UTF-16"), "utf16le").swap16(),
    Buffer.from(`\uFEFF${text("windows-1252")}`),
    Buffer.from(text("utf-16")),
  ])
    expect((await onHermes.readGpx(bytes, flatOut)).waypoints[0].name).toBe("Höhe");
  await expect(parseGpx(text("runes"))).rejects.toThrow("gpx.encoding");
});

test("an export reads back the same, in decimals that the schema allows", async () => {
  const text = exportedGpx(AWKWARD_READ);
  expect(await parseGpx(text)).toEqual(AWKWARD_READ);
  expect(text).not.toMatch(/\de-\d/);
  expect(exportedGpx({ waypoints: [{ lat: 0, lon: 180, name: "a\u0000\uD800b" }] })).toContain(
    'lon="-180"><name>ab</name>',
  );
});

test("any name stays text", () => {
  const piece = fc.constantFrom("<", ">", "&", "&amp;", "]]>", "</name>", '"', "'", "<!--", "ö", "🏔", "0", "$&");
  const property = fc.asyncProperty(fc.string({ unit: piece, minLength: 1 }), async (name) => {
    const read = await parseGpx(exportedGpx({ name, waypoints: [{ lat: 1, lon: 2, name }] }));
    expect([read.name, read.waypoints[0].name]).toEqual([name, name]);
  });
  return fc.assert(property, { seed: 7 });
});
