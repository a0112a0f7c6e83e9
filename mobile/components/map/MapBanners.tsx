import { sheetOf } from "@twotrack/core/cells/sheets";
import { tileAt, tileFromKey, tileKey } from "@twotrack/core/geo/tiles";
import { memo, type ReactNode, useCallback, useEffect } from "react";
import { SOLID } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useBriefly } from "../../hooks/useBriefly";
import { useLoaded } from "../../hooks/useLoaded";
import { useMapOptions } from "../../hooks/useMapOptions";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import type { Viewpoint } from "../../services/maps/viewpoint";
import { Banner, SignalBanner } from "../ui";

function PhotoBanner({ viewpoint }: { viewpoint: Viewpoint }): ReactNode {
  const { satellite } = useServices();
  const { t } = useWords();
  const middle = useWatch(viewpoint, ({ view }) =>
    tileKey(tileAt(viewpoint.placeAt(0.5, 0.5), Math.round(view.zoom) + 1)),
  );
  const { value } = useLoaded(
    useCallback(() => satellite.photoOf(tileFromKey(middle)), [satellite, middle]),
    useWatch(satellite).revision,
  );
  return value?.photo === null && <Banner icon="earth" text={t("map.noPhotos")} />;
}

/** On the trail there is mostly no signal, so the banner soon clears the way ahead. The footer keeps its mark. */
function useSignalJustLost(): boolean {
  const { connection } = useServices();
  const [shown, show] = useBriefly();
  useEffect(
    () => connection.store.subscribe(({ online }, before) => before.online && !online && show()),
    [connection, show],
  );
  return shown;
}

export const MapBanners = memo(function MapBanners({ viewpoint }: { viewpoint: Viewpoint }): ReactNode {
  const { reader, mapServer, areas, locator } = useServices();
  const { t } = useWords();
  const sheet = useWatch(viewpoint, ({ view }) =>
    tileKey(sheetOf(tileAt(viewpoint.placeAt(0.5, 0.5), Math.round(view.zoom)))),
  );
  const downloaded = useWatch(areas, ({ sheets }) => sheet in sheets);
  const { reachable } = useWatch(mapServer);
  const version = useLoaded(
    useCallback(() => reader.dataVersion(tileFromKey(sheet)), [reader, sheet]),
    reachable || downloaded,
  );
  const signalJustLost = useSignalJustLost();
  const photographic = useMapOptions().layers.base === "satellite";
  const gps = useWatch(
    locator,
    ({ gpsLost, fix, foreground }) =>
      gpsLost && foreground === "granted" && (fix ? "map.gpsLost" : "map.waitingForGps"),
  );
  return (
    <>
      {version.value === null ? (
        <Banner icon="map" text={t(reachable ? "map.noMap" : "map.noOfflineMap")} />
      ) : (
        signalJustLost && <SignalBanner />
      )}
      {version.value && photographic ? <PhotoBanner viewpoint={viewpoint} /> : null}
      {gps && <Banner icon="locate" text={t(gps)} color={SOLID.amber} />}
    </>
  );
});
