import FlatQueue from "flatqueue";
import { UNITS_PER_DEGREE } from "../cells/graphFormat";
import { METRES_PER_DEGREE, RADIANS } from "../geo/point";
import type { Pace } from "../work/pace";
import { NODE_BITS, NODE_MASK, type SearchCell, type SearchSpace } from "./searchSpace";
import type { Snap } from "./snap";
import { type Stretch, stretchLengthM, wholeArc } from "./stretch";

const NOTHING = -1;
/** Costs start here, because 0 marks a node not yet reached. */
const FIRST_COST = 1;
/** A waypoint this near a junction is on it, and so on every trail that meets there. */
const AT_JUNCTION_M = 1;
/** A gate for destination traffic only is passed when going round is further than this. */
const LIMITED_GATE_COST = 50_000;
const NODES_PER_SLICE = 1500;

/** The part of a waypoint's own edge that a route drives. */
interface Tail {
  cost: number;
  stretches: Stretch[];
}

function arcAt({ graph, edge, alongM }: Snap, backward: boolean, node?: number): { whole: Stretch; atM: number } {
  const whole = wholeArc(graph, graph.arcAlong(edge, backward, node));
  return { whole, atM: backward ? whole.toM - alongM : alongM };
}

function tailOf(stretch: Stretch, rate: number): Tail {
  const lengthM = stretchLengthM(stretch);
  return lengthM < AT_JUNCTION_M
    ? { cost: 0, stretches: [] }
    : { cost: lengthM * Math.abs(rate), stretches: [stretch] };
}

/** A* from one place on a trail to another, opening cells as it comes to them. */
export class Search {
  private readonly queue = new FlatQueue<number>();
  private readonly departures = new Map<number, Tail>();
  private readonly arrivals = new Map<number, Tail>();
  private best = { cost: Infinity, last: NOTHING, stretches: [] as Stretch[] };
  private readonly goalX: number;
  private readonly goalY: number;
  private readonly metresPerX: number;
  private readonly metresPerY = METRES_PER_DEGREE / UNITS_PER_DEGREE;

  constructor(
    private readonly space: SearchSpace,
    private readonly from: Snap,
    private readonly to: Snap,
  ) {
    this.goalX = to.point.lon * UNITS_PER_DEGREE;
    this.goalY = to.point.lat * UNITS_PER_DEGREE;
    // Scaled for a latitude further from the equator than the route will go, so that the estimate stays low.
    const farthestLat = Math.max(Math.abs(from.point.lat), Math.abs(to.point.lat)) + 1;
    this.metresPerX = this.metresPerY * Math.cos(farthestLat * RADIANS);
  }

  /** Null when there is no way. */
  async run(pace: Pace): Promise<Stretch[] | null> {
    await this.space.permitAround(this.from);
    await this.space.permitAround(this.to);
    for (const backward of [false, true]) {
      this.depart(backward);
      this.expectArrival(backward);
    }
    while (this.queue.length > 0) {
      const portal = this.settleSome();
      if (portal !== NOTHING) await this.cross(portal);
      await pace();
    }
    return this.best.cost < Infinity ? this.retrace() : null;
  }

  private depart(backward: boolean): void {
    const { from, to, space } = this;
    const { graph, edge } = from;
    const { whole, atM } = arcAt(from, backward);
    const tail = tailOf({ ...whole, fromM: atM }, space.costing.rateOfArc(graph, whole.arc));
    const node = tail.stretches.length ? graph.columns.arcTo[whole.arc] : graph.startOf(edge, !backward);
    const cell = space.open(graph);
    if (this.reach(cell, node, FIRST_COST + tail.cost, NOTHING)) this.departures.set(cell.base | node, tail);

    if (graph.cell !== to.graph.cell || edge !== to.edge) return;
    const toM = arcAt(to, backward).atM;
    const { cost, stretches } = tailOf({ ...whole, fromM: atM, toM }, space.costing.rateShortOfEnd(graph, whole.arc));
    if (toM >= atM && FIRST_COST + cost < this.best.cost)
      this.best = { cost: FIRST_COST + cost, last: NOTHING, stretches };
  }

