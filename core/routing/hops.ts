import type { ArcFacts, TrailGraph } from "../cells/graph";
import { KIND_BACKWARD } from "../cells/graphFormat";
import { isAgainstTraffic, isClosedToAll, isFootpath } from "./access";
import { Costing } from "./costs";
import { type NearbyTrails, type Trail, trailId, type TrailPlace } from "./nearbyTrails";

/** The last step of a short drive. Its metres count along the edge as drawn, so `toM` may be the smaller. */
export interface Hop extends Trail {
  fromM: number;
  toM: number;
  /** The whole drive's length. */
  totalM: number;
  /** That of its metres, of which unlikely ones weigh more. */
  weight: number;
  rate: number;
  before: Hop | undefined;
}

/** Where a road has a pavement or an oncoming lane beside it, a line that fits both was on the road. */
function unlikeliness({ way, backward, turn }: ArcFacts): number {
  if (isAgainstTraffic(way, backward)) return 1.7;
  return isFootpath(way) ? 1.4 : turn.vehicle ? 1.2 : isClosedToAll(way) ? 1.1 : 1;
}

/** Noise, or a corner that a sparse line cuts, must not be enough to put a drive on a few metres of footpath. */
const TOLL_M = 120;

/** For going on to a way that is more unlikely than the last. */
const tollM = (rateBefore: number, rate: number): number => (rate > rateBefore ? TOLL_M * (rate - rateBefore) : 0);

/** Every short drive from one place, by any way and in any direction: what was driven need not be allowed. */
export class Hops {
  private readonly costing = new Costing(unlikeliness);
  /** The likeliest drive along the whole of a trail, by twice its id, and one more when backward. */
  private readonly through = new Map<number, Hop>();
  private first: Hop[] = [];
  private limitM = 0;
  private metreWeight = 1;
  private rateBefore = 1;

  constructor(private readonly nearby: NearbyTrails) {}

  /** The more a plain metre weighs, the shorter the detour that is likelier than an unlikely way. */
  startFrom(place: TrailPlace, limitM: number, rateBefore: number, metreWeight: number): void {
    const { graph, edge, alongM } = place;
    this.through.clear();
    this.limitM = limitM;
    this.metreWeight = metreWeight;
    this.rateBefore = rateBefore;
    this.first = [false, true].map((backward) => {
      const arc = graph.arcAlong(edge, backward);
      const rate = this.costing.rateOfArc(graph, arc);
      const hop = this.hopAlong(place, alongM, backward ? 0 : graph.columns.edgeLengthM[edge], rate);
      this.goOn(hop, arc);
      return hop;
    });
  }

  /** The likeliest of them that ends there. */
  to(place: TrailPlace): Hop | undefined {
    const { id, fromM } = this.first[0];
    const { alongM } = place;
    let best =
      place.id === id ? this.hopAlong(place, fromM, alongM, this.first[alongM < fromM ? 1 : 0].rate) : undefined;
    for (let backward = 0; backward < 2; backward++) {
      const whole = this.through.get(2 * place.id + backward);
      const hop = whole && this.hopAlong(place, whole.fromM, alongM, whole.rate, whole.before);
      if (hop && (!best || hop.weight < best.weight)) best = hop;
    }
    return best && best.totalM <= this.limitM ? best : undefined;
  }

  private hopAlong({ id, graph, edge }: Trail, fromM: number, toM: number, rate: number, before?: Hop): Hop {
    const lengthM = toM > fromM ? toM - fromM : fromM - toM;
    const totalM = before ? before.totalM + lengthM : lengthM;
    const weight =
      (before ? before.weight + tollM(before.rate, rate) : tollM(this.rateBefore, rate)) +
      lengthM * (this.metreWeight + rate - 1);
    return { id, graph, edge, fromM, toM, totalM, weight, rate, before };
  }

  private goOn(hop: Hop, arc: number): void {
    if (hop.totalM > this.limitM) return;
    const { graph } = hop;
    const { arcTo, portalCell, portalKey } = graph.columns;
    const node = arcTo[arc];
    if (node >= portalCell.length) return this.leave(graph, node, hop);
    const neighbour = this.nearby.graphOf(portalCell[node]);
    const portal = neighbour?.portalFrom(graph.cell, portalKey[node]);
    if (neighbour && portal !== undefined) this.leave(neighbour, portal, hop);
  }

  private leave(graph: TrailGraph, node: number, before: Hop): void {
    const { nodeFirstArc, arcEdge, arcKind, kindFlags, edgeLengthM } = graph.columns;
    for (let arc = nodeFirstArc[node]; arc < nodeFirstArc[node + 1]; arc++) {
      const edge = arcEdge[arc];
      const id = trailId(graph, edge);
      if (id === before.id) continue;
      const backward = (kindFlags[arcKind[arc]] & KIND_BACKWARD) !== 0;
      const lengthM = edgeLengthM[edge];
      const rate = this.costing.rateOfArc(graph, arc);
      const hop = this.hopAlong({ id, graph, edge }, backward ? lengthM : 0, backward ? 0 : lengthM, rate, before);
      const key = backward ? 2 * id + 1 : 2 * id;
      if (hop.weight >= (this.through.get(key)?.weight ?? Infinity)) continue;
      this.through.set(key, hop);
      this.goOn(hop, arc);
    }
  }
}
