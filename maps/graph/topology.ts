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
  /** Its place among the junctions. */
  number: number;
  vertex: Vertex;
  arcs: Arc[];
  copyOf?: Junction;
}

export interface Topology {
  /** Portals first, and copies last. */
  junctions: Junction[];
  /** Junction by junction. */
  arcs: Arc[];
  ends: { from: Junction; to: Junction }[];
}

function forbids({ toWays, value }: TurnRestriction, arriving: Arc, leaving: Arc, edges: Edge[]): boolean {
  const [fromWay, toWay] = [arriving, leaving].map(({ edge }) => edges[edge].trail.wayId);
  const turnsBack = arriving.edge === leaving.edge && arriving.backward !== leaving.backward;
  // From a way onto itself names either the U-turn or the way ahead, not both.
  const named = toWays.includes(toWay) && (fromWay !== toWay || turnsBack === value.includes("u_turn"));
  return named === value.startsWith("no_");
}

function junctionOf(vertex: Vertex, copyOf?: Junction): Junction {
  return { number: 0, vertex, arcs: [], copyOf };
}

function arcOf(edge: number, backward: boolean, to: Junction, turn?: Tags): Arc {
  return { edge, backward, to, turn };
}

function arcsOf(junctions: Junction[]): Arc[] {
  const all: Arc[] = [];
  for (const { arcs } of junctions) for (const arc of arcs) all.push(arc);
  return all;
}

/** Leads each arc that a restriction starts from to its own copy of the junction, whose arcs carry the restriction. */
function copiesForRestrictions(arcs: Arc[], edges: Edge[]): Junction[] {
  const restricted = arcs
    .filter(({ to }) => to.vertex.restrictions)
    .flatMap((arriving) => {
      const original = arriving.to;
      const rules = (original.vertex.restrictions ?? []).filter(
        ({ fromWays, toWays }) =>
          fromWays.includes(edges[arriving.edge].trail.wayId) &&
          original.arcs.some(({ edge }) => toWays.includes(edges[edge].trail.wayId)),
      );
      if (rules.length === 0) return [];
      arriving.to = junctionOf(original.vertex, original);
      return [{ arriving, original, rules }];
    });
  // Arcs are copied only now, when each leads to its final junction.
  return restricted.map(({ arriving, original, rules }) => {
    arriving.to.arcs = original.arcs.map((leaving) => {
      const broken = rules.filter((rule) => forbids(rule, arriving, leaving, edges));
      const turn = Object.fromEntries(broken.map(({ scope, value }) => [scope, value]));
      return broken.length > 0 ? arcOf(leaving.edge, leaving.backward, leaving.to, turn) : leaving;
    });
    return arriving.to;
  });
}

function junctionAt(vertex: Vertex, inner: Map<number, Junction>, portals: Map<string, Junction>): Junction {
  return vertex.neighbour === undefined
    ? getOrMake(inner, vertex.id, () => junctionOf(vertex))
    : getOrMake(portals, `${vertex.neighbour}/${vertex.id}`, () => junctionOf(vertex));
}

function joined(edges: Edge[], inner: Map<number, Junction>, portals: Map<string, Junction>): Topology["ends"] {
  const ends: Topology["ends"] = [];
  for (const { vertices } of edges) {
    const from = junctionAt(vertices[0], inner, portals);
    const to = junctionAt(vertices[vertices.length - 1], inner, portals);
    from.arcs.push(arcOf(ends.length, false, to));
    to.arcs.push(arcOf(ends.length, true, from));
    ends.push({ from, to });
  }
  return ends;
}

export function topologyOf(edges: Edge[]): Topology {
  const portals = new Map<string, Junction>();
  const inner = new Map<number, Junction>();
  const ends = joined(edges, inner, portals);
  const originals = [...portals.values()].concat([...inner.values()]);
  const arcs = arcsOf(originals);
  const copies = copiesForRestrictions(arcs, edges);
  const junctions = originals.concat(copies);
  junctions.forEach((junction, number) => (junction.number = number));
  return { junctions, arcs: arcs.concat(arcsOf(copies)), ends };
}
