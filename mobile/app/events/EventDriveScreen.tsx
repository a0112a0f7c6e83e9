import { StackActions, useIsFocused, useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect, useMemo, useState } from "react";
import { ConvoyButtons } from "../../components/convoy/ConvoyBar";
import { courseScene } from "../../components/events/courseScene";
import { DriveNotices } from "../../components/events/DriveNotices";
import { ScorePanel } from "../../components/events/ScorePanel";
import { WayAhead } from "../../components/events/WayAhead";
import { type Competing, WithEntry } from "../../components/events/WithEvent";
import { LocationPrompt } from "../../components/map/LocationPrompt";
import { MapStage } from "../../components/map/MapStage";
import { TouchLock } from "../../components/map/TouchLock";
import { Button } from "../../components/ui";
import { useServices } from "../../contexts/ServicesContext";
import { useViewpoint } from "../../hooks/useViewpoint";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { GUIDE_ZOOM } from "../../services/guide/guide";

function Drive({ event, own }: Competing): ReactNode {
  const { events } = useServices();
  const { t } = useWords();
  const navigation = useNavigation();
  const viewpoint = useViewpoint(GUIDE_ZOOM);
  const done = useWatch(events.run, ({ run }) => run?.scoring.done);
  const muted = useWatch(events.coDriver, (state) => state.muted);
  return (
    <MapStage
      {...useMemo(() => courseScene(event, { done }), [event, done])}
      driving
      onMarkerTap={(id) => events.coDriver.choose(id)}
      viewpoint={viewpoint}
      top={
        <LocationPrompt>
          <WayAhead viewpoint={viewpoint} />
        </LocationPrompt>
      }
      notices={<DriveNotices />}
      sheet={{
        summary: <ScorePanel event={event} own={own} />,
        details: (
          <Button
            large
            kind="quiet"
            icon="list"
            label={t("events.log.title")}
            onPress={() => navigation.navigate("ScoreLog", { id: event.id })}
          />
        ),
      }}
      leftButtons={
        <>
          <ConvoyButtons />
          <TouchLock />
        </>
      }
      actions={[
        { icon: "arrow-back", label: t("common.back"), onPress: navigation.goBack },
        {
          icon: muted ? "volume-mute" : "volume-high",
          label: t(muted ? "guide.unmute" : "guide.mute"),
          active: muted,
          onPress: () => events.coDriver.mute(!muted),
        },
      ]}
    />
  );
}

/** The competitor's view. When the run ends it gives way to the event, where the time slip is. */
export function EventDriveScreen(): ReactNode {
  const navigation = useNavigation();
  const running = useWatch(useServices().events.run, ({ run }) => run?.event.id);
  const [id] = useState(running);
  const over = useIsFocused() && !running;
  useEffect(() => {
    if (over) navigation.dispatch(id ? StackActions.popTo("Event", { id }) : StackActions.pop());
  }, [over, id, navigation]);
  return id && <WithEntry id={id}>{(held) => <Drive {...held} />}</WithEntry>;
}
