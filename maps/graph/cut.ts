import { CELL_ZOOM, cellNumber } from "@twotrack/core/cells/sheets";
import { bboxEncloses, bboxesMeet, widened } from "@twotrack/core/geo/bbox";
import { between } from "@twotrack/core/geo/point";
import { type Tile, tileAt, tileBbox } from "@twotrack/core/geo/tiles";
import { sumOf } from "@twotrack/core/work/collections";
import { IdIndex } from "../osm/idIndex";
import type { Trail, TrailNode } from "../osm/trails";

export interface Vertex extends TrailNode {
  /** Set where the trail crosses the border. `id` is then the key that both cells know the crossing by. */
  neighbour?: number;
}

export interface Edge {
  trail: Trail;
  vertices: Vertex[];
}

interface Crossing {
  at: TrailNode;
  leaves: number;
  enters: number;
}

/** Each border that a segment crosses, in order. Every cell works this out alike, so their portals agree. */
function* crossingsOf(from: TrailNode, to: TrailNode, first: Tile, last: Tile): Generator<Crossing> {
  const id = Math.min(from.id, to.id) * 2 ** 17 + (Math.abs(Math.max(from.id, to.id)) % 2 ** 17);
  for (let cell = first; cell.x !== last.x || cell.y !== last.y;) {
    const [north, south, east, west] = tileBbox(cell);
    const stepX = Math.sign(last.x - cell.x);
    const stepY = Math.sign(last.y - cell.y);
    const shareX = stepX ? ((stepX > 0 ? east : west) - from.lon) / (to.lon - from.lon) : Infinity;
    const shareY = stepY ? ((stepY > 0 ? south : north) - from.lat) / (to.lat - from.lat) : Infinity;
    const next = shareX <= shareY ? { ...cell, x: cell.x + stepX } : { ...cell, y: cell.y + stepY };
    yield {
      at: { ...between(from, to, Math.min(shareX, shareY)), id },
      leaves: cellNumber(cell),
      enters: cellNumber(next),
    };
    cell = next;
  }
}

function portalAt({ id, lat, lon }: TrailNode, neighbour: number): Vertex {
  return { id, lat, lon, neighbour };
}

function runsInside({ nodes }: Trail, cell: number): Vertex[][] {
  const runs: Vertex[][] = [[]];
  let before = tileAt(nodes[0], CELL_ZOOM);
  for (let i = 0; i < nodes.length; i++) {
    const here = tileAt(nodes[i], CELL_ZOOM);
    if (cellNumber(before) !== cellNumber(here)) {
      for (const { at, leaves, enters } of crossingsOf(nodes[i - 1], nodes[i], before, here)) {
        if (enters === cell) runs.push([portalAt(at, leaves)]);
        if (leaves === cell) runs[runs.length - 1].push(portalAt(at, enters));
      }
    }
    if (cellNumber(here) === cell) runs[runs.length - 1].push(nodes[i]);
    before = here;
  }
  return runs.filter((run) => run.length > 1);
}

function runsOf(trails: Trail[], cell: Tile): Edge[] {
  const bbox = tileBbox(cell);
  // Within a hair of the border, only a node's own cell says on which side it lies.
  const near = widened(bbox, 1);
  const runs: Edge[] = [];
  for (const trail of trails) {
    if (bboxEncloses(bbox, trail.bbox)) runs.push({ trail, vertices: trail.nodes });
    else if (bboxesMeet(near, trail.bbox))
      for (const vertices of runsInside(trail, cellNumber(cell))) runs.push({ trail, vertices });
  }
  return runs;
}

/** The id of each vertex of each run in turn. A portal's is NaN, which equals no other. */
function idsOf(runs: Edge[]): Float64Array {
  const ids = new Float64Array(sumOf(runs, ({ vertices }) => vertices.length));
  let count = 0;
  for (const { vertices } of runs)
    for (const { id, neighbour } of vertices) ids[count++] = neighbour === undefined ? id : NaN;
  return ids;
}

/** Marks each id that occurs more than once. */
function repeatsIn(ids: Float64Array): Uint8Array {
  const index = new IdIndex(ids);
  const repeats = new Uint8Array(ids.length);
  for (let row = 0; row < ids.length; row++) {
    const last = Number.isNaN(ids[row]) ? row : index.rowOf(ids[row]);
    if (last > row) repeats[row] = repeats[last] = 1;
  }
  return repeats;
}

function cutAtJunctions(runs: Edge[], isShared: Uint8Array): Edge[] {
  const edges: Edge[] = [];
  let passed = 0;
  for (const { trail, vertices } of runs) {
    for (let first = 0, last = 1; last < vertices.length; last++) {
      if (last < vertices.length - 1 && !isShared[passed + last] && !vertices[last].tags) continue;
      edges.push({ trail, vertices: vertices.slice(first, last + 1) });
      first = last;
    }
    passed += vertices.length;
  }
  return edges;
}

/** Cuts trails at the cell's border, at junctions, and at gates and other obstacles. */
export function edgesInside(trails: Trail[], cell: Tile): Edge[] {
  const runs = runsOf(trails, cell);
  return cutAtJunctions(runs, repeatsIn(idsOf(runs)));
}
