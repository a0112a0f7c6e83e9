import type { Tags } from "@twotrack/core/cells/graphFormat";
import { getOrMake } from "@twotrack/core/work/collections";
import type { TurnRestriction } from "../osm/trails";
import type { Edge, Vertex } from "./cut";

export interface Arc {
  edge: number;
  backward: boolean;
  to: Junction;
  turn?: Tags;
}

export interface Junction {
  vertex: Vertex;
  arcs: Arc[];
  copyOf?: Junction;
}

export interface Topology {
  /** Portals first, and copies last. */
  junctions: Junction[];
  ends: [Junction, Junction][];
}

function forbids({ toWays, value }: TurnRestriction, arriving: Arc, leaving: Arc, edges: Edge[]): boolean {
  const [fromWay, toWay] = [arriving, leaving].map(({ edge }) => edges[edge].trail.wayId);
  const turnsBack = arriving.edge === leaving.edge && arriving.backward !== leaving.backward;
  // From a way onto itself names either the U-turn or the way ahead, not both.
  const named = toWays.includes(toWay) && (fromWay !== toWay || turnsBack === value.includes("u_turn"));
  return named === value.startsWith("no_");
}

/** Leads each arc that a restriction starts from to its own copy of the junction, whose arcs carry the restriction. */
function copiesForRestrictions(junctions: Junction[], edges: Edge[]): Junction[] {
  const restricted = junctions
    .flatMap(({ arcs }) => arcs)
    .flatMap((arriving) => {
      const original = arriving.to;
      const rules = (original.vertex.restrictions ?? []).filter(
        ({ fromWays, toWays }) =>
          fromWays.includes(edges[arriving.edge].trail.wayId) &&
          original.arcs.some(({ edge }) => toWays.includes(edges[edge].trail.wayId)),
      );
      if (rules.length === 0) return [];
      arriving.to = { vertex: original.vertex, arcs: [], copyOf: original };
      return [{ arriving, original, rules }];
    });
  // Arcs are copied only now, when each leads to its final junction.
  return restricted.map(({ arriving, original, rules }) => {
    arriving.to.arcs = original.arcs.map((leaving) => {
      const broken = rules.filter((rule) => forbids(rule, arriving, leaving, edges));
      return broken.length > 0
        ? { ...leaving, turn: Object.fromEntries(broken.map(({ scope, value }) => [scope, value])) }
        : leaving;
    });
    return arriving.to;
  });
}

export function topologyOf(edges: Edge[]): Topology {
  const portals = new Map<string, Junction>();
  const inner = new Map<number, Junction>();
  function junctionAt(vertex: Vertex): Junction {
    const fresh = (): Junction => ({ vertex, arcs: [] });
    return vertex.neighbour === undefined
      ? getOrMake(inner, vertex.id, fresh)
      : getOrMake(portals, `${vertex.neighbour}/${vertex.id}`, fresh);
  }
  const ends = edges.map(({ vertices }, edge): [Junction, Junction] => {
    const from = junctionAt(vertices[0]);
    const to = junctionAt(vertices[vertices.length - 1]);
    from.arcs.push({ edge, backward: false, to });
    to.arcs.push({ edge, backward: true, to: from });
    return [from, to];
  });
  const junctions = [...portals.values(), ...inner.values()];
  return { junctions: junctions.concat(copiesForRestrictions(junctions, edges)), ends };
}
