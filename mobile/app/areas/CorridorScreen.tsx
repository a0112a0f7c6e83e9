import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { CORRIDOR_REACH_M, tilesAlong } from "@twotrack/core/cells/corridor";
import type { Sheets } from "@twotrack/core/contract/catalogue";
import type { PhotoCover } from "@twotrack/core/contract/offlineArea";
import { bboxOf, widened } from "@twotrack/core/geo/bbox";
import type { LatLon } from "@twotrack/core/geo/point";
import { type ReactNode, useCallback, useEffect, useMemo } from "react";
import { AreaOffer } from "../../components/areas/AreaOffer";
import { corridorScene } from "../../components/areas/draftScene";
import { MapStage } from "../../components/map/MapStage";
import { MapTitle } from "../../components/map/MapTitle";
import { toast } from "../../components/ui";
import { useServices } from "../../contexts/ServicesContext";
import { useAreaLimit } from "../../hooks/useAreaLimit";
import type { CorridorOptions } from "../../hooks/useDownloadCorridor";
import { useOfferedSheets } from "../../hooks/useOfferedSheets";
import { useViewpoint } from "../../hooks/useViewpoint";
import { useWords } from "../../hooks/useWords";

export function CorridorScreen({
  route,
}: StaticScreenProps<{ name: string; points: readonly LatLon[] } & CorridorOptions>): ReactNode {
  const { name, points, freeUntil } = route.params;
  const { areas, device } = useServices();
  const { t } = useWords();
  const navigation = useNavigation();
  const withinLimit = useAreaLimit();
  const viewpoint = useViewpoint();
  const bbox = useMemo(() => widened(bboxOf(points), CORRIDOR_REACH_M), [points]);
  const outline = useCallback((zoom: number) => tilesAlong(points, zoom), [points]);
  const offered = useOfferedSheets(outline);
  useEffect(() => viewpoint.fit(bbox), [viewpoint, bbox]);

  function download(sheets: Sheets, photos?: PhotoCover): Promise<void> {
    async function add(replaces?: string[]): Promise<void> {
      await areas.add({ name, bbox, kind: "custom", photos, freeUntil, replaces }, sheets);
      toast(t("areas.added"));
      navigation.goBack();
    }
    return freeUntil && freeUntil > device.clock.now() ? add() : withinLimit(add);
  }

  return (
    <MapStage
      {...useMemo(() => corridorScene(points, offered.value ?? {}), [points, offered.value])}
      flat
      viewpoint={viewpoint}
      top={<MapTitle title={name} subtitle={t("areas.corridorHint", { metres: CORRIDOR_REACH_M })} />}
      sheet={{ summary: <AreaOffer outline={outline} sheets={offered} onDownload={download} /> }}
    />
  );
}
