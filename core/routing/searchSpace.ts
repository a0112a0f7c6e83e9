import type { TrailGraph } from "../cells/graph";
import type { MapReader } from "../cells/reader";
import { cellFromNumber } from "../cells/sheets";
import { AppError } from "../contract/error";
import type { Costing } from "./costs";
import type { Snap } from "./snap";

/** A node of any cell is one small integer: its cell's slot, then this many bits for the node. */
export const NODE_BITS = 20;
export const NODE_MASK = (1 << NODE_BITS) - 1;
const MAX_CELLS = 400;

/** One search's notes on one cell. */
export interface SearchCell {
  graph: TrailGraph;
  base: number;
  rates: Float64Array;
  /** 0 until the node is reached, and negative once it is settled. */
  cost: Float64Array;
  cameFrom: Int32Array;
  cameBy: Int32Array;
  /** Destination-only edges that join up with a waypoint's own. */
  permitted: Set<number>;
}

export interface CellNode {
  cell: SearchCell;
  node: number;
}

/** The cells that one search has opened. */
export class SearchSpace {
  readonly cells: SearchCell[] = [];
  ranOffTheMap = false;
  private readonly byNumber = new Map<number, SearchCell | null>();

  constructor(
    private readonly reader: MapReader,
    readonly costing: Costing,
  ) {}

  open(graph: TrailGraph): SearchCell {
    const known = this.byNumber.get(graph.cell);
    if (known) return known;
    if (this.cells.length === MAX_CELLS) throw new AppError("route.tooFar");
    const nodes = graph.columns.nodeX.length;
    const cell: SearchCell = {
      graph,
      base: this.cells.length << NODE_BITS,
      rates: this.costing.tableOf(graph),
      cost: new Float64Array(nodes),
      cameFrom: new Int32Array(nodes),
      cameBy: new Int32Array(nodes),
      permitted: new Set(),
    };
    this.cells.push(cell);
    this.byNumber.set(graph.cell, cell);
    return cell;
  }

  /** The same place as a portal, in the cell next door. */
  async across({ cell: { graph }, node: portal }: CellNode): Promise<CellNode | undefined> {
    const number = graph.columns.portalCell[portal];
    if (!this.byNumber.has(number)) {
      const neighbour = await this.reader.graph(cellFromNumber(number));
      this.byNumber.set(number, neighbour && this.open(neighbour));
      this.ranOffTheMap ||= !neighbour;
    }
    const cell = this.byNumber.get(number);
    const node = cell?.graph.portalFrom(graph.cell, graph.columns.portalKey[portal]);
    return cell && node !== undefined ? { cell, node } : undefined;
  }

  /** Permits the destination-only ways that a waypoint lies among. */
  async permitAround({ graph, edge }: Snap): Promise<void> {
    const waiting: CellNode[] = [];
    const permit = (cell: SearchCell, candidate: number): void => {
      if (cell.permitted.has(candidate) || !this.isDestinationOnly(cell.graph, candidate)) return;
      cell.permitted.add(candidate);
      for (const backward of [false, true]) waiting.push({ cell, node: cell.graph.startOf(candidate, backward) });
    };
    permit(this.open(graph), edge);
    for (let here = waiting.pop(); here; here = waiting.pop()) {
      const beyond = here.node < here.cell.graph.columns.portalCell.length ? await this.across(here) : undefined;
      for (const { cell, node } of beyond ? [here, beyond] : [here]) {
        for (const arc of cell.graph.arcsFrom(node)) permit(cell, cell.graph.columns.arcEdge[arc]);
      }
    }
  }

  private isDestinationOnly(graph: TrailGraph, edge: number): boolean {
    return [false, true].some((backward) => this.costing.rateShortOfEnd(graph, graph.arcAlong(edge, backward)) < 0);
  }
}
