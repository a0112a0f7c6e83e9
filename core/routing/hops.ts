import type { TrailGraph } from "../cells/graph";
import { KIND_BACKWARD } from "../cells/graphFormat";
import { type NearbyTrails, type Trail, trailOf, type TrailPlace } from "./nearbyTrails";

/** The last step of a short drive. Its metres count along the edge as drawn, so `toM` may be the smaller. */
export interface Hop {
  trail: Trail;
  fromM: number;
  toM: number;
  /** The whole drive's length. */
  totalM: number;
  before: Hop | undefined;
}

function hopAlong(trail: Trail, fromM: number, toM: number, before?: Hop): Hop {
  return { trail, fromM, toM, before, totalM: (before?.totalM ?? 0) + Math.abs(toM - fromM) };
}

/** Every short drive from one place, by any way and in any direction: what was driven need not be allowed. */
export class Hops {
  /** By trail: the drives along the whole of it. */
  private readonly entering = new Map<number, Hop[]>();

  constructor(
    private readonly nearby: NearbyTrails,
    private readonly from: TrailPlace,
    private readonly limitM: number,
  ) {
    this.goOn(hopAlong(from, from.alongM, 0), true);
    this.goOn(hopAlong(from, from.alongM, from.graph.columns.edgeLengthM[from.edge]), false);
  }

  /** The shortest of them that ends there. */
  to(place: TrailPlace): Hop | undefined {
    let best = place.id === this.from.id ? hopAlong(place, this.from.alongM, place.alongM) : undefined;
    for (const { fromM, before } of this.entering.get(place.id) ?? []) {
      const hop = hopAlong(place, fromM, place.alongM, before);
      if (!best || hop.totalM < best.totalM) best = hop;
    }
    return best && best.totalM <= this.limitM ? best : undefined;
  }

  private goOn(hop: Hop, backward: boolean): void {
    if (hop.totalM > this.limitM) return;
    const { graph, edge } = hop.trail;
    const node = graph.startOf(edge, !backward);
    const { portalCell, portalKey } = graph.columns;
    if (node >= portalCell.length) return this.leave(graph, node, hop);
    const neighbour = this.nearby.graphOf(portalCell[node]);
    const portal = neighbour?.portalFrom(graph.cell, portalKey[node]);
    if (neighbour && portal !== undefined) this.leave(neighbour, portal, hop);
  }

  private leave(graph: TrailGraph, node: number, before: Hop): void {
    const { nodeFirstArc, arcEdge, arcKind, kindFlags, edgeLengthM } = graph.columns;
    for (let arc = nodeFirstArc[node]; arc < nodeFirstArc[node + 1]; arc++) {
      const trail = trailOf(graph, arcEdge[arc]);
      if (trail.id === before.trail.id) continue;
      const backward = (kindFlags[arcKind[arc]] & KIND_BACKWARD) !== 0;
      const lengthM = edgeLengthM[trail.edge];
      const hop = hopAlong(trail, backward ? lengthM : 0, backward ? 0 : lengthM, before);
      const known = this.entering.get(trail.id) ?? [];
      if (known.some(({ fromM, totalM }) => fromM === hop.fromM && totalM <= hop.totalM)) continue;
      this.entering.set(trail.id, known.concat(hop));
      this.goOn(hop, backward);
    }
  }
}
