import { bboxHolds, bboxOf } from "@twotrack/core/geo/bbox";
import { distanceM, type LatLon } from "@twotrack/core/geo/point";
import { ringsHold } from "@twotrack/core/geo/polygon";
import { leastBy } from "@twotrack/core/work/collections";
import type { Extract, OsmRelation, OsmWay } from "./extract";
import type { NodeStore, Run } from "./nodeStore";

/** An outline, then its holes. */
export type Polygon = Run[];

function isRing(run: ArrayLike<number>): boolean {
  return run.length > 3 && run[0] === run[run.length - 1];
}

/** Joins lines end to end. Where the extract's edge has taken a piece out, the nearest loose ends are joined. */
function joinedRings(loose: Run[], nodes: NodeStore): Run[] {
  const rings: Run[] = [];
  for (let ring = loose.shift(); ring; ring = loose.shift()) {
    while (!isRing(ring)) {
      const end = ring[ring.length - 1];
      const gapTo = (row: number): number => (row === end ? 0 : distanceM(nodes.placeAt(end), nodes.placeAt(row)));
      const gapToLine = (line: Run): number => Math.min(gapTo(line[0]), gapTo(line[line.length - 1]));
      const next = loose.find((line) => line[0] === end || line.at(-1) === end) ?? leastBy(loose, gapToLine);
      if (!next || gapTo(ring[0]) < gapToLine(next)) {
        ring.push(ring[0]);
        break;
      }
      loose.splice(loose.indexOf(next), 1);
      if (gapTo(next[0]) > gapToLine(next)) next.reverse();
      for (let i = next[0] === end ? 1 : 0; i < next.length; i++) ring.push(next[i]);
    }
    if (isRing(ring)) rings.push(ring);
  }
  return rings;
}

function ringsOf(lines: Run[], nodes: NodeStore): Run[] {
  if (lines.every(isRing)) return lines;
  const loose = lines.filter((line) => !isRing(line));
  return lines.filter(isRing).concat(joinedRings(loose, nodes));
}

function addHoles(polygons: Polygon[], holes: Run[], nodes: NodeStore): void {
  if (holes.length === 0) return;
  const tests = polygons.map(([outline]) => {
    const ring = outline.map((row) => nodes.placeAt(row));
    const bbox = bboxOf(ring);
    return (place: LatLon): boolean => bboxHolds(bbox, place) && ringsHold([ring], place);
  });
  for (const hole of holes) {
    // A hole may touch its outline, so one point alone can mislead.
    const probes = [0, 1, 2].map((third) => nodes.placeAt(hole[Math.floor((third * hole.length) / 3)]));
    polygons.find((_, i) => probes.filter(tests[i]).length >= 2)?.push(hole);
  }
}

/** Whether it is drawn as an area, however little of it the extract has. */
export function enclosesArea(element: OsmWay | OsmRelation): boolean {
  return "refs" in element
    ? isRing(element.refs)
    : element.tags?.type === "multipolygon" || element.tags?.type === "boundary";
}

function memberLines({ members }: OsmRelation, inner: boolean, { ways, nodes }: Extract): Run[] {
  const lines: Run[] = [];
  for (const { type, role, ref } of members) {
    const way = type === "way" && (role === "inner") === inner && ways.get(ref);
    if (way) lines.push(...nodes.runsOf(way.refs));
  }
  return lines;
}

export function polygonsOf(element: OsmWay | OsmRelation, extract: Extract): Polygon[] {
  const { nodes } = extract;
  const isWay = "refs" in element;
  const outlines = isWay ? nodes.runsOf(element.refs) : memberLines(element, false, extract);
  const polygons = ringsOf(outlines, nodes).map((outline) => [outline]);
  if (!isWay) addHoles(polygons, ringsOf(memberLines(element, true, extract), nodes), nodes);
  return polygons;
}
