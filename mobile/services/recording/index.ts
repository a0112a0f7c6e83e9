import type { BaseServices } from "../base";
import type { GpxServices } from "../gpx";
import type { MapServices } from "../maps";
import type { RouteServices } from "../routes";
import { Recorder } from "./recorder";
import { TrackLibrary } from "./tracks";
import { TrackUses } from "./trackUses";

export interface RecordingServices {
  recorder: Recorder;
  tracks: TrackLibrary;
  trackUses: TrackUses;
}

export async function createRecordingServices(
  given: BaseServices & MapServices & RouteServices & GpxServices,
): Promise<RecordingServices> {
  const tracks = new TrackLibrary(given);
  return { tracks, trackUses: new TrackUses(given), recorder: await Recorder.open(given, tracks) };
}
