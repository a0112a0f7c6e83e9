import { bboxSchema } from "@twotrack/core/contract/basics";
import { RADAR_TILE_PIXELS } from "@twotrack/core/contract/weather";
import type { Bbox } from "@twotrack/core/geo/bbox";
import type { Tile } from "@twotrack/core/geo/tiles";
import { parse as parseDuration, toSeconds } from "iso8601-duration";
import { attributeOf, childrenOf, type Element, parseXml, textOf } from "./xml";

const MOST_FRAMES = 10;
const FRAME_GAP_MS = 10 * 60_000;
const MOST_STEPS = 200;
const MERCATOR = "EPSG:3857";
const EQUATOR_M = 2 * Math.PI * 6_378_137;

export interface WmsLayer {
  version: string;
  /** The latest that lie in the past, the oldest first. */
  frames: number[];
  bbox: Bbox;
  credit: string;
}

/** The layer, and then those that it inherits from. */
function lineageOf(parent: Element | undefined, name: string): Element[] {
  for (const layer of childrenOf(parent, "Layer")) {
    const inner = lineageOf(layer, name);
    if (inner.length > 0 || textOf(layer, "Name") === name) return [...inner, layer];
  }
  return [];
}

function periodMs(period: string): number {
  try {
    return toSeconds(parseDuration(period), new Date(0)) * 1000;
  } catch (cause) {
    throw new Error(`The period ${period} is no ISO 8601 duration`, { cause });
  }
}

/** One value of a time dimension: an instant, or start/end/period. */
function instantsUpTo(now: number, value: string): number[] {
  const [first, last = first, period] = value.trim().split("/");
  const start = Date.parse(first);
  const end = Math.min(/^(current|present)$/i.test(last) ? now : Date.parse(last), now);
  const stepMs = (period?.startsWith("P") && periodMs(period)) || FRAME_GAP_MS;
  const steps = Math.floor((end - start) / stepMs);
  return Array.from({ length: Math.min(steps + 1, MOST_STEPS) }, (_, back) =>
    Math.floor(start + (steps - back) * stepMs),
  ).filter((instant) => instant >= 0);
}

/** The newest, and the first of every ten minutes, so that most frames stay the same from one look to the next. */
function framesOf(dimension: string, now: number): number[] {
  const all = [...new Set(dimension.split(",").flatMap((value) => instantsUpTo(now, value)))].sort((a, b) => a - b);
  const slot = (index: number): number => Math.floor(all[index] / FRAME_GAP_MS);
  return all.filter((_, index) => index === all.length - 1 || slot(index) !== slot(index - 1)).slice(-MOST_FRAMES);
}

function boundsOf(layer: Element): number[][] {
  const numbers = (box: Element, names: string): number[] =>
    names.split(" ").map((name) => Number(attributeOf(box, name)));
  const sides = ["northBoundLatitude", "southBoundLatitude", "eastBoundLongitude", "westBoundLongitude"];
  return [
    ...childrenOf(layer, "EX_GeographicBoundingBox").map((box) => sides.map((side) => Number(textOf(box, side)))),
    ...childrenOf(layer, "LatLonBoundingBox").map((box) => numbers(box, "maxy miny maxx minx")),
    // In WMS 1.3.0 this system has the latitude as its x.
    ...childrenOf(layer, "BoundingBox")
      .filter((box) => attributeOf(box, "CRS") === "EPSG:4326")
      .map((box) => numbers(box, "maxx minx maxy miny")),
  ];
}

/** From the capabilities of WMS 1.3.0 or 1.1.1. */
export function readWmsLayer(capabilities: Uint8Array, name: string, now: number): WmsLayer {
  const document = parseXml(capabilities);
  const [root] = [...childrenOf(document, "WMS_Capabilities"), ...childrenOf(document, "WMT_MS_Capabilities")];
  const lineage = lineageOf(childrenOf(root, "Capability")[0], name);
  if (lineage.length === 0) throw new Error(`It lists no layer ${name}`);
  const inherited = (...names: string[]): Element[] =>
    lineage.flatMap((layer) => names.flatMap((each) => childrenOf(layer, each)));
  if (!inherited("CRS", "SRS").some((system) => textOf(system).includes(MERCATOR)))
    throw new Error(`${name} is not offered in ${MERCATOR}`);
  const time = inherited("Extent", "Dimension").find((each) => attributeOf(each, "name").toLowerCase() === "time");
  const frames = framesOf(textOf(time), now);
  if (frames.length === 0) throw new Error(`${name} has no times in the past`);
  return {
    version: attributeOf(root, "version"),
    frames,
    bbox: bboxSchema.catch([90, -90, 180, -180]).parse(lineage.flatMap(boundsOf)[0]),
    credit: textOf(inherited("Attribution")[0] ?? childrenOf(root, "Service")[0], "Title"),
  };
}

export function wmsRequest(base: string, parameters: Record<string, string | number>): string {
  const url = new URL(base);
  for (const [name, value] of Object.entries({ SERVICE: "WMS", ...parameters }))
    url.searchParams.set(name, String(value));
  return url.href;
}

export function mapParameters(
  name: string,
  version: string,
  frame: number,
  { z, x, y }: Tile,
): Record<string, string | number> {
  const metres = (tiles: number): number => (tiles / 2 ** z - 0.5) * EQUATOR_M;
  return {
    REQUEST: "GetMap",
    VERSION: version,
    LAYERS: name,
    STYLES: "",
    [version === "1.3.0" ? "CRS" : "SRS"]: MERCATOR,
    BBOX: [metres(x), -metres(y + 1), metres(x + 1), -metres(y)].join(),
    WIDTH: RADAR_TILE_PIXELS,
    HEIGHT: RADAR_TILE_PIXELS,
    FORMAT: "image/png",
    TRANSPARENT: "TRUE",
    TIME: new Date(frame).toISOString().replace(".000", ""),
  };
}
