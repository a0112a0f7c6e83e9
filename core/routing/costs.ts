import { type ArcFacts, NO_TAGS, type TrailGraph } from "../cells/graph";
import { isTurnForbidden, isWrongWay, nodeAccess, wayAccess } from "./access";
import { difficultyOf } from "./difficulty";
import type { Profile } from "./profile";
import { isFord, surfaceOf, type WayClass, wayClassOf } from "./ways";

/**
 * What a metre of an arc costs: 1 at best, so that the straight line never overestimates. Infinity where the arc may
 * not be used, and negated where it may be used only to reach a waypoint.
 */
export type Rate = (facts: ArcFacts) => number;

const OFFROAD_RATE_OF_PAVED: Record<WayClass, number> = {
  motorway: 4,
  primary: 3,
  secondary: 2.5,
  minor: 2.2,
  service: 2.6,
  track: 1.9,
  path: 1.9,
};

function preferenceRate({ way }: ArcFacts, difficulty: number | null, { prefer }: Profile): number {
  if (prefer === "shortest") return 1;
  const wayClass = wayClassOf(way) ?? "path";
  const paved = surfaceOf(way) === "paved";
  if (prefer === "offroad") return paved ? OFFROAD_RATE_OF_PAVED[wayClass] : 1;
  if (!paved) return 2 + 2 * (difficulty ?? 3);
  return wayClass === "motorway" || wayClass === "primary" || wayClass === "secondary" ? 1 : 1.3;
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

/** A rate, remembered for each kind of arc in each cell. */
export class Costing {
  private readonly tables = new WeakMap<TrailGraph, Float64Array>();

  constructor(readonly rate: Rate) {}

  /** By kind. 0 where `rateOfArc` has not yet been asked. */
  tableOf(graph: TrailGraph): Float64Array {
    let table = this.tables.get(graph);
    if (!table) this.tables.set(graph, (table = new Float64Array(graph.columns.kindFlags.length)));
    return table;
  }

  rateOfArc(graph: TrailGraph, arc: number): number {
    const kind = graph.columns.arcKind[arc];
    return (this.tableOf(graph)[kind] ||= this.rate(graph.factsOfKind(kind)));
  }

  /** For a drive that stops short of whatever stands at the arc's end. */
  rateShortOfEnd(graph: TrailGraph, arc: number): number {
    return this.rate({ ...graph.facts(arc), endNode: NO_TAGS });
  }
}
