import XMLBuilder from "fast-xml-builder";
import type { LatLon } from "../geo/point";
import type { GpxDocument, GpxPoint } from "./document";

const HEAD = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Twotrack" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxx="http://www.garmin.com/xmlschemas/GpxExtensions/v3">`;
const NOT_IN_XML = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;
/** The schema's dates run from the year 1, and JavaScript writes those after 9999 in a form of its own. */
const [FIRST_INSTANT, LAST_INSTANT] = [Date.parse("0001-01-01T00:00:00Z"), Date.parse("9999-12-31T23:59:59Z")];

const builder = new XMLBuilder();

/** The schema's decimals have no exponent. */
function decimal(value: number): string {
  return value !== 0 && Math.abs(value) < 1e-6 ? value.toFixed(12) : String(value);
}

function position({ lat, lon }: LatLon): string {
  return `lat="${decimal(lat)}" lon="${decimal(lon === 180 ? -180 : lon)}"`;
}

function labels({ name, desc, sym }: Pick<GpxPoint, "name" | "desc" | "sym">): string {
  const clean = (text?: string): string | undefined => text?.replace(NOT_IN_XML, "") || undefined;
  return name || desc || sym ? builder.build({ name: clean(name), desc: clean(desc), sym: clean(sym) }) : "";
}

function pointElement(tag: string, point: GpxPoint): string {
  const { ele, t = NaN, shaping } = point;
  let parts = ele === undefined ? "" : `<ele>${decimal(ele)}</ele>`;
  if (t >= FIRST_INSTANT && t <= LAST_INSTANT) parts += `<time>${new Date(t).toISOString().replace(".000", "")}</time>`;
  parts += labels(point);
  if (shaping && tag === "rtept") {
    const points = shaping.map((place) => `<gpxx:rpt ${position(place)}/>`).join("");
    parts += `<extensions><gpxx:RoutePointExtension>${points}</gpxx:RoutePointExtension></extensions>`;
  }
  return `<${tag} ${position(point)}${parts ? `>${parts}</${tag}>` : "/>"}`;
}

/** The lines of the file, to be joined by line breaks. */
export function* gpxLines({
  waypoints = [],
  routes = [],
  tracks = [],
  ...about
}: Partial<GpxDocument>): Generator<string> {
  yield HEAD;
  yield `<metadata>${labels(about)}</metadata>`;
  for (const point of waypoints) yield pointElement("wpt", point);
  for (const route of routes) {
    yield `<rte>${labels(route)}`;
    for (const point of route.points) yield pointElement("rtept", point);
    yield "</rte>";
  }
  for (const track of tracks) {
    yield `<trk>${labels(track)}`;
    for (const segment of track.segments) {
      yield "<trkseg>";
      for (const point of segment) yield pointElement("trkpt", point);
      yield "</trkseg>";
    }
    yield "</trk>";
  }
  yield "</gpx>\n";
}
