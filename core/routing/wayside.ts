import type { MapReader } from "../cells/reader";
import { CELL_ZOOM, cellNumber } from "../cells/sheets";
import type { Poi, ProtectedArea } from "../contract/places";
import type { Span } from "../contract/route";
import { bboxAround, bboxHolds, bboxOf, widened } from "../geo/bbox";
import { type BoxSearch, boxSearch } from "../geo/boxSearch";
import type { MeasuredLine } from "../geo/line";
import { distanceM, type LatLon, type LinePoint, RADIANS } from "../geo/point";
import { ringsHold } from "../geo/polygon";
import { distinctTiles, type Tile, tileAt, tileBbox, tilesIn } from "../geo/tiles";
import { getOrMake } from "../work/collections";
import type { Pace } from "../work/pace";
import type { Finding } from "./findings";
import { merged } from "./spans";

export const SUPPLY_REACH_M = 2000;
const PROBE_STEP_M = 50;

/** Fuel, water or camping. One that the route comes by twice is listed twice. */
export interface Supply extends Poi {
  kind: Exclude<Poi["kind"], "viewpoint">;
  atM: number;
  offM: number;
}

export interface Wayside {
  supplies: Supply[];
  protectedAreas: Finding[];
  withoutMap: Span[];
}

/** A line at even steps. */
export interface Probes {
  points: LinePoint[];
  stepM: number;
}

/** The probes from `first` up to `end`, which lie in one cell. */
interface Visit {
  cell: Tile;
  first: number;
  end: number;
}

export async function probesOf(line: MeasuredLine, pace: Pace): Promise<Probes> {
  const steps = Math.ceil(line.lengthM / PROBE_STEP_M) || 1;
  const stepM = line.lengthM / steps;
  const points: LinePoint[] = [];
  for (let i = 0; i <= steps; i++) if (points.push(line.pointAt(i * stepM)) % 500 === 0) await pace();
  return { points, stepM };
}

function visitsOf({ points }: Probes): Visit[] {
  const visits: Visit[] = [];
  for (let first = 0, end = 1; first < points.length; first = end++) {
    const cell = tileAt(points[first], CELL_ZOOM);
    const bbox = tileBbox(cell);
    while (end < points.length && bboxHolds(bbox, points[end])) end++;
    visits.push({ cell, first, end });
  }
  return visits;
}

function spanOf({ points, stepM }: Probes, first: number, end: number): Span {
  return { fromM: Math.max(first - 0.5, 0) * stepM, toM: Math.min(end - 0.5, points.length - 1) * stepM };
}

/** An outline can have thousands of points, so it is asked again only where the line comes to it. */
function spansInside({ rings }: ProtectedArea, probes: Probes, { first, end }: Visit): Span[] {
  const { points } = probes;
  const bounds = bboxOf(rings.flat());
  let sidesIn: BoxSearch | undefined;
  let inside: boolean | undefined;
  const spans: Span[] = [];
  for (let i = first; i < end; i++) {
    if (!bboxHolds(bounds, points[i])) {
      inside = undefined;
      continue;
    }
    sidesIn ??= boxSearch(rings.flatMap((ring) => ring.map((to, at) => bboxOf([ring.at(at - 1) ?? to, to]))));
    if (inside === undefined || sidesIn(bboxOf([points[i - 1], points[i]])).length > 0)
      inside = ringsHold(rings, points[i]);
    if (inside) spans.push(spanOf(probes, i, i + 1));
  }
  return merged(spans, () => true);
}

/** The nearest probe of each time that the line comes within reach. */
function passesBy(place: LatLon, { points }: Probes, visits: Visit[]): number[] {
  const [north, south, east, west] = bboxAround(place, SUPPLY_REACH_M);
  const lonScale = Math.cos(place.lat * RADIANS);
  const degreesPerStep = (((north - south) / 2) * PROBE_STEP_M) / SUPPLY_REACH_M;
  const passes: number[] = [];
  let [latest, nearest] = [-Infinity, Infinity];
  for (const { first, end } of visits) {
    for (let i = first; i < end; i++) {
      const { lat, lon } = points[i];
      const outside = Math.max(lat - north, south - lat, (lon - east) * lonScale, (west - lon) * lonScale);
      if (outside > 0) {
        i += Math.floor(outside / degreesPerStep);
        continue;
      }
      const squared = (lat - place.lat) ** 2 + ((lon - place.lon) * lonScale) ** 2;
      const isNewPass = i - latest > SUPPLY_REACH_M / PROBE_STEP_M;
      latest = i;
      if (!isNewPass && squared >= nearest) continue;
      passes[passes.length - (isNewPass ? 0 : 1)] = i;
      nearest = squared;
    }
  }
  return passes;
}

function suppliesAt(poi: Poi, probes: Probes, visits: Visit[]): Supply[] {
  const { kind } = poi;
  if (kind === "viewpoint") return [];
  return passesBy(poi, probes, visits)
    .map((i) => ({ ...poi, kind, atM: i * probes.stepM, offM: distanceM(poi, probes.points[i]) }))
    .filter(({ offM }) => offM <= SUPPLY_REACH_M);
}

/** What lies beside and round a line, whether or not it follows a trail. */
export async function waysideOf(reader: MapReader, probes: Probes, pace: Pace): Promise<Wayside> {
  const withoutMap: Span[] = [];
  const areas = new Map<number, Finding[]>();
  const visitsNear = new Map<number, Visit[]>();
  const cellsNear: Tile[] = [];
  for (const visit of visitsOf(probes)) {
    const { cell, first, end } = visit;
    if (!(await reader.graph(cell))) withoutMap.push(spanOf(probes, first, end));
    for (const area of (await reader.places(cell))?.protectedAreas ?? []) {
      const found = getOrMake(areas, area.osmId, () => []);
      for (const span of spansInside(area, probes, visit))
        found.push({ ...span, kind: "protected", blocks: false, name: area.name ?? undefined });
      await pace();
    }
    for (const near of tilesIn(widened(bboxOf(probes.points.slice(first, end)), SUPPLY_REACH_M), CELL_ZOOM)) {
      getOrMake(visitsNear, cellNumber(near), () => []).push(visit);
      cellsNear.push(near);
    }
    await pace();
  }

  const supplies: Supply[] = [];
  for (const cell of distinctTiles(cellsNear)) {
    for (const poi of (await reader.places(cell))?.pois ?? []) {
      supplies.push(...suppliesAt(poi, probes, visitsNear.get(cellNumber(cell)) ?? []));
      await pace();
    }
  }
  return {
    supplies: supplies.sort((a, b) => a.atM - b.atM),
    protectedAreas: [...areas.values()].flatMap((found) => merged(found, () => true)),
    withoutMap: merged(withoutMap, () => true),
  };
}
