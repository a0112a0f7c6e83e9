import simplify from "simplify-js";
import { distinctCorners, findCrossing } from "../geo/crossing";
import { lastAtMost, MeasuredLine } from "../geo/line";
import { between, distanceM, type LatLon, METRES_PER_DEGREE, RADIANS } from "../geo/point";
import { leastBy } from "../work/collections";
import { meanWidthM, measureRing, type Measures } from "./area";

const FINEST_M = 0.5;
const SLIVER_M = 2;
const MOST_SMOOTHINGS = 6;
/** Points further apart than this were not walked one after the other. */
const LONGEST_STRIDES_M = 30;
const BACK_AT_START_M = 10;
/** The return to the start is looked for after this share of the walk. */
const HOME_STRETCH = 0.6;

/** How far this walk's fixes stray, judged by how far each lies off the line between its neighbours. */
function jitterM(walk: readonly LatLon[]): number {
  const line = new MeasuredLine(walk.filter((_, index) => index % 2 === 0));
  const offsets: number[] = [];
  for (let pair = 0; pair < line.points.length - 1; pair++)
    if (line.alongM[pair + 1] - line.alongM[pair] < LONGEST_STRIDES_M)
      offsets.push(line.matchSegment(walk[pair * 2 + 1], pair).offM);
  return offsets.sort((a, b) => a - b)[offsets.length >> 1] ?? 0;
}

/** Averages each fix with its neighbours, the more often the more they stray. Picking some of them would bias the area. */
function smoothed(walk: readonly LatLon[]): readonly LatLon[] {
  let points = walk;
  for (let left = Math.min(Math.floor(jitterM(walk) / FINEST_M), MOST_SMOOTHINGS); left > 0; left--) {
    points = points.map((point, index, all) => {
      const [before, after] = [all[index - 1], all[index + 1]];
      const wasWalked = before && after && distanceM(before, point) + distanceM(point, after) < LONGEST_STRIDES_M;
      return wasWalked ? between(point, between(before, after, 0.5), 0.5) : point;
    });
  }
  return points;
}

/** Without the points that lie all but on the line through the others. */
export function straightened<Point extends LatLon>(walk: readonly Point[]): Point[] {
  const lonScale = Math.cos((walk[0]?.lat ?? 0) * RADIANS);
  const flat = walk.map((point) => ({ x: point.lon * lonScale, y: point.lat, point }));
  return (simplify(flat, FINEST_M / METRES_PER_DEGREE, true) as typeof flat).map(({ point }) => point);
}

function withoutOvershoot(walk: readonly LatLon[]): readonly LatLon[] {
  const { alongM, lengthM } = new MeasuredLine(walk);
  const homeStretch = walk.slice(lastAtMost(alongM, lengthM * HOME_STRETCH) + 1);
  const nearest = leastBy(homeStretch, (point) => distanceM(point, walk[0]));
  const cameBack = nearest && distanceM(nearest, walk[0]) <= Math.min(BACK_AT_START_M, lengthM / 10);
  return cameBack ? walk.slice(0, walk.lastIndexOf(nearest) + 1) : walk;
}

function isSlip(loop: Measures, rest: Measures): boolean {
  const share = loop.areaM2 / rest.areaM2;
  const widthM = meanWidthM(loop);
  return widthM <= SLIVER_M || (widthM <= BACK_AT_START_M && share <= 0.1);
}

/** Takes out jitter, the steps past the start, and the small loops that both leave. A true figure of eight stays. */
export function tidyWalk(walk: readonly LatLon[]): LatLon[] {
  let ring = distinctCorners(straightened(withoutOvershoot(smoothed(walk))));
  for (let crossing = findCrossing(ring); crossing; crossing = findCrossing(ring)) {
    const [first, second] = crossing.edges;
    const [loop, rest] = [
      [crossing.at, ...ring.slice(first + 1, second + 1)],
      [...ring.slice(0, first + 1), crossing.at, ...ring.slice(second + 1)],
    ]
      .map((points) => ({ points, ...measureRing(points) }))
      .sort((a, b) => a.areaM2 - b.areaM2);
    if (!isSlip(loop, rest)) break;
    ring = distinctCorners(rest.points);
  }
  return ring;
}
