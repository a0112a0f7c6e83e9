import type { MarkerLook } from "@twotrack/core/cartography/markers";
import type { MapOptions } from "@twotrack/core/cartography/style";
import type { Size } from "@twotrack/core/geo/camera";
import type { MapGestures, MapImage, MapLine, MapPin, MapPolygon } from "../../device/types/flatMap";
import type { Viewpoint } from "../../services/maps/viewpoint";

/** A look's heading is in degrees true. */
export interface MapMarker extends MapPin {
  look: MarkerLook;
}

/** All that a screen says about its map. Later items lie on top. */
export interface Scene {
  images?: MapImage[];
  lines?: MapLine[];
  polygons?: MapPolygon[];
  markers?: MapMarker[];
}

/** What changes as the vehicles drive. Each list is a new one only when something in it has changed. */
export type LiveScene = Required<Pick<Scene, "lines" | "markers">>;

/** What the flat view and the 3D view each take. */
export interface ViewProps extends Required<Scene>, MapGestures {
  viewpoint: Viewpoint;
  size: Size;
  options: MapOptions;
}

export function joinedScenes(...scenes: Pick<Scene, "lines" | "markers">[]): Scene {
  return {
    lines: scenes.flatMap(({ lines = [] }) => lines),
    markers: scenes.flatMap(({ markers = [] }) => markers),
  };
}
