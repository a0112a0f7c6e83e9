export { RecordingScreen as Recording } from "./RecordingScreen";
export { TrackScreen as Track } from "./TrackScreen";
export { TracksScreen as Tracks } from "./TracksScreen";
export { VideoScreen as Video } from "./VideoScreen";
