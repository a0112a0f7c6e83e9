import { CELL_ZOOM, cellNumber } from "@twotrack/core/cells/sheets";
import type { Bbox } from "@twotrack/core/geo/bbox";
import { between } from "@twotrack/core/geo/point";
import { type Tile, tileAt, tileBbox } from "@twotrack/core/geo/tiles";
import { sumOf } from "@twotrack/core/work/collections";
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

function runsInside({ nodes }: Trail, cell: number): Vertex[][] {
  const runs: Vertex[][] = [[]];
  const tiles = nodes.map((node) => tileAt(node, CELL_ZOOM));
  nodes.forEach((node, i) => {
    if (i > 0 && cellNumber(tiles[i - 1]) !== cellNumber(tiles[i])) {
      for (const { at, leaves, enters } of crossingsOf(nodes[i - 1], node, tiles[i - 1], tiles[i])) {
        if (enters === cell) runs.push([{ ...at, neighbour: leaves }]);
        if (leaves === cell) runs[runs.length - 1].push({ ...at, neighbour: enters });
      }
    }
    if (cellNumber(tiles[i]) === cell) runs[runs.length - 1].push(node);
  });
  return runs.filter((run) => run.length > 1);
}

function liesWithin(inner: Bbox, outer: Bbox): boolean {
  return inner[0] < outer[0] && inner[1] > outer[1] && inner[2] < outer[2] && inner[3] > outer[3];
}

/** The ids of the nodes that are passed more than once. Sorting finds them far sooner than counting in a Map. */
function sharedNodes(runs: Edge[]): Set<number> {
  const ids = new Float64Array(sumOf(runs, ({ vertices }) => vertices.length));
  let count = 0;
  runs.forEach(({ vertices }) => {
    for (const { id, neighbour } of vertices) if (neighbour === undefined) ids[count++] = id;
  });
  const sorted = ids.subarray(0, count).sort();
  return new Set(sorted.filter((id, i) => i > 0 && id === sorted[i - 1]));
}

/** Cuts trails at the cell's border, at junctions, and at gates and other obstacles. */
export function edgesInside(trails: Trail[], cell: Tile): Edge[] {
  const bbox = tileBbox(cell);
  const runs = trails.flatMap((trail) => {
    const inside = liesWithin(trail.bbox, bbox) ? [trail.nodes] : runsInside(trail, cellNumber(cell));
    return inside.map((vertices) => ({ trail, vertices }));
  });
  const shared = sharedNodes(runs);
  const edges: Edge[] = [];
  runs.forEach(({ trail, vertices }) => {
    for (let first = 0, last = 1; last < vertices.length; last++) {
      if (last < vertices.length - 1 && !shared.has(vertices[last].id) && !vertices[last].tags) continue;
      edges.push({ trail, vertices: vertices.slice(first, last + 1) });
      first = last;
    }
  });
  return edges;
}
