import { useIsFocused } from "@react-navigation/native";
import type { MarkerLook } from "@twotrack/core/cartography/markers";
import type { Size } from "@twotrack/core/geo/camera";
import { type ReactNode, useEffect } from "react";
import { PixelRatio } from "react-native";
import { SOLID } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import type { MapGestures } from "../../device/types/flatMap";
import { useMapOptions } from "../../hooks/useMapOptions";
import { useWatch } from "../../hooks/useWatch";
import { useWhileFocused } from "../../hooks/useWhileFocused";
import { useWords } from "../../hooks/useWords";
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
}

const HEADING_STEP = 10;
const NONE: never[] = [];

function onScreen(look: MarkerLook, mapHeading: number): MarkerLook {
  if (!("heading" in look) || typeof look.heading !== "number") return look;
  return { ...look, heading: (Math.round((look.heading - mapHeading + 720) / HEADING_STEP) * HEADING_STEP) % 360 };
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
  flat,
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
  const turned = [...markers, ...vehicle].map((marker) => ({ ...marker, look: onScreen(marker.look, heading) }));
  const view = { ...gestures, viewpoint, size, options, lines, polygons, images: images ?? NONE, markers: turned };
  if (!useWatch(mapChoices).terrain || flat || images) return <FlatView {...view} />;
  // A web view is heavy, so the screens below the top one keep none.
  return focused && <TerrainView {...view} />;
}
