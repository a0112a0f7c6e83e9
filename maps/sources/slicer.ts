import type { Tags } from "@twotrack/core/cells/graphFormat";
import { CELL_ZOOM, cellNumber } from "@twotrack/core/cells/sheets";
import { type Bbox, bboxOf, widened } from "@twotrack/core/geo/bbox";
import { metresPerPoint, TILE_POINTS } from "@twotrack/core/geo/camera";
import { type Tile, tilesIn } from "@twotrack/core/geo/tiles";
import { wayClassOf } from "@twotrack/core/routing/ways";
import { getOrMake } from "@twotrack/core/work/collections";
import {
  type Classified,
  classifyArea,
  classifyLine,
  classifyMiddle,
  classifyNode,
  firstZoomOf,
} from "../osm/classify";
import type { Extract, OsmRelation, OsmWay } from "../osm/extract";
import { type NodeStore, type OsmNode, pickRows, STEPS_PER_DEGREE } from "../osm/nodeStore";
import type { Slice } from "./slice";

/** A way with the rows of its nodes, which are looked up only once. */
interface Located {
  way: OsmWay;
  rows: number[];
}

interface Share {
  cell: Tile;
  /** Something lies in the cell itself, and not only in its margin. */
  inhabited: boolean;
  points: OsmNode[];
  ways: Set<Located>;
  relations: OsmRelation[];
}

const MARGIN_M = 500;

/** A label matters as far off as the widest tile that carries it is wide. */
function reachOf(label: Classified | undefined, [lat, , lon]: Bbox): number {
  return label
    ? TILE_POINTS * metresPerPoint({ center: { lat, lon }, zoom: Math.max(firstZoomOf(label), CELL_ZOOM) })
    : MARGIN_M;
}

function bboxOfWays(ways: Located[], nodes: NodeStore): Bbox | undefined {
  const { lats, lons } = nodes.columns;
  let [north, south, east, west] = [-Infinity, Infinity, -Infinity, Infinity];
  for (const { rows } of ways) {
    for (const row of rows) {
      if (row < 0) continue;
      north = Math.max(north, lats[row]);
      south = Math.min(south, lats[row]);
      east = Math.max(east, lons[row]);
      west = Math.min(west, lons[row]);
    }
  }
  return north < south ? undefined : ([north, south, east, west].map((steps) => steps / STEPS_PER_DEGREE) as Bbox);
}

function isArea(tags: Tags): boolean {
  return classifyArea(tags).length > 0 || classifyMiddle(tags) !== undefined;
}

function shareOut({ nodes, ways, relations }: Extract): Share[] {
  const shares = new Map<number, Share>();
  const located = new Map<OsmWay, Located>();
  const locate = (way: OsmWay): Located =>
    getOrMake(located, way, () => ({ way, rows: [...way.refs].map((ref) => nodes.rowOf(ref)) }));
  const shareOf = (cell: Tile): Share =>
    getOrMake(shares, cellNumber(cell), () => ({ cell, inhabited: false, points: [], ways: new Set(), relations: [] }));
  function reachedFrom(bbox: Bbox | undefined, label: Classified | undefined): Share[] {
    if (!bbox) return [];
    for (const cell of tilesIn(bbox, CELL_ZOOM)) shareOf(cell).inhabited = true;
    return [...tilesIn(widened(bbox, reachOf(label, bbox)), CELL_ZOOM)].map(shareOf);
  }

  for (const node of nodes.tagged.values()) {
    const label = classifyNode(node.tags ?? {});
    if (label) for (const share of reachedFrom(bboxOf([node]), label)) share.points.push(node);
  }
  for (const way of ways.values()) {
    if (!way.tags || !(wayClassOf(way.tags) || isArea(way.tags) || classifyLine(way.tags))) continue;
    for (const share of reachedFrom(bboxOfWays([locate(way)], nodes), classifyMiddle(way.tags)))
      share.ways.add(locate(way));
  }
  for (const relation of relations) {
    const { tags = {} } = relation;
    if (!tags.type?.startsWith("restriction") && !isArea(tags)) continue;
    const members = relation.members
      .flatMap(({ type, ref }) => (type === "way" ? (ways.get(ref) ?? []) : []))
      .map(locate);
    for (const share of reachedFrom(bboxOfWays(members, nodes), classifyMiddle(tags))) {
      share.relations.push(relation);
      for (const member of members) share.ways.add(member);
    }
  }
  return [...shares.values()];
}

function sliceOf({ points, ways, relations }: Share, nodes: NodeStore, taken: Uint8Array): Slice {
  const distinct: number[] = [];
  const tagged = new Set(points);
  for (const { way, rows } of ways) {
    for (const row of rows) {
      if (taken[row] !== 0) continue;
      taken[row] = 1;
      distinct.push(row);
    }
    for (const node of way.tags?.highway ? [...way.refs].map((ref) => nodes.tagged.get(ref)) : [])
      if (node) tagged.add(node);
  }
  for (const row of distinct) taken[row] = 0;
  return {
    nodes: pickRows(nodes.columns, new Int32Array(distinct).sort()),
    tagged: [...tagged],
    ways: [...ways].map(({ way }) => way),
    relations,
  };
}

/** Each slice is made only when asked for, so that they are never all in memory. */
export function slicesOf(extract: Extract): { cell: Tile; inhabited: boolean; make: () => Slice }[] {
  const taken = new Uint8Array(extract.nodes.columns.ids.length);
  return shareOut(extract).map((share) => ({
    cell: share.cell,
    inhabited: share.inhabited,
    make: () => sliceOf(share, extract.nodes, taken),
  }));
}
