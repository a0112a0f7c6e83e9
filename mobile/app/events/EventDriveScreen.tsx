import { StackActions, useIsFocused, useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect, useMemo, useState } from "react";
import { courseScene } from "../../components/events/courseScene";
import { ScoreCard, WayAhead } from "../../components/events/DriveCards";
import { type Competing, WithEntry } from "../../components/events/WithEvent";
import { LocationPrompt } from "../../components/map/LocationPrompt";
import { MapStage } from "../../components/map/MapStage";
import { TouchLock } from "../../components/map/TouchLock";
import { Banner, RoundButton } from "../../components/ui";
import { SOLID } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useViewpoint } from "../../hooks/useViewpoint";
import { useWatch } from "../../hooks/useWatch";
import { useWords } from "../../hooks/useWords";
import { GUIDE_ZOOM } from "../../services/guide/guide";
import { ConvoyButtons } from "../../components/convoy/ConvoyBar";

function Drive({ event, own }: Competing): ReactNode {
  const { events, locator } = useServices();
  const { t } = useWords();
  const navigation = useNavigation();
  const viewpoint = useViewpoint(GUIDE_ZOOM);
  const done = useWatch(events.run, ({ run }) => run?.scoring.done);
  const muted = useWatch(events.coDriver, (state) => state.muted);
  const stopsWhenLocked = useWatch(
    locator,
    ({ foreground, background }) => foreground === "granted" && background === "refused",
  );
  return (
    <MapStage
      {...useMemo(() => courseScene(event, { done }), [event, done])}
      driving
      onMarkerTap={(id) => events.coDriver.choose(id)}
      viewpoint={viewpoint}
      top={
        <>
          <WayAhead viewpoint={viewpoint} />
          {stopsWhenLocked && <Banner icon="lock-closed" color={SOLID.amber} text={t("events.drive.keepScreenOn")} />}
          <LocationPrompt />
        </>
      }
      bottom={<ScoreCard event={event} own={own} />}
      leftButtons={
        <>
          <ConvoyButtons />
          <RoundButton
            icon={muted ? "volume-mute" : "volume-high"}
            label={t(muted ? "guide.unmute" : "guide.mute")}
            onPress={() => events.coDriver.mute(!muted)}
            active={muted}
          />
          <TouchLock />
          <RoundButton icon="arrow-back" label={t("common.back")} onPress={navigation.goBack} />
        </>
      }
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
