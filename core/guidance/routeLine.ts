import Flatbush from "flatbush";
import { bboxOf } from "../geo/bbox";
import { type LineMatch, MeasuredLine } from "../geo/line";
import { distanceM, type LatLon, type LinePoint, METRES_PER_DEGREE, RADIANS } from "../geo/point";

const SEGMENTS_PER_BOX = 4;

/** A line of any length, indexed so that finding a place on it costs the same however long it is. */
export class RouteLine extends MeasuredLine {
  private readonly boxes: Flatbush;
  private readonly segments: number;

  constructor(points: readonly LinePoint[]) {
    super(points);
    this.segments = Math.max(points.length - 1, 1);
    this.boxes = new Flatbush(Math.ceil(this.segments / SEGMENTS_PER_BOX), 8);
    for (let first = 0; first < this.segments; first += SEGMENTS_PER_BOX) {
      const [north, south, east, west] = bboxOf(points.slice(first, first + SEGMENTS_PER_BOX + 1));
      this.boxes.add(west, south, east, north);
    }
    this.boxes.finish();
  }

  /** The closest point of each pass that the line makes within the radius, in the line's order. */
  passesNear(place: LatLon, radiusM: number): LineMatch[] {
    const lonScale = Math.cos(place.lat * RADIANS);
    const latReach = radiusM / METRES_PER_DEGREE;
    const lonReach = latReach / lonScale;
    const boxes = this.boxes.search(
      place.lon - lonReach,
      place.lat - latReach,
      place.lon + lonReach,
      place.lat + latReach,
    );
    const passes: LineMatch[] = [];
    let previous: LineMatch | undefined;
    let expected = -1;
    for (const box of boxes.sort((a, b) => a - b)) {
      const end = Math.min((box + 1) * SEGMENTS_PER_BOX, this.segments);
      for (let segment = box * SEGMENTS_PER_BOX; segment < end; segment++) {
        if (segment !== expected) previous = undefined;
        expected = segment + 1;
        const match = this.matchSegment(place, segment, lonScale);
        // A match at a segment's end is no pass when the neighbour that shares that end comes closer.
        const leadsAway = previous !== undefined && match.alongM <= this.alongM[segment];
        if (leadsAway) continue;
        if (previous && previous.alongM >= this.alongM[segment] - 1e-6 && passes[passes.length - 1] === previous)
          passes.pop();
        if (match.offM <= radiusM) passes.push(match);
        previous = match;
      }
    }
    return passes;
  }

  override match(place: LatLon): LineMatch {
    // Nearest in degrees is not nearest in metres, but it bounds the search.
    const [box] = this.boxes.neighbors(place.lon, place.lat, 1);
    const bound = this.matchSegment(place, box * SEGMENTS_PER_BOX);
    return this.passesNear(place, bound.offM + 1).reduce((best, pass) => (pass.offM < best.offM ? pass : best), bound);
  }

  get isLoop(): boolean {
    return this.lengthM > 300 && distanceM(this.points[0], this.points[this.points.length - 1]) < 100;
  }
}
