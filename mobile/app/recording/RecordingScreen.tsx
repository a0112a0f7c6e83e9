import type { ReactNode } from "react";
import { View } from "react-native";
import { ConvoyButtons, ConvoyNews } from "../../components/convoy/ConvoyBar";
import { LocationPrompt } from "../../components/map/LocationPrompt";
import { MapStage } from "../../components/map/MapStage";
import { MapTitle } from "../../components/map/MapTitle";
import { TouchLock } from "../../components/map/TouchLock";
import { RecordingCard } from "../../components/recording/RecordingCard";
import { RecordingWarnings } from "../../components/recording/RecordingWarnings";
import { layout, RoundButton } from "../../components/ui";
import { useServices } from "../../contexts/ServicesContext";
import { useRecordingActions } from "../../hooks/useRecordingActions";
import { useRide } from "../../hooks/useRide";
import { useSideways } from "../../hooks/useSideways";
import { useViewpoint } from "../../hooks/useViewpoint";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";

const ZOOM = 15;

export function RecordingScreen(): ReactNode {
  const { t } = useWords();
  const { mark, askBacktrack } = useRecordingActions();
  const status = useWatch(useServices().recorder, (state) => state.status);
  const ride = useRide();
  // Talk and SOS then take the column's height.
  const crowded = useSideways() && ride !== null;
  const buttons = status !== "idle" && (
    <>
      <RoundButton icon="flag" tone="warning" label={t("recording.mark")} onPress={mark} />
      <RoundButton icon="arrow-undo" tone="secondary" label={t("recording.backtrack")} onPress={askBacktrack} />
    </>
  );
  return (
    <MapStage
      driving
      withRecording
      viewpoint={useViewpoint(ZOOM)}
      top={
        <>
          <MapTitle title={t(status === "paused" ? "recording.paused" : "recording.title")}>
            <TouchLock />
          </MapTitle>
          <LocationPrompt />
        </>
      }
      notices={
        <>
          <ConvoyNews />
          <RecordingWarnings />
        </>
      }
      bottom={
        <>
          {crowded && <View style={[layout.wrap, layout.seeThrough]}>{buttons}</View>}
          <RecordingCard />
        </>
      }
      leftButtons={
        <>
          <ConvoyButtons />
          {!crowded && buttons}
        </>
      }
    />
  );
}
