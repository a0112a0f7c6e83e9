import { bboxOf } from "./bbox";
import { boxSearch } from "./boxSearch";
import { between, type LatLon } from "./point";

export interface Crossing {
  at: LatLon;
  /** Each edge by the index of the corner that it starts at, the lower first. */
  edges: [number, number];
}

function isSame(a: LatLon, b: LatLon): boolean {
  return a.lat === b.lat && a.lon === b.lon;
}

/** Without points that repeat the one before them, or the first one at the end. */
export function distinctCorners<Point extends LatLon>(ring: readonly Point[]): Point[] {
  const corners = ring.filter((point, index) => index === 0 || !isSame(point, ring[index - 1]));
  if (corners.length > 1 && isSame(corners[0], corners[corners.length - 1])) corners.pop();
  return corners;
}

/** Where a–b and c–d cross or touch. Parallel edges never do: where they overlap, their neighbours touch. */
function edgesMeet(a: LatLon, b: LatLon, c: LatLon, d: LatLon): LatLon | null {
  const skew = (b.lon - a.lon) * (d.lat - c.lat) - (b.lat - a.lat) * (d.lon - c.lon);
  const alongFirst = ((c.lon - a.lon) * (d.lat - c.lat) - (c.lat - a.lat) * (d.lon - c.lon)) / skew;
  const alongSecond = ((c.lon - a.lon) * (b.lat - a.lat) - (c.lat - a.lat) * (b.lon - a.lon)) / skew;
  return alongFirst >= 0 && alongFirst <= 1 && alongSecond >= 0 && alongSecond <= 1 ? between(a, b, alongFirst) : null;
}

/** The first place where a polygon crosses or touches itself, its closing edge included. Indexes its `distinctCorners`. */
export function findCrossing(ring: readonly LatLon[]): Crossing | null {
  const corners = distinctCorners(ring);
  const count = corners.length;
  if (count < 4) return null;
  const endOf = (edge: number): LatLon => corners[(edge + 1) % count];
  const boxes = corners.map((corner, edge) => bboxOf([corner, endOf(edge)]));
  const edgesIn = boxSearch(boxes);
  for (let later = 2; later < count; later++) {
    for (const earlier of edgesIn(boxes[later])) {
      if (earlier > later - 2 || later - earlier === count - 1) continue;
      const at = edgesMeet(corners[earlier], endOf(earlier), corners[later], endOf(later));
      if (at) return { at, edges: [earlier, later] };
    }
  }
  return null;
}
