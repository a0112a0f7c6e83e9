import { ROLE_CHOICE, ROLE_DEAD_END, ROLE_PASSAGE } from "@twotrack/core/cells/graphFormat";
import { isFootpath } from "@twotrack/core/routing/access";
import type { Edge } from "./cut";
import type { Junction } from "./topology";

function isDrivable({ trail }: Edge): boolean {
  return !isFootpath(trail.tags);
}

function neighboursOf({ arcs }: Junction, drivable: boolean[]): number[] {
  const numbers: number[] = [];
  for (const { edge, to } of arcs) if (drivable[edge]) numbers.push((to.copyOf ?? to).number);
  return numbers;
}

/** A dead end beside a turn restriction is a place to turn round, so a route may have a use for it. */
function pinnedOf(junctions: Junction[], neighbours: number[][]): Uint8Array {
  const pinned = new Uint8Array(junctions.length);
  for (const { number, vertex, copyOf } of junctions) {
    if (copyOf) for (const near of [number, copyOf.number, ...neighbours[number]]) pinned[near] = 1;
    else if (vertex.neighbour !== undefined) pinned[number] = 1;
  }
  return pinned;
}

/** Prunes leaves until there are none. */
function rolesAfterPruning(neighbours: number[][], pinned: Uint8Array): Uint8Array {
  const roles = new Uint8Array(neighbours.length).fill(ROLE_CHOICE);
  const waysLeft = neighbours.map(({ length }) => length);
  const changed = neighbours.map((_, junction) => junction);
  for (let i = 0; i < changed.length; i++) {
    const junction = changed[i];
    if (pinned[junction] || roles[junction] === ROLE_DEAD_END) continue;
    const isLeaf = waysLeft[junction] <= 1 && neighbours[junction].length > 0;
    roles[junction] = isLeaf ? ROLE_DEAD_END : waysLeft[junction] === 2 ? ROLE_PASSAGE : ROLE_CHOICE;
    if (!isLeaf) continue;
    for (const neighbour of neighbours[junction]) {
      waysLeft[neighbour]--;
      changed.push(neighbour);
    }
  }
  return roles;
}

/** Each junction's role, from the shape of the network without its footpaths. */
export function rolesOf(junctions: Junction[], edges: Edge[]): Uint8Array {
  const drivable = edges.map(isDrivable);
  const neighbours = junctions.map((junction) => neighboursOf(junction, drivable));
  return rolesAfterPruning(neighbours, pinnedOf(junctions, neighbours));
}
