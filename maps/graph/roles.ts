import { ROLE_CHOICE, ROLE_DEAD_END, ROLE_PASSAGE } from "@twotrack/core/cells/graphFormat";
import { isFootpath } from "@twotrack/core/routing/access";
import type { Edge } from "./cut";
import type { Junction } from "./topology";

/** Each junction's role, from the shape of the network without its footpaths. */
export function rolesOf(junctions: Junction[], edges: Edge[]): number[] {
  const drivable = edges.map(({ trail }) => !isFootpath(trail.tags));
  const neighboursOf = ({ arcs }: Junction): Junction[] =>
    arcs.filter(({ edge }) => drivable[edge]).map(({ to }) => to.copyOf ?? to);
  // A dead end beside a turn restriction is a place to turn round, so a route may have a use for it.
  const pinned = new Set(
    junctions.flatMap((junction) => {
      if (junction.copyOf) return [junction, junction.copyOf, ...neighboursOf(junction)];
      return junction.vertex.neighbour === undefined ? [] : [junction];
    }),
  );

  const waysLeft = new Map(junctions.map((junction) => [junction, neighboursOf(junction).length]));
  const isLeaf = (junction: Junction): boolean => waysLeft.get(junction) === 1 && !pinned.has(junction);
  const deadEnds = new Set(junctions.filter(isLeaf));
  for (const leaf of deadEnds) {
    for (const neighbour of neighboursOf(leaf)) {
      waysLeft.set(neighbour, (waysLeft.get(neighbour) ?? 0) - 1);
      if (isLeaf(neighbour)) deadEnds.add(neighbour);
    }
  }
  return junctions.map((junction) => {
    if (deadEnds.has(junction)) return ROLE_DEAD_END;
    return waysLeft.get(junction) === 2 && !pinned.has(junction) ? ROLE_PASSAGE : ROLE_CHOICE;
  });
}
