import { useIsFocused } from "@react-navigation/native";
import { type MarkerLook, markerSize } from "@twotrack/core/cartography/markers";
import { paletteOf } from "@twotrack/core/cartography/style";
import { type Size, tilesInView } from "@twotrack/core/geo/camera";
import { tileKey } from "@twotrack/core/geo/tiles";
import { type ReactNode, useEffect, useId } from "react";
import { PixelRatio } from "react-native";
import { SOLID } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import type { MapGestures } from "../../device/types/flatMap";
import { useMapOptions } from "../../hooks/useMapOptions";
import { useWatch } from "../../hooks/useWatch";
import { useWhileFocused } from "../../hooks/useWhileFocused";
import { useWords } from "../../hooks/useWords";
import { DEEPEST_TILE_ZOOM } from "../../services/maps/tileFolder";
import type { Viewpoint, ViewpointState } from "../../services/maps/viewpoint";
import type { MapMarker, Scene } from "./scene";

export interface SceneViewProps extends Scene, MapGestures {
  viewpoint: Viewpoint;
  /** Shows the vehicle as a large arrow. */
  driving?: boolean;
}

const HEADING_STEP = 10;
const NONE: never[] = [];

function onScreen(look: MarkerLook, mapHeading: number): MarkerLook {
  if (!("heading" in look) || typeof look.heading !== "number") return look;
  return { ...look, heading: (Math.round((look.heading - mapHeading + 720) / HEADING_STEP) * HEADING_STEP) % 360 };
}

/** Between two zooms the platforms differ in which they ask for, so the other one is painted too, afterwards. */
function useTilesInView(viewpoint: Viewpoint): void {
  const { tiles } = useServices();
  const owner = useId();
  useWhileFocused(() => {
    let wished = "";
    function wish({ view, frame }: ViewpointState): void {
      const zooms = [Math.round(view.zoom), Math.floor(view.zoom + 0.01), Math.ceil(view.zoom - 0.01)].map((z) =>
        Math.min(z, DEEPEST_TILE_ZOOM),
      );
      const wanted = frame ? [...new Set(zooms)].flatMap((z) => tilesInView(view, frame.size, z)) : [];
      const keys = wanted.map(tileKey).sort().join();
      if (keys !== wished) void tiles.want(owner, wanted);
      wished = keys;
    }
    wish(viewpoint.state);
    const stop = viewpoint.store.subscribe(wish);
    return () => {
      stop();
      void tiles.want(owner, []);
    };
  });
}

function useVehicle(viewpoint: Viewpoint, driving: boolean): MapMarker[] {
  const { locator } = useServices();
  const { t } = useWords();
  const focused = useIsFocused();
  const fix = useWatch(locator, (state) => (focused && state.foreground === "granted" ? state.fix : null));
  const color = useWatch(locator, ({ gpsLost }) => (gpsLost ? SOLID.slate : SOLID.blue));
  useWhileFocused(() => locator.hold("foreground"));
  useEffect(() => viewpoint.track(fix), [fix, viewpoint]);
  if (!fix) return [];
  const look: MarkerLook =
    driving && fix.heading !== null
      ? { kind: "arrow", color, heading: fix.heading }
      : { kind: "dot", color, heading: fix.moving ? fix.heading : null };
  return [{ id: "vehicle", position: fix, label: t("map.you"), look }];
}

export function SceneView({
  viewpoint,
  size,
  driving = false,
  images = NONE,
  lines = NONE,
  polygons = NONE,
  markers = NONE,
  ...gestures
}: SceneViewProps & { size: Size }): ReactNode {
  const { device, tiles, markerImages } = useServices();
  const options = useMapOptions();
  const { folder, pixels, revision } = useWatch(tiles);
  const camera = useWatch(viewpoint, (state) => state.camera);
  const heading = useWatch(viewpoint, ({ view }) => Math.round(view.heading / 2) * 2);
  useWatch(markerImages);
  useEffect(() => tiles.restyle(options), [options, tiles]);
  useTilesInView(viewpoint);

  const pictured = [...markers, ...useVehicle(viewpoint, driving)].flatMap(({ look, ...pin }) => {
    const imageUri = markerImages.uriOf(onScreen(look, heading), PixelRatio.get());
    return imageUri ? [{ ...pin, imageUri, size: markerSize(look) }] : [];
  });
  return (
    <device.FlatMap
      {...gestures}
      size={size}
      camera={camera}
      tiles={{ folderUri: device.files.uri(folder), revision, pixels, maxZoom: DEEPEST_TILE_ZOOM }}
      background={paletteOf(options).blank}
      images={images}
      lines={lines}
      polygons={polygons}
      markers={pictured}
      onView={viewpoint.showed}
      onPan={viewpoint.dragged}
    />
  );
}
