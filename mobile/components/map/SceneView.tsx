import { useIsFocused } from "@react-navigation/native";
import type { MarkerLook } from "@twotrack/core/cartography/markers";
import type { Size } from "@twotrack/core/geo/camera";
import { type ReactNode, useEffect, useMemo } from "react";
import { PixelRatio } from "react-native";
import { SOLID } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import type { MapGestures } from "../../device/types/flatMap";
import { useConvoyScene } from "../../hooks/useConvoyScene";
import { useGuideScene } from "../../hooks/useGuideScene";
import { useMapOptions } from "../../hooks/useMapOptions";
import { useRecordingScene } from "../../hooks/useRecordingScene";
import { useSight, useThinned } from "../../hooks/useSight";
import { useWatch } from "../../hooks/useWatch";
import { useWhileFocused } from "../../hooks/useWhileFocused";
import { useWords } from "../../hooks/useWords";
import type { LocatorState } from "../../services/location/locator";
import type { Viewpoint } from "../../services/maps/viewpoint";
import { TerrainView } from "../terrain/TerrainView";
import { FlatView } from "./FlatView";
import type { MapMarker, Scene } from "./scene";

export interface SceneViewProps extends Scene, MapGestures {
  viewpoint: Viewpoint;
  /** Shows the vehicle as a large arrow. */
  driving?: boolean;
  /** Stays flat though the driver has chosen 3D, as a map with `images` does. */
  flat?: boolean;
  /** These change every second, so the map adds them by itself, and the screen round it does not render. */
  withConvoy?: boolean;
  withRecording?: boolean;
  withRoute?: boolean;
}

const HEADING_STEP = 10;
const NONE: never[] = [];

function onScreen(marker: MapMarker, mapHeading: number): MapMarker {
  const { look } = marker;
  if (!("heading" in look) || typeof look.heading !== "number") return marker;
  const heading = (Math.round((look.heading - mapHeading + 720) / HEADING_STEP) * HEADING_STEP) % 360;
  return { ...marker, look: { ...look, heading } };
}

function shownFix({ foreground, fix }: LocatorState): LocatorState["fix"] {
  return foreground === "granted" ? fix : null;
}

function useVehicle(viewpoint: Viewpoint, driving: boolean): MapMarker[] {
  const { locator } = useServices();
  const { t } = useWords();
  const fix = useWatch(locator, shownFix);
  const color = useWatch(locator, ({ gpsLost }) => (gpsLost ? SOLID.slate : SOLID.blue));
  useWhileFocused(() => locator.hold("foreground"));
  useWhileFocused(() => {
    viewpoint.track(shownFix(locator.state));
    // Not in an effect on the fix, or the map would render a second time for its camera.
    return locator.store.subscribe(
      (now, before) => shownFix(now) !== shownFix(before) && viewpoint.track(shownFix(now)),
    );
  });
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
  flat,
  withConvoy = false,
  withRecording = false,
  withRoute = false,
  images,
  lines = NONE,
  polygons = NONE,
  markers = NONE,
  ...gestures
}: SceneViewProps & { size: Size }): ReactNode {
  const { tiles, mapChoices } = useServices();
  const options = useMapOptions();
  const focused = useIsFocused();
  const heading = useWatch(viewpoint, ({ view }) => Math.round(view.heading / 2) * 2);
  const vehicle = useVehicle(viewpoint, driving);
  useEffect(() => tiles.restyle(options, PixelRatio.get()), [options, tiles]);
  const convoy = useConvoyScene(withConvoy);
  const recording = useRecordingScene(withRecording);
  const route = useGuideScene(withRoute);
  const drawn = useThinned(
    useMemo(
      () => [...convoy.lines, ...route.lines, ...lines, ...recording.lines],
      [convoy.lines, route.lines, lines, recording.lines],
    ),
    useSight(viewpoint, size),
  );
  const others = [...recording.markers, ...route.markers, ...markers, ...convoy.markers];
  const stacked = driving || withConvoy ? [...others, ...vehicle] : [...vehicle, ...others];
  const turned = stacked.map((marker) => onScreen(marker, heading));
  const view = {
    ...gestures,
    viewpoint,
    size,
    options,
    lines: drawn,
    polygons,
    images: images ?? NONE,
    markers: turned,
  };
  if (!useWatch(mapChoices).terrain || flat || images) return <FlatView {...view} />;
  // A web view is heavy, so the screens below the top one keep none.
  return focused && <TerrainView {...view} />;
}
