import type { StaticScreenProps } from "@react-navigation/native";
import { type Bbox, widened } from "@twotrack/core/geo/bbox";
import { type ReactNode, useEffect, useMemo } from "react";
import { coverage } from "../../components/areas/draftScene";
import { MapStage } from "../../components/map/MapStage";
import { MapTitle } from "../../components/map/MapTitle";
import { useServices } from "../../contexts/ServicesContext";
import { useViewpoint } from "../../hooks/useViewpoint";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";

/** Whole cells are stored, so the tint reaches further than what was asked for. */
const BEYOND_M = 20_000;

export function AreaScreen({ route }: StaticScreenProps<{ name: string; bbox: Bbox }>): ReactNode {
  const { name, bbox } = route.params;
  const { t } = useWords();
  const viewpoint = useViewpoint();
  const sheets = useWatch(useServices().areas, (state) => state.sheets);
  useEffect(() => viewpoint.fit(widened(bbox, BEYOND_M)), [viewpoint, bbox]);
  return (
    <MapStage
      flat
      viewpoint={viewpoint}
      polygons={useMemo(() => coverage(sheets), [sheets])}
      top={<MapTitle title={name} subtitle={t("areas.coverageHint")} />}
    />
  );
}
