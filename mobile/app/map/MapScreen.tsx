import type { LatLon } from "@twotrack/core/geo/point";
import { type ReactNode, useMemo, useState } from "react";
import { ConvoyButtons, ConvoyNews } from "../../components/convoy/ConvoyBar";
import { FindingPanel } from "../../components/finder/FindingPanel";
import { ResumeEvent } from "../../components/events/EventDoors";
import { LayersPanel } from "../../components/layers/LayersPanel";
import { HomeBar } from "../../components/map/HomeBar";
import { MapStage } from "../../components/map/MapStage";
import { joinedScenes } from "../../components/map/scene";
import { TouchLock } from "../../components/map/TouchLock";
import { RecordButton } from "../../components/recording/RecordButton";
import { WalkBanner } from "../../components/survey/WalkBanner";
import { RoundButton } from "../../components/ui";
import { useServices } from "../../contexts/ServicesContext";
import { useFindingScene } from "../../hooks/useFindingScene";
import { useHomeViewpoint } from "../../hooks/useHomeViewpoint";
import { useOpenPlanner } from "../../hooks/useOpenPlanner";
import { useShownRoutes } from "../../hooks/useShownRoutes";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";

export function MapScreen(): ReactNode {
  const { finder, mapChoices, faults } = useServices();
  const { t } = useWords();
  const openPlanner = useOpenPlanner();
  const viewpoint = useHomeViewpoint();
  const [choosingLayers, setChoosingLayers] = useState(false);
  const { finding } = useWatch(finder);
  const routes = useShownRoutes(viewpoint);
  const found = useFindingScene(viewpoint);
  const scene = useMemo(() => joinedScenes(routes, found), [routes, found]);

  function tap(place: LatLon): void {
    if (choosingLayers) return setChoosingLayers(false);
    finder.tap(place, viewpoint.state.view.zoom, mapChoices.state).catch(faults.report);
  }

  function chooseLayers(): void {
    viewpoint.keepInView(null);
    setChoosingLayers(true);
  }

  const panel = choosingLayers ? (
    <LayersPanel viewpoint={viewpoint} onClose={() => setChoosingLayers(false)} />
  ) : (
    finding && <FindingPanel {...finding} />
  );
  return (
    <MapStage
      {...scene}
      withConvoy
      withRecording
      lowTop
      bare={Boolean(panel)}
      viewpoint={viewpoint}
      onTap={tap}
      onLongPress={(place) => openPlanner([place])}
      sheet={panel ? { summary: panel } : undefined}
      notices={
        <>
          <ConvoyNews />
          <WalkBanner />
        </>
      }
      top={
        !panel && (
          <>
            <HomeBar onLayers={chooseLayers} />
            <ResumeEvent />
          </>
        )
      }
      leftButtons={
        <>
          <ConvoyButtons />
          <TouchLock />
          <RoundButton icon="route" tone="secondary" label={t("map.plan")} onPress={() => openPlanner([])} />
          <RecordButton />
        </>
      }
    />
  );
}
