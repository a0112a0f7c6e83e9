import { markerSize } from "@twotrack/core/cartography/markers";
import { paletteOf } from "@twotrack/core/cartography/style";
import { tilesInView } from "@twotrack/core/geo/camera";
import { isInSight } from "@twotrack/core/geo/sight";
import { tileKey } from "@twotrack/core/geo/tiles";
import { type ReactNode, useId } from "react";
import { PixelRatio } from "react-native";
import { useServices } from "../../contexts/ServicesContext";
import { useSentCamera } from "../../hooks/useSentCamera";
import { useSight } from "../../hooks/useSight";
import { useWatch } from "../../hooks/useWatch";
import { useWhileFocused } from "../../hooks/useWhileFocused";
import { DEEPEST_TILE_ZOOM } from "../../services/maps/tileFolder";
import type { Viewpoint, ViewpointState } from "../../services/maps/viewpoint";
import type { ViewProps } from "./scene";

/** Each is a view of its own, so of more than this only those in sight are shown. */
const FEW_MARKERS = 30;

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

export function FlatView({ viewpoint, options, markers, ...scene }: ViewProps): ReactNode {
  const { device, tiles, markerImages } = useServices();
  const { folder, pixels, revision } = useWatch(tiles);
  const camera = useSentCamera(viewpoint);
  useWatch(markerImages);
  useTilesInView(viewpoint);
  const sight = useSight(viewpoint, scene.size);
  const pictured = markers.flatMap(({ look, ...pin }, order) => {
    if (markers.length > FEW_MARKERS && !isInSight(sight, pin.position)) return [];
    const imageUri = markerImages.uriOf(look, PixelRatio.get());
    return imageUri ? [{ ...pin, imageUri, order, size: markerSize(look) }] : [];
  });
  return (
    <device.FlatMap
      {...scene}
      camera={camera}
      tiles={{ folderUri: device.files.uri(folder), revision, pixels, maxZoom: DEEPEST_TILE_ZOOM }}
      background={paletteOf(options).blank}
      markers={pictured}
      onView={viewpoint.showed}
      onPan={viewpoint.dragged}
    />
  );
}
