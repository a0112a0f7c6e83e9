import { CELL_ZOOM } from "@twotrack/core/cells/sheets";
import type { Sheets } from "@twotrack/core/contract/catalogue";
import type { EventCourse } from "@twotrack/core/contract/event";
import { type Bbox, bboxOf, widened } from "@twotrack/core/geo/bbox";
import type { LatLon } from "@twotrack/core/geo/point";
import { tileAt, tileKey } from "@twotrack/core/geo/tiles";
import { inCourseOrder } from "@twotrack/core/scoring/next";

/** A line through every checkpoint and along every stage. */
export function coursePath({ checkpoints, stages }: EventCourse): LatLon[] {
  return inCourseOrder(checkpoints).flatMap(({ id, lat, lon }) => [
    { lat, lon },
    ...stages.filter(({ startCheckpointId }) => startCheckpointId === id).flatMap(({ line }) => line),
  ]);
}

export function hasCourseMap(course: EventCourse, downloaded: Sheets): boolean {
  return coursePath(course).every((place) => tileKey(tileAt(place, CELL_ZOOM)) in downloaded);
}

export function courseBbox(course: EventCourse, more: LatLon[] = []): Bbox {
  return widened(bboxOf([...coursePath(course), ...more]), 100);
}
