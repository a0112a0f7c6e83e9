import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { ConvoyButtons, ConvoyNews } from "../../components/convoy/ConvoyBar";
import { GuideAdvice } from "../../components/guide/GuideAdvice";
import { NextStepCard } from "../../components/guide/NextStepCard";
import { TripDetails } from "../../components/guide/TripDetails";
import { TripSummary } from "../../components/guide/TripSummary";
import { LocationPrompt } from "../../components/map/LocationPrompt";
import { MapStage } from "../../components/map/MapStage";
import { TouchLock } from "../../components/map/TouchLock";
import { EngineStrip } from "../../components/obd/EngineStrip";
import { Button, layout, RoundButton } from "../../components/ui";
import { AlertButton } from "../../components/weather/AlertButton";
import { useServices } from "../../contexts/ServicesContext";
import { useConvoyScene } from "../../hooks/useConvoyScene";
import { useGuideScene } from "../../hooks/useGuideScene";
import { useRide } from "../../hooks/useRide";
import { useViewpoint } from "../../hooks/useViewpoint";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { type Guidance, GUIDE_ZOOM } from "../../services/guide/guide";

/** Keeps what changes with every fix from rendering the whole screen. */
function Live({ show }: { show: (guidance: Guidance) => ReactNode }): ReactNode {
  const { guidance } = useWatch(useServices().guide);
  return guidance && show(guidance);
}

export function NavigationScreen(): ReactNode {
  const { guide } = useServices();
  const { t } = useWords();
  const navigation = useNavigation();
  const viewpoint = useViewpoint(GUIDE_ZOOM);
  const course = useWatch(guide, ({ guidance }) => guidance?.course);
  const muted = useWatch(guide, (state) => state.muted);
  const riding = useRide() !== null;
  useEffect(() => {
    if (!course && navigation.isFocused()) navigation.goBack();
  }, [course, navigation]);

  const mute = {
    icon: muted ? "volume-mute" : "volume-high",
    label: t(muted ? "guide.unmute" : "guide.mute"),
    onPress: () => guide.mute(!muted),
  } as const;
  const toMap = {
    icon: "map-outline",
    label: t("map.title"),
    onPress: () => navigation.navigate("Tabs", { screen: "Map" }, { pop: true }),
  } as const;
  return (
    <MapStage
      driving
      viewpoint={viewpoint}
      {...useConvoyScene(useGuideScene())}
      top={
        <>
          <Live show={(guidance) => <NextStepCard guidance={guidance} viewpoint={viewpoint} />} />
          <Live show={(guidance) => <GuideAdvice guidance={guidance} />} />
          <LocationPrompt />
        </>
      }
      notices={
        <>
          <ConvoyNews />
          <EngineStrip />
        </>
      }
      sheet={{
        summary: <Live show={(guidance) => <TripSummary guidance={guidance} />} />,
        details: (
          <>
            {/* In a convoy, Talk and SOS take the place of these two on the map. */}
            {riding && (
              <View style={layout.row}>
                <Button large kind="quiet" {...mute} style={layout.fill} />
                <Button large kind="quiet" {...toMap} style={layout.fill} />
              </View>
            )}
            <Live show={(guidance) => <TripDetails guidance={guidance} />} />
          </>
        ),
      }}
      leftButtons={
        <>
          <ConvoyButtons />
          {!riding && <RoundButton {...mute} active={muted} />}
          <TouchLock />
          <AlertButton />
          {!riding && <RoundButton {...toMap} />}
        </>
      }
    />
  );
}
