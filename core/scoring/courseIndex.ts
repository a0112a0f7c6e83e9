import type { Checkpoint, EventCourse, NoGoZone, TsdStage } from "../contract/event";
import { type Bbox, bboxAround, bboxOf } from "../geo/bbox";
import { type BoxSearch, boxSearch } from "../geo/boxSearch";
import { MeasuredLine } from "../geo/line";
import type { LatLon } from "../geo/point";
import { ringsHold } from "../geo/polygon";
import { getOrMake, leastBy } from "../work/collections";

export function byId<Part extends { id: string }>(parts: readonly Part[]): Map<string, Part> {
  return new Map(parts.map((part) => [part.id, part]));
}

/** A course's parts by their ids. */
export class CourseParts {
  readonly checkpoints: Map<string, Checkpoint>;
  readonly stages: Map<string, TsdStage>;
  readonly zones: Map<string, NoGoZone>;

  constructor({ checkpoints, stages, zones }: EventCourse) {
    this.checkpoints = byId(checkpoints);
    this.stages = byId(stages);
    this.zones = byId(zones);
  }

  nameOf(targetId: string): string | undefined {
    return (this.checkpoints.get(targetId) ?? this.stages.get(targetId) ?? this.zones.get(targetId))?.name;
  }
}

/** A course indexed by place, so that a fix costs about the same however many checkpoints and zones there are. */
export class CourseIndex extends CourseParts {
  readonly version: number;
  private readonly places: (Checkpoint | NoGoZone)[];
  private readonly search: BoxSearch;
  private readonly outlines = new Map<NoGoZone, MeasuredLine>();

  constructor(course: EventCourse & { version: number }) {
    super(course);
    this.version = course.version;
    this.places = [...course.checkpoints, ...course.zones];
    const boxes = this.places.map((place) =>
      "polygon" in place ? bboxOf(place.polygon) : bboxAround(place, place.radiusM + 1),
    );
    this.search = boxSearch(boxes, 4);
  }

  placesIn(box: Bbox): (Checkpoint | NoGoZone)[] {
    return this.search(box).map((index) => this.places[index]);
  }

  /** Zero inside it. */
  metresOutside(zone: NoGoZone, place: LatLon): number {
    if (ringsHold([zone.polygon], place)) return 0;
    return getOrMake(this.outlines, zone, () => new MeasuredLine([...zone.polygon, zone.polygon[0]])).match(place).offM;
  }

  nearestZone(place: LatLon, withinM: number): { zone: NoGoZone; metres: number } | undefined {
    const near = this.placesIn(bboxAround(place, withinM)).flatMap((zone) =>
      "polygon" in zone ? [{ zone, metres: this.metresOutside(zone, place) }] : [],
    );
    return leastBy(
      near.filter(({ metres }) => metres <= withinM),
      ({ metres }) => metres,
    );
  }
}
