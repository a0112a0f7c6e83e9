import { AppError } from "@twotrack/core/contract/error";
import type { Route, RouteCourse } from "@twotrack/core/contract/route";
import type { RecordedPoint, Track, TrackPoint } from "@twotrack/core/contract/track";
import { geometryOf, pacedCourse } from "@twotrack/core/gpx/courses";
import type { GpxPoint } from "@twotrack/core/gpx/document";
import type { TrackLog } from "@twotrack/core/recording/log";
import { drivenSegments, segmentsOf } from "@twotrack/core/recording/shape";
import { mapPaced } from "@twotrack/core/work/pace";
import type { BaseServices } from "../base";
import { paceOn } from "../base/pacing";
import type { GpxServices } from "../gpx";
import type { RouteServices } from "../routes";

function gpxPoint({ lat, lon, ele, t }: TrackPoint): GpxPoint {
  return { lat, lon, t, ele: ele ?? undefined };
}

function routePoint({ lat, lon, ele }: TrackPoint): GpxPoint {
  return { lat, lon, ele: ele ?? undefined };
}

/** What a recorded line can be turned into. */
export class TrackUses {
  constructor(private readonly given: BaseServices & RouteServices & GpxServices) {}

  async exportGpx({ name, points, waypoints }: Track): Promise<void> {
    const segments = await this.converted(points, segmentsOf, gpxPoint);
    return this.given.gpx.share(name, { tracks: [{ name, segments }], waypoints: this.named(waypoints) });
  }

  async saveAsRoute(track: Track): Promise<Route> {
    return this.given.routes.save({ ...(await this.courseAlong(track)), name: track.name, source: "gpx" });
  }

  wayBack({ points, waypoints }: TrackLog): Promise<RouteCourse> {
    return this.courseAlong({ points: points.slice().reverse(), waypoints });
  }

  /** Like an imported track, it keeps its own line. */
  private async courseAlong({ points, waypoints }: TrackLog): Promise<RouteCourse> {
    const segments = await this.converted(points, drivenSegments, routePoint);
    if (segments.length === 0) throw new AppError("recording.notMoved");
    return pacedCourse(geometryOf(segments), this.named(waypoints), paceOn(this.given.device.clock));
  }

  private async converted(
    points: RecordedPoint[],
    split: typeof drivenSegments,
    convert: (point: TrackPoint) => GpxPoint,
  ): Promise<GpxPoint[][]> {
    const pace = paceOn(this.given.device.clock);
    const segments: GpxPoint[][] = [];
    for (const segment of await split(points, pace)) {
      segments.push(await mapPaced(segment, convert, pace));
      await pace();
    }
    return segments;
  }

  private named(waypoints: TrackPoint[]): GpxPoint[] {
    const { t } = this.given.words.state;
    return waypoints.map((place, index) => ({
      ...gpxPoint(place),
      name: t("recording.waypoint", { number: index + 1 }),
    }));
  }
}
