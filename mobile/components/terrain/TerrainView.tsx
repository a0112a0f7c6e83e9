import { toBase64 } from "@exodus/bytes/base64.js";
import { paintMarker } from "@twotrack/core/cartography/markers";
import { AppError, hasCode } from "@twotrack/core/contract/error";
import { lazy, type ReactNode, Suspense, useCallback, useEffect, useMemo, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { PixelRatio, StyleSheet, View } from "react-native";
import { useServices } from "../../contexts/ServicesContext";
import { useSentCamera } from "../../hooks/useSentCamera";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import type { Services } from "../../services";
import type { ViewProps } from "../map/scene";
import { Loading } from "../ui";
import type { TerrainBridge } from "./bridge";
import { shapesText } from "./shapes";

const TerrainPage = lazy(() => import("./TerrainPage"));
const START_WITHIN_MS = 45_000;

function mapData({
  mapSource,
  satellite,
  device,
}: Services): Pick<TerrainBridge, "sheet" | "read" | "photo" | "markerPicture"> {
  return {
    sheet: (tile) => mapSource.sheet(tile),
    read: (file, offset, length) =>
      mapSource
        .read(file, offset, length)
        .then(toBase64, (error: unknown) =>
          hasCode(error, "common.unreachable", "map.replaced") ? null : Promise.reject(error as Error),
        ),
    photo: (tile) => satellite.photoOf(tile).then(({ photo }) => photo && { ...photo, image: toBase64(photo.image) }),
    markerPicture: (look) => paintMarker(device.canvas, look, PixelRatio.get()).then(toBase64),
  };
}

/** The 3D view. However its page fails, the choice of 3D is taken back, and so the flat view returns. */
export function TerrainView({ viewpoint, size, options, lines, polygons, markers, ...on }: ViewProps): ReactNode {
  const services = useServices();
  const { mapChoices, mapServer, satellite, faults, device } = services;
  const { t } = useWords();
  const [ready, setReady] = useState(false);
  const sent = useSentCamera(viewpoint);
  const camera = useMemo(() => ({ ...sent, move: device.crypto.uuid() }), [sent, device]);
  const shapes = useMemo(() => shapesText(lines, polygons), [lines, polygons]);
  const [regained, setRegained] = useState(0);
  const revision = `${regained} ${useWatch(satellite).revision}`;
  const giveUp = useCallback(() => {
    faults.report(new AppError("map.no3d"));
    mapChoices.change({ terrain: false }).catch(faults.report);
  }, [faults, mapChoices]);

  useEffect(() => (ready ? undefined : device.clock.after(START_WITHIN_MS, giveUp)), [ready, device, giveUp]);
  useEffect(() => () => viewpoint.pitched(0), [viewpoint]);
  useEffect(
    () => mapServer.store.subscribe(({ reachable }) => reachable && setRegained((count) => count + 1)),
    [mapServer],
  );

  return (
    <View style={StyleSheet.absoluteFill}>
      <ErrorBoundary fallback={null} onError={giveUp}>
        <Suspense>
          <TerrainPage
            {...{ size, options, camera, shapes, markers, revision, ...mapData(services) }}
            onReady={() => setReady(true)}
            onFail={giveUp}
            onView={viewpoint.showed}
            onPan={viewpoint.dragged}
            onPitch={viewpoint.pitched}
            onTap={(place, offset) => void on.onTap?.(place, offset)}
            onLongPress={(place) => void on.onLongPress?.(place)}
            onMarkerTap={(id) => void on.onMarkerTap?.(id)}
            onMarkerDrop={(id, place) => void on.onMarkerDrop?.(id, place)}
            dom={{
              style: size,
              scrollEnabled: false,
              contentInsetAdjustmentBehavior: "never",
              onContentProcessDidTerminate: giveUp,
              onRenderProcessGone: giveUp,
            }}
          />
        </Suspense>
      </ErrorBoundary>
      {!ready && (
        <View style={styles.waiting}>
          <Loading label={t("map.raisingTerrain")} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  waiting: { position: "absolute", inset: 0, justifyContent: "center", pointerEvents: "none" },
});
