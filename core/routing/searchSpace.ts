import type { TrailGraph } from "../cells/graph";
import { type Indexes, ROLE_CHOICE, ROLE_DEAD_END } from "../cells/graphFormat";
import type { MapReader } from "../cells/reader";
import { cellFromNumber } from "../cells/sheets";
import { AppError } from "../contract/error";
import type { Costing } from "./costs";
import type { Snap } from "./snap";

/** A node of any cell is one small integer: its cell's slot, then this many bits for the node. */
export const NODE_BITS = 20;
export const NODE_MASK = (1 << NODE_BITS) - 1;
const MAX_CELLS = 400;
/** Beside the stored roles: a portal, or a node from which the goal can be reached directly. */
export const ROLE_EXIT = 255;

/** One search's notes on one cell. */
export interface SearchCell {
  graph: TrailGraph;
  base: number;
  rates: number[];
  arcKind: Indexes;
  /** 0 until the node is reached. */
  cost: Int32Array;
  cameFrom: Int32Array;
  cameBy: Int32Array;
  /** 1 from when a node's cost falls until its arcs have been tried. */
  isWaiting: Uint8Array;
  roles: Uint8Array;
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
    /** The stored roles then don't hold. */
    private readonly takesFootpaths: boolean,
  ) {}

  open(graph: TrailGraph): SearchCell {
    const known = this.byNumber.get(graph.cell);
    if (known) return known;
    if (this.cells.length === MAX_CELLS) throw new AppError("route.tooFar");
    const nodes = graph.columns.nodeX.length;
    const notes = new ArrayBuffer(14 * nodes);
    const roles = new Uint8Array(notes, 13 * nodes, nodes);
    if (!this.takesFootpaths) roles.set(graph.columns.nodeRole);
    const cell: SearchCell = {
      graph,
      base: this.cells.length << NODE_BITS,
      rates: this.costing.tableOf(graph),
      arcKind: this.costing.kindsOf(graph),
      cost: new Int32Array(notes, 0, nodes),
      cameFrom: new Int32Array(notes, 4 * nodes, nodes),
      cameBy: new Int32Array(notes, 8 * nodes, nodes),
      isWaiting: new Uint8Array(notes, 12 * nodes, nodes),
      roles: roles.fill(ROLE_EXIT, 0, graph.columns.portalCell.length),
      permitted: new Set(),
    };
    this.cells.push(cell);
    this.byNumber.set(graph.cell, cell);
    return cell;
  }

  /** Opens the cell that a node leads to, if it is a portal. */
  async openBeyond({ graph }: SearchCell, node: number): Promise<void> {
    const number: number | undefined = graph.columns.portalCell[node];
    if (number === undefined || this.byNumber.has(number)) return;
    const neighbour = await this.reader.graph(cellFromNumber(number));
    this.byNumber.set(number, neighbour && this.open(neighbour));
    this.ranOffTheMap ||= !neighbour;
  }

  /** The same place in the cell next door. Null where there is none, and undefined until `openBeyond` has looked. */
  across({ graph }: SearchCell, portal: number): CellNode | null | undefined {
    const { portalCell, portalKey } = graph.columns;
    const cell = portal < portalCell.length ? this.byNumber.get(portalCell[portal]) : null;
    if (!cell) return cell;
    const node = cell.graph.portalFrom(graph.cell, portalKey[portal]);
    return node === undefined ? null : { cell, node };
  }

  /** Lets the search into the dead end that a waypoint lies in. */
  openDeadEnd({ graph, edge }: Snap): void {
    const { roles } = this.open(graph);
    const { nodeFirstArc, arcTo } = graph.columns;
    const waiting = [graph.startOf(edge, false), graph.startOf(edge, true)];
    for (let node = waiting.pop(); node !== undefined; node = waiting.pop()) {
      if (roles[node] !== ROLE_DEAD_END) continue;
      roles[node] = ROLE_CHOICE;
      for (let arc = nodeFirstArc[node]; arc < nodeFirstArc[node + 1]; arc++) waiting.push(arcTo[arc]);
    }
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
      await this.openBeyond(here.cell, here.node);
      const beyond = this.across(here.cell, here.node);
      for (const { cell, node } of beyond ? [here, beyond] : [here]) {
        for (const arc of cell.graph.arcsFrom(node)) permit(cell, cell.graph.columns.arcEdge[arc]);
      }
    }
  }

  private isDestinationOnly(graph: TrailGraph, edge: number): boolean {
    return [false, true].some((backward) => this.costing.rateShortOfEnd(graph, graph.arcAlong(edge, backward)) < 0);
  }
}
