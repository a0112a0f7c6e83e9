import type { ReactNode } from "react";
import { LocationPrompt } from "../../components/map/LocationPrompt";
import { MapStage } from "../../components/map/MapStage";
import { MapTitle } from "../../components/map/MapTitle";
import { TouchLock } from "../../components/map/TouchLock";
import { RecordingCard } from "../../components/recording/RecordingCard";
import { RecordingWarnings } from "../../components/recording/RecordingWarnings";
import { RoundButton } from "../../components/ui";
import { useServices } from "../../contexts/ServicesContext";
import { useRecordingActions } from "../../hooks/useRecordingActions";
import { useViewpoint } from "../../hooks/useViewpoint";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";

const ZOOM = 15;

export function RecordingScreen(): ReactNode {
  const { t } = useWords();
  const { mark, askBacktrack } = useRecordingActions();
  const status = useWatch(useServices().recorder, (state) => state.status);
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
      notices={<RecordingWarnings />}
      bottom={<RecordingCard />}
      leftButtons={
        status !== "idle" && (
          <>
            <RoundButton icon="flag" tone="warning" label={t("recording.mark")} onPress={mark} />
            <RoundButton icon="arrow-undo" tone="secondary" label={t("recording.backtrack")} onPress={askBacktrack} />
          </>
        )
      }
    />
  );
}
