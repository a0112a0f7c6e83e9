import type { Bbox } from "@twotrack/core/geo/bbox";
import type { Camera, Size } from "@twotrack/core/geo/camera";
import type { MapLine, PicturedPin } from "@twotrack/mobile/device/types/flatMap";

/** What the page tells the worker that draws its maps. */

export interface MapView {
  camera: Camera;
  size: Size;
  pixelRatio: number;
}

export interface Stretched {
  bbox: Bbox;
  opacity: number;
}
export type Pinned = Pick<PicturedPin, "position" | "size">;
export type Traced = Pick<MapLine, "color" | "width" | "dash"> & { fill?: string };
/** How a picture or a list of places is shown. */
export type Manner = Stretched | Pinned | Traced;

/** An image file, or latitudes and longitudes in turn. */
export type Content = Uint8Array | Float64Array;

/** From the bottom up. */
export const LAYERS = ["tiles", "images", "shapes", "markers"] as const;
export type LayerName = (typeof LAYERS)[number];

/** Replaces one layer. The worker answers with the serial number once that is drawn. */
export interface Change {
  serial: number;
  layer: LayerName;
  view?: MapView;
  /** Content that the layer holds already is named by its key alone. */
  items: { manner: Manner; key: number; content?: Content }[];
}
