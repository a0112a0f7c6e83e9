import type { TrailGraph } from "../cells/graph";
import type { LinePoint } from "../geo/point";

/** A drive along an arc, or part of one. Metres count from the arc's start. */
export interface Stretch {
  graph: TrailGraph;
  arc: number;
  fromM: number;
  toM: number;
}

export function wholeArc(graph: TrailGraph, arc: number): Stretch {
  return { graph, arc, fromM: 0, toM: graph.columns.edgeLengthM[graph.columns.arcEdge[arc]] };
}

export function stretchLengthM({ fromM, toM }: Stretch): number {
  return toM - fromM;
}

export function stretchPoints({ graph, arc, fromM, toM }: Stretch): LinePoint[] {
  const edge = graph.columns.arcEdge[arc];
  const line = graph.line(edge);
  const storedM = graph.columns.edgeLengthM[edge] || 1;
  const { backward } = graph.facts(arc);
  const onLine = (metres: number): number => (backward ? 1 - metres / storedM : metres / storedM) * line.lengthM;
  return line.slice(onLine(fromM), onLine(toM));
}
