import type { Tags } from "@twotrack/core/cells/graphFormat";
import { CELL_ZOOM, cellNumber } from "@twotrack/core/cells/sheets";
import { type Bbox, bboxOf, widened } from "@twotrack/core/geo/bbox";
import { metresPerPoint, TILE_POINTS } from "@twotrack/core/geo/camera";
import { type Tile, tilesIn } from "@twotrack/core/geo/tiles";
import { wayClassOf } from "@twotrack/core/routing/ways";
import { getOrMake, sumOf } from "@twotrack/core/work/collections";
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

/** A way with the rows of those of its nodes that the extract has, which are looked up only once. */
interface Located {
  way: OsmWay;
  rows: Int32Array;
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

/** Each way may be located once. All rows lie in one array, which the garbage collector need not look into. */
function locator({ nodes, ways }: Extract): (way: OsmWay) => Located {
  const all = new Int32Array(sumOf(ways.values(), ({ refs }) => refs.length));
  let end = 0;
  return (way) => {
    const start = end;
    for (let i = 0; i < way.refs.length; i++) {
      const row = nodes.rowOf(way.refs[i]);
      if (row >= 0) all[end++] = row;
    }
    return { way, rows: all.subarray(start, end) };
  };
}

function bboxOfWays(ways: Located[], nodes: NodeStore): Bbox | undefined {
  const { lats, lons } = nodes.columns;
  let north = -Infinity;
  let south = Infinity;
  let east = -Infinity;
  let west = Infinity;
  for (const { rows } of ways) {
    for (let i = 0; i < rows.length; i++) {
      const lat = lats[rows[i]] / STEPS_PER_DEGREE;
      const lon = lons[rows[i]] / STEPS_PER_DEGREE;
      if (lat > north) north = lat;
      if (lat < south) south = lat;
      if (lon > east) east = lon;
      if (lon < west) west = lon;
    }
  }
  return north < south ? undefined : [north, south, east, west];
}

function isArea(tags: Tags): boolean {
  return classifyArea(tags).length > 0 || classifyMiddle(tags) !== undefined;
}

function wayIdsOf({ members }: OsmRelation): number[] {
  return members.filter(({ type }) => type === "way").map(({ ref }) => ref);
}

function shareOut(extract: Extract): Share[] {
  const { nodes, ways } = extract;
  const shares = new Map<number, Share>();
  const shareOf = (cell: Tile): Share =>
    getOrMake(shares, cellNumber(cell), () => ({ cell, inhabited: false, points: [], ways: new Set(), relations: [] }));
  const sharesIn = (bbox: Bbox): Share[] => Array.from(tilesIn(bbox, CELL_ZOOM), shareOf);
  function reachedFrom(bbox: Bbox | undefined, label: Classified | undefined): Share[] {
    if (!bbox) return [];
    const reached = sharesIn(widened(bbox, reachOf(label, bbox)));
    for (const share of reached.length === 1 ? reached : sharesIn(bbox)) share.inhabited = true;
    return reached;
  }

  for (const node of nodes.tagged.values()) {
    const label = classifyNode(node.tags ?? {});
    if (label) for (const share of reachedFrom(bboxOf([node]), label)) share.points.push(node);
  }
  const relations = extract.relations.filter(({ tags = {} }) => tags.type?.startsWith("restriction") || isArea(tags));
  const memberIds = new Set(relations.flatMap(wayIdsOf));
  const locatedMembers = new Map<number, Located>();
  const locate = locator(extract);
  ways.forEach((way) => {
    const { id, tags } = way;
    const isShown = tags && (wayClassOf(tags) || isArea(tags) || classifyLine(tags));
    if (!isShown && !memberIds.has(id)) return;
    const located = locate(way);
    if (memberIds.has(id)) locatedMembers.set(id, located);
    if (!isShown) return;
    for (const share of reachedFrom(bboxOfWays([located], nodes), classifyMiddle(tags))) share.ways.add(located);
  });
  for (const relation of relations) {
    const members = wayIdsOf(relation).flatMap((id) => locatedMembers.get(id) ?? []);
    for (const share of reachedFrom(bboxOfWays(members, nodes), classifyMiddle(relation.tags ?? {}))) {
      share.relations.push(relation);
      for (const member of members) share.ways.add(member);
    }
  }
  return [...shares.values()];
}

function sliceOf({ points, ways, relations }: Share, nodes: NodeStore, taken: Uint8Array): Slice {
  const distinct = new Int32Array(sumOf(ways, ({ rows }) => rows.length));
  let count = 0;
  const tagged = new Set(points);
  for (const { way, rows } of ways) {
    const isHighway = Boolean(way.tags?.highway);
    for (let i = 0; i < rows.length; i++) {
      const row = rows[i];
      if (!taken[row]) distinct[count++] = row;
      taken[row] = 1;
      const node = isHighway && nodes.taggedAt(row);
      if (node) tagged.add(node);
    }
  }
  for (let i = 0; i < count; i++) taken[distinct[i]] = 0;
  return {
    nodes: pickRows(nodes.columns, distinct.subarray(0, count)),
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
