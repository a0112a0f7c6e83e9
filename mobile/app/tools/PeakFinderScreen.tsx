import type { Size } from "@twotrack/core/geo/camera";
import { setStatusBarStyle } from "expo-status-bar";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { CameraPrompt } from "../../components/camera/CameraPrompt";
import { LocationPrompt } from "../../components/map/LocationPrompt";
import { OverCamera } from "../../components/peaks/OverCamera";
import { PeakView } from "../../components/peaks/PeakView";
import { Failure, Loading, onMeasured, Page } from "../../components/ui";
import { Progress } from "../../components/ui/Progress";
import { SOLID } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useLookout } from "../../hooks/useLookout";
import { usePermission } from "../../hooks/usePermission";
import { useWatch } from "../../hooks/useWatch";
import { useWhileFocused } from "../../hooks/useWhileFocused";
import { useWords } from "../../hooks/useWords";

function Working(): ReactNode {
  const { t } = useWords();
  return <Progress label={t("peaks.working")} share={useWatch(useServices().peakFinder, ({ progress }) => progress)} />;
}

function CameraStage(): ReactNode {
  const { peakFinder, device } = useServices();
  const lookout = useWatch(peakFinder, (state) => state.lookout);
  const { placed, problem, retry } = useLookout();
  const { t } = useWords();
  const [size, setSize] = useState<Size>();
  useWhileFocused(() => {
    setStatusBarStyle("light");
    return device.system.keepAwake();
  });
  return (
    <View style={styles.stage} onLayout={onMeasured(setSize)}>
      <device.camera.Viewfinder />
      {problem ? (
        <OverCamera>
          <Failure problem={problem} retry={retry} />
        </OverCamera>
      ) : lookout && size ? (
        <PeakView lookout={lookout} size={size} />
      ) : (
        <OverCamera>{placed ? <Working /> : <Loading label={t("map.waitingForGps")} />}</OverCamera>
      )}
    </View>
  );
}

export function PeakFinderScreen(): ReactNode {
  const { device, locator } = useServices();
  const { t } = useWords();
  const camera = usePermission(device.camera, { ask: true });
  const locationRefused = useWatch(locator, ({ foreground }) => foreground === "refused");
  if (camera === "granted" && !locationRefused) return <CameraStage />;
  return (
    <Page title={t("peaks.title")} subtitle={t("peaks.subtitle")}>
      {camera === undefined ? <Loading /> : camera !== "granted" && <CameraPrompt hint={t("peaks.cameraRefused")} />}
      <LocationPrompt />
    </Page>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: "hidden", backgroundColor: SOLID.slate } });
