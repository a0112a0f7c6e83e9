import { type ArcFacts, NO_TAGS, type TrailGraph } from "../cells/graph";
import type { Indexes } from "../cells/graphFormat";
import type { Span } from "../contract/route";
import { isTurnForbidden, isWrongWay, nodeAccess, wayAccess } from "./access";
import { difficultyOf } from "./difficulty";
import type { Profile } from "./profile";
import { type Stretch, wholeArc } from "./stretch";
import { isFord, surfaceOf, type WayClass, wayClassOf } from "./ways";

/**
 * What a metre of an arc costs: never less than `LOWEST_RATE`, so that the straight line never overestimates. Infinity
 * where the arc may not be used, and negated where it may be used only to reach a waypoint.
 */
export type Rate = (facts: ArcFacts) => number;

export const LOWEST_RATE = 10;

const OFFROAD_RATE_OF_PAVED: Record<WayClass, number> = {
  motorway: 40,
  primary: 30,
  secondary: 25,
  minor: 22,
  service: 26,
  track: 19,
  path: 19,
};

function preferenceRate({ way }: ArcFacts, difficulty: number | null, { prefer }: Profile): number {
  if (prefer === "shortest") return LOWEST_RATE;
  const wayClass = wayClassOf(way) ?? "path";
  const paved = surfaceOf(way) === "paved";
  if (prefer === "offroad") return paved ? OFFROAD_RATE_OF_PAVED[wayClass] : LOWEST_RATE;
  if (!paved) return 20 + 20 * (difficulty ?? 3);
  return wayClass === "motorway" || wayClass === "primary" || wayClass === "secondary" ? LOWEST_RATE : 13;
}

export function rateFor(profile: Profile): Rate {
  return (facts) => {
    const { way, endNode, turn } = facts;
    const access = wayAccess(way, profile);
    const passage = endNode === NO_TAGS ? "open" : nodeAccess(endNode, profile);
    if (access === "closed" || passage === "closed") return Infinity;
    if (isWrongWay(way, facts.backward, profile) || isTurnForbidden(turn, profile)) return Infinity;
    const difficulty = difficultyOf(way, facts.steep);
    if (difficulty !== null && difficulty > profile.maxDifficulty) return Infinity;
    if (profile.avoidFords && (isFord(way) || isFord(endNode))) return Infinity;
    if (profile.avoidProtected && facts.inProtectedArea) return Infinity;
    const rate = preferenceRate(facts, difficulty, profile);
    return access === "destination" || passage === "destination" ? -rate : rate;
  };
}

/** A stretch by its edge, in the direction in which that was drawn. */
function onEdge({ graph, arc, fromM, toM }: Stretch): Span & { cell: number; edge: number } {
  const lengthM = wholeArc(graph, arc).toM;
  const span = graph.facts(arc).backward ? { fromM: lengthM - toM, toM: lengthM - fromM } : { fromM, toM };
  return { ...span, cell: graph.cell, edge: graph.columns.arcEdge[arc] };
}

/** A rate, remembered for each kind of arc in each cell. No part of a `blocked` stretch is driven, either way. */
export class Costing {
  private readonly tables = new WeakMap<TrailGraph, number[]>();
  private readonly blocked: ReturnType<typeof onEdge>[];

  constructor(
    readonly rate: Rate,
    blocked: Stretch[] = [],
  ) {
    this.blocked = blocked.map(onEdge);
  }

  /** By kind, then one more for what is blocked. 0 where `rateOfArc` has not yet been asked. */
  tableOf(graph: TrailGraph): number[] {
    let table = this.tables.get(graph);
    if (!table) {
      table = new Array<number>(graph.columns.kindFlags.length).fill(0).concat(Infinity);
      this.tables.set(graph, table);
    }
    return table;
  }

  /** Each arc's place in the table. */
  kindsOf({ cell, columns }: TrailGraph): Indexes {
    const { arcKind, arcEdge, kindFlags } = columns;
    const edges = new Set(this.blocked.filter((block) => block.cell === cell).map(({ edge }) => edge));
    return edges.size ? arcKind.map((kind, arc) => (edges.has(arcEdge[arc]) ? kindFlags.length : kind)) : arcKind;
  }

  isBlocked(stretch: Stretch): boolean {
    if (this.blocked.length === 0) return false;
    const { cell, edge, fromM, toM } = onEdge(stretch);
    return this.blocked.some((one) => one.cell === cell && one.edge === edge && one.fromM < toM && one.toM > fromM);
  }

  rateOfArc(graph: TrailGraph, arc: number): number {
    const kind = graph.columns.arcKind[arc];
    return (this.tableOf(graph)[kind] ||= this.rate(graph.factsOfKind(kind)));
  }

  /** For a drive that stops short of whatever stands at the arc's end. */
  rateShortOfEnd(graph: TrailGraph, arc: number): number {
    const { kindNodeTags, arcKind } = graph.columns;
    return kindNodeTags[arcKind[arc]]
      ? this.rate({ ...graph.facts(arc), endNode: NO_TAGS })
      : this.rateOfArc(graph, arc);
  }
}
