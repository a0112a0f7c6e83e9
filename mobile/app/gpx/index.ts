export { GpxImportScreen as GpxImport } from "./GpxImportScreen";
export { JoinTracksScreen as JoinTracks } from "./JoinTracksScreen";
export { SplitRouteScreen as SplitRoute } from "./SplitRouteScreen";
export { TrimRouteScreen as TrimRoute } from "./TrimRouteScreen";
