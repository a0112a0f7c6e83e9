import type { MarkerLook } from "@twotrack/core/cartography/markers";
import type { MapImage, MapLine, MapPin, MapPolygon } from "../../device/types/flatMap";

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
