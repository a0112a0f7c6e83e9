import { useNavigation } from "@react-navigation/native";
import type { Fix } from "@twotrack/core/fixes/fix";
import { type ReactNode, useDeferredValue, useEffect, useMemo } from "react";
import { ConvoyButtons, ConvoyNews } from "../../components/convoy/ConvoyBar";
import { GuideAdvice } from "../../components/guide/GuideAdvice";
import { NextStepCard } from "../../components/guide/NextStepCard";
import { TripDetails } from "../../components/guide/TripDetails";
import { TripSummary } from "../../components/guide/TripSummary";
import { LocationPrompt } from "../../components/map/LocationPrompt";
import { MapStage } from "../../components/map/MapStage";
import { TouchLock } from "../../components/map/TouchLock";
import { EngineStrip } from "../../components/obd/EngineStrip";
import { useServices } from "../../contexts/ServicesContext";
import { useGuideActions } from "../../hooks/useGuideActions";
import { useViewpoint } from "../../hooks/useViewpoint";
import { useWatch } from "../../hooks/useWatch";
import { type Guidance, GUIDE_ZOOM } from "../../services/guide/guide";

/** Keeps what changes with every fix from rendering the whole screen, and out of the task that moves the map. */
function Live({ show }: { show: (guidance: Guidance, fix: Fix | null) => ReactNode }): ReactNode {
  const { guide, locator } = useServices();
  const guidance = useDeferredValue(useWatch(guide, (state) => state.guidance));
  const fix = useDeferredValue(useWatch(locator, (state) => state.fix));
  return useMemo(() => guidance && show(guidance, fix), [show, guidance, fix]);
}

export function NavigationScreen(): ReactNode {
  const { guide } = useServices();
  const navigation = useNavigation();
  const viewpoint = useViewpoint(GUIDE_ZOOM);
  const guided = useWatch(guide, ({ guidance }) => guidance !== null);
  useEffect(() => {
    if (!guided && navigation.isFocused()) navigation.goBack();
  }, [guided, navigation]);

  return (
    <MapStage
      driving
      viewpoint={viewpoint}
      withRoute
      withConvoy
      top={
        <LocationPrompt>
          <Live show={(guidance, fix) => <NextStepCard {...{ guidance, fix, viewpoint }} />} />
          <Live show={(guidance) => <GuideAdvice guidance={guidance} />} />
        </LocationPrompt>
      }
      notices={
        <>
          <ConvoyNews />
          <EngineStrip />
        </>
      }
      sheet={{
        summary: <Live show={(guidance, fix) => <TripSummary guidance={guidance} fix={fix} />} />,
        details: <TripDetails />,
      }}
      leftButtons={
        <>
          <ConvoyButtons />
          <TouchLock />
        </>
      }
      actions={useGuideActions()}
    />
  );
}
