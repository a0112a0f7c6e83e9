import Flatbush from "flatbush";
import { type Bbox, bboxesMeet, bboxOf } from "../geo/bbox";
import { type LineMatch, MeasuredLine } from "../geo/line";
import { clamp, distanceM, type LatLon, type LinePoint, METRES_PER_DEGREE, RADIANS } from "../geo/point";

const SEGMENTS_PER_BOX = 4;
const SEGMENTS_PER_SECTION = 512 * SEGMENTS_PER_BOX;

/** A stretch of the line from its point `first` on. Its segments are indexed when a search first comes near. */
class Section {
  readonly bbox: Bbox;
  private index?: Flatbush;

  constructor(
    readonly first: number,
    readonly points: readonly LatLon[],
  ) {
    this.bbox = bboxOf(points);
  }

  get boxes(): Flatbush {
    if (this.index) return this.index;
    const segments = Math.max(this.points.length - 1, 1);
    this.index = new Flatbush(Math.ceil(segments / SEGMENTS_PER_BOX), 8);
    for (let from = 0; from < segments; from += SEGMENTS_PER_BOX) {
      const [north, south, east, west] = bboxOf(this.points.slice(from, from + SEGMENTS_PER_BOX + 1));
      this.index.add(west, south, east, north);
    }
    this.index.finish();
    return this.index;
  }

  /** No point of the section is nearer than this. */
  leastM({ lat, lon }: LatLon): number {
    const [north, south, east, west] = this.bbox;
    const sideways = (lon - clamp(lon, west, east)) * Math.cos(lat * RADIANS);
    return Math.hypot(lat - clamp(lat, south, north), sideways) * METRES_PER_DEGREE;
  }
}

/** A line of any length, indexed so that finding a place on it costs about the same however long it is. */
export class RouteLine extends MeasuredLine {
  private readonly sections: Section[];
  private readonly segments: number;

  constructor(points: readonly LinePoint[], earlier?: RouteLine) {
    super(points, earlier);
    this.segments = Math.max(points.length - 1, 1);
    this.sections = earlier?.grewInto(points) ? earlier.sections.slice(0, -1) : [];
    for (let first = this.sections.length * SEGMENTS_PER_SECTION; first < this.segments; first += SEGMENTS_PER_SECTION)
      this.sections.push(new Section(first, points.slice(first, first + SEGMENTS_PER_SECTION + 1)));
  }

  /** The closest point of each pass that the line makes within the radius, in the line's order. */
  passesNear(place: LatLon, radiusM: number): LineMatch[] {
    const lonScale = Math.cos(place.lat * RADIANS);
    const latReach = radiusM / METRES_PER_DEGREE;
    const lonReach = latReach / lonScale;
    const reach: Bbox = [place.lat + latReach, place.lat - latReach, place.lon + lonReach, place.lon - lonReach];
    const passes: LineMatch[] = [];
    let previous: LineMatch | undefined;
    let expected = -1;
    for (const first of this.boxesIn(reach)) {
      const end = Math.min(first + SEGMENTS_PER_BOX, this.segments);
      for (let segment = first; segment < end; segment++) {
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
    let bound = this.matchSegment(place, 0);
    const byDistance = this.sections.map((section) => ({ section, leastM: section.leastM(place) }));
    for (const { section, leastM } of byDistance.sort((a, b) => a.leastM - b.leastM)) {
      if (leastM >= bound.offM) break;
      // Nearest in degrees is not nearest in metres, but it bounds the search.
      const [box] = section.boxes.neighbors(place.lon, place.lat, 1);
      const near = this.matchSegment(place, section.first + box * SEGMENTS_PER_BOX);
      if (near.offM < bound.offM) bound = near;
    }
    return this.passesNear(place, bound.offM + 1).reduce((best, pass) => (pass.offM < best.offM ? pass : best), bound);
  }

  get isLoop(): boolean {
    return this.lengthM > 300 && distanceM(this.points[0], this.points[this.points.length - 1]) < 100;
  }

  /** The first segment of each, in the line's order. */
  private boxesIn(reach: Bbox): number[] {
    const [north, south, east, west] = reach;
    const firsts: number[] = [];
    for (const section of this.sections)
      if (bboxesMeet(section.bbox, reach))
        for (const box of section.boxes.search(west, south, east, north))
          firsts.push(section.first + box * SEGMENTS_PER_BOX);
    return firsts.sort((a, b) => a - b);
  }
}
