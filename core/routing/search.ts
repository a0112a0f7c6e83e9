import { ROLE_DEAD_END, ROLE_PASSAGE, UNITS_PER_DEGREE } from "../cells/graphFormat";
import { METRES_PER_DEGREE, RADIANS } from "../geo/point";
import type { Pace } from "../work/pace";
import { LOWEST_RATE } from "./costs";
import { Frontier, NOTHING } from "./frontier";
import { NODE_BITS, NODE_MASK, ROLE_EXIT, type SearchCell, type SearchSpace } from "./searchSpace";
import type { Snap } from "./snap";
import { type Stretch, stretchLengthM, wholeArc } from "./stretch";

/** Costs start here, because 0 marks a node not yet reached. */
const FIRST_COST = 1;
/** A waypoint this near a junction is on it, and so on every trail that meets there. */
const AT_JUNCTION_M = 1;
/** A gate for destination traffic only is passed when going round is further than 50 km. */
const LIMITED_GATE_COST = 50_000 * LOWEST_RATE;
const NODES_PER_SLICE = 2000;
const SLICE_ENDED = -2;

/** The part of a waypoint's own edge that a route drives. */
interface Tail {
  cost: number;
  stretches: Stretch[];
}

function arcAt({ graph, edge, alongM }: Snap, backward: boolean, node?: number): { whole: Stretch; atM: number } {
  const whole = wholeArc(graph, graph.arcAlong(edge, backward, node));
  return { whole, atM: backward ? whole.toM - alongM : alongM };
}

/** A* from one place on a trail to another, opening cells as it comes to them. Costs are whole numbers. */
export class Search {
  private readonly frontier: Frontier;
  private readonly departures = new Map<number, Tail>();
  private readonly arrivals = new Map<number, Tail>();
  private best = { cost: Infinity, last: NOTHING, stretches: [] as Stretch[] };
  private readonly goalX: number;
  private readonly goalY: number;
  private readonly costPerX: number;
  private readonly costPerY = (LOWEST_RATE * METRES_PER_DEGREE) / UNITS_PER_DEGREE;
  private readonly expanders: ((node: number) => boolean)[] = [];

  constructor(
    private readonly space: SearchSpace,
    private readonly from: Snap,
    private readonly to: Snap,
  ) {
    this.goalX = Math.round(to.point.lon * UNITS_PER_DEGREE);
    this.goalY = Math.round(to.point.lat * UNITS_PER_DEGREE);
    // Scaled for a latitude further from the equator than the route will go, so that the estimate stays low.
    const farthestLat = Math.max(Math.abs(from.point.lat), Math.abs(to.point.lat)) + 1;
    this.costPerX = this.costPerY * Math.cos(farthestLat * RADIANS);
    const east = (from.point.lon - to.point.lon) * this.costPerX;
    const north = (from.point.lat - to.point.lat) * this.costPerY;
    this.frontier = new Frontier(0.99 * Math.hypot(east, north) * UNITS_PER_DEGREE);
  }

  /** Null when there is no way. */
  async run(pace: Pace): Promise<Stretch[] | null> {
    const { space } = this;
    for (const end of [this.from, this.to]) {
      space.openDeadEnd(end);
      await space.permitAround(end);
    }
    for (const backward of [false, true]) {
      this.depart(backward);
      this.expectArrival(backward);
    }
    for (let stop = this.expandSome(); stop !== NOTHING; stop = this.expandSome()) {
      if (stop !== SLICE_ENDED) {
        await space.openBeyond(space.cells[stop >> NODE_BITS], stop & NODE_MASK);
        this.leaveCell(stop);
      }
      await pace();
    }
    return this.best.cost < Infinity ? this.retrace() : null;
  }

  private tailOf(stretch: Stretch, rate: number): Tail {
    const lengthM = stretchLengthM(stretch);
    if (lengthM < AT_JUNCTION_M) return { cost: 0, stretches: [] };
    const cost = this.space.costing.isBlocked(stretch) ? Infinity : Math.round(lengthM * Math.abs(rate));
    return { cost, stretches: [stretch] };
  }

  private depart(backward: boolean): void {
    const { from, to, space } = this;
    const { graph, edge } = from;
    const { whole, atM } = arcAt(from, backward);
    const tail = this.tailOf({ ...whole, fromM: atM }, space.costing.rateOfArc(graph, whole.arc));
    const node = tail.stretches.length ? graph.columns.arcTo[whole.arc] : graph.startOf(edge, !backward);
    const cell = space.open(graph);
    if (this.enter(cell, node, FIRST_COST + tail.cost, NOTHING)) this.departures.set(cell.base | node, tail);

    if (graph.cell !== to.graph.cell || edge !== to.edge) return;
    const toM = arcAt(to, backward).atM;
    const direct = this.tailOf({ ...whole, fromM: atM, toM }, space.costing.rateShortOfEnd(graph, whole.arc));
    if (toM >= atM) this.arrive(NOTHING, FIRST_COST, direct);
  }

  private expectArrival(backward: boolean): void {
    const { graph, edge } = this.to;
    const cell = this.space.open(graph);
    for (const node of graph.guisesOf(graph.startOf(edge, backward))) {
      const { whole, atM } = arcAt(this.to, backward, node);
      const tail = this.tailOf({ ...whole, toM: atM }, this.space.costing.rateShortOfEnd(graph, whole.arc));
      if (tail.cost < (this.arrivals.get(cell.base | node)?.cost ?? Infinity))
        this.arrivals.set(cell.base | node, tail);
      cell.roles[node] = ROLE_EXIT;
    }
  }

