import { AppError } from "@twotrack/core/contract/error";
import type { Route, RouteCourse } from "@twotrack/core/contract/route";
import type { RecordedPoint, Track, TrackPoint } from "@twotrack/core/contract/track";
import type { GpxPoint } from "@twotrack/core/gpx/document";
import type { TrackLog } from "@twotrack/core/recording/log";
import { courseThrough, drivenSegments, segmentsOf } from "@twotrack/core/recording/shape";
import type { BaseServices } from "../base";
import type { GpxServices } from "../gpx";
import type { MapServices } from "../maps";
import type { RouteServices } from "../routes";

function gpxPoint({ lat, lon, ele, t }: TrackPoint): GpxPoint {
  return { lat, lon, t, ele: ele ?? undefined };
}

/** What a recorded line can be turned into. */
export class TrackUses {
  constructor(private readonly given: BaseServices & MapServices & RouteServices & GpxServices) {}

  exportGpx({ name, points, waypoints }: Track): Promise<void> {
    const { t } = this.given.words.state;
    return this.given.gpx.share(name, {
      tracks: [{ name, segments: segmentsOf(points).map((segment) => segment.map(gpxPoint)) }],
      waypoints: waypoints.map((place, index) => ({
        ...gpxPoint(place),
        name: t("recording.waypoint", { number: index + 1 }),
      })),
    });
  }

  /** Like an imported track, the route keeps its own line. */
  async saveAsRoute({ name, points }: Track): Promise<Route> {
    return this.given.routes.save({ ...(await this.courseAlong(points)), name, source: "gpx" });
  }

  wayBack({ points }: TrackLog): Promise<RouteCourse> {
    return this.courseAlong([...points].reverse());
  }

  private async courseAlong(points: RecordedPoint[]): Promise<RouteCourse> {
    const segments = drivenSegments(points);
    if (segments.length === 0) throw new AppError("recording.notMoved");
    return { ...courseThrough(segments), manoeuvres: [] };
  }
}
