import type { Bbox } from "@twotrack/core/geo/bbox";
import type { Camera, Size } from "@twotrack/core/geo/camera";
import type { LatLon } from "@twotrack/core/geo/point";
import type { Xy } from "@twotrack/core/geo/tiles";

export interface MapLine {
  id: string;
  points: readonly LatLon[];
  color: string;
  width: number;
  /** Dashes and gaps in turn, in line widths. Solid without. */
  dash?: readonly number[];
}

export interface MapPolygon {
  id: string;
  points: readonly LatLon[];
  fill: string;
  outline: string;
}

/** A picture in Web Mercator, stretched over a box. It lies above the tiles and below all else. */
export interface MapImage {
  id: string;
  /** From `files.uri`. */
  uri: string;
  bbox: Bbox;
  opacity: number;
}

export interface MapPin {
  id: string;
  position: LatLon;
  /** For screen readers. */
  label: string;
  draggable?: boolean;
}

export interface PicturedPin extends MapPin {
  imageUri: string;
  size: Size;
  /** The higher lies on top. */
  order: number;
}

export interface MapGestures {
  /** `offset` is from the middle of the view, where the place and the camera alone don't tell it. */
  onTap?: (place: LatLon, offset?: Xy) => void;
  onLongPress?: (place: LatLon) => void;
  onMarkerTap?: (id: string) => void;
  onMarkerDrop?: (id: string, place: LatLon) => void;
  /** The driver has begun to drag the map. */
  onPan?: () => void;
}

export interface FlatMapProps extends MapGestures {
  size: Size;
  /** The map moves there whenever this is a new object. */
  camera: Camera;
  /** The folder holds `z/x/y` files. `revision` rises when more have been written. */
  tiles: { folderUri: string; revision: number; pixels: number; maxZoom: number };
  background: string;
  images: MapImage[];
  lines: MapLine[];
  polygons: MapPolygon[];
  markers: PicturedPin[];
  /** What the map shows, during a move and after it. */
  onView: (camera: Camera) => void;
}
