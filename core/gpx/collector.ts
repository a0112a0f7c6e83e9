import { AppError } from "../contract/error";
import type { Described, GpxDocument, GpxPoint, GpxRoute, GpxTrack } from "./document";
import type { XmlListener } from "./slices";
import type { Attributes } from "./xml";

const POINT_PARTS = ["ele", "time", "name", "desc", "sym"];
/** What is read inside each element. Anything else is passed over, with all that it holds. */
const PARTS = new Map(
  Object.entries({
    gpx: ["metadata", "name", "desc", "wpt", "rte", "trk"],
    metadata: ["name", "desc"],
    trk: ["trkseg", "name", "desc"],
    trkseg: ["trkpt"],
    rte: ["rtept", "name", "desc"],
    trkpt: POINT_PARTS,
    wpt: POINT_PARTS,
    rtept: [...POINT_PARTS, "extensions"],
    extensions: ["RoutePointExtension", "rpt"],
    RoutePointExtension: ["rpt"],
  }),
);
const IGNORED = "";

/** Unlike `Number` alone, it takes neither a blank nor "0x10" for a number. */
function decimal(text: string): number {
  const value = parseFloat(text);
  return value === Number(text) ? value : NaN;
}

function coordinate(text: string = "", limit: number, code: string): number {
  const value = decimal(text);
  if (value >= -limit && value <= limit) return value;
  throw new AppError(code, { value: text.slice(0, 24) });
}

/** GPX times are in UTC unless they name a zone. */
function instant(text: string): number {
  const iso = text.trim().replace(" ", "T");
  // `Date.parse` would guess at 01/02/2026.
  if (iso[4] !== "-") return NaN;
  return Date.parse(iso.endsWith("Z") || !/T[\d:.]+$/.test(iso) ? iso : `${iso}Z`);
}

/** Gathers a document from its elements, whatever their order and prefixes. */
export class GpxCollector implements XmlListener {
  readonly document: GpxDocument = { tracks: [], routes: [], waypoints: [] };
  pointCount = 0;
  private readonly path: string[] = [];
  private line: GpxPoint[] = [];
  private point: GpxPoint = { lat: 0, lon: 0 };
  private track: GpxTrack = { segments: [] };
  private route: GpxRoute = { points: [] };

  constructor(private readonly anyVersion: boolean) {}

  open(tag: string, attributes: Attributes | undefined): void {
    const { path } = this;
    const name = tag.slice(tag.indexOf(":") + 1);
    if (path.length === 0) this.checkVersion(attributes?.version?.trim());
    else if (!PARTS.get(path[path.length - 1])?.includes(name)) return void path.push(IGNORED);
    path.push(name);
    switch (name) {
      case "trkpt":
      case "rtept":
        return void this.line.push((this.point = this.pointAt(attributes)));
      case "wpt":
        return void this.document.waypoints.push((this.point = this.pointAt(attributes)));
      case "rpt":
        return void (this.point.shaping ??= []).push(this.pointAt(attributes));
      case "trkseg":
        return void (this.line = []);
      case "trk":
        return void (this.track = { segments: [] });
      case "rte":
        return void (this.route = { points: (this.line = []) });
    }
  }

  close(text: string): void {
    const name = this.path.pop();
    if (name === "ele") {
      const ele = decimal(text);
      if (Math.abs(ele) < 1e6) this.point.ele = ele;
    } else if (name === "time") {
      const t = instant(text);
      if (!Number.isNaN(t)) this.point.t = t;
    } else if (name === "name" || name === "desc") {
      if (text.trim()) this.described()[name] = text.trim();
    } else if (name === "sym" && text.trim()) this.point.sym = text.trim();
    else if (name === "trkseg" && this.line.length > 0) this.track.segments.push(this.line);
    else if (name === "trk" && this.track.segments.length > 0) this.document.tracks.push(this.track);
    else if (name === "rte" && this.line.length > 0) this.document.routes.push(this.route);
  }

  private described(): Described {
    const parent = this.path.at(-1);
    if (parent === "gpx" || parent === "metadata") return this.document;
    return parent === "trk" ? this.track : parent === "rte" ? this.route : this.point;
  }

  private checkVersion(version: string | undefined): void {
    if (version !== "1.1" && !this.anyVersion)
      throw version ? new AppError("gpx.version", { version: version.slice(0, 24) }) : new AppError("gpx.noVersion");
  }

  private pointAt(attributes: Attributes | undefined): GpxPoint {
    this.pointCount++;
    return {
      lat: coordinate(attributes?.lat, 90, "gpx.latitude"),
      lon: coordinate(attributes?.lon, 180, "gpx.longitude"),
    };
  }
}
