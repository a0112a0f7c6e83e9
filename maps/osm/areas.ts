import { distanceM, type LatLon } from "@twotrack/core/geo/point";
import { ringsHold } from "@twotrack/core/geo/polygon";
import { leastBy } from "@twotrack/core/work/collections";
import type { Extract, OsmRelation } from "./extract";
import type { OsmNode } from "./nodeStore";

/** An outline, then its holes. */
export type Polygon = LatLon[][];

export function isRing(run: OsmNode[]): boolean {
  return run.length > 3 && run[0].id === run[run.length - 1].id;
}

/** Joins lines end to end. Where the extract's edge has taken a piece out, the nearest loose ends are joined. */
function ringsOf(lines: OsmNode[][]): OsmNode[][] {
  const rings = lines.filter(isRing);
  const loose = new Set(lines.filter((line) => !isRing(line)));
  for (let ring of loose) {
    loose.delete(ring);
    while (!isRing(ring)) {
      const end = ring[ring.length - 1];
      const gapTo = (node: OsmNode): number => (node.id === end.id ? 0 : distanceM(end, node));
      const gapToLine = (line: OsmNode[]): number => Math.min(gapTo(line[0]), gapTo(line[line.length - 1]));
      const next = leastBy(loose, gapToLine);
      if (!next || gapTo(ring[0]) < gapToLine(next)) {
        ring = [...ring, ring[0]];
        break;
      }
      loose.delete(next);
      const onward = gapTo(next[0]) === gapToLine(next) ? next : next.toReversed();
      ring = ring.concat(onward[0].id === end.id ? onward.slice(1) : onward);
    }
    if (isRing(ring)) rings.push(ring);
  }
  return rings;
}

export function polygonsOf(relation: OsmRelation, { ways, nodes }: Extract): Polygon[] {
  const rings = (inner: boolean): OsmNode[][] => {
    const members = relation.members.filter(({ type, role }) => type === "way" && (role === "inner") === inner);
    return ringsOf(members.flatMap(({ ref }) => nodes.runsOf(ways.get(ref)?.refs ?? [])));
  };
  const polygons: Polygon[] = rings(false).map((outline) => [outline]);
  for (const hole of rings(true)) {
    // A hole may touch its outline, so one point alone can mislead.
    const probes = [0, 1, 2].map((third) => hole[Math.floor((third * hole.length) / 3)]);
    polygons.find(([outline]) => probes.filter((probe) => ringsHold([outline], probe)).length >= 2)?.push(hole);
  }
  return polygons;
}