  private expectArrival(backward: boolean): void {
    const { graph, edge } = this.to;
    for (const node of graph.guisesOf(graph.startOf(edge, backward))) {
      const { whole, atM } = arcAt(this.to, backward, node);
      const tail = tailOf({ ...whole, toM: atM }, this.space.costing.rateShortOfEnd(graph, whole.arc));
      const id = this.space.open(graph).base | node;
      if (tail.cost < (this.arrivals.get(id)?.cost ?? Infinity)) this.arrivals.set(id, tail);
    }
  }

  private reach(cell: SearchCell, node: number, cost: number, cameFrom: number, cameBy: number = NOTHING): boolean {
    if (cost >= (cell.cost[node] || Infinity)) return false;
    cell.cost[node] = cost;
    cell.cameFrom[node] = cameFrom;
    cell.cameBy[node] = cameBy;
    const { nodeX, nodeY } = cell.graph.columns;
    const east = (nodeX[node] - this.goalX) * this.metresPerX;
    const north = (nodeY[node] - this.goalY) * this.metresPerY;
    this.queue.push(cell.base | node, cost + Math.sqrt(east * east + north * north));
    return true;
  }

  /** Settles nodes until the slice or the search ends, or until one is a portal, which it returns. */
  private settleSome(): number {
    const { queue, arrivals, space } = this;
    for (let left = NODES_PER_SLICE; left > 0; left--) {
      if ((queue.peekValue() ?? Infinity) >= this.best.cost) queue.clear();
      const id = queue.pop();
      if (id === undefined) break;
      const cell = space.cells[id >> NODE_BITS];
      const node = id & NODE_MASK;
      const { graph, rates, cost: costs } = cell;
      const cost = costs[node];
      if (cost < 0) continue;
      costs[node] = -cost;

      const tail = arrivals.get(id);
      if (tail && cost + tail.cost < this.best.cost)
        this.best = { cost: cost + tail.cost, last: id, stretches: tail.stretches };

      const { nodeFirstArc, arcTo, arcEdge, arcKind, edgeLengthM, portalCell } = graph.columns;
      for (let arc = nodeFirstArc[node], end = nodeFirstArc[node + 1]; arc < end; arc++) {
        const next = arcTo[arc];
        if (costs[next] < 0) continue;
        const rate = rates[arcKind[arc]] || space.costing.rateOfArc(graph, arc);
        if (rate === Infinity) continue;
        const lengthM = edgeLengthM[arcEdge[arc]];
        this.reach(
          cell,
          next,
          cost + (rate > 0 ? lengthM * rate : this.limitCost(cell, arc) - lengthM * rate),
          id,
          arc,
        );
      }
      if (node < portalCell.length) return id;
    }
    return NOTHING;
  }

  private limitCost({ graph, permitted }: SearchCell, arc: number): number {
    if (permitted.has(graph.columns.arcEdge[arc])) return 0;
    return this.space.costing.rateShortOfEnd(graph, arc) > 0 ? LIMITED_GATE_COST : Infinity;
  }

  private async cross(portal: number): Promise<void> {
    const here = { cell: this.space.cells[portal >> NODE_BITS], node: portal & NODE_MASK };
    const there = await this.space.across(here);
    if (there) this.reach(there.cell, there.node, -here.cell.cost[here.node], portal);
  }

  private retrace(): Stretch[] {
    const stretches = [...this.best.stretches];
    for (let id = this.best.last; id !== NOTHING;) {
      const { graph, cameBy, cameFrom } = this.space.cells[id >> NODE_BITS];
      const node = id & NODE_MASK;
      if (cameBy[node] !== NOTHING) stretches.push(wholeArc(graph, cameBy[node]));
      if (cameFrom[node] === NOTHING) stretches.push(...(this.departures.get(id)?.stretches ?? []));
      id = cameFrom[node];
    }
    return stretches.reverse();
  }
}
