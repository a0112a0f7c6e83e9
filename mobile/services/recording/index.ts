import type { AccountServices } from "../account";
import type { BaseServices } from "../base";
import type { GpxServices } from "../gpx";
import type { RouteServices } from "../routes";
import { Recorder } from "./recorder";
import { TrackLibrary } from "./tracks";
import { TrackUses } from "./trackUses";
import { Videos } from "./videos";

export interface RecordingServices {
  recorder: Recorder;
  tracks: TrackLibrary;
  trackUses: TrackUses;
  videos: Videos;
}

export async function createRecordingServices(
  given: BaseServices & AccountServices & RouteServices & GpxServices,
): Promise<RecordingServices> {
  const tracks = new TrackLibrary(given);
  return {
    tracks,
    trackUses: new TrackUses(given),
    videos: new Videos(given),
    recorder: await Recorder.open(given, tracks),
  };
}
