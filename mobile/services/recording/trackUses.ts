import { AppError } from "@twotrack/core/contract/error";
import type { Route, RouteCourse } from "@twotrack/core/contract/route";
import type { RecordedPoint, Track, TrackPoint } from "@twotrack/core/contract/track";
import { geometryOf, importedCourse } from "@twotrack/core/gpx/courses";
import type { GpxPoint } from "@twotrack/core/gpx/document";
import type { TrackLog } from "@twotrack/core/recording/log";
import { drivenSegments, segmentsOf } from "@twotrack/core/recording/shape";
import type { BaseServices } from "../base";
import { apart } from "../base/pacing";
import type { GpxServices } from "../gpx";
import type { RouteServices } from "../routes";

function gpxPoint({ lat, lon, ele, t }: TrackPoint): GpxPoint {
  return { lat, lon, t, ele: ele ?? undefined };
}

function routePoint({ lat, lon, ele }: TrackPoint): GpxPoint {
  return { lat, lon, ele: ele ?? undefined };
}

/** Like an imported track, it keeps its own line. */
function courseAlong(points: RecordedPoint[], waypoints: GpxPoint[]): RouteCourse {
  const segments = drivenSegments(points).map((segment) => segment.map(routePoint));
  if (segments.length === 0) throw new AppError("recording.notMoved");
  return importedCourse(geometryOf(segments), waypoints);
}

/** What a recorded line can be turned into. */
export class TrackUses {
  constructor(private readonly given: BaseServices & RouteServices & GpxServices) {}

  async exportGpx({ name, points, waypoints }: Track): Promise<void> {
    const segments = await apart(this.given.device.clock, points, () =>
      segmentsOf(points).map((segment) => segment.map(gpxPoint)),
    );
    return this.given.gpx.share(name, { tracks: [{ name, segments }], waypoints: this.named(waypoints) });
  }

  async saveAsRoute({ name, points, waypoints }: Track): Promise<Route> {
    const course = await apart(this.given.device.clock, points, () => courseAlong(points, this.named(waypoints)));
    return this.given.routes.save({ ...course, name, source: "gpx" });
  }

  wayBack({ points, waypoints }: TrackLog): RouteCourse {
    return courseAlong([...points].reverse(), this.named(waypoints));
  }

  private named(waypoints: TrackPoint[]): GpxPoint[] {
    const { t } = this.given.words.state;
    return waypoints.map((place, index) => ({
      ...gpxPoint(place),
      name: t("recording.waypoint", { number: index + 1 }),
    }));
  }
}
