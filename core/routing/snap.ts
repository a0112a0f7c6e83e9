import type { TrailGraph } from "../cells/graph";
import type { MapReader } from "../cells/reader";
import { CELL_ZOOM } from "../cells/sheets";
import { bboxAround } from "../geo/bbox";
import type { LineMatch } from "../geo/line";
import type { LatLon } from "../geo/point";
import { tilesIn } from "../geo/tiles";

/** A place on a trail. */
export interface Snap extends LineMatch {
  graph: TrailGraph;
  edge: number;
  point: LatLon;
}

export type EdgeTest = (graph: TrailGraph, edge: number) => boolean;

/** The nearest place on each trail within the radius, nearest first. */
export async function trailsNear(reader: MapReader, place: LatLon, radiusM: number): Promise<Snap[]> {
  const bbox = bboxAround(place, radiusM);
  const snaps: Snap[] = [];
  for (const cell of tilesIn(bbox, CELL_ZOOM)) {
    const graph = await reader.graph(cell);
    if (!graph) continue;
    for (const edge of graph.edgesIn(bbox)) {
      const line = graph.line(edge);
      const { alongM, offM } = line.match(place);
      if (offM > radiusM) continue;
      snaps.push({
        graph,
        edge,
        offM,
        alongM: Math.min(alongM, graph.columns.edgeLengthM[edge]),
        point: line.pointAt(alongM),
      });
    }
  }
  return snaps.sort((a, b) => a.offM - b.offM);
}

/** Looks close by first, since in a town a wide circle holds a thousand edges. */
export async function nearestTrail(
  reader: MapReader,
  place: LatLon,
  reachM: number,
  wanted: EdgeTest,
): Promise<Snap | undefined> {
  for (let radiusM = 8; ; radiusM *= 5) {
    const snaps = await trailsNear(reader, place, Math.min(radiusM, reachM));
    const nearest = snaps.find(({ graph, edge }) => wanted(graph, edge));
    if (nearest || radiusM >= reachM) return nearest;
  }
}
