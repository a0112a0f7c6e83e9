import { useNavigation } from "@react-navigation/native";
import { placeOf } from "@twotrack/core/convoy/presence";
import { bboxOf, widened } from "@twotrack/core/geo/bbox";
import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../contexts/ServicesContext";
import { useMemberActions } from "../../hooks/useMemberActions";
import { useSideways } from "../../hooks/useSideways";
import { useStartGuidance } from "../../hooks/useStartGuidance";
import { useViewpoint } from "../../hooks/useViewpoint";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { isFollowing, trailCourse } from "../../services/convoy/ride";
import { isActive } from "../../services/convoy/sos";
import { MapStage } from "../map/MapStage";
import { TouchLock } from "../map/TouchLock";
import { Button, layout, RoundButton, toast } from "../ui";
import { ConvoyBar } from "./ConvoyBar";
import { ConvoyHeader } from "./ConvoyHeader";
import { ConvoyNotices } from "./ConvoyNotices";
import type { RideProps } from "./WithRide";

const FIRST_ZOOM = 15;
const ROOM_AROUND_M = 150;

function GoButton({ ride }: RideProps): ReactNode {
  const { t } = useWords();
  return (
    <Button
      large
      icon="flag"
      label={t("convoy.go")}
      style={layout.fill}
      onPress={() => ride.trail.go().then(() => toast(t("convoy.gone")))}
    />
  );
}

function FollowButton({ ride }: RideProps): ReactNode {
  const { guide } = useServices();
  const { t } = useWords();
  const navigation = useNavigation();
  const startGuidance = useStartGuidance();
  async function follow(): Promise<void> {
    if (isFollowing(guide.state)) navigation.navigate("Navigation");
    else if (ride.trail.state.points.length > 1) await startGuidance(trailCourse(ride));
    else toast(t("convoy.noTrailYet"), "error");
  }
  return <Button large label={t("convoy.follow")} style={layout.fill} onPress={follow} />;
}

export function ConvoyMap({ ride }: RideProps): ReactNode {
  const { locator, sos } = useServices();
  const { t } = useWords();
  const navigation = useNavigation();
  const sideways = useSideways();
  const viewpoint = useViewpoint(FIRST_ZOOM);
  const openMember = useMemberActions(ride);
  const leads = useWatch(ride.roster, () => ride.roster.leads);
  const laying = useWatch(ride.trail, (trail) => trail.laying);
  useEffect(() => viewpoint.setHeadingUp(false), [viewpoint]);

  function fitEveryone(): void {
    const places = [
      ...ride.roster.state.members.map(({ lastLat, lastLon }) => placeOf(lastLat, lastLon)),
      ...sos.state.alerts.filter(isActive).map(({ lat, lon }) => placeOf(lat, lon)),
      locator.state.fix,
    ].filter((place) => place !== null);
    if (places.length > 0) viewpoint.fit(widened(bboxOf(places), ROOM_AROUND_M));
  }
  function openMarker(id: string): void {
    if (sos.state.alerts.some((alert) => alert.id === id)) sos.bringToFront();
    else openMember(id);
  }

  const bar = <ConvoyBar>{leads ? !laying && <GoButton ride={ride} /> : <FollowButton ride={ride} />}</ConvoyBar>;
  return (
    <MapStage
      viewpoint={viewpoint}
      withConvoy
      onMarkerTap={openMarker}
      top={<ConvoyHeader ride={ride} />}
      notices={<ConvoyNotices ride={ride} />}
      lowTop
      bottom={!sideways && bar}
      leftButtons={
        <>
          {sideways && <View style={styles.bar}>{bar}</View>}
          <RoundButton icon="scan" label={t("convoy.fitAll")} onPress={fitEveryone} />
          {!sideways && (
            <RoundButton
              icon="chatbubbles-outline"
              label={t("convoy.voice.title")}
              onPress={() => navigation.navigate("ConvoyVoice")}
            />
          )}
          <TouchLock />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ bar: { width: 316 } });