  private arrive(last: number, costSoFar: number, { cost, stretches }: Tail): void {
    if (costSoFar + cost >= this.best.cost) return;
    this.best = { cost: costSoFar + cost, last, stretches };
    this.frontier.closeAt(this.best.cost);
  }

  /** Reaches a node from the start, or from the cell next door. It is expanded next. */
  private enter(cell: SearchCell, node: number, cost: number, cameFrom: number, cameBy: number = NOTHING): boolean {
    if (cost >= (cell.cost[node] || Infinity)) return false;
    cell.cost[node] = cost;
    cell.cameFrom[node] = cameFrom;
    cell.cameBy[node] = cameBy;
    cell.isWaiting[node] = 1;
    this.frontier.push(cell.base | node, 0);
    return true;
  }

  /** Works until the search ends, the slice ends, or a portal leads to a cell not yet open: it returns that portal. */
  private expandSome(): number {
    const { frontier, expanders, space } = this;
    for (let left = NODES_PER_SLICE; left > 0; left--) {
      const id = frontier.pop();
      if (id === NOTHING) return NOTHING;
      const expand = (expanders[id >> NODE_BITS] ??= this.expanderOf(space.cells[id >> NODE_BITS]));
      if (expand(id & NODE_MASK) && !this.leaveCell(id)) return id;
    }
    return SLICE_ENDED;
  }

  /**
   * The search's inner loop, bound to one cell's arrays. It follows each way from a node up to the next choice, and says
   * whether that node is an exit.
   */
  private expanderOf(cell: SearchCell): (node: number) => boolean {
    const { frontier, goalX, goalY, costPerX, costPerY } = this;
    const { graph, base, rates, arcKind, cost: costs, cameFrom, cameBy, isWaiting, roles } = cell;
    const { nodeX, nodeY, nodeFirstArc, arcTo, arcEdge, edgeLengthM } = graph.columns;
    const { costing } = this.space;
    const { sqrt } = Math;
    const portals = graph.columns.portalCell.length;
    const passages: number[] = [];
    return (first) => {
      if (!isWaiting[first]) return false;
      isWaiting[first] = 0;
      if (first < portals) return true;
      passages[0] = first;
      for (let ahead = 1; ahead > 0;) {
        const node = passages[--ahead];
        const costSoFar = costs[node];
        for (let arc = nodeFirstArc[node], end = nodeFirstArc[node + 1]; arc < end; arc++) {
          const next = arcTo[arc];
          const known = costs[next];
          if ((known && known <= costSoFar) || roles[next] === ROLE_DEAD_END) continue;
          const rate = rates[arcKind[arc]] || costing.rateOfArc(graph, arc);
          if (rate === Infinity) continue;
          const cost = costSoFar + (rate > 0 ? (edgeLengthM[arcEdge[arc]] * rate + 0.5) | 0 : this.costOf(cell, arc));
          if (cost >= (known || Infinity)) continue;
          costs[next] = cost;
          cameFrom[next] = base | node;
          cameBy[next] = arc;
          if (roles[next] === ROLE_PASSAGE) {
            passages[ahead++] = next;
            continue;
          }
          isWaiting[next] = 1;
          const east = (nodeX[next] - goalX) * costPerX;
          const north = (nodeY[next] - goalY) * costPerY;
          frontier.push(base | next, cost + (sqrt(east * east + north * north) | 0));
        }
      }
      return roles[first] === ROLE_EXIT;
    };
  }

  private costOf({ graph, rates, arcKind, permitted }: SearchCell, arc: number): number {
    const { costing } = this.space;
    const rate = rates[arcKind[arc]] || costing.rateOfArc(graph, arc);
    const edge = graph.columns.arcEdge[arc];
    const cost = rate === Infinity ? rate : Math.round(graph.columns.edgeLengthM[edge] * Math.abs(rate));
    if (rate > 0 || permitted.has(edge)) return cost;
    return costing.rateShortOfEnd(graph, arc) > 0 ? cost + LIMITED_GATE_COST : Infinity;
  }

  /**
   * Goes on from an exit, to the goal or over the border. False when the cell there must be opened first. A portal's
   * cost is that of leaving by it, and the way in skips it: a border is no place to turn round.
   */
  private leaveCell(id: number): boolean {
    const cell = this.space.cells[id >> NODE_BITS];
    const node = id & NODE_MASK;
    const there = this.space.across(cell, node);
    if (there === undefined) return false;
    const tail = this.arrivals.get(there ? there.cell.base | there.node : id);
    if (tail) this.arrive(id, cell.cost[node], tail);
    if (there) {
      const { nodeFirstArc, arcTo } = there.cell.graph.columns;
      const arc = nodeFirstArc[there.node];
      this.enter(there.cell, arcTo[arc], cell.cost[node] + this.costOf(there.cell, arc), id, arc);
    }
    return true;
  }

  private retrace(): Stretch[] {
    const stretches = [...this.best.stretches];
    const { cells } = this.space;
    for (let id = this.best.last; id !== NOTHING;) {
      const { graph, cameBy, cameFrom } = cells[id >> NODE_BITS];
      const node = id & NODE_MASK;
      if (cameBy[node] !== NOTHING) stretches.push(wholeArc(graph, cameBy[node]));
      else if (cameFrom[node] === NOTHING) stretches.push(...(this.departures.get(id)?.stretches ?? []));
      id = cameFrom[node];
    }
    return stretches.reverse();
  }
}
