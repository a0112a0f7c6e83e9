import type { LatLon } from "@twotrack/core/geo/point";
import { type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";
import { ConvoyBar } from "../../components/convoy/ConvoyBar";
import { FindingPanel } from "../../components/finder/FindingPanel";
import { SearchBar } from "../../components/finder/SearchBar";
import { ResumeEvent } from "../../components/events/EventDoors";
import { ResumeGuidance } from "../../components/guide/ResumeGuidance";
import { LayersPanel } from "../../components/layers/LayersPanel";
import { MapStage } from "../../components/map/MapStage";
import { joinedScenes } from "../../components/map/scene";
import { TouchLock } from "../../components/map/TouchLock";
import { RecordButton } from "../../components/recording/RecordButton";
import { layout, RoundButton } from "../../components/ui";
import { useServices } from "../../contexts/ServicesContext";
import { useConvoyScene } from "../../hooks/useConvoyScene";
import { useFindingScene } from "../../hooks/useFindingScene";
import { useHomeViewpoint } from "../../hooks/useHomeViewpoint";
import { useOpenPlanner } from "../../hooks/useOpenPlanner";
import { useRecordingScene } from "../../hooks/useRecordingScene";
import { useRide } from "../../hooks/useRide";
import { useShownRoutes } from "../../hooks/useShownRoutes";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { isActive } from "../../services/convoy/sos";

export function MapScreen(): ReactNode {
  const { finder, mapChoices, sos, faults } = useServices();
  const { t } = useWords();
  const openPlanner = useOpenPlanner();
  const viewpoint = useHomeViewpoint();
  const [choosingLayers, setChoosingLayers] = useState(false);
  const { finding } = useWatch(finder);
  const routes = useShownRoutes(viewpoint);
  const recording = useRecordingScene();
  const found = useFindingScene(viewpoint);
  const scene = useConvoyScene(useMemo(() => joinedScenes(routes, recording, found), [routes, recording, found]));
  const riding = useRide() !== null;
  const alarmed = useWatch(sos, ({ alerts }) => alerts.some(isActive));

  function tap(place: LatLon): void {
    if (choosingLayers) setChoosingLayers(false);
    else finder.tap(place, viewpoint.state.view.zoom, mapChoices.state).catch(faults.report);
  }

  const panel = choosingLayers ? (
    <LayersPanel onClose={() => setChoosingLayers(false)} />
  ) : (
    finding && <FindingPanel {...finding} />
  );
  return (
    <MapStage
      {...scene}
      aboveTabs
      lowTop
      bare={Boolean(panel)}
      viewpoint={viewpoint}
      onTap={tap}
      onLongPress={(place) => openPlanner([place])}
      sheet={panel ? { summary: panel } : undefined}
      bottom={!panel && (riding || alarmed) && <ConvoyBar />}
      top={
        !panel && (
          <>
            <View style={[layout.row, layout.seeThrough]}>
              <SearchBar />
              <RoundButton icon="layers" label={t("map.layers.title")} onPress={() => setChoosingLayers(true)} />
            </View>
            <ResumeGuidance />
            <ResumeEvent />
          </>
        )
      }
      leftButtons={
        <>
          <RecordButton />
          <RoundButton icon="git-branch" tone="secondary" label={t("map.plan")} onPress={() => openPlanner([])} />
          <TouchLock />
        </>
      }
    />
  );
}
