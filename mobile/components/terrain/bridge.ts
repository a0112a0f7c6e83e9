import type { MarkerLook } from "@twotrack/core/cartography/markers";
import type { MapOptions } from "@twotrack/core/cartography/style";
import type { MapFile, Sheet } from "@twotrack/core/contract/catalogue";
import type { Camera, Size } from "@twotrack/core/geo/camera";
import type { LatLon } from "@twotrack/core/geo/point";
import type { Tile, Xy } from "@twotrack/core/geo/tiles";
import type { MapMarker } from "../map/scene";

/** All that passes between the app and the 3D view's page. Only JSON can, so bytes travel as base64. */
export interface TerrainBridge {
  size: Size;
  options: MapOptions;
  /** The map moves there whenever `move` changes. */
  camera: Camera & { move: string };
  /** The scene's lines and polygons, as GeoJSON text. */
  shapes: string;
  markers: MapMarker[];
  /** Changes when there may be map where there was none. */
  revision: string;
  sheet: (tile: Tile) => Promise<Sheet | null>;
  /** Null when it is out of reach. */
  read: (file: MapFile, offset: number, length: number) => Promise<string | null>;
  photo: (tile: Tile) => Promise<{ tile: Tile; image: string } | null>;
  markerPicture: (look: MarkerLook) => Promise<string>;
  onReady: () => void;
  onFail: () => void;
  onView: (camera: Camera) => void;
  onPitch: (degrees: number) => void;
  onPan: () => void;
  onTap: (place: LatLon, offset: Xy) => void;
  onLongPress: (place: LatLon) => void;
  onMarkerTap: (id: string) => void;
  onMarkerDrop: (id: string, place: LatLon) => void;
}
